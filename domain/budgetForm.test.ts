import { createBudgetFormSchema, isOpeningSpendApplicable, toBudgetFormValues } from './budgetForm';
import { createAmount } from './money';
import { createDefaultSettings } from './settings';

const EMPTY_BUDGET = createDefaultSettings({ language: 'en', currency: 'USD', today: '2027-04-01' }).budget;

function parseForm(changes, savedChanges = {}) {
  const savedBudget = { ...EMPTY_BUDGET, ...savedChanges };
  return createBudgetFormSchema(savedBudget, 'USD').safeParse({
    ...toBudgetFormValues(savedBudget, 'USD'),
    ...changes,
  });
}

describe('the budget form schema', () => {
  it.each(['45.5', '45,50', '٤٥٫٥', ' ۴۵.۵ '])('parses the daily cap "%s" as 45.50', (dailyCap) => {
    expect(parseForm({ mode: 'customCap', dailyCap }).data.dailyCap).toBe(createAmount(45.5));
  });

  it.each([
    [{ mode: 'customCap' }, 'dailyCap', 'empty'],
    [{ mode: 'customCap', dailyCap: '0' }, 'dailyCap', 'notPositive'],
    [{ mode: 'auto', monthlyIncome: '1.250' }, 'monthlyIncome', 'ambiguous'],
    [{ mode: 'auto', spendablePct: '101' }, 'spendablePct', 'invalidPercent'],
    [{ mode: 'auto', spendablePct: '' }, 'spendablePct', 'invalidPercent'],
    [{ mode: 'savingsGoal' }, 'savingsGoalMonthly', 'empty'],
    [
      { mode: 'savingsGoal', savingsGoalMonthly: '900', monthlyIncome: '900' },
      'savingsGoalMonthly',
      'goalExceedsIncome',
    ],
  ])('rejects %j at %s with %s', (changes, field, message) => {
    expect(parseForm(changes).error.issues).toMatchObject([{ path: [field], message }]);
  });

  it('accepts auto mode without an expected income', () => {
    expect(parseForm({ mode: 'auto' }).data).toEqual({ ...EMPTY_BUDGET, mode: 'auto' });
  });

  it.each(['60', '٦٠', '60 %', '٦٠٪'])('parses the percentage "%s" as 60', (spendablePct) => {
    expect(parseForm({ spendablePct }).data.spendablePct).toBe(60);
  });

  it.each([
    ['', null],
    ['0', 0],
  ])('stores the opening spend "%s" as %p', (openingSpendAmount, expected) => {
    const result = parseForm({ openingSpendAmount }, { openingSpendAmount: createAmount(80) });

    expect(result.data.openingSpendAmount).toBe(expected);
  });

  it('keeps the saved value of an invalid field that the mode hides', () => {
    const result = parseForm({ mode: 'auto', dailyCap: 'abc' }, { dailyCap: createAmount(50) });

    expect(result.data.dailyCap).toBe(createAmount(50));
  });

  it('keeps an unedited cap of 12.345 exact in a 2-decimal currency', () => {
    const result = parseForm({}, { mode: 'customCap', dailyCap: createAmount(12.345) });

    expect(result.data.dailyCap).toBe(createAmount(12.345));
  });
});

describe('isOpeningSpendApplicable', () => {
  it.each([
    ['2027-04-18', '2027-04-30', true],
    ['2027-04-01', '2027-04-18', false],
    ['2027-04-18', '2027-05-01', false],
  ])('for a start on %s, on %s, is %p', (startDate, today, expected) => {
    expect(isOpeningSpendApplicable(startDate, today)).toBe(expected);
  });
});
