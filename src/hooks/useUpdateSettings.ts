import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Settings } from '../../domain/settings';
import { useSession } from './useSession';

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { settingsStore } = useSession();
  return useMutation({ mutationFn: (changes: Partial<Settings>) => settingsStore.update(changes) });
}
