import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { VoicePhase } from '../../../domain/voice/voiceState';
import { useRecordingValue } from '../../hooks/voice/useRecordingValue';
import { applyOpacity } from '../../theme/colors';
import { ORB_COLORS } from '../../theme/orbColors';
import { DURATIONS_MS, RADII } from '../../theme/tokens';
import { OrbGlow } from './OrbGlow';
import { getOrbMotion } from './orbMotion';

const LEVEL_SCALE = 0.14;
const LEVEL_ROTATION_DEGREES = 50;
const CROSSFADE = { transitionProperty: 'opacity', transitionDuration: DURATIONS_MS.medium } as const;

interface OrbProps {
  size: number;
  phase: VoicePhase;
}

/** Decorative: the text beside it names the phase. */
export function Orb({ size, phase }: OrbProps): ReactNode {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const motion = getOrbMotion(isFocused && !isMotionReduced ? phase : null);
  const level = useRecordingValue('level');
  const levelGain = isMotionReduced ? 0 : 1;

  const levelScale = useAnimatedStyle(() => ({ transform: [{ scale: 1 + level.get() * levelGain * LEVEL_SCALE }] }));
  const levelRotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${level.get() * levelGain * LEVEL_ROTATION_DEGREES}deg` }],
  }));
  const boxShadow = `0 ${size * 0.06}px ${size * 0.3}px ${applyOpacity(ORB_COLORS.magenta, 0.35)}`;

  return (
    <Animated.View aria-hidden testID={`orb-${phase}`} style={[{ width: size, height: size }, motion.pulse]}>
      <Animated.View style={[styles.sphere, { boxShadow }, levelScale]}>
        <Animated.View style={[StyleSheet.absoluteFill, motion.drift]}>
          <OrbGlow color={ORB_COLORS.blue} x={22} y={30} radius={70} />
          <Animated.View style={[StyleSheet.absoluteFill, levelRotation]}>
            <OrbGlow color={ORB_COLORS.magenta} x={88} y={66} radius={62} opacity={0.7} />
            <OrbGlow color={ORB_COLORS.pink} x={80} y={80} radius={54} />
            <OrbGlow color={ORB_COLORS.cyan} x={14} y={78} radius={52} />
          </Animated.View>
        </Animated.View>
        {/* The swirl fades in over the resting colours, so that they neither jump nor stay displaced. */}
        <Animated.View style={[styles.sphere, phase === 'thinking' ? styles.visible : styles.hidden, CROSSFADE]}>
          <Animated.View style={[StyleSheet.absoluteFill, motion.swirl]}>
            <OrbGlow color={ORB_COLORS.blue} x={22} y={30} radius={60} />
            <OrbGlow color={ORB_COLORS.pink} x={80} y={76} radius={58} />
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, motion.counterSwirl]}>
            <OrbGlow color={ORB_COLORS.cyan} x={18} y={74} radius={50} />
          </Animated.View>
        </Animated.View>
        <OrbGlow color={ORB_COLORS.highlight} x={31} y={25} radius={42} opacity={0.85} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sphere: { ...StyleSheet.absoluteFill, borderRadius: RADII.full, backgroundColor: ORB_COLORS.violet },
  visible: { opacity: 1 },
  hidden: { opacity: 0 },
});
