import { MAX_NOTE_LENGTH } from '../../../../domain/transaction';
import { hasCategory, hasRole, isArabic, isMoneyVerb, isNoun, isSeparator, type Token, type Tokens } from '../token';
import { findCategoryTermIndex } from './classifyCategory';

/** A note extends at most this many tokens to either side of the word that names the item. */
const MAX_ITEM_DISTANCE = 7;

function isNoteWord(token: Token | undefined): boolean {
  if (!token || token.money || token.when || token.isDiscarded) return false;
  const namesPayment = hasRole(token, 'payment', 'ownAccount') && !hasRole(token, 'stopword');
  return namesPayment || isNoun(token) || token.term?.memberName !== undefined;
}

function endsNote(tokens: Tokens, index: number): boolean {
  const token = tokens[index];
  if (!token || token.money || token.when || token.isDiscarded || isMoneyVerb(token)) return true;
  // "milk and eggs" is one note.
  if (hasRole(token, 'conjunction')) return !isNoteWord(tokens[index - 1]) || isMoneyVerb(tokens[index + 2]);
  if (isNoteWord(token)) return false;
  const endsPhrase = hasRole(token, 'copula', 'self', 'correction', 'hesitation', 'plan', 'negator', 'logCommand');
  return endsPhrase || isSeparator(token) || hasRole(token, 'split', 'halves', 'amongMarker', 'exceptMarker');
}

function findItemIndex(tokens: Tokens): number {
  const incomeIndex = tokens.findIndex((token) => hasRole(token, 'incomeNoun') && isNoteWord(token));
  const categoryIndex = incomeIndex === -1 ? findCategoryTermIndex(tokens) : incomeIndex;
  if (categoryIndex !== -1) return categoryIndex;
  const verbIndex = tokens.findIndex(isMoneyVerb);
  const afterVerbIndex = tokens.findIndex((token, index) => index > verbIndex && isNoun(token) && isNoteWord(token));
  if (afterVerbIndex !== -1) return afterVerbIndex;
  return tokens.findIndex(isNoteWord);
}

/** A count or a size stays in the note: "2 coffees", "iPhone 15", "size 10 shoes". */
function canBoundNote(tokens: Tokens, index: number): boolean {
  const isCount = (token: Token | undefined): boolean => token?.number !== undefined && !token.money;
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (hasRole(token, 'unit')) return isArabic(token) || isCount(previous);
  if (hasRole(token, 'label') && isCount(next)) return true;
  return isNoteWord(token) || (isCount(token) && !hasRole(next, 'percent'));
}

/** English modifiers precede their noun. Arabic ones follow it, so only other items and counts are kept before it. */
function canPrecedeItem(tokens: Tokens, index: number): boolean {
  const token = tokens[index];
  if (endsNote(tokens, index)) return false;
  if (hasRole(token, 'conjunction', 'article', 'unit', 'genitive') || token?.term?.durationMinutes) return true;
  return isArabic(token) && !token?.number ? hasCategory(token) : canBoundNote(tokens, index);
}

/** Returns the phrase around the item, in the spelling of `text`, with its first letter capitalised. */
export function extractNote(tokens: Tokens, text: string): string {
  const itemIndex = findItemIndex(tokens);
  let [firstIndex, lastIndex] = [itemIndex, itemIndex];
  for (let index = itemIndex - 1; index >= itemIndex - MAX_ITEM_DISTANCE && canPrecedeItem(tokens, index); index -= 1) {
    if (canBoundNote(tokens, index)) firstIndex = index;
  }
  for (let index = itemIndex + 1; index <= itemIndex + MAX_ITEM_DISTANCE && !endsNote(tokens, index); index += 1) {
    if (canBoundNote(tokens, index)) lastIndex = index;
  }

  const [first, last] = [tokens[firstIndex], tokens[lastIndex]];
  if (!first || !last) return '';
  // The text of a word that had an attached prefix can be longer than its source: "للبقالة" gives "البقالة".
  const elided = first.text.slice(0, Math.max(0, first.text.length - (first.end - first.start)));
  const note = (elided + text.slice(first.start, last.end)).replace(/\s+/g, ' ').slice(0, MAX_NOTE_LENGTH);
  const hasInnerCapital = /^\p{Ll}\p{Lu}/u.test(note);
  return hasInnerCapital ? note : (note.charAt(0).toUpperCase() + note.slice(1)).slice(0, MAX_NOTE_LENGTH);
}
