import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = RADII.tile }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View style={[{ height, width, borderRadius: radius, backgroundColor: colors.field }, pulseStyle]} />;
}

/** The loading state of a card of rows. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card accessible aria-busy aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={42} height={42} />
          <View style={styles.lines}>
            <Skeleton width="65%" height={13} />
            <Skeleton width="40%" height={11} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
