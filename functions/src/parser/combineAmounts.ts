import type { UnclearReason } from '../../../domain/api/parseMessage';
import { sumAmounts, toMajorUnits } from '../../../domain/money';
import { discardToken } from './applySelfCorrections';
import { createMoney } from './parseAmounts';
import { containsRole, findAmountIndexes, hasRole, isNoun, type Money, type Token, type Tokens } from './token';

/** How many tokens from an amount a marker such as "each" or "total" can be. */
const MARKER_WINDOW = 2;

function replaceMoney(tokens: Token[], index: number, changes: Partial<Money>): void {
  const token = tokens[index];
  if (token?.money) tokens[index] = { ...token, money: { ...token.money, ...changes } };
}

function replaceValue(tokens: Token[], index: number, value: number, currency: string): void {
  const money = tokens[index]?.money;
  if (!money || money.problem) return;
  replaceMoney(tokens, index, { ...createMoney(value, money.hasCurrency, currency), hundredsReading: undefined });
}

function getValue(token: Token | undefined): number {
  return toMajorUnits(token?.money?.amount ?? 0);
}

function discardAt(tokens: Token[], index: number): void {
  const token = tokens[index];
  if (token) tokens[index] = discardToken(token);
}

function listPairs(tokens: Tokens): [index: number, nextIndex: number][] {
  const indexes = findAmountIndexes(tokens);
  return indexes.slice(1).map((nextIndex, position) => [indexes[position] ?? 0, nextIndex]);
}

function isRange(tokens: Tokens, index: number, nextIndex: number): boolean {
  const between = tokens.slice(index + 1, nextIndex);
  if (hasRole(tokens[index - 1], 'amongMarker') && between.length === 1) return true;
  const isOnlyConnectors = between.every((token) => hasRole(token, 'rangeMarker', 'dash', 'separator', 'pricePrefix'));
  return isOnlyConnectors && containsRole(between, 'rangeMarker', 'dash');
}

/** Marks "40-50" and "20 or 25" as unclear. It runs before counts are excluded. */
export function markRanges(tokens: Tokens): Token[] {
  const result = [...tokens];
  const problem: UnclearReason = 'multipleAmounts';
  for (const [index, nextIndex] of listPairs(tokens)) {
    const isQuantity = hasRole(tokens[nextIndex + 1], 'unit') || hasRole(tokens[index - 1], 'label', 'modelName');
    if (isQuantity || !isRange(tokens, index, nextIndex)) continue;
    replaceMoney(result, nextIndex, { problem, hasCurrency: true });
    discardAt(result, index);
  }
  return result;
}

/** Folds "3 x 4.50" into one amount, and turns the 3 of "3x coffee 12" into a count. */
export function applyMultiplicationSigns(tokens: Tokens, currency: string): Token[] {
  const result = [...tokens];
  for (const [index, token] of tokens.entries()) {
    if (!hasRole(token, 'times')) continue;
    const [left, right] = [result[index - 1], result[index + 1]];
    if (left?.money && right?.money && !right.money.problem) {
      replaceValue(result, index - 1, getValue(left) * getValue(right), currency);
      replaceMoney(result, index - 1, { hasCurrency: true });
      discardAt(result, index + 1);
      continue;
    }
    const countIndex = left?.money ? index - 1 : index + 1;
    const count = result[countIndex];
    if (count?.money && !count.money.hasCurrency) result[countIndex] = { ...count, money: undefined };
  }
  return result;
}

function isCount(token: Token): boolean {
  const isNumber = token.number !== undefined && !token.money && !token.isDiscarded && !token.number.isOrdinal;
  return isNumber && (token.number?.value ?? 0) > 0;
}

function findUnitPriceMarker(tokens: Tokens, index: number): Token | undefined {
  const before = tokens.slice(Math.max(0, index - MARKER_WINDOW), index);
  const isMarker = (token: Token | undefined): boolean => hasRole(token, 'each', 'rate');
  const prefix = isNoun(before.at(-1)) || before.some((token) => token.money) ? undefined : before.find(isMarker);
  return isMarker(tokens[index + 1]) ? tokens[index + 1] : prefix;
}

/** Multiplies "3 tickets at 80 each". */
function applyUnitPrices(tokens: Tokens, currency: string): Token[] {
  const result = [...tokens];
  const indexes = findAmountIndexes(tokens);
  for (const [position, index] of indexes.entries()) {
    const marker = findUnitPriceMarker(tokens, index);
    if (!marker) continue;
    const before = tokens.slice((indexes[position - 1] ?? -1) + 1, index);
    const after = indexes[position + 1] === undefined ? tokens.slice(index + 1) : [];
    const count = (before.find(isCount) ?? after.find(isCount))?.number?.value;
    if (count !== undefined) replaceValue(result, index, count * getValue(tokens[index]), currency);
    else if (hasRole(marker, 'each')) replaceMoney(result, index, { problem: 'multipleAmounts' });
  }
  return result;
}

/** Adds "plus 5 tip" and "+ 5" to the previous amount. */
function applySurcharges(tokens: Tokens, currency: string): Token[] {
  const result = [...tokens];
  for (const [index, nextIndex] of listPairs(tokens).reverse()) {
    const between = tokens.slice(index + 1, nextIndex);
    const isAddition = between.some((token) => token.term?.roles?.includes('addition'));
    const isSurcharge = hasRole(tokens[nextIndex + 1], 'surcharge') || hasRole(between.at(-1), 'surcharge');
    const isBareSum = between.length === 1 && !isNoun(tokens[nextIndex + 1]) && isNoun(tokens[index - 1]);
    const isPlainTerm = isBareSum && !hasRole(tokens[nextIndex + 1], 'purposeMarker');
    if (!isAddition || !(isSurcharge || isPlainTerm) || result[nextIndex]?.money?.problem) continue;
    replaceValue(result, index, getValue(result[index]) + getValue(result[nextIndex]), currency);
    discardAt(result, nextIndex);
  }
  return result;
}

/** Discards a stated total that equals the sum of the other amounts, and marks any other as unclear. */
function applyStatedTotal(tokens: Tokens): Token[] {
  const result = [...tokens];
  const indexes = findAmountIndexes(tokens);
  const lastIndex = indexes.at(-1) ?? 0;
  const neighbours = tokens.slice(Math.max(0, lastIndex - MARKER_WINDOW), lastIndex + 2);
  const namesItem = tokens.slice((indexes.at(-2) ?? 0) + 2, lastIndex).some(isNoun);
  if (indexes.length < 2 || !containsRole(neighbours, 'total') || namesItem) return result;

  const sum = sumAmounts(indexes.slice(0, -1).map((index) => tokens[index]?.money?.amount ?? 0));
  if (sum === tokens[lastIndex]?.money?.amount) discardAt(result, lastIndex);
  else replaceMoney(result, lastIndex, { problem: 'multipleAmounts' });
  return result;
}

/** Applies the arithmetic that the text states: unit prices, surcharges and totals. */
export function combineAmounts(tokens: Tokens, currency: string): Token[] {
  return applyStatedTotal(applySurcharges(applyUnitPrices(tokens, currency), currency));
}
