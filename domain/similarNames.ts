import { distance } from 'fastest-levenshtein';

import { detectLanguage, normalizeText } from './text';

const MAX_SUGGESTION_COUNT = 3;
/** One edit is allowed for each 3 characters of the longer name, up to 2. */
const CHARACTERS_PER_EDIT = 3;
const MAX_EDIT_DISTANCE = 2;
const MIN_PREFIX_LENGTH = 3;

/** Letters that romanization writes as a vowel, or omits, have no entry. */
// prettier-ignore
const LATIN_BY_ARABIC_CONSONANT: Readonly<Record<string, string>> = {
  ب: 'b', ت: 't', ث: 'th', ج: 'j', ح: 'h', خ: 'kh', د: 'd', ذ: 'z', ر: 'r', ز: 'z', س: 's', ش: 'sh',
  ص: 's', ض: 'd', ط: 't', ظ: 'z', غ: 'gh', ف: 'f', ق: 'k', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h',
};

/** Returns a key that the Arabic and Latin spellings of a name share: "sr" for both Sarah and سارة. */
function getConsonantKey(name: string): string {
  return Array.from(name, (letter) => LATIN_BY_ARABIC_CONSONANT[letter] ?? letter)
    .join('')
    .replace(/[cq]/g, 'k')
    .replaceAll('g', 'j')
    .replace(/[^a-z]|[aeiouwy]/g, '')
    .replace(/(.)\1+/g, '$1')
    .replace(/h$/, '');
}

/** True for "mkie" and "mike". The edit distance counts a swap as 2 edits, which a short name does not allow. */
function hasSwappedLetters(first: string, second: string): boolean {
  const sortLetters = (name: string): string => [...name].sort().join('');
  return distance(first, second) === 2 && sortLetters(first) === sortLetters(second);
}

/** Both names must be normalized. */
function isSimilarName(first: string, second: string): boolean {
  if (detectLanguage(first, 'en') !== detectLanguage(second, 'en')) {
    return getConsonantKey(first) === getConsonantKey(second);
  }
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (shorter.length >= MIN_PREFIX_LENGTH && longer.startsWith(shorter)) return true;
  if (hasSwappedLetters(first, second)) return true;
  return distance(first, second) <= Math.min(Math.floor(longer.length / CHARACTERS_PER_EDIT), MAX_EDIT_DISTANCE);
}

/** Returns the candidates that `name` may be a misspelling, short form or transliteration of, closest first. */
export function findSimilarNames(name: string, candidates: readonly string[]): string[] {
  const key = normalizeText(name);
  return candidates
    .filter((candidate) => isSimilarName(key, normalizeText(candidate)))
    .sort((first, second) => distance(key, normalizeText(first)) - distance(key, normalizeText(second)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
