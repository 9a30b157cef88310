import type { Executor } from '../../../db/database';
import { findChatMessage, listChatHistory } from '../../../db/queries/chatMessages';
import type { ChatMessage, ReplyDraft } from '../../../domain/chat';
import { findAnswerableQuestion, mayBePayment } from '../../../domain/conversation';
import type { Language } from '../../../domain/text';
import { isClipInOrder, isClipLatestInput, isLastCardOlderThanClip } from '../../../domain/voice/messageOrder';
import type { Clip } from '../../../domain/voice/voiceState';
import { getTranslator } from '../../locales/i18n';
import { createNeutralReply } from '../chat/replies';

const MAX_MESSAGE_LOOKBACK = 20;

/** Why a new message does not follow the message above it in the chat. */
export type OrderNotice = 'unsentClip' | 'lateClip';

async function listRecentMessages(executor: Executor): Promise<ChatMessage[]> {
  const rows = await listChatHistory(executor, MAX_MESSAGE_LOOKBACK);
  return rows.map(({ message }) => message);
}

/** Returns the last message if it asks about a payment. It already stops corrections, and a notice would close it. */
function findLastQuestion([lastMessage]: readonly ChatMessage[]): ChatMessage | null {
  const question = findAnswerableQuestion(lastMessage);
  return lastMessage !== undefined && question !== null && mayBePayment(question) ? lastMessage : null;
}

/** `lastClip` is the newest clip in the clip store. */
export async function findTypedMessageNotice(
  executor: Executor,
  lastClip: Clip | undefined
): Promise<OrderNotice | null> {
  if (lastClip === undefined || (await findChatMessage(executor, lastClip.id)) !== null) return null;
  const messages = await listRecentMessages(executor);
  if (findLastQuestion(messages) !== null) return null;
  return isClipLatestInput(lastClip, messages) || isLastCardOlderThanClip(lastClip, messages) ? 'unsentClip' : null;
}

export async function findTranscriptNotice(executor: Executor, clip: Clip): Promise<OrderNotice | null> {
  const messages = await listRecentMessages(executor);
  const question = findLastQuestion(messages);
  const mayAnswerQuestion = question !== null && question.createdAt <= clip.recordedAt;
  return mayAnswerQuestion || isClipInOrder(clip, messages) ? null : 'lateClip';
}

/** Corrections, undo and short answers do not reach past a reply whose `openQuestion.reason` is `notLogged`. */
export function createOrderReply(notice: OrderNotice, language: Language, nowIso: string): ReplyDraft {
  const text = getTranslator(language)(`voice.order.${notice}`);
  return { ...createNeutralReply(text), openQuestion: { text, nowIso, reason: 'notLogged' } };
}
