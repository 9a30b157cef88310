import type { UnclearReason } from '../../../../domain/api/parseMessage';
import { sumAmounts, toMajorUnits } from '../../../../domain/money';
import {
  containsRole,
  discardToken,
  findAmountIndexes,
  hasRole,
  isNoun,
  replaceMoney,
  type Token,
  type Tokens,
} from '../token';
import { VOCABULARY } from '../words/lexicon';
import { createMoney } from './parseAmounts';
import { isPlural } from './quantities';

/** How many tokens before an amount "total" can be. */
const MARKER_WINDOW = 2;
/** A larger count is probably in a smaller unit than the price: "500 g at 12 per kg". */
const MAX_UNIT_COUNT = 100;

function replaceMajorUnits(tokens: Token[], index: number, value: number, currency: string): void {
  const money = tokens[index]?.money;
  if (!money || money.problem) return;
  replaceMoney(tokens, index, { ...createMoney(value, money.hasCurrency, currency), hundredsReading: undefined });
}

function getMajorUnits(token: Token | undefined): number {
  return toMajorUnits(token?.money?.amount ?? 0);
}

function discardAmount(tokens: Token[], index: number): void {
  const token = tokens[index];
  if (token) tokens[index] = discardToken(token);
}

function listAmountPairs(tokens: Tokens): [index: number, nextIndex: number][] {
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
  for (const [index, nextIndex] of listAmountPairs(tokens)) {
    const isQuantity = hasRole(tokens[nextIndex + 1], 'unit') || hasRole(tokens[index - 1], 'label', 'modelName');
    if (isQuantity || !isRange(tokens, index, nextIndex)) continue;
    replaceMoney(result, nextIndex, { problem, hasCurrency: true });
    discardAmount(result, index);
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
      replaceMajorUnits(result, index - 1, getMajorUnits(left) * getMajorUnits(right), currency);
      replaceMoney(result, index - 1, { hasCurrency: true });
      discardAmount(result, index + 1);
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
  if (hasRole(tokens[index + 1], 'each', 'rate')) return tokens[index + 1];
  if (hasRole(tokens[index + 1], 'article') && hasRole(tokens[index + 2], 'pricedUnit')) return tokens[index + 2];
  const previous = tokens[index - 1];
  if (hasRole(previous, 'each', 'rate', 'ratePrefix')) return previous;
  const isAfterPreposition = hasRole(previous, 'pricePrefix', 'beneficiaryMarker', 'copula');
  return isAfterPreposition && hasRole(tokens[index - 2], 'each', 'rate') ? tokens[index - 2] : undefined;
}

/** True for "تذكرتين", and false for "بنزين", whose ending is part of the word. */
function isDual(token: Token): boolean {
  return isNoun(token) && token.key.endsWith('ين') && !VOCABULARY.children?.has(token.key);
}

/** "at" marks a unit price only after a plural count: "3 coffees at 4.50", but not "dinner for 2 at 58". */
function findCount(tokens: Tokens, marker: Token): number | undefined {
  const isCounted = (token: Token, index: number): boolean =>
    isCount(token) && !hasRole(tokens[index - 1], 'modelName', 'label');
  const index = tokens.findIndex(isCounted);
  if (index === -1) return tokens.some(isDual) ? 2 : undefined;
  const needsPlural = hasRole(marker, 'timePreposition');
  return needsPlural && !tokens.slice(index + 1).some(isPlural) ? undefined : tokens[index]?.number?.value;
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
    const count = findCount(before, marker) ?? (hasRole(marker, 'ratePrefix') ? undefined : findCount(after, marker));
    const isUnclear = count === undefined ? hasRole(marker, 'each', 'pricedUnit') : count > MAX_UNIT_COUNT;
    if (isUnclear) replaceMoney(result, index, { problem: 'multipleAmounts' });
    else if (count !== undefined) replaceMajorUnits(result, index, count * getMajorUnits(tokens[index]), currency);
  }
  return result;
}

/** Adds "plus 5 tip" and "+ 5" to the previous amount. */
function applySurcharges(tokens: Tokens, currency: string): Token[] {
  const result = [...tokens];
  for (const [index, nextIndex] of listAmountPairs(tokens).reverse()) {
    const between = tokens.slice(index + 1, nextIndex);
    const isAddition = containsRole(between, 'addition');
    const isSurcharge = hasRole(tokens[nextIndex + 1], 'surcharge') || hasRole(between.at(-1), 'surcharge');
    const isBareSum = between.length === 1 && !isNoun(tokens[nextIndex + 1]) && isNoun(tokens[index - 1]);
    const isPlainTerm = isBareSum && !hasRole(tokens[nextIndex + 1], 'purposeMarker');
    if (!isAddition || !(isSurcharge || isPlainTerm) || result[nextIndex]?.money?.problem) continue;
    replaceMajorUnits(result, index, getMajorUnits(result[index]) + getMajorUnits(result[nextIndex]), currency);
    discardAmount(result, nextIndex);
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
  if (sum === tokens[lastIndex]?.money?.amount) discardAmount(result, lastIndex);
  else replaceMoney(result, lastIndex, { problem: 'multipleAmounts' });
  return result;
}

/** Marks the 50 of "50 plus 20% tip" and "tip 20% on 50" as unclear, because it is not what was paid. */
function markPercentageBases(tokens: Tokens): Token[] {
  const result = [...tokens];
  for (const index of findAmountIndexes(tokens)) {
    const following = tokens.slice(index + 1, index + 5);
    const isSurcharged = containsRole(following, 'percent') && containsRole(following, 'addition', 'conjunction');
    const previous = tokens[index - 1];
    const isAfterMarker =
      hasRole(previous, 'purposeMarker', 'genitive', 'sourceMarker') && !hasRole(previous, 'beneficiaryMarker');
    const isBase = isAfterMarker && containsRole(tokens.slice(Math.max(0, index - 3), index), 'percent');
    if (isSurcharged || isBase) replaceMoney(result, index, { problem: 'multipleAmounts' });
  }
  return result;
}

/** Applies the arithmetic that the text states: unit prices, surcharges and totals. */
export function combineAmounts(tokens: Tokens, currency: string): Token[] {
  const multiplied = applyUnitPrices(markPercentageBases(tokens), currency);
  return applyStatedTotal(applySurcharges(multiplied, currency));
}
