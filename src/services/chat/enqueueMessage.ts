import { insertChatMessage, listChatHistory } from '../../../db/queries/chatMessages';
import { insertQueuedMessage } from '../../../db/queries/queuedMessages';
import { findMessageTextError } from '../../../domain/messageText';
import { detectLanguage } from '../../../domain/text';
import type { Session } from '../session';

export interface OutgoingMessage {
  text: string;
  /** Set when `text` is the transcript of a recording. */
  audioDurationSec?: number;
  /** When the user spoke the message. Defaults to now. */
  sentAt?: Date;
}

/**
 * Commits the message and its queue row in one transaction, online or not, and returns the message's id.
 * A transcript over the length limit is stored too: the server's refusal marks it failed, and its text stays visible.
 */
export async function enqueueMessage(session: Session, outgoing: OutgoingMessage): Promise<string> {
  const { text, audioDurationSec, sentAt } = outgoing;
  if (findMessageTextError(text) === 'empty') throw new RangeError('text must hold at least 1 visible character');

  const { clock, createId } = session.dependencies;
  const id = createId();
  const nowIso = (sentAt ?? clock.getNow()).toISOString();
  const tz = clock.getTimeZone();

  await session.database.write(async (executor) => {
    // Text without words, such as "45", continues in the language of the conversation.
    const [previousRow] = await listChatHistory(executor, 1);
    const fallbackLanguage = previousRow?.message.language ?? session.settingsStore.getState().language;
    await insertChatMessage(executor, {
      id,
      role: 'user',
      text: text.trim(),
      language: detectLanguage(text, fallbackLanguage),
      audioDurationSec: audioDurationSec ?? null,
      mood: 'neutral',
      attachments: [],
      replyToId: null,
      openQuestion: null,
      createdAt: nowIso,
    });
    await insertQueuedMessage(executor, { messageId: id, nowIso, tz });
  });
  return id;
}
