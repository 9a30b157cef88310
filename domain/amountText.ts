import { getCurrencyExponent } from './currency';
import { AMOUNT_DECIMALS, MAX_AMOUNT, roundAmount, type Amount } from './money';
import { normalizeDigits, removeInvisibleCharacters } from './text';

export type AmountTextError = 'empty' | 'notANumber' | 'ambiguous' | 'tooPrecise' | 'notPositive' | 'tooLarge';
export type AmountTextResult = { isValid: true; amount: Amount } | { isValid: false; error: AmountTextError };

const ARABIC_DECIMAL_SEPARATOR = '٫';
/** The Arabic thousands separator, apostrophes and spaces are never decimal separators. */
const GROUPING_ONLY_SEPARATORS = /[٬'’\s]/g;
const EDGE_CURRENCY_SYMBOLS = /^\p{Sc}|\p{Sc}$/gu;
/** Plain digits, or groups of three with optional Indian groups of two (1,25,000). */
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})$/;

/** Returns the index of the decimal separator, or -1 when every separator is a grouping separator. */
function findDecimalSeparator(text: string, exponent: number): number | 'ambiguous' {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) return text.indexOf(ARABIC_DECIMAL_SEPARATOR);

  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1) return -1;

  const separator = text.charAt(index);
  const integerText = text.slice(0, index);
  if (integerText.includes(separator)) return -1;

  const canBeGrouping = /^[1-9]\d*$/.test(integerText) && text.length - index - 1 === 3;
  if (!canBeGrouping) return index;

  if (exponent === 0) return -1;
  if (exponent === 3) return separator === '.' ? index : 'ambiguous';
  return separator === ',' ? -1 : 'ambiguous';
}

/** Parses a non-negative number as typed, in any digit script and separator convention. It accepts 0. */
export function parseDecimalText(input: string, currency: string): AmountTextResult {
  const text = normalizeDigits(removeInvisibleCharacters(input))
    .replaceAll('،', ',')
    .trim()
    .replace(EDGE_CURRENCY_SYMBOLS, '')
    .trim();
  if (text === '') return { isValid: false, error: 'empty' };
  if (/^[-−]\s*[\d.,]/.test(text)) return { isValid: false, error: 'notPositive' };

  const decimalIndex = findDecimalSeparator(text, getCurrencyExponent(currency));
  if (decimalIndex === 'ambiguous') return { isValid: false, error: 'ambiguous' };

  const integerPart = (decimalIndex === -1 ? text : text.slice(0, decimalIndex))
    .replace(GROUPING_ONLY_SEPARATORS, ',')
    .replaceAll('.', ',');
  const fractionPart = decimalIndex === -1 ? '' : text.slice(decimalIndex + 1);
  const isWellFormed = INTEGER_PART.test(integerPart) && /^\d*$/.test(fractionPart) && /\d/.test(text);
  if (!isWellFormed) return { isValid: false, error: 'notANumber' };
  if (fractionPart.length > AMOUNT_DECIMALS) return { isValid: false, error: 'tooPrecise' };

  const amount = Number(integerPart.replaceAll(',', '') + fractionPart.padEnd(AMOUNT_DECIMALS, '0'));
  return amount > MAX_AMOUNT ? { isValid: false, error: 'tooLarge' } : { isValid: true, amount };
}

/** Like `parseDecimalText`, but rejects a value that rounds to 0 in the currency. */
export function parseAmountText(input: string, currency: string): AmountTextResult {
  const result = parseDecimalText(input, currency);
  if (result.isValid && roundAmount(result.amount, currency) === 0) return { isValid: false, error: 'notPositive' };
  return result;
}
