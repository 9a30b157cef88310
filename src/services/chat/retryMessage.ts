import type { Executor } from '../../../db/database';
import { deleteChatMessage, findChatMessage } from '../../../db/queries/chatMessages';
import {
  deleteQueuedMessage,
  insertQueuedMessage,
  listQueueRowsBetween,
  updateQueueStatus,
} from '../../../db/queries/queuedMessages';
import { getTranslator } from '../../locales/i18n';
import type { Session } from '../session';
import { appendReply, createRetryReply } from './replies';

/**
 * `messageId` is a queued message, or a reply with Retry, which is replaced by a queue row for the message that it
 * answers. Either way the message stays dated by when it was typed, and a second call changes nothing.
 */
export async function requeueMessage(executor: Executor, messageId: string): Promise<void> {
  const message = await findChatMessage(executor, messageId);
  if (message === null) return;
  if (message.replyToId === null) return updateQueueStatus(executor, messageId, 'pending');

  const retry = message.attachments.find((attachment) => attachment.kind === 'retry');
  const userMessage = await findChatMessage(executor, message.replyToId);
  if (retry === undefined || userMessage === null) return;
  await deleteChatMessage(executor, messageId);
  await insertQueuedMessage(executor, { messageId: userMessage.id, nowIso: userMessage.createdAt, tz: retry.tz });
}

/**
 * Removes a message from the queue, and does nothing when it got its reply in the meantime. With later messages in the
 * queue it gets a reply instead of being deleted, so that a queued "undo" cannot reach the entry before it.
 */
export async function discardMessage(session: Session, executor: Executor, messageId: string): Promise<void> {
  const message = await findChatMessage(executor, messageId);
  const queueRow = await deleteQueuedMessage(executor, messageId);
  if (message === null || queueRow === null) return;

  const laterRows = await listQueueRowsBetween(executor, message.sequence, Number.MAX_SAFE_INTEGER);
  if (!laterRows.some(({ status }) => status === 'pending')) return deleteChatMessage(executor, messageId);

  const reply = createRetryReply(getTranslator(message.language)('chat.reply.discarded'), queueRow.tz);
  await appendReply(session, executor, reply, message.language, messageId);
}
