import { eq } from 'drizzle-orm';

import { OTHER_CATEGORY_ID, type Category } from '../../domain/category';
import type { Executor } from '../database';
import { categories } from '../schema/categories';
import { splitExpenses } from '../schema/groups';
import { transactions } from '../schema/transactions';

/** Returns the categories in the order in which they were added, with "other" last. */
export function listCategories(executor: Executor): Promise<Category[]> {
  return executor.select().from(categories).orderBy(eq(categories.id, OTHER_CATEGORY_ID), categories.sortOrder);
}

export function countCategoryTransactions(executor: Executor, categoryId: string): Promise<number> {
  return executor.$count(transactions, eq(transactions.categoryId, categoryId));
}

export async function insertCategory(executor: Executor, category: Category): Promise<void> {
  await executor.insert(categories).values(category);
}

export async function replaceCategory(executor: Executor, category: Category): Promise<void> {
  await executor.update(categories).set(category).where(eq(categories.id, category.id));
}

/** Moves the category's transactions and split expenses to "other". Its overrides are deleted with it. */
export async function deleteCategory(executor: Executor, id: string): Promise<void> {
  const changes = { categoryId: OTHER_CATEGORY_ID };
  await executor.update(transactions).set(changes).where(eq(transactions.categoryId, id));
  await executor.update(splitExpenses).set(changes).where(eq(splitExpenses.categoryId, id));
  await executor.delete(categories).where(eq(categories.id, id));
}
