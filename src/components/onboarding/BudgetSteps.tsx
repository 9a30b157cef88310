import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBudgetDraft } from '../../hooks/budget/useBudgetDraft';
import type { BudgetFormApi } from '../../hooks/budget/useBudgetForm';
import { useBudgetStatus } from '../../hooks/useBudgetStatus';
import { useFormatters } from '../../hooks/useFormatters';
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
  const { formatAmount } = useFormatters();
  const status = useBudgetStatus(useBudgetDraft(form).draftBudget).data;
  // An empty field stands for the assumed amount, not for 0.
  const assumedAmount = status?.kind === 'active' ? status.openingSpend : 0;
  const placeholder = formatAmount(assumedAmount, { symbol: 'never', trimZeros: true });

  return (
    <OnboardingStep {...stepProps} title={t('onboarding.openingSpend.title')}>
      <Text color="textSecondary">{t('onboarding.openingSpend.message')}</Text>
      <BudgetAmountCard form={form} name="openingSpendAmount" placeholder={placeholder} />
      <BudgetPreview form={form} />
    </OnboardingStep>
  );
}
