import {
  addMonths,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  listMonthDates,
  type DateRange,
  type LocalDate,
  type Month,
} from './calendar';
import type { Category } from './category';
import { createAmount, divideAmount, roundAmount, sumAmounts, toMajorUnits, type Amount } from './money';
import type { CashFlow } from './transaction';

const TREND_MONTH_COUNT = 6;
const MIN_ROUNDED_HEADLINE_AMOUNT = createAmount(1000);

/** Sums over one category's entries in one month. */
export interface CategoryTotals {
  category: Category;
  expense: Amount;
  excludedExpense: Amount;
  savedIncome: Amount;
}

export interface CategoryShare {
  category: Category;
  amount: Amount;
  /** A whole number. The percentages of a report sum to 100. */
  percentage: number;
}

export interface DailyExpense {
  date: LocalDate;
  amount: Amount;
}

export interface MonthCashFlow extends CashFlow {
  month: Month;
}

/** Excluded entries count in every figure except `savedIncome`. */
export interface MonthReport extends CashFlow {
  month: Month;
  hasEntries: boolean;
  net: Amount;
  savedIncome: Amount;
  excludedExpense: Amount;
  /** Expenses only, largest first. */
  categoryShares: CategoryShare[];
  /** One item for every day of the month. */
  dailyExpenses: DailyExpense[];
  averageDailyExpense: Amount;
  /** Six months, oldest first, ending with `month`. */
  trend: MonthCashFlow[];
}

export interface MonthReportInput {
  month: Month;
  today: LocalDate;
  /** The day on which the user started using the app. */
  startDate: LocalDate;
  currency: string;
  categoryTotals: CategoryTotals[];
  /** The days of `getTrendRange(month)` that have entries. */
  dayTotals: (CashFlow & { localDate: LocalDate })[];
}

export function getTrendRange(month: Month): DateRange {
  const firstMonth = addMonths(month, 1 - TREND_MONTH_COUNT);
  return { startDate: getMonthRange(firstMonth).startDate, endDate: getMonthRange(month).endDate };
}

/** Rounds to whole units from 1,000 up, so that three totals fit side by side. */
export function roundHeadlineAmount(amount: Amount): Amount {
  const magnitude = Math.abs(amount);
  if (magnitude < MIN_ROUNDED_HEADLINE_AMOUNT) return amount;
  return Math.sign(amount) * createAmount(Math.round(toMajorUnits(magnitude)));
}

/** Uses the largest remainder method, so that the whole percentages of positive `amounts` sum to 100. */
export function calculatePercentages(amounts: Amount[]): number[] {
  const total = sumAmounts(amounts);
  const exactPercentages = amounts.map((amount) => (amount * 100) / total);
  const missingPointCount = 100 - exactPercentages.reduce((sum, percentage) => sum + Math.floor(percentage), 0);
  const roundedUpIndexes = exactPercentages
    .map((percentage, index) => ({ index, remainder: percentage % 1 }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, missingPointCount)
    .map(({ index }) => index);
  return exactPercentages.map(
    (percentage, index) => Math.floor(percentage) + (roundedUpIndexes.includes(index) ? 1 : 0)
  );
}

function calculateCategoryShares(categoryTotals: CategoryTotals[]): CategoryShare[] {
  const largestFirst = categoryTotals
    .filter(({ expense }) => expense > 0)
    .sort((first, second) => second.expense - first.expense || first.category.sortOrder - second.category.sortOrder);
  const percentages = calculatePercentages(largestFirst.map(({ expense }) => expense));
  return largestFirst.map(({ category, expense }, index) => ({
    category,
    amount: expense,
    percentage: percentages[index] ?? 0,
  }));
}

/** Splits off the smallest shares as one total, unless at most `maxCount` shares exist. */
export function collapseCategoryShares(
  shares: CategoryShare[],
  maxCount: number
): { visibleShares: CategoryShare[]; remainder: (Omit<CategoryShare, 'category'> & { count: number }) | null } {
  if (shares.length <= maxCount) return { visibleShares: shares, remainder: null };

  const hiddenShares = shares.slice(maxCount - 1);
  return {
    visibleShares: shares.slice(0, maxCount - 1),
    remainder: {
      count: hiddenShares.length,
      amount: sumAmounts(hiddenShares.map(({ amount }) => amount)),
      percentage: hiddenShares.reduce((sum, { percentage }) => sum + percentage, 0),
    },
  };
}

/** Days before the user started and days after today do not lower the average, unless expenses are dated there. */
function calculateAverageExpense(dailyExpenses: DailyExpense[], input: MonthReportInput): Amount {
  const trackedDays = dailyExpenses
    .filter(({ date, amount }) => amount > 0 || (date >= input.startDate && date <= input.today))
    .map(({ date }) => getDayOfMonth(date));
  if (trackedDays.length === 0) return 0;

  const dayCount = Math.max(...trackedDays) - Math.min(...trackedDays) + 1;
  return divideAmount(sumAmounts(dailyExpenses.map(({ amount }) => amount)), dayCount, input.currency);
}

function sumMonth(month: Month, { dayTotals, currency }: MonthReportInput): MonthCashFlow {
  const days = dayTotals.filter(({ localDate }) => getMonth(localDate) === month);
  return {
    month,
    income: roundAmount(sumAmounts(days.map(({ income }) => income)), currency),
    expense: roundAmount(sumAmounts(days.map(({ expense }) => expense)), currency),
  };
}

export function calculateMonthReport(input: MonthReportInput): MonthReport {
  const { month, categoryTotals, dayTotals } = input;
  const { income, expense } = sumMonth(month, input);
  const expenseByDate = new Map(dayTotals.map((day) => [day.localDate, day.expense]));
  const dailyExpenses = listMonthDates(month).map((date) => ({ date, amount: expenseByDate.get(date) ?? 0 }));

  return {
    month,
    hasEntries: categoryTotals.length > 0,
    income,
    expense,
    net: income - expense,
    savedIncome: sumAmounts(categoryTotals.map(({ savedIncome }) => savedIncome)),
    excludedExpense: sumAmounts(categoryTotals.map(({ excludedExpense }) => excludedExpense)),
    categoryShares: calculateCategoryShares(categoryTotals),
    dailyExpenses,
    averageDailyExpense: calculateAverageExpense(dailyExpenses, input),
    trend: Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
      sumMonth(addMonths(month, index + 1 - TREND_MONTH_COUNT), input)
    ),
  };
}

/** The net is the difference of the rounded figures, so that the three agree on screen. */
export function roundHeadlineFigures(cashFlow: CashFlow): CashFlow & { net: Amount } {
  const income = roundHeadlineAmount(cashFlow.income);
  const expense = roundHeadlineAmount(cashFlow.expense);
  return { income, expense, net: roundHeadlineAmount(income - expense) };
}
