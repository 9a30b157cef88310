import fc from 'fast-check';

import { calculateExpenseScale } from './expenseScale';
import { MAX_AMOUNT } from './money';

function createDays(amounts) {
  return amounts.map((amount, index) => ({ date: `2027-01-${String(index + 1).padStart(2, '0')}`, amount }));
}

describe('calculateExpenseScale', () => {
  it('truncates a rent day that is 14 times the next highest day', () => {
    expect(calculateExpenseScale(createDays([1400, 20, 0, 100, 40]), 50)).toEqual({
      maximum: 140,
      outliers: [{ date: '2027-01-01', amount: 1400 }],
    });
  });

  it('scales to the highest day when the days are of similar size', () => {
    expect(calculateExpenseScale(createDays([140, 20, 60]), null)).toEqual({ maximum: 140, outliers: [] });
  });

  it('scales to dailyBudget when every day is below it', () => {
    expect(calculateExpenseScale(createDays([2, 2, 40]), 50)).toEqual({ maximum: 50, outliers: [] });
  });

  it('truncates nothing when more than three days are high', () => {
    expect(calculateExpenseScale(createDays([5, 5, 5, 5, 5, 90, 90, 90, 90]), null).outliers).toEqual([]);
  });

  it('lists exactly the days above maximum as outliers', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(MAX_AMOUNT), { maxLength: 31 }), fc.option(fc.nat(MAX_AMOUNT)), (amounts, budget) => {
        const days = createDays(amounts);
        const { maximum, outliers } = calculateExpenseScale(days, budget);

        expect(outliers).toEqual(days.filter(({ amount }) => amount > maximum));
      })
    );
  });
});
