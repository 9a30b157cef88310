import type { UnclearReason } from '../../../../domain/api/parseMessage';
import type { Rejection } from '../entries/rejection';
import { containsRole, hasRole, isNoun, type Token, type Tokens } from '../token';

const MAX_ANSWER_TOKEN_COUNT = 12;
const AMOUNT_REASONS: readonly UnclearReason[] = [
  'missingAmount',
  'multipleAmounts',
  'ambiguousSeparator',
  'amountNotPositive',
  'amountTooLarge',
  'foreignCurrency',
];

/** Replaces the first of the tokens with `replacement` and removes the others. With none, it appends. */
function replaceTokens(text: string, tokens: Tokens, replacement: string): string {
  if (tokens.length === 0) return `${text} ${replacement}`;
  return tokens.reduceRight(
    (result, { start, end }, index) =>
      `${result.slice(0, start)} ${index === 0 ? replacement : ''} ${result.slice(end)}`,
    text
  );
}

function isAmountPart(token: Token, index: number, tokens: Tokens): boolean {
  const isAmount = token.money !== undefined || token.isDiscarded === true || token.term?.currencies !== undefined;
  return (
    isAmount ||
    (hasRole(token, 'dash', 'rangeMarker', 'each') && (tokens[index + 1] ?? tokens[index - 1])?.money !== undefined)
  );
}

function joinSourceText(tokens: Tokens, text: string): string {
  return tokens.map(({ start, end }) => text.slice(start, end)).join(' ');
}

/**
 * Returns the text of the previous message with the short answer in the place of what was unclear, or null when
 * the answer is a message of its own.
 */
export function completeMessage(
  previous: { text: string; rejection: Rejection },
  answer: { text: string; tokens: Tokens }
): string | null {
  const { reason, tokens: faultyTokens } = previous.rejection;
  const isOwnMessage = containsRole(answer.tokens, 'question', 'undo', 'affordability', 'repayment', 'plan', 'thanks');
  if (isOwnMessage || answer.tokens.length > MAX_ANSWER_TOKEN_COUNT) return null;

  const amounts = answer.tokens.filter((token) => token.money);
  const dates = answer.tokens.filter((token) => token.when);
  if (AMOUNT_REASONS.includes(reason)) {
    const namesNewItem = answer.tokens.some(
      (word) => isNoun(word) && !faultyTokens.some(({ key }) => key === word.key)
    );
    const changesDirection =
      containsRole(answer.tokens, 'incomeVerb', 'getVerb') && containsRole(faultyTokens, 'buyVerb', 'payVerb');
    if (amounts.length !== 1 || namesNewItem || changesDirection) return null;
    const replacement = joinSourceText([...amounts, ...dates], answer.text);
    return replaceTokens(previous.text, faultyTokens.filter(isAmountPart), replacement);
  }
  if (amounts.length > 0) return null;
  if (reason === 'unclearDate' && dates.length > 0) {
    const faultyDates = faultyTokens.filter((token) => token.when);
    return replaceTokens(previous.text, faultyDates, joinSourceText(dates, answer.text));
  }
  if (reason === 'unclearDirection') {
    const faultyWords = faultyTokens.filter((token) => hasRole(token, 'ownTransfer', 'payVerb', 'buyVerb'));
    return `${answer.text} ${faultyWords.length > 0 ? replaceTokens(previous.text, faultyWords, '') : previous.text}`;
  }
  if (reason === 'unclearParticipants') {
    const headCounts = faultyTokens.filter((token) => (token.number && !token.money) || hasRole(token, 'person'));
    const remainingText = headCounts.length > 0 ? replaceTokens(previous.text, headCounts, '') : previous.text;
    return `${remainingText}, with ${answer.text}`;
  }
  return null;
}
