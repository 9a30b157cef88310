import type { Executor } from '../../../db/database';
import { findSplitExpense } from '../../../db/queries/splitExpenses';
import { deleteTransaction, findTransaction } from '../../../db/queries/transactions';
import { toInstant } from '../../../domain/calendar';
import type { SplitExpense } from '../../../domain/group';
import type { Transaction } from '../../../domain/transaction';
import type { TransactionFormOutput, TransactionFormValues } from '../../../domain/transactionForm';
import type { Session } from '../session';
import { createTransaction, updateTransaction, type TransactionFields } from './writeTransaction';

export interface EditedTransaction {
  transaction: Transaction;
  /** Set when the entry is the user's share of a split expense. */
  splitExpense: SplitExpense | null;
}

export interface TransactionFormSubmission {
  /** Null adds an entry. */
  transactionId: string | null;
  initialValues: TransactionFormValues;
  output: TransactionFormOutput;
}

/** Returns null when no entry has this `id`. */
export async function loadEditedTransaction(executor: Executor, id: string): Promise<EditedTransaction | null> {
  const transaction = await findTransaction(executor, id);
  if (transaction === null) return null;
  const { splitExpenseId } = transaction;
  return {
    transaction,
    splitExpense: splitExpenseId === null ? null : await findSplitExpense(executor, splitExpenseId),
  };
}

function toOccurrence({ date, time }: TransactionFormOutput): Pick<Transaction, 'occurredAt' | 'localDate'> {
  return { occurredAt: toInstant(date, time).toISOString(), localDate: date };
}

/** The form shows a rounded amount and a time in the current time zone, so only edited fields are written. */
function listChanges({ initialValues, output }: TransactionFormSubmission): Partial<TransactionFields> {
  const { type, amount, categoryId, date, time, note, excluded } = output;
  return {
    ...(type !== initialValues.type && { type }),
    ...(amount !== null && { amount }),
    ...(categoryId !== initialValues.categoryId && { categoryId }),
    ...((date !== initialValues.date || time !== initialValues.time) && toOccurrence(output)),
    ...(note !== initialValues.note && { note }),
    ...(excluded !== initialValues.excluded && { excluded }),
  };
}

/** Returns null when the edited entry no longer exists. */
export function saveTransactionForm(
  session: Session,
  executor: Executor,
  submission: TransactionFormSubmission
): Promise<Transaction | null> {
  const { transactionId, output } = submission;
  if (transactionId !== null) return updateTransaction(session, executor, transactionId, listChanges(submission));

  const { type, amount, categoryId, note, excluded } = output;
  if (amount === null) throw new Error('output.amount must not be null when transactionId is null');
  const fields = { type, amount, categoryId, note, excluded, ...toOccurrence(output) };
  return createTransaction(session, executor, { ...fields, source: 'manual' });
}

/** A share of a split expense is deleted only together with that expense. */
export async function deleteStandaloneTransaction(executor: Executor, id: string): Promise<void> {
  const splitExpenseId = (await findTransaction(executor, id))?.splitExpenseId ?? null;
  if (splitExpenseId !== null) throw new Error(`Transaction id=${id} is a share of splitExpenseId=${splitExpenseId}`);
  await deleteTransaction(executor, id);
}
