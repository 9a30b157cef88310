import { parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

describe('numbers that are not amounts', () => {
  it.each([
    ['iphone 15 case 20', 20],
    ['2 coffees and a muffin 14', 14],
    ['dinner for two 80', 80],
    ['2 kg apples 6', 6],
    ['size 10 shoes 80', 80],
    ['vitamin B12 48', 48],
    ['took the 73 bus, 1.75', 1.75],
    ['got 20% off shoes, paid 48', 48],
    ['dinner was 80 including 10 tip', 80],
    ['card 1234 was charged 45.20 at Starbucks', 45.2],
    ['went to the movies three tickets were 36', 36],
    ['flight AA123 250', 250],
    ['حوالة واردة\nمبلغ: $500\nالى: 8877', 500],
    ['بنزين 92 ب 500', 500],
    ['٣ سندوتشات ب ٤٥', 45],
    ['جاكيت ب 150 بدل 300', 150],
    ['مية ب 2', 2],
  ])('reads "%s" as one amount of %d', (text, amount) => {
    expect(parseEntryAmounts(text)).toEqual([amount]);
  });

  it('reads the number after a merchant as its price, not as a count of the next item', () => {
    expect(parseEntryAmounts('starbucks 6 lunch 12')).toEqual([6, 12]);
  });

  it.each(['pier 39 lunch 30', 'uber to 221 baker street 18', 'tv 55" 400'])(
    'asks which number of "%s" is the amount',
    (text) => {
      expect(parseText(text)).toMatchObject({ unclearReason: 'multipleAmounts' });
    }
  );

  it.each(['tea 3 zorba 8 taxi 9', 'tea 3, zorba 8, taxi 9'])('logs the unknown item of the list "%s"', (text) => {
    expect(parseEntryAmounts(text)).toEqual([3, 8, 9]);
  });

  it('ignores the numbering of a list', () => {
    expect(parseEntryAmounts('1. coffee 4\n2. bus 3')).toEqual([4, 3]);
  });

  it.each(['bought 2 shirts', 'dinner for 4', 'a few hundred on clothes', 'bought an iphone 15', 'اشتريت 3 قمصان'])(
    'asks for the amount of "%s"',
    (text) => {
      expect(parseText(text)).toMatchObject({ unclearReason: 'missingAmount' });
    }
  );
});

describe('a count before a plural', () => {
  it.each([
    'paid 2 bills today',
    'paid 2 electricity bills',
    'got 3 refunds',
    '6 eggs',
    'bought 24 eggs',
    'دفعت ثلاث فواتير',
    'سددت 4 مخالفات',
  ])('is not the amount of "%s"', (text) => {
    expect(parseEntryAmounts(text)).toEqual([]);
  });

  it.each([
    ['paid 3 bills 240', 240],
    ['دفعت 3 اقساط 4500', 4500],
  ])('is skipped for the amount of "%s"', (text, amount) => {
    expect(parseEntryAmounts(text)).toEqual([amount]);
  });

  it.each(['spent 5 groceries', 'دفعت 5 مواصلات'])('is the amount of "%s", whose plural is collective', (text) => {
    expect(parseEntryAmounts(text)).toEqual([5]);
  });
});
