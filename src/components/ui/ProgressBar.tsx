import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { DURATIONS_MS, RADII } from '../../theme/tokens';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ progress, label, color = 'primaryFill', height = 12 }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATIONS_MS.long }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.field }]}
    >
      <Animated.View style={[styles.fill, { height, backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.full, overflow: 'hidden' },
  fill: { borderRadius: RADII.full },
});
