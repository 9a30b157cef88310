import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';

export function ChatButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScaleLimit = useChromeFontScaleLimit();

  return (
    <Pressable accessibilityLabel={t('home.openChat')} onPress={onPress} style={styles.button}>
      <Icon name="chatbubble-ellipses" color="onFill" />
      <Text
        variant="label"
        color="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimit}
        style={styles.label}
      >
        {t('home.openChat')}
      </Text>
      <Icon name="mic" color="onFill" />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    height: 52,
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
