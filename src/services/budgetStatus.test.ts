import fc from 'fast-check';

import { calculateDailyAllowance } from '../../domain/budget';
import { listMonthDates } from '../../domain/calendar';
import { createAmount } from '../../domain/money';
import { addTransaction } from '../../tests/support/builders';
import { createTestSession } from '../../tests/support/testSession';
import { loadBudgetStatus } from './budgetStatus';

const CAP_50 = { mode: 'customCap', dailyCap: createAmount(50) };

function createExpense(majorUnits, localDate, fields = {}) {
  return { amount: createAmount(majorUnits), localDate, ...fields };
}

function createIncome(majorUnits, localDate, fields = {}) {
  return createExpense(majorUnits, localDate, { type: 'income', ...fields });
}

async function loadStatus({ budget, entries = [], today = '2027-04-01', startDate = '2027-04-01' }) {
  const { session } = await createTestSession({ settings: { budget, startDate } });
  for (const entry of entries) await addTransaction(session, entry);
  return session.database.read((executor) => loadBudgetStatus(executor, session.settingsStore.getState(), today));
}

describe('daily allowance', () => {
  it('carries a remainder of 30 forward to the remaining 29 days', async () => {
    const status = await loadStatus({
      budget: CAP_50,
      entries: [createExpense(20, '2027-04-01')],
      today: '2027-04-02',
    });

    expect(status.allowance).toBe(createAmount(51.03));
  });

  it('spreads an overspend of 150 across the remaining 29 days', async () => {
    const status = await loadStatus({ budget: CAP_50, entries: [createExpense(200, '2027-04-01')] });

    expect(status.tomorrowAllowance).toBe(createAmount(44.83));
  });

  it('gives the whole remainder of 60 to 31 May', async () => {
    const entries = [createExpense(1490, '2027-05-10')];

    const status = await loadStatus({ budget: CAP_50, entries, today: '2027-05-31' });

    expect(status).toMatchObject({ allowance: createAmount(60), tomorrowAllowance: null });
  });

  it('sums to the month budget when each day spends exactly its allowance', () => {
    const budgetArbitrary = fc.integer({ min: 0, max: 10_000_000 }).map(createAmount);
    const monthArbitrary = fc.constantFrom('2027-02', '2028-02', '2027-04', '2027-05');
    fc.assert(
      fc.property(
        budgetArbitrary,
        monthArbitrary,
        fc.constantFrom('JPY', 'USD', 'KWD'),
        (monthBudget, month, currency) => {
          let spentBeforeToday = 0;
          for (const date of listMonthDates(month)) {
            spentBeforeToday += calculateDailyAllowance({ monthBudget, spentBeforeToday, date, currency });
          }
          expect(spentBeforeToday).toBe(monthBudget);
        }
      )
    );
  });
});

describe('level', () => {
  it.each([
    [39.99, 'green'],
    [40, 'amber'],
    [50, 'amber'],
    [50.01, 'stopSpending'],
    [1500, 'stopSpending'],
    [1500.01, 'overBudget'],
  ])('with %d of 50 spent today is %s', async (spent, expected) => {
    const status = await loadStatus({ budget: CAP_50, entries: [createExpense(spent, '2027-04-01')] });

    expect(status.level).toBe(expected);
  });

  it('is amber after spending exactly the displayed 44.83', async () => {
    const entries = [createExpense(200, '2027-04-01'), createExpense(44.83, '2027-04-02')];

    const status = await loadStatus({ budget: CAP_50, entries, today: '2027-04-02' });

    expect(status).toMatchObject({ level: 'amber', remainingToday: 0 });
  });
});

