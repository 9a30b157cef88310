import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { TRANSACTION_SOURCES, TRANSACTION_TYPES } from '../../domain/transaction';
import { categories } from './categories';
import { chatMessages } from './chat';
import { splitExpenses } from './groups';

/** The columns are documented on `Transaction`. */
export const transactions = sqliteTable(
  'transactions',
  {
    id: text().primaryKey(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    amount: integer().notNull(),
    currency: text().notNull(),
    categoryId: text()
      .notNull()
      .references(() => categories.id),
    occurredAt: text().notNull(),
    localDate: text().notNull(),
    note: text().notNull(),
    excluded: integer({ mode: 'boolean' }).notNull(),
    source: text({ enum: TRANSACTION_SOURCES }).notNull(),
    messageId: text().references(() => chatMessages.id, { onDelete: 'set null' }),
    splitExpenseId: text().references(() => splitExpenses.id, { onDelete: 'cascade' }),
    spendablePct: integer().notNull(),
    savedPortion: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('transactions_date').on(table.localDate, table.occurredAt),
    index('transactions_category').on(table.categoryId),
    index('transactions_message').on(table.messageId),
    uniqueIndex('transactions_split_expense').on(table.splitExpenseId),
    check('transactions_amount_positive', sql`amount > 0`),
  ]
);
