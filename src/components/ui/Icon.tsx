import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_GLYPHS = /^((chevron|arrow|caret)-(back|forward|undo|redo)|send|log-(in|out)|list|volume)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour outside the theme, such as a category's. It overrides `color`. */
  customColor?: string;
}

export function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

/** A decorative glyph, hidden from screen readers. Directional glyphs mirror in right-to-left layout. */
export function Icon({ name, size = 20, color = 'text', customColor }: IconProps): ReactNode {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_GLYPHS.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={customColor ?? colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
