import { z } from 'zod';

import { UNCLEAR_REASONS } from './api/parseMessage';
import { groupAttachmentSchema } from './groupChat';
import type { Language } from './text';
import { transactionSchema } from './transactionSchema';

export const MOODS = ['happy', 'concerned', 'celebrate', 'neutral'] as const;
export type Mood = (typeof MOODS)[number];

export const CHAT_ROLES = ['user', 'assistant'] as const;

/** A pending message is retried automatically; a failed one only when the user asks. */
export const QUEUE_STATUSES = ['pending', 'failed'] as const;
export type QueueStatus = (typeof QUEUE_STATUSES)[number];

const entryAttachmentSchema = z.object({
  kind: z.literal('entry'),
  transactionId: z.string(),
  /** The row that Undo deleted, kept so that the card can restore it. */
  undoneTransaction: transactionSchema.optional(),
});
export type EntryAttachment = z.infer<typeof entryAttachmentSchema>;

/** Offers to queue an unlogged message again. `tz` is the time zone in which it was typed. */
const retryAttachmentSchema = z.object({ kind: z.literal('retry'), tz: z.string() });

/** A card or a set of buttons shown under a reply. */
export const chatAttachmentSchema = z.union([entryAttachmentSchema, retryAttachmentSchema, groupAttachmentSchema]);
export type ChatAttachment = z.infer<typeof chatAttachmentSchema>;

/**
 * The unlogged message that a reply is about. A short answer can complete it, except with reason `notLogged`: that
 * message was understood, and its amount was deliberately not logged.
 */
export const openQuestionSchema = z.object({
  text: z.string(),
  nowIso: z.iso.datetime(),
  reason: z.enum([...UNCLEAR_REASONS, 'notLogged']),
});
export type OpenQuestion = z.infer<typeof openQuestionSchema>;

/** A reply of the mascot, before it is stored. */
export interface ReplyDraft {
  text: string;
  mood: Mood;
  attachments: ChatAttachment[];
  openQuestion?: OpenQuestion;
}

export interface ChatMessage {
  /** Display order. It does not depend on the device's clock. */
  sequence: number;
  id: string;
  role: (typeof CHAT_ROLES)[number];
  text: string;
  language: Language;
  /** Null for a typed message and for a reply. */
  audioDurationSec: number | null;
  mood: Mood;
  attachments: ChatAttachment[];
  /** The user message that a reply answers. Null for a user message and for a reply to a button. */
  replyToId: string | null;
  openQuestion: OpenQuestion | null;
  /** An ISO instant in UTC. */
  createdAt: string;
}

/** A user message that has no reply yet, with the instant and time zone in which it was typed. */
export interface QueuedMessage {
  queueSequence: number;
  nowIso: string;
  tz: string;
  message: ChatMessage;
}

/** Identifies an attachment within the chat. */
export interface AttachmentLocation {
  messageId: string;
  attachmentIndex: number;
}
