import type { Rejection } from '../entries/rejection';
import { hasSharingMarker } from '../splits/findBeneficiary';
import {
  containsAmount,
  containsRole,
  findAmountIndexes,
  hasCategory,
  hasRole,
  isMoneyVerb,
  isNoun,
  isUnknownWord,
  readKnownName,
  type Token,
  type Tokens,
} from '../token';
import type { Role } from '../vocabulary/role';

interface AnalyzedText {
  text: string;
  tokens: Tokens;
}

const MAX_ANSWER_TOKEN_COUNT = 12;
/** A word with one of these roles makes the text a message of its own. */
const OWN_MESSAGE_ROLES: readonly Role[] = [
  'question',
  'undo',
  'affordability',
  'repayment',
  'remaining',
  'debt',
  'statement',
  'instruction',
  'plan',
  'cancellation',
  'ownTransfer',
];

/** Replaces the first of the tokens with `replacement`, and removes the others. */
function replaceTokens(text: string, tokens: Tokens, replacement: string): string {
  return tokens.reduceRight(
    (result, { start, end }, index) =>
      `${result.slice(0, start)} ${index === 0 ? replacement : ''} ${result.slice(end)}`,
    text
  );
}

/** Returns the text from the first to the last matching token. */
function sliceTokens({ text, tokens }: AnalyzedText, predicate: (token: Token) => boolean): string {
  return text.slice(tokens.find(predicate)?.start ?? 0, tokens.findLast(predicate)?.end ?? 0);
}

function isAmountPart(token: Token | undefined): boolean {
  if (!token) return false;
  return (
    Boolean(token.money ?? token.isDiscarded ?? token.term?.currencies) || hasRole(token, 'each', 'rate', 'percent')
  );
}

function completeAmount(previous: AnalyzedText, answer: AnalyzedText): string | null {
  const isNewSubject = (token: Token): boolean =>
    (isNoun(token) || token.term?.memberName !== undefined) && !previous.tokens.some(({ key }) => key === token.key);
  const changesDirection =
    containsRole(answer.tokens, 'incomeVerb', 'getVerb') &&
    !containsRole(previous.tokens, 'incomeVerb', 'incomeNoun', 'getVerb');
  if (findAmountIndexes(answer.tokens).length !== 1 || answer.tokens.some(isNewSubject) || changesDirection)
    return null;

  // The "=" marks the answer as a price, whatever precedes it.
  const amountText = `= ${sliceTokens(answer, (token) => isAmountPart(token) || token.dateTime !== undefined)}`;
  const leadsIntoAmount = (token: Token, index: number): boolean =>
    hasRole(previous.tokens[index + 1], 'percent') ||
    (hasRole(token, 'dash', 'rangeMarker') && isAmountPart(previous.tokens[index + 1]));
  const faultyTokens = previous.tokens.filter((token, index) => isAmountPart(token) || leadsIntoAmount(token, index));
  if (faultyTokens.length > 0) return replaceTokens(previous.text, faultyTokens, amountText);
  const itemEnd = previous.tokens.at(-1)?.end ?? previous.text.length;
  return `${previous.text.slice(0, itemEnd)} ${amountText} ${previous.text.slice(itemEnd)}`;
}

function completeDate(previous: AnalyzedText, answer: AnalyzedText): string | null {
  const isDate = (token: Token): boolean => token.dateTime !== undefined;
  if (!answer.tokens.some(isDate) || answer.tokens.some(isNoun)) return null;
  return replaceTokens(previous.text, previous.tokens.filter(isDate), sliceTokens(answer, isDate));
}

function completeDirection(previous: AnalyzedText, answer: AnalyzedText): string | null {
  const givesDirection = (token: Token): boolean =>
    isMoneyVerb(token) || hasCategory(token) || hasRole(token, 'incomeNoun', 'expenseNoun');
  if (!answer.tokens.some(givesDirection) || containsRole(answer.tokens, 'negator')) return null;
  const isUnclearWord = (token: Token): boolean =>
    isMoneyVerb(token) || hasRole(token, 'ownTransfer', 'ownAccount', 'sourceMarker');
  return `${answer.text}, ${replaceTokens(previous.text, previous.tokens.filter(isUnclearWord), '')}`;
}

function completeParticipants(previous: AnalyzedText, answer: AnalyzedText): string | null {
  const namesPerson = (token: Token): boolean =>
    readKnownName(token) !== null || hasRole(token, 'everyone') || isUnknownWord(token);
  if (!answer.tokens.some(namesPerson) || answer.tokens.some(hasCategory)) return null;
  // After "I paid 25 for Sarah's ticket", the answer "Sarah" does not say that the user shares the cost.
  const listsSharers = hasSharingMarker(answer.tokens) || answer.tokens.filter(namesPerson).length > 1;
  if (!listsSharers && !hasSharingMarker(previous.tokens)) return null;
  const isVague = (token: Token): boolean =>
    (token.number !== undefined && !token.money) || hasRole(token, 'person', 'halves');
  return `${replaceTokens(previous.text, previous.tokens.filter(isVague), '')}, split with ${answer.text}`;
}

/**
 * Returns the previous message's text with the short answer in place of what was unclear, or null when the answer
 * is a message of its own.
 */
export function completeMessage(previousText: string, rejection: Rejection, answer: AnalyzedText): string | null {
  const isOwnMessage = answer.tokens.some(
    (token) => hasRole(token, ...OWN_MESSAGE_ROLES) && !hasRole(token, 'pricePrefix')
  );
  if (isOwnMessage || answer.tokens.length > MAX_ANSWER_TOKEN_COUNT) return null;

  const previous = { text: previousText, tokens: rejection.tokens };
  const hasAmount = containsAmount(answer.tokens);
  switch (rejection.reason) {
    case 'missingAmount':
    case 'multipleAmounts':
    case 'ambiguousSeparator':
    case 'amountNotPositive':
    case 'amountTooLarge':
    case 'foreignCurrency':
      return completeAmount(previous, answer);
    case 'unclearDate':
      return hasAmount ? null : completeDate(previous, answer);
    case 'unclearDirection':
      return hasAmount ? null : completeDirection(previous, answer);
    case 'unclearParticipants':
      return hasAmount ? null : completeParticipants(previous, answer);
    default:
      return null;
  }
}
