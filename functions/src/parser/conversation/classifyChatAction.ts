import type { ChatAction } from '../../../../domain/api/parseMessage';
import { resolveOccurrence } from '../dates/resolveOccurrence';
import { findCategoryTermIndex } from '../entries/classifyCategory';
import type { LocalDateTime } from '../timeZone';
import {
  containsRole,
  hasCategory,
  hasRole,
  isMoneyVerb,
  isNoun,
  isSeparator,
  isUnknownWord,
  listAmounts,
  type Token,
  type Tokens,
} from '../token';
import { readRepayment } from './readRepayment';

/** "make that" can follow an opener such as "no, sorry, that one". */
const MAX_OPENER_TOKEN_COUNT = 6;
const SMALL_TALK_TOPICS = ['help', 'thanks', 'greeting'] as const;

function findNamedCategory(tokens: Tokens): string | null {
  const term = (tokens[findCategoryTermIndex(tokens)] ?? tokens.find(hasCategory))?.term;
  return term?.customCategory ?? term?.category ?? null;
}

function isAsked(tokens: Tokens): boolean {
  return containsRole(tokens, 'question', 'questionMark', 'report');
}

/** An object other than the last entry makes it another request: "cancel Netflix", "remove Sam", "delete all". */
function readUndo(tokens: Tokens): ChatAction | null {
  const isOtherObject = (token: Token): boolean =>
    isNoun(token) ||
    Boolean(token.money ?? token.when ?? token.term?.memberName) ||
    hasRole(token, 'ownAccount', 'everyone', 'plan');
  const isUndo = containsRole(tokens, 'undo') && !containsRole(tokens, 'negator', 'question');
  return isUndo && !tokens.some(isOtherObject) ? { kind: 'undo' } : null;
}

function readExcludedFlag(tokens: Tokens): boolean | null {
  if (containsRole(tokens, 'personalCost')) return false;
  return containsRole(tokens, 'workCost', 'workPurpose', 'reimbursement') ? !containsRole(tokens, 'negator') : null;
}

function hasCorrectionMarker(tokens: Tokens): boolean {
  const [first, second] = tokens;
  if (containsRole(tokens.slice(0, MAX_OPENER_TOKEN_COUNT), 'edit')) return true;
  // "it's Friday" and "no coffee today" are remarks.
  if (hasRole(first, 'presentReference')) return !tokens.some((token) => token.when);
  if (hasRole(first, 'hesitation')) return !isNoun(second);
  // "25 not 20" and "not dining, groceries".
  const isRejectedValue = (token: Token, index: number): boolean =>
    hasRole(tokens[index - 1], 'negator') &&
    (token.isDiscarded ?? (hasCategory(token) && isSeparator(tokens[index + 1])));
  return hasRole(first, 'backReference', 'correction') || tokens.some(isRejectedValue);
}

/** Reads "make that 25", "that was yesterday", "no, 25" and "put it under groceries". */
function readCorrection(tokens: Tokens, now: LocalDateTime): ChatAction | null {
  if (!hasCorrectionMarker(tokens)) return null;
  if (containsRole(tokens, 'question', 'statement', 'plan') || tokens.some(isMoneyVerb)) return null;

  const amounts = listAmounts(tokens);
  const affirmedTokens = tokens.filter((_, index) => !hasRole(tokens[index - 1], 'negator'));
  const category = findNamedCategory(affirmedTokens);
  // An amount with an item is a new entry, or a change to an entry that may not be the last one.
  if (amounts.length > 1 || (amounts.length === 1 && tokens.some(isNoun))) return null;
  const { date, time, isUnclear } = resolveOccurrence(tokens, null, now);
  const changes = { amount: amounts[0] ?? null, date, time, category, excluded: readExcludedFlag(tokens) };
  const hasChange = Object.values(changes).some((value) => value !== null);
  return hasChange && !isUnclear && !tokens.some(isUnknownWord) ? { kind: 'correction', ...changes } : null;
}

/** True for "make the coffee 5" and "actually the uber was 16", which change an entry that may not be the last. */
export function isCorrectionOfNamedEntry(tokens: Tokens): boolean {
  const opener = tokens.find((token) => !hasRole(token, 'hesitation') && !isSeparator(token));
  const isRestated = hasRole(tokens[0], 'hesitation') && containsRole(tokens, 'copula');
  return (hasRole(opener, 'edit', 'correction') || isRestated) && tokens.some(isNoun) && !tokens.some(isMoneyVerb);
}

function readAffordabilityQuery(tokens: Tokens): ChatAction | null {
  const [amount, ...otherAmounts] = listAmounts(tokens);
  const isQuery = containsRole(tokens, 'affordability') && amount !== undefined && otherAmounts.length === 0;
  return isQuery ? { kind: 'affordabilityQuery', amount } : null;
}

/** True for a period or a subject that a total cannot be filtered by: "in December", "this year", "on theremins". */
function hasUnsupportedFilter(tokens: Tokens, category: string | null): boolean {
  return tokens.some((token, index) => {
    const isPeriod = (token.when ?? token.number ?? token.term?.month) !== undefined || hasRole(token, 'unit');
    const isSubject = isUnknownWord(token) && hasRole(tokens[index - 1], 'purposeMarker');
    return (isPeriod && token.term?.period === undefined) || (isSubject && category === null);
  });
}

/** Reads the questions that hold no amount. */
function readQuery(tokens: Tokens): ChatAction | null {
  if (tokens.some((token) => token.money)) return null;
  const period = tokens.find((token) => token.term?.period)?.term?.period;
  const isTerse = !tokens.some(isUnknownWord);
  if (containsRole(tokens, 'debt') && (isAsked(tokens) || isTerse)) return { kind: 'debtQuery' };
  if (containsRole(tokens, 'remaining', 'affordability') && (isAsked(tokens) || isTerse)) {
    const isAboutOtherDay = tokens.some((token) => token.when && token.term?.period !== 'today');
    return isAboutOtherDay ? null : { kind: 'remainingQuery', period: period === 'month' ? 'month' : 'today' };
  }

  const isIncome = containsRole(tokens, 'incomeVerb', 'incomeNoun', 'getVerb');
  const category = findNamedCategory(tokens);
  const asksAboutMoney = isIncome || containsRole(tokens, 'payVerb', 'expenseNoun', 'report', 'total');
  const isTotal = asksAboutMoney || (containsRole(tokens, 'amountQuestion') && (category ?? period) !== undefined);
  const isRequest = isAsked(tokens) || (period !== undefined && hasRole(tokens[0], 'total', 'expenseNoun'));
  if (!isRequest || !isTotal || containsRole(tokens, 'help', 'statement') || hasUnsupportedFilter(tokens, category))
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
    readUndo(tokens) ??
    readRepayment(tokens, now) ??
    readAffordabilityQuery(tokens) ??
    readCorrection(tokens, now) ??
    readQuery(tokens);
  return action ?? (tokens.some((token) => token.money) ? null : readSmallTalk(tokens));
}
