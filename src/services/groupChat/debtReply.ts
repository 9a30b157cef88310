import type { ReplyDraft } from '../../../domain/chat';
import type { SettlementDetail } from '../../../domain/group';
import type { Language } from '../../../domain/text';
import { formatAmount } from '../../locales/formatAmount';
import { getTransferWording, isolateName } from '../../locales/formatMembers';
import { getTranslator } from '../../locales/i18n';

/** States each open transfer on its own line under its group's name, after `introduction`, and links to the groups. */
export function createDebtReply(
  transfers: readonly SettlementDetail[],
  { introduction, language, currency }: { introduction: string; language: Language; currency: string }
): ReplyDraft {
  const t = getTranslator(language);

  function formatLine(transfer: SettlementDetail): string {
    const { direction, names } = getTransferWording(transfer, language);
    const amount = formatAmount(transfer.amount, { language, currency, trimZeros: true });
    return t(`groupChat.debts.${direction}`, { ...names, amount });
  }

  const groupNameById = new Map(transfers.map(({ groupId, groupName }) => [groupId, groupName]));
  const sections = Array.from(groupNameById, ([id, name]) => {
    const heading = t('groupChat.debts.groupHeading', { group: isolateName(name, language) });
    return [heading, ...transfers.filter(({ groupId }) => groupId === id).map(formatLine)].join('\n');
  });
  return {
    text: [introduction, ...sections].join('\n\n'),
    mood: 'neutral',
    attachments: Array.from(groupNameById.keys(), (groupId) => ({ kind: 'groupLink', groupId })),
  };
}
