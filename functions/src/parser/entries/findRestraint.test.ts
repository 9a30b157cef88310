import { parseEntries, parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

describe('messages that report no transaction', () => {
  it.each([
    ['will pay rent 1200 tomorrow', 'plan'],
    ['thinking about a new laptop, 900', 'plan'],
    ['I want shoes for 80 and a jacket for 50', 'plan'],
    ['هدفع الايجار 3000', 'plan'],
    ['باچر اشتري ثلاجة ب 400', 'plan'],
    ["didn't buy the 80 dollar shoes", 'negation'],
    ['the jacket was 200 but I put it back', 'negation'],
    ['ما دفعت الفاتورة 300', 'negation'],
    ['is 50 too much for dinner?', 'notUnderstood'],
    ['did I log the 14 for lunch?', 'notUnderstood'],
    ['my rent is 1200', 'notUnderstood'],
    ['I usually spend 300 on food', 'notUnderstood'],
    ['باقي معي 200', 'notUnderstood'],
    ['rent is now 3000', 'notUnderstood'],
    ['الايجار صار 3000', 'notUnderstood'],
    ['اللحمة بقت ب 400', 'notUnderstood'],
    ['set 500 for groceries', 'notUnderstood'],
    ['asked for a refund of 40', 'notUnderstood'],
    ['صاحبي عزمني على غدا ب 80', 'negation'],
    ['عملية مرفوضة مبلغ 200 لدى نون', 'negation'],
    ['Your bill of $89.99 is ready', 'plan'],
    ['رصيدك الحالي 1200', 'notUnderstood'],
    ['غدا ادفع الايجار 3000', 'plan'],
  ])('answers "%s" with %s', (text, unclearReason) => {
    expect(parseText(text)).toMatchObject({ intent: 'unclear', unclearReason });
  });
});

describe('restraint words that govern something else', () => {
  it.each([
    ["didn't feel like cooking so I ordered sushi, 34", 34],
    ['I wanted to save money but I spent 80 on shoes', 80],
    ['booked a hotel for next week 300', 300],
    ['lego set 60', 60],
    ['meal plan 200', 200],
    ['دفعت بقى 50 غدا', 50],
    ['can you add 20 for lunch?', 20],
    ["coffee 5 and I'll buy shoes for 80 tomorrow", 5],
    ['بعد ما خلصت الدوام اشتريت قهوة 15', 15],
    ['ابي حول لي 500', 500],
    ['ما صرفت إلا 20 على قهوة', 20],
  ])('reads "%s" as %d', (text, amount) => {
    expect(parseEntryAmounts(text)).toEqual([amount]);
  });
});

describe('a forgotten entry', () => {
  it('is logged on its own date, and is not a negation', () => {
    expect(parseEntries('forgot to put in yesterdays taxi 12')).toMatchObject([
      { amount: 12, occurredAt: expect.stringContaining('2027-01-12') },
    ]);
  });
});
