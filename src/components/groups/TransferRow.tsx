import type { ReactNode } from 'react';

import { toLocalDate } from '../../../domain/calendar';
import type { SettlementDetail } from '../../../domain/group';
import type { Language } from '../../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTransfer } from '../../locales/formatMembers';
import { ListRow } from '../ui/ListRow';
import { MemberAvatar } from './MemberAvatar';

interface TransferRowProps {
  transfer: SettlementDetail;
  language: Language;
  trailing?: ReactNode;
}

export function TransferRow({ transfer, language, trailing }: TransferRowProps): ReactNode {
  const { formatAmount, formatRelativeDay } = useFormatters(language);
  const amountText = formatAmount(transfer.amount);
  const paidDate = transfer.paidAt === null ? null : toLocalDate(new Date(transfer.paidAt));

  return (
    <ListRow
      leading={<MemberAvatar member={transfer.fromMember} language={language} />}
      title={formatTransfer(transfer, language)}
      subtitle={paidDate === null ? amountText : `${amountText} · ${formatRelativeDay(paidDate)}`}
      trailing={trailing}
    />
  );
}
