import {
  containsRole,
  findClauseBounds,
  hasRole,
  isArabic,
  isMoneyVerb,
  isNoun,
  isPastVerb,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import { ARABIC_ARTICLE } from '../words/wordForms';
import type { Segment } from './splitSegments';

/** With no money verb, more unknown words than this are a sentence and not the name of an item. */
const MAX_UNKNOWN_WORD_COUNT = 4;
/** A third-person present verb, or "I will": "يحتاج", "بيقولوا", "سأزور". Few nouns have these forms. */
const ARABIC_NON_PAST_VERB = /^(ي.{3,}|بي.{2,}وا|سأ[^ل].+)$/;

function isDefinite(token: Token | undefined): boolean {
  return isNoun(token) && token?.key.startsWith(ARABIC_ARTICLE) === true;
}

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
  const isBill = debt?.term?.category === 'bills' && !isDefinite(debt);
  const isOwedByOther =
    hasRole(tokens[amountIndex - 1], 'debtPrefix') && hasRole(tokens[amountIndex - 1], 'payerPronoun');
  return isOwedByOther || (hasRole(prefix, 'debtPrefix') && (debt === tokens[amountIndex] || isBill));
}

/** True for "flights under 300" and "200 short on rent". */
function isBound({ tokens, amountIndex }: Segment): boolean {
  return hasRole(tokens[amountIndex - 1], 'bound') || hasRole(tokens[amountIndex + 1], 'boundSuffix');
}

/** True for "the shoes were 55 but they pinched", whose last clause may take back the purchase. */
function endsInContrast({ tokens, amountIndex }: Segment): boolean {
  const contrastIndex = tokens.findIndex((token, index) => index > amountIndex && hasRole(token, 'contrast'));
  const clause = contrastIndex === -1 ? [] : tokens.slice(contrastIndex + 1);
  const isAboutMember = clause[0]?.term?.memberName !== undefined;
  return !isAboutMember && clause.some((token) => isUnknownWord(token) || hasRole(token, 'negator'));
}

/** True for "sofa 600 can't decide", "الكهربا 90 ما اندفعت" and "trainers 90 should I". */
function endsInDoubt({ tokens, amountIndex }: Segment): boolean {
  const following = tokens.slice(amountIndex + 1);
  const negatesUnknownWord = (token: Token, index: number): boolean =>
    hasRole(token, 'negator') && !hasRole(token, 'exceptMarker', 'approximator') && isUnknownWord(following[index + 1]);
  return following.some(negatesUnknownWord) || hasRole(following.at(-1), 'question');
}

/**
 * True for "المكيف خربان 250". An Arabic adjective repeats the article of its noun, so an unknown word without one is
 * a predicate, unless it starts with the preposition ل.
 */
function hasUnknownPredicate({ tokens, amountIndex }: Segment): boolean {
  const isPredicate = (token: Token, index: number): boolean =>
    isUnknownWord(token) && !isDefinite(token) && !token.key.startsWith('ل') && isDefinite(tokens[index - 1]);
  return isDefinite(tokens[0]) && tokens.slice(0, amountIndex).some(isPredicate);
}

/** True for "الجاكيت ب 400 نار": the price of a definite item, with a comment that the rules cannot read. */
function isCommentedPrice({ tokens, amountIndex }: Segment): boolean {
  // A meal that has a price has been eaten.
  if (tokens[0]?.term?.typicalHour !== undefined) return false;
  const isPriced = isDefinite(tokens[0]) && hasRole(tokens[amountIndex - 1], 'pricePrefix');
  return isPriced && tokens.slice(amountIndex).some(isUnknownWord);
}

/** True for "الحلاق ياخذ 50". A word after a preposition is a name: "غدا مع ياسر 50". */
function hasUnknownNonPastVerb({ tokens, amountIndex }: Segment): boolean {
  const isVerb = (token: Token, index: number): boolean =>
    isUnknownWord(token) && ARABIC_NON_PAST_VERB.test(token.text) && (index === 0 || isDefinite(tokens[index - 1]));
  return tokens.slice(0, amountIndex).some(isVerb);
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

/** The "maybe" of "20 maybe 25" joins a range, which has its own question. */
function hasRemarkWord({ tokens, money }: Segment): boolean {
  return containsRole(tokens, 'remark') && !money.problem;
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
  endsInContrast,
  endsInDoubt,
  hasUnknownPredicate,
  isCommentedPrice,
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
