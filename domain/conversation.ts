import type { ParseResponse, UnclearReason } from './api/parseMessage';
import { OTHER_CATEGORY_ID } from './category';
import type { AttachmentLocation, ChatAttachment, ChatMessage, OpenQuestion, ReplyDraft } from './chat';
import { normalizeText } from './text';

export interface SequencedReply {
  reply: ChatMessage;
  /** The sequence of the user message that `reply` answers, or its own sequence when it answers a button. */
  turnSequence: number;
}

export interface CorrectionTarget extends AttachmentLocation {
  attachment: ChatAttachment;
  turnSequence: number;
}

/** No money moved in these cases, so no answer can complete an entry. */
const UNANSWERABLE_REASONS: readonly UnclearReason[] = ['plan', 'negation'];

/**
 * Orders `replies` (newest first) by how likely the message at `messageSequence` refers to them. A reply written after
 * that message was typed counts only when it belongs to a later turn than the last reply that the user could see.
 */
export function rankReplies(replies: readonly SequencedReply[], messageSequence: number): SequencedReply[] {
  const visibleReplies = replies.filter(({ reply }) => reply.sequence < messageSequence);
  const lastVisibleTurn = visibleReplies[0]?.turnSequence ?? 0;
  const lateReplies = replies
    .filter(({ reply, turnSequence }) => reply.sequence > messageSequence && turnSequence > lastVisibleTurn)
    .sort((first, second) => second.turnSequence - first.turnSequence);
  return [...lateReplies, ...visibleReplies];
}

/** A link to a group accompanies an answer. Every other attachment stands for the message that its reply answers. */
function isAboutOwnMessage(attachment: ChatAttachment): boolean {
  return attachment.kind !== 'groupLink';
}

/**
 * Returns the last attachment of the conversation, which "undo" or "make that 25" refers to. Returns null when an
 * unlogged message came after it, because the user then means that message.
 */
export function findCorrectionTarget(rankedReplies: readonly SequencedReply[]): CorrectionTarget | null {
  for (const { reply, turnSequence } of rankedReplies) {
    if (reply.openQuestion !== null && reply.openQuestion.reason !== 'notUnderstood') return null;
    const attachmentIndex = reply.attachments.length - 1;
    const attachment = reply.attachments[attachmentIndex];
    if (attachment !== undefined && isAboutOwnMessage(attachment)) {
      return { messageId: reply.id, attachmentIndex, attachment, turnSequence };
    }
  }
  return null;
}

/** Whether the message is about a payment that its reply has no card for, such as a plan or a refused split. */
export function isUnloggedPayment(response: ParseResponse, reply: ReplyDraft): boolean {
  if (reply.attachments.some(isAboutOwnMessage)) return false;
  if (response.intent === 'unclear') return response.unclearReason === 'plan';
  return response.intent !== 'chat' || ['repayment', 'affordabilityQuery'].includes(response.action.kind);
}

export function findAnswerableQuestion(reply: ChatMessage | undefined): OpenQuestion | null {
  const question = reply?.openQuestion ?? null;
  return question?.reason === 'notLogged' ? null : question;
}

export function isCorrection(response: ParseResponse): boolean {
  return response.intent === 'chat' && (response.action.kind === 'undo' || response.action.kind === 'correction');
}

/** A message that names no item, such as "45", may be the answer to a question about the message before it. */
export function isShortAnswer(response: ParseResponse): boolean {
  if (response.intent === 'chat' || response.note !== '') return false;
  return response.intent === 'unclear' || response.category === OTHER_CATEGORY_ID;
}

/** An unclear answer names no item of its own, so the question stays about the message that did. */
export function createOpenQuestion(
  unclear: OpenQuestion & { reason: UnclearReason; note: string },
  previousQuestion: OpenQuestion | null
): OpenQuestion | undefined {
  const { text, nowIso, reason, note } = unclear;
  if (UNANSWERABLE_REASONS.includes(reason)) return undefined;

  const namesItem = note !== '' && normalizeText(text).includes(normalizeText(note));
  const isAnswer = previousQuestion !== null && previousQuestion.reason !== 'notUnderstood' && !namesItem;
  return isAnswer ? previousQuestion : { text, nowIso, reason };
}
