import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Settings } from '../../domain/settings';
import { updateSettings } from '../services/updateSettings';
import { useSession } from './useSession';

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const session = useSession();
  return useMutation({ mutationFn: (changes: Partial<Settings>) => updateSettings(session, changes) });
}
