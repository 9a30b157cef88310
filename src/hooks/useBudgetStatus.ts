import type { UseQueryResult } from '@tanstack/react-query';

import type { BudgetStatus } from '../../domain/budget';
import type { BudgetSettings } from '../../domain/settings';
import { loadBudgetStatus } from '../services/budgetStatus';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

/** With `draftBudget`, previews today's status under settings that are not saved yet. */
export function useBudgetStatus(draftBudget?: BudgetSettings): UseQueryResult<BudgetStatus> {
  const today = useToday();
  const savedBudget = useSettings((settings) => settings.budget);
  const startDate = useSettings((settings) => settings.startDate);
  const currency = useSettings((settings) => settings.currency);
  const input = { budget: draftBudget ?? savedBudget, startDate, currency };
  return useDatabaseQuery(['budgetStatus', input, today], (executor) => loadBudgetStatus(executor, input, today));
}
