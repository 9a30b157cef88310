import { and, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { BudgetTotals } from '../../domain/budget';
import { getMonth, getMonthRange, type DateRange, type LocalDate } from '../../domain/calendar';
import type { Amount } from '../../domain/money';
import type { CategoryTotals } from '../../domain/report';
import type { CashFlow } from '../../domain/transaction';
import type { Executor } from '../database';
import { categories } from '../schema/categories';
import { transactions } from '../schema/transactions';
import { isInDateRange } from './transactions';

const IS_INCOME = eq(transactions.type, 'income');
const IS_EXPENSE = eq(transactions.type, 'expense');
const IS_IN_BUDGET = eq(transactions.excluded, false);
const IS_EXCLUDED = eq(transactions.excluded, true);

/** SQLite's total() is 0 for no rows and, unlike sum(), never overflows. */
function sumWhere(column: SQLWrapper, ...conditions: SQL[]): SQL<Amount> {
  return sql<Amount>`total(${column}) filter (where ${and(...conditions)})`;
}

const CASH_FLOW_COLUMNS = {
  income: sumWhere(transactions.amount, IS_INCOME),
  expense: sumWhere(transactions.amount, IS_EXPENSE),
};

function getAggregateRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('An aggregate query without GROUP BY returned 0 rows');
  return row;
}

export async function sumCashFlow(executor: Executor, range: DateRange): Promise<CashFlow> {
  return getAggregateRow(await executor.select(CASH_FLOW_COLUMNS).from(transactions).where(isInDateRange(range)));
}

/** Returns one row for each day that has entries, oldest first. */
export function sumCashFlowByDay(
  executor: Executor,
  range: DateRange
): Promise<(CashFlow & { localDate: LocalDate })[]> {
  return executor
    .select({ localDate: transactions.localDate, ...CASH_FLOW_COLUMNS })
    .from(transactions)
    .where(isInDateRange(range))
    .groupBy(transactions.localDate)
    .orderBy(transactions.localDate);
}

/** Returns one row for each category that has entries. */
export function sumByCategory(executor: Executor, range: DateRange): Promise<CategoryTotals[]> {
  return executor
    .select({
      category: categories,
      expense: CASH_FLOW_COLUMNS.expense,
      excludedExpense: sumWhere(transactions.amount, IS_EXPENSE, IS_EXCLUDED),
      savedIncome: sumWhere(transactions.savedPortion, IS_INCOME),
    })
    .from(transactions)
    .innerJoin(categories, eq(categories.id, transactions.categoryId))
    .where(isInDateRange(range))
    .groupBy(categories.id);
}

export async function sumBudgetTotals(
  executor: Executor,
  today: LocalDate,
  startDate: LocalDate
): Promise<BudgetTotals> {
  const { amount, savedPortion, localDate } = transactions;
  const rows = await executor
    .select({
      income: sumWhere(amount, IS_INCOME, IS_IN_BUDGET),
      savedIncome: sumWhere(savedPortion, IS_INCOME, IS_IN_BUDGET),
      expensesBeforeToday: sumWhere(amount, IS_EXPENSE, IS_IN_BUDGET, lt(localDate, today)),
      expensesToday: sumWhere(amount, IS_EXPENSE, IS_IN_BUDGET, eq(localDate, today)),
      monthExpenses: sumWhere(amount, IS_EXPENSE, IS_IN_BUDGET),
      expensesBeforeStart: sumWhere(amount, IS_EXPENSE, lt(localDate, startDate)),
    })
    .from(transactions)
    .where(isInDateRange(getMonthRange(getMonth(today))));
  return getAggregateRow(rows);
}
