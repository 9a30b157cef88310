import { replaceAttachment } from '../../../db/queries/chatMessages';
import { findSettlement } from '../../../db/queries/settlements';
import { findShareTransaction, findSplitExpense } from '../../../db/queries/splitExpenses';
import { findTransaction } from '../../../db/queries/transactions';
import type { ChatAction } from '../../../domain/api/parseMessage';
import { toInstant, toLocalTime } from '../../../domain/calendar';
import type { ReplyDraft } from '../../../domain/chat';
import type { CorrectionTarget } from '../../../domain/conversation';
import { createAmount } from '../../../domain/money';
import { getCategoryName } from '../../locales/categoryName';
import { formatRelativeDay } from '../../locales/formatDate';
import { undoSplit } from '../groupChat/undoSplit';
import { updateSplitExpense } from '../groups/splitExpenses';
import { undoTransferPayment } from '../groups/transfers';
import { getToday } from '../session';
import { updateTransaction, type TransactionFields } from '../transaction/writeTransaction';
import { describeEntryEffect, joinReplySentences } from './budgetSentences';
import { findCategoryByKey } from './entryCategory';
import { createNeutralReply } from './replies';
import { createReplyValues, type ReplyContext } from './replyContext';
import { renderReplyTemplate } from './replyTemplates';
import { undoEntry } from './undoEntry';

type Correction = Extract<ChatAction, { kind: 'correction' }>;
type CorrectableFields = Pick<TransactionFields, 'amount' | 'occurredAt' | 'localDate'>;

/** A new date keeps the time of day, and a new time keeps the date. */
function correctAmountAndDate(current: CorrectableFields, { amount, date, time }: Correction): CorrectableFields {
  const localDate = date ?? current.localDate;
  const instant = new Date(current.occurredAt);
  const correctedInstant = (date ?? time) === null ? instant : toInstant(localDate, time ?? toLocalTime(instant));
  return {
    amount: amount === null ? current.amount : createAmount(amount),
    occurredAt: correctedInstant.toISOString(),
    localDate,
  };
}

async function correctTransaction(
  context: ReplyContext,
  id: string,
  correction: Correction
): Promise<ReplyDraft | null> {
  const { session, executor, language, t } = context;
  const current = await findTransaction(executor, id);
  if (current === null) return null;

  const category = findCategoryByKey(context.categories, correction.category);
  const transaction = await updateTransaction(session, executor, id, {
    ...correctAmountAndDate(current, correction),
    categoryId: category?.id ?? current.categoryId,
    // "That was salary" also turns an expense into income.
    type: category === undefined || category.kind === 'both' ? current.type : category.kind,
    excluded: correction.excluded ?? current.excluded,
  });
  if (transaction === null) return null;

  const date = correction.date && formatRelativeDay(correction.date, language, getToday(session));
  const text = joinReplySentences([
    await renderReplyTemplate(session, language, 'neutral', createReplyValues(context, transaction)),
    category ? t('chat.reply.categoryChanged', { category: getCategoryName(category, language) }) : null,
    date ? t('chat.reply.dateChanged', { date }) : null,
    await describeEntryEffect(context, transaction),
  ]);
  return { text, mood: 'neutral', attachments: [{ kind: 'entry', transactionId: id }] };
}

async function correctSplit(context: ReplyContext, id: string, correction: Correction): Promise<ReplyDraft | null> {
  const { session, executor, t } = context;
  const current = await findSplitExpense(executor, id);
  const category = findCategoryByKey(context.categories, correction.category);
  if (current === null || category?.kind === 'income') return null;

  const changes = {
    ...correctAmountAndDate(current, correction),
    categoryId: category?.id ?? current.categoryId,
    excluded: correction.excluded ?? undefined,
  };
  await updateSplitExpense(session, executor, { id, changes });
  // The share can have its own category, which it keeps unless the category of the expense changes.
  const share = category && (await findShareTransaction(executor, id));
  if (share) await updateTransaction(session, executor, share.id, { categoryId: changes.categoryId });
  return {
    text: t('chat.reply.splitUpdated'),
    mood: 'neutral',
    attachments: [{ kind: 'splitExpense', splitExpenseId: id }],
  };
}

/** Returns null when `target` is not an entry that still exists. */
export async function applyCorrection(
  context: ReplyContext,
  { attachment }: CorrectionTarget,
  correction: Correction
): Promise<ReplyDraft | null> {
  if (attachment.kind === 'entry') return correctTransaction(context, attachment.transactionId, correction);
  if (attachment.kind === 'splitExpense') return correctSplit(context, attachment.splitExpenseId, correction);
  return null;
}

async function reopenTransfer({ session, executor, t }: ReplyContext, id: string): Promise<ReplyDraft | null> {
  if ((await findSettlement(executor, id))?.status !== 'paid') return null;

  await undoTransferPayment(session, executor, id);
  return createNeutralReply(t('groupChat.repayment.undone'));
}

/** Returns null when `target` is not an entry that still exists or a paid transfer. An open split question is cancelled. */
export async function applyUndo(context: ReplyContext, target: CorrectionTarget): Promise<ReplyDraft | null> {
  const { session, executor, t } = context;
  const { attachment, messageId, attachmentIndex } = target;
  if (attachment.kind === 'splitQuestion') {
    await replaceAttachment(executor, messageId, attachmentIndex, { kind: 'splitAnswer', choice: { kind: 'cancel' } });
    return null;
  }
  if (attachment.kind === 'splitExpense') {
    const deletedExpense = await undoSplit(session, executor, { ...target, splitExpenseId: attachment.splitExpenseId });
    return deletedExpense === null ? null : createNeutralReply(t('chat.reply.splitUndone'));
  }
  if (attachment.kind === 'transferOffer') return reopenTransfer(context, attachment.settlementId);
  if (attachment.kind !== 'entry') return null;

  const undoneTransaction = await undoEntry(session, executor, { ...target, transactionId: attachment.transactionId });
  if (undoneTransaction === null) return null;
  return {
    text: t('chat.reply.undone', { ...createReplyValues(context, undoneTransaction) }),
    mood: 'neutral',
    attachments: [{ kind: 'entry', transactionId: undoneTransaction.id, undoneTransaction }],
  };
}
