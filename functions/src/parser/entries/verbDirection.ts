import {
  containsRole,
  findClauseBounds,
  hasCategory,
  hasRole,
  isArabic,
  isMoneyVerb,
  isNoun,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import {
  classifyByNouns,
  findNextContent,
  hasPersonAfter,
  isExpenseItem,
  isPerson,
  type Direction,
} from './nounDirection';
import type { Segment } from './splitSegments';
import { findSubject, isThirdPartyTransaction } from './verbSubject';

/** A transfer verb with more tokens than this before the amount may have another object: "sent me to the store…". */
const MAX_TRANSFER_DISTANCE = 8;

/** False for a verbal noun that describes income: "refund for my purchase", "استرجعت مبلغ حجز الفندق". */
function isUsedAsVerb(token: Token, index: number, tokens: Tokens): boolean {
  const describesIncome =
    hasRole(token, 'verbalNoun') && containsRole(tokens.slice(0, index), 'incomeVerb', 'incomeNoun');
  return isMoneyVerb(token) && !describesIncome;
}

/** Returns the verb that governs the amount: the last one before it, else the first one after it. */
function findVerbIndex({ tokens, amountIndex }: Segment): number {
  const beforeIndex = tokens.slice(0, amountIndex).findLastIndex(isUsedAsVerb);
  if (beforeIndex !== -1) return beforeIndex;
  // In "taxi 40, got reimbursed", the verb describes a later event.
  const namesExpense = tokens.slice(0, amountIndex).some(isExpenseItem);
  if (namesExpense && containsRole(tokens, 'reimbursement', 'repayment', 'workCost')) return -1;
  return tokens.findIndex(isUsedAsVerb);
}

/** "got 450 for the logo" is income; "got a haircut for 20" and "got 20 of gas" are expenses. */
function classifyGetVerb(segment: Segment, verbIndex: number): Direction {
  const { tokens, amountIndex } = segment;
  const byNouns = classifyByNouns(segment);
  const between = tokens.slice(verbIndex + 1, amountIndex);
  const isPriced = containsRole(between, 'pricePrefix', 'beneficiaryMarker');
  if (byNouns && (!isPriced || containsRole(tokens, 'incomeNoun'))) return byNouns;
  if (isPriced && hasRole(tokens[verbIndex], 'findVerb')) return 'unclear';
  // "اخذت من خالد 50" may be goods or money.
  const firstWord = between.find((token) => !token.dateTime);
  if (hasRole(firstWord, 'sourceMarker') && !isPriced) return 'unclear';

  const hasGoods = isPriced || between.some(isNoun);
  if (verbIndex > amountIndex || hasGoods || hasCategory(tokens[verbIndex - 1])) return 'expense';

  const object = findNextContent(tokens, amountIndex);
  if (object && isExpenseItem(object)) return hasRole(object, 'gratuity') ? 'income' : 'expense';
  return containsRole(between, 'article') ? 'unclear' : 'income';
}

/** True for "paid me" and "sent it to me". */
function isToSelf(tokens: Tokens, verbIndex: number): boolean {
  const clause = tokens.slice(verbIndex, findClauseBounds(tokens, verbIndex).end);
  return clause.some(
    (token, index) => hasRole(token, 'selfObject') && (index === 1 || hasRole(clause[index - 1], 'recipientMarker'))
  );
}

/** True for "Emma sent 50" and "John paid 300 for the logo", but not for a bill: "Zorba paid 300". */
function hasUnknownSubject({ tokens, amountIndex }: Segment, verbIndex: number): boolean {
  const verb = tokens[verbIndex];
  if (verbIndex !== 1 || !isUnknownWord(tokens[0]) || hasRole(verb, 'firstPerson')) return false;
  return (
    hasRole(verb, 'transferVerb') && (!hasRole(verb, 'payVerb') || hasRole(tokens[amountIndex + 1], 'purposeMarker'))
  );
}

/** True for "mom sent my brother 200" and "he gave her 50". */
function hasOtherRecipient(tokens: Tokens, verbIndex: number): boolean {
  const isRecipientNext = hasRole(findNextContent(tokens, verbIndex), 'person') && !isArabic(tokens[verbIndex]);
  const isPronounNext = hasRole(tokens[verbIndex + 1], 'payerPronoun') && tokens[verbIndex + 2]?.money !== undefined;
  return isRecipientNext || isPronounNext || hasPersonAfter(tokens, 'recipientMarker');
}

/** Decides "paid", "sent" and "bought" by their subject and object. */
function classifyOutgoingVerb(segment: Segment, verbIndex: number): Direction {
  const { tokens } = segment;
  const verb = tokens[verbIndex];
  const subject = findSubject(tokens, verbIndex);
  const isTransfer = hasRole(verb, 'transferVerb');
  const isIncomePaid = hasRole(subject, 'incomeNoun') && verbIndex <= 2 && !hasRole(verb, 'firstPerson');
  if (isTransfer && isToSelf(tokens, verbIndex)) {
    return segment.amountIndex - verbIndex > MAX_TRANSFER_DISTANCE ? 'unclear' : 'income';
  }
  if (isIncomePaid && !containsRole(tokens, 'employee')) return 'income';
  // "رجعت الجزمة 300" may be a refund.
  const isReturn =
    hasRole(verb, 'repayment') && !hasRole(verb, 'payVerb') && tokens[verbIndex + 1]?.term?.category === 'shopping';
  if (isReturn || hasUnknownSubject(segment, verbIndex)) return 'unclear';

  const isByOther = isPerson(subject) || hasRole(subject, 'thirdPartyPronoun');
  if (!isByOther || hasRole(tokens[verbIndex + 1], 'recipientMarker')) return 'expense';
  // In "the company paid for my flight, 400", no money reached the user, unlike in "the tenant paid the rent, 900".
  const isPurchase = (token: Token): boolean => isExpenseItem(token) && token.term?.category !== 'bills';
  if (hasRole(verb, 'payVerb') && isTransfer && tokens.slice(verbIndex, segment.amountIndex).some(isPurchase))
    return 'unclear';
  if (isTransfer && (hasRole(subject, 'incomeSource') || !hasRole(verb, 'payVerb'))) {
    return hasOtherRecipient(tokens, verbIndex) ? 'unclear' : 'income';
  }
  // Someone else's purchase is unclear, but "the landlord charged 50" is the user's expense.
  return hasRole(verb, 'chargeVerb') && !tokens.slice(verbIndex, segment.amountIndex).some(isPurchase)
    ? 'expense'
    : 'unclear';
}

/** "returned" and the Egyptian "بعت" are income when their object is goods, and a transfer when it is money. */
function classifySellVerb(segment: Segment, verbIndex: number): Direction {
  const { tokens, amountIndex } = segment;
  const hasPrice = hasRole(tokens[amountIndex - 1], 'pricePrefix', 'beneficiaryMarker');
  const hasGoods = tokens.slice(0, amountIndex).some(isExpenseItem);
  if (!hasRole(tokens[verbIndex], 'transferVerb') || hasPrice || hasGoods) return 'income';
  const hasParty = tokens.some(isPerson) || containsRole(tokens, 'recipientMarker', 'selfObject');
  return hasParty ? classifyOutgoingVerb(segment, verbIndex) : 'unclear';
}

/** Receiving a bill or a fine is an expense: "جاتني مخالفة 150". */
function classifyIncomeVerb({ tokens, amountIndex }: Segment, verbIndex: number): Direction {
  // In "the conductor collected 300", someone else got the money.
  const subject = hasRole(tokens[verbIndex], 'earnVerb') ? findSubject(tokens, verbIndex) : undefined;
  if (isPerson(subject) || isUnknownWord(subject) || hasRole(subject, 'thirdPartyPronoun')) return 'unclear';
  const isChargeReceived = containsRole(tokens.slice(0, amountIndex + 2), 'charge');
  const namesIncome = containsRole(tokens, 'incomeNoun', 'reimbursement', 'repayment', 'incomeSource');
  const isPayment = namesIncome || hasCategory(tokens[verbIndex]) || hasPersonAfter(tokens, 'sourceMarker');
  return isChargeReceived && !isPayment ? 'expense' : 'income';
}

/** Returns the direction that the segment's verb gives, or null when it has no money verb. */
export function classifyByVerb(segment: Segment): Direction | null {
  const verbIndex = findVerbIndex(segment);
  const verb = segment.tokens[verbIndex];
  if (!verb) return null;
  if (isThirdPartyTransaction(segment, verbIndex)) return 'unclear';
  if (hasRole(verb, 'sellVerb')) return classifySellVerb(segment, verbIndex);
  if (hasRole(verb, 'incomeVerb')) return classifyIncomeVerb(segment, verbIndex);
  return hasRole(verb, 'getVerb') ? classifyGetVerb(segment, verbIndex) : classifyOutgoingVerb(segment, verbIndex);
}
