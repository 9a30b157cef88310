import type { AmountTextError } from '../../../../domain/amountText';
import type { UnclearReason } from '../../../../domain/api/parseMessage';
import { getCurrencyExponent, isCurrencyCode } from '../../../../domain/currency';
import { createAmount, MAX_MAJOR_UNITS, roundAmount } from '../../../../domain/money';
import {
  areAdjacent,
  hasRole,
  isArabic,
  isCurrencySuffix,
  isNoun,
  mergeMatches,
  type Money,
  type Token,
  type TokenMatch,
  type Tokens,
} from '../token';
import { ARABIC_ARTICLE } from '../words/wordForms';
import { readFractionSuffix } from './numberWords';
import { readInteger } from './parseNumbers';

/** An amount under construction, in major units. */
interface Reading {
  value: number;
  endIndex: number;
  currencies?: readonly string[];
  hundredsValue?: number;
}

const REASON_BY_ERROR: Readonly<Record<AmountTextError, UnclearReason>> = {
  empty: 'missingAmount',
  notANumber: 'ambiguousSeparator',
  ambiguous: 'ambiguousSeparator',
  tooPrecise: 'ambiguousSeparator',
  notPositive: 'amountNotPositive',
  tooLarge: 'amountTooLarge',
};

/** Returns the currencies that the token can denote. An ISO code that is also a term ("cup") is not a currency. */
function readCurrencies(token: Token | undefined, currency: string): readonly string[] | undefined {
  if (!token || token.term?.currencies) return token?.term?.currencies;
  const code = token.key.toUpperCase();
  return code === currency || (!token.term && isCurrencyCode(code)) ? [code] : undefined;
}

export function isForeignCurrency(currencies: readonly string[] | undefined, currency: string): boolean {
  return currencies !== undefined && currencies.length > 0 && !currencies.includes(currency);
}

function getMinorUnitDivisor(token: Token | undefined, currency: string): number | undefined {
  const divisor = token?.term?.minorUnitDivisor;
  return divisor === 'currency' ? 10 ** Math.max(2, getCurrencyExponent(currency)) : divisor;
}

/** Reads "$5", "5 dollars", "50 cents", "5" and a currency word that counts itself: "دينارين". */
function readMajorPart(tokens: Tokens, index: number, currency: string): Reading | null {
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  const prefixCurrencies = readCurrencies(token, currency);
  // "الريال" and "ولا ريال" ("not a riyal") name the currency, and no amount.
  const isOnlyName = token?.key.startsWith(ARABIC_ARTICLE) || hasRole(tokens[index - 1], 'rangeMarker', 'question');
  const unitCount = isOnlyName ? undefined : token?.term?.unitCount;
  if (prefixCurrencies && next?.number && (unitCount === undefined || (isArabic(token) && unitCount === 1))) {
    const suffixCurrencies = afterNext?.kind === 'word' ? readCurrencies(afterNext, currency) : undefined;
    const currencies = suffixCurrencies?.length ? suffixCurrencies : prefixCurrencies;
    return { value: next.number.value, endIndex: index + (suffixCurrencies ? 3 : 2), currencies };
  }
  if (unitCount !== undefined) return { value: unitCount, endIndex: index + 1, currencies: prefixCurrencies };
  if (!token?.number || token.number.isOrdinal) return null;

  const { value } = token.number;
  const divisor = getMinorUnitDivisor(next, currency);
  if (divisor !== undefined) return { value: value / divisor, endIndex: index + 2, currencies: [] };
  const startsNextAmount = next?.term?.currencies !== undefined && !isCurrencySuffix(tokens, index + 1);
  const currencies = startsNextAmount ? undefined : readCurrencies(next, currency);
  return { value, endIndex: index + (currencies ? 2 : 1), currencies };
}

/** True for the "€" of "7€40", which takes the position of the decimal separator. */
function isDecimalCurrency(tokens: Tokens, index: number, currency: string): boolean {
  const [major, sign, minor] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isInfix = sign?.term?.currencies !== undefined && areAdjacent(major, sign) && areAdjacent(sign, minor);
  return isInfix && minor?.key.length === getCurrencyExponent(currency);
}

