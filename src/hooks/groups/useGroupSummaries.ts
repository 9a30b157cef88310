import type { UseQueryResult } from '@tanstack/react-query';

import type { GroupSummary } from '../../../domain/groupOverview';
import { loadGroupSummaries } from '../../services/groups/groupViews';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useSettings } from '../useSettings';

export function useGroupSummaries(): UseQueryResult<GroupSummary[]> {
  const currency = useSettings((settings) => settings.currency);
  return useDatabaseQuery(['groupSummaries', currency], (executor) => loadGroupSummaries(executor, currency));
}
