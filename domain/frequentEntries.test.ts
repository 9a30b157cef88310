import { listFrequentEntries } from './frequentEntries';

function createEntry(note, amount = 4000, fields = {}) {
  return { type: 'expense', note, amount, excluded: false, splitExpenseId: null, ...fields };
}

it('suggests a repeated note with its latest spelling and amount', () => {
  const entries = [createEntry('Café', 4500), createEntry('taxi'), createEntry('cafe', 4000)];

  expect(listFrequentEntries(entries)).toEqual([{ note: 'Café', amount: 4500 }]);
});

it('returns the 3 most frequent notes in descending order', () => {
  const entries = [...'aabbbbcccddddd'].map((note) => createEntry(note));

  expect(listFrequentEntries(entries).map(({ note }) => note)).toEqual(['d', 'b', 'c']);
});

it.each([
  ['income', { type: 'income' }],
  ['an excluded cost', { excluded: true }],
  ['a share of a split', { splitExpenseId: 'split-1' }],
  ['an empty note', { note: '' }],
  ['a note with a number', { note: 'بنزين ٩١' }],
])('does not suggest %s', (_description, fields) => {
  expect(listFrequentEntries([createEntry('taxi', 4000, fields), createEntry('taxi', 4000, fields)])).toEqual([]);
});
