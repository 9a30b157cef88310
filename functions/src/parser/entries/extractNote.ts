import { MAX_NOTE_LENGTH } from '../../../../domain/transaction';
import { hasCategory, hasRole, isArabic, isMoneyVerb, isNoun, isSeparator, type Token, type Tokens } from '../token';
import { findCategoryTermIndex } from './classifyCategory';

/** A note extends at most this many tokens to either side of the word that names the item. */
const MAX_ITEM_DISTANCE = 7;

function isNoteWord(token: Token | undefined): boolean {
  if (!token || token.money || token.dateTime || token.isDiscarded) return false;
  const namesPayment = hasRole(token, 'payment', 'ownAccount') && !hasRole(token, 'stopword');
  return namesPayment || isNoun(token) || token.term?.memberName !== undefined;
}

function endsNote(tokens: Tokens, index: number): boolean {
  const token = tokens[index];
  if (!token || token.money || token.dateTime || token.isDiscarded || isMoneyVerb(token)) return true;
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
  if (token?.term?.durationMinutes && isCount(previous)) return true;
  if (hasRole(token, 'label') && isCount(next)) return true;
  return isNoteWord(token) || (isCount(token) && !hasRole(next, 'percent'));
}

/** English modifiers precede their noun. Arabic ones follow it, so only other items and counts are kept before it. */
function canPrecedeItem(tokens: Tokens, index: number): boolean {
  const token = tokens[index];
  if (endsNote(tokens, index)) return false;
  if (hasRole(token, 'conjunction', 'article', 'unit', 'genitive') || token?.term?.durationMinutes) return true;
  const isItem = hasCategory(token) || (hasRole(token, 'payment') && isNoteWord(token));
  return isArabic(token) && !token?.number ? isItem : canBoundNote(tokens, index);
}

function findFirstIndex(tokens: Tokens, itemIndex: number): number {
  let firstIndex = itemIndex;
  for (let index = itemIndex - 1; index >= itemIndex - MAX_ITEM_DISTANCE && canPrecedeItem(tokens, index); index -= 1) {
    if (canBoundNote(tokens, index)) firstIndex = index;
  }
  return firstIndex;
}

function findLastIndex(tokens: Tokens, startIndex: number): number {
  let lastIndex = startIndex;
  for (let index = startIndex + 1; index <= startIndex + MAX_ITEM_DISTANCE && !endsNote(tokens, index); index += 1) {
    if (canBoundNote(tokens, index)) lastIndex = index;
  }
  return lastIndex;
}

/** Returns the source text of the tokens. Both indexes are inclusive. */
function sliceText(text: string, tokens: Tokens, firstIndex: number, lastIndex: number): string {
  const [first, last] = [tokens[firstIndex], tokens[lastIndex]];
  if (!first || !last || lastIndex < firstIndex) return '';
  // The text of a word that had an attached prefix can be longer than its source: "للبقالة" gives "البقالة".
  const elided = first.text.slice(0, Math.max(0, first.text.length - (first.end - first.start)));
  return elided + text.slice(first.start, last.end);
}

/** Returns the "at Aldi" of "groceries 20 at Aldi", where the amount interrupts the phrase. */
function sliceContinuation(text: string, tokens: Tokens, lastIndex: number): string {
  const amountIndex = lastIndex + (hasRole(tokens[lastIndex + 1], 'pricePrefix', 'beneficiaryMarker') ? 2 : 1);
  const continues = hasRole(
    tokens[amountIndex + 1],
    'timePreposition',
    'sourceMarker',
    'purposeMarker',
    'recipientMarker',
    'withMarker'
  );
  if (!tokens[amountIndex]?.money || !continues) return '';
  return sliceText(text, tokens, amountIndex + 1, findLastIndex(tokens, amountIndex));
}

/** Returns the phrase around the item, in the spelling of `text`, with its first letter capitalised. */
export function extractNote(tokens: Tokens, text: string): string {
  const itemIndex = findItemIndex(tokens);
  if (itemIndex === -1) return '';
  const lastIndex = findLastIndex(tokens, itemIndex);
  const phrase = sliceText(text, tokens, findFirstIndex(tokens, itemIndex), lastIndex);
  const note = `${phrase} ${sliceContinuation(text, tokens, lastIndex)}`.replace(/\s+/g, ' ').trim();
  const hasInnerCapital = /^\p{Ll}\p{Lu}/u.test(note);
  return (hasInnerCapital ? note : note.charAt(0).toUpperCase() + note.slice(1)).slice(0, MAX_NOTE_LENGTH);
}
