import { parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

describe('stated arithmetic', () => {
  it.each([
    ['3 coffees at 4.35', 13.05],
    ['ten bucks each for 3 tickets', 30],
    ['hotel 120 per night for 3 nights', 360],
    ['hotel 3 nights at 80 a night', 240],
    ['bought a ticket for 30', 30],
    ['coffee 4.50 x 2', 9],
    ['lunch 40 plus 8 tip', 48],
    ['3 كيلو طماطم الكيلو ب 5', 15],
    ['تذكرتين سينما كل وحدة ب 8', 16],
  ])('reads "%s" as %d', (text, amount) => {
    expect(parseEntryAmounts(text)).toEqual([amount]);
  });

  it.each(['coffee 5 and cake 4, total 9', 'coffee 5 cake 4 total 9'])('does not log the total of "%s"', (text) => {
    expect(parseEntryAmounts(text)).toEqual([5, 4]);
  });

  it.each([
    'spent 40-50 at the bar',
    'lunch 20 or 25',
    'دفعت بين 40 و 50',
    'tickets 20 each',
    'bus 2.50 twice',
    'dinner 50 + 20% tip',
    'tip 20% on 50',
    'بقشيش 10% على 200',
    'coffee 5 and cake 4, total 12',
    'jacket was 120 but I got it for 80',
  ])('asks which amount "%s" means', (text) => {
    expect(parseText(text)).toMatchObject({ unclearReason: 'multipleAmounts' });
  });
});
