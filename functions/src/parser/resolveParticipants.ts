import { SELF_NAME, type ParsedEntry } from '../../../domain/api/parseMessage';
import { canBeNewName, PAYER_PRONOUN, readKnownName, readNameList } from './nameLists';
import { containsRole, findIndexes, hasRole, isArabic, isUnknownWord, type Tokens } from './token';
import type { Role } from './vocabulary/role';

export type Participants = Pick<ParsedEntry, 'sharedBy' | 'excludeNames' | 'groupName'> & { payer: string };

interface Mention {
  name: string;
  index: number;
}

const PAYING_ROLES: readonly Role[] = ['payVerb', 'buyVerb', 'getVerb'];

function listMentions(tokens: Tokens): Mention[] {
  return tokens.flatMap((_, index) => {
    const name = readKnownName(tokens, index);
    return name === null ? [] : [{ name, index }];
  });
}

/** Returns the index of the verb's subject: before it, or after a third-person Arabic verb or "paid by". */
function listSubjectIndexes(tokens: Tokens, verbIndex: number): number[] {
  const beforeIndex = hasRole(tokens[verbIndex - 1], 'stopword', 'copula') ? [verbIndex - 2] : [];
  const afterIndex = hasRole(tokens[verbIndex], 'thirdPerson', 'payerPrefix') ? [verbIndex + 1] : [];
  return hasRole(tokens[verbIndex], 'payerPrefix') ? afterIndex : [verbIndex - 1, ...afterIndex, ...beforeIndex];
}

/** Returns who the text says paid. "paid" is better evidence than "bought" or "got". */
export function findPayer(tokens: Tokens, acceptsNewName: boolean): Mention | null {
  for (const role of PAYING_ROLES) {
    for (const verbIndex of findIndexes(tokens, (token) => hasRole(token, role))) {
      const subjectIndexes = listSubjectIndexes(tokens, verbIndex);
      for (const index of subjectIndexes) {
        const isCompanion = hasRole(tokens[index - 1], 'withMarker', 'recipientMarker') && isArabic(tokens[index]);
        const isPronoun = hasRole(tokens[index], 'payerPronoun');
        const antecedent = isPronoun ? listMentions(tokens).find(({ name }) => name !== SELF_NAME) : undefined;
        const name = antecedent?.name ?? readKnownName(tokens, index);
        if (name !== null && !isCompanion) return { name, index };
      }
      const index = subjectIndexes.slice(0, 2).find((candidate) => canBeNewName(tokens[candidate]));
      const isSubject = index !== undefined && (index < verbIndex || !hasRole(tokens[verbIndex], 'firstPerson'));
      if (acceptsNewName && isSubject) return { name: readNewPayerName(tokens, index), index };
    }
  }
  return null;
}

function readNewPayerName(tokens: Tokens, index: number): string {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const hasTwoWords = isUnknownWord(previous) && /^\p{Lu}/u.test(previous?.text ?? '');
  return hasTwoWords ? `${previous?.text} ${token?.text}` : (token?.text ?? '');
}

/** Returns the longest list of people that follows a token with one of the roles. */
function findNameList(tokens: Tokens, roles: readonly Role[], needsKnownName: boolean): string[] {
  let longest: string[] = [];
  let nextIndex = 0;
  for (const index of findIndexes(tokens, (token) => hasRole(token, ...roles))) {
    if (index < nextIndex) continue;
    // "بيني" is both the marker and the first name.
    const startIndex = hasRole(tokens[index], 'self', 'payerPronoun') ? index : index + 1;
    const names = readNameList(tokens, startIndex, needsKnownName && !hasRole(tokens[index - 1], 'split'));
    if (names.length > longest.length) longest = names;
    nextIndex = startIndex + names.length;
  }
  return longest;
}

function listExcludedNames(tokens: Tokens, mentions: readonly Mention[]): string[] {
  const absentNames = mentions.filter(({ index }) => hasRole(tokens[index + 1], 'absence')).map(({ name }) => name);
  return [...new Set([...findNameList(tokens, ['exceptMarker'], false), ...absentNames])];
}