describe('month budget', () => {
  it('is absent without a mode', async () => {
    expect(await loadStatus({ budget: {} })).toEqual({ kind: 'noBudget' });
  });

  it.each(['auto', 'savingsGoal'])('is absent in %s mode until an income is known', async (mode) => {
    const status = await loadStatus({ budget: { mode }, entries: [createExpense(20, '2027-04-01')] });

    expect(status).toEqual({ kind: 'noIncome' });
  });

  it('is the spendable 1800 of an income of 3000 at 60%', async () => {
    const budget = { mode: 'auto', spendablePct: 60 };

    const status = await loadStatus({ budget, entries: [createIncome(3000, '2027-04-01')] });

    expect(status.monthBudget).toBe(createAmount(1800));
  });

  it.each([
    [2000, 3000],
    [3500, 3500],
  ])('with 3000 expected and %d logged is %d', async (logged, expected) => {
    const budget = { mode: 'auto', monthlyIncome: createAmount(3000) };

    const status = await loadStatus({ budget, entries: [createIncome(logged, '2027-04-01')] });

    expect(status.monthBudget).toBe(createAmount(expected));
  });

  it('subtracts the savings goal and ignores the spendable percentage', async () => {
    const budget = { mode: 'savingsGoal', savingsGoalMonthly: createAmount(600), spendablePct: 50 };

    const status = await loadStatus({ budget, entries: [createIncome(3000, '2027-04-01')] });

    expect(status.monthBudget).toBe(createAmount(2400));
  });

  it('is 0 while the income is below the savings goal', async () => {
    const budget = { mode: 'savingsGoal', savingsGoalMonthly: createAmount(600) };

    const status = await loadStatus({ budget, entries: [createIncome(100, '2027-04-01')] });

    expect(status).toMatchObject({ monthBudget: 0, level: 'amber' });
  });
});

describe('excluded entries', () => {
  it('do not count as spending', async () => {
    const entries = ['2027-04-01', '2027-04-02'].map((date) => createExpense(900, date, { excluded: true }));

    const status = await loadStatus({ budget: CAP_50, entries, today: '2027-04-02' });

    expect(status).toMatchObject({ spentBeforeToday: 0, spentToday: 0, monthSpending: 0 });
  });

  it('do not count as income', async () => {
    const entries = [createIncome(300, '2027-04-01', { excluded: true })];

    expect(await loadStatus({ budget: { mode: 'auto' }, entries })).toEqual({ kind: 'noIncome' });
  });
});

describe('opening spend for a start on day 18', () => {
  const MID_MONTH = { startDate: '2027-04-18', today: '2027-04-18' };

  it('assumes the earlier days followed the cap', async () => {
    const status = await loadStatus({ budget: CAP_50, ...MID_MONTH });

    expect(status).toMatchObject({ openingSpend: createAmount(850), allowance: createAmount(50) });
  });

  it('uses a typed value of 0', async () => {
    const status = await loadStatus({ budget: { ...CAP_50, openingSpendAmount: 0 }, ...MID_MONTH });

    expect(status.allowance).toBe(createAmount(115.38));
  });

  it('is 0 with neither a cap nor expected income', async () => {
    const entries = [createIncome(3000, '2027-04-18')];

    const status = await loadStatus({ budget: { mode: 'auto' }, entries, ...MID_MONTH });

    expect(status.openingSpend).toBe(0);
  });

  it.each([
    [100, false, 750],
    [100, true, 750],
    [900, false, 0],
  ])('after a backdated expense of %d with excluded=%s is %d', async (spent, excluded, expected) => {
    const entries = [createExpense(spent, '2027-04-10', { excluded })];

    const status = await loadStatus({ budget: CAP_50, entries, ...MID_MONTH });

    expect(status.openingSpend).toBe(createAmount(expected));
  });

  it('does not count in the next month', async () => {
    const budget = { ...CAP_50, openingSpendAmount: createAmount(400) };

    const status = await loadStatus({ budget, startDate: '2027-04-18', today: '2027-05-01' });

    expect(status.openingSpend).toBe(0);
  });
});

describe('budget source', () => {
  it.each([
    ['dailyCap', CAP_50, 5000],
    ['expectedIncome', { mode: 'auto', monthlyIncome: createAmount(4200) }, 4200],
    ['loggedIncome', { mode: 'auto', monthlyIncome: createAmount(4200) }, 4350],
    ['loggedIncome', { mode: 'savingsGoal', savingsGoalMonthly: createAmount(700) }, 100],
  ])('is %s for %j with a logged income of %d', async (expected, budget, income) => {
    const status = await loadStatus({ budget, entries: [createIncome(income, '2027-04-01')] });

    expect(status.source).toBe(expected);
  });
});
