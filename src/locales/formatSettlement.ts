import type { Member, SettlementDetail } from '../../domain/group';
import type { GroupOverview } from '../../domain/groupOverview';
import type { Amount } from '../../domain/money';
import type { Language } from '../../domain/text';
import { formatAmount } from './formatAmount';
import { getTransferWording, isolateName } from './formatMembers';
import { getTranslator } from './i18n';

/** Returns the settlement as plain text for the other members. The user is its sender, so is "Me" and not "You". */
export function formatSettlement(group: GroupOverview, language: Language, currency: string): string {
  const t = getTranslator(language);

  function formatMoney(amount: Amount): string {
    return formatAmount(amount, { language, currency });
  }

  function formatName(member: Member): string {
    return member.isMe ? t('groups.share.self') : isolateName(member.name, language);
  }

  function formatTransferLine(transfer: SettlementDetail): string {
    const { direction, names } = getTransferWording(transfer, language);
    return t(`groups.share.transferLine.${direction}`, { ...names, amount: formatMoney(transfer.amount) });
  }

  const openLines = group.openTransfers.map(formatTransferLine);
  const paidLines = group.transfers.filter(({ status }) => status === 'paid').map(formatTransferLine);
  const breakdownLines = group.breakdowns
    .filter(({ paid, share }) => paid > 0 || share > 0)
    .map(({ member, paid, share }) =>
      t('groups.share.breakdownLine', { name: formatName(member), paid: formatMoney(paid), share: formatMoney(share) })
    );

  const sections = [
    [t('groups.share.heading', { group: isolateName(group.name, language), amount: formatMoney(group.totalSpent) })],
    openLines.length > 0 ? [t('groups.share.openHeading'), ...openLines] : [t('groups.share.settled')],
    paidLines.length > 0 ? [t('groups.share.paidHeading'), ...paidLines] : [],
    breakdownLines.length > 0 ? [t('groups.share.breakdownHeading'), ...breakdownLines] : [],
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
