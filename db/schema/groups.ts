import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SETTLEMENT_STATUSES } from '../../domain/group';
import { categories } from './categories';

// The columns are documented in domain/group.ts.

export const groups = sqliteTable('groups', {
  id: text().primaryKey(),
  name: text().notNull(),
  createdAt: text().notNull(),
  planVersion: integer().notNull(),
});

export const members = sqliteTable(
  'members',
  {
    id: text().primaryKey(),
    groupId: text()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    isMe: integer({ mode: 'boolean' }).notNull(),
    isArchived: integer({ mode: 'boolean' }).notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('members_group').on(table.groupId, table.sortOrder)]
);

export const splitExpenses = sqliteTable(
  'split_expenses',
  {
    id: text().primaryKey(),
    groupId: text()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    payerMemberId: text()
      .notNull()
      .references(() => members.id),
    amount: integer().notNull(),
    currency: text().notNull(),
    description: text().notNull(),
    categoryId: text()
      .notNull()
      .references(() => categories.id),
    sharedBy: text({ mode: 'json' }).$type<string[]>().notNull(),
    occurredAt: text().notNull(),
    localDate: text().notNull(),
  },
  (table) => [
    index('split_expenses_group').on(table.groupId, table.localDate, table.occurredAt),
    index('split_expenses_payer').on(table.payerMemberId),
    index('split_expenses_category').on(table.categoryId),
    check('split_expenses_amount_positive', sql`amount > 0`),
  ]
);

export const settlements = sqliteTable(
  'settlements',
  {
    id: text().primaryKey(),
    groupId: text()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    fromMemberId: text()
      .notNull()
      .references(() => members.id),
    toMemberId: text()
      .notNull()
      .references(() => members.id),
    amount: integer().notNull(),
    status: text({ enum: SETTLEMENT_STATUSES }).notNull(),
    paidAt: text(),
    planVersion: integer().notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [
    index('settlements_group').on(table.groupId),
    index('settlements_status').on(table.status),
    index('settlements_from_member').on(table.fromMemberId),
    index('settlements_to_member').on(table.toMemberId),
    check('settlements_amount_positive', sql`amount > 0`),
  ]
);
