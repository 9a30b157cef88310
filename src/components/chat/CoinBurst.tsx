import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

const BURST_DURATION_MS = 1200;
const GRAVITY = 190;
const COIN_COLORS = { face: '#FBBF24', rim: '#D97706' };

/** Velocities are in points per burst; `speedX` points towards the bubble. */
const COINS = [
  { speedX: -12, speedY: 170, size: 10 },
  { speedX: 18, speedY: 215, size: 14 },
  { speedX: 48, speedY: 180, size: 11 },
  { speedX: 76, speedY: 230, size: 15 },
  { speedX: 108, speedY: 165, size: 10 },
  { speedX: 140, speedY: 205, size: 13 },
  { speedX: 180, speedY: 175, size: 12 },
];

function Coin({
  progress,
  speedX,
  speedY,
  size,
}: (typeof COINS)[number] & { progress: SharedValue<number> }): ReactNode {
  const direction = useTheme().isRtl ? -1 : 1;
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, time * 10, (1 - time) * 4),
      transform: [
        { translateX: direction * speedX * time },
        { translateY: GRAVITY * time * time - speedY * time },
        { scaleX: Math.cos(time * 3 * Math.PI) },
      ],
    };
  });
  return <Animated.View style={[styles.coin, { width: size, height: size }, flightStyle]} />;
}

/** Coins fly from the avatar once, on mount. Under reduced motion the animation ends at once, so none shows. */
export function CoinBurst(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear })), [progress]);

  return (
    <View aria-hidden testID="coin-burst" style={styles.origin}>
      {COINS.map((coin) => (
        <Coin key={coin.speedX} progress={progress} {...coin} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 10, start: 12, pointerEvents: 'none' },
  coin: {
    position: 'absolute',
    borderRadius: RADII.full,
    borderWidth: 1.5,
    borderColor: COIN_COLORS.rim,
    backgroundColor: COIN_COLORS.face,
  },
});
