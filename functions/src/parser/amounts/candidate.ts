import { hasCategory, hasRole, isMoneyVerb, isNoun, isSeparator, type Token, type Tokens } from '../token';

/** A candidate amount, with the indexes of the candidates on either side of it. */
export interface Candidate {
  tokens: Tokens;
  index: number;
  previousIndex: number | undefined;
  nextIndex: number | undefined;
}

export function isItem(token: Token | undefined): boolean {
  return hasCategory(token) && !isMoneyVerb(token) && (token?.term?.evidence ?? 'item') === 'item';
}

/** True when the amount comes before its item: "20 on lunch", "20 lunch". */
export function precedesItem(tokens: Tokens, index: number): boolean {
  return isNoun(tokens[index + 1]) || hasRole(tokens[index + 1], 'purposeMarker');
}

export function isMarkedAsPrice(tokens: Tokens, index: number): boolean {
  return tokens[index]?.money?.hasCurrency === true || hasRole(tokens[index - 1], 'pricePrefix', 'beneficiaryMarker');
}

export function listTokensToNext({ tokens, index, nextIndex }: Candidate): Tokens {
  return tokens.slice(index + 1, nextIndex);
}

/** True when an amount earlier in the clause already pays for this item: "paid 58 for dinner for 2". */
export function followsLeadingAmount({ tokens, index, previousIndex }: Candidate): boolean {
  if (previousIndex === undefined || tokens.slice(previousIndex, index).some(isSeparator)) return false;
  return precedesItem(tokens, previousIndex) && !isNoun(tokens[previousIndex - 1]);
}

export function hasOtherCandidate({ previousIndex, nextIndex }: Candidate): boolean {
  return (previousIndex ?? nextIndex) !== undefined;
}
