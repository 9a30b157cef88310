import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const BUTTON_HEIGHT = 52;

/** The bottom padding that scrolling content needs to clear the button. */
export const CHAT_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.md;

export function ChatButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Pressable accessibilityLabel={t('home.openChat')} onPress={onPress} style={styles.button}>
      <Icon name="chatbubble-ellipses" color="onFill" />
      <Text variant="label" color="onFill" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {t('home.openChat')}
      </Text>
      <Icon name="mic" color="onFill" />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    start: SPACING.gutter,
    end: SPACING.gutter,
    bottom: SPACING.md,
    height: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.floating,
  },
  label: { flex: 1 },
}));
