import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** `raised` is for the one card that overlaps a gradient header. */
  variant?: 'outlined' | 'raised';
}

export function Card({ variant = 'outlined', style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles[variant], style]} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  outlined: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  raised: {
    padding: SPACING.gutter,
    borderRadius: RADII.raised,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
