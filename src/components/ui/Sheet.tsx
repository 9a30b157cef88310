import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { SCROLL_FADE_HEIGHT, ScrollFade } from './ScrollFade';
import { Text } from './Text';
import { useChromeFontScaleLimit } from './useChromeFontScaleLimit';

interface SheetProps extends Omit<OverlayProps, 'position'> {
  title: string;
  footer?: ReactNode;
  /** False gives the children a full-height view, for a virtualized list. */
  isScrollable?: boolean;
}

export function Sheet({ title, footer, isScrollable = true, children, ...overlayProps }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScaleLimit = useChromeFontScaleLimit();
  const insets = useSafeAreaInsets();

  return (
    <Overlay {...overlayProps} position="bottom">
      <View style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom + SPACING.md }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={fontScaleLimit} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={overlayProps.onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <ScrollFade />
            {footer}
          </View>
        ) : null}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.raised,
    borderTopRightRadius: RADII.raised,
    backgroundColor: colors.background,
    // An outline that separates the dark sheet from its backdrop.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  contentAboveFooter: { paddingBottom: SCROLL_FADE_HEIGHT },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
