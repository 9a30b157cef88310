import { parseDecimalText, type AmountTextResult } from '../../../../domain/amountText';
import { toMajorUnits } from '../../../../domain/money';
import {
  areAdjacent,
  hasRole,
  isArabic,
  isUnknownWord,
  mergeMatches,
  type Token,
  type TokenMatch,
  type Tokens,
} from '../token';
import { extendNumber, getNumberValue, startNumber, type PartialNumber } from './numberWords';

/** A larger number before an item is more likely its price than its count. */
export const MAX_COUNT = 12;
const LEADING_DIGIT_GROUP = /^[1-9]\d{0,2}$/;
const FOLLOWING_DIGIT_GROUP = /^\d{3}([.,٫]\d{1,2})?$/;
const FATHATAN = '\u064b';

function createMatch(number: PartialNumber, isSpelled: boolean): TokenMatch {
  return { endIndex: number.endIndex, fields: { number: { value: getNumberValue(number), isSpelled } } };
}

/** True for the digits of "AA123". */
export function endsCode(tokens: Tokens, index: number): boolean {
  const previous = tokens[index - 1];
  return areAdjacent(previous, tokens[index]) && isUnknownWord(previous) && !isArabic(previous);
}

/** True for the 500 of "12 500". A dropped symbol ends the number, like the inch mark of `55" 400`. */
function isFollowingDigitGroup(tokens: Tokens, index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!previous || !token || hasRole(next, 'unit')) return false;
  return token.start === previous.end + 1 && FOLLOWING_DIGIT_GROUP.test(token.key);
}

/** Returns the index after digits that are grouped by spaces: "12 500". */
function findDigitsEnd(tokens: Tokens, index: number): number {
  const previous = tokens[index - 1];
  const isLabelled = hasRole(previous, 'numberedName', 'modelName', 'label', 'hourMarker', 'dayMarker');
  if (isLabelled || previous?.term?.month || endsCode(tokens, index)) return index + 1;
  if (!LEADING_DIGIT_GROUP.test(tokens[index]?.key ?? '')) return index + 1;
  let endIndex = index + 1;
  while (isFollowingDigitGroup(tokens, endIndex)) endIndex += 1;
  return endIndex;
}

/** True when the first of two digit groups can be a count or an hour: "pizza 2 150", "dinner for 4 200". */
function isAmbiguousGrouping(previous: Token | undefined, keys: readonly string[]): boolean {
  const [first = '', second = ''] = keys;
  if (keys.length !== 2 || Number(first) > MAX_COUNT || second.startsWith('0')) return false;
  return hasRole(previous, 'beneficiaryMarker', 'timePreposition') || previous?.term?.category === 'dining';
}

function readDigits(tokens: Tokens, index: number, currency: string): TokenMatch | null {
  if (tokens[index]?.kind !== 'digits') return null;
  const endIndex = findDigitsEnd(tokens, index);
  const keys = tokens.slice(index, endIndex).map(({ key }) => key);
  const result: AmountTextResult = isAmbiguousGrouping(tokens[index - 1], keys)
    ? { isValid: false, error: 'ambiguous' }
    : parseDecimalText(keys.join(' '), currency);
  if (!result.isValid) return { endIndex, fields: { number: { value: 0, isSpelled: false, error: result.error } } };

  const value = toMajorUnits(result.amount);
  if (hasRole(tokens[endIndex], 'ordinalSuffix') && areAdjacent(tokens[index], tokens[endIndex])) {
    return { endIndex: endIndex + 1, fields: { number: { value, isSpelled: false, isOrdinal: true } } };
  }
  return createMatch(extendNumber({ total: 0, group: value, scale: Infinity, endIndex }, tokens), false);
}

/** Reads "third" and "twenty first". */
function readOrdinal(tokens: Tokens, index: number): TokenMatch | null {
  const value = tokens[index]?.term?.value;
  if (value === undefined) return null;
  const hasTens = (value === 20 || value === 30) && hasRole(tokens[index + 1], 'ordinal');
  if (!hasTens && !hasRole(tokens[index], 'ordinal')) return null;
  const units = hasTens ? (tokens[index + 1]?.term?.value ?? 0) : 0;
  const number = { value: value + units, isSpelled: true, isOrdinal: true };
  return { endIndex: index + (hasTens ? 2 : 1), fields: { number } };
}

/** A fraction is a number only before what it divides: "half a million", "ربع دينار". */
function readLeadingFraction(tokens: Tokens, index: number): TokenMatch | null {
  const fraction = tokens[index]?.term?.fraction;
  if (fraction === undefined) return null;
  const endIndex = index + (hasRole(tokens[index + 1], 'article') ? 2 : 1);
  const next = tokens[endIndex];
  if (!hasRole(next, 'scale', 'unit') && (next?.term?.currencies ?? next?.term?.durationMinutes) === undefined)
    return null;
  return createMatch(extendNumber(startNumber(fraction, endIndex), tokens), true);
}

/** True for "ألفا ريال", which is 2,000 riyals, unlike the singular of "ألفاً" and "ألفا وخمسمئة". */
function isDualConstruct(tokens: Tokens, index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  return hasRole(token, 'dualConstruct') && !token?.text.includes(FATHATAN) && next?.term?.currencies !== undefined;
}

function readNumberWords(tokens: Tokens, index: number): TokenMatch | null {
  const token = tokens[index];
  const isArticleBeforeScale = hasRole(token, 'article') && hasRole(tokens[index + 1], 'scale');
  const value = isArticleBeforeScale ? 1 : token?.term?.value;
  if (value === undefined || hasRole(token, 'needsCoefficient')) return null;
  return createMatch(
    extendNumber(startNumber(isDualConstruct(tokens, index) ? value * 2 : value, index + 1), tokens),
    true
  );
}

/** Merges each number, in digits or words, into one token with a `number`. */
export function parseNumbers(tokens: Tokens, currency: string): Token[] {
  return mergeMatches(
    tokens,
    (index) =>
      readDigits(tokens, index, currency) ??
      readOrdinal(tokens, index) ??
      readLeadingFraction(tokens, index) ??
      readNumberWords(tokens, index)
  );
}

/** Returns the token's value when it is an integer from `min` to `max`. */
export function readInteger(token: Token | undefined, min: number, max: number): number | null {
  const number = token?.number;
  if (!number || number.error || !Number.isInteger(number.value)) return null;
  return number.value >= min && number.value <= max ? number.value : null;
}
