import {
  areAdjacent,
  findAmountIndexes,
  hasCategory,
  hasRole,
  isArabic,
  isMoneyVerb,
  isNoun,
  isSeparator,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import { MAX_COUNT, readInteger } from './parseNumbers';

/** A candidate amount, with the indexes of the candidates on either side of it. */
interface Candidate {
  tokens: Tokens;
  index: number;
  previousIndex: number | undefined;
  nextIndex: number | undefined;
}

const MAX_SMALL_COUNT = 4;

const MAX_MODEL_NUMBER = 30;
const MAX_DURATION_COUNT = 120;
const PHONE_NUMBER = /^0\d{4,}$/;
const CARD_DIGITS = /^\d{4}$/;
const LONG_DIGITS = /^\d{9,}$/;

function isItem(token: Token | undefined): boolean {
  return hasCategory(token) && !isMoneyVerb(token) && (token?.term?.evidence ?? 'item') === 'item';
}

export function isPlural(token: Token | undefined): boolean {
  return (
    (isNoun(token) || hasRole(token, 'unit')) && token?.term?.evidence !== 'venue' && /[^s']s$/.test(token?.key ?? '')
  );
}

/** True when the amount comes before its item: "20 on lunch", "20 lunch". */
export function precedesItem(tokens: Tokens, index: number): boolean {
  return isNoun(tokens[index + 1]) || hasRole(tokens[index + 1], 'purposeMarker');
}

function isMarkedAsPrice(tokens: Tokens, index: number): boolean {
  return tokens[index]?.money?.hasCurrency === true || hasRole(tokens[index - 1], 'pricePrefix', 'beneficiaryMarker');
}

function listTokensToNext({ tokens, index, nextIndex }: Candidate): Tokens {
  return tokens.slice(index + 1, nextIndex);
}

/** True when an amount earlier in the clause already pays for this item: "paid 58 for dinner for 2". */
function followsLeadingAmount({ tokens, index, previousIndex }: Candidate): boolean {
  if (previousIndex === undefined || tokens.slice(previousIndex, index).some(isSeparator)) return false;
  return precedesItem(tokens, previousIndex) && !isNoun(tokens[previousIndex - 1]);
}

/** "2 kg", "20%", "3 nights". */
function isMeasurement({ tokens, index }: Candidate): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (hasRole(next, 'percent') || hasRole(previous, 'percent')) return hasRole(next, 'percent') || isArabic(token);
  if (isArabic(previous) && hasRole(previous, 'pricePrefix')) return false;
  if (next?.term?.durationMinutes !== undefined) return (token?.number?.value ?? 0) <= MAX_DURATION_COUNT;
  return hasRole(next, 'unit', 'headCount');
}

/** A phone or reference number, or the last digits of a card. */
function isReferenceNumber({ tokens, index, previousIndex, nextIndex }: Candidate): boolean {
  const key = tokens[index]?.key ?? '';
  if (PHONE_NUMBER.test(key)) return true;
  const isCardNumber = hasRole(tokens[index - 1], 'account') && CARD_DIGITS.test(key);
  return (previousIndex ?? nextIndex) !== undefined && (isCardNumber || LONG_DIGITS.test(key));
}

/** "size 42", "iphone 15", "B12", and the "1." of a numbered list. */
function isIdentifier({ tokens, index, previousIndex, nextIndex }: Candidate): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (readInteger(token, 0, Infinity) === null) return false;
  if (hasRole(previous, 'modelName')) return readInteger(token, 0, MAX_MODEL_NUMBER) !== null;
  if (hasRole(previous, 'label')) return (previousIndex ?? nextIndex) !== undefined || !hasCategory(previous);
  const startsLine = previous === undefined || hasRole(previous, 'sentenceBreak');
  if (startsLine && (next?.key === '.' || hasRole(next, 'dash'))) {
    return nextIndex !== undefined && readInteger(token, 1, MAX_COUNT) !== null && !precedesItem(tokens, nextIndex);
  }
  const isAfterLetter = areAdjacent(previous, token) && /^[a-z]$/.test(previous?.key ?? '');
  return isAfterLetter && (nextIndex !== undefined || isUnknownWord(previous));
}

/** The 92 of "بنزين 92 ب 500" and the 501 of "Levi's 501 for $60": part of the item's name. */
function isPartOfName(candidate: Candidate): boolean {
  const { tokens, index, nextIndex } = candidate;
  const previous = tokens[index - 1];
  if (readInteger(tokens[index], 0, Infinity) === null || !isNoun(previous)) return false;
  const isNumberedName = hasRole(previous, 'numberedName');
  if (isNumberedName && followsLeadingAmount(candidate) && !precedesItem(tokens, index)) return true;
  if (nextIndex === undefined) return false;

  const between = listTokensToNext(candidate);
  const startsEntry = (token: Token): boolean => hasRole(token, 'conjunction', 'sentenceBreak') || isItem(token);
  if (between.some(startsEntry) || isItem(tokens[nextIndex + 1])) return false;
  if (isNumberedName) return true;
  const isUninterrupted = !between.some(
    (token) => isNoun(token) || isSeparator(token) || hasRole(token, 'rangeMarker')
  );
  return isUninterrupted && isMarkedAsPrice(tokens, nextIndex) && !hasRole(tokens[nextIndex + 1], 'surcharge');
}

