import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createBudgetFormSchema, toBudgetFormValues, type BudgetFormValues } from '../../../domain/budgetForm';
import type { BudgetSettings } from '../../../domain/settings';
import { useSettings } from '../useSettings';

export type BudgetFormApi = UseFormReturn<BudgetFormValues, unknown, BudgetSettings>;

/** Starts from the saved budget. `handleSubmit` yields complete `BudgetSettings`. */
export function useBudgetForm(): BudgetFormApi {
  const savedBudget = useSettings((settings) => settings.budget);
  const currency = useSettings((settings) => settings.currency);

  return useForm({
    defaultValues: toBudgetFormValues(savedBudget, currency),
    resolver: zodResolver(createBudgetFormSchema(savedBudget, currency)),
  });
}
