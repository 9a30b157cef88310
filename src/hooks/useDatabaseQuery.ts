import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Executor } from '../../db/database';
import { useSession } from './useSession';

/**
 * Reads from the user's database, and again after every commit. A screen that is not focused reads again when it
 * regains focus. `queryKey` must hold every value that `read` depends on.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (executor: Executor) => Promise<Data>
): UseQueryResult<Data> {
  const { database } = useSession();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
