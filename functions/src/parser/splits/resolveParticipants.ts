import { SELF_NAME, type ParsedEntry } from '../../../../domain/api/parseMessage';
import { containsRole, discardToken, hasCategory, hasRole, isNoun, type Token, type Tokens } from '../token';
import { applySharerCorrection } from './applySharerCorrection';
import { findBeneficiary } from './findBeneficiary';
import { applyPayerCorrection, findPayer, hasSecondPayer, listMentions, type Mention } from './findPayer';
import { findNameList, readNameList } from './nameLists';

export type Participants = Pick<ParsedEntry, 'sharedBy' | 'excludeNames' | 'groupName'> & { payer: string };

function listExcludedNames(tokens: Tokens, payerName: string): string[] {
  const absentNames = listMentions(tokens)
    .filter(({ index }) => hasRole(tokens[index + 1], 'absence'))
    .map(({ name }) => name);
  const listedNames = findNameList(tokens, ['exceptMarker'], { payerName, needsKnownName: false });
  return [...new Set([...listedNames, ...absentNames])];
}

/** Returns the people of "me and Zed split a cab". */
function listSplitSubjects(tokens: Tokens): string[] {
  const splitIndex = tokens.findIndex((token) => hasRole(token, 'split'));
  const subject = tokens.slice(0, Math.max(0, splitIndex));
  if (subject.some((token) => token.money ?? hasCategory(token))) return [];
  const names = readNameList(subject, 0, { payerName: SELF_NAME, needsKnownName: false });
  return names.includes(SELF_NAME) ? names : [];
}

/** Returns the names that the text lists as sharing, or an empty list for everyone. */
function listSharers(tokens: Tokens, payer: Mention, excludeNames: readonly string[]): string[] {
  const options = { payerName: payer.name, needsKnownName: false };
  const amongNames = findNameList(tokens, ['amongMarker'], options);
  if (amongNames.length > 1) return amongNames;
  const forNames = findNameList(tokens, ['purposeMarker', 'us', 'split'], { ...options, needsKnownName: true });
  if (forNames.length > 1) return forNames;
  if (containsRole(tokens, 'everyone') || excludeNames.length > 0) return [];

  const mentionedNames = listMentions(tokens).map(({ name }) => name);
  const names = [
    ...amongNames,
    ...findNameList(tokens, ['withMarker'], options),
    ...listSplitSubjects(tokens),
    ...mentionedNames,
  ];
  return names.some((name) => name !== payer.name) ? [payer.name, ...names] : [];
}

/** Returns the number of people that the text says share: "3 ways", "50/50". */
function findHeadCount(tokens: Tokens): number | null {
  const count = tokens.find((token, index) => {
    const isAfterMarker = hasRole(tokens[index - 1], 'amongMarker', 'us') || hasRole(tokens[index - 2], 'split');
    const isBeforeMarker = hasRole(token, 'headCount') || hasRole(tokens[index + 1], 'headCount');
    return token.number && !token.money && (isBeforeMarker || (isAfterMarker && !isNoun(tokens[index + 1])));
  });
  return count?.number?.value ?? (containsRole(tokens, 'halves') ? 2 : null);
}

/** True for "split with my cousin", which names nobody. */
function hasUnnamedCompanion(tokens: Tokens): boolean {
  const isWithPerson = containsRole(tokens, 'withMarker', 'amongMarker') && containsRole(tokens, 'person');
  return isWithPerson && !containsRole(tokens, 'everyone');
}

/** True for "Jess paid for my lunch and Tom's", whose "my" is in no name list. */
function isPartlyForSelf(tokens: Tokens): boolean {
  const isForSelf = (token: Token, index: number): boolean =>
    hasRole(token, 'selfPossessive') && hasRole(tokens[index - 1], 'onBehalfMarker');
  return !containsRole(tokens, 'split', 'halves', 'amongMarker', 'everyone', 'us') && tokens.some(isForSelf);
}

/** A cost that was paid for another member may be a gift, unless the text says that it is owed. */
function isOwedByBeneficiary(tokens: Tokens, beneficiary: string): boolean {
  if (containsRole(tokens, 'negator', 'gratuity', 'person')) return false;
  return beneficiary === SELF_NAME || containsRole(tokens, 'debt', 'repayment');
}

/** Returns who paid and who shares, or null when the text does not determine them. */
export function resolveParticipants(rawTokens: Tokens, memberNames: readonly string[]): Participants | null {
  const tokens = applySharerCorrection(applyPayerCorrection(rawTokens));
  const payer = findPayer(tokens, true) ?? { name: SELF_NAME, index: -1 };
  if (hasSecondPayer(tokens, payer)) return null;
  const groupName = tokens.find((token) => token.term?.groupName !== undefined)?.term?.groupName ?? null;
  const beneficiary = findBeneficiary(tokens, payer);
  if (beneficiary !== null) {
    const isDebt = beneficiary !== payer.name && isOwedByBeneficiary(tokens, beneficiary);
    return isDebt ? { payer: payer.name, sharedBy: [beneficiary], excludeNames: [], groupName } : null;
  }
  if (payer.name !== SELF_NAME && isPartlyForSelf(tokens)) return null;

  const excludeNames = listExcludedNames(tokens, payer.name);
  const listedNames = [...new Set(listSharers(tokens, payer, excludeNames))];
  const headCount = findHeadCount(tokens);

  const isPairWithSelf = listedNames.length === 0 && headCount === 2 && payer.name !== SELF_NAME;
  const sharedBy = isPairWithSelf ? [payer.name, SELF_NAME] : listedNames;
  const sharerCount = sharedBy.length > 0 ? sharedBy.length : memberNames.length - excludeNames.length;
  if (headCount !== null && headCount !== sharerCount) return null;
  if (sharedBy.length === 0 && hasUnnamedCompanion(tokens)) return null;
  return { payer: payer.name, sharedBy, excludeNames, groupName };
}

/** Discards the words that name the participants, so that they reach neither the note nor the category. */
export function discardParticipants(tokens: Tokens, { payer, sharedBy, excludeNames }: Participants): Token[] {
  const nameWords = new Set([payer, ...sharedBy, ...excludeNames].flatMap((name) => name.split(' ')));
  const isName = ({ term, text }: Token): boolean =>
    term?.memberName !== undefined || nameWords.has(text) || nameWords.has(text.replace(/^و/, ''));
  return tokens.map((token) => (isName(token) ? discardToken(token) : token));
}
