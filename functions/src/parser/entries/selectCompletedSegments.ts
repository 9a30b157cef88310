import { isItem } from '../amounts/candidate';
import { isMoneyVerb, isSeparator } from '../token';
import { isRemark } from './detectRemarks';
import { findRestraint, type Restraint } from './findRestraint';
import { isInternalTransfer } from './ownTransfers';
import { createRejection, type Rejection } from './rejection';
import type { Segment } from './splitSegments';

/** A marker in another clause may describe something else, which a model can tell. */
function rejectSegment(restraint: Restraint, { tokens }: Segment): Rejection {
  const rejection = createRejection(restraint, tokens);
  return tokens.slice(0, -1).some(isSeparator) ? { ...rejection, isCertain: false } : rejection;
}

/**
 * Drops plans, negations, balances and internal transfers.
 * A segment without a verb continues the plan or negation before it.
 */
export function selectCompletedSegments(segments: readonly Segment[]): Segment[] | Rejection {
  const completed: Segment[] = [];
  let firstRejection: Rejection | undefined;
  let restraint: Restraint | null = null;
  for (const segment of segments) {
    const isContinuation: boolean = restraint !== 'notUnderstood' && !segment.tokens.some(isMoneyVerb);
    restraint = findRestraint(segment) ?? (isContinuation ? restraint : null);
    // The coffee of "coffee is 5 and lunch 12" may be an entry, so it cannot be dropped silently.
    if (restraint === 'notUnderstood' && (segment.tokens.some(isItem) || isRemark(segment))) {
      return rejectSegment(restraint, segment);
    }
    const reason = restraint ?? (isInternalTransfer(segment.tokens) ? 'negation' : null);
    if (reason === null) completed.push(segment);
    else firstRejection ??= rejectSegment(reason, segment);
  }
  return completed.length === 0 && firstRejection ? firstRejection : completed;
}
