import type { TransactionType } from '../../../../domain/transaction';
import {
  containsRole,
  findClauseBounds,
  hasCategory,
  hasRole,
  isMoneyVerb,
  isNoun,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import { correctTypos } from '../words/correctTypos';
import type { Segment } from './splitSegments';

export type Direction = TransactionType | 'unclear';

/** The "me" that attaches to an Arabic verb. */
const SELF_OBJECT_SUFFIX = /.{3}[نل]ي$/;
/** Without a verb or a known item, a longer message is unlikely to be an entry. */
const MAX_TERSE_WORD_COUNT = 3;

function isPerson(token: Token | undefined): boolean {
  return hasRole(token, 'person', 'incomeSource', 'employee') || token?.term?.memberName !== undefined;
}

function isExpenseItem(token: Token): boolean {
  return hasCategory(token) && !hasRole(token, 'incomeNoun') && !isPerson(token);
}

/** Returns the next token that is not a stopword. */
function findNextContent(tokens: Tokens, index: number): Token | undefined {
  return tokens.slice(index + 1, index + 4).find((token) => !hasRole(token, 'stopword') || isPerson(token));
}

function hasPersonAfter(tokens: Tokens, markerRole: 'sourceMarker' | 'recipientMarker'): boolean {
  return tokens.some((token, index) => hasRole(token, markerRole) && isPerson(findNextContent(tokens, index)));
}

/** Returns the verb that governs the amount: the last one before it, else the first one after it. */
function findVerbIndex({ tokens, amountIndex }: Segment): number {
  const beforeIndex = tokens.slice(0, amountIndex).findLastIndex(isMoneyVerb);
  if (beforeIndex !== -1) return beforeIndex;
  // In "taxi 40, got reimbursed", the verb describes a later event.
  const namesExpense = tokens.slice(0, amountIndex).some(isExpenseItem);
  if (namesExpense && containsRole(tokens, 'reimbursement', 'repayment', 'workCost')) return -1;
  return tokens.findIndex(isMoneyVerb);
}

function classifyByNouns({ tokens, amountIndex }: Segment): Direction | null {
  if (containsRole(tokens, 'expenseNoun')) return 'expense';
  const isToPerson = hasPersonAfter(tokens, 'recipientMarker');
  if (containsRole(tokens, 'incomeNoun')) return isToPerson || containsRole(tokens, 'employee') ? 'expense' : 'income';
  if (hasPersonAfter(tokens, 'sourceMarker')) return 'income';
  if (tokens.some(isExpenseItem)) return null;

  // "50 from Jake" and "Venmo from Jake 50".
  const isMoneyFromSource = (token: Token, index: number): boolean =>
    hasRole(token, 'sourceMarker') && (index - 1 === amountIndex || hasRole(tokens[index - 1], 'payment'));
  const isFromOther = tokens.some(isMoneyFromSource) && !containsRole(tokens, 'ownAccount');
  if (isFromOther) return 'income';
  return isToPerson ? 'expense' : null;
}

/** "got 450 for the logo" is income; "got a haircut for 20" and "got 20 of gas" are expenses. */
function classifyGetVerb(segment: Segment, verbIndex: number): Direction {
  const { tokens, amountIndex } = segment;
  const byNouns = classifyByNouns(segment);
  const between = tokens.slice(verbIndex + 1, amountIndex);
  const isPriced = containsRole(between, 'pricePrefix', 'beneficiaryMarker');
  if (byNouns && (!isPriced || containsRole(tokens, 'incomeNoun'))) return byNouns;
  const isFromSource = hasRole(
    between.find((token) => !token.when),
    'sourceMarker'
  );
  if (isFromSource && !isPriced) return 'unclear';
  const hasGoods = isPriced || between.some(isNoun);
  if (verbIndex > amountIndex || hasGoods || hasCategory(tokens[verbIndex - 1])) return 'expense';

  const object = findNextContent(tokens, amountIndex);
  if (object && isExpenseItem(object)) return hasRole(object, 'gratuity') ? 'income' : 'expense';
  return containsRole(between, 'article') ? 'unclear' : 'income';
}

/** Decides "paid", "sent" and "bought" by their subject and object. */
function classifyOutgoingVerb({ tokens, amountIndex }: Segment, verbIndex: number): Direction {
  const verb = tokens[verbIndex];
  const subject = tokens[verbIndex - 1];
  const isTransfer = hasRole(verb, 'transferVerb');
  const clause = tokens.slice(verbIndex, findClauseBounds(tokens, verbIndex).end);
  const isToSelf = clause.some(
    (token, index) => hasRole(token, 'selfObject') && (index === 1 || hasRole(clause[index - 1], 'recipientMarker'))
  );
  const isIncomePaid = hasRole(subject, 'incomeNoun') && verbIndex <= 2 && !hasRole(verb, 'firstPerson');
  if ((isToSelf && isTransfer) || (isIncomePaid && !containsRole(tokens, 'employee'))) return 'income';
  const isPaidByStranger =
    verbIndex === 1 && isUnknownWord(subject) && hasRole(tokens[amountIndex + 1], 'purposeMarker');
  if (isPaidByStranger && isTransfer && !hasRole(verb, 'firstPerson')) return 'unclear';
  if (!isPerson(subject) || hasRole(tokens[verbIndex + 1], 'recipientMarker')) return 'expense';
  if (isTransfer && (hasRole(subject, 'incomeSource') || !hasRole(verb, 'payVerb'))) return 'income';
  return isTransfer || hasRole(verb, 'buyVerb') ? 'unclear' : 'expense';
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

function classifyByVerb(segment: Segment, verbIndex: number): Direction {
  const { tokens } = segment;
  const verb = tokens[verbIndex];
  if (hasRole(verb, 'sellVerb')) return classifySellVerb(segment, verbIndex);
  if (hasRole(verb, 'incomeVerb')) {
    const isBillReceived = containsRole(tokens.slice(0, segment.amountIndex + 2), 'charge');
    const isPayment =
      hasCategory(verb) || containsRole(tokens, 'incomeNoun', 'reimbursement', 'repayment', 'incomeSource');
    return isBillReceived && !isPayment && !hasPersonAfter(tokens, 'sourceMarker') ? 'expense' : 'income';
  }
  return hasRole(verb, 'getVerb') ? classifyGetVerb(segment, verbIndex) : classifyOutgoingVerb(segment, verbIndex);
}

/** True when an unknown word is probably a verb, whose direction the rules cannot tell: "اخوي زبطني ب 100". */
function hasUnknownVerb(tokens: Tokens): boolean {
  const isAfterPerson = isPerson(tokens[0]) && isUnknownWord(tokens[1]);
  const hasSelfObject =
    isUnknownWord(tokens[0]) && (SELF_OBJECT_SUFFIX.test(tokens[0]?.key ?? '') || hasRole(tokens[1], 'selfObject'));
  return isAfterPerson || hasSelfObject;
}

/** True for "zorba 45"; false for "my cat is 12" and a bare "45". */
function isTerseEntry({ tokens, money }: Segment): boolean {
  if (!tokens.some(isNoun)) return containsRole(tokens, 'logCommand');
  if (hasUnknownVerb(tokens)) return false;
  if (containsRole(tokens, 'pricePrefix', 'logCommand')) return true;
  const wordCount = tokens.filter((token) => token.kind === 'word' && !token.money && !token.when).length;
  if (money.hasCurrency) return tokens.filter(isUnknownWord).length <= MAX_TERSE_WORD_COUNT;
  return wordCount <= MAX_TERSE_WORD_COUNT && !containsRole(tokens, 'copula', 'self', 'account');
}

function hasPlusSign({ tokens, amountIndex }: Segment): boolean {
  return amountIndex === 1 && tokens[0]?.key === '+';
}

function classifyIntent(segment: Segment, previous?: { segment: Segment; direction: Direction }): Direction {
  const { tokens } = segment;
  const isExplained = tokens.some((token) => hasCategory(token) || hasRole(token, 'completedVerb', 'incomeNoun'));
  if (containsRole(tokens, 'ownTransfer', 'ownAccount') && !isExplained) return 'unclear';
  const verbIndex = findVerbIndex(segment);
  if (verbIndex !== -1) return classifyByVerb(segment, verbIndex);

  const byNouns = hasPlusSign(segment) ? 'income' : classifyByNouns(segment);
  if (byNouns) return byNouns;
  const namesExpense = tokens.some(isExpenseItem);
  if (previous?.direction === 'income') {
    const continuesIncome = containsRole(previous.segment.tokens, 'sellVerb') || containsRole(tokens, 'sourceMarker');
    if (continuesIncome) return 'income';
    return namesExpense ? 'expense' : 'unclear';
  }
  if (previous && tokens.some((token) => isNoun(token) || token.when?.date)) return previous.direction;
  return tokens.some(hasCategory) || containsRole(tokens, 'workCost') || isTerseEntry(segment) ? 'expense' : 'unclear';
}

/** Decides between income and expense for each segment. One without a verb can continue the one before it. */
export function classifyIntents(segments: readonly Segment[]): Direction[] {
  let previous: { segment: Segment; direction: Direction } | undefined;
  return segments.map((rawSegment) => {
    const segment = { ...rawSegment, tokens: correctTypos(rawSegment.tokens) };
    previous = { segment, direction: classifyIntent(segment, previous) };
    return previous.direction;
  });
}
