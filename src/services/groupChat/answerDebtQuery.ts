import type { Executor } from '../../../db/database';
import type { ReplyDraft } from '../../../domain/chat';
import type { SettlementDetail } from '../../../domain/group';
import { sumAmounts } from '../../../domain/money';
import type { Language } from '../../../domain/text';
import { formatAmount } from '../../locales/formatAmount';
import { getTranslator } from '../../locales/i18n';
import { createNeutralReply } from '../chat/replies';
import { loadGroupSummaries } from '../groups/groupViews';
import type { Session } from '../session';
import { createDebtReply } from './debtReply';

function selectSummary(incomingCount: number, outgoingCount: number): 'noCredit' | 'noDebt' | 'both' {
  if (incomingCount === 0) return 'noCredit';
  return outgoingCount === 0 ? 'noDebt' : 'both';
}

/** Lists the open transfers to the user, then those from the user. */
export async function answerDebtQuery(session: Session, executor: Executor, language: Language): Promise<ReplyDraft> {
  const t = getTranslator(language);
  const { currency } = session.settingsStore.getState();
  const groups = await loadGroupSummaries(executor, currency);
  if (groups.length === 0) return createNeutralReply(t('groupChat.debts.noGroups'));

  const transfers = groups.flatMap(({ openTransfers }) => openTransfers);
  const incoming = transfers.filter(({ toMember }) => toMember.isMe);
  const outgoing = transfers.filter(({ fromMember }) => fromMember.isMe);
  if (incoming.length + outgoing.length === 0) return createNeutralReply(t('groupChat.debts.none'));

  function formatTotal(subset: readonly SettlementDetail[]): string {
    return formatAmount(sumAmounts(subset.map(({ amount }) => amount)), { language, currency, trimZeros: true });
  }

  const totals = { credit: formatTotal(incoming), debt: formatTotal(outgoing) };
  const introduction = t(`groupChat.debts.summary.${selectSummary(incoming.length, outgoing.length)}`, totals);
  return createDebtReply([...incoming, ...outgoing], { introduction, language, currency });
}