/** Reads what follows a currency: "ونص", "and 20 cents", or the bare number of "five euros twenty" and "7€40". */
function appendMinorPart(reading: Reading, tokens: Tokens, currency: string): Reading {
  const fraction = readFractionSuffix(tokens, reading.endIndex);
  if (fraction) return { ...reading, value: reading.value + fraction.fraction, endIndex: fraction.endIndex };

  const isJoined = hasRole(tokens[reading.endIndex], 'conjunction');
  const countIndex = reading.endIndex + (isJoined ? 1 : 0);
  const next = tokens[countIndex + 1];
  const divisor = getMinorUnitDivisor(next, currency) ?? 10 ** getCurrencyExponent(currency);
  const count = readInteger(tokens[countIndex], 1, divisor - 1);
  if (count === null || !Number.isInteger(reading.value)) return reading;

  const value = reading.value + count / divisor;
  if (next?.term?.minorUnitDivisor !== undefined) return { ...reading, value, endIndex: countIndex + 2 };
  const startsAmount = readCurrencies(next, currency) !== undefined || hasRole(next, 'unit');
  const startsEntry = isJoined && (isNoun(next) || hasRole(next, 'purposeMarker', 'recipientMarker'));
  const isAfterWord = tokens[reading.endIndex - 1]?.term?.currencies && tokens[reading.endIndex - 1]?.kind === 'word';
  const canBeMinorPart =
    (isAfterWord && count * 20 >= divisor) || isDecimalCurrency(tokens, reading.endIndex - 1, currency);
  const isMinorPart = canBeMinorPart && !startsAmount && !startsEntry;
  return isMinorPart ? { ...reading, value, endIndex: countIndex + 1 } : reading;
}

/** Reads "twelve fifty" and "four oh five" as 12.50 and 4.05, and keeps 1250 and 405 as the other reading. */
function appendSpokenPair(reading: Reading, tokens: Tokens, currency: string): Reading {
  const first = tokens[reading.endIndex - 1];
  const hasZero = tokens[reading.endIndex]?.key === 'oh';
  const secondIndex = reading.endIndex + (hasZero ? 1 : 0);
  const second = tokens[secondIndex];
  const cents = hasZero ? readInteger(second, 1, 9) : readInteger(second, 10, 99);
  const isSpokenPair = first?.number?.isSpelled && second?.number?.isSpelled && !isArabic(first);
  if (!isSpokenPair || cents === null || cents === reading.value || readInteger(first, 1, 999) === null) return reading;
  if (hasRole(tokens[secondIndex + 1], 'unit')) return reading;

  const currencies = readCurrencies(tokens[secondIndex + 1], currency);
  const endIndex = secondIndex + (currencies ? 2 : 1);
  const hundredsValue = reading.value * 100 + cents;
  if (getCurrencyExponent(currency) === 0) return { value: hundredsValue, endIndex, currencies };
  return { value: hundredsValue / 100, endIndex, currencies, hundredsValue };
}

/** Returns the money for a value in major units, with the reason why it cannot be logged, if any. */
export function createMoney(value: number, hasCurrency: boolean, currency: string): Money {
  if (value > MAX_MAJOR_UNITS) return { amount: 0, hasCurrency, problem: 'amountTooLarge' };
  const amount = createAmount(value);
  if (roundAmount(amount, currency) <= 0) return { amount: 0, hasCurrency, problem: 'amountNotPositive' };
  return { amount, hasCurrency };
}

/** True for the minus sign of "spent -5". A dash that starts a line or joins two tokens is punctuation. */
function hasMinusSign(tokens: Tokens, index: number): boolean {
  const [beforeSign, sign] = [tokens[index - 2], tokens[index - 1]];
  const isSign = hasRole(sign, 'dash') && areAdjacent(sign, tokens[index]) && !areAdjacent(beforeSign, sign);
  return isSign && beforeSign !== undefined && !hasRole(beforeSign, 'separator', 'sentenceBreak');
}

function readAmount(tokens: Tokens, index: number, currency: string): TokenMatch | null {
  const majorPart = readMajorPart(tokens, index, currency);
  if (!majorPart) return null;
  const { value, endIndex, currencies, hundredsValue } = majorPart.currencies
    ? appendMinorPart(majorPart, tokens, currency)
    : appendSpokenPair(majorPart, tokens, currency);

  const money = createMoney(hasMinusSign(tokens, index) ? -value : value, currencies !== undefined, currency);
  const error = tokens.slice(index, endIndex).find((token) => token.number?.error)?.number?.error;
  if (hundredsValue !== undefined) money.hundredsReading = createAmount(hundredsValue);
  if (error) money.problem = REASON_BY_ERROR[error];
  if (isForeignCurrency(currencies, currency)) money.problem = 'foreignCurrency';
  return { endIndex, fields: { money } };
}

/** Merges each number with its currency and minor units into one token with a `money`: a candidate amount. */
export function parseAmounts(tokens: Tokens, currency: string): Token[] {
  return mergeMatches(tokens, (index) => readAmount(tokens, index, currency));
}
