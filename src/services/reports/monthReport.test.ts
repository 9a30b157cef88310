import { createAmount } from '../../../domain/money';
import { addTransaction, createDailyCapSettings } from '../../../tests/support/builders';
import { createTestSession } from '../../../tests/support/testSession';
import { getToday } from '../session';
import { loadMonthReport } from './monthReport';

const NOW = '2027-03-31T12:00:00+03:00';

async function loadReport(entries, { month = '2027-03', now = NOW, settings = {} } = {}) {
  const { session } = await createTestSession({ now, settings: { startDate: '2026-01-01', ...settings } });
  for (const { amount, ...fields } of entries) {
    await addTransaction(session, { amount: createAmount(amount), ...fields });
  }
  const query = { ...session.settingsStore.getState(), month, today: getToday(session) };
  return session.database.read((executor) => loadMonthReport(executor, query));
}

describe('loadMonthReport', () => {
  it('totals the month from its first to its last day', async () => {
    const report = await loadReport([
      { amount: 1, localDate: '2027-02-28' },
      { amount: 20, localDate: '2027-03-01' },
      { amount: 30, localDate: '2027-03-31' },
      { amount: 40, localDate: '2027-03-31', type: 'income' },
      { amount: 2, localDate: '2027-04-01' },
    ]);

    expect(report).toMatchObject({ expense: 50_000, income: 40_000, net: -10_000 });
  });

  it('counts an excluded expense and states its amount', async () => {
    const report = await loadReport([{ amount: 20 }, { amount: 80, excluded: true }]);

    expect(report).toMatchObject({ expense: 100_000, excludedExpense: 80_000 });
  });

  it('states 1200 saved from an income of 3000 at 60% spendable', async () => {
    const settings = { budget: { mode: 'auto', spendablePct: 60 } };

    expect((await loadReport([{ amount: 3000, type: 'income' }], { settings })).savedIncome).toBe(1_200_000);
  });

  it('lists expense categories only, largest first', async () => {
    const { categoryShares } = await loadReport([
      { amount: 25, categoryId: 'groceries' },
      { amount: 75, categoryId: 'bills' },
      { amount: 900, categoryId: 'salary', type: 'income' },
    ]);

    expect(categoryShares).toMatchObject([
      { category: { id: 'bills' }, percentage: 75 },
      { category: { id: 'groceries' }, percentage: 25 },
    ]);
  });

  it('covers October to March once each on 31 March', async () => {
    const { trend } = await loadReport([
      { amount: 9, localDate: '2026-09-30' },
      { amount: 5, localDate: '2026-10-01' },
      { amount: 7, localDate: '2027-02-28' },
    ]);

    expect(trend.map(({ month, expense }) => [month, expense])).toEqual([
      ['2026-10', 5000],
      ['2026-11', 0],
      ['2026-12', 0],
      ['2027-01', 0],
      ['2027-02', 7000],
      ['2027-03', 0],
    ]);
  });

  it('averages a past month over all of its days', async () => {
    const report = await loadReport([{ amount: 280, localDate: '2027-02-10' }], { month: '2027-02' });

    expect(report.averageDailyExpense).toBe(10_000);
  });

  it('averages the first month from the start date to today', async () => {
    const options = { now: '2027-03-20T12:00:00+03:00', settings: { startDate: '2027-03-18' } };

    expect((await loadReport([{ amount: 90, localDate: '2027-03-19' }], options)).averageDailyExpense).toBe(30_000);
  });

  it.each([
    ['2027-03', 50_000],
    ['2027-02', null],
  ])('gives %s the daily budget %s under a cap of 50', async (month, expected) => {
    expect((await loadReport([], { month, settings: createDailyCapSettings(50) })).dailyBudget).toBe(expected);
  });

  it('reports zeros for a month without entries', async () => {
    expect(await loadReport([])).toMatchObject({
      hasEntries: false,
      net: 0,
      categoryShares: [],
      averageDailyExpense: 0,
    });
  });
});
