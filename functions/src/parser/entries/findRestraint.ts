import type { UnclearReason } from '../../../../domain/api/parseMessage';
import {
  containsRole,
  findClauseBounds,
  hasRole,
  isMoneyVerb,
  isNoun,
  isPastVerb,
  type Token,
  type Tokens,
} from '../token';
import { isRemark } from './detectRemarks';
import type { Segment } from './splitSegments';

/** Why a segment with an amount reports no completed transaction. */
export type Restraint = Extract<UnclearReason, 'plan' | 'negation' | 'notUnderstood'>;

/** True for "waived", and for a negator whose object is a money verb or an amount: "didn't end up buying". */
export function isNegation(tokens: Tokens, index: number): boolean {
  if (!hasRole(tokens[index], 'negator')) return hasRole(tokens[index], 'cancellation');
  const next = tokens[index + 1];
  const object = hasRole(next, 'stopword', 'hesitation', 'recipientMarker') ? tokens[index + 2] : next;
  return isMoneyVerb(object) || (object?.money !== undefined && !hasRole(tokens[index], 'approximator'));
}

function isPastPayment(token: Token): boolean {
  return hasRole(token, 'payVerb', 'buyVerb') && !hasRole(token, 'plan');
}

function isPlan(tokens: Tokens, index: number): boolean {
  if (!hasRole(tokens[index], 'plan')) return false;
  // "ابي" is "I want" at the start of a message and before an item, and otherwise "my father".
  return !hasRole(tokens[index], 'person') || (index === 0 && isNoun(tokens[1]));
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
  return !segment.tokens.slice(clauseStart, markerIndex).some(isPastPayment);
}

function isQuestion({ tokens, amountIndex }: Segment): boolean {
  const { start, end } = findClauseBounds(tokens, amountIndex);
  if (hasRole(tokens[start], 'question') || hasRole(tokens[0], 'presentCopula')) return true;
  // "can you add 20 for lunch?" is a request.
  if (containsRole(tokens.slice(0, amountIndex), 'logCommand')) return false;
  const isUnfinished = hasRole(tokens.at(-1), 'questionMark') && !tokens.slice(0, end).some(isMoneyVerb);
  return (
    hasRole(tokens[end], 'questionMark') ||
    (isUnfinished && containsRole(tokens, 'copula', 'question', 'affordability'))
  );
}

function isNegated(segment: Segment): boolean {
  const { tokens, amountIndex } = segment;
  // "ما صرفت إلا 20" and "didn't spend anything except 20" report the 20.
  const isException = hasRole(tokens[amountIndex - 1], 'exceptMarker') && !hasRole(tokens[amountIndex - 1], 'negator');
  if (isException) return false;
  const isMarker = (_: Token, index: number): boolean => isNegation(tokens, index);
  if (governsAmount(segment, isMarker)) return true;
  const isCompleted = containsRole(tokens.slice(0, amountIndex), 'payVerb', 'buyVerb');
  return tokens.some((token, index) => {
    if (index <= amountIndex) return false;
    // "uber 23, should have walked" regrets a payment.
    if (hasRole(token, 'counterfactual')) return !isCompleted && isMoneyVerb(tokens[index + 1]);
    return hasRole(token, 'cancellation') || (!isCompleted && isMarker(token, index));
  });
}

/** "later" is in the future in "paying rent later", but not in "coffee 4, later lunch 12". */
function isFutureDate(tokens: Tokens, index: number): boolean {
  const isPostponed =
    hasRole(tokens[index], 'postponement') && (isNoun(tokens[index - 1]) || index === tokens.length - 1);
  return isPostponed || tokens[index]?.dateTime?.problem === 'plan';
}

/** "tomorrow" dates the payment unless the verb is in the past: "booked a hotel, arriving tomorrow". */
function isDatedInFuture({ tokens, amountIndex }: Segment): boolean {
  const futureIndex = tokens.findIndex((_, index) => isFutureDate(tokens, index));
  if (futureIndex === -1 || containsRole(tokens, 'completedVerb', 'reimbursement', 'repayment')) return false;
  const verbIndex = tokens.slice(0, amountIndex).findIndex(isMoneyVerb);
  return verbIndex === -1 || futureIndex < verbIndex || !isPastVerb(tokens[verbIndex]);
}

/** True for "rent 1200 is due" and "shoes 80, will buy them". In "taxi 40, work will repay it", the taxi is paid. */
function isPlannedAfterAmount({ tokens, amountIndex }: Segment): boolean {
  if (tokens.slice(0, amountIndex).some(isMoneyVerb)) return false;
  if (containsRole(tokens, 'workCost', 'reimbursement', 'repayment', 'split', 'halves')) return false;
  const { end } = findClauseBounds(tokens, amountIndex);
  const isPlannedPayment = (token: Token, index: number): boolean =>
    isPlan(tokens, index) && (index < end || isMoneyVerb(token) || isMoneyVerb(tokens[index + 1]));
  return tokens.some((token, index) => index > amountIndex && isPlannedPayment(token, index));
}

function isPlanned(segment: Segment): boolean {
  const isPlannedBeforeAmount = governsAmount(segment, (_, index) => isPlan(segment.tokens, index));
  return isPlannedBeforeAmount || isPlannedAfterAmount(segment) || isDatedInFuture(segment);
}

/** True for a balance, a price or a debt: "I have 200 left", "my rent is 1200". */
function isStatement({ tokens, amountIndex }: Segment): boolean {
  const { start, end } = findClauseBounds(tokens, amountIndex);
  const clause = tokens.slice(start, end);
  // A clause that is only an amount belongs to the words before it: "they quoted me a lot, 900".
  const scope = clause.some((token) => isNoun(token) || isMoneyVerb(token)) ? clause : tokens.slice(0, end);
  if (containsRole(scope, 'habit', 'balance')) return !containsRole(scope, 'completedVerb');
  // The budget of "toner 30, keep it out of my budget" is not the amount.
  if (containsRole(scope, 'workCost')) return false;
  // A `priceChange` that opens the clause has another subject: "صار بنشر ب 20".
  const isCurrentPrice =
    hasRole(tokens[amountIndex - 1], 'presentCopula', 'priceChange') ||
    containsRole(tokens.slice(start + 1, amountIndex), 'priceChange');
  const isInstruction = scope.some((token, index) => hasRole(token, 'instruction') && !isNoun(scope[index - 1]));
  const hasMarker = isCurrentPrice || isInstruction || containsRole(scope, 'statement', 'remaining', 'debt');
  return hasMarker && !tokens.slice(0, end).some(isMoneyVerb);
}

/** Returns why the segment must not be logged, or null when it reports a completed transaction. */
export function findRestraint(segment: Segment): Restraint | null {
  if (isQuestion(segment)) return 'notUnderstood';
  if (isNegated(segment)) return 'negation';
  if (isPlanned(segment)) return 'plan';
  return isStatement(segment) || isRemark(segment) ? 'notUnderstood' : null;
}
