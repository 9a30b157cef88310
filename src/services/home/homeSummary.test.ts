import { createAmount } from '../../../domain/money';
import { addTransaction } from '../../../tests/support/builders';
import { createTestSession } from '../../../tests/support/testSession';
import { loadHomeSummary } from './homeSummary';

const THURSDAY = '2027-04-01';
const SATURDAY_WEEKDAY = 6;
const MONDAY_WEEKDAY = 1;

async function loadSummary(expensesByDate, firstWeekday = MONDAY_WEEKDAY) {
  const { session } = await createTestSession();
  for (const [localDate, majorUnits] of Object.entries(expensesByDate)) {
    await addTransaction(session, { localDate, amount: createAmount(majorUnits) });
  }
  return session.database.read((executor) => loadHomeSummary(executor, THURSDAY, firstWeekday));
}

describe('loadHomeSummary', () => {
  it('counts 31 March as yesterday on 1 April', async () => {
    const { cashFlows } = await loadSummary({ '2027-03-31': 7, [THURSDAY]: 3 });

    expect(cashFlows.yesterday).toEqual({ income: 0, expense: createAmount(7) });
  });

  it.each([
    [MONDAY_WEEKDAY, 3],
    [SATURDAY_WEEKDAY, 10],
  ])('with firstWeekday=%d, sums a week of %d', async (firstWeekday, expected) => {
    const { cashFlows } = await loadSummary({ '2027-03-27': 7, [THURSDAY]: 3 }, firstWeekday);

    expect(cashFlows.week.expense).toBe(createAmount(expected));
  });

  it('lists the 5 latest of 6 entries, newest first', async () => {
    const days = [11, 12, 13, 14, 15, 16];
    const { latestEntries } = await loadSummary(Object.fromEntries(days.map((day) => [`2027-03-${day}`, day])));

    expect(latestEntries.map(({ transaction }) => transaction.amount)).toEqual([16, 15, 14, 13, 12].map(createAmount));
  });
});
