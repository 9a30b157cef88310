import fc from 'fast-check';

import { createAmount, getMinorUnit, sumAmounts, toMajorUnits } from './money';
import { calculateShares, divideEqually, resolveSplitAmount } from './split';

const SIX_MEMBERS = ['Me', 'A', 'B', 'C', 'D', 'E'];

function listShares(majorUnits, currency, payerMemberId, sharedBy) {
  const shares = calculateShares({ amount: createAmount(majorUnits), currency, payerMemberId, sharedBy });
  return shares.map(({ amount }) => toMajorUnits(amount));
}

describe('calculateShares', () => {
  it('gives the payer 16.68 and the others 16.66 of USD 50', () => {
    expect(listShares(50, 'USD', 'A', ['A', 'B', 'C'])).toEqual([16.68, 16.66, 16.66]);
  });

  it('gives the payer 170 and five others 166 of JPY 1000', () => {
    expect(listShares(1000, 'JPY', 'Me', SIX_MEMBERS)).toEqual([170, 166, 166, 166, 166, 166]);
  });

  it('yields no negative share for USD 0.09 among 6 members', () => {
    expect(listShares(0.09, 'USD', 'Me', SIX_MEMBERS)).toEqual([0.04, 0.01, 0.01, 0.01, 0.01, 0.01]);
  });

  it('keeps the third decimal of KWD', () => {
    expect(listShares(10, 'KWD', 'B', ['A', 'B', 'C'])).toEqual([3.333, 3.334, 3.333]);
  });

  it('charges nobody the remainder when the payer does not share', () => {
    expect(listShares(50, 'USD', 'Me', ['A', 'B', 'C'])).toEqual([16.66, 16.66, 16.66]);
  });
});

describe('divideEqually', () => {
  it('throws when sharedBy is empty', () => {
    expect(() => divideEqually({ amount: 50, currency: 'USD', payerMemberId: 'Me', sharedBy: [] })).toThrow(
      'sharedBy must hold at least 1 member id'
    );
  });
});

describe.each(['JPY', 'USD', 'KWD'])('any split in %s', (currency) => {
  const minorUnit = getMinorUnit(currency);
  const splitArbitrary = fc.record({
    amount: fc.integer({ min: 1, max: 9_999_999_999 }).map((count) => count * minorUnit),
    currency: fc.constant(currency),
    payerMemberId: fc.constantFrom(...SIX_MEMBERS),
    sharedBy: fc.subarray(SIX_MEMBERS, { minLength: 1 }),
  });

  it('sums to the amount, with the remainder that a non-sharing payer absorbs', () => {
    fc.assert(
      fc.property(splitArbitrary, (split) => {
        const absorbed = split.sharedBy.includes(split.payerMemberId) ? 0 : divideEqually(split).remainder;
        expect(sumAmounts(calculateShares(split).map(({ amount }) => amount)) + absorbed).toBe(split.amount);
      })
    );
  });

  it('rounds the share of everyone but the payer down to a minor unit', () => {
    fc.assert(
      fc.property(splitArbitrary, (split) => {
        const expected = Number(BigInt(split.amount / minorUnit) / BigInt(split.sharedBy.length)) * minorUnit;
        const otherShares = calculateShares(split).filter(({ memberId }) => memberId !== split.payerMemberId);
        expect(otherShares.map(({ amount }) => amount)).toEqual(otherShares.map(() => expected));
      })
    );
  });
});

describe('resolveSplitAmount', () => {
  it('rounds a new amount to the current currency', () => {
    expect(resolveSplitAmount(12345, 'USD', null)).toEqual({ amount: 12350, currency: 'USD' });
  });

  it('keeps the currency of an unchanged amount', () => {
    const previous = { amount: 12345, currency: 'KWD' };

    expect(resolveSplitAmount(12345, 'USD', previous)).toEqual(previous);
  });
});
