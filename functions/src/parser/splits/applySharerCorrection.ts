import { hasRole, type Token, type Tokens } from '../token';
import { isName } from './nameLists';

function isCorrectionPart(token: Token): boolean {
  return hasRole(token, 'correction', 'hesitation', 'separator', 'withMarker');
}

/** Returns the index of the name that replaces the one at `index`, or -1. */
function findReplacementIndex(tokens: Tokens, index: number): number {
  const nameIndex = tokens.findIndex((token, position) => position > index && !isCorrectionPart(token));
  if (!isName(tokens, index) || !isName(tokens, nameIndex)) return -1;
  // "no Jun" excludes Jun, unlike "no, Jun".
  const isMarked = tokens
    .slice(index + 1, nameIndex)
    .some(
      (token) =>
        hasRole(token, 'correction') || (hasRole(token, 'hesitation') && !hasRole(tokens[nameIndex - 1], 'hesitation'))
    );
  // The name of "sorry, Jun too" and "sorry, Jun paid" replaces no sharer.
  const next = tokens[nameIndex + 1];
  const endsPhrase = next === undefined || next.money !== undefined || hasRole(next, 'separator', 'conjunction');
  return isMarked && endsPhrase ? nameIndex : -1;
}

/** Removes a name that the speaker corrects: "split with Sam, sorry, Jun". */
export function applySharerCorrection(tokens: Tokens): Tokens {
  const index = tokens.findIndex((_, position) => findReplacementIndex(tokens, position) !== -1);
  return index === -1 ? tokens : [...tokens.slice(0, index), ...tokens.slice(findReplacementIndex(tokens, index))];
}
