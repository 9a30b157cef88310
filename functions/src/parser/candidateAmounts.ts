import { MAX_AMOUNT, roundAmount, sumAmounts, toMajorUnits, type Amount } from '../../../domain/money';
import { parseAmounts } from './amounts/parseAmounts';
import { parseNumbers } from './amounts/parseNumbers';
import { selectAmounts } from './analyzeText';
import { hasRole, type Tokens } from './token';
import { matchTerms } from './words/matchTerms';
import { tokenizeText } from './words/tokenizeText';

/** Arithmetic is quadratic in the number of operands, so it uses only the first ones. */
const MAX_OPERAND_COUNT = 20;

function listStatedAmounts(tokens: Tokens): Amount[] {
  return tokens.flatMap(({ money }) => {
    if (!money || money.problem === 'foreignCurrency') return [];
    return money.hundredsReading === undefined ? [money.amount] : [money.amount, money.hundredsReading];
  });
}

function listPairResults(operands: readonly Amount[]): Amount[] {
  return operands.flatMap((first, index) =>
    operands
      .slice(index + 1)
      .flatMap((second) => [first + second, Math.abs(first - second), Math.round(first * toMajorUnits(second))])
  );
}

/** Returns the sum of every run of consecutive operands. */
function listRunSums(operands: readonly Amount[]): Amount[] {
  return operands.flatMap((_, start) =>
    operands.slice(start).map((__, offset) => sumAmounts(operands.slice(start, start + offset + 1)))
  );
}

/** Returns each operand with each stated percentage added and subtracted: a tip or a discount. */
function listPercentageResults(operands: readonly Amount[], tokens: Tokens, currency: string): Amount[] {
  const percentages = tokens.filter((_, index) => hasRole(tokens[index + 1], 'percent'));
  return percentages.slice(0, MAX_OPERAND_COUNT).flatMap(({ number }) => {
    const rate = (number?.value ?? 0) / 100;
    return operands.flatMap((operand) =>
      [1 + rate, 1 - rate].map((factor) => roundAmount(Math.round(operand * factor), currency))
    );
  });
}

/** Returns every amount that can be derived from the text: stated, multiplied, added, subtracted or discounted. */
export function listCandidateAmounts(text: string, currency: string): Amount[] {
  const tokens = parseAmounts(parseNumbers(matchTerms(tokenizeText(text), {}), currency), currency);
  const statedAmounts = listStatedAmounts(tokens);
  const selectedAmounts = listStatedAmounts(selectAmounts(tokens, currency));
  const operands = statedAmounts.slice(0, MAX_OPERAND_COUNT);
  const amounts = [
    ...statedAmounts,
    ...selectedAmounts,
    ...listPairResults(operands),
    ...listRunSums(operands),
    ...listRunSums(selectedAmounts.slice(0, MAX_OPERAND_COUNT)),
    ...listPercentageResults(operands, tokens, currency),
  ];
  return [...new Set(amounts)].filter((amount) => amount > 0 && amount <= MAX_AMOUNT);
}
