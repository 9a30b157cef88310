import { SELF_NAME } from '../../../../domain/api/parseMessage';
import { isExpenseItem } from '../entries/nounDirection';
import { containsRole, hasRole, isArabic, isMoneyVerb, readKnownName, type Token, type Tokens } from '../token';
import { VOCABULARY } from '../words/lexicon';
import { ARABIC_ARTICLE } from '../words/wordForms';
import { listMentions, type Mention } from './findPayer';
import { isName } from './nameLists';

/** True when the text says that several people share the cost. */
export function hasSharingMarker(tokens: Tokens): boolean {
  return containsRole(
    tokens,
    'split',
    'halves',
    'weakSplit',
    'amongMarker',
    'withMarker',
    'exceptMarker',
    'everyone',
    'us'
  );
}

/** True for "تذكرتي", and false for "تاكسي", whose last letter is not the suffix "my". */
function hasSelfSuffix(item: Token | undefined): boolean {
  const key = item?.key ?? '';
  return (
    key.endsWith('ي') &&
    !key.startsWith(ARABIC_ARTICLE) &&
    !key.includes(' ') &&
    !VOCABULARY.children?.get(key)?.definition
  );
}

/** Returns the person that the token at `index` names as the one whose cost was paid. */
function readBeneficiary(tokens: Tokens, index: number, payerName: string): string | null {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (hasRole(token, 'reflexive')) return payerName;
  const isAfterMarker = hasRole(previous, 'onBehalfMarker');
  const isObject = isAfterMarker || isMoneyVerb(previous);
  if (hasRole(token, 'selfPossessive')) return isObject ? SELF_NAME : null;
  if (hasRole(token, 'payerPossessive')) return isObject || hasRole(previous, 'conjunction') ? payerName : null;

  const isOwner = isArabic(token)
    ? previous !== undefined && isExpenseItem(previous)
    : isObject && token?.key.endsWith("'s");
  // In "paid 30 for flowers for Sam", the flowers are the user's gift.
  const followsItem = payerName === SELF_NAME && tokens.slice(0, index).some(isExpenseItem) && !isArabic(token);
  return isOwner || hasRole(token, 'onBehalfMarker') || (isAfterMarker && !followsItem) ? readKnownName(token) : null;
}

function isPersonReference(tokens: Tokens, index: number): boolean {
  return isName(tokens, index) || hasRole(tokens[index], 'payerPronoun');
}

/** Returns the one person whose cost the payer covered: the user in "Jess paid 30 for my lunch". Else null. */
export function findBeneficiary(tokens: Tokens, payer: Mention): string | null {
  if (hasSharingMarker(tokens)) return null;
  const names = tokens.flatMap((_, index) =>
    index === payer.index ? [] : (readBeneficiary(tokens, index, payer.name) ?? [])
  );
  if (hasSelfSuffix(tokens.find(isExpenseItem))) names.push(SELF_NAME);

  const mentionedNames = listMentions(tokens)
    .map(({ name }) => name)
    .filter((name) => name !== payer.name);
  // "for me and him" and "for himself and Zed" list a second person.
  const addsPerson = (token: Token, index: number): boolean =>
    hasRole(token, 'conjunction') && isPersonReference(tokens, index - 1) && isPersonReference(tokens, index + 1);
  const isOnePerson = new Set([...names, ...mentionedNames]).size === 1 && !tokens.some(addsPerson);
  return isOnePerson ? (names[0] ?? null) : null;
}
