import { createAmount } from './money';
import { searchEntries } from './search';

const categoryNamesById = new Map([
  ['dining', ['Dining', 'مطاعم']],
  ['transport', ['Transport', 'مواصلات']],
]);

function createEntry(note, majorUnits = 10, categoryId = 'other') {
  return { note, amount: createAmount(majorUnits), categoryId };
}

function searchNotes(entries, query, currency = 'USD') {
  return searchEntries(entries, query, { currency, categoryNamesById }).map(({ note }) => note);
}

describe('searchEntries by text', () => {
  it.each([
    ['CAFÉ', 'café'],
    ['CAFÉ', 'cafe'],
    ['أجرة', 'اجره'],
    ['قَهْوَة', 'قهوه'],
    ['Iced coffee', '  COFF '],
    ['باص ٤٥', '45'],
  ])('finds the note "%s" with the query "%s"', (note, query) => {
    expect(searchNotes([createEntry(note), createEntry('rent')], query)).toEqual([note]);
  });

  it.each(['dining', 'مطاعم'])('finds an entry by the category name "%s"', (query) => {
    expect(searchNotes([createEntry('lunch', 10, 'dining'), createEntry('bus')], query)).toEqual(['lunch']);
  });

  it('requires every word, in any order', () => {
    const entries = [createEntry('iced coffee'), createEntry('hot coffee')];

    expect(searchNotes(entries, 'coffee iced')).toEqual(['iced coffee']);
  });

  it.each(['%', '_', '.*', '(', '-'])('treats "%s" as literal text', (query) => {
    expect(searchNotes([createEntry(`a${query}b`), createEntry('ab')], query)).toEqual([`a${query}b`]);
  });

  it('returns every entry for a blank query', () => {
    expect(searchNotes([createEntry('tea'), createEntry('')], '  ')).toEqual(['tea', '']);
  });
});

describe('searchEntries by amount', () => {
  it('finds 4 but not 45, 4.50 or the note "bus 45"', () => {
    const entries = [createEntry('four', 4), createEntry('a', 45), createEntry('b', 4.5), createEntry('bus 45')];

    expect(searchNotes(entries, '4')).toEqual(['four']);
  });

  it.each(['6.75', '6,75', '٦٫٧٥٠', '۶.۷۵', '−6.750'])('finds KWD 6.750 with the query "%s"', (query) => {
    expect(searchNotes([createEntry('بنزين', 6.75), createEntry('tea', 45)], query, 'KWD')).toEqual(['بنزين']);
  });

  it.each(['1,250', '1 250', '$1250.00'])('finds 1250 with the query "%s"', (query) => {
    expect(searchNotes([createEntry('rent', 1250), createEntry('tea', 250)], query)).toEqual(['rent']);
  });

  it('finds both readings of the ambiguous query "1.250"', () => {
    const entries = [createEntry('rent', 1250), createEntry('tea', 1.25), createEntry('bus', 125)];

    expect(searchNotes(entries, '1.250')).toEqual(['rent', 'tea']);
  });

  it('finds a stored 12.345 by the 12.35 that USD displays', () => {
    expect(searchNotes([createEntry('lunch', 12.345)], '12.35')).toEqual(['lunch']);
  });

  it('combines a word with an amount', () => {
    const entries = [createEntry('small coffee', 3), createEntry('large coffee', 4.5), createEntry('bus', 4.5)];

    expect(searchNotes(entries, 'coffee 4.50')).toEqual(['large coffee']);
  });
});
