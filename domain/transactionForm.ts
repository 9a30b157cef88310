import { z } from 'zod';

import { parseAmountText } from './amountText';
import { toLocalDate, toLocalTime, type LocalDate } from './calendar';
import { OTHER_CATEGORY_ID, type Category } from './category';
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

/** Income starts in the first income category, and an expense in `other`. */
export function getDefaultCategoryId(categories: Category[], type: TransactionType): string {
  const incomeCategory = type === 'income' ? categories.find(({ kind }) => kind === 'income') : undefined;
  return incomeCategory?.id ?? OTHER_CATEGORY_ID;
}

export function createNewFormValues(
  now: Date,
  categories: Category[],
  preset: { date?: LocalDate; type?: TransactionType }
): TransactionFormValues {
  const type = preset.type ?? 'expense';
  return {
    type,
    amountText: '',
    categoryId: getDefaultCategoryId(categories, type),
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
 * The message of an issue is an `AmountTextError`.
 * Text equal to a non-empty `initialAmountText` gives null, because it is only a rounded view of the stored amount.
 */
export function createAmountFieldSchema(currency: string, initialAmountText: string): z.ZodType<Amount | null, string> {
  return z.string().transform((text, context) => {
    if (text !== '' && text === initialAmountText) return null;
    const result = parseAmountText(text, currency);
    if (result.isValid) return result.amount;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

export function createTransactionFormSchema(
  currency: string,
  initialAmountText: string
): z.ZodType<TransactionFormOutput, TransactionFormValues> {
  return z
    .object({
      type: z.enum(TRANSACTION_TYPES),
      amountText: createAmountFieldSchema(currency, initialAmountText),
      categoryId: z.string(),
      date: z.iso.date(),
      time: z.iso.time({ precision: -1 }),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
      excluded: z.boolean(),
    })
    .transform(({ amountText, ...fields }) => ({ ...fields, amount: amountText }));
}
