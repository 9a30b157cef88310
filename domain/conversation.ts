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
  /** An ISO instant in UTC. */
  repliedAt: string;
}

/** No money moved in these cases, so no answer can complete an entry. */
const UNANSWERABLE_REASONS: readonly UnclearReason[] = ['plan', 'negation'];
const WORD_SEPARATOR = /[\s,،.:()-]+/;
const ARTICLE_OR_PLURAL = /^ال|'?s$/;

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

/** A message that was not understood counts only when it has a number. */
export function mayBePayment({ reason, text }: OpenQuestion): boolean {
  return reason !== 'notUnderstood' || /\d/.test(normalizeText(text));
}

/**
 * Returns the attachments that "undo" or "make that 25" can refer to, the last one first. The list ends at an unlogged
 * message, because the user may mean that message.
 */
export function listCorrectionTargets(rankedReplies: readonly SequencedReply[]): CorrectionTarget[] {
  const targets: CorrectionTarget[] = [];
  for (const { reply, turnSequence } of rankedReplies) {
    if (reply.openQuestion !== null && mayBePayment(reply.openQuestion)) break;
    const replyTargets = reply.attachments.map((attachment, attachmentIndex) => ({
      messageId: reply.id,
      attachmentIndex,
      attachment,
      turnSequence,
      repliedAt: reply.createdAt,
    }));
    targets.push(...replyTargets.filter(({ attachment }) => isAboutOwnMessage(attachment)).reverse());
  }
  return targets;
}

function listWordStems(text: string): string[] {
  const words = normalizeText(text).split(WORD_SEPARATOR);
  return words.map((word) => word.replace(ARTICLE_OR_PLURAL, ''));
}

/** Whether `note` has every word of `itemName`: "uber" matches "Uber home", and "القهوة" matches "قهوة". */
export function matchesNote(itemName: string, note: string): boolean {
  const noteStems = listWordStems(note);
  return listWordStems(itemName).every((stem) => noteStems.includes(stem));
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

export function isRepayment(response: ParseResponse): boolean {
  return response.intent === 'chat' && response.action.kind === 'repayment';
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
