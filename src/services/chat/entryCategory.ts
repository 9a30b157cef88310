import { findCategoryOverride } from '../../../db/queries/categoryOverrides';
import { OTHER_CATEGORY_ID, type Category } from '../../../domain/category';
import type { TransactionType } from '../../../domain/transaction';
import type { ReplyContext } from './replyContext';

/** `key` is a seeded id or a custom name, as in a parse response. */
export function findCategoryByKey(categories: readonly Category[], key: string | null): Category | undefined {
  if (key === null) return undefined;
  return categories.find(({ name }) => name === key) ?? categories.find(({ id }) => id === key);
}

/** Prefers the category that the user last chose for the note. Skips one that was removed or does not suit `type`. */
export async function selectCategoryId(
  { executor, categories }: ReplyContext,
  { note, category }: { note: string; category: string },
  type: TransactionType
): Promise<string> {
  const overrideId = await findCategoryOverride(executor, note);
  const candidates = [categories.find(({ id }) => id === overrideId), findCategoryByKey(categories, category)];
  return (
    candidates.find((candidate) => candidate?.kind === type || candidate?.kind === 'both')?.id ?? OTHER_CATEGORY_ID
  );
}
