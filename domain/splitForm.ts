import { z } from 'zod';

import { toInstant, toLocalTime, type LocalDate } from './calendar';
import { OTHER_CATEGORY_ID } from './category';
import {
  getSelfMember,
  listActiveMembers,
  type Member,
  type Split,
  type SplitExpense,
  type SplitExpenseFields,
} from './group';
import { formatDecimal, type Amount } from './money';
import { resolveSplitAmount } from './split';
import { MAX_NOTE_LENGTH } from './transaction';
import { createAmountFieldSchema } from './transactionForm';

export interface SplitFormValues {
  /** The text as typed. */
  amountText: string;
  description: string;
  payerMemberId: string;
  sharedBy: string[];
  categoryId: string;
  date: LocalDate;
}

export type SplitFormOutput = Omit<SplitFormValues, 'amountText'> & { amount: Amount };

/** `expense` is null when the form adds an expense. */
interface SplitFormContext {
  expense: SplitExpense | null;
  currency: string;
}

export function createSplitFormValues(
  { expense, currency }: SplitFormContext,
  members: readonly Member[],
  today: LocalDate
): SplitFormValues {
  if (expense !== null) {
    const { amount, description, payerMemberId, sharedBy, categoryId, localDate } = expense;
    const amountText = formatDecimal(amount, currency);
    return { amountText, description, payerMemberId, sharedBy, categoryId, date: localDate };
  }
  return {
    amountText: '',
    description: '',
    payerMemberId: getSelfMember(members).id,
    sharedBy: listActiveMembers(members).map(({ id }) => id),
    categoryId: OTHER_CATEGORY_ID,
    date: today,
  };
}

/** An archived member is offered only on an expense that already involves them. */
export function listSelectableMembers(members: readonly Member[], expense: SplitExpense | null): Member[] {
  const involvedIds = expense === null ? [] : [expense.payerMemberId, ...expense.sharedBy];
  return members.filter(({ id, isArchived }) => !isArchived || involvedIds.includes(id));
}

/** Unedited text yields the stored amount, which may have more decimals than the text shows. */
function createAmountSchema({ expense, currency }: SplitFormContext): z.ZodType<Amount, string> {
  const initialText = expense === null ? '' : formatDecimal(expense.amount, currency);
  return createAmountFieldSchema(currency, initialText)
    .transform((amount) => amount ?? expense?.amount)
    .pipe(z.int());
}

/** The message of an `amountText` issue is an `AmountTextError`. */
export function createSplitFormSchema(context: SplitFormContext): z.ZodType<SplitFormOutput, SplitFormValues> {
  return z
    .object({
      amountText: createAmountSchema(context),
      description: z.string().trim().max(MAX_NOTE_LENGTH),
      payerMemberId: z.string(),
      sharedBy: z.array(z.string()).min(1),
      categoryId: z.string(),
      date: z.iso.date(),
    })
    .transform(({ amountText, ...fields }) => ({ ...fields, amount: amountText }));
}

/** Returns the split that saving would store, or null while the amount is invalid or nobody shares. */
export function previewSplit(
  context: SplitFormContext,
  { amountText, payerMemberId, sharedBy }: Pick<SplitFormValues, 'amountText' | 'payerMemberId' | 'sharedBy'>
): Split | null {
  const { data: amount } = createAmountSchema(context).safeParse(amountText);
  if (amount === undefined || sharedBy.length === 0) return null;
  return { payerMemberId, sharedBy, ...resolveSplitAmount(amount, context.currency, context.expense) };
}

/** The form has no time field: an edited expense keeps its time of day, and a new one takes that of `now`. */
export function toSplitExpenseFields(
  { date, ...fields }: SplitFormOutput,
  expense: SplitExpense | null,
  now: Date
): SplitExpenseFields {
  if (expense?.localDate === date) return { ...fields, localDate: date, occurredAt: expense.occurredAt };
  const time = toLocalTime(expense === null ? now : new Date(expense.occurredAt));
  return { ...fields, localDate: date, occurredAt: toInstant(date, time).toISOString() };
}
