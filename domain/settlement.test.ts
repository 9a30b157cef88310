import fc from 'fast-check';

import { getMinorUnit, sumAmounts } from './money';
import { calculateBalances, calculateTransfers } from './settlement';

const MEMBER_IDS = ['Me', 'A', 'B', 'C', 'D', 'E', 'F'];

function describePlan(amountByMemberId) {
  const balances = Object.entries(amountByMemberId).map(([memberId, amount]) => ({ memberId, amount }));
  return calculateTransfers(balances).map(
    ({ fromMemberId, toMemberId, amount }) => `${fromMemberId}→${toMemberId} ${amount}`
  );
}

function createBalances(amounts) {
  return amounts.map((amount, index) => ({ memberId: `member-${index}`, amount }));
}

/** Tries every way of moving the first non-zero balance to another member. */
function findMinimumTransferCount(amounts) {
  const [first, ...others] = amounts.filter((amount) => amount !== 0);
  if (first === undefined) return 0;
  const counts = others.map((amount, index) => findMinimumTransferCount(others.with(index, amount + first)));
  return 1 + Math.min(...counts);
}

describe('calculateTransfers', () => {
  it('matches the largest debtor with the largest creditor', () => {
    expect(describePlan({ Me: 110, A: 95, B: -55, C: -70, D: -80 })).toEqual([
      'D→Me 80',
      'C→A 70',
      'B→Me 30',
      'B→A 25',
    ]);
  });

  it('settles debts 4, 3, 3 against credits 6, 4 in 3 transfers, where greedy matching needs 4', () => {
    expect(describePlan({ A: -4, B: -3, C: -3, D: 6, E: 4 })).toEqual(['A→E 4', 'B→D 3', 'C→D 3']);
  });

  it('breaks ties by member order', () => {
    expect(describePlan({ Me: -15, A: 15, B: -15, C: 15 })).toEqual(['Me→A 15', 'B→C 15']);
  });

  it('returns no transfer when every balance is 0', () => {
    expect(describePlan({ Me: 0, A: 0 })).toEqual([]);
  });

  it('searches subsets of 12 non-zero balances, whatever the number of zero balances', () => {
    const amounts = [-4, -3, -3, 6, 4, -400, -300, -300, 600, 400, 5000, -5000, 0, 0, 0];

    expect(calculateTransfers(createBalances(amounts))).toHaveLength(7);
  });

  it('settles 30 non-zero balances in 29 transfers', () => {
    expect(calculateTransfers(createBalances([29, ...Array(29).fill(-1)]))).toHaveLength(29);
  });

  it('throws when the balances do not sum to 0', () => {
    expect(() => describePlan({ Me: 5, A: -4 })).toThrow('balances sum to 1, expected 0');
  });
});

describe.each(['JPY', 'USD', 'KWD'])('any group in %s', (currency) => {
  const minorUnit = getMinorUnit(currency);
  const splitsArbitrary = fc.array(
    fc.record({
      amount: fc.integer({ min: 1, max: 100_000 }).map((count) => count * minorUnit),
      currency: fc.constant(currency),
      payerMemberId: fc.constantFrom(...MEMBER_IDS),
      sharedBy: fc.subarray(MEMBER_IDS, { minLength: 1 }),
    })
  );

  it('has balances that sum to 0', () => {
    fc.assert(
      fc.property(splitsArbitrary, (splits) => {
        expect(sumAmounts(calculateBalances(MEMBER_IDS, splits, []).map(({ amount }) => amount))).toBe(0);
      })
    );
  });

  it('has every balance cleared by paying every transfer', () => {
    fc.assert(
      fc.property(splitsArbitrary, (splits) => {
        const transfers = calculateTransfers(calculateBalances(MEMBER_IDS, splits, []));
        expect(calculateBalances(MEMBER_IDS, splits, transfers).filter(({ amount }) => amount !== 0)).toEqual([]);
      })
    );
  });

  it('needs as many transfers as a brute-force search, for up to 7 members', () => {
    // Small balances often form zero-sum subsets, where greedy matching is not minimal.
    const amountsArbitrary = fc.array(fc.integer({ min: -6, max: 6 }), { minLength: 3, maxLength: 6 });
    fc.assert(
      fc.property(amountsArbitrary, (counts) => {
        const amounts = [...counts, -sumAmounts(counts)].map((count) => count * minorUnit);
        expect(calculateTransfers(createBalances(amounts))).toHaveLength(findMinimumTransferCount(amounts));
      }),
      { numRuns: 500 }
    );
  });
});
