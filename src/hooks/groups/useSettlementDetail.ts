import type { UseQueryResult } from '@tanstack/react-query';

import type { SettlementDetail } from '../../../domain/group';
import { loadSettlementDetail } from '../../services/groups/groupViews';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useSettings } from '../useSettings';

/** The data is null when a recomputation has replaced the transfer. */
export function useSettlementDetail(id: string): UseQueryResult<SettlementDetail | null> {
  const currency = useSettings((settings) => settings.currency);
  return useDatabaseQuery(['settlementDetail', id, currency], (executor) =>
    loadSettlementDetail(executor, id, currency)
  );
}
