/** Suffix replacements that undo English plurals. */
const ENGLISH_SUFFIXES: readonly [string, string][] = [
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
];

/** Suffix replacements that undo Arabic possessives, duals, plurals and the accusative: "سيارتي" gives "سياره". */
const ARABIC_SUFFIXES: readonly [string, string][] = ['ي', 'نا', 'ها', 'ه', 'هم', 'ين', 'ات', 'ا'].flatMap(
  (suffix): [string, string][] => [
    [suffix, ''],
    [`ت${suffix}`, 'ه'],
  ]
);
/** Suffix replacements for the feminine plural, and for loanwords that end in either letter. */
const ARABIC_ENDINGS: readonly [string, string][] = [
  ['ات', 'ه'],
  ['ا', 'ه'],
  ['ه', 'ا'],
  ['اء', 'ا'],
];
const SUFFIXES = [...ENGLISH_SUFFIXES, ...ARABIC_SUFFIXES, ...ARABIC_ENDINGS];

export const ARABIC_ARTICLE = 'ال';
/** Letters that Iraqi, Gulf and Maghrebi writers use for dialect sounds, and their standard spellings. */
const STANDARD_BY_DIALECT_LETTER: Readonly<Record<string, string>> = { چ: 'ج', گ: 'ق', ڨ: 'ق', ڭ: 'ك', ڤ: 'ف', پ: 'ب' };
const DIALECT_LETTER = new RegExp(`[${Object.keys(STANDARD_BY_DIALECT_LETTER).join('')}]`, 'g');
const MIN_STEM_LENGTH = 3;
const ELONGATION = /(\p{L})\1{2,}/gu;

/** Returns spellings of the same word: without a possessive, apostrophes or dialect letters, and with "cofffee" shortened. */
export function listSpellings(key: string): string[] {
  const spellings = [key];
  if (key.includes("'")) spellings.push(key.replaceAll("'", ''), key.replace(/'s$/, ''));
  const standardized = key.replace(DIALECT_LETTER, (letter) => STANDARD_BY_DIALECT_LETTER[letter] ?? letter);
  if (standardized !== key) spellings.push(standardized);
  const shortened = key.replace(ELONGATION, '$1');
  if (shortened !== key) spellings.push(key.replace(ELONGATION, '$1$1'), shortened);
  return spellings;
}

/** Returns the dictionary forms that the word would have if it were an inflected noun. */
export function listStems(key: string): string[] {
  const hasArticle = key.startsWith(ARABIC_ARTICLE) && key.length >= ARABIC_ARTICLE.length + 2;
  const bareKey = hasArticle ? key.slice(ARABIC_ARTICLE.length) : key;
  const stems = hasArticle ? [bareKey] : [];
  for (const [suffix, replacement] of SUFFIXES) {
    if (!bareKey.endsWith(suffix)) continue;
    const stem = bareKey.slice(0, -suffix.length) + replacement;
    if (stem.length >= MIN_STEM_LENGTH) stems.push(stem);
  }
  return stems;
}
