import type { UseQueryResult } from '@tanstack/react-query';

import { countCategoryTransactions } from '../../../db/queries/categories';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useCategoryEntryCount(categoryId: string): UseQueryResult<number> {
  return useDatabaseQuery(['categoryEntryCount', categoryId], (executor) =>
    countCategoryTransactions(executor, categoryId)
  );
}
