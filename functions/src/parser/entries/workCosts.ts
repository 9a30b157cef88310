import type { TransactionType } from '../../../../domain/transaction';
import { containsRole, hasCategory, hasRole, type Token, type Tokens } from '../token';
import type { Role } from '../vocabulary/role';

/** How many tokens before a marker its negator can be: "won't be reimbursed". */
const NEGATION_WINDOW = 2;

function containsAffirmed(tokens: Tokens, role: Role): boolean {
  const isNegated = (index: number): boolean =>
    containsRole(tokens.slice(Math.max(0, index - NEGATION_WINDOW), index), 'negator');
  return tokens.some((token, index) => hasRole(token, role) && !isNegated(index));
}

/** True for a work cost, or for the reimbursement of one. */
export function isExcluded(tokens: Tokens, type: TransactionType, category: string): boolean {
  if (containsAffirmed(tokens, 'personalCost')) return false;
  const isRepaidByEmployer = containsAffirmed(tokens, 'repayment') && containsRole(tokens, 'employer', 'workCost');
  const isRepaidLater = type === 'income' || containsRole(tokens, 'plan', 'selfObject');
  if (containsAffirmed(tokens, 'reimbursement') || (isRepaidByEmployer && isRepaidLater)) return true;
  // "للشغل" is "for work", except after a ride, where it is "to work".
  const isForWork = containsAffirmed(tokens, 'workPurpose') && category !== 'transport';
  return type === 'expense' && (isForWork || containsAffirmed(tokens, 'workCost'));
}

/** True when one marker covers every entry: "business trip: hotel 300, taxi 40" and "…, both for work". */
export function isWholeMessageWorkCost(tokens: Tokens): boolean {
  const isForAll = (token: Token, index: number): boolean =>
    hasRole(token, 'allEntries') && hasRole(tokens[index + 1], 'workCost', 'workPurpose', 'reimbursement');
  return (hasRole(tokens[0], 'workCost') && !hasCategory(tokens[0])) || tokens.some(isForAll);
}
