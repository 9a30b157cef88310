import { distance } from 'fastest-levenshtein';

import { hasCategory, isArabic, isUnknownWord, type Token, type Tokens } from '../token';
import type { Definition } from '../vocabulary/termTable';
import { VOCABULARY } from './lexicon';
import { ARABIC_ARTICLE } from './wordForms';

/** Shorter words have too many neighbours at an edit distance of 1. */
const MIN_TYPO_LENGTH = 5;
const MIN_DOUBLE_TYPO_LENGTH = 9;
/** Arabic letters that dialects pronounce, and therefore spell, alike. */
const FOLDED_LETTERS: Readonly<Record<string, string>> = {
  ث: 'ت',
  ذ: 'د',
  ظ: 'ض',
  ص: 'س',
  ط: 'ت',
  ق: 'ك',
  گ: 'ك',
  چ: 'ك',
};

function foldSpelling(key: string): string {
  const bareKey = key.startsWith(ARABIC_ARTICLE) ? key.slice(ARABIC_ARTICLE.length) : key;
  return Array.from(bareKey, (letter) => FOLDED_LETTERS[letter] ?? letter).join('');
}

function getBucketKey(word: string, length: number): string {
  return `${word.charAt(0)}${length}`;
}

/** Single-word category terms, grouped by first letter and length. */
function buildBuckets(): Map<string, [string, Definition][]> {
  const buckets = new Map<string, [string, Definition][]>();
  for (const [key, { definition }] of VOCABULARY.children ?? []) {
    if (definition?.category === undefined || definition.evidence === 'hint') continue;
    const word = foldSpelling(key);
    const bucketKey = getBucketKey(word, word.length);
    buckets.set(bucketKey, [...(buckets.get(bucketKey) ?? []), [word, definition]]);
  }
  return buckets;
}

const TERMS_BY_BUCKET = buildBuckets();

function isTransposition(word: string, term: string): boolean {
  const index = Array.from(word).findIndex((letter, position) => letter !== term[position]);
  return word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2) === term;
}

/** A substitution turns one real word into another more often than the other edits do, so it needs a longer word. */
function isTypo(word: string, term: string): boolean {
  if (word === term) return true;
  const length = Math.max(word.length, term.length);
  if (length < MIN_TYPO_LENGTH) return false;
  if (word.length >= MIN_DOUBLE_TYPO_LENGTH && word.at(-1) === term.at(-1)) return distance(word, term) <= 2;
  if (word.length !== term.length) return distance(word, term) === 1;
  return isTransposition(word, term) || (length > MIN_TYPO_LENGTH && distance(word, term) === 1);
}

function findIntendedTerm(token: Token): Definition | undefined {
  const word = foldSpelling(token.key);
  const lengths = isArabic(token) && word.length < 4 ? [word.length] : [word.length, word.length + 1, word.length - 1];
  const terms = lengths.flatMap((length) => TERMS_BY_BUCKET.get(getBucketKey(word, length)) ?? []);
  return terms.find(([term]) => isTypo(word, term))?.[1];
}

/** When no word names a category, gives unknown words the definition of a category term one typo away. */
export function correctTypos(tokens: Tokens): Tokens {
  if (tokens.some((token) => hasCategory(token) && token.term?.evidence !== 'hint')) return tokens;
  return tokens.map((token) => (isUnknownWord(token) ? { ...token, term: findIntendedTerm(token) } : token));
}
