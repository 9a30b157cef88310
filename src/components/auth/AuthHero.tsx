import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Language } from '../../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Gradient } from '../ui/Gradient';
import { Mascot } from '../ui/Mascot';
import type { MascotMood } from '../ui/MascotArt';
import { Text } from '../ui/Text';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';

interface AuthHeroProps extends Pick<ViewProps, 'onLayout'> {
  mood: MascotMood;
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

export function AuthHero({ mood, language, onChangeLanguage, onLayout }: AuthHeroProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowSizeClass();
  const fontScaleLimit = useChromeFontScaleLimit();
  const align = isShort ? 'start' : 'center';
  const otherLanguage = language === 'en' ? 'ar' : 'en';

  return (
    <Gradient
      onLayout={onLayout}
      style={[styles.hero, isShort && styles.shortHero, { paddingTop: insets.top + (isShort ? SPACING.md : 52) }]}
    >
      <StatusBar style="light" />
      <View style={[styles.disc, { padding: isShort ? SPACING.sm : SPACING.gutter }]}>
        <Mascot mood={mood} size={isShort ? 48 : 108} isAnimated />
      </View>
      <View style={isShort && styles.shortTitles}>
        <Text
          role="heading"
          variant="title"
          color="onFill"
          align={align}
          maxFontSizeMultiplier={fontScaleLimit}
          style={!isShort && styles.largeName}
        >
          {t('common.appName')}
        </Text>
        <Text color="onFill" align={align}>
          {t('auth.tagline')}
        </Text>
      </View>
      <Button
        label={t(`common.languages.${otherLanguage}`)}
        icon="language"
        variant="shaded"
        size="small"
        onPress={() => onChangeLanguage(otherLanguage)}
        style={[styles.languageButton, { top: insets.top + SPACING.xs }]}
      />
    </Gradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: RADII.raised + SPACING.xl,
  },
  shortHero: { flexDirection: 'row', gap: SPACING.md, paddingBottom: RADII.raised + SPACING.gutter },
  shortTitles: { flex: 1 },
  disc: { borderRadius: RADII.full, backgroundColor: colors.card },
  largeName: { fontSize: 34, lineHeight: 46 },
  languageButton: { position: 'absolute', end: SPACING.md },
}));
