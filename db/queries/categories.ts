import type { Category } from '../../domain/category';
import type { Executor } from '../database';
import { categories } from '../schema/categories';

export function listCategories(executor: Executor): Promise<Category[]> {
  return executor.select().from(categories).orderBy(categories.sortOrder);
}
