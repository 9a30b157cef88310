import { distance } from 'fastest-levenshtein';

import { hasCategory, isArabic, isUnknownWord, type Token, type Tokens } from '../token';
import type { Definition } from '../vocabulary/termTable';
import { VOCABULARY } from './lexicon';
import { ARABIC_ARTICLE } from './wordForms';

/** Single-word terms, grouped by first letter and length. */
type TypoIndex = ReadonlyMap<string, readonly [word: string, definition: Definition][]>;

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

/** Arabic letters that differ only in their dots. */
const SAME_SHAPE_LETTERS = ['بتني', 'جحخ', 'رز', 'سش', 'عغ'];

function foldSpelling(key: string): string {
  const bareKey = key.startsWith(ARABIC_ARTICLE) ? key.slice(ARABIC_ARTICLE.length) : key;
  return Array.from(bareKey, (letter) => FOLDED_LETTERS[letter] ?? letter).join('');
}

function getBucketKey(word: string, length: number): string {
  return `${word.charAt(0)}${length}`;
}

function buildTypoIndex(isIncluded: (definition: Definition) => boolean): TypoIndex {
  const index = new Map<string, [string, Definition][]>();
  for (const [key, { definition }] of VOCABULARY.children ?? []) {
    if (!definition || definition.requiresExactSpelling || !isIncluded(definition)) continue;
    const word = foldSpelling(key);
    const bucketKey = getBucketKey(word, word.length);
    index.set(bucketKey, [...(index.get(bucketKey) ?? []), [word, definition]]);
  }
  return index;
}

const CATEGORY_TERMS = buildTypoIndex(
  ({ category, evidence }) => category !== undefined && category !== 'salary' && evidence !== 'hint'
);
const KEYWORDS = buildTypoIndex(
  ({ dayOffset, weekday, roles = [] }) =>
    (dayOffset ?? weekday) !== undefined || roles.some((role) => ['future', 'incomeVerb', 'incomeNoun'].includes(role))
);

function findFirstDifference(word: string, term: string): number {
  return Array.from(word).findIndex((letter, index) => letter !== term[index]);
}

/** True when `word` is `term` with two letters swapped, an inner letter dropped, or a letter doubled. */
function isKeystrokeError(word: string, term: string): boolean {
  if (word.length < MIN_TYPO_LENGTH) return false;
  const index = findFirstDifference(word, term);
  if (index === -1) return false;
  const [before, letter, after] = [word.slice(0, index), word.charAt(index), word.slice(index + 1)];
  const isSwapped = before + after.charAt(0) + letter + after.slice(1) === term;
  const isDropped = before + term.charAt(index) + letter + after === term;
  return isSwapped || isDropped || (before.endsWith(letter) && before + after === term);
}

/** True when one letter has the wrong dots: "مطغم" for "مطعم". */
function hasWrongDots(word: string, term: string): boolean {
  if (word.length !== term.length || word.length < MIN_TYPO_LENGTH - 1 || distance(word, term) !== 1) return false;
  const index = findFirstDifference(word, term);
  return SAME_SHAPE_LETTERS.some(
    (letters) => letters.includes(word.charAt(index)) && letters.includes(term.charAt(index))
  );
}

/** A substitution turns one real word into another more often than other edits do, so it needs a longer word. */
function isCloseSpelling(word: string, term: string): boolean {
  if (word === term || isKeystrokeError(word, term) || hasWrongDots(word, term)) return true;
  if (word.length >= MIN_DOUBLE_TYPO_LENGTH && word.at(-1) === term.at(-1)) return distance(word, term) <= 2;
  const minLength = word.length === term.length ? MIN_TYPO_LENGTH + 1 : MIN_TYPO_LENGTH;
  return Math.max(word.length, term.length) >= minLength && distance(word, term) === 1;
}

function correctToken(token: Token, index: TypoIndex, isTypo: (word: string, term: string) => boolean): Token {
  if (!isUnknownWord(token)) return token;
  const word = foldSpelling(token.key);
  const lengths = [word.length, word.length + 1, word.length - 1];
  const terms = lengths.flatMap((length) => index.get(getBucketKey(word, length)) ?? []);
  return { ...token, term: terms.find(([term]) => isTypo(word, term))?.[1] };
}

/**
 * Corrects English words that decide an entry's date or direction. A wrong correction would log a wrong entry, so it
 * accepts only keystroke errors, and no Arabic words, where one usually gives another form of the verb.
 */
export function correctKeywordTypos(tokens: Tokens): Token[] {
  return tokens.map((token) => (isArabic(token) ? token : correctToken(token, KEYWORDS, isKeystrokeError)));
}

/** When no word names a category, gives unknown words the definition of a closely spelled category term. */
export function correctCategoryTypos(tokens: Tokens): Tokens {
  if (tokens.some((token) => hasCategory(token) && token.term?.evidence !== 'hint')) return tokens;
  return tokens.map((token) => correctToken(token, CATEGORY_TERMS, isCloseSpelling));
}
