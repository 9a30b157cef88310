import { listGroups } from '../../../db/queries/groups';
import { findShareTransaction } from '../../../db/queries/splitExpenses';
import type { ReplyDraft } from '../../../domain/chat';
import { getMemberByName, listActiveMembers, type SplitExpense } from '../../../domain/group';
import type { SplitDraft } from '../../../domain/groupChat';
import { roundAmount } from '../../../domain/money';
import { resolveSplit, type ResolvedSplit } from '../../../domain/splitResolution';
import { isolateName } from '../../locales/formatMembers';
import { describeEntryEffect, isSpeakable, joinReplySentences } from '../chat/budgetSentences';
import { classifyEntry, renderComment } from '../chat/entryComment';
import { createNeutralReply } from '../chat/replies';
import type { ReplyContext } from '../chat/replyContext';
import { addMember } from '../groups/members';
import { createSplitExpense } from '../groups/splitExpenses';
import { createSplitQuestionReply } from './splitQuestionReply';

async function logSplit(
  { session, executor }: ReplyContext,
  draft: SplitDraft,
  { group, newNames, participantNames }: ResolvedSplit
): Promise<SplitExpense> {
  const members = listActiveMembers(group.members);
  for (const name of newNames) members.push(await addMember(session, executor, { groupId: group.id, name }));

  return createSplitExpense(session, executor, {
    groupId: group.id,
    payerMemberId: getMemberByName(members, draft.payerName).id,
    sharedBy: participantNames.map((name) => getMemberByName(members, name).id),
    amount: draft.amount,
    description: draft.description,
    categoryId: draft.categoryId,
    occurredAt: draft.occurredAt,
    localDate: draft.localDate,
    excluded: draft.excluded,
    messageId: draft.messageId,
  });
}

/** The mood and the comment follow the user's share, as for any other expense. */
async function confirmSplit(context: ReplyContext, expense: SplitExpense, groupName: string): Promise<ReplyDraft> {
  const { executor, language, t, formatMoney } = context;
  const values = { group: isolateName(groupName, language), amount: formatMoney(expense.amount) };
  const attachments: ReplyDraft['attachments'] = [{ kind: 'splitExpense', splitExpenseId: expense.id }];
  const transaction = await findShareTransaction(executor, expense.id);
  if (transaction === null) return { text: t('groupChat.loggedWithoutShare', values), mood: 'happy', attachments };

  const loggedShare = await classifyEntry(context, transaction);
  const comment = await renderComment(context, loggedShare);
  const commentedText = `${comment} ${t('groupChat.shareExplanation', values)}`;
  const confirmation = isSpeakable(commentedText)
    ? commentedText
    : t('groupChat.loggedWithShare', { ...values, share: formatMoney(transaction.amount) });
  const text = joinReplySentences([confirmation, await describeEntryEffect(context, transaction)]);
  return { text, mood: loggedShare.mood, attachments };
}

/** Logs the split, asks the next question about it, or refuses it. Only logging changes any data. */
export async function processSplitDraft(context: ReplyContext, draft: SplitDraft): Promise<ReplyDraft> {
  const { session, executor, language, t } = context;
  const { currency } = session.settingsStore.getState();
  if (roundAmount(draft.amount, currency) === 0) return createNeutralReply(t('groupChat.refusals.amountTooSmall'));

  const groups = await listGroups(executor);
  const resolution = resolveSplit(draft, groups);
  switch (resolution.kind) {
    case 'resolved':
      return confirmSplit(context, await logSplit(context, draft, resolution), resolution.group.name);
    case 'invalidName':
      return createNeutralReply(t('groupChat.refusals.invalidName'));
    case 'noParticipants':
      return createNeutralReply(
        t('groupChat.refusals.noParticipants', { group: isolateName(resolution.group.name, language) })
      );
    default:
      return createSplitQuestionReply(context, { question: resolution, draft, groups });
  }
}
