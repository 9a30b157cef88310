import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate, Month } from '../../../domain/calendar';
import {
  loadCategoryEntries,
  loadDayEntries,
  loadMonthEntries,
  type Entries,
  type MonthEntries,
} from '../../services/activity/entries';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useMonthEntries(month: Month): UseQueryResult<MonthEntries> {
  return useDatabaseQuery(['monthEntries', month], (executor) => loadMonthEntries(executor, month));
}

export function useDayEntries(date: LocalDate): UseQueryResult<Entries> {
  return useDatabaseQuery(['dayEntries', date], (executor) => loadDayEntries(executor, date));
}

export function useCategoryEntries(month: Month, categoryId: string): UseQueryResult<Entries> {
  return useDatabaseQuery(['categoryEntries', month, categoryId], (executor) =>
    loadCategoryEntries(executor, month, categoryId)
  );
}
