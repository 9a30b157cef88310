import { eq } from 'drizzle-orm';

import { normalizeText } from '../../domain/text';
import type { Executor } from '../database';
import { categoryOverrides } from '../schema/categories';

/** Returns the id of the category that the user last chose for `note`. */
export async function findCategoryOverride(executor: Executor, note: string): Promise<string | null> {
  const override = await executor
    .select()
    .from(categoryOverrides)
    .where(eq(categoryOverrides.normalizedNote, normalizeText(note)))
    .get();
  return override?.categoryId ?? null;
}

export async function saveCategoryOverride(executor: Executor, note: string, categoryId: string): Promise<void> {
  const normalizedNote = normalizeText(note);
  if (normalizedNote === '') return;
  await executor
    .insert(categoryOverrides)
    .values({ normalizedNote, categoryId })
    .onConflictDoUpdate({ target: categoryOverrides.normalizedNote, set: { categoryId } });
}
