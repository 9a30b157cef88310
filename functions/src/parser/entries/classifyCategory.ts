import { OTHER_CATEGORY_ID } from '../../../../domain/category';
import type { TransactionType } from '../../../../domain/transaction';
import {
  containsRole,
  findClauseBounds,
  hasCategory,
  hasRole,
  isArabic,
  isMoneyVerb,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import type { Evidence } from '../vocabulary/termTable';

interface CategoryChoice {
  /** A seeded category id or a custom category name. */
  category: string;
  /** False when unknown words might name a better category. */
  isCertain: boolean;
}

const SCORE_BY_EVIDENCE: Readonly<Record<Evidence, number>> = { item: 6, venue: 4, hint: 1 };
const CUSTOM_CATEGORY_SCORE = 8;
const AMOUNT_CLAUSE_BONUS = 1;
const DESTINATION_PENALTY = 2.5;
const FOOD_CATEGORIES: readonly (string | undefined)[] = ['groceries', 'dining'];

function getEvidence(token: Token | undefined): Evidence {
  return token?.term?.evidence ?? 'item';
}

function scoreTerm(tokens: Tokens, index: number): number {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];

  if (!hasCategory(token) || token?.money || token?.dateTime || token?.term?.category === 'salary') return 0;

  // The last noun of an English compound is its head: "gym shoes".
  const isModifier = !isArabic(token) && hasCategory(next) && getEvidence(next) === 'item' && !next?.money;
  const marker = hasRole(previous, 'stopword') ? tokens[index - 2] : previous;
  const isDestination = hasRole(marker, 'recipientMarker') && !isArabic(marker);
  const isCustom = token?.term?.customCategory !== undefined;
  const score = isCustom ? CUSTOM_CATEGORY_SCORE : SCORE_BY_EVIDENCE[getEvidence(token)];
  return Math.max(0.5, score - (isModifier ? 0.5 : 0) - (isDestination ? DESTINATION_PENALTY : 0));
}

/** Returns the index of the term that best identifies what was bought, or -1. The first one wins a tie. */
export function findCategoryTermIndex(tokens: Tokens): number {
  const amountIndex = tokens.findIndex((token) => token.money);
  const { start, end } = findClauseBounds(tokens, Math.max(0, amountIndex));
  // The items of "pizza and milk 20" are equals, unlike those of "went to the gym and bought milk 20".
  const isItemList = hasRole(tokens[start - 1], 'conjunction') && !tokens.slice(start, end).some(isMoneyVerb);
  const bonus = isItemList ? 0 : AMOUNT_CLAUSE_BONUS;
  let [bestIndex, bestScore] = [-1, 0];
  for (const index of tokens.keys()) {
    const termScore = scoreTerm(tokens, index);
    const score = termScore > 0 && index >= start && index < end ? termScore + bonus : termScore;
    if (score > bestScore) [bestIndex, bestScore] = [index, score];
  }
  return bestIndex;
}

/** Returns the category that a correction or a question names. */
export function findNamedCategory(tokens: Tokens): string | null {
  const term = (tokens[findCategoryTermIndex(tokens)] ?? tokens.find(hasCategory))?.term;
  return term?.customCategory ?? term?.category ?? null;
}

function classifyExpense(tokens: Tokens): string | undefined {
  const term = tokens[findCategoryTermIndex(tokens)]?.term;
  if (term?.customCategory !== undefined || !FOOD_CATEGORIES.includes(term?.category)) {
    return term?.customCategory ?? term?.category;
  }
  // Food takes the category of where it was bought: "chicken at KFC", "coffee from Aldi".
  const venue = tokens.find(
    (token) => getEvidence(token) === 'venue' && FOOD_CATEGORIES.includes(token.term?.category)
  );
  return (venue?.term ?? term)?.category;
}

function classifyIncome(tokens: Tokens): string | undefined {
  const customCategory = tokens.find((token) => token.term?.customCategory && hasRole(token, 'incomeNoun'));
  if (customCategory) return customCategory.term?.customCategory;
  if (tokens.some((token) => token.term?.category === 'salary')) return 'salary';
  const namedCategory = tokens.find((token) => token.term?.customCategory && !token.term.category);
  const isEarned = containsRole(tokens, 'paidWork') && !containsRole(tokens, 'reimbursement', 'repayment');
  return namedCategory?.term?.customCategory ?? (isEarned ? 'salary' : OTHER_CATEGORY_ID);
}

export function classifyCategory(tokens: Tokens, direction: TransactionType): CategoryChoice {
  const category = direction === 'income' ? classifyIncome(tokens) : classifyExpense(tokens);
  if (category !== undefined) return { category, isCertain: true };
  return { category: OTHER_CATEGORY_ID, isCertain: !tokens.some(isUnknownWord) };
}
