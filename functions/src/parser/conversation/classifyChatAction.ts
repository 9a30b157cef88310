import type { ChatAction } from '../../../../domain/api/parseMessage';
import type { LocalDateTime } from '../timeZone';
import {
  containsAmount,
  containsRole,
  hasCategory,
  hasRole,
  isMoneyVerb,
  isPastVerb,
  isUnknownWord,
  listAmounts,
  type Token,
  type Tokens,
} from '../token';
import { findPeriod, hasUnsupportedFilter, isAsked } from './questions';
import { readCorrection, readUndo } from './readEntryChange';
import { readRepayment } from './readRepayment';
import { readTotalQuery } from './readTotalQuery';

const SMALL_TALK_TOPICS = ['help', 'thanks', 'greeting'] as const;

function readAffordabilityQuery(tokens: Tokens): ChatAction | null {
  const [amount, ...otherAmounts] = listAmounts(tokens);
  const isQuery = containsRole(tokens, 'affordability') && amount !== undefined && otherAmounts.length === 0;
  return isQuery ? { kind: 'affordabilityQuery', amount } : null;
}

/** Reads "set my budget to 60", "my budget is 60" and "how do I change my budget". */
function readBudgetChange(tokens: Tokens): ChatAction | null {
  const isOtherSubject = (token: Token): boolean =>
    !hasRole(token, 'budget', 'budgetChange') &&
    (hasCategory(token) ||
      isPastVerb(token) ||
      hasRole(token, 'remaining', 'affordability', 'account', 'workCost', 'negator'));
  if (!containsRole(tokens, 'budget') || tokens.some(isOtherSubject)) return null;
  const statesBudget = containsAmount(tokens) && !isAsked(tokens) && !tokens.some(isUnknownWord);
  // In "is my budget set?", the verb closes the question and asks for no change.
  const lastWord = tokens.findLast((token) => !hasRole(token, 'questionMark'));
  const asksAboutState = isAsked(tokens) && hasRole(lastWord, 'budgetChange');
  return statesBudget || (containsRole(tokens, 'budgetChange') && !asksAboutState) ? { kind: 'budgetChange' } : null;
}

function readRemainingQuery(tokens: Tokens): ChatAction | null {
  if (containsRole(tokens, 'tomorrow')) return { kind: 'remainingQuery', period: 'tomorrow' };
  const isAboutOtherDay = tokens.some((token) => token.dateTime && token.term?.period !== 'today');
  // "my budget per day" names a duration, and no period.
  const isAboutMonth = containsRole(tokens, 'monthBudget') && !tokens.some((token) => token.term?.durationMinutes);
  const period = findPeriod(tokens) ?? (isAboutMonth ? 'month' : 'today');
  return !isAboutOtherDay && (period === 'today' || period === 'month') ? { kind: 'remainingQuery', period } : null;
}

/** True for "what's left", "budget tomorrow" and "كم اصرف بكرة". */
function asksForRemaining(tokens: Tokens): boolean {
  if (containsRole(tokens, 'remaining', 'affordability')) return true;
  const isOtherSubject = (token: Token): boolean =>
    isPastVerb(token) || (hasCategory(token) && !hasRole(token, 'tomorrow'));
  return (
    containsRole(tokens, 'tomorrow') && containsRole(tokens, 'budget', 'amountQuestion') && !tokens.some(isOtherSubject)
  );
}

/** Reads "how much have I saved". Savings have no category, so "how much did I save on shoes" is not one. */
function readSavingsQuery(tokens: Tokens): ChatAction | null {
  const isAnswerable =
    !tokens.some(hasCategory) && !containsRole(tokens, 'help', 'plan') && !hasUnsupportedFilter(tokens);
  return isAnswerable ? { kind: 'savingsQuery', period: findPeriod(tokens) ?? 'month' } : null;
}

/** Reads the questions that hold no amount. */
function readQuery(tokens: Tokens): ChatAction | null {
  if (containsAmount(tokens)) return null;
  if (isAsked(tokens) || !tokens.some(isUnknownWord)) {
    if (containsRole(tokens, 'debt')) return { kind: 'debtQuery' };
    if (asksForRemaining(tokens)) return readRemainingQuery(tokens);
  }
  if (isAsked(tokens) && containsRole(tokens, 'savings')) return readSavingsQuery(tokens);
  return readTotalQuery(tokens);
}

function readSmallTalk(tokens: Tokens): ChatAction | null {
  const topic = SMALL_TALK_TOPICS.find((role) => containsRole(tokens, role));
  const reportsEntry = tokens.some((token) => token.money || hasCategory(token) || isMoneyVerb(token));
  return topic === 'help' || (topic && !reportsEntry) ? { kind: 'smallTalk', topic } : null;
}

/** Returns what the message asks the app to do, or null when it reports entries or is not understood. */
export function classifyChatAction(tokens: Tokens, now: LocalDateTime): ChatAction | null {
  if (tokens.some((token) => token.money?.problem)) return null;
  const action =
    readBudgetChange(tokens) ??
    readUndo(tokens) ??
    readRepayment(tokens, now) ??
    readAffordabilityQuery(tokens) ??
    readCorrection(tokens, now) ??
    readQuery(tokens);
  return action ?? (containsAmount(tokens) ? null : readSmallTalk(tokens));
}
