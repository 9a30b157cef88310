import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { removeInvisibleCharacters } from '../../../domain/text';
import { TEXT_VARIANTS } from '../../theme/tokens';
import { Text, type TextProps } from './Text';
import { useFittedFontSize } from './useFittedFontSize';

/** A short amount has no narrow separator, so its characters are wider than the mean. */
const EXTRA_CHARACTER_COUNT = 0.4;

interface FittedTextProps extends Pick<TextProps, 'variant' | 'color' | 'weight' | 'align'> {
  children: string;
  /** Texts that must share this one's font size, such as the figures of sibling cards. */
  siblingTexts?: readonly string[];
  /** The container needs a width from its parent: in a row, pass `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

/** One line that shrinks to its container's width, for figures that must never be truncated. */
export function FittedText({
  children,
  siblingTexts = [],
  variant = 'body',
  style,
  ...textProps
}: FittedTextProps): ReactNode {
  const characterCount = Math.max(...[children, ...siblingTexts].map((text) => removeInvisibleCharacters(text).length));
  const { fontSize, onLayout } = useFittedFontSize(
    characterCount + EXTRA_CHARACTER_COUNT,
    TEXT_VARIANTS[variant].fontSize
  );
  const lineHeight = Math.max(TEXT_VARIANTS[variant].lineHeight, fontSize * 1.3);

  return (
    <View onLayout={onLayout} style={style}>
      <Text
        {...textProps}
        variant={variant}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight }}
      >
        {children}
      </Text>
    </View>
  );
}
