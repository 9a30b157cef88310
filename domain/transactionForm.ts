import { z } from 'zod';

import { parseAmountText } from './amountText';
import { toLocalDate, toLocalTime, type LocalDate } from './calendar';
import { OTHER_CATEGORY_ID } from './category';
import { formatDecimal, type Amount } from './money';
import { MAX_NOTE_LENGTH, TRANSACTION_TYPES, type Transaction, type TransactionType } from './transaction';

export interface TransactionFormValues {
  type: TransactionType;
  /** The text as typed. It is parsed on save. */
  amountText: string;
  categoryId: string;
  date: LocalDate;
  /** HH:mm in the device's time zone. */
  time: string;
  note: string;
  excluded: boolean;
}

/** `amount` is null when the amount of an existing entry was not edited. */
export type TransactionFormOutput = Omit<TransactionFormValues, 'amountText'> & { amount: Amount | null };

export function createNewFormValues(
  now: Date,
  preset: { date?: LocalDate; type?: TransactionType }
): TransactionFormValues {
  return {
    type: preset.type ?? 'expense',
    amountText: '',
    categoryId: preset.type === 'income' ? 'salary' : OTHER_CATEGORY_ID,
    date: preset.date ?? toLocalDate(now),
    time: toLocalTime(now),
    note: '',
    excluded: false,
  };
}

export function toFormValues(transaction: Transaction, currency: string): TransactionFormValues {
  const { type, amount, categoryId, localDate, occurredAt, note, excluded } = transaction;
  return {
    type,
    amountText: formatDecimal(amount, currency),
    categoryId,
    date: localDate,
    time: toLocalTime(new Date(occurredAt)),
    note,
    excluded,
  };
}

/**
 * The message of an `amountText` issue is an `AmountTextError`.
 * Text equal to a non-empty `initialAmountText` is not parsed: it is a rounded view of the stored amount.
 */
export function createTransactionFormSchema(
  currency: string,
  initialAmountText: string
): z.ZodType<TransactionFormOutput, TransactionFormValues> {
  const amountSchema = z.string().transform((text, context) => {
    if (text !== '' && text === initialAmountText) return null;
    const result = parseAmountText(text, currency);
    if (result.isValid) return result.amount;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });

  return z
    .object({
      type: z.enum(TRANSACTION_TYPES),
      amountText: amountSchema,
      categoryId: z.string(),
      date: z.iso.date(),
      time: z.iso.time({ precision: -1 }),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
      excluded: z.boolean(),
    })
    .transform(({ amountText, ...fields }) => ({ ...fields, amount: amountText }));
}
