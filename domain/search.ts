import { parseDecimalText } from './amountText';
import { roundAmount, type Amount } from './money';
import { normalizeText } from './text';
import type { Transaction } from './transaction';

export interface SearchContext {
  currency: string;
  /** Every name under which a category can be found, such as its English and Arabic names. */
  categoryNamesById: ReadonlyMap<string, readonly string[]>;
}

type SearchableEntry = Pick<Transaction, 'amount' | 'note' | 'categoryId'>;

/** `amounts` is empty unless `text` is a number. */
interface SearchTerm {
  text: string;
  amounts: Amount[];
}

const LEADING_SIGN = /^[-−+]/;
const NUMBER = /\d+(?:[.,٫٬]\d+)*/g;

/** An ambiguous number such as "1.250" gives both of its readings, because a search has no way to ask. */
function parseTerm(text: string, currency: string): SearchTerm {
  const numberText = text.replace(LEADING_SIGN, '');
  const result = parseDecimalText(numberText, currency);
  if (result.isValid) return { text: numberText, amounts: [result.amount] };
  if (result.error !== 'ambiguous') return { text, amounts: [] };

  const readings = ['٫', '٬'].map((separator) => parseDecimalText(numberText.replace(/[.,،]/, separator), currency));
  return { text: numberText, amounts: readings.flatMap((reading) => (reading.isValid ? [reading.amount] : [])) };
}

function parseQuery(query: string, currency: string): SearchTerm[] {
  const text = normalizeText(query);
  if (text === '') return [];

  // A number can contain spaces ("1 250", "$ 4"), so the whole query is tried before its words.
  const wholeQuery = parseTerm(text, currency);
  return wholeQuery.amounts.length > 0 ? [wholeQuery] : text.split(' ').map((word) => parseTerm(word, currency));
}

/** A number matches the stored amount, the displayed amount or a whole number in the text: 4 never finds 45. */
function matchesTerm(term: SearchTerm, entryText: string, entryAmounts: Amount[]): boolean {
  if (term.amounts.length === 0) return entryText.includes(term.text);
  const numbersInText: string[] = entryText.match(NUMBER) ?? [];
  return term.amounts.some((amount) => entryAmounts.includes(amount)) || numbersInText.includes(term.text);
}

/** Returns the entries whose note, category or amount matches every word of `query`, in their original order. */
export function searchEntries<Entry extends SearchableEntry>(
  entries: Entry[],
  query: string,
  { currency, categoryNamesById }: SearchContext
): Entry[] {
  const terms = parseQuery(query, currency);
  if (terms.length === 0) return entries;

  const categoryTextById = new Map([...categoryNamesById].map(([id, names]) => [id, normalizeText(names.join(' '))]));
  return entries.filter(({ amount, note, categoryId }) => {
    const entryText = `${normalizeText(note)} ${categoryTextById.get(categoryId) ?? ''}`;
    return terms.every((term) => matchesTerm(term, entryText, [amount, roundAmount(amount, currency)]));
  });
}
