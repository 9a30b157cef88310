import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { shareBackup } from '../../services/backup/createBackup';
import { shareCsv } from '../../services/backup/exportCsv';
import { useSession } from '../useSession';

const SHARE_SERVICES = { backup: shareBackup, csv: shareCsv };

export function useShareFile(kind: keyof typeof SHARE_SERVICES): UseMutationResult<void, Error, void> {
  const session = useSession();
  return useMutation({ mutationFn: () => SHARE_SERVICES[kind](session), meta: { hasOwnErrorMessage: true } });
}
