import { OTHER_CATEGORY_ID } from '../../../../domain/category';
import { toMajorUnits } from '../../../../domain/money';
import { isItem } from '../amounts/candidate';
import { MAX_COUNT } from '../amounts/parseNumbers';
import { isCountablePlural, isPlural } from '../amounts/quantities';
import { hasAttachedConjunction } from '../splits/nameLists';
import {
  containsRole,
  hasCategory,
  hasRole,
  isMoneyVerb,
  isNoun,
  isSeparator,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import type { Direction } from './nounDirection';
import type { Segment } from './splitSegments';

const YEAR = /^20[1-3]\d$/;
/** A number is more likely a count than a price when the next amount is this many times larger. */
const MIN_PRICE_TO_COUNT_RATIO = 5;
/** Two prices of one list rarely differ by this factor. */
const IMPLAUSIBLE_PRICE_RATIO = 1000;

/** Returns the segment's amount when it is an integer with no currency that runs into the next entry, else null. */
function readUnseparatedInteger({ tokens, amountIndex, money }: Segment, next: Segment): number | null {
  const value = toMajorUnits(money.amount);
  const isSeparated = amountIndex !== tokens.length - 1 || next.tokens.slice(0, 1).some(hasAttachedConjunction);
  return money.hasCurrency || isSeparated || !Number.isInteger(tokens[amountIndex]?.number?.value) ? null : value;
}

/** True for the 39 of "pier 39 lunch 30", the 21 of "cafe 21 coffee 4" and the 221 of "uber to 221 baker street 18". */
function canBePartOfName({ tokens, amountIndex, money }: Segment, next: Segment): boolean {
  const previous = tokens[amountIndex - 1];
  const hasOnlyUnknownItem = isUnknownWord(previous) && !tokens.some((word) => hasCategory(word) || isMoneyVerb(word));
  const isVenueOfNext =
    hasRole(previous, 'venueType') &&
    previous?.term?.category === next.tokens[0]?.term?.category &&
    next.money.amount < money.amount;
  const isYear = YEAR.test(tokens[amountIndex]?.key ?? '');
  return hasOnlyUnknownItem || isVenueOfNext || isYear || hasRole(previous, 'recipientMarker');
}

/** True for the 5 of "dry cleaning 5 shirts 55", of "cinema 5 tickets 60", and of "gas 5 zorbs 60", whose unit is unknown. */
function canBeCount(count: number, { tokens, amountIndex }: Segment, next: Segment): boolean {
  const ratio = toMajorUnits(next.money.amount) / count;
  if (ratio >= IMPLAUSIBLE_PRICE_RATIO) return true;
  const [item, counted] = [tokens[amountIndex - 1]?.term, next.tokens[0]];
  const isServiceObject = item?.category === OTHER_CATEGORY_ID && isPlural(counted);
  const isCountedNoun = isUnknownWord(counted) || isCountablePlural(counted) || counted?.term?.evidence === 'hint';
  return count <= MAX_COUNT && (isServiceObject || (isCountedNoun && ratio >= MIN_PRICE_TO_COUNT_RATIO));
}

/** True when the number of `segment` may be part of the entry of `next`. */
function canDescribeNext(segment: Segment, next: Segment, preceding: Segment | undefined): boolean {
  const value = readUnseparatedInteger(segment, next);
  // The unknown word of "tea 3 zorba 8 taxi 9" continues a list.
  const continuesList = preceding !== undefined && !isSeparator(preceding.tokens.at(-1));
  return value !== null && !continuesList && (canBePartOfName(segment, next) || canBeCount(value, segment, next));
}

function isDescription(token: Token): boolean {
  return isNoun(token) || hasCategory(token) || (token.dateTime?.date ?? token.term?.memberName) !== undefined;
}

/** True for "…, got it in the sale for 80" and "… خدتها ب 950", which buy the previous amount's item. */
function buysPreviousItem(tokens: Tokens): boolean {
  const hasPronounObject = (token: Token, index: number): boolean =>
    hasRole(token, 'buyVerb', 'getVerb') && containsRole(tokens.slice(index, index + 2), 'objectPronoun');
  return tokens.some(hasPronounObject) && !tokens.some(isItem);
}

/** True for "…, 105 with the tablets" and "…, it was 90", which are about the previous amount's item. */
function refersToPrevious({ tokens, amountIndex }: Segment): boolean {
  const before = tokens.slice(0, amountIndex);
  if (buysPreviousItem(before)) return true;
  if (before.some(hasCategory) || containsRole(before, 'payVerb', 'buyVerb')) return false;
  const isQualified = hasRole(tokens[amountIndex + 1], 'withMarker') && !before.some(isDescription);
  const hasPronounSubject = containsRole(before, 'backReference', 'thirdPartyPronoun');
  return isQualified || (hasPronounSubject && !hasRole(tokens[amountIndex + 1], 'purposeMarker'));
}

/**
 * Finds two neighbouring amounts that may not be two entries: one is a count or part of a name, or has no item,
 * date or direction of its own and so may restate or adjust the other. Returns the tokens of both, or null.
 */
export function findAmbiguousPair(segments: readonly Segment[], directions: readonly Direction[]): Tokens | null {
  if (segments.length < 2) return null;
  const faultIndex = segments.findIndex((segment, index) => {
    const previous = segments[index - 1];
    if (directions[index] === 'unclear') return true;
    if (previous && (canDescribeNext(previous, segment, segments[index - 2]) || refersToPrevious(segment))) return true;
    // The 6 of "gave the driver 20 and got 6 back" is change.
    const isChange = previous !== undefined && hasRole(segment.tokens[segment.amountIndex + 1], 'repayment');
    const hasOwnDirection = !isChange && directions[index] !== directions[index === 0 ? 1 : index - 1];
    return !hasOwnDirection && !segment.tokens.some(isDescription);
  });
  const firstIndex = Math.max(0, faultIndex - 1);
  return faultIndex === -1 ? null : segments.slice(firstIndex, firstIndex + 2).flatMap(({ tokens }) => tokens);
}

/** True for "dinner was 90, I had 30 of it", whose second amount is part of the first. */
export function statesPartOfExpense(segments: readonly Segment[], directions: readonly Direction[]): boolean {
  return segments.some(
    ({ tokens }, index) => directions[index - 1] === 'expense' && containsRole(tokens, 'partOfAmount')
  );
}
