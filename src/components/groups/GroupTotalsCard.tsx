import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumSelfBalances, type GroupSummary } from '../../../domain/groupOverview';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Text } from '../ui/Text';
import { BALANCE_COLORS } from './balanceStatus';

/** What the user is owed and owes across all groups. */
export function GroupTotalsCard({ groups }: { groups: readonly GroupSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const totals = sumSelfBalances(groups);

  return (
    <Card style={styles.card}>
      {(['credit', 'debt'] as const).map((status) => (
        <View key={status} accessible style={[styles.column, status === 'debt' && styles.secondColumn]}>
          <Text variant="caption" color="textSecondary">
            {t(`groups.balance.${status}`)}
          </Text>
          <FittedText variant="title" color={BALANCE_COLORS[totals[status] === 0 ? 'settled' : status]}>
            {formatAmount(totals[status], { trimZeros: totals[status] === 0 })}
          </FittedText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 0 },
  column: { flex: 1, paddingHorizontal: SPACING.lg },
  secondColumn: { borderStartWidth: 1, borderColor: colors.border },
}));
