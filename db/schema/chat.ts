import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CHAT_ROLES, MOODS, QUEUE_STATUSES, type ChatAttachment, type OpenQuestion } from '../../domain/chat';
import { LANGUAGES } from '../../domain/text';

/** The columns are documented on `ChatMessage`. */
export const chatMessages = sqliteTable('chat_messages', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull().unique(),
  role: text({ enum: CHAT_ROLES }).notNull(),
  text: text().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  audioDurationSec: integer(),
  mood: text({ enum: MOODS }).notNull(),
  attachments: text({ mode: 'json' }).$type<ChatAttachment[]>().notNull(),
  replyToId: text(),
  openQuestion: text({ mode: 'json' }).$type<OpenQuestion>(),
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
  status: text({ enum: QUEUE_STATUSES }).notNull(),
});
