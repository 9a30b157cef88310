import { getDayOfMonth, getDaysInMonth, getMonth, type LocalDate } from './calendar';
import { divideAmount, roundAmount, type Amount } from './money';
import type { BudgetSettings } from './settings';

/** The bar is green while more than 1/5 of today's allowance remains. */
const LOW_ALLOWANCE_DIVISOR = 5;

/** Sums over one month's transactions. Excluded entries count only in `expensesBeforeStart`. */
export interface BudgetTotals {
  income: Amount;
  savedIncome: Amount;
  expensesBeforeToday: Amount;
  expensesToday: Amount;
  monthExpenses: Amount;
  /** Expenses dated before `startDate`, which the opening spend already stands for. */
  expensesBeforeStart: Amount;
}

export interface BudgetInput {
  budget: BudgetSettings;
  totals: BudgetTotals;
  today: LocalDate;
  /** The day on which the user started using the app. */
  startDate: LocalDate;
  currency: string;
}

export type BudgetLevel = 'green' | 'amber' | 'stopSpending' | 'overBudget';

export type BudgetSource = 'dailyCap' | 'expectedIncome' | 'loggedIncome';

/** Every amount is rounded to the currency's exponent. */
export interface ActiveBudgetStatus {
  kind: 'active';
  level: BudgetLevel;
  monthBudget: Amount;
  source: BudgetSource;
  /** Spending before `startDate` that has no entries. It is part of `spentBeforeToday` and `monthSpending`. */
  openingSpend: Amount;
  spentBeforeToday: Amount;
  spentToday: Amount;
  monthSpending: Amount;
  /** Negative when over budget. */
  remainingMonth: Amount;
  /** The start-of-day allowance. It is negative when earlier days exceeded the month's budget. */
  allowance: Amount;
  /** Negative when today is overspent. */
  remainingToday: Amount;
  /** Includes today. */
  remainingDayCount: number;
  /** Assumes no more spending today. Never negative; null on the last day of the month. */
  tomorrowAllowance: Amount | null;
}

export type BudgetStatus = { kind: 'noBudget' } | { kind: 'noIncome' } | ActiveBudgetStatus;

/** Returns the percentage that applies to new income. A savings goal replaces it, so that nothing is saved twice. */
export function getEffectiveSpendablePct(budget: BudgetSettings): number {
  return budget.mode === 'savingsGoal' ? 100 : budget.spendablePct;
}

export function calculateSavedPortion(income: Amount, spendablePct: number, currency: string): Amount {
  return Math.min(income, divideAmount(income * (100 - spendablePct), 100, currency));
}

function countRemainingDays(date: LocalDate): number {
  return getDaysInMonth(getMonth(date)) - getDayOfMonth(date) + 1;
}

export function calculateDailyAllowance(input: {
  monthBudget: Amount;
  spentBeforeToday: Amount;
  date: LocalDate;
  currency: string;
}): Amount {
  return divideAmount(input.monthBudget - input.spentBeforeToday, countRemainingDays(input.date), input.currency);
}

/** Expected and logged income are alternative estimates of the same money, so the larger counts, never their sum. */
function calculateMonthBudget(input: BudgetInput, logged: Pick<BudgetTotals, 'income' | 'savedIncome'>): Amount {
  const { budget, today, currency } = input;
  const expectedIncome = budget.monthlyIncome ?? 0;

  if (budget.mode === 'customCap') {
    return roundAmount(budget.dailyCap ?? 0, currency) * getDaysInMonth(getMonth(today));
  }
  if (budget.mode === 'savingsGoal') {
    const afterGoal = Math.max(expectedIncome, logged.income) - (budget.savingsGoalMonthly ?? 0);
    return roundAmount(Math.max(0, afterGoal), currency);
  }
  const expectedSpendable = expectedIncome - calculateSavedPortion(expectedIncome, budget.spendablePct, currency);
  return roundAmount(Math.max(expectedSpendable, logged.income - logged.savedIncome), currency);
}

/** Returns the month's budget before any income is logged. */
function calculatePlannedBudget(input: BudgetInput): Amount {
  return calculateMonthBudget(input, { income: 0, savedIncome: 0 });
}

function getBudgetSource(input: BudgetInput, monthBudget: Amount): BudgetSource {
  if (input.budget.mode === 'customCap') return 'dailyCap';
  const isLogged = input.budget.monthlyIncome === null || monthBudget > calculatePlannedBudget(input);
  return isLogged ? 'loggedIncome' : 'expectedIncome';
}

/** Without a typed value, the days before the start are assumed to have followed the plan. */
function calculateOpeningSpend(input: BudgetInput): Amount {
  const { budget, totals, today, startDate, currency } = input;
  const month = getMonth(today);
  if (getMonth(startDate) !== month) return 0;

  const plannedBudget = calculatePlannedBudget(input);
  const assumedSpend = divideAmount(plannedBudget * (getDayOfMonth(startDate) - 1), getDaysInMonth(month), currency);
  return roundAmount(Math.max(0, (budget.openingSpendAmount ?? assumedSpend) - totals.expensesBeforeStart), currency);
}

function classifyBudgetLevel(allowance: Amount, remainingToday: Amount, remainingMonth: Amount): BudgetLevel {
  if (remainingMonth < 0) return 'overBudget';
  if (remainingToday < 0) return 'stopSpending';
  return remainingToday * LOW_ALLOWANCE_DIVISOR > allowance ? 'green' : 'amber';
}

export function calculateBudgetStatus(input: BudgetInput): BudgetStatus {
  const { budget, totals, today, currency } = input;
  if (budget.mode === null) return { kind: 'noBudget' };
  if (budget.mode !== 'customCap' && budget.monthlyIncome === null && totals.income === 0) return { kind: 'noIncome' };

  const monthBudget = calculateMonthBudget(input, totals);
  const openingSpend = calculateOpeningSpend(input);
  const spentBeforeToday = openingSpend + roundAmount(totals.expensesBeforeToday, currency);
  const spentToday = roundAmount(totals.expensesToday, currency);
  const monthSpending = openingSpend + roundAmount(totals.monthExpenses, currency);

  const allowance = calculateDailyAllowance({ monthBudget, spentBeforeToday, date: today, currency });
  const remainingToday = allowance - spentToday;
  const remainingMonth = monthBudget - monthSpending;
  const remainingDayCount = countRemainingDays(today);
  const remainingAfterToday = Math.max(0, monthBudget - spentBeforeToday - spentToday);

  return {
    kind: 'active',
    level: classifyBudgetLevel(allowance, remainingToday, remainingMonth),
    monthBudget,
    source: getBudgetSource(input, monthBudget),
    openingSpend,
    spentBeforeToday,
    spentToday,
    monthSpending,
    remainingMonth,
    allowance,
    remainingToday,
    remainingDayCount,
    tomorrowAllowance:
      remainingDayCount > 1 ? divideAmount(remainingAfterToday, remainingDayCount - 1, currency) : null,
  };
}
