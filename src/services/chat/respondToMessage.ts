import dayjs from 'dayjs';

import {
  listEntries,
  SELF_NAME,
  type ChatAction,
  type ParseResponse,
  type UnclearReason,
} from '../../../domain/api/parseMessage';
import { toInstant, toLocalTime } from '../../../domain/calendar';
import { OTHER_CATEGORY_ID } from '../../../domain/category';
import type { ReplyDraft } from '../../../domain/chat';
import { createOpenQuestion, isUnloggedPayment } from '../../../domain/conversation';
import { listDraftNames, type SplitDraft } from '../../../domain/groupChat';
import { includesName } from '../../../domain/groupNames';
import { createAmount, roundAmount } from '../../../domain/money';
import { isolateName } from '../../locales/formatMembers';
import { answerDebtQuery } from '../groupChat/answerDebtQuery';
import { applyButtonAnswer } from '../groupChat/applyButtonAnswer';
import { applyRepayment } from '../groupChat/applyRepayment';
import { answerBudgetQuery, answerSavingsQuery, answerTotalQuery } from './answerQuery';
import { formatClarification } from './clarification';
import type { ConversationState } from './conversationState';
import { applyCorrection, applyUndo } from './correctEntry';
import { findCorrectionTarget } from './correctionTarget';
import { logEntries } from './logEntries';
import { createNeutralReply } from './replies';
import type { MessageContext } from './replyContext';

function askForClarification(
  context: MessageContext,
  state: ConversationState,
  reason: UnclearReason,
  note = ''
): ReplyDraft {
  const { queued } = context;
  const text = formatClarification(context, reason, note);
  const unclear = { text: queued.message.text, nowIso: queued.nowIso, reason, note };
  return { ...createNeutralReply(text), openQuestion: createOpenQuestion(unclear, state.openQuestion) };
}

/** A following "make that 50" then means this message, and leaves the entry before it unchanged. */
function markAsNotLogged({ queued: { message, nowIso } }: MessageContext, reply: ReplyDraft): ReplyDraft {
  return { ...reply, openQuestion: { text: message.text, nowIso, reason: 'notLogged' } };
}

/** An empty `sharedByNames` means everyone. */
function mayIncludePerson(draft: SplitDraft, name: string): boolean {
  return draft.sharedByNames.length === 0 || includesName(listDraftNames(draft), name);
}

/** Without an open transfer between the two people, a repayment is ordinary income or an ordinary expense. */
async function respondToRepayment(
  context: MessageContext,
  state: ConversationState,
  action: Extract<ChatAction, { kind: 'repayment' }>
): Promise<ReplyDraft> {
  const { session, executor, language, queued } = context;
  const groupReply = await applyRepayment(session, executor, { action, language });
  if (groupReply !== null) return groupReply;

  const isIncome = action.toName === SELF_NAME;
  const otherName = isIncome ? action.fromName : action.toName;
  if (state.openSplitDrafts.some((draft) => mayIncludePerson(draft, otherName))) {
    return createNeutralReply(context.t('chat.reply.splitUnanswered'));
  }
  if (action.amount === null) return askForClarification(context, state, 'missingAmount');

  const sentAt = new Date(queued.nowIso);
  return logEntries(context, [
    {
      intent: isIncome ? 'income' : 'expense',
      amount: action.amount,
      category: OTHER_CATEGORY_ID,
      occurredAt: dayjs(action.date ? toInstant(action.date, toLocalTime(sentAt)) : sentAt).format(),
      note: otherName,
      excluded: false,
    },
  ]);
}

async function respondToEntryChange(
  context: MessageContext,
  state: ConversationState,
  action: Extract<ChatAction, { kind: 'undo' | 'correction' }>
): Promise<ReplyDraft> {
  const { t } = context;
  const isUndo = action.kind === 'undo';
  const target = await findCorrectionTarget(context, state.correctionTargets, action.note);
  const reply = target && (await (isUndo ? applyUndo(context, target) : applyCorrection(context, target, action)));
  if (reply !== null) return reply;

  if (action.note)
    return createNeutralReply(t('chat.reply.entryNotFound', { item: isolateName(action.note, context.language) }));
  return createNeutralReply(t(isUndo ? 'chat.reply.nothingToUndo' : 'chat.reply.nothingToCorrect'));
}

async function respondToAction(
  context: MessageContext,
  state: ConversationState,
  action: ChatAction
): Promise<ReplyDraft> {
  const { session, executor, language, t } = context;
  switch (action.kind) {
    case 'undo':
    case 'correction':
      return respondToEntryChange(context, state, action);
    case 'remainingQuery':
    case 'affordabilityQuery':
      return answerBudgetQuery(context, action);
    case 'totalQuery':
      return answerTotalQuery(context, action);
    case 'savingsQuery':
      return answerSavingsQuery(context, action);
    case 'budgetChange':
      return markAsNotLogged(context, createNeutralReply(t('chat.reply.budgetChange')));
    case 'debtQuery':
      return answerDebtQuery(session, executor, language);
    case 'repayment':
      return respondToRepayment(context, state, action);
    case 'smallTalk':
      return createNeutralReply(t(`chat.reply.${action.topic}`));
  }
}

/** The response schema accepts any positive number, but the ledger cannot hold one that rounds to 0. */
function hasZeroAmount(response: ParseResponse, currency: string): boolean {
  const sources = response.intent === 'chat' ? [response.action] : listEntries(response);
  return sources.some(
    (source) => 'amount' in source && source.amount !== null && roundAmount(createAmount(source.amount), currency) === 0
  );
}

async function applyResponse(
  context: MessageContext,
  state: ConversationState,
  response: ParseResponse
): Promise<ReplyDraft> {
  const buttonReply = state.previousReply && (await applyButtonAnswer(context, state.previousReply));
  if (buttonReply !== null) return buttonReply;

  if (response.intent === 'unclear') return askForClarification(context, state, response.unclearReason, response.note);
  if (hasZeroAmount(response, context.session.settingsStore.getState().currency)) {
    return askForClarification(context, state, 'amountNotPositive', response.note);
  }
  if (response.intent === 'chat') return respondToAction(context, state, response.action);
  return logEntries(context, listEntries(response));
}

/** Makes the changes that the response asks for, and returns the reply. */
export async function respondToMessage(
  context: MessageContext,
  state: ConversationState,
  response: ParseResponse
): Promise<ReplyDraft> {
  const reply = await applyResponse(context, state, response);
  return reply.openQuestion === undefined && isUnloggedPayment(response, reply)
    ? markAsNotLogged(context, reply)
    : reply;
}
