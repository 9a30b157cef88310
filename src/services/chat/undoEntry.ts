import type { Executor } from '../../../db/database';
import { listCategories } from '../../../db/queries/categories';
import { replaceAttachment } from '../../../db/queries/chatMessages';
import { deleteTransaction, findTransaction, insertTransaction } from '../../../db/queries/transactions';
import { resolveCategoryId } from '../../../domain/category';
import type { AttachmentLocation } from '../../../domain/chat';
import type { Transaction } from '../../../domain/transaction';
import type { Session } from '../session';

/** Deletes the entry and keeps a copy on its card. Returns the deleted entry, or null when it no longer exists. */
export async function undoEntry(
  _session: Session,
  executor: Executor,
  { messageId, attachmentIndex, transactionId }: AttachmentLocation & { transactionId: string }
): Promise<Transaction | null> {
  const undoneTransaction = await findTransaction(executor, transactionId);
  if (undoneTransaction === null) return null;

  await deleteTransaction(executor, transactionId);
  await replaceAttachment(executor, messageId, attachmentIndex, { kind: 'entry', transactionId, undoneTransaction });
  return undoneTransaction;
}

/** Inserts the copy under its original id, so that every card of the entry shows it again. */
export async function restoreEntry(
  _session: Session,
  executor: Executor,
  { messageId, attachmentIndex, undoneTransaction }: AttachmentLocation & { undoneTransaction: Transaction }
): Promise<void> {
  const { id } = undoneTransaction;
  await replaceAttachment(executor, messageId, attachmentIndex, { kind: 'entry', transactionId: id });
  if ((await findTransaction(executor, id)) !== null) return;

  const categoryId = resolveCategoryId(await listCategories(executor), undoneTransaction.categoryId);
  await insertTransaction(executor, { ...undoneTransaction, categoryId });
}
