import { findNextPendingMessage, updateQueueStatus } from '../../../db/queries/queuedMessages';
import { createUnclearResponse, type ParseRequest } from '../../../domain/api/parseMessage';
import type { ChatMessage, QueuedMessage, ReplyDraft } from '../../../domain/chat';
import type { Session } from '../session';
import { applyParseResult, applyTimeout, type ApplyResult } from './applyParseResult';
import { buildParseRequest } from './parseRequest';

export interface FlushCallbacks {
  /** Whether the user is waiting for the message's first attempt. */
  isLive(messageId: string): boolean;
  /** Whether to leave the message for a later flush. */
  isDeferred(messageId: string): boolean;
  onSend(message: ChatMessage): void;
  /** Follows the commit of the reply. */
  onReply(message: ChatMessage, reply: ReplyDraft): void;
  /** The message needs a model that is down, or refers to a message that is still pending. */
  onDefer(messageId: string): void;
}

/** `interrupted` means that the next message would fail in the same way, so the flush stopped. */
export type FlushResult = { kind: 'completed' } | { kind: 'interrupted'; retryAfterSeconds?: number };

const COMPLETED: FlushResult = { kind: 'completed' };

interface PreparedMessage {
  queued: QueuedMessage;
  request: ParseRequest;
}

/** Uses one read, so that no screen's query runs between its steps and delays the request. */
function prepareNextMessage(session: Session, afterSequence: number): Promise<PreparedMessage | null> {
  return session.database.read(async (executor) => {
    const queued = await findNextPendingMessage(executor, afterSequence);
    return queued && { queued, request: await buildParseRequest(session, executor, queued) };
  });
}

async function sendMessage(
  session: Session,
  { queued, request }: PreparedMessage,
  callbacks: FlushCallbacks
): Promise<FlushResult> {
  const { database, dependencies, user, signal } = session;
  const { message } = queued;

  function reportOutcome(applied: ApplyResult): FlushResult {
    if (applied.kind === 'replied') callbacks.onReply(message, applied.reply);
    if (applied.kind === 'blocked') callbacks.onDefer(message.id);
    return COMPLETED;
  }

  callbacks.onSend(message);
  const result = await dependencies.functionsClient.parseMessage(request, { uid: user.uid, signal });
  if (result.isOk) return reportOutcome(await applyParseResult(session, queued, result.response));

  switch (result.failure) {
    case 'invalidResponse':
      return reportOutcome(await applyParseResult(session, queued, createUnclearResponse('notUnderstood', 'fallback')));
    case 'timeout':
      return callbacks.isLive(message.id)
        ? reportOutcome(await applyTimeout(session, queued))
        : { kind: 'interrupted' };
    case 'invalidInput':
    case 'tooLarge':
      await database.write((executor) => updateQueueStatus(executor, message.id, 'failed'));
      return COMPLETED;
    case 'modelUnavailable':
      callbacks.onDefer(message.id);
      return COMPLETED;
    case 'aborted':
    case 'rateLimited':
    case 'serverError':
    case 'unauthenticated':
    case 'unreachable':
      return { kind: 'interrupted', retryAfterSeconds: result.retryAfterSeconds };
  }
}

/**
 * Sends the pending messages in order, as the user of `session`. It reads each row just before sending it, so it also
 * sends messages queued during the flush and never one that was discarded. Rejects when the database fails.
 */
export async function flushMessageQueue(session: Session, callbacks: FlushCallbacks): Promise<FlushResult> {
  let lastSequence = 0;
  while (session.dependencies.isOnline.getValue() && !session.signal.aborted) {
    const prepared = await prepareNextMessage(session, lastSequence);
    if (prepared === null) return COMPLETED;
    lastSequence = prepared.queued.queueSequence;
    if (callbacks.isDeferred(prepared.queued.message.id)) continue;

    const result = await sendMessage(session, prepared, callbacks);
    if (result.kind === 'interrupted') return result;
  }
  return { kind: 'interrupted' };
}
