import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Amount } from '../../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAmountParts } from '../../locales/formatAmount';
import type { ColorName } from '../../theme/colors';
import { DURATIONS_MS, TEXT_VARIANTS } from '../../theme/tokens';
import { Text, type TextProps } from '../ui/Text';
import { useFittedFontSize } from '../ui/useFittedFontSize';

const MINOR_TEXT_SCALE = 0.56;
const SLIDE_DISTANCE = 10;

interface HeroAmountProps {
  amount: Amount;
  color?: ColorName;
  align?: TextProps['align'];
}

/** A screen's dominant figure. It takes its width from its parent and shrinks to fit. */
export function HeroAmount({ amount, color = 'text', align }: HeroAmountProps): ReactNode {
  const { language, currency, formatAmount } = useFormatters();
  const { sign, symbol, integer, fraction } = formatAmountParts(amount, { language, currency });
  const text = formatAmount(amount);
  // Splitting the formatted text keeps its direction isolates and symbol position.
  const integerIndex = text.indexOf(integer);
  const prefix = text.slice(0, integerIndex);
  const suffix = text.slice(integerIndex + integer.length);
  const hasMajorSymbol = symbol.length === 1 && prefix.includes(symbol);

  const majorCount = sign.length + integer.length + (hasMajorSymbol ? 1 : 0);
  const minorCount = fraction.length + (hasMajorSymbol ? 0 : symbol.length + 1);
  const { fontSize, onLayout } = useFittedFontSize(
    majorCount + minorCount * MINOR_TEXT_SCALE,
    TEXT_VARIANTS.hero.fontSize
  );
  const lineHeight = Math.max(TEXT_VARIANTS.hero.lineHeight, fontSize * 1.3);
  const minorProps = {
    variant: 'hero',
    color: color === 'text' ? 'textSecondary' : color,
    allowFontScaling: false,
    style: { fontSize: fontSize * MINOR_TEXT_SCALE, lineHeight },
  } as const;

  const progress = useSharedValue(1);
  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: DURATIONS_MS.medium }));
  }, [amount, progress]);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * progress.get(),
    transform: [{ translateY: SLIDE_DISTANCE * (1 - progress.get()) }],
  }));

  return (
    <Animated.View onLayout={onLayout} style={slideStyle}>
      <Text
        variant="hero"
        color={color}
        align={align}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight }}
      >
        {prefix.includes(symbol) && !hasMajorSymbol ? <Text {...minorProps}>{prefix}</Text> : prefix}
        {integer}
        <Text {...minorProps}>{suffix}</Text>
      </Text>
    </Animated.View>
  );
}
