import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Mascot } from './Mascot';
import type { MascotMood } from './MascotArt';
import { Text } from './Text';

interface MascotBubbleProps {
  mood?: MascotMood;
  isAnimated?: boolean;
  /** A string is rendered as body text. */
  children: ReactNode;
}

export function MascotBubble({ mood = 'neutral', isAnimated, children }: MascotBubbleProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Mascot mood={mood} size={38} isAnimated={isAnimated} />
      <View style={styles.bubble}>{typeof children === 'string' ? <Text>{children}</Text> : children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderTopStartRadius: 6,
    backgroundColor: colors.primaryTint,
  },
}));
