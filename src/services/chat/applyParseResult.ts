import type { Executor } from '../../../db/database';
import { deleteQueuedMessage } from '../../../db/queries/queuedMessages';
import type { ParseResponse } from '../../../domain/api/parseMessage';
import type { QueuedMessage, ReplyDraft } from '../../../domain/chat';
import { isCorrection, isRepayment, isShortAnswer } from '../../../domain/conversation';
import type { Session } from '../session';
import { loadConversationState, type ConversationState } from './conversationState';
import { appendReply, createRetryReply } from './replies';
import { createReplyContext, type MessageContext } from './replyContext';
import { respondToMessage } from './respondToMessage';

/** `blocked` leaves the message pending behind the one it refers to. `stale` means it had already left the queue. */
export type ApplyResult = { kind: 'replied'; reply: ReplyDraft } | { kind: 'blocked' } | { kind: 'stale' };

function isBlocked(response: ParseResponse, state: ConversationState): boolean {
  if (isCorrection(response)) return state.isCorrectionBlocked;
  if (isRepayment(response)) return state.isRepaymentBlocked;
  return isShortAnswer(response) && state.isAnswerBlocked;
}

/** Continues only when it removed the queue row, so a repeated or late response changes nothing. */
async function replyOnce(
  session: Session,
  executor: Executor,
  queued: QueuedMessage,
  createReply: (context: MessageContext) => Promise<ReplyDraft> | ReplyDraft
): Promise<ApplyResult> {
  const { id, language } = queued.message;
  if ((await deleteQueuedMessage(executor, id)) === null) return { kind: 'stale' };

  const reply = await createReply({ ...(await createReplyContext(session, executor, language)), queued });
  await appendReply(session, executor, reply, language, id);
  return { kind: 'replied', reply };
}

/** Removes the queue row and writes the entries and the reply, in one transaction. */
export function applyParseResult(
  session: Session,
  queued: QueuedMessage,
  response: ParseResponse
): Promise<ApplyResult> {
  return session.database.write(async (executor) => {
    const state = await loadConversationState(executor, queued.message);
    if (isBlocked(response, state)) return { kind: 'blocked' };
    return replyOnce(session, executor, queued, (context) => respondToMessage(context, state, response));
  });
}

/** Replies that nothing was logged, with a Retry button. */
export function applyTimeout(session: Session, queued: QueuedMessage): Promise<ApplyResult> {
  return session.database.write((executor) =>
    replyOnce(session, executor, queued, ({ t }) => createRetryReply(t('chat.reply.timeout'), queued.tz))
  );
}
