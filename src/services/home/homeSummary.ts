import type { Executor } from '../../../db/database';
import { listCategories } from '../../../db/queries/categories';
import { sumCashFlow } from '../../../db/queries/totals';
import { listLatestTransactions } from '../../../db/queries/transactions';
import { addDays, getWeekRange, type LocalDate } from '../../../domain/calendar';
import type { Category } from '../../../domain/category';
import type { CashFlow, Transaction } from '../../../domain/transaction';

const LATEST_ENTRY_COUNT = 5;

export interface HomeSummary {
  cashFlows: Record<'today' | 'yesterday' | 'week', CashFlow>;
  latestEntries: { transaction: Transaction; category: Category }[];
}

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export async function loadHomeSummary(
  executor: Executor,
  today: LocalDate,
  firstWeekday: number
): Promise<HomeSummary> {
  const yesterday = addDays(today, -1);
  const categories = await listCategories(executor);
  const transactions = await listLatestTransactions(executor, LATEST_ENTRY_COUNT);

  return {
    cashFlows: {
      today: await sumCashFlow(executor, { startDate: today, endDate: today }),
      yesterday: await sumCashFlow(executor, { startDate: yesterday, endDate: yesterday }),
      week: await sumCashFlow(executor, getWeekRange(today, firstWeekday)),
    },
    latestEntries: transactions.flatMap((transaction) =>
      categories.filter(({ id }) => id === transaction.categoryId).map((category) => ({ transaction, category }))
    ),
  };
}
