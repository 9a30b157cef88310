import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { GroupOverview } from '../../../domain/groupOverview';
import { showToast } from '../../components/ui/toast';
import { formatSettlement } from '../../locales/formatSettlement';
import { useDependencies } from '../useDependencies';
import { useFormatters } from '../useFormatters';

/** Opens the share sheet with the group's settlement as plain text. */
export function useShareSettlement(): UseMutationResult<void, Error, GroupOverview> {
  const { t } = useTranslation();
  const { fileExchange } = useDependencies();
  const { language, currency } = useFormatters();
  return useMutation({
    mutationFn: (group: GroupOverview) => fileExchange.shareText(formatSettlement(group, language, currency)),
    onError: () => showToast({ message: t('groups.share.failed'), type: 'error' }),
    meta: { hasOwnErrorMessage: true },
  });
}
