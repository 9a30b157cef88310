import type { Segment } from './splitSegments';
import { containsRole, findClauseBounds, hasRole, isMoneyVerb, type Token, type Tokens } from './token';

/** Why a segment with an amount reports no completed transaction. */
export type Restraint = 'plan' | 'negation' | 'question' | 'statement';

/** How many tokens after a negator the verb that it negates can be: "didn't end up buying". */
const NEGATION_WINDOW = 2;

function isNegation(tokens: Tokens, index: number): boolean {
  if (hasRole(tokens[index], 'cancellation')) return true;
  if (!hasRole(tokens[index], 'negator')) return false;
  const { end } = findClauseBounds(tokens.slice(index, index + 1 + NEGATION_WINDOW), 0);
  return tokens.slice(index + 1, index + end).some((token) => isMoneyVerb(token) || token.money !== undefined);
}

function isPlan(token: Token): boolean {
  return hasRole(token, 'plan') && token.term?.memberName === undefined;
}

/** True when a later clause, up to the amount's own, has a verb: "wanted pizza but bought a salad for 9". */
function isOverridden({ tokens, amountIndex }: Segment, markerIndex: number): boolean {
  const markerClauseEnd = findClauseBounds(tokens, markerIndex).end;
  return tokens.slice(markerClauseEnd, findClauseBounds(tokens, amountIndex).end).some(isMoneyVerb);
}

/** True when the last matching token up to the amount is still in force at the amount. */
function governsAmount(segment: Segment, isMarker: (token: Token, index: number) => boolean): boolean {
  const markerIndex = segment.tokens.slice(0, segment.amountIndex).findLastIndex(isMarker);
  if (markerIndex === -1 || isOverridden(segment, markerIndex)) return false;
  // In "paid for the course I want to take, 50", the marker describes the item.
  const clauseStart = findClauseBounds(segment.tokens, markerIndex).start;
  return !containsRole(segment.tokens.slice(clauseStart, markerIndex), 'payVerb', 'buyVerb');
}

function isQuestion({ tokens, amountIndex }: Segment): boolean {
  const { start, end } = findClauseBounds(tokens, amountIndex);
  if (containsRole(tokens.slice(0, amountIndex), 'logCommand')) return false;
  const hasVerb = tokens.slice(0, end).some(isMoneyVerb);
  const endsWithQuestion = hasRole(tokens.at(-1), 'questionMark') && !hasVerb && containsRole(tokens, 'copula');
  return hasRole(tokens[start], 'question') || hasRole(tokens[end], 'questionMark') || endsWithQuestion;
}

function isNegated(segment: Segment): boolean {
  const { tokens, amountIndex } = segment;
  const isMarker = (_: Token, index: number): boolean => isNegation(tokens, index);
  if (governsAmount(segment, isMarker)) return true;
  const isCompleted = containsRole(tokens.slice(0, amountIndex), 'payVerb', 'buyVerb');
  return tokens.some((token, index) => {
    if (index <= amountIndex) return false;
    return hasRole(token, 'cancellation') || (!isCompleted && isMarker(token, index));
  });
}

function isPlanned(segment: Segment): boolean {
  const { tokens, amountIndex } = segment;
  if (governsAmount(segment, isPlan)) return true;
  if (tokens.slice(0, amountIndex).some(isMoneyVerb)) return false;
  if (containsRole(tokens, 'workCost', 'reimbursement', 'repayment', 'split', 'halves')) return false;
  if (tokens.some((token) => token.when?.problem === 'plan')) return true;

  const { end } = findClauseBounds(tokens, amountIndex);
  const isPlannedPayment = (token: Token, index: number): boolean =>
    isPlan(token) && (index < end || isMoneyVerb(token) || isMoneyVerb(tokens[index + 1]));
  return tokens.some((token, index) => index > amountIndex && isPlannedPayment(token, index));
}

function isStatement(segment: Segment): boolean {
  const { tokens, amountIndex } = segment;
  const isMarker = (token: Token): boolean => hasRole(token, 'statement', 'remaining', 'debt');
  if (governsAmount(segment, isMarker)) return true;
  const { start, end } = findClauseBounds(tokens, amountIndex);
  const clause = tokens.slice(start, end);
  return !clause.some(isMoneyVerb) && clause.some(isMarker);
}

/** Returns why the segment must not be logged, or null when it reports a completed transaction. */
export function findRestraint(segment: Segment): Restraint | null {
  if (isQuestion(segment)) return 'question';
  if (isNegated(segment)) return 'negation';
  if (isPlanned(segment)) return 'plan';
  return isStatement(segment) ? 'statement' : null;
}
