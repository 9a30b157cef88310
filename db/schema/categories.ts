import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CATEGORY_KINDS } from '../../domain/category';

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  name: text(),
  kind: text({ enum: CATEGORY_KINDS }).notNull(),
  icon: text().notNull(),
  color: text().notNull(),
  sortOrder: integer().notNull(),
});

/** The category that the user last chose for a note, applied to later chat entries with the same note. */
export const categoryOverrides = sqliteTable(
  'category_overrides',
  {
    normalizedNote: text().primaryKey(),
    categoryId: text()
      .notNull()
      .references(() => categories.id, { onDelete: 'cascade' }),
  },
  (table) => [index('category_overrides_category').on(table.categoryId)]
);
