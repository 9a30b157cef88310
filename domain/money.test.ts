import fc from 'fast-check';

import {
  createAmount,
  divideAmount,
  formatDecimal,
  getMinorUnit,
  MAX_AMOUNT,
  roundAmount,
  toMajorUnits,
} from './money';

const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT });
const currencyArbitrary = fc.constantFrom('JPY', 'USD', 'KWD');

describe('createAmount', () => {
  it('converts 4.35 without floating-point error', () => {
    expect(createAmount(4.35)).toBe(4350);
  });

  it('throws for a value that is not finite', () => {
    expect(() => createAmount(Infinity)).toThrow('majorUnits=Infinity');
  });

  it('inverts toMajorUnits for every amount', () => {
    fc.assert(fc.property(amountArbitrary, (amount) => createAmount(toMajorUnits(amount)) === amount));
  });
});

describe('roundAmount', () => {
  it.each([
    [12.345, 'USD', 12.35],
    [12.344, 'USD', 12.34],
    [-12.345, 'USD', -12.35],
    [12.345, 'KWD', 12.345],
    [12.5, 'JPY', 13],
    [-0.001, 'USD', 0],
  ])('rounds %d %s to %d', (majorUnits, currency, expected) => {
    expect(roundAmount(createAmount(majorUnits), currency)).toBe(createAmount(expected));
  });
});

describe('divideAmount', () => {
  it('returns the multiple of the minor unit that is nearest to the exact quotient', () => {
    fc.assert(
      fc.property(amountArbitrary, fc.integer({ min: 1, max: 31 }), currencyArbitrary, (amount, divisor, currency) => {
        const quotient = divideAmount(amount, divisor, currency);

        expect(quotient % getMinorUnit(currency)).toBe(0);
        expect(Math.abs(quotient * divisor - amount) * 2).toBeLessThanOrEqual(getMinorUnit(currency) * divisor);
      })
    );
  });
});

describe('formatDecimal', () => {
  it.each([
    ['JPY', '1251'],
    ['USD', '1250.50'],
    ['KWD', '1250.500'],
  ])('writes 1250.5 %s as %s', (currency, expected) => {
    expect(formatDecimal(createAmount(1250.5), currency)).toBe(expected);
  });
});
