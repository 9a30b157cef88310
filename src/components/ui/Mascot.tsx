import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MascotArt, type MascotMood } from './MascotArt';

const REACTION_DURATION_MS = 700;

/** `jumpRatio` is relative to the mascot's size. */
const REACTIONS: Record<MascotMood, { jumpRatio: number; tiltDegrees: number; swingCount: number }> = {
  neutral: { jumpRatio: 0.03, tiltDegrees: 0, swingCount: 0 },
  happy: { jumpRatio: 0.06, tiltDegrees: 6, swingCount: 1 },
  concerned: { jumpRatio: 0, tiltDegrees: 5, swingCount: 3 },
  celebrate: { jumpRatio: 0.16, tiltDegrees: 9, swingCount: 2 },
};

interface MascotProps {
  mood: MascotMood;
  size: number;
  /** Plays the mood's reaction on mount and on each mood change. Reanimated skips it under reduced motion. */
  isAnimated?: boolean;
}

export function Mascot({ mood, size, isAnimated = false }: MascotProps): ReactNode {
  const progress = useSharedValue(0);
  const { jumpRatio, tiltDegrees, swingCount } = REACTIONS[mood];

  useEffect(() => {
    if (!isAnimated) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: REACTION_DURATION_MS }));
  }, [isAnimated, mood, progress]);

  const reactionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -size * jumpRatio * Math.sin(progress.get() * Math.PI) },
      { rotate: `${(tiltDegrees * Math.sin(progress.get() * swingCount * 2 * Math.PI)).toFixed(2)}deg` },
    ],
  }));

  return (
    <Animated.View aria-hidden testID={`mascot-${mood}`} style={[{ width: size, height: size }, reactionStyle]}>
      <MascotArt mood={mood} size={size} />
    </Animated.View>
  );
}
