import fc from 'fast-check';

import { parseDecimalText } from '../../domain/amountText';
import { isCurrencyCode } from '../../domain/currency';
import { createAmount, formatDecimal, formatShortDecimal, MAX_AMOUNT, roundAmount } from '../../domain/money';
import { getCurrencyName } from './currencyLabels';
import { CURRENCY_NAMES } from './currencyNames';
import { formatAmount, groupAmountText } from './formatAmount';

function formatEnglish(majorUnits, format = {}) {
  return formatAmount(createAmount(majorUnits), { language: 'en', currency: 'USD', ...format });
}

describe('formatAmount', () => {
  it.each([
    [1169.1, 'USD', '$1,169.10'],
    [-14, 'EUR', '−€14.00'],
    [1000, 'JPY', '¥1,000'],
    [1.5, 'KWD', 'KWD\u00a01.500'],
    [12.345, 'USD', '$12.35'],
    [125_000_000, 'LBP', 'LBP\u00a0125,000,000'],
  ])('formats %d %s as %s', (majorUnits, currency, expected) => {
    expect(formatEnglish(majorUnits, { currency })).toBe(expected);
  });

  it('keeps the sign and digit groups of EGP −12,480.50 in one left-to-right isolate in Arabic', () => {
    const text = formatAmount(createAmount(-12_480.5), { language: 'ar', currency: 'EGP' });

    expect(text).toBe('\u2067\u2066−12,480.50\u2069\u00a0ج.م\u2069');
  });

  it('adds a plus sign when sign is always', () => {
    expect(formatEnglish(450, { sign: 'always' })).toBe('+$450.00');
  });

  it('gives no sign to an amount that rounds to 0', () => {
    expect(formatEnglish(-0.004, { sign: 'always' })).toBe('$0.00');
  });

  it.each([
    [450, '$450'],
    [18.5, '$18.50'],
  ])('trims only all-zero decimals: %d is %s', (majorUnits, expected) => {
    expect(formatEnglish(majorUnits, { trimZeros: true })).toBe(expected);
  });

  it.each([
    ['USD', '$5.00'],
    ['SAR', '5.00'],
  ])('keeps only a one-character symbol when symbol is short: %s is %s', (currency, expected) => {
    expect(formatEnglish(5, { currency, symbol: 'short' })).toBe(expected);
  });

  it.each([
    [0.375, '0.38'],
    [4.5, '4.5'],
    [18.5, '19'],
    [999.6, '1k'],
    [2600, '2.6k'],
    [4350, '4.4k'],
    [999_999, '1M'],
    [9_999_999_999, '10B'],
  ])('abbreviates %d as %s', (majorUnits, expected) => {
    expect(formatEnglish(majorUnits, { compact: true, symbol: 'never' })).toBe(expected);
  });

  it('shows the exact decimal value of any amount, in Latin digits', () => {
    const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom('JPY', 'USD', 'KWD'),
        fc.constantFrom('en', 'ar'),
        (amount, currency, language) => {
          const text = formatAmount(amount, { language, currency, symbol: 'never' });

          expect(createAmount(Number(text.replace(/[^\d.]/g, '')))).toBe(roundAmount(amount, currency));
        }
      )
    );
  });
});

describe('groupAmountText', () => {
  it.each([
    ['375000000.00', 'LBP', '375,000,000'],
    ['1250.50', 'USD', '1,250.50'],
    ['1250', 'JPY', '1,250'],
    ['1250', 'KWD', '1,250.000'],
  ])('groups %s in %s as %s', (text, currency, expected) => {
    expect(groupAmountText(text, currency)).toBe(expected);
  });

  it.each(['', '14.00', '1.250', '1250,5', '٤٥٠٠'])('returns "%s" unchanged', (text) => {
    expect(groupAmountText(text, 'USD')).toBe(text);
  });

  it('returns text that parses to the same amount in currencies with 0, 2 and 3 decimals', () => {
    const wholeAmounts = fc.integer({ min: 0, max: 2_000_000 }).map(createAmount);
    fc.assert(
      fc.property(
        fc.oneof(wholeAmounts, fc.integer({ min: 0, max: MAX_AMOUNT })),
        fc.constantFrom('JPY', 'USD', 'KWD'),
        fc.constantFrom(formatDecimal, formatShortDecimal),
        (amount, currency, formatText) => {
          const text = groupAmountText(formatText(amount, currency), currency);

          expect(parseDecimalText(text, currency)).toEqual({ isValid: true, amount: roundAmount(amount, currency) });
        }
      )
    );
  });
});

describe('the currency names', () => {
  it('list only supported ISO 4217 codes', () => {
    expect(Object.keys(CURRENCY_NAMES).filter((code) => !isCurrencyCode(code))).toEqual([]);
  });

  it('include an Arabic name for every currency', () => {
    expect(Object.keys(CURRENCY_NAMES).filter((code) => !/[ا-ي]/.test(getCurrencyName(code, 'ar')))).toEqual([]);
  });
});
