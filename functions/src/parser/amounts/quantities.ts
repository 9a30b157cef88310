import { toMajorUnits } from '../../../../domain/money';
import {
  containsRole,
  hasRole,
  isArabic,
  isMoneyVerb,
  isNoun,
  isSeparator,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import {
  followsLeadingAmount,
  hasOtherCandidate,
  isItem,
  isMarkedAsPrice,
  listTokensToNext,
  precedesItem,
  type Candidate,
} from './candidate';
import { MAX_COUNT, readInteger } from './parseNumbers';

/** Up to this, a number before an item is a count even with little other evidence. */
const MAX_SMALL_COUNT = 4;
const MAX_DURATION_COUNT = 120;
const PLURAL_ENDING = /([^s']s|..ات)$/;

export function isPlural(token: Token | undefined): boolean {
  const isCountable = isNoun(token) || hasRole(token, 'unit') || token?.term?.durationMinutes !== undefined;
  const hasPluralForm = hasRole(token, 'plural') || PLURAL_ENDING.test(token?.key ?? '');
  return isCountable && token?.term?.evidence !== 'venue' && hasPluralForm;
}

/** True for "tickets" and "فواتير", and false for "groceries". */
export function isCountablePlural(token: Token | undefined): boolean {
  return isPlural(token) && !hasRole(token, 'collective');
}

/** "2 kg", "20%" and "3 nights". */
export function isMeasurement(tokens: Tokens, index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (hasRole(next, 'percent')) return true;
  // The unit of "اشتريت ب 50 كيلو لحمة" belongs to the item.
  if (isArabic(previous) && hasRole(previous, 'pricePrefix')) return false;
  if (next?.term?.durationMinutes !== undefined) return (token?.number?.value ?? 0) <= MAX_DURATION_COUNT;
  return hasRole(next, 'unit', 'headCount');
}

/** The 2 of "dinner for 2, 58" and the 3 of "split between 3". */
export function isPartySize(candidate: Candidate): boolean {
  const { tokens, index, nextIndex } = candidate;
  const [beforePrevious, previous] = [tokens[index - 2], tokens[index - 1]];
  const size = readInteger(tokens[index], 2, MAX_COUNT);
  if (size === null) return false;
  if (hasRole(tokens[index], 'headCount')) return true;
  const isAfterSplit = hasRole(beforePrevious, 'split') && hasRole(previous, 'purposeMarker', 'stopword');
  if (isAfterSplit || hasRole(previous, 'amongMarker', 'us')) return hasOtherCandidate(candidate);
  if (!hasRole(previous, 'beneficiaryMarker')) return false;

  const isAfterMeal = beforePrevious?.term?.typicalHour !== undefined;
  if ((isAfterMeal && size <= MAX_SMALL_COUNT) || followsLeadingAmount(candidate)) return true;
  return nextIndex !== undefined && !listTokensToNext(candidate).some(isItem) && !precedesItem(tokens, nextIndex);
}

/** True where goods are expected: "bought 3 shirts", "paid 45 for 3 shirts". */
function isInGoodsPosition({ tokens, index, previousIndex }: Candidate): boolean {
  const previous = tokens[index - 1];
  if (previousIndex === index - 1 || hasRole(previous, 'buyVerb', 'getVerb', 'sellVerb')) return true;
  const isAfterPayment = previousIndex === index - 2 || isMoneyVerb(tokens[index - 2]);
  return isAfterPayment && hasRole(previous, 'purposeMarker', 'recipientMarker');
}

/** True when the next candidate is the price of the `count` items, and not of another entry. */
function isPricedByNext(candidate: Candidate, count: number, nextIndex: number): boolean {
  const { tokens, index } = candidate;
  const between = listTokensToNext(candidate);
  const separatorOffset = between.findIndex(isSeparator);
  const isSameClause = separatorOffset === -1;
  const hasPluralItem = isPlural(tokens[index + 1]);

  const previous = tokens[index - 1];
  // "at the movies three tickets were 36", unlike "coffee was 3 donuts were 6".
  if (hasPluralItem && hasRole(between[1], 'copula')) return count <= MAX_COUNT && !hasRole(previous, 'copula');
  // "coffee 5 bus 2", "Starbucks 6 lunch 12" and "2 coffee. bus 3".
  const canBeMerchant = previous?.term?.evidence === 'venue' || isUnknownWord(previous);
  // The 17 of "Zorba 17 boots 6.49" would count items that cost less than 1 each.
  const isPlausibleCount = hasPluralItem && count <= toMajorUnits(tokens[nextIndex]?.money?.amount ?? 0);
  const canPricePrevious = isItem(previous) || (canBeMerchant && !isPlausibleCount && count > MAX_SMALL_COUNT);
  if (canPricePrevious && (between.some(isItem) || !isMarkedAsPrice(tokens, nextIndex))) return false;
  if (containsRole(between, 'sentenceBreak') && between.slice(1).some(isItem)) return false;
  // "5 coffee 12 lunch", unlike "2 tickets 30 for the concert".
  if (precedesItem(tokens, nextIndex) && !hasRole(tokens[nextIndex - 1], 'pricePrefix')) {
    return hasPluralItem && count <= (isSameClause ? MAX_COUNT : MAX_SMALL_COUNT);
  }
  // "30 eggs for 9".
  if (isSameClause) return count <= MAX_COUNT || hasPluralItem || isMarkedAsPrice(tokens, nextIndex);
  // "2 coffees and a muffin 14", unlike "20 taxi and lunch 15".
  const namesOtherItem = between.slice(separatorOffset).some(isNoun);
  return count <= (hasPluralItem || !namesOtherItem ? MAX_COUNT : MAX_SMALL_COUNT);
}

/** The 3 of "3 sandwiches for 45". */
export function isItemCount(candidate: Candidate): boolean {
  const { tokens, index, nextIndex } = candidate;
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const count = readInteger(tokens[index], 1, Infinity);
  const isMoneyExpected = hasRole(previous, 'payVerb', 'incomeVerb') || hasRole(next, 'incomeNoun', 'surcharge');
  if (count === null || !isNoun(next) || hasRole(previous, 'pricePrefix')) return false;
  const countsPlural = count <= MAX_COUNT && isCountablePlural(next);
  // "got 3 refunds" and "paid 2 phone bills".
  const countsCompound = count <= MAX_SMALL_COUNT && !isArabic(next) && isCountablePlural(tokens[index + 2]);
  if (isMoneyExpected) return (countsPlural || countsCompound) && isMoneyVerb(previous);
  if (isInGoodsPosition(candidate) && (count <= MAX_COUNT || (isCountablePlural(next) && hasRole(previous, 'buyVerb'))))
    return true;
  if (nextIndex !== undefined) return isPricedByNext(candidate, count, nextIndex);
  // The 8 of "5 coffee 8 donuts" continues a list of prices.
  const isCount = candidate.previousIndex === undefined ? countsPlural : count <= MAX_SMALL_COUNT && isPlural(next);
  return isCount && !isItem(previous);
}
