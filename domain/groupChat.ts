import { z } from 'zod';

import { currencyCodeSchema } from './currency';

const expenseFieldsSchema = z.object({
  amount: z.int().positive(),
  description: z.string(),
  categoryId: z.string(),
  occurredAt: z.iso.datetime({ offset: true }),
  localDate: z.iso.date(),
  excluded: z.boolean(),
});

/** A split sentence that is not logged yet. People are names, because they may not be members. */
const splitDraftSchema = expenseFieldsSchema.extend({
  /** The user's message. */
  messageId: z.string(),
  /** Null until a group is selected. */
  groupId: z.string().nullable(),
  payerName: z.string(),
  /** Empty means everyone. */
  sharedByNames: z.array(z.string()),
  excludeNames: z.array(z.string()),
  /** Names that the user agreed to add. They become members when the expense is logged. */
  confirmedNames: z.array(z.string()),
});
export type SplitDraft = z.infer<typeof splitDraftSchema>;

export function listDraftNames({ payerName, sharedByNames }: SplitDraft): string[] {
  return [payerName, ...sharedByNames];
}

/** One button under a question. */
const splitChoiceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('selectGroup'), groupId: z.string(), groupName: z.string() }),
  z.object({ kind: z.literal('createGroup'), groupName: z.string(), memberNames: z.array(z.string()) }),
  z.object({ kind: z.literal('replaceName'), name: z.string(), memberName: z.string() }),
  z.object({ kind: z.literal('addMembers'), names: z.array(z.string()) }),
  z.object({ kind: z.literal('ignoreExclusion'), name: z.string() }),
  z.object({ kind: z.literal('cancel') }),
]);
export type SplitChoice = z.infer<typeof splitChoiceSchema>;

const splitAttachmentSchema = z.object({
  kind: z.literal('splitExpense'),
  splitExpenseId: z.string(),
  /** The expense that Undo deleted, kept so that the card can restore it. */
  undoneExpense: expenseFieldsSchema
    .extend({
      groupId: z.string(),
      currency: currencyCodeSchema,
      payerMemberId: z.string(),
      sharedBy: z.array(z.string()).min(1),
    })
    .optional(),
});
export type SplitAttachment = z.infer<typeof splitAttachmentSchema>;

export const groupAttachmentSchema = z.discriminatedUnion('kind', [
  splitAttachmentSchema,
  z.object({ kind: z.literal('splitQuestion'), draft: splitDraftSchema, choices: z.array(splitChoiceSchema) }),
  /** Replaces a `splitQuestion` once it is answered. */
  z.object({ kind: z.literal('splitAnswer'), choice: splitChoiceSchema }),
  z.object({ kind: z.literal('transferOffer'), settlementId: z.string() }),
  z.object({ kind: z.literal('groupLink'), groupId: z.string() }),
]);
export type GroupAttachment = z.infer<typeof groupAttachmentSchema>;
