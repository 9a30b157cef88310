import type { ReactNode } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from '../../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'start' | 'center';
}

/** Readex Pro declares a descent of 0.25 em, but Arabic letters such as ي reach 0.49 em below the baseline. */
const DESCENDER_ROOM_EM = 0.2;

/** Text is clipped to its box. This extends the box downwards and leaves the layout unchanged. */
function addDescenderRoom(style: TextStyle): TextStyle {
  const room = Math.ceil((style.fontSize ?? 0) * DESCENDER_ROOM_EM);
  return {
    ...style,
    paddingBottom: Number(style.paddingBottom ?? style.paddingVertical ?? style.padding ?? 0) + room,
    marginBottom: Number(style.marginBottom ?? style.marginVertical ?? style.margin ?? 0) - room,
  };
}

/**
 * iOS shrinks fitted text to 4 pt when the line is taller than its box, and layout rounding can leave the box short by
 * a floating-point error. The measured height rounds up to whole pixels, so this allowance does not change the layout.
 */
const FITTED_LINE_ALLOWANCE = 0.1;

function addFittingAllowance(style: TextStyle): TextStyle {
  return style.lineHeight === undefined ? style : { ...style, lineHeight: style.lineHeight - FITTED_LINE_ALLOWANCE };
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  const textStyle = StyleSheet.flatten<TextStyle>([
    styles.base,
    styles[align],
    TEXT_VARIANTS[variant],
    weight && { fontFamily: FONT_FAMILIES[weight] },
    { color: colors[color] },
    style,
  ]);
  const lineStyle = textProps.adjustsFontSizeToFit ? addFittingAllowance(textStyle) : textStyle;

  return <NativeText maxFontSizeMultiplier={2} {...textProps} style={addDescenderRoom(lineStyle)} />;
}

const useStyles = createStyles(({ isRtl }) => ({
  base: { writingDirection: isRtl ? 'rtl' : 'ltr' },
  // The default alignment follows the layout direction, except on iOS, which mirrors an explicit `left` instead.
  start: { textAlign: Platform.select({ ios: 'left' } as const) },
  center: { textAlign: 'center' },
}));
