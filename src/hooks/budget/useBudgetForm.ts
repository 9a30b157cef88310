import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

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
