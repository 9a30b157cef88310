import type { Executor } from '../../../db/database';
import { insertChatMessage } from '../../../db/queries/chatMessages';
import type { ReplyDraft } from '../../../domain/chat';
import type { Language } from '../../../domain/text';
import type { Session } from '../session';

/** Adds a reply at the end of the chat. `replyToId` is the user message that it answers, if any. */
export function appendReply(
  session: Session,
  executor: Executor,
  draft: ReplyDraft,
  language: Language,
  replyToId: string | null = null
): Promise<void> {
  return insertChatMessage(executor, {
    id: session.dependencies.createId(),
    role: 'assistant',
    text: draft.text,
    language,
    audioDurationSec: null,
    mood: draft.mood,
    attachments: draft.attachments,
    replyToId,
    openQuestion: draft.openQuestion ?? null,
    createdAt: session.dependencies.clock.getNow().toISOString(),
  });
}

export function createNeutralReply(text: string): ReplyDraft {
  return { text, mood: 'neutral', attachments: [] };
}

/** Answers a message that was not logged. `tz` is the time zone in which it was typed. */
export function createRetryReply(text: string, tz: string): ReplyDraft {
  return { text, mood: 'neutral', attachments: [{ kind: 'retry', tz }] };
}
