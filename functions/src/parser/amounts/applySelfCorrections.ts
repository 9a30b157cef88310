import {
  containsRole,
  discardToken,
  findAmountIndexes,
  hasRole,
  isNoun,
  isSeparator,
  replaceMoney,
  type Token,
  type Tokens,
} from '../token';

/** How many tokens before a corrected amount can hold the item that the correction repeats. */
const REPEATED_ITEM_WINDOW = 6;

function isRepetition(first: Token, between: Tokens, second: Token): boolean {
  const isOnlyPunctuation = between.every((token) => hasRole(token, 'separator', 'pricePrefix'));
  return isOnlyPunctuation && first.money?.amount === second.money?.amount;
}

/** True when the amount at `index` is replaced by the one at `nextIndex`: "fifteen, no, fifty". */
function isSuperseded(tokens: Tokens, index: number, nextIndex: number): boolean {
  const [token, next] = [tokens[index], tokens[nextIndex]];
  const between = tokens.slice(index + 1, nextIndex);
  if (token && next && isRepetition(token, between, next)) return true;

  const markerIndex = between.findLastIndex((candidate) => hasRole(candidate, 'correction', 'hesitation'));
  // "50, sorry, not 15" keeps the 50, and "14, sorry, not 14, 40" rejects the 14.
  const rejectsOtherAmount = hasRole(tokens[nextIndex - 1], 'negator') && token?.money?.amount !== next?.money?.amount;
  if (markerIndex === -1 || rejectsOtherAmount) return false;
  const afterMarker = between.slice(markerIndex + 1);
  const earlierTokens = tokens.slice(Math.max(0, index - REPEATED_ITEM_WINDOW), index + 1 + markerIndex);
  const namesNewItem = afterMarker.some((word) => isNoun(word) && !earlierTokens.some(({ key }) => key === word.key));
  return !namesNewItem && !containsRole(afterMarker, 'conjunction');
}

/** Discards amounts that the speaker repeats, corrects or rejects ("50, not 15"). */
export function applySelfCorrections(tokens: Tokens): Token[] {
  const result = [...tokens];
  const indexes = findAmountIndexes(tokens);
  for (const [position, index] of indexes.entries()) {
    const token = result[index];
    const nextIndex = indexes[position + 1] ?? -1;
    const next = result[nextIndex];
    if (!token) continue;
    if (indexes.length > 1 && hasRole(tokens[index - 1], 'negator')) {
      result[index] = discardToken(token);
    } else if (next?.money && isSuperseded(tokens, index, nextIndex)) {
      result[index] = discardToken(token);
      // "15 euros, no, 50" is still in euros.
      const isStillForeign = token.money?.problem === 'foreignCurrency' && !next.money.hasCurrency;
      if (isStillForeign) replaceMoney(result, nextIndex, { problem: 'foreignCurrency' });
    } else if (
      next &&
      hasRole(
        tokens.slice(index + 1, nextIndex).find((word) => !isSeparator(word)),
        'correction'
      )
    ) {
      // "coffee 5, no wait, tea 4" may replace the whole entry.
      replaceMoney(result, nextIndex, { problem: 'multipleAmounts' });
    }
  }
  return result;
}
