import { and, eq, gt, lt } from 'drizzle-orm';

import type { QueuedMessage, QueueStatus } from '../../domain/chat';
import type { Executor } from '../database';
import { chatMessages, queuedMessages } from '../schema/chat';

const IS_PENDING = eq(queuedMessages.status, 'pending');

export async function insertQueuedMessage(
  executor: Executor,
  row: { messageId: string; nowIso: string; tz: string }
): Promise<void> {
  await executor.insert(queuedMessages).values({ ...row, status: 'pending' });
}

/** Returns the oldest pending message whose queue sequence is greater than `afterSequence`. */
export async function findNextPendingMessage(executor: Executor, afterSequence: number): Promise<QueuedMessage | null> {
  const { sequence, nowIso, tz, messageId } = queuedMessages;
  const row = await executor
    .select({ queueSequence: sequence, nowIso, tz, message: chatMessages })
    .from(queuedMessages)
    .innerJoin(chatMessages, eq(chatMessages.id, messageId))
    .where(and(IS_PENDING, gt(sequence, afterSequence)))
    .orderBy(sequence)
    .limit(1)
    .get();
  return row ?? null;
}

/** Returns each queued message whose chat sequence lies strictly between the two bounds. */
export function listQueueRowsBetween(
  executor: Executor,
  afterSequence: number,
  beforeSequence: number
): Promise<{ sequence: number; status: QueueStatus }[]> {
  // SQLite keeps the table order of a cross join. It would otherwise scan the range, which can be the whole chat.
  return executor
    .select({ sequence: chatMessages.sequence, status: queuedMessages.status })
    .from(queuedMessages)
    .crossJoin(chatMessages)
    .where(
      and(
        eq(chatMessages.id, queuedMessages.messageId),
        gt(chatMessages.sequence, afterSequence),
        lt(chatMessages.sequence, beforeSequence)
      )
    );
}

export function countPendingMessages(executor: Executor): Promise<number> {
  return executor.$count(queuedMessages, IS_PENDING);
}

export async function updateQueueStatus(executor: Executor, messageId: string, status: QueueStatus): Promise<void> {
  await executor.update(queuedMessages).set({ status }).where(eq(queuedMessages.messageId, messageId));
}

/** Returns the deleted row, or null when the message was not in the queue. */
export async function deleteQueuedMessage(executor: Executor, messageId: string): Promise<{ tz: string } | null> {
  const [deletedRow] = await executor
    .delete(queuedMessages)
    .where(eq(queuedMessages.messageId, messageId))
    .returning({ tz: queuedMessages.tz });
  return deletedRow ?? null;
}
