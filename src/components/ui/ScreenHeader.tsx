import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useChromeFontScaleLimit } from './useChromeFontScaleLimit';

export interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  /** Adds a back button and reduces the title's size. */
  onBack?: () => void;
  action?: ReactNode;
  isOnGradient?: boolean;
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  onBack,
  action,
  isOnGradient,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const fontScaleLimit = useChromeFontScaleLimit();
  const captionColor = isOnGradient ? 'onFill' : 'textSecondary';

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          variant={isOnGradient ? 'translucent' : 'neutral'}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        {overline ? (
          <Text variant="caption" color={captionColor} numberOfLines={1} maxFontSizeMultiplier={fontScaleLimit}>
            {overline}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          color={isOnGradient ? 'onFill' : 'text'}
          numberOfLines={onBack ? 2 : 1}
          adjustsFontSizeToFit={!onBack}
          maxFontSizeMultiplier={fontScaleLimit}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={captionColor} numberOfLines={2} maxFontSizeMultiplier={fontScaleLimit}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 14,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
