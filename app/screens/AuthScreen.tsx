import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Language } from '../../domain/text';
import { AuthHero } from '../../src/components/auth/AuthHero';
import { AuthOutcomeBanner } from '../../src/components/auth/AuthOutcomeBanner';
import { CredentialFields } from '../../src/components/auth/CredentialFields';
import { PrivacyNotice } from '../../src/components/auth/PrivacyNotice';
import { Button } from '../../src/components/ui/Button';
import { Gradient } from '../../src/components/ui/Gradient';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { Text } from '../../src/components/ui/Text';
import { useAuthForm } from '../../src/hooks/auth/useAuthForm';
import { createStyles } from '../../src/theme/createStyles';
import { RADII, SPACING } from '../../src/theme/tokens';

/** Keeps the submit button visible under the focused password field. */
const KEYBOARD_CLEARANCE = 140;

interface AuthScreenProps {
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

export function AuthScreen({ language, onChangeLanguage }: AuthScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [heroHeight, setHeroHeight] = useState(0);
  const { control, mode, changeMode, focusPassword, submitForm, isSubmitting, outcome } = useAuthForm(language);

  // The reset form is not a route, so Android's back button would otherwise close the app.
  useEffect(() => {
    if (mode !== 'reset' || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      changeMode('signIn');
      return true;
    });
    return () => subscription.remove();
  }, [mode, changeMode]);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <AuthHero
          mood={outcome?.kind === 'failed' ? 'concerned' : 'happy'}
          language={language}
          onChangeLanguage={onChangeLanguage}
          onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
        />
        <View style={[styles.form, { paddingBottom: insets.bottom + SPACING.gutter }]}>
          {mode === 'reset' ? (
            <View style={styles.resetIntro}>
              <Text role="heading" variant="heading">
                {t('auth.reset.title')}
              </Text>
              <Text color="textSecondary">{t('auth.reset.message')}</Text>
            </View>
          ) : (
            <SegmentedControl
              options={[
                { value: 'signIn', label: t('auth.signIn') },
                { value: 'signUp', label: t('auth.signUp') },
              ]}
              value={mode}
              onChange={changeMode}
            />
          )}
          <CredentialFields control={control} mode={mode} focusPassword={focusPassword} submitForm={submitForm} />
          {mode === 'signIn' && (
            <Button
              label={t('auth.forgotPassword')}
              variant="text"
              size="small"
              onPress={() => changeMode('reset')}
              style={styles.forgotPassword}
            />
          )}
          {outcome && <AuthOutcomeBanner outcome={outcome} />}
          <Button
            label={t(mode === 'reset' ? 'auth.reset.submit' : `auth.${mode}`)}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
          {mode === 'signIn' && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('auth.signInNote')}
            </Text>
          )}
          {mode === 'signUp' && <PrivacyNotice />}
          {mode === 'reset' && (
            <Button label={t('auth.reset.back')} variant="text" onPress={() => changeMode('signIn')} />
          )}
        </View>
      </KeyboardAwareScrollView>
      {/* Repeats the top of the hero, so that the form never scrolls under the light status bar. */}
      <View style={[styles.statusBarBackground, { height: insets.top }]}>
        <Gradient style={{ height: heroHeight }} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { position: 'absolute', top: 0, start: 0, end: 0, overflow: 'hidden' },
  resetIntro: { gap: SPACING.xs },
  form: {
    gap: 14,
    marginTop: -RADII.raised,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
    borderTopLeftRadius: RADII.raised,
    borderTopRightRadius: RADII.raised,
    backgroundColor: colors.background,
  },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
}));
