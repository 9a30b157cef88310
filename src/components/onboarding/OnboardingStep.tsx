import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';

export interface StepProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  onContinue: () => void;
}

interface OnboardingStepProps extends StepProps {
  title?: string;
  onSkip?: () => void;
  isSaving?: boolean;
  children: ReactNode;
}

/** The frame that the steps share: back button, progress, title and continue button. */
export function OnboardingStep(props: OnboardingStepProps): ReactNode {
  const { stepNumber, stepCount, title, onContinue, onSkip, isSaving, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowSizeClass();
  const fontScaleLimit = useChromeFontScaleLimit();

  const header = (
    <View style={[styles.header, { marginTop: insets.top + SPACING.md }]}>
      {stepNumber > 1 && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />}
      <View style={styles.progress}>
        <ProgressBar
          progress={stepNumber / stepCount}
          label={t('onboarding.progress', { step: stepNumber, total: stepCount })}
          height={6}
        />
      </View>
      {onSkip && <Button label={t('common.skip')} variant="text" size="small" onPress={onSkip} />}
    </View>
  );
  const continueLabel = t(stepNumber === stepCount ? 'onboarding.finish' : 'common.continue');

  return (
    <Screen header={header} footer={<Button label={continueLabel} isLoading={isSaving} onPress={onContinue} />}>
      {title ? (
        <Text role="heading" variant={isShort ? 'heading' : 'title'} maxFontSizeMultiplier={fontScaleLimit}>
          {title}
        </Text>
      ) : null}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  progress: { flex: 1 },
});
