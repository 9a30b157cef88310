import { findChatMessage, insertChatMessage, listChatHistory } from '../../../db/queries/chatMessages';
import { insertQueuedMessage } from '../../../db/queries/queuedMessages';
import { findMessageTextError } from '../../../domain/messageText';
import { detectLanguage } from '../../../domain/text';
import type { Clip } from '../../../domain/voice/voiceState';
import type { Session } from '../session';
import { getClipStore } from '../voice/clipStore';
import { createOrderReply, findTranscriptNotice, findTypedMessageNotice } from '../voice/orderNotice';
import { appendReply } from './replies';

export interface OutgoingMessage {
  text: string;
  /** Set when `text` is the transcript of a recording. */
  audioDurationSec?: number;
  /** When the user spoke the message. Defaults to now. */
  sentAt?: Date;
  /** The source of the transcript. The message takes its id and time zone, and a repeated id commits nothing. */
  clip?: Clip;
}

/**
 * Commits the message and its queue row in one transaction, online or not, and returns the message's id.
 * A transcript over the length limit is stored too: the server's refusal marks it failed, and its text stays visible.
 */
export async function enqueueMessage(session: Session, outgoing: OutgoingMessage): Promise<string> {
  const { text, audioDurationSec, sentAt, clip } = outgoing;
  if (findMessageTextError(text) === 'empty') throw new RangeError('text must hold at least 1 visible character');

  const { clock, createId } = session.dependencies;
  const id = clip?.id ?? createId();
  const nowIso = (sentAt ?? clock.getNow()).toISOString();
  const tz = clip?.tz ?? clock.getTimeZone();
  const storedClips = await getClipStore(session).listClips();

  await session.database.write(async (executor) => {
    if (clip !== undefined && (await findChatMessage(executor, id)) !== null) return;

    // Text without words, such as "45", continues in the language of the conversation.
    const [previousRow] = await listChatHistory(executor, 1);
    const fallbackLanguage = previousRow?.message.language ?? session.settingsStore.getState().language;
    const language = detectLanguage(text, fallbackLanguage);

    const notice = await (clip
      ? findTranscriptNotice(executor, clip)
      : findTypedMessageNotice(executor, storedClips.at(-1)));
    if (notice !== null) await appendReply(session, executor, createOrderReply(notice, language, nowIso), language);

    await insertChatMessage(executor, {
      id,
      role: 'user',
      text: text.trim(),
      language,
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