/** The 2 of "dinner for 2, 58" and the 3 of "split between 3". */
function isPartySize(candidate: Candidate): boolean {
  const { tokens, index, previousIndex, nextIndex } = candidate;
  const previous = tokens[index - 1];
  if (readInteger(tokens[index], 2, MAX_COUNT) === null) return false;
  if (hasRole(tokens[index], 'headCount')) return true;
  const isAfterSplit = hasRole(tokens[index - 2], 'split') && hasRole(previous, 'purposeMarker', 'stopword');
  if (isAfterSplit || hasRole(previous, 'amongMarker', 'us')) return (previousIndex ?? nextIndex) !== undefined;
  if (!hasRole(previous, 'beneficiaryMarker') || isArabic(previous)) return false;
  const isMealSize =
    tokens[index - 2]?.term?.typicalHour !== undefined && readInteger(tokens[index], 2, MAX_SMALL_COUNT) !== null;
  if (isMealSize || followsLeadingAmount(candidate)) return true;
  return nextIndex !== undefined && !listTokensToNext(candidate).some(isItem) && !precedesItem(tokens, nextIndex);
}

/** The 3 of "3 sandwiches for 45". */
function isItemCount(candidate: Candidate): boolean {
  const { tokens, index, nextIndex } = candidate;
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const count = readInteger(tokens[index], 1, Infinity);
  if (count === null || !isNoun(next) || hasRole(previous, 'pricePrefix', 'payVerb', 'incomeVerb')) return false;
  if (hasRole(next, 'incomeNoun', 'surcharge')) return false;
  // "the 73 bus" is a route.
  const isAttribute = hasRole(previous, 'stopword') && !tokens.slice(index + 2, nextIndex).some(isItem);
  if (isAttribute && nextIndex !== undefined && hasRole(next, 'numberedName')) return true;

  const isSmall = count <= MAX_COUNT;
  if (isSmall && (hasRole(previous, 'buyVerb', 'getVerb', 'sellVerb') || followsPurpose(candidate))) return true;
  if (nextIndex === undefined) return isPlural(next) && !isItem(previous) && count <= MAX_SMALL_COUNT;

  const between = listTokensToNext(candidate);
  const isSameClause = !between.some(isSeparator);
  if (isItem(previous) && (between.some(isItem) || !isMarkedAsPrice(tokens, nextIndex))) return false;
  if (between.some((token) => hasRole(token, 'sentenceBreak')) && between.slice(1).some(isItem)) return false;
  if (precedesItem(tokens, nextIndex) && !hasRole(tokens[nextIndex - 1], 'pricePrefix')) {
    return isPlural(next) && count <= (isSameClause ? MAX_COUNT : MAX_SMALL_COUNT);
  }
  if (isSameClause) return isSmall || isMarkedAsPrice(tokens, nextIndex) || isPlural(next);
  const namesOtherItem = between.slice(between.findIndex(isSeparator)).some(isNoun);
  return count <= MAX_SMALL_COUNT || (isSmall && (isPlural(next) || !namesOtherItem));
}

/** True for the 3 of "paid 45 for 3 sandwiches". */
function followsPurpose({ tokens, index, previousIndex }: Candidate): boolean {
  const isAfterMarker = hasRole(tokens[index - 1], 'purposeMarker', 'recipientMarker');
  return (
    previousIndex === index - 1 || (isAfterMarker && (previousIndex === index - 2 || isMoneyVerb(tokens[index - 2])))
  );
}

/** "one" and "واحد" are usually pronouns, and "مية" is also water. */
function isOrdinaryWord(candidate: Candidate): boolean {
  const { tokens, index, previousIndex, nextIndex } = candidate;
  const token = tokens[index];
  if (!token?.number?.isSpelled || hasRole(tokens[index - 1], 'pricePrefix', 'payVerb')) return false;
  if (token.number.value <= 1) return !hasRole(tokens[index - 1], 'conjunction') || previousIndex !== index - 2;
  if (!hasCategory(token)) return false;
  const isBeforeOwnPrice = nextIndex !== undefined && !listTokensToNext(candidate).some(isItem);
  return isBeforeOwnPrice || (previousIndex !== undefined && index - previousIndex <= 2);
}

/** The 80 of "50 instead of 80" and the 10 of "10 off". */
function isReferencePrice({ tokens, index, previousIndex, nextIndex }: Candidate): boolean {
  if ((previousIndex ?? nextIndex) === undefined) return false;
  const prefixIndex = hasRole(tokens[index - 1], 'article', 'pricePrefix', 'stopword') ? index - 2 : index - 1;
  const hasPrefix = hasRole(tokens[prefixIndex], 'referencePrefix', 'includedPrefix');
  return hasPrefix || hasRole(tokens[index + 1], 'referenceSuffix');
}

const NON_AMOUNT_TESTS = [
  isMeasurement,
  isReferenceNumber,
  isIdentifier,
  isOrdinaryWord,
  isPartySize,
  isItemCount,
  isPartOfName,
];

/** Removes `money` from candidates that are counts, measurements, identifiers or prices that were not paid. */
export function excludeNonAmounts(tokens: Tokens): Token[] {
  const result = [...tokens];
  const indexes = findAmountIndexes(tokens);
  const unmarkedIndexes = indexes.filter((index) => {
    const candidate = { tokens, index, previousIndex: undefined, nextIndex: undefined };
    return tokens[index]?.money?.hasCurrency || !isMeasurement(candidate);
  });
  let previousIndex: number | undefined;
  let nextPosition = 0;
  for (const index of indexes) {
    while ((unmarkedIndexes[nextPosition] ?? Infinity) <= index) nextPosition += 1;
    const token = tokens[index];
    const candidate = { tokens, index, previousIndex, nextIndex: unmarkedIndexes[nextPosition] };
    const isNonAmount = !token?.money?.hasCurrency && NON_AMOUNT_TESTS.some((test) => test(candidate));
    if (token && isReferencePrice(candidate)) result[index] = { ...token, money: undefined, isDiscarded: true };
    else if (token && isNonAmount) result[index] = { ...token, money: undefined };
    else previousIndex = index;
  }
  return result;
}
