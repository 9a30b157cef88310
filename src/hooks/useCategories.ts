import type { UseQueryResult } from '@tanstack/react-query';

import { listCategories } from '../../db/queries/categories';
import type { Category } from '../../domain/category';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCategories(): UseQueryResult<Category[]> {
  return useDatabaseQuery(['categories'], listCategories);
}
