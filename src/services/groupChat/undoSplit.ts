import type { Executor } from '../../../db/database';
import { listCategories } from '../../../db/queries/categories';
import { findChatMessage, replaceAttachment } from '../../../db/queries/chatMessages';
import { listMembers } from '../../../db/queries/groups';
import { findShareTransaction } from '../../../db/queries/splitExpenses';
import { resolveCategoryId } from '../../../domain/category';
import type { AttachmentLocation } from '../../../domain/chat';
import type { SplitExpense } from '../../../domain/group';
import { createSplitExpense, deleteSplitExpense } from '../groups/splitExpenses';
import type { Session } from '../session';

/** Deletes a card's expense and keeps a copy in the card. Returns null when the expense no longer exists. */
export async function undoSplit(
  session: Session,
  executor: Executor,
  { messageId, attachmentIndex, splitExpenseId }: AttachmentLocation & { splitExpenseId: string }
): Promise<SplitExpense | null> {
  const share = await findShareTransaction(executor, splitExpenseId);
  const expense = await deleteSplitExpense(session, executor, splitExpenseId);
  if (expense === null) return null;

  const { id: _id, ...fields } = expense;
  const undoneExpense = {
    ...fields,
    categoryId: share?.categoryId ?? fields.categoryId,
    excluded: share?.excluded ?? false,
  };
  await replaceAttachment(executor, messageId, attachmentIndex, {
    kind: 'splitExpense',
    splitExpenseId,
    undoneExpense,
  });
  return expense;
}

/** Logs a card's undone expense again. Refuses when its group or one of its members has since been deleted. */
export async function restoreSplit(
  session: Session,
  executor: Executor,
  { messageId, attachmentIndex }: AttachmentLocation
): Promise<'restored' | 'membersMissing'> {
  const attachment = (await findChatMessage(executor, messageId))?.attachments[attachmentIndex];
  if (attachment?.kind !== 'splitExpense' || attachment.undoneExpense === undefined) return 'restored';

  const { undoneExpense } = attachment;
  const memberIds = (await listMembers(executor, undoneExpense.groupId)).map(({ id }) => id);
  const requiredIds = [undoneExpense.payerMemberId, ...undoneExpense.sharedBy];
  if (!requiredIds.every((id) => memberIds.includes(id))) return 'membersMissing';

  const categoryId = resolveCategoryId(await listCategories(executor), undoneExpense.categoryId);
  const { id } = await createSplitExpense(session, executor, { ...undoneExpense, categoryId });
  await replaceAttachment(executor, messageId, attachmentIndex, { kind: 'splitExpense', splitExpenseId: id });
  return 'restored';
}
