import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { GroupOverview } from '../../../domain/groupOverview';
import { formatSettlement } from '../../locales/formatSettlement';
import { useDependencies } from '../useDependencies';
import { useFormatters } from '../useFormatters';

/** Opens the share sheet with the group's settlement as plain text. The caller reports a failure. */
export function useShareSettlement(): UseMutationResult<void, Error, GroupOverview> {
  const { fileExchange } = useDependencies();
  const { language, currency } = useFormatters();
  return useMutation({
    mutationFn: (group: GroupOverview) => fileExchange.shareText(formatSettlement(group, language, currency)),
    meta: { hasOwnErrorMessage: true },
  });
}
