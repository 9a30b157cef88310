import { parseDecimalText } from '../../domain/amountText';
import { createAmount, formatDecimal, roundAmount, toMajorUnits, type Amount } from '../../domain/money';
import type { Language } from '../../domain/text';
import { isolateLtr, isolateRtl } from './bidi';
import { getCurrencySymbol } from './currencyLabels';

export interface AmountStyle {
  /** `auto` marks negative amounts only. Zero never has a sign. */
  sign?: 'auto' | 'always' | 'never';
  /** `short` keeps one-character symbols such as $ and omits longer ones, for dense rows. */
  symbol?: 'always' | 'short' | 'never';
  /** Omits the decimals when they are all zero. From 100,000 up they are omitted regardless. */
  trimZeros?: boolean;
  /** Rounds to at most three digits and a magnitude suffix, such as 2.6k. */
  compact?: boolean;
}

interface AmountFormat extends AmountStyle {
  language: Language;
  currency: string;
}

interface AmountParts {
  sign: string;
  symbol: string;
  integer: string;
  /** The decimal point and decimals, or empty. */
  fraction: string;
  /** The compact magnitude suffix, or empty. */
  suffix: string;
}

const MIN_ALWAYS_TRIMMED_AMOUNT = createAmount(100_000);
const UNGROUPED_THOUSANDS = /^\d{4,}(\.\d+)?$/;
const NO_BREAK_SPACE = '\u00a0';
const MAGNITUDE_SUFFIXES: Record<Language, readonly string[]> = {
  en: ['', 'k', 'M', 'B', 'T'],
  ar: ['', 'ألف', 'مليون', 'مليار', 'تريليون'],
};

function formatCompactDigits(magnitude: Amount, language: Language): { digits: string; suffix: string } {
  const suffixes = MAGNITUDE_SUFFIXES[language];
  let value = toMajorUnits(magnitude);
  let suffixIndex = 0;
  while (Math.round(value) >= 1000 && suffixIndex < suffixes.length - 1) {
    value /= 1000;
    suffixIndex += 1;
  }
  const decimalScale = value < 1 ? 100 : value < 10 ? 10 : 1;
  const roundedValue = Math.round(value * decimalScale) / decimalScale;
  return { digits: String(roundedValue), suffix: suffixes[suffixIndex] ?? '' };
}

function formatSign(amount: Amount, sign: AmountStyle['sign']): string {
  if (sign === 'never' || amount === 0) return '';
  if (amount < 0) return '−';
  return sign === 'always' ? '+' : '';
}

function formatSymbol({ currency, language, symbol }: AmountFormat): string {
  const text = getCurrencySymbol(currency, language);
  return symbol === 'never' || (symbol === 'short' && text.length > 1) ? '' : text;
}

export function formatAmountParts(amount: Amount, format: AmountFormat): AmountParts {
  const roundedAmount = roundAmount(amount, format.currency);
  const magnitude = Math.abs(roundedAmount);
  const { digits, suffix } = format.compact
    ? formatCompactDigits(magnitude, format.language)
    : { digits: formatDecimal(magnitude, format.currency), suffix: '' };
  const [integer = '', decimals = ''] = digits.split('.');
  const trimZeros = format.trimZeros || magnitude >= MIN_ALWAYS_TRIMMED_AMOUNT;
  const hasFraction = decimals !== '' && !(trimZeros && Number(decimals) === 0);

  return {
    sign: formatSign(roundedAmount, format.sign),
    symbol: formatSymbol(format),
    integer: integer.replace(/\B(?=(\d{3})+$)/g, ','),
    fraction: hasFraction ? `.${decimals}` : '',
    suffix,
  };
}

/** Returns "−$1,250.50" or "KWD 1.500" in English. In Arabic the symbol follows the number, inside direction isolates. */
export function formatAmount(amount: Amount, format: AmountFormat): string {
  const { sign, symbol, integer, fraction, suffix } = formatAmountParts(amount, format);
  if (format.language === 'ar') {
    return isolateRtl([isolateLtr(sign + integer + fraction), suffix, symbol].filter(Boolean).join(NO_BREAK_SPACE));
  }
  const separator = symbol === format.currency ? NO_BREAK_SPACE : '';
  return sign + symbol + separator + integer + fraction + suffix;
}

/** Adds digit groups to the text of an amount field, such as "375000000.00". The result parses to the same amount. */
export function groupAmountText(text: string, currency: string): string {
  const result = parseDecimalText(text, currency);
  if (!result.isValid || !UNGROUPED_THOUSANDS.test(text)) return text;

  const { integer, fraction } = formatAmountParts(result.amount, { language: 'en', currency, trimZeros: true });
  const groupedText = integer + fraction;
  // "1,250" is ambiguous in a currency with three decimals.
  return parseDecimalText(groupedText, currency).isValid ? groupedText : `${groupedText}.000`;
}

/** `percent` is on a scale of 0 to 100. */
export function formatPercent(percent: number, language: Language): string {
  const text = `${Math.round(percent)}%`;
  return language === 'ar' ? isolateLtr(text) : text;
}
