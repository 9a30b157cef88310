import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** Scrolling content needs this much bottom padding to end clear of the fade. */
export const SCROLL_FADE_HEIGHT = SPACING.lg;

/** Fades out the content that scrolls under a footer. Render it as a child of the footer. */
export function ScrollFade(): ReactNode {
  const { colors } = useTheme();
  return <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -SCROLL_FADE_HEIGHT,
    start: 0,
    end: 0,
    height: SCROLL_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
