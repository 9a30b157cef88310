import type { LocalDate } from './calendar';
import type { Amount } from './money';

export const TRANSACTION_TYPES = ['expense', 'income'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_SOURCES = ['text', 'voice', 'manual', 'split'] as const;
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

export const MAX_NOTE_LENGTH = 200;

export interface Transaction {
  id: string;
  type: TransactionType;
  amount: Amount;
  /** The currency when the entry was logged. Screens label every amount with the current currency setting. */
  currency: string;
  categoryId: string;
  /** An ISO instant in UTC, as are `createdAt` and `updatedAt`. */
  occurredAt: string;
  /** Fixed when the entry is logged, so that a time zone change never moves it to another day. */
  localDate: LocalDate;
  note: string;
  /** An excluded entry counts in reports and nowhere in the budget. */
  excluded: boolean;
  source: TransactionSource;
  /** The user's chat message that created the entry. */
  messageId: string | null;
  splitExpenseId: string | null;
  /** The spendable percentage in force when the entry was logged. */
  spendablePct: number;
  /** The part of an income that is not spendable; 0 for expenses and excluded income. */
  savedPortion: Amount;
  createdAt: string;
  updatedAt: string;
}

/** Money in and out, excluded entries included. */
export interface CashFlow {
  income: Amount;
  expense: Amount;
}
