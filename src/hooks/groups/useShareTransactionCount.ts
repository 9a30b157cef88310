import type { UseQueryResult } from '@tanstack/react-query';

import { countShareTransactions } from '../../../db/queries/splitExpenses';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useShareTransactionCount(groupId: string): UseQueryResult<number> {
  return useDatabaseQuery(['shareTransactionCount', groupId], (executor) => countShareTransactions(executor, groupId));
}
