import { parseText } from '../../../../tests/support/parseText';

describe('direction', () => {
  it.each([
    'got 3000 salary',
    'got 450 for the logo project',
    'my tenant paid me 900 rent',
    'mom sent me 100',
    'refund from amazon 35',
    'returned shoes 60',
    'sold my bike for 150',
    'venmo from Jake 40',
    'bonus paid 500',
    'recevied 300',
    'Sam Lee paid you $25.00',
    'A deposit of $2,000 was posted to your account',
    'أمي حولت لي 500',
    'العميل حول 1500',
    'الشركة حولت 5000',
    'حول ابوي 500',
    'اخذت 500 من ابوي',
    'بعت الكنبة ب 700',
  ])('logs "%s" as income', (text) => {
    expect(parseText(text).intent).toBe('income');
  });

  it.each([
    'got a haircut for 20',
    'got 40 in gas',
    'got charged 35',
    'after work paid 20 for drinks',
    'بعد الدوام دفعت 20 قهوة',
    'uber from work 12',
    'commission fee 5',
    'sent mom 100',
    "paid the cleaner's wages 80",
    'حولت لأمي 500',
    'بعت لماما 500',
    'راتب الشغالة 1500',
    'جاتني مخالفة 150',
    'الدكتور اخذ 400',
  ])('logs "%s" as an expense', (text) => {
    expect(parseText(text).intent).toBe('expense');
  });

  it.each([
    '45',
    'deposited 200',
    'دفعة العميل 60',
    'lent Sam 50',
    'my wife paid 50 for groceries',
    'اخوي زبطني ب 100',
    'company paid for my flight 400',
    'الشركة دفعت التذكرة 1500',
    'got a loan 5000',
    'اخذت قرض 50000',
  ])('asks for the direction of "%s"', (text) => {
    expect(parseText(text)).toMatchObject({ unclearReason: 'unclearDirection' });
  });
});

it.each(['add money 200', 'رجعت الجزمة 300'])('asks for the direction of "%s"', (text) => {
  expect(parseText(text).unclearReason).toBe('unclearDirection');
});

it.each(['Spent 5 on Tips', 'صرفت 5 على عيدية'])('reads "%s" as an expense despite its income noun', (text) => {
  expect(parseText(text)).toMatchObject({ intent: 'expense', amount: 5 });
});

describe('something from a person', () => {
  it('asks for the direction when the object is unknown', () => {
    expect(parseText('zorba from my neighbour 60')).toMatchObject({ unclearReason: 'unclearDirection' });
  });

  it('is income when the object is money', () => {
    expect(parseText('pocket money from dad 20')).toMatchObject({ intent: 'income', amount: 20 });
  });
});

describe('a noun that is spelled like a verb', () => {
  it.each([
    'استلمت دفعة 100',
    'استلمت اول دفعه 100',
    'جاتني دفعة أولى 80',
    'دفعة من العميل 60',
    'استرداد حجز الفندق 300',
    'تم صرف الراتب 500',
    'refund for my purchase 30',
  ])('does not make "%s" an expense', (text) => {
    expect(parseText(text).intent).toBe('income');
  });

  it.each(['دفعت دفعة أولى 500', 'دفعة السيارة 500'])('leaves "%s" an expense', (text) => {
    expect(parseText(text).intent).toBe('expense');
  });
});

it.each([
  ['مصروف من ابوي 100', 'income'],
  ['allowance from dad 20', 'income'],
  ['مصروف لابني 20', 'expense'],
])('logs the pocket money of "%s" as %s', (text, intent) => {
  expect(parseText(text).intent).toBe(intent);
});
