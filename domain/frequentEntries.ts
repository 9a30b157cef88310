import type { Amount } from './money';
import { normalizeDigits, normalizeText } from './text';
import type { Transaction } from './transaction';

const MIN_OCCURRENCE_COUNT = 2;
const MAX_SUGGESTION_COUNT = 3;
const MAX_SUGGESTED_NOTE_LENGTH = 24;

export interface FrequentEntry {
  note: string;
  amount: Amount;
}

export type SuggestionCandidate = Pick<Transaction, 'type' | 'note' | 'amount' | 'excluded' | 'splitExpenseId'>;

function isSuggestible({ type, note, excluded, splitExpenseId }: SuggestionCandidate): boolean {
  const hasShortNote = note !== '' && note.length <= MAX_SUGGESTED_NOTE_LENGTH;
  // A suggestion is sent as text, where a number in the note could be read as an amount: "Pier 39 lunch 30".
  const hasDigit = /\d/.test(normalizeDigits(note));
  return type === 'expense' && hasShortNote && !hasDigit && !excluded && splitExpenseId === null;
}

/** Returns the most repeated notes among `transactions` (newest first), each with its latest amount. */
export function listFrequentEntries(transactions: readonly SuggestionCandidate[]): FrequentEntry[] {
  const countByNote = new Map<string, { entry: FrequentEntry; occurrenceCount: number }>();
  for (const { note, amount } of transactions.filter(isSuggestible)) {
    const key = normalizeText(note);
    const { entry, occurrenceCount } = countByNote.get(key) ?? { entry: { note, amount }, occurrenceCount: 0 };
    countByNote.set(key, { entry, occurrenceCount: occurrenceCount + 1 });
  }
  return [...countByNote.values()]
    .filter(({ occurrenceCount }) => occurrenceCount >= MIN_OCCURRENCE_COUNT)
    .sort((first, second) => second.occurrenceCount - first.occurrenceCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ entry }) => entry);
}
