import { containsRole, findClauseBounds, hasRole, isMoneyVerb, isNoun, isUnknownWord, type Tokens } from '../token';
import type { Segment } from './splitSegments';

/** With no money verb, more unknown words than this are a sentence and not the name of an item. */
const MAX_UNKNOWN_WORD_COUNT = 4;

/** True for "7 for a pint is robbery" and "bus 42 was late", whose amount is part of the subject. */
function isAmountInSubject({ tokens, amountIndex }: Segment): boolean {
  const following = tokens.slice(amountIndex + 1, findClauseBounds(tokens, amountIndex).end);
  const isAfterRouteName = hasRole(tokens[amountIndex - 1], 'numberedName') && hasRole(following[0], 'copula');
  return isAfterRouteName || (!tokens.slice(0, amountIndex).some(isNoun) && containsRole(following, 'presentCopula'));
}

/** True for a unit price with no quantity: "الطماطم ب 12 للكيلو". */
function isUnitPrice({ tokens }: Segment): boolean {
  return containsRole(tokens, 'rate') && !tokens.some((token) => token.number && !token.money);
}

/** True for "علي 500 لأحمد". */
function isDebt({ tokens, amountIndex }: Segment): boolean {
  return (
    hasRole(tokens[amountIndex - 1], 'debtPrefix') && findClauseBounds(tokens, amountIndex).start === amountIndex - 1
  );
}

function isUnknownSentence({ tokens, amountIndex }: Segment): boolean {
  const isPriced = hasRole(tokens[amountIndex - 1], 'pricePrefix', 'copula');
  return !isPriced && tokens.filter(isUnknownWord).length > MAX_UNKNOWN_WORD_COUNT;
}

/** True when a verb that is not in the past tense follows a word that may mark a plan: "itching to buy a couch". */
function hasUnknownAuxiliary(tokens: Tokens, verbIndex: number): boolean {
  if (!hasRole(tokens[verbIndex], 'baseVerb') || containsRole(tokens, 'completedVerb', 'verbalNoun')) return false;
  const auxiliary = tokens[verbIndex - (hasRole(tokens[verbIndex - 1], 'recipientMarker') ? 2 : 1)];
  // The verb of "Zorba pay 20" has no object, and is a noun.
  const hasObject = tokens.slice(verbIndex + 1).some(isNoun);
  return hasObject && (isUnknownWord(auxiliary) || hasRole(auxiliary, 'copula'));
}

const VERBLESS_REMARK_TESTS = [isAmountInSubject, isUnitPrice, isDebt, isUnknownSentence];

/** True when the segment has no restraint marker, but its structure is that of a remark and not of an entry. */
export function isRemark(segment: Segment): boolean {
  const { tokens, amountIndex } = segment;
  if (containsRole(tokens, 'logCommand', 'workCost', 'reimbursement', 'split', 'halves')) return false;
  if (!tokens.some(isMoneyVerb)) return VERBLESS_REMARK_TESTS.some((test) => test(segment));
  const verbIndex = tokens.findIndex(isMoneyVerb);
  return verbIndex < amountIndex && hasUnknownAuxiliary(tokens, verbIndex);
}
