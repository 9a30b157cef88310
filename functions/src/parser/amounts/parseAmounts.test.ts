import { parseEntries, parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

describe('currency words', () => {
  it.each([
    ['USD', '$5.50 coffee', 5.5],
    ['USD', 'lunch USD20', 20],
    ['USD', 'seventy five cents for gum', 0.75],
    ['USD', 'a dollar fifty for water', 1.5],
    ['EUR', 'groceries thirty one euros and twenty cents', 31.2],
    ['GBP', 'a tenner on lunch', 10],
    ['SAR', 'قهوة ١٥ ريال و٥٠ هللة', 15.5],
    ['KWD', 'كرك 250 فلس', 0.25],
    ['AED', 'كرك 50 فلس', 0.5],
    ['KWD', 'شاي بدينار إلا ربع', 0.75],
    ['KWD', 'قهوة بدينارين', 2],
    ['KWD', 'غدا دينار وخمسمية', 1.5],
    ['JOD', 'خبز بربع دينار', 0.25],
  ])('reads %s "%s" as %d', (currency, text, amount) => {
    expect(parseEntryAmounts(text, currency)).toEqual([amount]);
  });

  it.each([
    ['USD', 'museum €17'],
    ['GBP', 'hostel 600 czk'],
    ['USD', 'paid 40 for dinner in euros'],
    ['USD', 'lunch fifteen euros, no, fifty'],
    ['EGP', 'دفعت 20 دولار اشتراك'],
    ['SAR', 'قهوة 2 ريال عماني'],
  ])('refuses the foreign currency in %s "%s"', (currency, text) => {
    expect(parseText(text, { currency })).toMatchObject({ unclearReason: 'foreignCurrency' });
  });
});

describe('amount limits', () => {
  it.each(['coffee 0', 'coffee -5', 'coffee 0.001'])('refuses "%s" as not positive', (text) => {
    expect(parseText(text)).toMatchObject({ unclearReason: 'amountNotPositive' });
  });

  it.each(['rent 10000000000', 'rent ten billion', 'rent 9999999999 x 9'])('refuses "%s" as too large', (text) => {
    expect(parseText(text)).toMatchObject({ unclearReason: 'amountTooLarge' });
  });

  it('accepts the largest amount, 9,999,999,999', () => {
    expect(parseEntryAmounts('rent 9,999,999,999')).toEqual([9_999_999_999]);
  });
});

describe('a currency symbol as the decimal separator', () => {
  it.each([
    ['coffee 3€20', [3.2]],
    ['coffee 3€05', [3.05]],
    ['coffee 3€ taxi 12€', [3, 12]],
  ])('reads "%s" as %j', (text, amounts) => {
    expect(parseEntryAmounts(text, 'EUR')).toEqual(amounts);
  });
});

describe('"won"', () => {
  it.each([
    ['lunch 9000 won', ['expense']],
    ['taxi 5000 won 9000 lunch', ['expense', 'expense']],
    ['won 9000 at bingo', ['income']],
    ['bet 2000 won 9000', ['expense', 'income']],
  ])('gives "%s" the intents %j', (text, intents) => {
    expect(parseEntries(text, { currency: 'KRW' }).map(({ intent }) => intent)).toEqual(intents);
  });
});
