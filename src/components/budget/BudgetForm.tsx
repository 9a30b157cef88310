import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpeningSpendApplicable } from '../../../domain/budgetForm';
import type { BudgetFormApi } from '../../hooks/budget/useBudgetForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { BudgetAmountInput, SpendablePctInput } from './BudgetInputs';
import { BudgetModeFields } from './BudgetModeFields';
import { BudgetPreview } from './BudgetPreview';

/** Every budget field with a live preview, as children of a scrolling `Screen`. */
export function BudgetForm({ form }: { form: BudgetFormApi }): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const startDate = useSettings((settings) => settings.startDate);

  return (
    <>
      <BudgetModeFields form={form} />
      <BudgetPreview form={form} />
      <SpendablePctInput form={form} />
      {isOpeningSpendApplicable(startDate, today) && (
        <BudgetAmountInput
          form={form}
          name="openingSpendAmount"
          hint={t('budget.hints.openingSpendAmount', { date: formatDate(startDate, 'long') })}
        />
      )}
    </>
  );
}
