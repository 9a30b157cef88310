import fc from 'fast-check';

import { createAmount, MAX_AMOUNT } from './money';
import { calculatePercentages, collapseCategoryShares, roundHeadlineAmount, roundHeadlineFigures } from './report';

const amountsArbitrary = fc.array(fc.integer({ min: 1, max: MAX_AMOUNT }), { minLength: 1, maxLength: 30 });

describe('calculatePercentages', () => {
  it('gives the extra point of three equal amounts to the first', () => {
    expect(calculatePercentages([10, 10, 10])).toEqual([34, 33, 33]);
  });

  it('sums to 100', () => {
    fc.assert(
      fc.property(amountsArbitrary, (amounts) => {
        expect(calculatePercentages(amounts).reduce((sum, percentage) => sum + percentage)).toBe(100);
      })
    );
  });

  it('stays within one point of the exact percentage', () => {
    fc.assert(
      fc.property(amountsArbitrary, (amounts) => {
        const total = amounts.reduce((sum, amount) => sum + amount);
        const errors = calculatePercentages(amounts).map((value, index) => value - (amounts[index] * 100) / total);

        expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1);
      })
    );
  });
});

describe('roundHeadlineAmount', () => {
  it.each([
    [999_990, 999_990],
    [2_359_100, 2_359_000],
    [-1_000_500, -1_001_000],
  ])('rounds %d thousandths to %d', (amount, expected) => {
    expect(roundHeadlineAmount(amount)).toBe(expected);
  });
});

describe('collapseCategoryShares', () => {
  const shares = [40, 30, 20, 10].map((percentage) => ({ percentage, amount: percentage * 1000 }));

  it('keeps every share when their count equals maxCount', () => {
    expect(collapseCategoryShares(shares, 4)).toEqual({ visibleShares: shares, remainder: null });
  });

  it('merges the smallest shares so that maxCount rows remain', () => {
    expect(collapseCategoryShares(shares, 3)).toEqual({
      visibleShares: shares.slice(0, 2),
      remainder: { count: 2, amount: 30_000, percentage: 30 },
    });
  });
});

it('shows a net of 2,179 beside an income of 4,207 and expenses of 2,028', () => {
  const { net } = roundHeadlineFigures({ income: createAmount(4207.4), expense: createAmount(2027.6) });

  expect(net).toBe(createAmount(2179));
});
