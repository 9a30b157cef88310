import { SELF_NAME } from '../../../../domain/api/parseMessage';
import type { Segment } from '../entries/splitSegments';
import { containsRole, hasRole, isArabic, isMoneyVerb, isNoun, readKnownName, type Token, type Tokens } from '../token';
import { findBeneficiary } from './findBeneficiary';
import { findPayer, hasSecondPayer } from './findPayer';
import { findNameList, readNameList } from './nameLists';

function namesMember(tokens: Tokens): boolean {
  return tokens.some((token) => token.term?.memberName !== undefined);
}

/** True when the people follow the amount with no marker: "pizza 60 me, Sam and Theo", "pizza 60 everyone but Theo". */
function listsSharersAfterAmount(tokens: Tokens): boolean {
  const amountIndex = tokens.findIndex((token) => token.money);
  const startIndex = amountIndex + (hasRole(tokens[amountIndex + 1], 'separator') ? 2 : 1);
  const [first, second, third] = tokens.slice(startIndex);
  if (hasRole(first, 'everyone')) return hasRole(second, 'exceptMarker');
  if (hasRole(first, 'exceptMarker')) return second?.term?.memberName !== undefined && third === undefined;
  const names = readNameList(tokens, startIndex, { payerName: SELF_NAME, needsKnownName: true });
  return names.includes(SELF_NAME) && new Set(names).size > 2;
}

/** True for "I paid 25 for Sarah's ticket" and "Tom and I paid 80", which may not be the user's cost alone. */
function isPaidForOrWithMember(tokens: Tokens): boolean {
  const isPayment = tokens.some((token) => hasRole(token, 'payVerb') && !hasRole(token, 'chargeVerb'));
  if (!isPayment || !namesMember(tokens) || containsRole(tokens, 'gratuity')) return false;
  const payer = findPayer(tokens, false) ?? { name: SELF_NAME, index: -1 };
  return hasSecondPayer(tokens, payer) || (findBeneficiary(tokens, payer) ?? SELF_NAME) !== SELF_NAME;
}

/** True when the tokens describe a cost that is shared with other people. */
export function isSplit(tokens: Tokens, memberNames: readonly string[]): boolean {
  if (containsRole(tokens, 'split', 'halves')) return true;
  const isForEveryone = (token: Token, index: number): boolean => {
    const previous = tokens[index - 1];
    const endsEntry = previous?.money !== undefined && index === tokens.length - 1 && !hasRole(token, 'allEntries');
    const isMarked = isArabic(token) || endsEntry || hasRole(previous, 'purposeMarker', 'amongMarker');
    return hasRole(token, 'everyone', 'us') && isMarked;
  };
  const namesEveryone = memberNames.length > 1 && tokens.some(isForEveryone);
  const hasSharingCue = containsRole(tokens, 'weakSplit', 'amongMarker') || listsSharersAfterAmount(tokens);
  if (hasSharingCue && namesMember(tokens)) return true;

  const payerName = findPayer(tokens, true)?.name ?? SELF_NAME;
  const amongNames = new Set(findNameList(tokens, ['amongMarker'], { payerName, needsKnownName: false }));
  if (amongNames.has(SELF_NAME) && amongNames.size > 1) return true;

  const payer = findPayer(tokens, false);
  if (payer && payer.name !== SELF_NAME) return !hasRole(tokens[payer.index + 2], 'selfObject');
  if (isPaidForOrWithMember(tokens)) return true;
  // A group name that is also an ordinary word ("Work") needs the word "split".
  const isForGroup = ({ term }: Token, index: number): boolean =>
    term?.groupName !== undefined &&
    !term.roles &&
    !term.category &&
    (index === 0 || hasRole(tokens[index - 1], 'purposeMarker', 'stopword'));
  const beneficiaries = findNameList(tokens, ['purposeMarker'], { payerName: SELF_NAME, needsKnownName: true });
  return namesEveryone || tokens.some(isForGroup) || (beneficiaries.length > 1 && namesMember(tokens));
}

/** True for an amount that is one person's part of a split, not an entry: "…, I had 30 of it". */
function isShare({ tokens, amountIndex }: Segment): boolean {
  if (containsRole(tokens, 'debt')) return true;
  const namesPerson = tokens.some((token) => readKnownName(token) !== null || hasRole(token, 'payerPronoun'));
  return namesPerson && !tokens.slice(0, amountIndex + 3).some(isNoun);
}

/** True for "split 60/40", "70% on me" and "I had 30 of it". */
export function hasUnequalShares(tokens: Tokens, segments: readonly Segment[]): boolean {
  const hasRatio = tokens.some((token) => token.kind === 'numericDate' && token.dateTime?.problem === 'unclearDate');
  const hasPercentage = containsRole(tokens, 'percent') && !containsRole(tokens, 'surcharge', 'referenceSuffix');

  const hasShareSegment = segments.slice(1).some(isShare);
  return hasRatio || hasPercentage || hasShareSegment || containsRole(tokens, 'unequalShare');
}

/**
 * Returns, for each segment, the tokens that name its participants, or null when it is not a split.
 * A closing "split between…" covers earlier amounts of the same statement, and those that name their own payer.
 */
export function listSplitTokens(segments: readonly Segment[], memberNames: readonly string[]): (Tokens | null)[] {
  const [first, last] = [segments[0], segments.at(-1)];
  const openingTokens = first?.tokens.slice(0, first.amountIndex) ?? [];
  const closingTokens = last?.tokens.slice(last.amountIndex + 1) ?? [];
  const hasClosingSplit = containsRole(closingTokens, 'split', 'halves');
  const isOneStatement = !last?.tokens.slice(0, last.amountIndex).some(isMoneyVerb);

  return segments.map((segment) => {
    const hasOwnPayer = findPayer(segment.tokens, false) !== null;
    const hasOwnSplit = segment !== last && containsRole(segment.tokens, 'split', 'halves');
    if (!hasClosingSplit || hasOwnSplit || !(isOneStatement || hasOwnPayer)) {
      return isSplit(segment.tokens, memberNames) ? segment.tokens : null;
    }
    const inheritedOpening = segment === first || hasOwnPayer ? [] : openingTokens;
    return [...inheritedOpening, ...segment.tokens, ...(segment === last ? [] : closingTokens)];
  });
}
