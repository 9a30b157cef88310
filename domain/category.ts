export const SEEDED_CATEGORY_IDS = [
  'groceries',
  'dining',
  'transport',
  'bills',
  'shopping',
  'health',
  'fun',
  'salary',
  'other',
] as const;
export type SeededCategoryId = (typeof SEEDED_CATEGORY_IDS)[number];

/** Serves both income and expenses, receives the entries of a removed category, and cannot be removed. */
export const OTHER_CATEGORY_ID: SeededCategoryId = 'other';

export const CATEGORY_KINDS = ['expense', 'income', 'both'] as const;
export const MAX_CATEGORY_NAME_LENGTH = 30;

export interface Category {
  /** A `SeededCategoryId`, or a UUID for a custom category. */
  id: string;
  /** Null for a seeded category that has not been renamed; its name is translated from its id. */
  name: string | null;
  kind: (typeof CATEGORY_KINDS)[number];
  /** An Ionicons glyph name. */
  icon: string;
  /** A #RRGGBB colour. */
  color: string;
  sortOrder: number;
}

export function isSeededCategoryId(id: string): id is SeededCategoryId {
  return SEEDED_CATEGORY_IDS.some((seededId) => seededId === id);
}

/** Returns `id`, or the id of "other" when that category has been removed. */
export function resolveCategoryId(categories: readonly Category[], id: string): string {
  return categories.some((category) => category.id === id) ? id : OTHER_CATEGORY_ID;
}
