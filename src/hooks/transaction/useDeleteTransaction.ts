import type { UseMutationResult } from '@tanstack/react-query';

import { deleteStandaloneTransaction } from '../../services/transaction/editTransaction';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useDeleteTransaction(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation((_session, executor, id: string) => deleteStandaloneTransaction(executor, id));
}
