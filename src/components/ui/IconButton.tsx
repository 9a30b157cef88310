import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { useButtonColors, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  color,
  size = MIN_TOUCH_SIZE,
  disabled,
}: IconButtonProps): ReactNode {
  const { backgroundColor, foreground } = useButtonColors(variant);

  return (
    <Pressable
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color ?? foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
