import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GroupOverview } from '../../../domain/groupOverview';
import { SPACING } from '../../theme/tokens';
import { HeroAmount } from '../common/HeroAmount';
import { Card } from '../ui/Card';
import { Mascot } from '../ui/Mascot';
import { Text } from '../ui/Text';
import { BALANCE_COLORS, getBalanceStatus } from './balanceStatus';

export function GroupBalanceCard({ group }: { group: GroupOverview }): ReactNode {
  const { t } = useTranslation();
  const status = getBalanceStatus(group.selfBalance);
  const transferCount = group.openTransfers.length;
  const isGroupSettled = transferCount === 0 && group.expenses.length > 0;

  return (
    <Card variant="raised" accessible style={styles.card}>
      <View style={styles.figures}>
        <Text variant="caption" color="textSecondary">
          {t(`groups.balance.${status === 'settled' ? 'allSettled' : status}`)}
        </Text>
        <HeroAmount
          amount={Math.abs(group.selfBalance)}
          color={status === 'settled' ? 'text' : BALANCE_COLORS[status]}
        />
        <Text variant="caption" color="textSecondary">
          {transferCount === 0
            ? t('groups.detail.everyoneSettled')
            : t('groups.detail.transfersLeft', { count: transferCount })}
        </Text>
      </View>
      {isGroupSettled && <Mascot mood="celebrate" size={72} isAnimated />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  figures: { flex: 1 },
});
