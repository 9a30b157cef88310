import type { ChatAction } from '../../../../domain/api/parseMessage';
import { MAX_NOTE_LENGTH } from '../../../../domain/transaction';
import { resolveOccurrence } from '../dates/resolveOccurrence';
import { findNamedCategory } from '../entries/classifyCategory';
import type { LocalDateTime } from '../timeZone';
import {
  containsAmount,
  containsRole,
  hasCategory,
  hasRole,
  isMoneyVerb,
  isNoun,
  isSeparator,
  isUnknownWord,
  listAmounts,
  type Token,
  type Tokens,
} from '../token';
import { ARABIC_ARTICLE } from '../words/wordForms';

/** The first noun phrase of a message, which may name a logged entry. */
interface NamedItem {
  note: string;
  isDefinite: boolean;
  before: Tokens;
  after: Tokens;
}

/** "make that" can follow an opener such as "no, sorry, that one". */
const MAX_OPENER_TOKEN_COUNT = 6;

function findNamedItem(tokens: Tokens): NamedItem | null {
  const isItemWord = (token: Token): boolean => isNoun(token) && !token.money && !hasRole(token, 'workCost');
  const start = tokens.findIndex(isItemWord);
  if (start === -1) return null;
  const nextIndex = tokens.findIndex((token, index) => index > start && !isItemWord(token));
  const end = nextIndex === -1 ? tokens.length : nextIndex;
  const words = tokens.slice(start, end);
  return {
    note: words
      .map(({ text }) => text)
      .join(' ')
      .slice(0, MAX_NOTE_LENGTH),
    isDefinite: hasRole(tokens[start - 1], 'determiner') || words.some(({ key }) => key.startsWith(ARABIC_ARTICLE)),
    before: tokens.slice(0, start),
    after: tokens.slice(end),
  };
}

/** An object that is not an entry makes it another request: "cancel Netflix", "remove Sam", "delete all". */
function isOtherObject(token: Token): boolean {
  const hasValue = Boolean(token.money ?? token.dateTime ?? token.term?.memberName);
  return isNoun(token) || hasValue || hasRole(token, 'ownAccount', 'everyone', 'plan', 'budget');
}

/** Reads "undo", "delete the last one" and "undo the coffee". */
export function readUndo(tokens: Tokens): ChatAction | null {
  if (!containsRole(tokens, 'undo') || containsRole(tokens, 'negator', 'question')) return null;
  if (!tokens.some(isOtherObject)) return { kind: 'undo', note: null };

  const item = findNamedItem(tokens);
  if (!item?.isDefinite || !containsRole(item.before, 'undo')) return null;
  return [...item.before, ...item.after].some(isOtherObject) ? null : { kind: 'undo', note: item.note };
}

function readExcludedFlag(tokens: Tokens): boolean | null {
  if (containsRole(tokens, 'personalCost')) return false;
  return containsRole(tokens, 'workCost', 'workPurpose', 'reimbursement') ? !containsRole(tokens, 'negator') : null;
}

/** Reads the new values of a correction. Returns null when `tokens` hold none, or hold anything else. */
function readChanges(tokens: Tokens, note: string | null, now: LocalDateTime): ChatAction | null {
  const amounts = listAmounts(tokens);
  // An amount with an item is a new entry.
  if (amounts.length > 1 || (amounts.length === 1 && tokens.some(isNoun))) return null;
  const category = findNamedCategory(tokens.filter((_, index) => !hasRole(tokens[index - 1], 'negator')));
  const { date, time, isUnclear } = resolveOccurrence(tokens, null, now);
  const changes = { amount: amounts[0] ?? null, date, time, category, excluded: readExcludedFlag(tokens) };
  const hasChange = Object.values(changes).some((value) => value !== null);
  return hasChange && !isUnclear && !tokens.some(isUnknownWord) ? { kind: 'correction', note, ...changes } : null;
}

/** True for "25 not 20" and "not dining, groceries". */
function rejectsValue(tokens: Tokens): boolean {
  return tokens.some(
    (token, index) =>
      hasRole(tokens[index - 1], 'negator') &&
      (token.isDiscarded ?? (hasCategory(token) && isSeparator(tokens[index + 1])))
  );
}

function hasCorrectionMarker(tokens: Tokens): boolean {
  const [first, second] = tokens;
  if (containsRole(tokens.slice(0, MAX_OPENER_TOKEN_COUNT), 'edit')) return true;
  // "it's Friday" and "no coffee today" are remarks.
  if (hasRole(first, 'presentReference')) return !tokens.some((token) => token.dateTime);
  if (hasRole(first, 'hesitation')) return !isNoun(second);
  return hasRole(first, 'backReference', 'correction') || rejectsValue(tokens);
}

/** True for the item of "make the coffee 5", "coffee should be 5", "sorry, lunch was 13" and "lunch was 13, not 12". */
function isCorrectedItem({ isDefinite, before, after }: NamedItem): boolean {
  if (before.some((token) => token.money ?? token.dateTime ?? token.isDiscarded) || containsRole(before, 'copula'))
    return false;
  if (hasRole(before[0], 'editOpener')) return isDefinite && hasRole(after[0], 'recipientMarker');
  if (containsRole(before, 'edit')) return isDefinite || hasRole(after[0], 'recipientMarker', 'copula');
  // Arabic has no copula in the present: "القهوة 20 مو 15".
  if (isDefinite && after[0]?.money && rejectsValue(after)) return true;
  const isRestated =
    containsRole(before, 'hesitation', 'correction') || hasRole(after[0], 'edit') || rejectsValue(after);
  return hasRole(after[0], 'copula') && isRestated && !containsRole(before, 'newEntry');
}

/** Reads "make that 25", "that was yesterday", "put it under groceries" and "make the coffee 5". */
export function readCorrection(tokens: Tokens, now: LocalDateTime): ChatAction | null {
  if (containsRole(tokens, 'question', 'statement', 'plan', 'split') || tokens.some(isMoneyVerb)) return null;
  const item = findNamedItem(tokens);
  const namedCorrection = item && isCorrectedItem(item) ? readChanges(item.after, item.note, now) : null;
  return namedCorrection ?? (hasCorrectionMarker(tokens) ? readChanges(tokens, null, now) : null);
}

/** True for a correction that `readCorrection` cannot read, and that must not log a second entry. */
export function resemblesCorrection(tokens: Tokens): boolean {
  // "delete coffee 4" would log the coffee again, and "undo that, taxi 12" would ignore the undo.
  if (hasRole(tokens[0], 'undo') && (containsAmount(tokens) || tokens.slice(1, 3).some(isSeparator))) return true;
  const opener = tokens.find((token) => !hasRole(token, 'hesitation') && !isSeparator(token));
  const isRestated =
    hasRole(tokens[0], 'hesitation') && containsRole(tokens, 'copula') && !containsRole(tokens, 'newEntry');
  return (hasRole(opener, 'edit', 'correction') || isRestated) && tokens.some(isNoun) && !tokens.some(isMoneyVerb);
}
