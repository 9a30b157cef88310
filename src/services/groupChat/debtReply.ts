import type { ReplyDraft } from '../../../domain/chat';
import type { SettlementDetail } from '../../../domain/group';
import type { Language } from '../../../domain/text';
import { formatAmount } from '../../locales/formatAmount';
import { getTransferWording, isolateName } from '../../locales/formatMembers';
import { getTranslator } from '../../locales/i18n';

/** States each open transfer on its own line, after `introduction`, and links to their groups. */
export function createDebtReply(
  transfers: readonly SettlementDetail[],
  { introduction, language, currency }: { introduction: string; language: Language; currency: string }
): ReplyDraft {
  const lines = transfers.map((transfer) => {
    const { direction, names } = getTransferWording(transfer, language);
    return getTranslator(language)(`groupChat.debts.${direction}`, {
      ...names,
      amount: formatAmount(transfer.amount, { language, currency, trimZeros: true }),
      group: isolateName(transfer.groupName, language),
    });
  });
  const groupIds = new Set(transfers.map(({ groupId }) => groupId));
  return {
    text: [introduction, ...lines].join('\n'),
    mood: 'neutral',
    attachments: Array.from(groupIds, (groupId) => ({ kind: 'groupLink', groupId })),
  };
}
