import type { TransactionType } from '../../../../domain/transaction';
import { containsRole, hasCategory, hasRole, isArabic, isUnknownWord, type Token, type Tokens } from '../token';
import type { Segment } from './splitSegments';

export type Direction = TransactionType | 'unclear';

export function isPerson(token: Token | undefined): boolean {
  return hasRole(token, 'person', 'incomeSource', 'employee') || token?.term?.memberName !== undefined;
}

export function isExpenseItem(token: Token): boolean {
  return hasCategory(token) && !hasRole(token, 'incomeNoun') && !isPerson(token);
}

/** Returns the next token that is not a stopword. */
export function findNextContent(tokens: Tokens, index: number): Token | undefined {
  return tokens.slice(index + 1, index + 4).find((token) => !hasRole(token, 'stopword') || isPerson(token));
}

export function hasPersonAfter(tokens: Tokens, markerRole: 'sourceMarker' | 'recipientMarker'): boolean {
  return tokens.some((token, index) => hasRole(token, markerRole) && isPerson(findNextContent(tokens, index)));
}

/** True for "50 from Jake", "Venmo from Jake 50" and "gift from mom 50", but not for "uber from work 12". */
function isFromOtherParty({ tokens, amountIndex }: Segment): boolean {
  const purchaseIndex = tokens.findIndex(
    (token) => isExpenseItem(token) && !hasRole(token, 'gratuity') && token.term?.category !== 'bills'
  );
  const sourceIndex = tokens.findIndex((token) => hasRole(token, 'sourceMarker'));
  if (hasPersonAfter(tokens, 'sourceMarker')) return purchaseIndex === -1 || purchaseIndex > sourceIndex;
  const isSourceOfMoney = sourceIndex - 1 === amountIndex || hasRole(tokens[sourceIndex - 1], 'payment');
  return isSourceOfMoney && !tokens.some(isExpenseItem) && !containsRole(tokens, 'ownAccount');
}

/** True for "zorba from the lady 60", whose unknown word may be goods or money. */
function hasUnknownObject(tokens: Tokens): boolean {
  const object = tokens.slice(
    0,
    tokens.findIndex((token) => hasRole(token, 'sourceMarker'))
  );
  const namesMoney = object.some((token) => token.money ?? hasRole(token, 'payment', 'gratuity', 'incomeVerb'));
  return isUnknownWord(object.at(-1)) && !namesMoney;
}

/** "refund from Amazon" is income, but an income noun can also describe a cost: "commission fee", "maid's salary". */
function classifyIncomeNoun(tokens: Tokens): Direction {
  if (hasPersonAfter(tokens, 'recipientMarker') || containsRole(tokens, 'employee')) return 'expense';
  const index = tokens.findIndex((token) => hasRole(token, 'incomeNoun'));
  const [previous, noun, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  // "my brother's salary" and "راتب اخوي" are someone else's.
  if (noun?.term?.category === 'salary' && hasRole(isArabic(noun) ? next : previous, 'person')) return 'unclear';
  return hasRole(next, 'charge') && !isArabic(next) ? 'expense' : 'income';
}

/** Returns the direction that the segment's nouns and prepositions give, or null when they give none. */
export function classifyByNouns(segment: Segment): Direction | null {
  const { tokens } = segment;
  if (containsRole(tokens, 'pocketMoney') && hasPersonAfter(tokens, 'sourceMarker')) {
    return containsRole(tokens, 'incomeSource') || tokens.some(isExpenseItem) ? 'unclear' : 'income';
  }
  if (containsRole(tokens, 'expenseNoun')) return 'expense';
  if (containsRole(tokens, 'incomeNoun')) return classifyIncomeNoun(tokens);
  if (isFromOtherParty(segment)) return hasUnknownObject(tokens) ? 'unclear' : 'income';
  return hasPersonAfter(tokens, 'recipientMarker') ? 'expense' : null;
}
