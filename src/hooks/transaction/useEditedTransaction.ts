import type { UseQueryResult } from '@tanstack/react-query';

import { loadEditedTransaction, type EditedTransaction } from '../../services/transaction/editTransaction';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useEditedTransaction(id: string): UseQueryResult<EditedTransaction | null> {
  return useDatabaseQuery(['editedTransaction', id], (executor) => loadEditedTransaction(executor, id));
}
