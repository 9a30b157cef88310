import {
  containsRole,
  findClauseBounds,
  hasRole,
  isArabic,
  isDefiniteNoun,
  isMoneyVerb,
  isNoun,
  isPastVerb,
  isSeparator,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import type { Segment } from './splitSegments';

/** With no money verb, more unknown words than this are a sentence and not the name of an item. */
const MAX_UNKNOWN_WORD_COUNT = 4;
/** A third-person present verb, or "I will": "يحتاج", "بيقولوا", "سأزور". Few nouns have these forms. */
const ARABIC_NON_PAST_VERB = /^(ي.{3,}|بي.{2,}وا|سأ[^ل].+)$/;

function hasQuantity(tokens: Tokens): boolean {
  return tokens.some((token) => token.number && !token.money);
}

/** True for "7 for a pint is robbery" and "bus 42 was late", whose amount is part of the subject. */
function isAmountInSubject({ tokens, amountIndex }: Segment): boolean {
  const following = tokens.slice(amountIndex + 1, findClauseBounds(tokens, amountIndex).end);
  const isAfterRouteName = hasRole(tokens[amountIndex - 1], 'numberedName') && hasRole(following[0], 'copula');
  return isAfterRouteName || (!tokens.slice(0, amountIndex).some(isNoun) && containsRole(following, 'presentCopula'));
}

/** True for a unit price with no quantity: "الطماطم ب 12 للكيلو". */
function isUnitPrice({ tokens }: Segment): boolean {
  return containsRole(tokens, 'rate') && !hasQuantity(tokens);
}

/** True for "rent 1200 a month", "netflix 15 monthly" and "النادي 250 بالشهر". */
function isRecurringPrice({ tokens, amountIndex }: Segment): boolean {
  if (hasQuantity(tokens)) return false;
  if (containsRole(tokens.slice(amountIndex), 'frequency')) return true;
  const [marker, period] = tokens.slice(amountIndex + 1);
  if (isArabic(marker))
    return hasRole(marker, 'pricePrefix', 'purposeMarker') && period?.term?.period !== undefined && !period.dateTime;
  return hasRole(marker, 'article') && (hasRole(period, 'unit') || period?.term?.durationMinutes !== undefined);
}

/** True for "علي 500 لأحمد", "خالد عليه 100" and "عليا فاتورة 400", but not for "على الكهرباء 400". */
function isDebt({ tokens, amountIndex }: Segment): boolean {
  const [prefix, debt] = tokens.slice(findClauseBounds(tokens, amountIndex).start);
  const isBill = debt?.term?.category === 'bills' && !isDefiniteNoun(debt);
  const isOwedByOther =
    hasRole(tokens[amountIndex - 1], 'debtPrefix') && hasRole(tokens[amountIndex - 1], 'payerPronoun');
  return isOwedByOther || (hasRole(prefix, 'debtPrefix') && (debt === tokens[amountIndex] || isBill));
}

/** True for "flights under 300" and "200 short on rent". */
function isBound({ tokens, amountIndex }: Segment): boolean {
  return hasRole(tokens[amountIndex - 1], 'bound') || hasRole(tokens[amountIndex + 1], 'boundSuffix');
}

/** True for "trainers 90 should I". */
function endsInQuestion({ tokens }: Segment): boolean {
  return hasRole(tokens.at(-1), 'question');
}

/** True for "الحلاق ياخذ 50". A word after a preposition is a name: "غدا مع ياسر 50". */
function hasUnknownNonPastVerb({ tokens, amountIndex }: Segment): boolean {
  const isVerb = (token: Token, index: number): boolean =>
    isUnknownWord(token) && ARABIC_NON_PAST_VERB.test(token.text) && (index === 0 || isDefiniteNoun(tokens[index - 1]));
  return tokens.slice(0, amountIndex).some(isVerb);
}

/**
 * Returns the tokens without the aside that follows an item and its amount: "latte 6" for "latte 6 too much sugar".
 * A stated price, as in "the coat was 90" and "الجاكيت ب 400", keeps the words after it.
 */
function dropTrailingComment({ tokens, amountIndex }: Segment): Tokens {
  const previous = tokens[amountIndex - 1];
  const isStatedPrice = hasRole(previous, 'copula') || (isDefiniteNoun(tokens[0]) && hasRole(previous, 'pricePrefix'));
  const head = tokens.slice(0, amountIndex + 1);
  return head.some(isNoun) && !isStatedPrice ? head : tokens;
}

function isUnknownSentence(segment: Segment): boolean {
  const isPriced = hasRole(segment.tokens[segment.amountIndex - 1], 'pricePrefix', 'copula');
  return !isPriced && dropTrailingComment(segment).filter(isUnknownWord).length > MAX_UNKNOWN_WORD_COUNT;
}

/** True when a verb that is not in the past tense follows a word that may mark a plan: "itching to buy a couch". */
function hasUnknownAuxiliary(tokens: Tokens, verbIndex: number): boolean {
  if (!hasRole(tokens[verbIndex], 'baseVerb') || containsRole(tokens, 'completedVerb', 'verbalNoun')) return false;
  const auxiliary = tokens[verbIndex - (hasRole(tokens[verbIndex - 1], 'recipientMarker') ? 2 : 1)];
  // The verb of "Zorba pay 20" has no object, and is a noun.
  const hasObject = tokens.slice(verbIndex + 1).some(isNoun);
  return hasObject && (isUnknownWord(auxiliary) || hasRole(auxiliary, 'copula'));
}

function hasRemarkWord(segment: Segment): boolean {
  const { tokens, money } = segment;
  // The "maybe" of "20 maybe 25" joins a range, which has its own question.
  if (money.problem) return false;
  const lastWord = tokens.findLast((token) => !isSeparator(token));
  const saysUnpaid = containsRole(tokens, 'nonPayment') || hasRole(lastWord, 'hedge');
  return saysUnpaid || containsRole(dropTrailingComment(segment), 'remark', 'hedge');
}

/** True for "search coffee 4" and "show the last 5", but not for "show tickets 40". */
function isAppCommand({ tokens: [first, second] }: Segment): boolean {
  return hasRole(first, 'appCommand') || (hasRole(first, 'report') && hasRole(second, 'stopword'));
}

/** True for "spent 500 this month", a sum that would count against today alone. */
function isPeriodTotal({ tokens }: Segment): boolean {
  const namesPeriod = tokens.some((token) => token.term?.period !== undefined && !token.dateTime);
  return (
    namesPeriod && containsRole(tokens, 'payVerb') && !tokens.some((token) => isNoun(token) || token.dateTime?.date)
  );
}

const VERBLESS_REMARK_TESTS = [
  isAmountInSubject,
  isUnitPrice,
  isDebt,
  isBound,
  endsInQuestion,
  hasUnknownNonPastVerb,
  isUnknownSentence,
];

/** True when the words or the structure of the segment leave open whether money moved. */
export function isRemark(segment: Segment): boolean {
  const { tokens, amountIndex } = segment;
  if (containsRole(tokens, 'logCommand', 'workCost', 'reimbursement', 'split', 'halves')) return false;
  if (isAppCommand(segment) || isPeriodTotal(segment)) return true;
  if (!tokens.some(isPastVerb) && (hasRemarkWord(segment) || isRecurringPrice(segment))) return true;
  if (!tokens.some(isMoneyVerb)) return VERBLESS_REMARK_TESTS.some((test) => test(segment));
  const verbIndex = tokens.findIndex(isMoneyVerb);
  return verbIndex < amountIndex && hasUnknownAuxiliary(tokens, verbIndex);
}
