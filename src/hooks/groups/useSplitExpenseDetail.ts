import type { UseQueryResult } from '@tanstack/react-query';

import { loadSplitExpenseDetail, type SplitExpenseDetail } from '../../services/groups/groupViews';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** The data is null when the expense does not exist. */
export function useSplitExpenseDetail(id: string): UseQueryResult<SplitExpenseDetail | null> {
  return useDatabaseQuery(['splitExpenseDetail', id], (executor) => loadSplitExpenseDetail(executor, id));
}
