import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'medium' | 'small';
  maxFontSizeMultiplier?: number;
}

export function Badge({ label, tone = 'neutral', icon, size = 'medium', ...textProps }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const isSmall = size === 'small';

  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={isSmall ? 12 : 16} color={foreground} />}
      <Text
        {...textProps}
        variant={isSmall ? 'tab' : 'caption'}
        weight="medium"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', borderRadius: RADII.full },
  medium: { minHeight: 34, gap: 6, paddingHorizontal: 13 },
  small: { minHeight: 20, gap: 4, paddingHorizontal: 8, paddingVertical: 3 },
  label: { flexShrink: 1 },
});
