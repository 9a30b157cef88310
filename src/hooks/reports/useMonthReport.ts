import type { UseQueryResult } from '@tanstack/react-query';

import type { Month } from '../../../domain/calendar';
import { loadMonthReport, type BudgetedMonthReport } from '../../services/reports/monthReport';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useSettings } from '../useSettings';
import { useToday } from '../useToday';

export function useMonthReport(month: Month): UseQueryResult<BudgetedMonthReport> {
  const query = {
    month,
    today: useToday(),
    budget: useSettings((settings) => settings.budget),
    startDate: useSettings((settings) => settings.startDate),
    currency: useSettings((settings) => settings.currency),
  };
  return useDatabaseQuery(['monthReport', query], (executor) => loadMonthReport(executor, query));
}
