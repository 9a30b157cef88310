import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { Gradient } from './Gradient';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/**
 * The fixed header and the scrolling overlap each draw the same gradient, aligned at the header's bottom edge. They
 * look like one surface at rest, and the part behind the card scrolls away with it.
 */
const HEIGHT_ABOVE_EDGE = 200;
const HEIGHT_BELOW_EDGE = 68;

export function GradientHeader(headerProps: Omit<ScreenHeaderProps, 'isOnGradient'>): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();

  return (
    <View style={styles.header}>
      {isFocused && <StatusBar style="light" />}
      <Gradient style={[styles.gradient, styles.headerGradient]} />
      <ScreenHeader {...headerProps} isOnGradient />
    </View>
  );
}

/** Continues the gradient behind its children. It must be first in scrolling content that has gutter padding. */
export function GradientOverlap({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.overlap}>
      <Gradient style={[styles.gradient, styles.overlapGradient]} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ gradient }) => ({
  header: { overflow: 'hidden', backgroundColor: gradient[0] },
  gradient: { position: 'absolute', start: 0, end: 0, height: HEIGHT_ABOVE_EDGE + HEIGHT_BELOW_EDGE },
  headerGradient: { bottom: -HEIGHT_BELOW_EDGE },
  overlap: { marginHorizontal: -SPACING.gutter, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  overlapGradient: { top: -HEIGHT_ABOVE_EDGE },
}));
