import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { toLocalDate } from '../../../domain/calendar';
import type { SettlementDetail } from '../../../domain/group';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTransfer } from '../../locales/formatMembers';
import { ListRow } from '../ui/ListRow';
import { MemberAvatar } from './MemberAvatar';

/** Below this window width, at the default text size, the text needs the avatar's space beside a button. */
const MIN_WIDTH_WITH_AVATAR = 360;

interface TransferRowProps {
  transfer: SettlementDetail;
  trailing?: ReactNode;
}

export function TransferRow({ transfer, trailing }: TransferRowProps): ReactNode {
  const { language, formatAmount, formatRelativeDay } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = trailing === undefined || width >= MIN_WIDTH_WITH_AVATAR * fontScale;
  const amountText = formatAmount(transfer.amount, { symbol: 'short' });
  const paidDate = transfer.paidAt === null ? null : toLocalDate(new Date(transfer.paidAt));

  // An empty `leading` keeps the row's medium title weight.
  return (
    <ListRow
      leading={hasAvatar ? <MemberAvatar member={transfer.fromMember} /> : <></>}
      title={formatTransfer(transfer, language)}
      subtitle={paidDate === null ? amountText : `${amountText} · ${formatRelativeDay(paidDate)}`}
      trailing={trailing}
    />
  );
}
