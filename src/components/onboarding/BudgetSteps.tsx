import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BudgetFormApi } from '../../hooks/budget/useBudgetForm';
import { BudgetAmountCard } from '../budget/BudgetInputs';
import { BudgetModeFields } from '../budget/BudgetModeFields';
import { BudgetPreview } from '../budget/BudgetPreview';
import { Text } from '../ui/Text';
import { OnboardingStep, type StepProps } from './OnboardingStep';

interface BudgetStepProps extends StepProps {
  form: BudgetFormApi;
  onSkip: () => void;
}

export function BudgetStep({ form, ...stepProps }: BudgetStepProps): ReactNode {
  const { t } = useTranslation();

  return (
    <OnboardingStep {...stepProps} title={t('onboarding.budget.title')}>
      <BudgetModeFields form={form} />
      <BudgetPreview form={form} />
    </OnboardingStep>
  );
}

export function OpeningSpendStep({ form, ...stepProps }: BudgetStepProps): ReactNode {
  const { t } = useTranslation();

  return (
    <OnboardingStep {...stepProps} title={t('onboarding.openingSpend.title')}>
      <Text color="textSecondary">{t('onboarding.openingSpend.message')}</Text>
      <BudgetAmountCard form={form} name="openingSpendAmount" />
      <BudgetPreview form={form} />
    </OnboardingStep>
  );
}
