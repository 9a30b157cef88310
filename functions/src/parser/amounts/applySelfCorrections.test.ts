import { parseEntries, parseEntryAmounts } from '../../../../tests/support/parseText';

describe('speech', () => {
  it.each([
    ['fifteen, no, fifty on gas', 50],
    ['um twenty on lunch, sorry, twenty five', 25],
    ['forty five, forty five dollars for gas', 45],
    ['lunch 50, not 15', 50],
    ['lunch 50, sorry, not 15', 50],
    ['lunch 14, sorry not 14, 40', 40],
    ['groceries 31.o5 sorry 31.05', 31.05],
    ['قهوة خمسطعش قصدي عشرين', 20],
    ['دفعت دفعت يعني 55 للحلاق', 55],
  ])('reads "%s" as %d', (text, amount) => {
    expect(parseEntryAmounts(text)).toEqual([amount]);
  });

  it('keeps two equal amounts that each have an item', () => {
    expect(parseEntryAmounts('coffee 5, tea 5')).toEqual([5, 5]);
  });

  it('logs nothing when the correction changes the item too', () => {
    expect(parseEntries('coffee five no wait tea four')).toEqual([]);
  });
});
