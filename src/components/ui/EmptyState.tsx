import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Mascot } from './Mascot';
import type { MascotMood } from './MascotArt';
import { Text } from './Text';
import { useWindowSizeClass } from './useWindowSizeClass';

interface EmptyStateProps {
  title: string;
  message?: string;
  mood?: MascotMood;
  action?: { label: string; onPress: () => void };
  /** A smaller layout, for use under other content or inside a card. */
  isCompact?: boolean;
  /** Shown between the message and the action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  mood = 'neutral',
  action,
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isSmall = useWindowSizeClass().isShort || isCompact;

  return (
    <View style={[styles.container, !isCompact && styles.fullContainer]}>
      <View style={[styles.disc, { padding: isSmall ? SPACING.md : SPACING.xl }]}>
        <Mascot mood={mood} size={isSmall ? 64 : 120} isAnimated />
      </View>
      <Text role="heading" variant={isSmall ? 'section' : 'heading'} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children}
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'secondary' : 'primary'}
          size={isCompact ? 'small' : 'large'}
          style={isCompact ? styles.compactAction : styles.fullAction}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  fullContainer: { flexGrow: 1, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.gutter },
  disc: {
    alignSelf: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.primaryTint,
  },
  compactAction: { alignSelf: 'center' },
  fullAction: { marginTop: SPACING.md },
}));
