import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface PressableProps extends Omit<NativePressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled touch target that dims while pressed. Its role defaults to `button`. */
export function Pressable({ style, disabled, ...pressableProps }: PressableProps): ReactNode {
  return (
    <NativePressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
