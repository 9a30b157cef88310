import { arStrings } from './arStrings';
import { enStrings } from './enStrings';
import { getTranslator } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(value, path = []): [string, string][] {
  if (typeof value === 'string') return [[path.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenStrings(child, [...path, key]));
}

/** Returns the sorted, distinct values that `listValues` gives for all the plural forms of each key. */
function collectByKey(strings, listValues) {
  const valuesByKey = {};
  for (const [path, text] of flattenStrings(strings)) {
    const key = path.replace(PLURAL_SUFFIX, '');
    valuesByKey[key] = [...new Set([...(valuesByKey[key] ?? []), ...listValues(path, text)])].sort();
  }
  return valuesByKey;
}

const listPlaceholders = (_path, text) => text.match(/{{.+?}}/g) ?? [];
const listPluralForms = (path) => path.match(PLURAL_SUFFIX)?.slice(1) ?? [];

describe('the string resources', () => {
  it('have the same keys and placeholders in English and Arabic', () => {
    expect(collectByKey(arStrings, listPlaceholders)).toEqual(collectByKey(enStrings, listPlaceholders));
  });

  it.each([
    ['en', enStrings, ['one', 'other']],
    ['ar', arStrings, ['few', 'many', 'one', 'other', 'two', 'zero']],
  ])('have every plural form of each plural key in %s', (_language, strings, requiredForms) => {
    const pluralKeys = [enStrings, arStrings]
      .flatMap((resource) => Object.entries(collectByKey(resource, listPluralForms)))
      .filter(([, forms]) => forms.length > 0)
      .map(([key]) => key);
    const formsByKey = collectByKey(strings, listPluralForms);

    expect(pluralKeys.filter((key) => requiredForms.some((form) => !formsByKey[key]?.includes(form)))).toEqual([]);
  });

  it('have no empty string', () => {
    expect(
      [enStrings, arStrings].flatMap((strings) => flattenStrings(strings)).filter(([, text]) => text === '')
    ).toEqual([]);
  });
});

describe('getTranslator', () => {
  it.each(['{{income}}', '$t(common.save)', '$&', '<b>&"\''])('inserts the value %s literally', (period) => {
    const text = getTranslator('en')('home.periodSummary', { period, income: '1', expense: '2' });

    expect(text).toBe(`${period}: 1 in, 2 out`);
  });

  it('selects the Arabic dual form for a count of 2', () => {
    expect(getTranslator('ar')('home.pending', { count: 2 })).toBe(arStrings.home.pending_two);
  });
});
