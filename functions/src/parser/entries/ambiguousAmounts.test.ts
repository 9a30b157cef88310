import { parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

describe('two numbers that may be one entry', () => {
  it.each([
    ['a venue name', 'cafe 21 coffee 4'],
    ['a year', 'netflix 2026 subscription 120'],
    ['the object of a service', 'dry cleaning 5 shirts 55'],
    ['a count of plural items', 'car wash 2 cars 30'],
    ['a count before an Arabic broken plural', 'سينما 3 تذاكر 150'],
    ['an unknown unit', 'milk 2 zorbs 14'],
    ['an implausible ratio', 'milk 5 rice 60000'],
    ['an implausible count', 'zorba 17 boots 6.49'],
    ['a restated amount', 'lunch 12 well 14 with the drink'],
    ['a pronoun subject', 'taxi 20, it was zorba 30'],
    ['change', 'gave the driver 20 and got 6 back'],
  ])('asks about %s', (_, text) => {
    expect(parseText(text)).toMatchObject({ intent: 'unclear', unclearReason: 'multipleAmounts' });
  });

  it.each([
    ['tesco 23 milk 2', [23, 2]],
    ['coffee 4 donuts 6', [4, 6]],
    ['زوربا 8 وبلورب 12', [8, 12]],
  ])('reads "%s" as two entries', (text, amounts) => {
    expect(parseEntryAmounts(text)).toEqual(amounts);
  });
});

describe('a price before a discount', () => {
  it.each(['coat was 120, got it in the sale for 80', 'شنطة كانت ب 400 اخذتها في العروض ب 250'])(
    'logs nothing for "%s"',
    (text) => {
      expect(parseEntryAmounts(text)).toEqual([]);
    }
  );

  it('logs both amounts when the pronoun refers to a new item', () => {
    expect(parseEntryAmounts('coffee 4, saw a lamp and bought it for 30')).toEqual([4, 30]);
  });
});
