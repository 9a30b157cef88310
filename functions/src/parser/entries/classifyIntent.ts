import {
  containsRole,
  hasCategory,
  hasRole,
  isLineBreak,
  isNoun,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import { correctCategoryTypos } from '../words/correctTypos';
import { classifyByNouns, isExpenseItem, isPerson, type Direction } from './nounDirection';
import { isOwnTransfer } from './ownTransfers';
import type { Segment } from './splitSegments';
import { classifyByVerb } from './verbDirection';

interface ClassifiedSegment {
  segment: Segment;
  direction: Direction;
}

/** The "me" that attaches to an Arabic verb. */
const SELF_OBJECT_SUFFIX = /.{3}[نل]ي$/;
/** Without a verb or a known item, a longer message is unlikely to be an entry. */
const MAX_TERSE_WORD_COUNT = 3;

/** True when an unknown word is probably a verb, whose direction the rules cannot tell: "اخوي زبطني ب 100". */
function hasUnknownVerb(tokens: Tokens): boolean {
  const isAfterPerson = isPerson(tokens[0]) && isUnknownWord(tokens[1]);
  const hasSelfObject =
    isUnknownWord(tokens[0]) && (SELF_OBJECT_SUFFIX.test(tokens[0]?.key ?? '') || hasRole(tokens[1], 'selfObject'));
  return isAfterPerson || hasSelfObject;
}

/** True for "child support came 275" and "Zorba dashed me 50 for lunch", whose item does not give the direction. */
function hasUndirectedVerb({ tokens, amountIndex }: Segment): boolean {
  if (containsRole(tokens, 'charge')) return false;
  const isBesideAmount = (index: number): boolean => Math.abs(index - amountIndex) === 1;
  return tokens.some((token, index) => {
    if (hasRole(token, 'arrivalVerb')) return isBesideAmount(index) && tokens.slice(0, index).some(isNoun);
    const hasSelfObject = hasRole(tokens[index + 1], 'selfObject') && !hasRole(tokens[index + 2], 'conjunction');
    return isUnknownWord(token) && index < amountIndex && hasSelfObject;
  });
}

/** True for "zorba 45"; false for "my cat is 12" and a bare "45". */
function isTerseEntry({ tokens, amountIndex, money }: Segment): boolean {
  // "add money 200" may be either direction.
  if (!tokens.some(isNoun)) return containsRole(tokens, 'logCommand') && !containsRole(tokens, 'payment');
  // "دفعة العميل 60" may be from the client or to the client.
  const isUndirectedPayment = hasRole(tokens[0], 'payment') && containsRole(tokens, 'incomeSource');
  if (isUndirectedPayment || hasUnknownVerb(tokens)) return false;
  if (containsRole(tokens, 'pricePrefix', 'logCommand')) return true;
  // Only the nouns count in a list such as "zorbs and glue for Maya 48".
  const isItemList = amountIndex === tokens.length - 1 && containsRole(tokens, 'beneficiaryMarker', 'conjunction');
  const isWord = (token: Token): boolean => token.kind === 'word' && !token.money && !token.dateTime;
  const wordCount = tokens.filter(isItemList ? isNoun : isWord).length;
  if (money.hasCurrency) return tokens.filter(isUnknownWord).length <= MAX_TERSE_WORD_COUNT;
  return wordCount <= MAX_TERSE_WORD_COUNT && !containsRole(tokens, 'copula', 'self', 'account');
}

function hasPlusSign({ tokens, amountIndex }: Segment): boolean {
  return amountIndex === 1 && tokens[0]?.key === '+';
}

/** True when a line such as "Income:" is above the item, and so may cover the following items too. */
function hasIncomeHeading({ tokens }: Segment): boolean {
  return hasRole(tokens[0], 'incomeNoun') && isLineBreak(tokens[1]) && isNoun(tokens[2]);
}

/** A segment with no cue of its own continues the one before it: "sold the bike 100 and the helmet 20". */
function classifyByPrevious({ tokens }: Segment, previous: ClassifiedSegment): Direction | null {
  if (previous.direction !== 'income') {
    return tokens.some((token) => isNoun(token) || token.dateTime?.date) ? previous.direction : null;
  }
  if (containsRole(previous.segment.tokens, 'sellVerb') || containsRole(tokens, 'sourceMarker')) return 'income';
  return tokens.some(isExpenseItem) && !hasIncomeHeading(previous.segment) ? 'expense' : 'unclear';
}

function classifyIntent(segment: Segment, previous: ClassifiedSegment | undefined): Direction {
  const { tokens } = segment;
  if (isOwnTransfer(tokens)) return 'unclear';
  const direction =
    classifyByVerb(segment) ??
    (hasPlusSign(segment) ? 'income' : classifyByNouns(segment)) ??
    (previous && classifyByPrevious(segment, previous));
  if (direction) return direction;
  if (hasUndirectedVerb(segment)) return 'unclear';
  return tokens.some(hasCategory) || containsRole(tokens, 'workCost') || isTerseEntry(segment) ? 'expense' : 'unclear';
}

/** Decides between income and expense for each segment. One without a verb can continue the one before it. */
export function classifyIntents(segments: readonly Segment[]): Direction[] {
  let previous: ClassifiedSegment | undefined;
  return segments.map((rawSegment) => {
    const segment = { ...rawSegment, tokens: correctCategoryTypos(rawSegment.tokens) };
    previous = { segment, direction: classifyIntent(segment, previous) };
    return previous.direction;
  });
}
