import type { UseQueryResult } from '@tanstack/react-query';

import type { GroupOverview } from '../../../domain/groupOverview';
import { loadGroupOverview } from '../../services/groups/groupViews';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useSettings } from '../useSettings';

/** The data is null when the group does not exist. */
export function useGroupOverview(groupId: string): UseQueryResult<GroupOverview | null> {
  const currency = useSettings((settings) => settings.currency);
  return useDatabaseQuery(['groupOverview', groupId, currency], (executor) =>
    loadGroupOverview(executor, groupId, currency)
  );
}
