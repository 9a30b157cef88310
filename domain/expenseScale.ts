import type { Amount } from './money';
import type { DailyExpense } from './report';

/** An outlier exceeds both the median day and the daily budget by this factor. */
const OUTLIER_RATIO = 6;
const MAX_OUTLIER_COUNT = 3;
/** Keeps a truncated bar taller than every other bar. */
const TRUNCATED_BAR_RATIO = 1.4;

export interface ExpenseScale {
  /** The amount of the tallest bar or the darkest calendar cell. */
  maximum: number;
  /** Days such as rent day, which are truncated at `maximum` so that the other days stay readable. */
  outliers: DailyExpense[];
}

export function calculateExpenseScale(dailyExpenses: DailyExpense[], dailyBudget: Amount | null): ExpenseScale {
  const budgetAmount = dailyBudget ?? 0;
  const amounts = dailyExpenses
    .map(({ amount }) => amount)
    .filter((amount) => amount > 0)
    .sort((first, second) => first - second);
  const median = amounts[Math.floor((amounts.length - 1) / 2)] ?? 0;
  const threshold = Math.max(median, budgetAmount) * OUTLIER_RATIO;
  const regularMaximum = Math.max(budgetAmount, ...amounts.filter((amount) => amount <= threshold));
  const maximum = regularMaximum * TRUNCATED_BAR_RATIO;
  const outliers = dailyExpenses.filter(({ amount }) => amount > maximum);

  if (outliers.length > 0 && outliers.length <= MAX_OUTLIER_COUNT) return { maximum, outliers };
  return { maximum: Math.max(budgetAmount, ...amounts), outliers: [] };
}
