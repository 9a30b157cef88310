import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '../../../domain/calendar';
import type { SettlementDetail } from '../../../domain/group';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTransfer } from '../../locales/formatMembers';
import { SPACING } from '../../theme/tokens';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { MemberAvatar } from './MemberAvatar';
import { TransferAction } from './TransferAction';
import { useRowWidthClass } from '../ui/useRowWidthClass';

interface TransferRowProps {
  transfer: SettlementDetail;
  /** False for a parent that is narrower than the screen's content. */
  hasAvatar?: boolean;
}

/** A narrow row omits the avatar, and a minimal one also moves the action under the title. */
export function TransferRow({ transfer, hasAvatar = true }: TransferRowProps): ReactNode {
  const { language, formatAmount, formatRelativeDay } = useFormatters();
  const widthClass = useRowWidthClass();
  const amountText = formatAmount(transfer.amount);
  const paidDate = transfer.paidAt === null ? null : toLocalDate(new Date(transfer.paidAt));
  const isStacked = widthClass === 'minimal';
  const title = <Text variant="label">{formatTransfer(transfer, language)}</Text>;

  return (
    <View style={styles.container}>
      {isStacked && title}
      <View style={[styles.row, isStacked && styles.wrappingRow]}>
        {hasAvatar && widthClass === 'regular' && <MemberAvatar member={transfer.fromMember} />}
        <View style={!isStacked && styles.fill}>
          {!isStacked && title}
          <Text variant="caption" color="textSecondary">
            {paidDate === null ? amountText : `${amountText} · ${formatRelativeDay(paidDate)}`}
          </Text>
        </View>
        <TransferAction transfer={transfer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: LIST_ROW_INSET, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fill: { flex: 1 },
});
