import { useWatch } from 'react-hook-form';

import { createBudgetFormSchema } from '../../../domain/budgetForm';
import type { BudgetSettings } from '../../../domain/settings';
import { useSettings } from '../useSettings';
import type { BudgetFormApi } from './useBudgetForm';

interface BudgetDraft {
  /** The settings that the form would save now, or undefined while a field is invalid or missing. */
  draftBudget: BudgetSettings | undefined;
  /** False when the only fault is an empty required field. */
  hasInvalidText: boolean;
}

export function useBudgetDraft({ control }: BudgetFormApi): BudgetDraft {
  const savedBudget = useSettings((settings) => settings.budget);
  const currency = useSettings((settings) => settings.currency);
  const { data, error } = createBudgetFormSchema(savedBudget, currency).safeParse(useWatch({ control }));
  return { draftBudget: data, hasInvalidText: error?.issues.some(({ message }) => message !== 'empty') ?? false };
}
