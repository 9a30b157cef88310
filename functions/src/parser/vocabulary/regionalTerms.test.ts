import { parseText } from '../../../../tests/support/parseText';

describe('regional terms', () => {
  it.each([
    ['leccy 30', 'bills'],
    ['wawa hoagie 7.29', 'dining'],
    ['potting mix 12', 'shopping'],
    ['دشاديش 54', 'shopping'],
  ])('files "%s" under %s', (text, category) => {
    expect(parseText(text).category).toBe(category);
  });

  it.each(['spent 20 on chloe', 'دفعت 20 لنورة', 'spent 20 on a timer'])(
    'does not correct a word of "%s" into a regional term',
    (text) => {
      expect(parseText(text).category).toBe('other');
    }
  );
});

it.each(['يانسون 3', 'يوغرت 2', 'يخنة 5', 'ياميش 40'])('reads "%s" as an item, not a present-tense verb', (text) => {
  expect(parseText(text).intent).toBe('expense');
});
