import { desc, eq, inArray, sql } from 'drizzle-orm';

import type { Split, SplitExpense } from '../../domain/group';
import type { Transaction } from '../../domain/transaction';
import type { Executor } from '../database';
import { splitExpenses } from '../schema/groups';
import { transactions } from '../schema/transactions';

export async function findSplitExpense(executor: Executor, id: string): Promise<SplitExpense | null> {
  return (await executor.select().from(splitExpenses).where(eq(splitExpenses.id, id)).get()) ?? null;
}

/** Returns the expenses newest first. */
export function listSplitExpenses(executor: Executor, groupId: string): Promise<SplitExpense[]> {
  return executor
    .select()
    .from(splitExpenses)
    .where(eq(splitExpenses.groupId, groupId))
    .orderBy(desc(splitExpenses.localDate), desc(splitExpenses.occurredAt), desc(sql`rowid`));
}

/** Reads only the columns that balances depend on. */
export function listSplits(executor: Executor, groupId: string): Promise<Split[]> {
  const { payerMemberId, amount, currency, sharedBy } = splitExpenses;
  return executor
    .select({ payerMemberId, amount, currency, sharedBy })
    .from(splitExpenses)
    .where(eq(splitExpenses.groupId, groupId));
}

export async function insertSplitExpense(executor: Executor, expense: SplitExpense): Promise<void> {
  await executor.insert(splitExpenses).values(expense);
}

export async function replaceSplitExpense(executor: Executor, expense: SplitExpense): Promise<void> {
  await executor.update(splitExpenses).set(expense).where(eq(splitExpenses.id, expense.id));
}

/** The foreign key deletes the share transaction too. */
export async function deleteSplitExpenseRow(executor: Executor, id: string): Promise<void> {
  await executor.delete(splitExpenses).where(eq(splitExpenses.id, id));
}

export async function findShareTransaction(executor: Executor, splitExpenseId: string): Promise<Transaction | null> {
  const query = executor.select().from(transactions).where(eq(transactions.splitExpenseId, splitExpenseId));
  return (await query.get()) ?? null;
}

/** Turns the group's share transactions into manual entries. */
export async function detachShareTransactions(executor: Executor, groupId: string): Promise<void> {
  const expenseIds = executor
    .select({ id: splitExpenses.id })
    .from(splitExpenses)
    .where(eq(splitExpenses.groupId, groupId));
  await executor
    .update(transactions)
    .set({ splitExpenseId: null, source: 'manual' })
    .where(inArray(transactions.splitExpenseId, expenseIds));
}
