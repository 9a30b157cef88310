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

/** True for the 39 of "pier 39 lunch 30" and the 221 of "uber to 221 baker street 18". */
function canBePartOfName({ tokens, amountIndex, money }: Segment, precedingSegment: Segment | undefined): boolean {
  const [previous, token] = [tokens[amountIndex - 1], tokens[amountIndex]];
  const isBareInteger = !money.hasCurrency && Number.isInteger(token?.number?.value);
  if (!isBareInteger || amountIndex !== tokens.length - 1) return false;
  // The unknown word of "tea 3 zorba 8 taxi 9" continues a list.
  if (precedingSegment && !isSeparator(precedingSegment.tokens.at(-1))) return false;
  const hasOnlyUnknownItem = isUnknownWord(previous) && !tokens.some((word) => hasCategory(word) || isMoneyVerb(word));
  return hasOnlyUnknownItem || hasRole(previous, 'recipientMarker');
}

function isDescription(token: Token): boolean {
  return isNoun(token) || hasCategory(token) || (token.dateTime?.date ?? token.term?.memberName) !== undefined;
}

/**
 * Finds two neighbouring amounts that may not be two entries: one is part of a name, or has no item, date or direction
 * of its own and so may restate or adjust the other. Returns the tokens of both, or null.
 */
export function findAmbiguousPair(segments: readonly Segment[], directions: readonly Direction[]): Tokens | null {
  if (segments.length < 2) return null;
  const faultIndex = segments.findIndex(({ tokens }, index) => {
    const previous = segments[index - 1];
    if (directions[index] === 'unclear' || (previous && canBePartOfName(previous, segments[index - 2]))) return true;
    const hasOwnDirection = directions[index] !== directions[index === 0 ? 1 : index - 1];
    return !hasOwnDirection && !tokens.some(isDescription);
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
