import type { UseQueryResult } from '@tanstack/react-query';

import { loadHomeSummary, type HomeSummary } from '../../services/home/homeSummary';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useDependencies } from '../useDependencies';
import { useToday } from '../useToday';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const today = useToday();
  const { firstWeekday } = useDependencies().device.getLocale();
  return useDatabaseQuery(['homeSummary', today, firstWeekday], (executor) =>
    loadHomeSummary(executor, today, firstWeekday)
  );
}
