import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { DURATIONS_MS, MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { Pressable } from './Pressable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform switch follows the system's layout direction, so it would not mirror with the app language. */
export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactNode {
  const { isRtl } = useTheme();
  const styles = useStyles();
  const checkedOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? checkedOffset : 0, { duration: DURATIONS_MS.short }) }],
  }));

  return (
    <Pressable
      role="switch"
      accessibilityLabel={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 30 + THUMB_TRAVEL, padding: 3, borderRadius: RADII.full, backgroundColor: colors.switchTrack },
  checkedTrack: { backgroundColor: colors.primaryFill },
  thumb: { width: 24, height: 24, borderRadius: RADII.full, backgroundColor: colors.onFill, boxShadow: shadows.thumb },
}));
