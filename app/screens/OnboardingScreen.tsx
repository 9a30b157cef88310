import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { isOpeningSpendApplicable } from '../../domain/budgetForm';
import { BudgetStep, OpeningSpendStep } from '../../src/components/onboarding/BudgetSteps';
import { CurrencyStep, LanguageStep, SpokenRepliesStep } from '../../src/components/onboarding/PreferenceSteps';
import { useBudgetForm } from '../../src/hooks/budget/useBudgetForm';
import { useSettings } from '../../src/hooks/useSettings';
import { useToday } from '../../src/hooks/useToday';
import { useUpdateSettings } from '../../src/hooks/useUpdateSettings';

type StepName = 'Language' | 'Currency' | 'Budget' | 'OpeningSpend' | 'SpokenReplies';

interface StepNavigation {
  navigate: (name: StepName) => void;
}

/** A stack gives each step the platform's back gesture and Android's back button. */
const Steps = createNativeStackNavigator<Record<StepName, undefined>>();

function openStep(navigation: StepNavigation, name: StepName): void {
  Keyboard.dismiss();
  navigation.navigate(name);
}

export function OnboardingScreen(): ReactNode {
  const today = useToday();
  const form = useBudgetForm();
  const savedBudget = useSettings((settings) => settings.budget);
  const startDate = useSettings((settings) => settings.startDate);
  const [budget, setBudget] = useState(savedBudget);
  const { mutate: updateSettings, isPending } = useUpdateSettings();
  const hasOpeningSpendStep = isOpeningSpendApplicable(today, today);
  const stepCount = hasOpeningSpendStep ? 5 : 4;

  // The budget preview reads `startDate`, which is outdated when onboarding resumes on a later day.
  useEffect(() => {
    if (startDate !== today) updateSettings({ startDate: today });
  }, [startDate, today, updateSettings]);

  function submitBudget(navigation: StepNavigation, nextStep: StepName): void {
    void form.handleSubmit((validBudget) => {
      setBudget(validBudget);
      openStep(navigation, nextStep);
    })();
  }

  /** Invalid text in the later step would otherwise block the earlier one, where its error is not visible. */
  function clearInvalidOpeningSpend(): void {
    void form.trigger('openingSpendAmount').then((isValid) => {
      if (!isValid) form.resetField('openingSpendAmount');
    });
  }

  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen name="Language">
        {({ navigation }) => (
          <LanguageStep stepNumber={1} stepCount={stepCount} onContinue={() => openStep(navigation, 'Currency')} />
        )}
      </Steps.Screen>
      <Steps.Screen name="Currency">
        {({ navigation }) => (
          <CurrencyStep stepNumber={2} stepCount={stepCount} onContinue={() => openStep(navigation, 'Budget')} />
        )}
      </Steps.Screen>
      <Steps.Screen name="Budget">
        {({ navigation }) => (
          <BudgetStep
            form={form}
            stepNumber={3}
            stepCount={stepCount}
            onContinue={() => submitBudget(navigation, hasOpeningSpendStep ? 'OpeningSpend' : 'SpokenReplies')}
            onSkip={() => {
              setBudget(savedBudget);
              openStep(navigation, 'SpokenReplies');
            }}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="OpeningSpend" listeners={{ beforeRemove: clearInvalidOpeningSpend }}>
        {({ navigation }) => (
          <OpeningSpendStep
            form={form}
            stepNumber={4}
            stepCount={stepCount}
            onContinue={() => submitBudget(navigation, 'SpokenReplies')}
            onSkip={() => {
              form.resetField('openingSpendAmount');
              submitBudget(navigation, 'SpokenReplies');
            }}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="SpokenReplies">
        {() => (
          <SpokenRepliesStep
            stepNumber={stepCount}
            stepCount={stepCount}
            isSaving={isPending}
            onContinue={() => updateSettings({ budget, startDate: today, isOnboarded: true })}
          />
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
