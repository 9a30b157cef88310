import type { ChatAction } from '../../../../domain/api/parseMessage';
import { findNamedCategory } from '../entries/classifyCategory';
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
import type { Definition } from '../vocabulary/termTable';
import { readCorrection, readUndo } from './readEntryChange';
import { readRepayment } from './readRepayment';

const SMALL_TALK_TOPICS = ['help', 'thanks', 'greeting'] as const;

function isAsked(tokens: Tokens): boolean {
  return containsRole(tokens, 'question', 'questionMark', 'report');
}

function readAffordabilityQuery(tokens: Tokens): ChatAction | null {
  const [amount, ...otherAmounts] = listAmounts(tokens);
  const isQuery = containsRole(tokens, 'affordability') && amount !== undefined && otherAmounts.length === 0;
  return isQuery ? { kind: 'affordabilityQuery', amount } : null;
}

/** True for a period or a subject that a total cannot be filtered by: "in December", "this year", "on theremins". */
function hasUnsupportedFilter(tokens: Tokens, category: string | null): boolean {
  return tokens.some((token, index) => {
    const isPeriod = (token.dateTime ?? token.number ?? token.term?.month) !== undefined || hasRole(token, 'unit');
    const isSubject = isUnknownWord(token) && hasRole(tokens[index - 1], 'purposeMarker');
    return (isPeriod && token.term?.period === undefined) || (isSubject && category === null);
  });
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

function findPeriod(tokens: Tokens): Definition['period'] {
  return tokens.find((token) => token.term?.period)?.term?.period;
}

function readRemainingQuery(tokens: Tokens): ChatAction | null {
  if (containsRole(tokens, 'tomorrow')) return { kind: 'remainingQuery', period: 'tomorrow' };
  const isAboutOtherDay = tokens.some((token) => token.dateTime && token.term?.period !== 'today');
  return isAboutOtherDay
    ? null
    : { kind: 'remainingQuery', period: findPeriod(tokens) === 'month' ? 'month' : 'today' };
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
    !tokens.some(hasCategory) && !containsRole(tokens, 'help', 'plan') && !hasUnsupportedFilter(tokens, null);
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

  const period = findPeriod(tokens);
  const isIncome = containsRole(tokens, 'incomeVerb', 'incomeNoun', 'getVerb');
  const category = findNamedCategory(tokens);
  const asksAboutMoney = isIncome || containsRole(tokens, 'payVerb', 'expenseNoun', 'report', 'total');
  const isTotal = asksAboutMoney || (containsRole(tokens, 'amountQuestion') && (category ?? period) !== undefined);
  const isRequest = isAsked(tokens) || (period !== undefined && hasRole(tokens[0], 'total', 'expenseNoun'));
  if (
    !isRequest ||
    !isTotal ||
    containsRole(tokens, 'help', 'statement', 'instruction') ||
    hasUnsupportedFilter(tokens, category)
  )
    return null;
  return { kind: 'totalQuery', type: isIncome ? 'income' : 'expense', category, period: period ?? 'month' };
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
