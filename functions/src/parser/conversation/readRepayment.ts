import { SELF_NAME, type ChatAction } from '../../../../domain/api/parseMessage';
import { resolveOccurrence } from '../dates/resolveOccurrence';
import type { LocalDateTime } from '../timeZone';
import {
  containsAmount,
  containsRole,
  findIndexes,
  hasRole,
  isMoneyVerb,
  isNoun,
  listAmounts,
  type Tokens,
} from '../token';

type Repayment = Extract<ChatAction, { kind: 'repayment' }>;

/** True for "Sam sent me 30" and "حولت لكريم 50". With an item or a date, a transfer is an ordinary entry. */
function isBareTransfer(tokens: Tokens, memberIndex: number): boolean {
  if (!containsAmount(tokens) || tokens.some((token) => isNoun(token) || token.dateTime)) return false;
  const previous = tokens[memberIndex - 1];
  const isVerbObject = hasRole(previous, 'transferVerb') && !hasRole(previous, 'thirdPerson');
  const hasOtherParty =
    hasRole(previous, 'recipientMarker', 'sourceMarker') || containsRole(tokens, 'selfObject', 'incomeVerb');
  const isForSomeone = containsRole(tokens, 'beneficiaryMarker', 'everyone', 'us');
  return (
    containsRole(tokens, 'transferVerb', 'incomeVerb', 'getVerb') && (isVerbObject || hasOtherParty) && !isForSomeone
  );
}

function isPaidToSelf(tokens: Tokens, memberIndex: number): boolean {
  const previous = tokens[memberIndex - 1];
  if (hasRole(previous, 'recipientMarker')) return false;
  const verbIndex = tokens.findIndex((token) => isMoneyVerb(token) || hasRole(token, 'repayment'));
  return (
    hasRole(previous, 'sourceMarker') || containsRole(tokens, 'incomeVerb', 'selfObject') || memberIndex < verbIndex
  );
}

/** Reads "Sam paid me back 15" and "I paid Sam back", when Sam is a member. */
export function readRepayment(tokens: Tokens, now: LocalDateTime): Repayment | null {
  if (containsRole(tokens, 'plan', 'negator', 'question', 'questionMark', 'split', 'halves')) return null;
  const memberIndexes = findIndexes(tokens, (token) => token.term?.memberName !== undefined);
  const [firstName, secondName] = memberIndexes.map((index) => tokens[index]?.term?.memberName);
  const [amount = null, ...otherAmounts] = listAmounts(tokens);
  const firstIndex = memberIndexes[0] ?? 0;
  if (firstName === undefined || otherAmounts.length > 0) return null;
  if (!containsRole(tokens, 'repayment') && !isBareTransfer(tokens, memberIndexes.at(-1) ?? 0)) return null;

  const date = resolveOccurrence(tokens, null, now).date ?? now.date;
  if (secondName !== undefined) return { kind: 'repayment', fromName: firstName, toName: secondName, amount, date };
  const [fromName, toName] = isPaidToSelf(tokens, firstIndex) ? [firstName, SELF_NAME] : [SELF_NAME, firstName];
  return { kind: 'repayment', fromName, toName, amount, date };
}
