import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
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

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.base,
        styles[align],
        TEXT_VARIANTS[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ isRtl }) => ({
  base: { writingDirection: isRtl ? 'rtl' : 'ltr' },
  // The default alignment follows the layout direction, except on iOS, which mirrors an explicit `left` instead.
  start: { textAlign: Platform.select({ ios: 'left' } as const) },
  center: { textAlign: 'center' },
}));
