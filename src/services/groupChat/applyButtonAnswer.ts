import { findSettlement } from '../../../db/queries/settlements';
import { findSplitChoice, parseConfirmation } from '../../../domain/buttonAnswer';
import type { ChatMessage, ReplyDraft } from '../../../domain/chat';
import { createNeutralReply } from '../chat/replies';
import type { MessageContext } from '../chat/replyContext';
import { markTransferPaid } from '../groups/transfers';
import { applySplitChoice } from './answerSplitQuestion';

async function acceptTransferOffer({ session, executor, t }: MessageContext, id: string): Promise<ReplyDraft> {
  if ((await findSettlement(executor, id)) === null) return createNeutralReply(t('groupChat.repayment.outdated'));

  await markTransferPaid(session, executor, id);
  return { text: t('groupChat.repayment.accepted'), mood: 'happy', attachments: [] };
}

/** Treats a typed or spoken "yes", "no" or name as a button of `previousReply`. Returns null for any other message. */
export async function applyButtonAnswer(
  context: MessageContext,
  previousReply: ChatMessage
): Promise<ReplyDraft | null> {
  const { t } = context;
  const { text } = context.queued.message;
  const { id: messageId, attachments } = previousReply;
  const questions = attachments.filter(({ kind }) => kind === 'splitQuestion' || kind === 'transferOffer');
  if (questions.length === 0) return null;

  const question = questions.length === 1 ? questions[0] : undefined;
  const confirmation = parseConfirmation(text);
  if (question?.kind === 'splitQuestion') {
    const choice = findSplitChoice(text, question.choices);
    const location = { messageId, attachmentIndex: attachments.indexOf(question) };
    if (choice !== undefined) return applySplitChoice(context, location, question.draft, choice);
  }
  if (question?.kind === 'transferOffer') {
    if (confirmation === 'yes') return acceptTransferOffer(context, question.settlementId);
    if (confirmation === 'no') return createNeutralReply(t('groupChat.repayment.declined'));
  }
  return confirmation === null ? null : createNeutralReply(t('groupChat.questions.buttonRequired'));
}
