import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS, getAccentColors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Selects the colour, for example by member order. Indexes beyond the palette wrap around. */
  colorIndex: number;
  size?: number;
}

export function Avatar({ name, colorIndex, size = 40 }: AvatarProps): ReactNode {
  const color = ACCENT_COLORS[colorIndex % ACCENT_COLORS.length] ?? ACCENT_COLORS[0];
  const accent = getAccentColors(color, useTheme().isDark);
  const [initial = ''] = Array.from(name.trim());

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: accent.tint }]}>
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: accent.text, fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
