import { z } from 'zod';

import { CATEGORY_KINDS } from '../category';
import { CHAT_ROLES, chatAttachmentSchema, MOODS, openQuestionSchema, QUEUE_STATUSES } from '../chat';
import { currencyCodeSchema } from '../currency';
import { SETTLEMENT_STATUSES } from '../group';
import { MAX_AMOUNT } from '../money';
import { settingsSchema } from '../settings';
import { LANGUAGES } from '../text';
import { transactionSchema } from '../transactionSchema';

export const BACKUP_FORMAT_NAME = 'qirsh-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const idSchema = z.string().min(1);
const instantSchema = z.iso.datetime({ offset: true });

const categorySchema = z.object({
  id: idSchema,
  name: z.string().min(1).nullable(),
  kind: z.enum(CATEGORY_KINDS),
  icon: z.string().min(1),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  sortOrder: z.int(),
});

const categoryOverrideSchema = z.object({ normalizedNote: z.string(), categoryId: idSchema });

const chatMessageSchema = z.object({
  sequence: z.int().min(1),
  id: idSchema,
  role: z.enum(CHAT_ROLES),
  text: z.string(),
  language: z.enum(LANGUAGES),
  audioDurationSec: z.number().min(0).nullable(),
  mood: z.enum(MOODS),
  attachments: z.array(chatAttachmentSchema),
  replyToId: idSchema.nullable(),
  openQuestion: openQuestionSchema.nullable(),
  createdAt: instantSchema,
});

const queuedMessageSchema = z.object({
  sequence: z.int().min(1),
  messageId: idSchema,
  nowIso: instantSchema,
  tz: z.string().min(1),
  status: z.enum(QUEUE_STATUSES),
});

const groupSchema = z.object({ id: idSchema, name: z.string().min(1), createdAt: instantSchema, planVersion: z.int() });

const memberSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  name: z.string(),
  isMe: z.boolean(),
  isArchived: z.boolean(),
  sortOrder: z.int(),
});

const splitExpenseSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  payerMemberId: idSchema,
  amount: z.int().min(1).max(MAX_AMOUNT),
  currency: currencyCodeSchema,
  description: z.string(),
  categoryId: idSchema,
  sharedBy: z.array(idSchema).min(1),
  occurredAt: instantSchema,
  localDate: z.iso.date(),
});

const settlementSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  fromMemberId: idSchema,
  toMemberId: idSchema,
  /** A transfer can settle several expenses, so it can exceed MAX_AMOUNT. */
  amount: z.int().min(1),
  status: z.enum(SETTLEMENT_STATUSES),
  paidAt: instantSchema.nullable(),
  planVersion: z.int(),
  sortOrder: z.int(),
});

/** The fields that every format version has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME), version: z.int().min(1) });

export const backupSchema = backupHeaderSchema.extend({
  createdAt: instantSchema,
  settings: settingsSchema,
  tables: z.object({
    categories: z.array(categorySchema),
    categoryOverrides: z.array(categoryOverrideSchema),
    chatMessages: z.array(chatMessageSchema),
    queuedMessages: z.array(queuedMessageSchema),
    groups: z.array(groupSchema),
    members: z.array(memberSchema),
    splitExpenses: z.array(splitExpenseSchema),
    settlements: z.array(settlementSchema),
    transactions: z.array(transactionSchema),
  }),
});
export type Backup = z.infer<typeof backupSchema>;
export type BackupTables = Backup['tables'];
