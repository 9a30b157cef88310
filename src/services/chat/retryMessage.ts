import type { Executor } from '../../../db/database';
import { deleteChatMessage, findChatMessage } from '../../../db/queries/chatMessages';
import { deleteQueuedMessage, insertQueuedMessage, updateQueueStatus } from '../../../db/queries/queuedMessages';

/**
 * `messageId` is a queued message, or a timeout reply, which is replaced by a queue row for the message that it answers.
 * Either way the message stays dated by when it was typed, and a second call changes nothing.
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

/** Deletes a queued message. Does nothing when the message got its reply in the meantime. */
export async function discardMessage(executor: Executor, messageId: string): Promise<void> {
  if (await deleteQueuedMessage(executor, messageId)) await deleteChatMessage(executor, messageId);
}
