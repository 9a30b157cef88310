import { parseEntryAmounts } from '../../../../tests/support/parseText';

describe('remarks that hold an amount', () => {
  it.each([
    ['an opinion on a price', '12 dollars for a sandwich is insane'],
    ['a route number', 'bus 42 was late'],
    ['a unit price', 'الطماطم ب 12 للكيلو'],
    ['a new price', 'الهيل صار الكيلو ب 120'],
    ['a valuation', 'car worth 8000'],
    ['a debt', 'علي 500 لاحمد'],
    ['a balance after "got"', 'got 20 dollars to last the week'],
    ['an unknown auxiliary', 'itching to buy a couch for 300'],
    ['an unknown sentence', 'zorba blorp snarf quux frobs the taxi 20'],
  ])('logs nothing for %s', (_, text) => {
    expect(parseEntryAmounts(text)).toEqual([]);
  });

  it.each([
    ['20 worth of gas', 20],
    ['I buy fuel 50', 50],
    ['zorba top up 20 for the bus', 20],
    ['2 كيلو لحم الكيلو ب 60', 120],
    ['صار بنشر ب 20', 20],
  ])('still reads "%s" as %d', (text, amount) => {
    expect(parseEntryAmounts(text)).toEqual([amount]);
  });
});
