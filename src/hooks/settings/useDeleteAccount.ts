import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '../../services/deleteAccount';
import { useSession } from '../useSession';

/** The mutation takes the password. `onDeleted` runs although the screen has unmounted by then. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({
    mutationFn: (password: string) => deleteAccount(session, password),
    onSuccess: onDeleted,
    meta: { hasOwnErrorMessage: true },
  });
}
