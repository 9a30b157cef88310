import type { UseQueryResult } from '@tanstack/react-query';

import { loadSplitFormData, type SplitFormData } from '../../services/groups/splitForm';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** The data is null when the group, or the expense to edit, does not exist. */
export function useSplitFormData(groupId: string, splitExpenseId?: string): UseQueryResult<SplitFormData | null> {
  return useDatabaseQuery(['splitFormData', groupId, splitExpenseId], (executor) =>
    loadSplitFormData(executor, groupId, splitExpenseId)
  );
}
