import type { UseQueryResult } from '@tanstack/react-query';

import { countRows } from '../../../db/queries/backup';
import type { RowCounts } from '../../../domain/backup/summary';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useRowCounts(): UseQueryResult<RowCounts> {
  return useDatabaseQuery(['rowCounts'], countRows);
}
