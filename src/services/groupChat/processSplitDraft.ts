import type { Executor } from '../../../db/database';
import { listGroups } from '../../../db/queries/groups';
import { findShareTransaction } from '../../../db/queries/splitExpenses';
import type { ReplyDraft } from '../../../domain/chat';
import { getMemberByName, listActiveMembers } from '../../../domain/group';
import type { SplitDraft } from '../../../domain/groupChat';
import { roundAmount } from '../../../domain/money';
import { resolveSplit, type ResolvedSplit } from '../../../domain/splitResolution';
import type { Language } from '../../../domain/text';
import { formatAmount } from '../../locales/formatAmount';
import { isolateName } from '../../locales/formatMembers';
import { getTranslator } from '../../locales/i18n';
import { createNeutralReply } from '../chat/replies';
import { addMember } from '../groups/members';
import { createSplitExpense } from '../groups/splitExpenses';
import type { Session } from '../session';
import { createSplitQuestionReply } from './splitQuestionReply';

async function logSplit(
  session: Session,
  executor: Executor,
  { draft, split, language }: { draft: SplitDraft; split: ResolvedSplit; language: Language }
): Promise<ReplyDraft> {
  const groupId = split.group.id;
  const members = listActiveMembers(split.group.members);
  for (const name of split.newNames) members.push(await addMember(session, executor, { groupId, name }));

  const expense = await createSplitExpense(session, executor, {
    groupId,
    payerMemberId: getMemberByName(members, draft.payerName).id,
    sharedBy: split.participantNames.map((name) => getMemberByName(members, name).id),
    amount: draft.amount,
    description: draft.description,
    categoryId: draft.categoryId,
    occurredAt: draft.occurredAt,
    localDate: draft.localDate,
    excluded: draft.excluded,
    messageId: draft.messageId,
  });

  const t = getTranslator(language);
  const format = { language, currency: expense.currency, trimZeros: true };
  const group = isolateName(split.group.name, language);
  const share = await findShareTransaction(executor, expense.id);
  return {
    text:
      share === null
        ? t('groupChat.loggedWithoutShare', { group, amount: formatAmount(expense.amount, format) })
        : t('groupChat.loggedWithShare', { group, share: formatAmount(share.amount, format) }),
    mood: 'happy',
    attachments: [{ kind: 'splitExpense', splitExpenseId: expense.id }],
  };
}

/** Logs the split, asks the next question about it, or refuses it. Only logging changes any data. */
export async function processSplitDraft(
  session: Session,
  executor: Executor,
  { draft, language }: { draft: SplitDraft; language: Language }
): Promise<ReplyDraft> {
  const t = getTranslator(language);
  const { currency } = session.settingsStore.getState();
  if (roundAmount(draft.amount, currency) === 0) return createNeutralReply(t('groupChat.refusals.amountTooSmall'));

  const groups = await listGroups(executor);
  const resolution = resolveSplit(draft, groups);
  switch (resolution.kind) {
    case 'resolved':
      return logSplit(session, executor, { draft, split: resolution, language });
    case 'invalidName':
      return createNeutralReply(t('groupChat.refusals.invalidName'));
    case 'noParticipants':
      return createNeutralReply(
        t('groupChat.refusals.noParticipants', { group: isolateName(resolution.group.name, language) })
      );
    default:
      return createSplitQuestionReply(resolution, draft, {
        language,
        currency,
        groupNames: groups.map(({ name }) => name),
      });
  }
}
