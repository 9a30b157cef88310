import fc from 'fast-check';

import { parseAmountText, parseDecimalText } from './amountText';
import { getCurrencyExponent } from './currency';
import { createAmount, formatDecimal, MAX_AMOUNT, roundAmount, toMajorUnits } from './money';

const roundedAmountArbitrary = fc
  .record({ amount: fc.integer({ min: 1000, max: MAX_AMOUNT }), currency: fc.constantFrom('JPY', 'USD', 'KWD') })
  .map(({ amount, currency }) => ({ amount: roundAmount(amount, currency), currency }));

describe('parseAmountText', () => {
  it.each([
    ['4.35', 'USD', 4.35],
    ['7,40', 'EUR', 7.4],
    ['٦٫٧٥٠', 'KWD', 6.75],
    ['۴۵', 'KWD', 45],
    ['١٢٬٤٨٠٫٥٠', 'EGP', 12480.5],
    ['٧،٥', 'SAR', 7.5],
    ['1,250.50', 'USD', 1250.5],
    ['1.250,50', 'EUR', 1250.5],
    ['1.250.000', 'USD', 1250000],
    ['1,25,000', 'INR', 125000],
    ['1 250,50', 'EUR', 1250.5],
    ['0,375', 'KWD', 0.375],
    ['1.250', 'KWD', 1.25],
    ['1,250', 'USD', 1250],
    ['1.250', 'JPY', 1250],
    ['1,250', 'JPY', 1250],
    ['.5', 'USD', 0.5],
    ['12.', 'USD', 12],
    [' $4.50 ', 'USD', 4.5],
    ['\u200f45', 'USD', 45],
    ['9999999999', 'USD', 9_999_999_999],
  ])('parses %j in %s as %d', (text, currency, expected) => {
    expect(parseAmountText(text, currency)).toEqual({ isValid: true, amount: createAmount(expected) });
  });

  it.each([
    ['  ', 'USD', 'empty'],
    ['1,250', 'KWD', 'ambiguous'],
    ['1.250', 'USD', 'ambiguous'],
    ['0', 'USD', 'notPositive'],
    ['0.004', 'USD', 'notPositive'],
    ['-5', 'USD', 'notPositive'],
    ['10000000000', 'USD', 'tooLarge'],
    ['1.2345', 'KWD', 'tooPrecise'],
    ['1,2,3', 'USD', 'notANumber'],
    ['4 50', 'USD', 'notANumber'],
    ['1e5', 'USD', 'notANumber'],
    ['.', 'USD', 'notANumber'],
  ])('rejects %j in %s as %s', (text, currency, error) => {
    expect(parseAmountText(text, currency)).toEqual({ isValid: false, error });
  });

  it('inverts formatDecimal', () => {
    fc.assert(
      fc.property(roundedAmountArbitrary, ({ amount, currency }) => {
        expect(parseAmountText(formatDecimal(amount, currency), currency)).toEqual({ isValid: true, amount });
      })
    );
  });

  it.each(['en-US', 'en-IN', 'ar-EG', 'fa-IR'])('parses amounts formatted for %s', (locale) => {
    fc.assert(
      fc.property(roundedAmountArbitrary, ({ amount, currency }) => {
        const text = toMajorUnits(amount).toLocaleString(locale, {
          minimumFractionDigits: getCurrencyExponent(currency),
        });

        expect(parseAmountText(text, currency)).toEqual({ isValid: true, amount });
      })
    );
  });

  it('returns an error or a positive integer for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159.,٫٬ -$x٤') });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseAmountText(text, 'USD');
        return !result.isValid || (Number.isSafeInteger(result.amount) && result.amount > 0);
      })
    );
  });
});

describe('parseDecimalText', () => {
  it('accepts 0', () => {
    expect(parseDecimalText('0', 'USD')).toEqual({ isValid: true, amount: 0 });
  });
});
