import { hasRole, isArabic, type Token, type Tokens } from '../token';

/** A number under construction: `total` holds the completed thousands and millions, and `group` the rest. */
export interface PartialNumber {
  total: number;
  group: number;
  /** The smallest scale applied so far. */
  scale: number;
  /** The index of the first token that is not part of the number. */
  endIndex: number;
}

export function getNumberValue({ total, group }: PartialNumber): number {
  return total + group;
}

/** Reads "and a half", "ونص" or "إلا ربع" as a signed fraction. */
export function readFractionSuffix(tokens: Tokens, index: number): { fraction: number; endIndex: number } | null {
  const fraction = tokens[index + 1]?.term?.fraction;
  if (fraction === undefined || hasRole(tokens[index + 2], 'unit')) return null;
  if (hasRole(tokens[index], 'conjunction')) return { fraction, endIndex: index + 2 };
  return hasRole(tokens[index], 'minus') ? { fraction: -fraction, endIndex: index + 2 } : null;
}

/** Returns `group` with the word below 100 added, or null when the word starts another number. */
function addSmallNumber(group: number, word: Token, value: number, isJoined: boolean): number | null {
  const remainder = group % 100;
  if (remainder === 0) return group + value;
  // Arabic puts units first: "خمسة وعشرين" and "خمسة عشر".
  const isTensAfterUnits = isArabic(word) && remainder < 10 && (isJoined ? value >= 20 : value === 10);
  const isUnitsAfterTens = !isJoined && value < 10 && remainder >= 20 && remainder % 10 === 0;
  return isTensAfterUnits || isUnitsAfterTens ? group + value : null;
}

function appendWord(number: PartialNumber, tokens: Tokens): PartialNumber | null {
  const isJoined = hasRole(tokens[number.endIndex], 'conjunction') && tokens[number.endIndex]?.kind === 'word';
  const endIndex = number.endIndex + (isJoined ? 2 : 1);
  const word = tokens[endIndex - 1];
  const value = word?.term?.value;
  if (!word || value === undefined || value === 0 || hasRole(word, 'ordinal')) return null;

  const { total, group, scale } = number;
  if (value >= 1000) {
    const isMultiplier = hasRole(word, 'scale') && !isJoined && group > 0;
    if (value >= scale || (!isMultiplier && group > 0)) return null;
    const nextScale = hasRole(word, 'scale') ? value : 1000;
    return { total: total + (isMultiplier ? group : 1) * value, group: 0, scale: nextScale, endIndex };
  }
  if (value >= 100) {
    const maxCoefficient = isArabic(word) ? 9 : 99;
    const isMultiplier = hasRole(word, 'scale') && !isJoined && group > 0 && group <= maxCoefficient;
    if (isMultiplier) return { ...number, group: group * value, endIndex };
    return group === 0 ? { ...number, group: value, endIndex } : null;
  }
  const nextGroup = addSmallNumber(group, word, value, isJoined);
  return nextGroup === null ? null : { ...number, group: nextGroup, endIndex };
}

/** A fraction is of the last unit named: "ألف ونص" is 1500, "مية ونص" is 150, and "خمسة ونص" is 5.5. */
function appendFraction(number: PartialNumber, tokens: Tokens): PartialNumber | null {
  const suffix = readFractionSuffix(tokens, number.endIndex);
  if (!suffix || !Number.isInteger(number.group)) return null;
  const { fraction, endIndex } = suffix;
  if (number.group === 0 && number.total > 0) {
    return { ...number, total: number.total + fraction * number.scale, endIndex };
  }
  const isAfterHundredsWord = (tokens[number.endIndex - 1]?.term?.value ?? 0) >= 100;
  return { ...number, group: number.group + fraction * (isAfterHundredsWord ? 100 : 1), endIndex };
}

/** Reads "point five", "point two five" and "point seventy five". */
function appendDecimals(number: PartialNumber, tokens: Tokens): PartialNumber | null {
  if (!hasRole(tokens[number.endIndex], 'decimalPoint') || !Number.isInteger(number.group)) return null;
  let digits = '';
  let endIndex = number.endIndex + 1;
  for (let word = tokens[endIndex]; word && digits.length < 3; word = tokens[endIndex]) {
    const value = word.term?.value;
    if (word.kind === 'digits') {
      digits += word.key;
      endIndex += 1;
    } else if (value !== undefined && value < 1000) {
      const part = value < 10 && !isArabic(word) ? null : readSmallNumber(value, tokens, endIndex + 1);
      digits += String(part?.group ?? value);
      endIndex = part?.endIndex ?? endIndex + 1;
    } else break;
  }
  return /^\d+$/.test(digits) ? { ...number, group: Number(`${number.group}.${digits}`), endIndex } : null;
}

function readSmallNumber(value: number, tokens: Tokens, endIndex: number): PartialNumber {
  const number = { total: 0, group: value, scale: 1000, endIndex };
  const extended = value === 0 ? null : appendWord(number, tokens);
  return extended ? readSmallNumber(extended.group, tokens, extended.endIndex) : number;
}

/** Reads the digits of "3 آلاف و500", unless they start another entry: "ألف و500 بنزين". */
function appendDigits(number: PartialNumber, tokens: Tokens): PartialNumber | null {
  const [conjunction, digits, next] = tokens.slice(number.endIndex, number.endIndex + 3);
  const value = digits?.kind === 'digits' ? Number(digits.key) : NaN;
  const endsAmount = next === undefined || next.term?.currencies !== undefined || hasRole(next, 'scale');
  const isRemainder = number.total > 0 && number.group === 0 && value < 1000;
  if (!hasRole(conjunction, 'conjunction') || !isRemainder || !endsAmount) return null;
  return { ...number, group: value, endIndex: number.endIndex + 2 };
}

/** Extends the number with every following word that belongs to it. */
export function extendNumber(number: PartialNumber, tokens: Tokens): PartialNumber {
  // Only a scale or a fraction can follow digits: "20 five" is two numbers.
  const isAfterDigits = tokens[number.endIndex - 1]?.kind === 'digits';
  const canAppendWord = !isAfterDigits || hasRole(tokens[number.endIndex], 'scale');
  const extended =
    (canAppendWord ? appendWord(number, tokens) : null) ??
    appendFraction(number, tokens) ??
    appendDecimals(number, tokens) ??
    appendDigits(number, tokens);
  return extended ? extendNumber(extended, tokens) : number;
}

export function startNumber(value: number, endIndex: number): PartialNumber {
  if (value < 1000) return { total: 0, group: value, scale: Infinity, endIndex };
  return { total: value, group: 0, scale: 10 ** Math.floor(Math.log10(value)), endIndex };
}
