import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccentColors, LIGHT_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** A #RRGGBB colour as it appears in the light theme. */
  color?: string;
  size?: number;
}

export function IconTile({ icon, color = LIGHT_COLORS.primary, size = 42 }: IconTileProps): ReactNode {
  const accent = getAccentColors(color, useTheme().isDark);

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor: accent.tint }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} customColor={accent.icon} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
