import type { Executor } from '../../../db/database';
import { SELF_NAME, type ChatAction } from '../../../domain/api/parseMessage';
import type { ReplyDraft } from '../../../domain/chat';
import { includesName, isSameName } from '../../../domain/groupNames';
import { createAmount, roundAmount } from '../../../domain/money';
import type { Language } from '../../../domain/text';
import { formatNameList } from '../../locales/formatMembers';
import { getTranslator } from '../../locales/i18n';
import { createNeutralReply } from '../chat/replies';
import { loadGroupSummaries } from '../groups/groupViews';
import type { Session } from '../session';
import { createDebtReply } from './debtReply';

/**
 * Offers to mark a matching transfer paid, or states what is open. It changes no data. Returns null when the money
 * moved between the user and someone with no open transfer: that is ordinary income or an ordinary expense.
 */
export async function applyRepayment(
  session: Session,
  executor: Executor,
  { action, language }: { action: Extract<ChatAction, { kind: 'repayment' }>; language: Language }
): Promise<ReplyDraft | null> {
  const t = getTranslator(language);
  const { currency } = session.settingsStore.getState();
  const transfers = (await loadGroupSummaries(executor, currency)).flatMap(({ openTransfers }) => openTransfers);

  const amount = action.amount === null ? null : roundAmount(createAmount(action.amount), currency);
  const sameDirectionTransfers = transfers.filter(
    ({ fromMember, toMember }) =>
      isSameName(fromMember.name, action.fromName) && isSameName(toMember.name, action.toName)
  );
  const matches = sameDirectionTransfers.filter((transfer) => amount === null || transfer.amount === amount);
  if (matches.length > 0) {
    return {
      text: t('groupChat.repayment.offer'),
      mood: 'happy',
      attachments: matches.map(({ id }) => ({ kind: 'transferOffer', settlementId: id })),
    };
  }

  const otherNames = [action.fromName, action.toName].filter((name) => !isSameName(name, SELF_NAME));
  const relatedTransfers = transfers.filter(
    ({ fromMember, toMember }) => includesName(otherNames, fromMember.name) || includesName(otherNames, toMember.name)
  );
  if (relatedTransfers.length > 0) {
    const statedTransfers = sameDirectionTransfers.length > 0 ? sameDirectionTransfers : relatedTransfers;
    return createDebtReply(statedTransfers, { introduction: t('groupChat.repayment.otherAmount'), language, currency });
  }

  if (otherNames.length < 2) return null;
  return createNeutralReply(t('groupChat.repayment.noTransfer', { names: formatNameList(otherNames, language) }));
}
