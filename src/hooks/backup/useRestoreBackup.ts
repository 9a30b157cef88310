import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Backup } from '../../../domain/backup/format';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { requestNotificationPermission } from '../../services/notifications/permission';
import { useMessageQueue } from '../chat/useMessageQueue';
import { useSession } from '../useSession';

/** A backup can hold pending messages, and can switch notifications on for a phone that has not been asked yet. */
export function useRestoreBackup(): UseMutationResult<void, Error, Backup> {
  const session = useSession();
  const messageQueue = useMessageQueue();
  return useMutation({
    mutationFn: (backup: Backup) => restoreBackup(session, backup),
    onSuccess(_, { settings }) {
      const needsPermission = settings.dailyReminder || settings.overspendAlert;
      // The restore has succeeded whatever these two give.
      void Promise.allSettled([messageQueue.flush(), needsPermission && requestNotificationPermission(session)]);
    },
    meta: { hasOwnErrorMessage: true },
  });
}
