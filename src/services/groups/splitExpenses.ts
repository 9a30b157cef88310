import type { Executor } from '../../../db/database';
import { listMembers } from '../../../db/queries/groups';
import {
  deleteSplitExpenseRow,
  findShareTransaction,
  findSplitExpense,
  insertSplitExpense,
  replaceSplitExpense,
} from '../../../db/queries/splitExpenses';
import { deleteTransaction } from '../../../db/queries/transactions';
import {
  getMember,
  getSelfMember,
  type Member,
  type SplitExpense,
  type SplitExpenseFields,
} from '../../../domain/group';
import { calculateMemberShare, isSameSplit, resolveSplitAmount } from '../../../domain/split';
import type { Session } from '../session';
import { createTransaction, updateTransaction } from '../transaction/writeTransaction';
import { recomputeTransfers } from './transfers';

/** Fields that exist only on the user's share transaction. */
interface ShareOptions {
  excluded?: boolean;
  messageId?: string;
}

/** Verifies the member ids, and returns the expense with `sharedBy` in member order and `occurredAt` in UTC. */
function normalizeExpense(expense: SplitExpense, members: readonly Member[]): SplitExpense {
  [expense.payerMemberId, ...expense.sharedBy].forEach((id) => getMember(members, id));
  return {
    ...expense,
    description: expense.description.trim(),
    sharedBy: members.map(({ id }) => id).filter((id) => expense.sharedBy.includes(id)),
    occurredAt: new Date(expense.occurredAt).toISOString(),
  };
}

/** Creates, updates or deletes the transaction for the user's share. `previous` is null for a new expense. */
async function syncShareTransaction(
  session: Session,
  executor: Executor,
  input: { expense: SplitExpense; previous: SplitExpense | null; members: readonly Member[] } & ShareOptions
): Promise<void> {
  const { expense, previous, members, excluded, messageId } = input;
  const { description, categoryId, occurredAt, localDate } = expense;
  const amount = calculateMemberShare(expense, getSelfMember(members).id);
  const transaction = await findShareTransaction(executor, expense.id);

  if (amount === 0) {
    if (transaction !== null) await deleteTransaction(executor, transaction.id);
  } else if (transaction === null) {
    await createTransaction(session, executor, {
      type: 'expense',
      amount,
      categoryId,
      occurredAt,
      localDate,
      note: description,
      excluded: excluded ?? false,
      source: 'split',
      messageId: messageId ?? null,
      splitExpenseId: expense.id,
    });
  } else {
    // A note or category that the user set on the transaction stays until the same field changes on the expense.
    await updateTransaction(session, executor, transaction.id, {
      amount,
      occurredAt,
      localDate,
      note: description === previous?.description ? transaction.note : description,
      categoryId: categoryId === previous?.categoryId ? transaction.categoryId : categoryId,
      excluded: excluded ?? transaction.excluded,
    });
  }
}

/** Stores the expense, logs the user's share and recomputes the open transfers. `currency` defaults to the setting. */
export async function createSplitExpense(
  session: Session,
  executor: Executor,
  { excluded, messageId, ...fields }: SplitExpenseFields & ShareOptions & { groupId: string; currency?: string }
): Promise<SplitExpense> {
  const currency = fields.currency ?? session.settingsStore.getState().currency;
  const members = await listMembers(executor, fields.groupId);
  const expense = normalizeExpense(
    { ...fields, ...resolveSplitAmount(fields.amount, currency, null), id: session.dependencies.createId() },
    members
  );

  await insertSplitExpense(executor, expense);
  await syncShareTransaction(session, executor, { expense, previous: null, members, excluded, messageId });
  await recomputeTransfers(session, executor, expense.groupId);
  return expense;
}

/** The open transfers are recomputed only when a share or the payer changes. Returns null for an unknown `id`. */
export async function updateSplitExpense(
  session: Session,
  executor: Executor,
  { id, changes }: { id: string; changes: Partial<SplitExpenseFields> & Pick<ShareOptions, 'excluded'> }
): Promise<SplitExpense | null> {
  const previous = await findSplitExpense(executor, id);
  if (previous === null) return null;

  const { excluded, ...fields } = changes;
  const { currency } = session.settingsStore.getState();
  const members = await listMembers(executor, previous.groupId);
  const expense = normalizeExpense(
    { ...previous, ...fields, ...resolveSplitAmount(fields.amount ?? previous.amount, currency, previous) },
    members
  );

  await replaceSplitExpense(executor, expense);
  await syncShareTransaction(session, executor, { expense, previous, members, excluded });
  if (!isSameSplit(expense, previous)) await recomputeTransfers(session, executor, expense.groupId);
  return expense;
}

/** Also deletes the share transaction. Returns the deleted expense, or null for an unknown `id`. */
export async function deleteSplitExpense(
  session: Session,
  executor: Executor,
  id: string
): Promise<SplitExpense | null> {
  const expense = await findSplitExpense(executor, id);
  if (expense === null) return null;

  await deleteSplitExpenseRow(executor, id);
  await recomputeTransfers(session, executor, expense.groupId);
  return expense;
}
