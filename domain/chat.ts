import { z } from 'zod';

import { groupAttachmentSchema } from './groupChat';

export const MOODS = ['happy', 'concerned', 'celebrate', 'neutral'] as const;
export type Mood = (typeof MOODS)[number];

/** A card or a set of buttons shown under a reply. */
export const chatAttachmentSchema = z.union([
  z.object({ kind: z.literal('entry'), transactionId: z.string() }),
  groupAttachmentSchema,
]);
export type ChatAttachment = z.infer<typeof chatAttachmentSchema>;

/** A reply of the mascot, before it is stored. */
export interface ReplyDraft {
  text: string;
  mood: Mood;
  attachments: ChatAttachment[];
}
