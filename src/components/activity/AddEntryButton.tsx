import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

const BUTTON_SIZE = 56;
/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

/** Floats in the bottom corner of its parent. */
export function AddEntryButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.button}>
      <IconButton icon="add" label={t('activity.addEntry')} variant="primary" size={BUTTON_SIZE} onPress={onPress} />
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    end: SPACING.gutter,
    bottom: SPACING.lg,
    borderRadius: RADII.full,
    boxShadow: shadows.floating,
  },
}));
