import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { MAX_RECORDING_MS } from '../../../domain/voice/voiceState';
import { useRecordingValue } from '../../hooks/voice/useRecordingValue';
import { ORB_COLORS } from '../../theme/orbColors';
import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Orb } from './Orb';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 5;
/** Diameters as fractions of the dial's. */
const ORB_RATIO = 0.54;
const HALOS = [
  { restRatio: 0.7, loudRatio: 0.9, opacity: 0.1 },
  { restRatio: 0.62, loudRatio: 0.74, opacity: 0.16 },
];

function Halo({ restRatio, loudRatio, opacity }: (typeof HALOS)[number]): ReactNode {
  const level = useRecordingValue('level');
  const { isDark } = useTheme();
  const growthRatio = useReducedMotion() ? 0 : loudRatio - restRatio;
  const levelStyle = useAnimatedStyle(() => ({
    opacity: opacity * (isDark ? 1.6 : 1) * (0.8 + level.get() * 0.4),
    transform: [{ scale: restRatio + level.get() * growthRatio }],
  }));

  return <Animated.View style={[styles.halo, levelStyle]} />;
}

interface RecordingDialProps {
  size: number;
  isNearLimit: boolean;
}

/** The listening orb inside a ring that fills over the recording limit. */
export function RecordingDial({ size, isNearLimit }: RecordingDialProps): ReactNode {
  const { colors } = useTheme();
  const durationMs = useRecordingValue('durationMs');
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - durationMs.get() / MAX_RECORDING_MS),
  }));

  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.field} />
          <AnimatedCircle
            {...circleProps}
            stroke={isNearLimit ? colors.warning : colors.primary}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={progressProps}
          />
        </Svg>
      </View>
      {HALOS.map((halo) => (
        <Halo key={halo.restRatio} {...halo} />
      ))}
      <Orb size={size * ORB_RATIO} phase="listening" />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  halo: { ...StyleSheet.absoluteFill, borderRadius: RADII.full, backgroundColor: ORB_COLORS.violet },
});
