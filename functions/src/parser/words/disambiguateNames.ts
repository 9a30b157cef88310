import {
  hasCategory,
  hasRole,
  isArabic,
  isMoneyVerb,
  isSeparator,
  readKnownName,
  type Token,
  type Tokens,
} from '../token';

/** True for the initial in "except C", and false for the pronoun "I". */
export function isInitial(token: Token | undefined): boolean {
  return /^[A-HJ-Z]$/.test(token?.text ?? '');
}

/** True where a list or a verb calls for a person: "with Bill", "Bill paid", "دفع كريم". */
function isInNamePosition(previous: Token | undefined, next: Token | undefined): boolean {
  const isAfterMarker = hasRole(previous, 'withMarker', 'amongMarker', 'exceptMarker', 'payerPrefix', 'thirdPerson');
  const isAfterPreposition = hasRole(previous, 'recipientMarker', 'sourceMarker');
  return isAfterMarker || isAfterPreposition || isMoneyVerb(next) || hasRole(next, 'absence', 'debt', 'repayment');
}

function isUsedAsName(tokens: Tokens, index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isListed = isSeparator(previous) && readKnownName(tokens[index - 2]) !== null;
  const startsList = isSeparator(next) && readKnownName(tokens[index + 2]) !== null;
  const hasNamePosition = isListed || startsList || isInNamePosition(previous, next);
  if (!hasRole(token, 'article', 'purposeMarker', 'plan')) {
    const endsList = isSeparator(previous) && next === undefined;
    return hasNamePosition || endsList || (hasRole(previous, 'purposeMarker') && !hasCategory(token));
  }

  // A function word needs more evidence, because it precedes verbs and nouns anyway: "I will pay", "with a friend".
  if (hasRole(previous, 'self', 'payerPronoun') && !isArabic(token)) return false;
  const isSpelledAsName = token?.text === token?.term?.memberName;
  const endsPhrase = next === undefined || isSeparator(next) || hasRole(next, 'exceptMarker', 'absence', 'debt');
  return endsPhrase || isMoneyVerb(next) || (isSpelledAsName && (hasNamePosition || isInitial(next)));
}

/** Gives each member name that is also an ordinary word ("A", "Will", "علي", "كريم") only one of its two meanings. */
export function disambiguateNames(tokens: Tokens): Token[] {
  return tokens.map((token, index) => {
    const { memberName, ...ordinaryTerm } = token.term ?? {};
    if (memberName === undefined || Object.keys(ordinaryTerm).length === 0) return token;
    const isName = hasRole(token, 'person', 'filler') || isUsedAsName(tokens, index);
    return { ...token, term: isName ? { memberName } : ordinaryTerm };
  });
}
