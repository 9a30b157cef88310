import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface OrbGlowProps {
  color: string;
  /** The centre and the radius, as percentages of the orb's diameter. */
  x: number;
  y: number;
  radius: number;
  opacity?: number;
}

/** A soft spot of colour, clipped to the orb's circle. */
export function OrbGlow({ color, x, y, radius, opacity = 1 }: OrbGlowProps): ReactNode {
  const gradientId = useId();

  return (
    <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx={x} cy={y} r={radius} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.55} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
