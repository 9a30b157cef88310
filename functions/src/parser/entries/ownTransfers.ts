import { containsRole, hasCategory, hasRole, isMoneyVerb, type Token, type Tokens } from '../token';
import { isPerson } from './nounDirection';

/** True for money that stays the user's: a withdrawal, a loan, a move to savings. */
export function isOwnTransfer(tokens: Tokens): boolean {
  const isExplained = (token: Token): boolean =>
    hasCategory(token) || hasRole(token, 'completedVerb', 'incomeNoun', 'incomeVerb');
  return containsRole(tokens, 'ownTransfer', 'ownAccount') && !tokens.some(isExplained);
}

/** True for a withdrawal or a move between the user's accounts. A loan or a deposit may involve another party. */
export function isInternalTransfer(tokens: Tokens): boolean {
  if (!isOwnTransfer(tokens) || !containsRole(tokens, 'internalTransfer')) return false;
  if (tokens.some(isPerson) || containsRole(tokens, 'charge', 'expenseNoun', 'buyVerb')) return false;
  // "put 200 in savings" names where the money went, unlike "the ATM charged me 3".
  return !tokens.some(isMoneyVerb) || containsRole(tokens, 'sourceMarker', 'recipientMarker', 'purposeMarker');
}
