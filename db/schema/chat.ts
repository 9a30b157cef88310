import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MOODS, type ChatAttachment } from '../../domain/chat';
import { LANGUAGES } from '../../domain/text';

export const chatMessages = sqliteTable('chat_messages', {
  /** Display order. It does not depend on the device's clock. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull().unique(),
  role: text({ enum: ['user', 'assistant'] }).notNull(),
  text: text().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  /** Null for a typed message. */
  audioDurationSec: integer(),
  mood: text({ enum: MOODS }).notNull(),
  attachments: text({ mode: 'json' }).$type<ChatAttachment[]>().notNull(),
  createdAt: text().notNull(),
});

/** One row for each user message that has no reply yet. */
export const queuedMessages = sqliteTable('queued_messages', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  messageId: text()
    .notNull()
    .unique()
    .references(() => chatMessages.id, { onDelete: 'cascade' }),
  nowIso: text().notNull(),
  tz: text().notNull(),
  status: text({ enum: ['pending', 'failed'] }).notNull(),
});
