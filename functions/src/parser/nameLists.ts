import { SELF_NAME } from '../../../domain/api/parseMessage';
import { hasCategory, hasRole, isArabic, isMoneyVerb, isUnknownWord, type Token, type Tokens } from './token';

/** Stands for the payer in a list until the payer is known: "between him and me". */
export const PAYER_PRONOUN = '\0payer';

const INITIAL = /^[A-HJ-Z]$/;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}+$/u;

/** True when a member's name is used as the ordinary word that it also is: "a pizza", "على العشا". */
function isOrdinaryUse(tokens: Tokens, index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (hasRole(previous, 'thirdPerson') && !isMoneyVerb(tokens[index - 2])) return false;
  if (hasRole(token, 'article', 'purposeMarker', 'sourceMarker', 'plan')) {
    const introducesName = isArabic(token) && (next?.term?.memberName !== undefined || hasRole(next, 'self'));
    const introducesNoun = hasCategory(next) || (isUnknownWord(next) && !INITIAL.test(token?.text ?? ''));
    const introducesAmount = next?.money !== undefined || next?.number !== undefined;
    return introducesName || introducesAmount || (introducesNoun && !isMoneyVerb(next)) || hasRole(next, 'everyone');
  }
  return hasCategory(token) && (hasRole(previous, 'stopword', 'article') || hasCategory(previous));
}

/** Returns the member, or the user, that the token at `index` names. */
export function readKnownName(tokens: Tokens, index: number): string | null {
  const token = tokens[index];
  const memberName = token?.money || token?.when ? undefined : token?.term?.memberName;
  if (memberName !== undefined && !isOrdinaryUse(tokens, index)) return memberName;
  return hasRole(token, 'self') ? SELF_NAME : null;
}

/** True for a word that can be the name of someone who is not a member yet. */
export function canBeNewName(token: Token | undefined): token is Token {
  if (!token || token.money || token.when) return false;
  const isCapitalizedNoun = CAPITALIZED_WORD.test(token.text) && token.term?.roles === undefined;
  return isUnknownWord(token) || INITIAL.test(token.text) || isCapitalizedNoun;
}

/** An unknown Arabic name keeps the "و" that joins it to the previous name, because no lexicon entry splits it. */
function hasAttachedConjunction(token: Token): boolean {
  return token.key.startsWith('و') && token.key.length > 3;
}

function isListConnector(token: Token | undefined): boolean {
  return hasRole(token, 'conjunction', 'amongMarker', 'withMarker') || token?.key === ',' || token?.key === '،';
}

/** True when the name at `index` starts a new clause: "…with Sam, Ben paid". */
function startsClause(tokens: Tokens, index: number): boolean {
  return isMoneyVerb(tokens[index + 1]) || hasRole(tokens[index + 1], 'absence', 'copula', 'debt');
}

/** Reads the people listed from `startIndex`. With `needsKnownName`, the list must start with a known person. */
export function readNameList(tokens: Tokens, startIndex: number, needsKnownName: boolean): string[] {
  const names: string[] = [];
  for (let index = startIndex; index < tokens.length; index += 1) {
    const token = tokens[index];
    const name = readKnownName(tokens, index) ?? (hasRole(token, 'payerPronoun') ? PAYER_PRONOUN : null);
    const isAfterName = names.length > 0 && !isListConnector(tokens[index - 1]);
    if (names.length > 0 && !isAfterName && startsClause(tokens, index)) break;
    if (name !== null) names.push(name);
    else if (isListConnector(token) || (names.length > 0 && hasRole(token, 'purposeMarker') && !isAfterName)) continue;
    else if (!canBeNewName(token) || (needsKnownName && names.length === 0)) break;
    else if (!isAfterName) names.push(token.text);
    else if (hasAttachedConjunction(token)) names.push(token.text.slice(1));
    else if (isUnknownWord(tokens[index - 1])) names.push(`${names.pop()} ${token.text}`);
    else break;
  }
  return names;
}
