import {
  areAdjacent,
  containsRole,
  hasCategory,
  hasRole,
  isNoun,
  isSeparator,
  isUnknownWord,
  type Token,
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
import { endsCode, MAX_COUNT, readInteger } from './parseNumbers';

const MAX_MODEL_NUMBER = 30;
const LATIN_LETTER = /^[a-z]$/;
const PHONE_NUMBER = /^0\d{4,}$/;
const CARD_DIGITS = /^\d{4}$/;
const LONG_DIGITS = /^\d{9,}$/;

/** A phone or reference number, or the last digits of a card or an account. */
function isReferenceNumber(candidate: Candidate): boolean {
  const { tokens, index, previousIndex = -1 } = candidate;
  const key = tokens[index]?.key ?? '';
  const isTransferParty =
    hasRole(tokens[index - 1], 'recipientMarker', 'sourceMarker') && tokens[previousIndex]?.money?.hasCurrency === true;
  const isCardNumber = (hasRole(tokens[index - 1], 'account') || isTransferParty) && CARD_DIGITS.test(key);
  return PHONE_NUMBER.test(key) || (hasOtherCandidate(candidate) && (isCardNumber || LONG_DIGITS.test(key)));
}

/** "size 42" and "iphone 15". */
function isLabelled(candidate: Candidate): boolean {
  const { tokens, index } = candidate;
  const previous = tokens[index - 1];
  if (hasRole(previous, 'modelName')) return readInteger(tokens[index], 0, MAX_MODEL_NUMBER) !== null;
  // A label that is also an item can be followed by its price: "table 90".
  return hasRole(previous, 'label') && (hasOtherCandidate(candidate) || !hasCategory(previous));
}

/** The "1." of a numbered list. */
function isListNumber({ tokens, index, nextIndex }: Candidate): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const startsLine = previous === undefined || hasRole(previous, 'sentenceBreak');
  const isNumbered =
    startsLine && readInteger(token, 1, MAX_COUNT) !== null && (next?.key === '.' || hasRole(next, 'dash'));
  return isNumbered && nextIndex !== undefined && !precedesItem(tokens, nextIndex);
}

/** "B12", "4B" and the flight of "AA123 250". */
function isAttachedToLetter({ tokens, index, nextIndex }: Candidate): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (nextIndex === index + 1 && endsCode(tokens, index)) return true;
  const isAfterLetter = areAdjacent(previous, token) && LATIN_LETTER.test(previous?.key ?? '');
  const isBeforeLetter = areAdjacent(token, next) && LATIN_LETTER.test(next?.key ?? '');
  return nextIndex === undefined ? isAfterLetter && isUnknownWord(previous) : isAfterLetter || isBeforeLetter;
}

/** "the 73 bus". */
function isRouteNumber({ tokens, index, nextIndex }: Candidate): boolean {
  const isAttribute = hasRole(tokens[index - 1], 'stopword') && hasRole(tokens[index + 1], 'numberedName');
  return isAttribute && nextIndex !== undefined && !tokens.slice(index + 2, nextIndex).some(isItem);
}

/** The 92 of "بنزين 92 ب 500" and the 501 of "Levi's 501 for $60": part of the item's name. */
function isPartOfName(candidate: Candidate): boolean {
  const { tokens, index, nextIndex } = candidate;
  const previous = tokens[index - 1];
  if (!isNoun(previous)) return false;
  const isNumberedName = hasRole(previous, 'numberedName');
  if (isNumberedName && followsLeadingAmount(candidate) && !precedesItem(tokens, index)) return true;
  if (nextIndex === undefined) return false;

  const between = listTokensToNext(candidate);
  const startsEntry = (token: Token): boolean => hasRole(token, 'conjunction', 'sentenceBreak') || isItem(token);
  const precedesTotal = candidate.previousIndex !== undefined && containsRole(between, 'total');
  if (precedesTotal || between.some(startsEntry) || isItem(tokens[nextIndex + 1])) return false;
  if (isNumberedName) return true;
  const isUninterrupted = !between.some(
    (token) => isNoun(token) || isSeparator(token) || hasRole(token, 'rangeMarker')
  );
  return isUninterrupted && isMarkedAsPrice(tokens, nextIndex) && !hasRole(tokens[nextIndex + 1], 'surcharge');
}

const IDENTIFIER_TESTS = [isReferenceNumber, isLabelled, isListNumber, isAttachedToLetter, isRouteNumber, isPartOfName];

/** True for an integer that names something instead of measuring it. */
export function isIdentifier(candidate: Candidate): boolean {
  const token = candidate.tokens[candidate.index];
  const isInteger = token?.number !== undefined && Number.isInteger(token.number.value);
  return isInteger && IDENTIFIER_TESTS.some((test) => test(candidate));
}
