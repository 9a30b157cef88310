import { z } from 'zod';

import { currencyCodeSchema } from './currency';
import { MAX_AMOUNT } from './money';
import { MAX_NOTE_LENGTH, TRANSACTION_SOURCES, TRANSACTION_TYPES, type Transaction } from './transaction';

/** Validates a `Transaction` that was stored as JSON. */
export const transactionSchema = z.object({
  id: z.string().min(1),
  type: z.enum(TRANSACTION_TYPES),
  amount: z.int().positive().max(MAX_AMOUNT),
  currency: currencyCodeSchema,
  categoryId: z.string(),
  occurredAt: z.iso.datetime(),
  localDate: z.iso.date(),
  note: z.string().max(MAX_NOTE_LENGTH),
  excluded: z.boolean(),
  source: z.enum(TRANSACTION_SOURCES),
  messageId: z.string().nullable(),
  splitExpenseId: z.string().nullable(),
  spendablePct: z.int().min(0).max(100),
  savedPortion: z.int().min(0).max(MAX_AMOUNT),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
}) satisfies z.ZodType<Transaction>;
