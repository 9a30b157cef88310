import type { Executor } from '../../../db/database';
import { saveCategoryOverride } from '../../../db/queries/categoryOverrides';
import { findTransaction, insertTransaction, replaceTransaction } from '../../../db/queries/transactions';
import { calculateSavedPortion, getEffectiveSpendablePct } from '../../../domain/budget';
import type { Transaction } from '../../../domain/transaction';
import type { Session } from '../session';

/** The fields that a user can edit. */
export type TransactionFields = Pick<
  Transaction,
  'type' | 'amount' | 'categoryId' | 'occurredAt' | 'localDate' | 'note' | 'excluded'
>;

export type TransactionDraft = TransactionFields &
  Pick<Transaction, 'source'> &
  Partial<Pick<Transaction, 'messageId' | 'splitExpenseId'>>;

/** Stores `occurredAt` in UTC, so that text order is time order, and recalculates `savedPortion`. */
function deriveFields(transaction: Omit<Transaction, 'savedPortion'>, currency: string): Transaction {
  const { type, excluded, amount, spendablePct, occurredAt } = transaction;
  return {
    ...transaction,
    occurredAt: new Date(occurredAt).toISOString(),
    savedPortion: type === 'income' && !excluded ? calculateSavedPortion(amount, spendablePct, currency) : 0,
  };
}

export async function createTransaction(
  session: Session,
  executor: Executor,
  draft: TransactionDraft
): Promise<Transaction> {
  const { currency, budget } = session.settingsStore.getState();
  const nowIso = session.dependencies.clock.getNow().toISOString();
  const transaction = deriveFields(
    {
      id: session.dependencies.createId(),
      messageId: null,
      splitExpenseId: null,
      ...draft,
      currency,
      spendablePct: getEffectiveSpendablePct(budget),
      createdAt: nowIso,
      updatedAt: nowIso,
    },
    currency
  );
  await insertTransaction(executor, transaction);
  return transaction;
}

/**
 * The entry keeps the spendable percentage that it was logged with, and a changed category is remembered for its note.
 * Returns null when no entry has this `id`.
 */
export async function updateTransaction(
  session: Session,
  executor: Executor,
  id: string,
  changes: Partial<TransactionFields>
): Promise<Transaction | null> {
  const previous = await findTransaction(executor, id);
  if (previous === null) return null;

  const updatedAt = session.dependencies.clock.getNow().toISOString();
  const transaction = deriveFields({ ...previous, ...changes, updatedAt }, previous.currency);
  await replaceTransaction(executor, transaction);
  if (transaction.categoryId !== previous.categoryId) {
    await saveCategoryOverride(executor, transaction.note, transaction.categoryId);
  }
  return transaction;
}
