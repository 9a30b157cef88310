import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon: IconName;
  /** A `negative` banner is announced to screen readers. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Square corners and gutter padding, for use directly under a header. */
  isFullWidth?: boolean;
}

export function Banner({ message, icon, tone = 'warning', action, isFullWidth }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  useEffect(() => {
    if (tone === 'negative') AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  return (
    <View style={[styles.banner, isFullWidth && styles.fullWidth, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.content}>
        <Text variant="caption" color={foreground} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable accessibilityLabel={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="caption" weight="semibold" color={foreground}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, borderRadius: RADII.tile },
  fullWidth: { paddingHorizontal: SPACING.gutter, borderRadius: 0 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  // An action that needs more than the remaining width wraps to a line of its own.
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
