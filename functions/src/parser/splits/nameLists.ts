import {
  hasCategory,
  hasRole,
  isArabic,
  isMoneyVerb,
  isSeparator,
  isUnknownWord,
  readKnownName,
  type Token,
  type Tokens,
} from '../token';
import type { Role } from '../vocabulary/role';
import { isInitial } from '../words/disambiguateNames';

const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}+$/u;

/** True when the word at `index` can be the name of someone who is not a member yet. */
export function canBeNewName(tokens: Tokens, index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || token.money || token.dateTime || token.term?.groupName !== undefined) return false;
  if (hasRole(token, 'givenName')) {
    const endsName = next === undefined || isSeparator(next) || isMoneyVerb(next) || hasAttachedConjunction(next);
    return endsName && !hasRole(tokens[index - 1], 'stopword', 'article') && !hasCategory(tokens[index - 1]);
  }
  const isCapitalizedNoun = CAPITALIZED_WORD.test(token.text) && token.term?.roles === undefined;
  return isUnknownWord(token) || isInitial(token) || isCapitalizedNoun;
}

/** True when the token at `index` is a member, the user, or a possible new name. */
export function isName(tokens: Tokens, index: number): boolean {
  return readKnownName(tokens[index]) !== null || canBeNewName(tokens, index);
}

/** An unknown Arabic word keeps the "و" that joins it to the previous word, because no lexicon entry splits it. */
export function hasAttachedConjunction(token: Token): boolean {
  return token.key.startsWith('و') && token.key.length > 3;
}

function isListConnector(token: Token | undefined): boolean {
  return hasRole(token, 'conjunction', 'amongMarker', 'withMarker') || token?.key === ',' || token?.key === '،';
}

/** True when the name before `token` starts a new clause: "…with Sam, Ben paid". */
function isPredicate(token: Token | undefined): boolean {
  return isMoneyVerb(token) || hasRole(token, 'absence', 'copula', 'debt');
}

interface NameListOptions {
  /** The person that "him" and "her" refer to. */
  payerName: string;
  /** The list must start with a known person, because its marker ("for") also introduces items. */
  needsKnownName: boolean;
}

/** Adds a word to the list as a new name, or as the second word of the last one. False when it is neither. */
function appendNewName(names: string[], token: Token, previous: Token | undefined): boolean {
  if (names.length === 0 || isListConnector(previous)) names.push(token.text);
  else if (hasAttachedConjunction(token)) names.push(token.text.slice(1));
  else if (isUnknownWord(previous)) names.push(`${names.pop()} ${token.text}`);
  else return false;
  return true;
}

/** Reads the people listed from `startIndex`. */
export function readNameList(
  tokens: Tokens,
  startIndex: number,
  { payerName, needsKnownName }: NameListOptions
): string[] {
  const names: string[] = [];
  for (let index = startIndex; index < tokens.length; index += 1) {
    const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
    const isStarted = names.length > 0;
    const isAfterConnector = isStarted && isListConnector(previous);
    const startsClause = isPredicate(next) && (isAfterConnector || readKnownName(token) !== null);
    // The "he" of "except Vik, he left" starts a clause, unlike the pronoun of "انا وهو".
    const isSubjectPronoun =
      hasRole(token, 'thirdPartyPronoun') && !(isArabic(token) && hasRole(previous, 'conjunction'));
    if (isStarted && (startsClause || isSubjectPronoun)) break;

    const name = readKnownName(token) ?? (hasRole(token, 'payerPronoun') ? payerName : null);
    const isNewName = canBeNewName(tokens, index) && (isStarted || !needsKnownName);
    const repeatsMarker = isAfterConnector && hasRole(token, 'purposeMarker') && !isNewName;
    if (name !== null) names.push(name);
    else if ((isStarted && isListConnector(token)) || repeatsMarker) continue;
    else if (!token || !isNewName || !appendNewName(names, token, previous)) break;
  }
  return names;
}

/** Returns the longest list of people that follows a token with one of the roles. */
export function findNameList(tokens: Tokens, roles: readonly Role[], options: NameListOptions): string[] {
  let longest: string[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    if (!hasRole(tokens[index], ...roles)) continue;
    // "بيني" is both the marker and the first name.
    const startIndex = hasRole(tokens[index], 'self', 'payerPronoun') ? index : index + 1;
    const needsKnownName = options.needsKnownName && !hasRole(tokens[index - 1], 'split');
    const names = readNameList(tokens, startIndex, { ...options, needsKnownName });
    if (names.length > longest.length) longest = names;
    index += names.length;
  }
  return longest;
}
