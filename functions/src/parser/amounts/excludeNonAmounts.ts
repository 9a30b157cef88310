import { discardToken, findAmountIndexes, hasCategory, hasRole, type Token, type Tokens } from '../token';
import { hasOtherCandidate, isItem, listTokensToNext, type Candidate } from './candidate';
import { isIdentifier } from './identifiers';
import { isItemCount, isMeasurement, isPartySize } from './quantities';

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
function isReferencePrice(candidate: Candidate): boolean {
  const { tokens, index } = candidate;
  const prefixIndex = hasRole(tokens[index - 1], 'article', 'pricePrefix', 'stopword') ? index - 2 : index - 1;
  const hasPrefix = hasRole(tokens[prefixIndex], 'referencePrefix', 'includedPrefix');
  return hasOtherCandidate(candidate) && (hasPrefix || hasRole(tokens[index + 1], 'referenceSuffix'));
}

const NON_AMOUNT_TESTS = [isIdentifier, isOrdinaryWord, isPartySize, isItemCount];

function excludeMeasurements(tokens: Tokens): Token[] {
  return tokens.map((token, index) =>
    token.money?.hasCurrency === false && isMeasurement(tokens, index) ? { ...token, money: undefined } : token
  );
}

/** Removes `money` from candidates that are measurements, counts, identifiers or prices that were not paid. */
export function excludeNonAmounts(candidates: Tokens): Token[] {
  const tokens = excludeMeasurements(candidates);
  const indexes = findAmountIndexes(tokens);
  const result = [...tokens];
  let previousIndex: number | undefined;
  for (const [position, index] of indexes.entries()) {
    const token = tokens[index];
    if (!token) continue;
    const candidate = { tokens, index, previousIndex, nextIndex: indexes[position + 1] };
    const isNonAmount = !token.money?.hasCurrency && NON_AMOUNT_TESTS.some((test) => test(candidate));
    if (isReferencePrice(candidate)) result[index] = discardToken(token);
    else if (isNonAmount) result[index] = { ...token, money: undefined };
    else previousIndex = index;
  }
  return result;
}
