import type { ChatAction } from '../../../../domain/api/parseMessage';
import { MAX_NOTE_LENGTH } from '../../../../domain/transaction';
import { findNamedCategory } from '../entries/classifyCategory';
import { containsRole, hasCategory, hasRole, isMoneyVerb, type Token, type Tokens } from '../token';
import { findPeriod, hasUnsupportedFilter, isAsked } from './questions';

function isSubject(token: Token): boolean {
  return hasCategory(token) && !isMoneyVerb(token) && token.term?.period === undefined;
}

/** Returns the items and merchants that the question names, or an empty string when it names only a category. */
function extractNoteFilter(subjects: Tokens): string {
  const isItem = (token: Token): boolean => !hasRole(token, 'categoryName') && token.term?.customCategory === undefined;
  return subjects
    .filter(isItem)
    .map(({ text }) => text)
    .join(' ')
    .slice(0, MAX_NOTE_LENGTH);
}

/** Reads "how much did I spend on dining last week" and "how much on coffee". */
export function readTotalQuery(tokens: Tokens): ChatAction | null {
  const period = findPeriod(tokens);
  const isIncome = containsRole(tokens, 'incomeVerb', 'incomeNoun', 'getVerb');
  // The first word of "show my expenses" is not the item "show".
  const filterTokens = tokens.slice(hasRole(tokens[0], 'report') ? 1 : 0);
  const subjects = filterTokens.filter(isSubject);
  const category = findNamedCategory(filterTokens);
  const asksAboutMoney = isIncome || containsRole(tokens, 'payVerb', 'expenseNoun', 'report', 'total');
  const isTotal = asksAboutMoney || (containsRole(tokens, 'amountQuestion') && (category ?? period) !== undefined);
  const isRequest = isAsked(tokens) || (period !== undefined && hasRole(tokens[0], 'total', 'expenseNoun'));
  if (!isRequest || !isTotal || containsRole(tokens, 'help', 'statement', 'instruction')) return null;
  const listsSubjects = containsRole(tokens, 'conjunction', 'rangeMarker') && subjects.length > 1;
  if (listsSubjects || hasUnsupportedFilter(tokens)) return null;

  const note = extractNoteFilter(subjects);
  const type = isIncome ? 'income' : 'expense';
  return { kind: 'totalQuery', type, category, period: period ?? 'month', ...(note !== '' && { note }) };
}
