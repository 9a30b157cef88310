import {
  containsRole,
  findIndexes,
  hasRole,
  isMoneyVerb,
  isSeparator,
  isUnknownWord,
  readKnownName,
  type Token,
  type Tokens,
} from '../token';
import type { Role } from '../vocabulary/role';
import { canBeNewName, isName } from './nameLists';

export interface Mention {
  name: string;
  index: number;
}

/** "paid" is better evidence of the payer than "bought" or "got". */
const PAYING_ROLES: readonly Role[] = ['payVerb', 'buyVerb', 'getVerb'];
const SHARING_ROLES: readonly Role[] = ['split', 'withMarker', 'amongMarker', 'exceptMarker', 'everyone'];

export function listMentions(tokens: Tokens): Mention[] {
  return tokens.flatMap((token, index) => {
    const name = readKnownName(token);
    return name === null ? [] : [{ name, index }];
  });
}

/** Returns where the verb's subject can be: before it, or after "paid by" or a third-person Arabic verb. */
function listSubjectIndexes(tokens: Tokens, verbIndex: number): number[] {
  if (hasRole(tokens[verbIndex], 'payerPrefix')) return [verbIndex + 1];
  const isAfterAuxiliary = hasRole(tokens[verbIndex - 1], 'stopword', 'copula', 'payerPronoun');
  const beforeIndexes = isAfterAuxiliary ? [verbIndex - 2, verbIndex - 1] : [verbIndex - 1];
  // In "تعشيت مع كريم دفعت 90", the name before the verb is not its subject.
  const isCompanion = hasRole(tokens[verbIndex - 2], 'withMarker') && hasRole(tokens[verbIndex], 'firstPerson');
  return [...(isCompanion ? [] : beforeIndexes), ...(hasRole(tokens[verbIndex], 'thirdPerson') ? [verbIndex + 1] : [])];
}

function findKnownSubject(tokens: Tokens, verbIndex: number): Mention | null {
  for (const index of listSubjectIndexes(tokens, verbIndex)) {
    const isPronoun = hasRole(tokens[index], 'payerPronoun');
    const name = isPronoun
      ? tokens.find((token) => token.term?.memberName)?.term?.memberName
      : readKnownName(tokens[index]);
    if (name) return { name, index };
  }
  return null;
}

function findNewSubject(tokens: Tokens, verbIndex: number): Mention | null {
  // The subject of "came to" or "cost" is the purchase.
  if (hasRole(tokens[verbIndex], 'pricePrefix')) return null;
  const isFirstPerson = hasRole(tokens[verbIndex], 'firstPerson');
  const index = listSubjectIndexes(tokens, verbIndex).find(
    (candidate) => canBeNewName(tokens, candidate) && (candidate < verbIndex || !isFirstPerson)
  );
  if (index === undefined) return null;
  const previous = tokens[index - 1];
  const hasTwoWords = isUnknownWord(previous) && /^\p{Lu}/u.test(previous?.text ?? '');
  const words = tokens.slice(hasTwoWords ? index - 1 : index, index + 1);
  return { name: words.map(({ text }) => text).join(' '), index };
}

/** Returns who the text says paid. With `acceptsNewName`, that can be someone who is not a member. */
export function findPayer(tokens: Tokens, acceptsNewName: boolean): Mention | null {
  const verbIndexes = PAYING_ROLES.flatMap((role) => findIndexes(tokens, (token) => hasRole(token, role)));
  for (const verbIndex of verbIndexes) {
    const payer = findKnownSubject(tokens, verbIndex) ?? (acceptsNewName ? findNewSubject(tokens, verbIndex) : null);
    if (payer) return payer;
  }
  // With no known verb, a member who opens a split is its payer: "Sam 60 pizza, split between all".
  const openingName = tokens[0]?.term?.memberName;
  const isSubject =
    acceptsNewName && verbIndexes.length === 0 && !isSeparator(tokens[1]) && !hasRole(tokens[1], 'absence');
  return openingName !== undefined && isSubject ? { name: openingName, index: 0 } : null;
}

/** True for "Tom and Jess paid" and "paid by Tom and Jess", but not for "split with Tom and Jess paid". */
export function hasSecondPayer(tokens: Tokens, { index }: Mention): boolean {
  if (isMoneyVerb(tokens[index - 1])) {
    const startsClause = isMoneyVerb(tokens[index + 3]) || hasRole(tokens[index + 3], 'absence', 'debt', 'split');
    return hasRole(tokens[index + 1], 'conjunction') && readKnownName(tokens[index + 2]) !== null && !startsClause;
  }
  const clauseStart = tokens.slice(0, index).findLastIndex((token) => hasRole(token, 'separator', 'sentenceBreak')) + 1;
  const followsSharers = containsRole(tokens.slice(clauseStart, index), ...SHARING_ROLES);
  const opensClause = index - 2 === clauseStart;
  const isOtherName = opensClause ? isName(tokens, index - 2) : readKnownName(tokens[index - 2]) !== null;
  return hasRole(tokens[index - 1], 'conjunction') && isOtherName && !followsSharers;
}

/** Returns the index of the first token after `startIndex` that is not a separator or a copula: "sorry, it was Jun". */
function findContentIndex(tokens: Tokens, startIndex: number): number {
  return tokens.findIndex((token, index) => index > startIndex && !isSeparator(token) && !hasRole(token, 'copula'));
}

/** Returns the index of the name that replaces the payer at `payerIndex`, or -1. */
function findCorrectedPayerIndex(tokens: Tokens, payerIndex: number): number {
  const markerIndex = tokens.findLastIndex((token, index) => {
    if (index <= payerIndex || !hasRole(token, 'correction', 'hesitation')) return false;
    return isName(tokens, findContentIndex(tokens, index));
  });
  if (markerIndex === -1) return -1;
  const nameIndex = findContentIndex(tokens, markerIndex);
  const isSubject = (token: Token, index: number): boolean =>
    hasRole(token, 'payVerb') && listSubjectIndexes(tokens, index).includes(nameIndex);
  // A name with no verb corrects the payer only before the sharers, and not in "no Sam", which excludes Sam.
  const isMarked = hasRole(tokens[markerIndex], 'correction') || nameIndex > markerIndex + 1;
  const precedesSharers = !containsRole(tokens.slice(payerIndex, nameIndex), ...SHARING_ROLES);
  const isAlone = isSeparator(tokens[nameIndex + 1]) || tokens[nameIndex + 1]?.money !== undefined;
  const isBareName = isMarked && precedesSharers && isAlone && readKnownName(tokens[nameIndex]) !== null;
  return isBareName || tokens.some(isSubject) ? nameIndex : -1;
}

/** Writes a corrected payer over the first one: "Tess paid, no sorry, Jun paid". */
export function applyPayerCorrection(tokens: Tokens): Tokens {
  const payer = findPayer(tokens, true);
  const corrected = payer && tokens[findCorrectedPayerIndex(tokens, payer.index)];
  return corrected ? tokens.map((token, index) => (index === payer.index ? corrected : token)) : tokens;
}
