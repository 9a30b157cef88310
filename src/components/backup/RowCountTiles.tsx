import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RowCounts } from '../../../domain/backup/summary';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { FittedText } from '../ui/FittedText';

const COUNT_NAMES = ['transactionCount', 'messageCount', 'groupCount'] as const;

export function RowCountTiles({ counts }: { counts: RowCounts }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tiles = COUNT_NAMES.map((name) => ({ label: t(`data.counts.${name}`), count: counts[name] }));
  const labels = tiles.map(({ label }) => label);

  return (
    <View style={styles.row}>
      {tiles.map(({ label, count }, index) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${count}`}
          style={[styles.tile, index > 0 && styles.divided]}
        >
          <FittedText variant="heading" align="center">
            {count.toLocaleString('en-US')}
          </FittedText>
          <FittedText variant="caption" color="textSecondary" align="center" siblingTexts={labels}>
            {label}
          </FittedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  tile: { flex: 1, paddingHorizontal: SPACING.xs },
  divided: { borderStartWidth: 1, borderStartColor: colors.border },
}));
