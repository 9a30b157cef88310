import { sql } from 'drizzle-orm';

import type { Transaction } from '../../domain/transaction';
import type { Executor } from '../database';
import { transactions } from '../schema/transactions';

export type CsvRow = Pick<
  Transaction,
  'localDate' | 'occurredAt' | 'type' | 'amount' | 'categoryId' | 'note' | 'excluded' | 'savedPortion' | 'source'
>;

/** Returns the exported columns of every transaction, oldest first. */
export function listCsvRows(executor: Executor): Promise<CsvRow[]> {
  const { localDate, occurredAt, type, amount, categoryId, note, excluded, savedPortion, source } = transactions;
  return executor
    .select({ localDate, occurredAt, type, amount, categoryId, note, excluded, savedPortion, source })
    .from(transactions)
    .orderBy(localDate, occurredAt, sql`rowid`);
}
