import type { Executor } from '../../../db/database';
import { listCategories } from '../../../db/queries/categories';
import { listTransactions } from '../../../db/queries/transactions';
import { getMonthRange, type DateRange, type LocalDate, type Month } from '../../../domain/calendar';
import type { Category } from '../../../domain/category';
import type { Transaction } from '../../../domain/transaction';

export interface Entries {
  /** Newest first. */
  transactions: Transaction[];
  categoriesById: ReadonlyMap<string, Category>;
}

export interface MonthEntries extends Entries {
  month: Month;
}

async function loadEntries(executor: Executor, range: DateRange): Promise<Entries> {
  const transactions = await listTransactions(executor, range);
  const categories = await listCategories(executor);
  return { transactions, categoriesById: new Map(categories.map((category) => [category.id, category])) };
}

/** The list, the calendar and search all derive from this one read. */
export async function loadMonthEntries(executor: Executor, month: Month): Promise<MonthEntries> {
  return { month, ...(await loadEntries(executor, getMonthRange(month))) };
}

export function loadDayEntries(executor: Executor, date: LocalDate): Promise<Entries> {
  return loadEntries(executor, { startDate: date, endDate: date });
}

/** Returns the expenses behind a category's share of the month's report. */
export async function loadCategoryEntries(executor: Executor, month: Month, categoryId: string): Promise<Entries> {
  const { transactions, categoriesById } = await loadEntries(executor, getMonthRange(month));
  return {
    transactions: transactions.filter((entry) => entry.type === 'expense' && entry.categoryId === categoryId),
    categoriesById,
  };
}
