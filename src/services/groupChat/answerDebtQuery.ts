import type { Executor } from '../../../db/database';
import type { ReplyDraft } from '../../../domain/chat';
import type { Language } from '../../../domain/text';
import { getTranslator } from '../../locales/i18n';
import { createNeutralReply } from '../chat/replies';
import { loadGroupSummaries } from '../groups/groupViews';
import type { Session } from '../session';
import { createDebtReply } from './debtReply';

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

  const introduction = incoming.length === 0 ? t('groupChat.debts.noCredit') : undefined;
  return createDebtReply([...incoming, ...outgoing], { introduction, language, currency });
}
