import { SELF_NAME, type ChatAction } from '../../../../domain/api/parseMessage';
import { toMajorUnits } from '../../../../domain/money';
import { resolveOccurrence } from '../dates/resolveOccurrence';
import { findCategoryTermIndex } from '../entries/classifyCategory';
import type { LocalDateTime } from '../timeZone';
import {
  containsRole,
  findIndexes,
  hasCategory,
  hasRole,
  isMoneyVerb,
  isNoun,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';

/** "make that" can follow an opener such as "no, sorry, that one". */
const MAX_OPENER_TOKEN_COUNT = 6;
const SMALL_TALK_TOPICS = ['help', 'thanks', 'greeting'] as const;

function listAmounts(tokens: Tokens): number[] {
  return tokens.flatMap(({ money }) => (money ? [toMajorUnits(money.amount)] : []));
}

function findNamedCategory(tokens: Tokens): string | null {
  const term = (tokens[findCategoryTermIndex(tokens)] ?? tokens.find(hasCategory))?.term;
  return term?.customCategory ?? term?.category ?? null;
}

function isAsked(tokens: Tokens): boolean {
  return containsRole(tokens, 'question', 'questionMark', 'report');
}

function readUndo(tokens: Tokens): ChatAction | null {
  const isUndo = containsRole(tokens, 'undo') && !containsRole(tokens, 'negator', 'question');
  return isUndo && !tokens.some((token) => hasCategory(token) || token.money) ? { kind: 'undo' } : null;
}

function readExcludedFlag(tokens: Tokens): boolean | null {
  if (containsRole(tokens, 'personalCost')) return false;
  return containsRole(tokens, 'workCost', 'workPurpose', 'reimbursement') ? !containsRole(tokens, 'negator') : null;
}

/** Reads "make that 25", "that was yesterday", "no, 25" and "put it under groceries". */
function readCorrection(tokens: Tokens, now: LocalDateTime): ChatAction | null {
  const isEdit = containsRole(tokens.slice(0, MAX_OPENER_TOKEN_COUNT), 'edit');
  const opensWithMarker = hasRole(tokens[0], 'backReference', 'correction', 'hesitation');
  const rejectsAmount = tokens.some((token, index) => token.isDiscarded && hasRole(tokens[index - 1], 'negator'));
  if (!isEdit && !opensWithMarker && !rejectsAmount) return null;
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

/** Reads "Sam paid me back 15" and "I paid Sam back", when Sam is a member. */
function readRepayment(tokens: Tokens): ChatAction | null {
  const markerIndex = tokens.findIndex((token) => hasRole(token, 'repayment'));
  const isCompleted = !containsRole(tokens, 'plan', 'negator', 'question', 'questionMark', 'split');
  if (markerIndex === -1 || !isCompleted) return null;
  const memberIndexes = findIndexes(tokens, (token) => token.term?.memberName !== undefined);
  const [firstName, secondName] = memberIndexes.map((index) => tokens[index]?.term?.memberName);
  const [amount = null, ...otherAmounts] = listAmounts(tokens);
  if (firstName === undefined || otherAmounts.length > 0) return null;
  if (secondName !== undefined) return { kind: 'repayment', fromName: firstName, toName: secondName, amount };

  const [memberIndex = 0] = memberIndexes;
  const verbIndex = tokens.findIndex((token) => isMoneyVerb(token) || hasRole(token, 'repayment'));
  const isRecipient = hasRole(tokens[memberIndex - 1], 'recipientMarker');
  const isSource = hasRole(tokens[memberIndex - 1], 'sourceMarker') || containsRole(tokens, 'incomeVerb', 'selfObject');
  const isToSelf = !isRecipient && (isSource || memberIndex < verbIndex);
  const [fromName, toName] = isToSelf ? [firstName, SELF_NAME] : [SELF_NAME, firstName];
  return { kind: 'repayment', fromName, toName, amount };
}

function readAffordabilityQuery(tokens: Tokens): ChatAction | null {
  const [amount, ...otherAmounts] = listAmounts(tokens);
  const isQuery = containsRole(tokens, 'affordability') && amount !== undefined && otherAmounts.length === 0;
  return isQuery ? { kind: 'affordabilityQuery', amount } : null;
}

function isUnsupportedPeriod(token: Token): boolean {
  return token.term?.period === undefined && (token.when !== undefined || token.term?.month !== undefined);
}

/** Reads the questions that hold no amount. */
function readQuery(tokens: Tokens): ChatAction | null {
  if (tokens.some((token) => token.money)) return null;
  const period = tokens.find((token) => token.term?.period)?.term?.period;
  const isTerse = !tokens.some(isUnknownWord);
  if (containsRole(tokens, 'debt') && (isAsked(tokens) || isTerse)) return { kind: 'debtQuery' };
  if (containsRole(tokens, 'remaining', 'affordability') && (isAsked(tokens) || isTerse)) {
    return { kind: 'remainingQuery', period: period === 'month' ? 'month' : 'today' };
  }

  const isIncome = containsRole(tokens, 'incomeVerb', 'incomeNoun', 'getVerb');
  const category = findNamedCategory(tokens);
  const asksAboutMoney = isIncome || containsRole(tokens, 'payVerb', 'expenseNoun', 'report', 'total');
  const isTotal = asksAboutMoney || (containsRole(tokens, 'amountQuestion') && (category ?? period) !== undefined);
  if (!isAsked(tokens) || !isTotal || containsRole(tokens, 'help') || tokens.some(isUnsupportedPeriod)) return null;
  if (
    category === null &&
    tokens.some((token, index) => isUnknownWord(token) && hasRole(tokens[index - 1], 'purposeMarker'))
  ) {
    return null;
  }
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
    readRepayment(tokens) ??
    readAffordabilityQuery(tokens) ??
    readCorrection(tokens, now) ??
    readQuery(tokens);
  return action ?? (tokens.some((token) => token.money) ? null : readSmallTalk(tokens));
}
