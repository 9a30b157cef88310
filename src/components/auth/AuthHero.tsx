import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Language } from '../../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Gradient } from '../ui/Gradient';
import { Mascot } from '../ui/Mascot';
import type { MascotMood } from '../ui/MascotArt';
import { Text } from '../ui/Text';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';

interface AuthHeroProps {
  mood: MascotMood;
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

export function AuthHero({ mood, language, onChangeLanguage }: AuthHeroProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowSizeClass();
  const otherLanguage = language === 'en' ? 'ar' : 'en';

  return (
    <Gradient style={[styles.hero, { paddingTop: insets.top + (isShort ? SPACING.lg : 52) }]}>
      <StatusBar style="light" />
      <View style={[styles.disc, { padding: isShort ? SPACING.md : SPACING.gutter }]}>
        <Mascot mood={mood} size={isShort ? 52 : 108} isAnimated />
      </View>
      <Text role="heading" variant="title" color="onFill" style={!isShort && styles.largeName}>
        {t('common.appName')}
      </Text>
      <Text color="onFill" align="center">
        {t('auth.tagline')}
      </Text>
      <Button
        label={t(`common.languages.${otherLanguage}`)}
        icon="language"
        variant="shaded"
        size="small"
        onPress={() => onChangeLanguage(otherLanguage)}
        style={[styles.languageButton, { top: insets.top + SPACING.sm }]}
      />
    </Gradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { alignItems: 'center', paddingHorizontal: SPACING.gutter, paddingBottom: RADII.raised + SPACING.xl },
  disc: { marginBottom: SPACING.sm, borderRadius: RADII.full, backgroundColor: colors.card },
  largeName: { fontSize: 34, lineHeight: 46 },
  languageButton: { position: 'absolute', end: SPACING.md },
}));
