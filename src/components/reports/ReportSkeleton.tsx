import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

const FIGURE_WIDTHS = ['90%', '80%', '85%'] as const;
const LEGEND_WIDTHS = ['100%', '85%', '70%', '55%'] as const;
const BAR_HEIGHTS = [36, 72, 28, 96, 54, 20, 64, 44, 84, 32, 58, 48];
const DONUT_SIZE = 124;

/** The loading state of a report, in the shape of its figures and first two charts. */
export function ReportSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.report}>
      <View style={styles.figures}>
        {FIGURE_WIDTHS.map((width) => (
          <Card key={width} style={styles.figure}>
            <Skeleton width="60%" height={11} />
            <Skeleton width={width} height={15} />
          </Card>
        ))}
      </View>
      <Card style={styles.chart}>
        <Skeleton width="40%" height={15} />
        <View style={styles.breakdown}>
          <Skeleton width={DONUT_SIZE} height={DONUT_SIZE} radius={RADII.full} />
          <View style={styles.legend}>
            {LEGEND_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} height={13} />
            ))}
          </View>
        </View>
      </Card>
      <Card style={styles.chart}>
        <Skeleton width="35%" height={15} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width={10} height={height} />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: SPACING.md },
  figures: { flexDirection: 'row', gap: SPACING.sm },
  figure: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
  chart: { gap: SPACING.gutter },
  breakdown: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  legend: { flex: 1, gap: SPACING.lg },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
