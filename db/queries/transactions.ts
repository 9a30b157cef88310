import { between, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '../../domain/calendar';
import type { SuggestionCandidate } from '../../domain/frequentEntries';
import type { Transaction } from '../../domain/transaction';
import type { Executor } from '../database';
import { transactions } from '../schema/transactions';

/** Follows the `transactions_date` index; rowid orders entries that share an instant. */
const NEWEST_FIRST = [desc(transactions.localDate), desc(transactions.occurredAt), desc(sql`rowid`)];

export function isInDateRange(range: DateRange): SQL {
  return between(transactions.localDate, range.startDate, range.endDate);
}

export async function findTransaction(executor: Executor, id: string): Promise<Transaction | null> {
  return (await executor.select().from(transactions).where(eq(transactions.id, id)).get()) ?? null;
}

export function listTransactionsByIds(executor: Executor, ids: string[]): Promise<Transaction[]> {
  return executor.select().from(transactions).where(inArray(transactions.id, ids));
}

/** Returns the entries newest first. */
export function listTransactions(executor: Executor, range: DateRange): Promise<Transaction[]> {
  return executor
    .select()
    .from(transactions)
    .where(isInDateRange(range))
    .orderBy(...NEWEST_FIRST);
}

export function listLatestTransactions(executor: Executor, limit: number): Promise<Transaction[]> {
  return executor
    .select()
    .from(transactions)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

/** Selects only the needed columns of the latest entries, because it runs after every chat message. */
export function listSuggestionCandidates(executor: Executor, limit: number): Promise<SuggestionCandidate[]> {
  const { type, note, amount, excluded, splitExpenseId } = transactions;
  return executor
    .select({ type, note, amount, excluded, splitExpenseId })
    .from(transactions)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export async function insertTransaction(executor: Executor, transaction: Transaction): Promise<void> {
  await executor.insert(transactions).values(transaction);
}

export async function replaceTransaction(executor: Executor, transaction: Transaction): Promise<void> {
  await executor.update(transactions).set(transaction).where(eq(transactions.id, transaction.id));
}

export async function deleteTransaction(executor: Executor, id: string): Promise<void> {
  await executor.delete(transactions).where(eq(transactions.id, id));
}
