import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RowCounts } from '../../../domain/backup/summary';
import { SPACING } from '../../theme/tokens';
import { FittedText } from '../ui/FittedText';
import { Text } from '../ui/Text';

const COUNT_NAMES = ['transactionCount', 'messageCount', 'groupCount'] as const;

export function RowCountTiles({ counts }: { counts: RowCounts }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {COUNT_NAMES.map((name) => {
        const label = t(`data.counts.${name}`);
        return (
          <View key={name} accessible accessibilityLabel={`${label}: ${counts[name]}`} style={styles.tile}>
            <FittedText variant="heading" align="center">
              {counts[name].toLocaleString('en-US')}
            </FittedText>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  tile: { flex: 1 },
});
