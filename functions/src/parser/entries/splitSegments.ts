import { precedesItem } from '../amounts/candidate';
import {
  containsRole,
  findAmountIndexes,
  findClauseBounds,
  findIndexes,
  hasCategory,
  hasRole,
  isLineBreak,
  isMoneyVerb,
  isNoun,
  isSeparator,
  readKnownName,
  type Money,
  type Token,
  type Tokens,
} from '../token';

/** The tokens of one entry: an amount and the words that describe it. */
export interface Segment {
  tokens: Tokens;
  amountIndex: number;
  money: Money;
}

/** True for a clause that adds to the previous entry: who shares it, or that it is a work cost. */
function continuesEntry(clause: Tokens): boolean {
  if (containsRole(clause, 'split', 'halves', 'exceptMarker', 'absence', 'workCost', 'reimbursement')) return true;
  const namesPeople = clause.some((token) => readKnownName(token) !== null);
  return namesPeople && !clause.some((token) => hasCategory(token) || token.dateTime);
}

/** True for a date on a line of its own. */
function isDateLine(previous: Token | undefined, clause: Tokens): boolean {
  const isOnlyDate = clause.every((token) => token.dateTime ?? hasRole(token, 'dayMarker'));
  return isLineBreak(previous) && isOnlyDate && clause.some((token) => token.dateTime?.date);
}

/** Chooses among the separators between two amounts. Both bounds are amount indexes. */
function chooseSeparator(tokens: Tokens, index: number, nextIndex: number, hasItem: boolean): number | undefined {
  const separators = findIndexes(tokens.slice(index, nextIndex), isSeparator).map((offset) => index + offset);
  const listClause = (position: number): Tokens =>
    tokens.slice((separators[position] ?? 0) + 1, separators[position + 1] ?? nextIndex);
  const datePosition = separators.findIndex((separator, position) =>
    isDateLine(tokens[separator], listClause(position))
  );
  // A date line heads the items below it. Above a balance, as in a bank's text message, it dates the purchase.
  if (datePosition !== -1) {
    const linesBelow = tokens.slice(separators[datePosition], findClauseBounds(tokens, nextIndex).end);
    return linesBelow.some(isNoun) ? separators[datePosition] : separators.at(-1);
  }

  const lastContinuation = separators.slice(0, -1).findLastIndex((_, position) => continuesEntry(listClause(position)));
  const firstPosition = lastContinuation + 1;

  const startsStatement = (separatorIndex: number, offset: number): boolean =>
    hasRole(tokens[separatorIndex], 'sentenceBreak') || listClause(firstPosition + offset).some(isMoneyVerb);
  const candidates = separators.slice(firstPosition);
  const describesItem = (_: number, offset: number): boolean => listClause(firstPosition + offset).some(isNoun);
  if (hasItem) return candidates.find(describesItem) ?? candidates.at(-1);
  return candidates.find(startsStatement) ?? candidates.at(-1);
}

/** Returns the index at which the entry of the amount at `nextIndex` starts. */
function findBoundary(tokens: Tokens, start: number, index: number, nextIndex: number): number {
  const hasItem = tokens.slice(start, index).some(isNoun);
  const separatorIndex = chooseSeparator(tokens, index, nextIndex, hasItem);
  if (separatorIndex !== undefined) return separatorIndex + 1;

  const between = tokens.slice(index + 1, nextIndex);
  const verbOffset = between.findIndex(isMoneyVerb);
  if (verbOffset !== -1) return index + 1 + verbOffset;
  if (!hasItem && precedesItem(tokens, index)) return nextIndex;
  // In "coffee 5 yesterday bus 2", the date follows its own entry, unless the message starts with a date.
  const takesDate = between[0]?.dateTime !== undefined && !tokens.slice(start, index).some((token) => token.dateTime);
  return index + (takesDate ? 2 : 1);
}

/** Divides the tokens into one segment per amount. */
export function splitSegments(tokens: Tokens): Segment[] {
  const indexes = findAmountIndexes(tokens);
  const segments: Segment[] = [];
  let start = 0;
  for (const [position, index] of indexes.entries()) {
    const nextIndex = indexes[position + 1];
    const end = nextIndex === undefined ? tokens.length : findBoundary(tokens, start, index, nextIndex);
    const money = tokens[index]?.money;
    if (money) segments.push({ tokens: tokens.slice(start, end), amountIndex: index - start, money });
    start = end;
  }
  return segments;
}
