import { parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

describe('an item with no amount beside priced ones', () => {
  it.each([
    ['between them', 'coffee 4, lunch, taxi 9', 'Lunch'],
    ['before them', 'lunch, coffee 4, taxi 9', 'Lunch'],
    ['after them', 'coffee 4, taxi 9, lunch', 'Lunch'],
    ['on a line of its own', 'coffee 4\nlunch\ntaxi 9', 'Lunch'],
    ['of the same category', 'milk 3, eggs, bread 2', 'Eggs'],
    ['with a verb of its own', 'taxi 9 and bought a charger', 'Charger'],
    ['in a pair', 'taxi 9, bread and milk', 'Bread and milk'],
    ['in Arabic', 'قهوة 15 وغدا وتاكسي 30', 'غدا'],
  ])('asks for its amount when it is %s', (_, text, note) => {
    expect(parseText(text)).toMatchObject({ unclearReason: 'missingAmount', note });
  });

  it('leaves several to the model', () => {
    expect(parseText('coffee 4, lunch, taxi 9, gym')).toMatchObject({ intent: 'unclear', parser: 'fallback' });
  });

  it.each([
    ['a list before its amount', 'bread, milk and eggs 12', [12]],
    ['a list after another entry', 'coffee 4, bread, milk and eggs 12', [4, 12]],
    ['a list after its amount', 'spent 12 on milk, eggs, bread', [12]],
    ['the details of a general item', 'groceries 40, milk and eggs', [40]],
    ['a heading', 'groceries\nmilk 3\neggs 4', [3, 4]],
    ['a comment', 'taxi 9, no lunch today', [9]],
    ['an included item', 'hotel 200, breakfast included, taxi 30', [200, 30]],
    ['an Arabic list', 'قهوة 15، خبز وحليب 12', [15, 12]],
  ])('does not ask about %s', (_, text, amounts) => {
    expect(parseEntryAmounts(text)).toEqual(amounts);
  });
});
