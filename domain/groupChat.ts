import { z } from 'zod';

export const groupAttachmentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('splitExpense'), splitExpenseId: z.string() }),
]);
export type GroupAttachment = z.infer<typeof groupAttachmentSchema>;
