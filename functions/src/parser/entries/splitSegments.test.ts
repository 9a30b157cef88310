import fc from 'fast-check';

import { parseEntries, parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

function summarizeEntries(text) {
  return parseEntries(text).map(({ intent, amount, category }) => `${intent} ${amount} ${category}`);
}

function listEntryDates(text) {
  return parseEntries(text).map(({ occurredAt }) => occurredAt.slice(0, 10));
}

describe('several entries in one message', () => {
  it.each([
    'coffee 5, bus 2',
    'coffee 5 bus 2',
    '5 coffee 2 bus',
    'coffee was 5 buses were 2',
    'spent 5 on coffee and cake and 2 on the bus',
    '☕ 5 🚌 2',
    'قهوة بخمسة وباص باثنين',
  ])('pairs each amount of "%s" with its item', (text) => {
    expect(summarizeEntries(text)).toEqual(['expense 5 dining', 'expense 2 transport']);
  });

  it('gives each entry its own direction', () => {
    expect(summarizeEntries('salary 3000 rent 1000')).toEqual(['income 3000 salary', 'expense 1000 bills']);
  });

  it.each(['yesterday coffee 5 and lunch 12', 'coffee 5 and lunch 12 yesterday'])('shares the date of "%s"', (text) => {
    expect(listEntryDates(text)).toEqual(['2027-01-12', '2027-01-12']);
  });

  it('keeps separate dates apart', () => {
    expect(listEntryDates('pizza 21 yesterday and pharmacy 9 today')).toEqual(['2027-01-12', '2027-01-13']);
  });

  it.each(['monday\ncoffee 4\nlunch 12\ntuesday\ngas 40', 'الاثنين:\nقهوة 4\nغدا 12\nامس:\nبنزين 40'])(
    'applies each date line of %j to the entries below it',
    (text) => {
      expect(listEntryDates(text)).toEqual(['2027-01-11', '2027-01-11', '2027-01-12']);
    }
  );

  it('applies a date line above a balance to the purchase', () => {
    expect(listEntryDates('Purchase $20 at Aldi\n2027-01-10\nBalance $300')).toEqual(['2027-01-10']);
  });

  it('logs none of the entries when one is unclear', () => {
    expect(parseText('coffee 5 and rent 1.200')).toMatchObject({ intent: 'unclear', note: 'Rent' });
  });

  it('logs none of the entries when one may be only a price', () => {
    expect(parseText('coffee is 5 and lunch 12').intent).toBe('unclear');
  });

  it('logs no expense for an item under an income heading', () => {
    expect(parseText('Income:\nlogo 300\ntutoring 50').intent).toBe('unclear');
  });

  it('drops and merges no entry of a list', () => {
    const items = fc.constantFrom('coffee', 'taxi', 'rent', 'قهوة', 'صيدلية', 'سينما');
    const entries = fc.array(fc.tuple(items, fc.integer({ min: 1, max: 5000 })), { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(entries, fc.constantFrom(', ', ' and ', '\n', ' و'), (pairs, separator) => {
        const text = pairs.map((pair) => pair.join(' ')).join(separator);
        expect(parseEntryAmounts(text)).toEqual(pairs.map(([, amount]) => amount));
      })
    );
  });
});
