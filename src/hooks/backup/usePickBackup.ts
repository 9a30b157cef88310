import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Backup } from '../../../domain/backup/format';
import { pickBackup } from '../../services/backup/restoreBackup';
import { useSession } from '../useSession';

export function usePickBackup(): UseMutationResult<Backup | null, Error, void> {
  const session = useSession();
  return useMutation({ mutationFn: () => pickBackup(session), meta: { hasOwnErrorMessage: true } });
}
