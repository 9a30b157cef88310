import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { background: 'primaryFill', foreground: 'onFill' },
  secondary: { background: 'primaryTint', foreground: 'onPrimaryTint' },
  neutral: { background: 'field', foreground: 'text' },
  destructive: { background: 'negativeFill', foreground: 'onFill' },
  translucent: { background: 'translucentFill', foreground: 'onFill' },
  shaded: { background: 'shadedFill', foreground: 'onFill' },
  text: { background: null, foreground: 'primary' },
  textNeutral: { background: null, foreground: 'textSecondary' },
  textDestructive: { background: null, foreground: 'negative' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function useButtonColors(variant: ButtonVariant): { backgroundColor?: string; foreground: ColorName } {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return { backgroundColor: background === null ? undefined : colors[background], foreground };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { backgroundColor, foreground } = useButtonColors(variant);
  const isLarge = size === 'large';

  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isLoading && styles.loading, style]}
    >
      <View style={[styles.pill, styles[size], { backgroundColor }, !backgroundColor && styles.unfilled]}>
        {isLoading && <ActivityIndicator color={colors[foreground]} />}
        {!isLoading && icon && <Icon name={icon} size={isLarge ? 20 : 17} color={foreground} />}
        <Text variant="label" color={foreground} align="center" style={[styles.label, styles[`${size}Label`]]}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  loading: { opacity: 0.8 },
  pill: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  large: { minHeight: 54, gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14, paddingVertical: SPACING.xs },
  unfilled: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16 },
  smallLabel: { fontSize: 14 },
});
