import { and, desc, eq, lt, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { ChatAttachment, ChatMessage, QueueStatus } from '../../domain/chat';
import type { SequencedReply } from '../../domain/conversation';
import type { Executor } from '../database';
import { chatMessages, queuedMessages } from '../schema/chat';

const userMessages = alias(chatMessages, 'user_messages');

export interface ChatHistoryRow {
  message: ChatMessage;
  /** Null unless the message is in the queue. */
  queueStatus: QueueStatus | null;
  /** The text of the user message that a reply answers. */
  replyToText: string | null;
}

export async function findChatMessage(executor: Executor, id: string): Promise<ChatMessage | null> {
  return (await executor.select().from(chatMessages).where(eq(chatMessages.id, id)).get()) ?? null;
}

/** Returns 0 for an empty chat. */
export async function findLastSequence(executor: Executor): Promise<number> {
  const row = await executor
    .select({ sequence: max(chatMessages.sequence) })
    .from(chatMessages)
    .get();
  return row?.sequence ?? 0;
}

/** Returns the newest `limit` messages, newest first. */
export function listChatHistory(executor: Executor, limit: number): Promise<ChatHistoryRow[]> {
  return executor
    .select({ message: chatMessages, queueStatus: queuedMessages.status, replyToText: userMessages.text })
    .from(chatMessages)
    .leftJoin(queuedMessages, eq(queuedMessages.messageId, chatMessages.id))
    .leftJoin(userMessages, eq(userMessages.id, chatMessages.replyToId))
    .orderBy(desc(chatMessages.sequence))
    .limit(limit);
}

/** Returns the newest `limit` replies to the messages typed before `messageSequence`, newest first. */
export function listEarlierReplies(
  executor: Executor,
  messageSequence: number,
  limit: number
): Promise<SequencedReply[]> {
  const turnSequence = sql<number>`coalesce(${userMessages.sequence}, ${chatMessages.sequence})`;
  return executor
    .select({ reply: chatMessages, turnSequence })
    .from(chatMessages)
    .leftJoin(userMessages, eq(userMessages.id, chatMessages.replyToId))
    .where(and(eq(chatMessages.role, 'assistant'), lt(turnSequence, messageSequence)))
    .orderBy(desc(chatMessages.sequence))
    .limit(limit);
}

export async function insertChatMessage(executor: Executor, message: Omit<ChatMessage, 'sequence'>): Promise<void> {
  await executor.insert(chatMessages).values(message);
}

/** Does nothing when the message does not exist. */
export async function replaceAttachment(
  executor: Executor,
  messageId: string,
  attachmentIndex: number,
  attachment: ChatAttachment
): Promise<void> {
  const message = await findChatMessage(executor, messageId);
  if (message === null) return;
  const attachments = message.attachments.map((current, index) => (index === attachmentIndex ? attachment : current));
  await executor.update(chatMessages).set({ attachments }).where(eq(chatMessages.id, messageId));
}

export async function deleteChatMessage(executor: Executor, id: string): Promise<void> {
  await executor.delete(chatMessages).where(eq(chatMessages.id, id));
}