/** Returns the names that the text lists as sharing, or an empty list for everyone. */
function listSharers(tokens: Tokens, payer: Mention, mentions: readonly Mention[]): string[] {
  const amongNames = findNameList(tokens, ['amongMarker'], false);
  const forNames = findNameList(tokens, ['purposeMarker', 'recipientMarker', 'us', 'split'], true);
  if (amongNames.length > 1) return amongNames;
  if (containsRole(tokens, 'everyone') && amongNames.length === 0) return [];
  if (forNames.length > 1) return forNames;

  const withNames = findNameList(tokens, ['withMarker'], false);
  const otherNames = mentions.filter(({ index }) => index !== payer.index).map(({ name }) => name);
  const names = [...amongNames, ...withNames, ...otherNames];
  return names.some((name) => name !== payer.name) ? [payer.name, ...names] : [];
}

/** Returns the number of people that the text says share: "3 ways", "50/50". */
function findHeadCount(tokens: Tokens): number | null {
  const count = tokens.find((token, index) => {
    const isAfterMarker = hasRole(tokens[index - 1], 'amongMarker', 'us') || hasRole(tokens[index - 2], 'split');
    return token.number && !token.money && (hasRole(tokens[index + 1], 'headCount') || isAfterMarker);
  });
  return count?.number?.value ?? (containsRole(tokens, 'halves') ? 2 : null);
}

/** True when the tokens describe a cost that is shared with other people. */
export function isSplit(tokens: Tokens, memberNames: readonly string[]): boolean {
  if (containsRole(tokens, 'split', 'halves')) return true;
  const otherMentions = listMentions(tokens).filter(({ name }) => name !== SELF_NAME);
  const namesEveryone = containsRole(tokens, 'everyone', 'us') && memberNames.length > 1;
  if (containsRole(tokens, 'weakSplit', 'amongMarker')) return otherMentions.length > 0 || namesEveryone;

  const payer = findPayer(tokens, false);
  const isPaidToSelf = payer !== null && hasRole(tokens[payer.index + 2], 'selfObject');
  if (payer && payer.name !== SELF_NAME) return !isPaidToSelf;
  const namesGroup = tokens.some((token) => token.term?.groupName !== undefined && !token.term.category);
  const listsPeople = findNameList(tokens, ['purposeMarker', 'recipientMarker'], true).length > 1;
  return namesGroup || namesEveryone || (listsPeople && otherMentions.length > 0);
}

/** Returns who paid and who shares, or null when the text does not determine them. */
export function resolveParticipants(tokens: Tokens, memberNames: readonly string[]): Participants | null {
  const payer = findPayer(tokens, true) ?? { name: SELF_NAME, index: -1 };
  const resolveNames = (names: readonly string[]): string[] => [
    ...new Set(names.map((name) => (name === PAYER_PRONOUN ? payer.name : name))),
  ];
  const allMentions = listMentions(tokens);
  const excludeNames = resolveNames(listExcludedNames(tokens, allMentions));
  const mentions = allMentions.filter(({ name }) => !excludeNames.includes(name));
  const listedNames = resolveNames(listSharers(tokens, payer, mentions));
  const headCount = findHeadCount(tokens);

  const isPairWithSelf = listedNames.length === 0 && headCount === 2 && payer.name !== SELF_NAME;
  const sharedBy = isPairWithSelf ? [payer.name, SELF_NAME] : listedNames;
  const sharerCount = sharedBy.length > 0 ? sharedBy.length : memberNames.length - excludeNames.length;
  const namesStranger = sharedBy.length === 0 && !containsRole(tokens, 'everyone') && hasUnnamedCompanion(tokens);
  if ((headCount !== null && headCount !== sharerCount) || namesStranger) return null;

  const groupName = tokens.find((token) => token.term?.groupName !== undefined)?.term?.groupName ?? null;
  return { payer: payer.name, sharedBy, excludeNames, groupName };
}

/** True for "split with my cousin", which names nobody. */
function hasUnnamedCompanion(tokens: Tokens): boolean {
  return containsRole(tokens, 'withMarker', 'amongMarker') && containsRole(tokens, 'person');
}
