import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../useDependencies';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { auth } = useDependencies();
  return useMutation({ mutationFn: () => auth.signOut(), meta: { hasOwnErrorMessage: true } });
}
