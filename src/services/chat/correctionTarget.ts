import type { Executor } from '../../../db/database';
import { listQueueRowsBetween } from '../../../db/queries/queuedMessages';
import { findSplitExpense } from '../../../db/queries/splitExpenses';
import { findTransaction } from '../../../db/queries/transactions';
import { toLocalDate } from '../../../domain/calendar';
import type { ChatAttachment } from '../../../domain/chat';
import { matchesNote, type CorrectionTarget } from '../../../domain/conversation';
import type { MessageContext } from './replyContext';

/** An undone entry keeps its note, so that a repeated "undo the coffee" does not reach an earlier coffee. */
async function findCardNote(executor: Executor, attachment: ChatAttachment): Promise<string | undefined> {
  if (attachment.kind === 'entry') {
    return (attachment.undoneTransaction ?? (await findTransaction(executor, attachment.transactionId)))?.note;
  }
  if (attachment.kind !== 'splitExpense') return undefined;
  return (attachment.undoneExpense ?? (await findSplitExpense(executor, attachment.splitExpenseId)))?.description;
}

/** Searches only the cards of the message's own day: "sorry, lunch was 13" must not change yesterday's lunch. */
async function findNamedTarget(
  { executor, queued }: MessageContext,
  targets: readonly CorrectionTarget[],
  itemName: string
): Promise<CorrectionTarget | undefined> {
  const messageDate = toLocalDate(new Date(queued.nowIso));
  for (const target of targets.filter(({ repliedAt }) => toLocalDate(new Date(repliedAt)) >= messageDate)) {
    const note = await findCardNote(executor, target.attachment);
    if (note !== undefined && matchesNote(itemName, note)) return target;
  }
  return undefined;
}

/**
 * Returns the last of `targets` whose note matches `itemName`, or the last of all without a name. Returns null when a
 * message that is still queued came after it, because the user may mean that message.
 */
export async function findCorrectionTarget(
  context: MessageContext,
  targets: readonly CorrectionTarget[],
  itemName: string | null
): Promise<CorrectionTarget | null> {
  const target = itemName ? await findNamedTarget(context, targets, itemName) : targets[0];
  if (target === undefined) return null;
  const queueRows = await listQueueRowsBetween(context.executor, target.turnSequence, context.queued.message.sequence);
  return queueRows.length === 0 ? target : null;
}
