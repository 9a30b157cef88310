import { isItem } from '../amounts/candidate';
import {
  containsAmount,
  containsRole,
  hasRole,
  isDefiniteNoun,
  isMoneyVerb,
  isNoun,
  isPastVerb,
  isSeparator,
  type Token,
  type Tokens,
} from '../token';
import type { Role } from '../vocabulary/role';
import { createRejection, type Rejection } from './rejection';
import type { Segment } from './splitSegments';

interface Clause {
  tokens: Token[];
  /** The separator before the clause is "and". */
  isConjoined: boolean;
}

/** Goods of these categories can be on one receipt. */
const GOODS_CATEGORIES: readonly (string | undefined)[] = ['groceries', 'shopping', 'dining', 'health'];
/** A clause with one of these roles comments on an item, and reports no purchase. */
const COMMENT_ROLES: readonly Role[] = [
  'copula',
  'plan',
  'negator',
  'cancellation',
  'hesitation',
  'remark',
  'hedge',
  'includedPrefix',
  'nonPayment',
  'split',
  'workCost',
  'reimbursement',
];

function splitClauses(tokens: Tokens): Clause[] {
  const clauses: Clause[] = [{ tokens: [], isConjoined: false }];
  for (const token of tokens) {
    if (isSeparator(token)) clauses.push({ tokens: [], isConjoined: hasRole(token, 'conjunction') });
    else clauses.at(-1)?.tokens.push(token);
  }
  return clauses.filter((clause) => clause.tokens.length > 0);
}

function findItem(clause: Clause | undefined): Token | undefined {
  return clause?.tokens.find(isItem);
}

function isMeal(item: Token | undefined): boolean {
  return item?.term?.typicalHour !== undefined;
}

/** True for "the croissant looked sad" and "الفلم طلع خايس": a definite item with a predicate. */
function hasPredicate(tokens: Tokens, itemIndex: number): boolean {
  if (tokens.some(isMoneyVerb)) return false;
  const predicate = tokens.slice(itemIndex + 1).find((token) => !hasRole(token, 'pricePrefix'));
  // An Arabic adjective repeats the article of its noun, so a word without one is a predicate.
  if (isDefiniteNoun(tokens[itemIndex])) return isNoun(predicate) && !isDefiniteNoun(predicate);
  return hasRole(tokens[itemIndex - 1], 'determiner') && predicate?.key.endsWith('ed') === true;
}

/** True for "lunch with Sam" and "bought a charger": a clause with no amount that opens with its item. */
function isUnpriced({ tokens }: Clause): boolean {
  const itemIndex = tokens.findIndex(isNoun);
  if (!isItem(tokens[itemIndex]) || containsAmount(tokens) || containsRole(tokens, ...COMMENT_ROLES)) return false;
  if (hasPredicate(tokens, itemIndex)) return false;
  const canOpenEntry = (token: Token): boolean =>
    Boolean(token.dateTime ?? token.number) || isPastVerb(token) || hasRole(token, 'self', 'article', 'determiner');
  return (
    tokens.slice(0, itemIndex).every(canOpenEntry) &&
    !tokens.some((token) => token.isDiscarded ?? token.dateTime?.problem)
  );
}

/** True when the priced clause has no item, or a general one: "paid 20, milk", "groceries 40, milk". */
function canHaveDetails(priced: Clause, item: Token | undefined): boolean {
  const pricedItem = findItem(priced);
  if (!pricedItem) return true;
  const isGeneral = isMeal(pricedItem) || hasRole(pricedItem, 'collective');
  return isGeneral && !isMeal(item) && canShareReceipt(item, pricedItem);
}

function canShareReceipt(first: Token | undefined, second: Token | undefined): boolean {
  const categories = [first?.term?.category, second?.term?.category];
  return categories[0] === categories[1] || categories.every((category) => GOODS_CATEGORIES.includes(category));
}

function isPriced({ tokens }: Clause): boolean {
  return containsAmount(tokens);
}

/** True for the eggs of "12 on milk and eggs" and the milk of "groceries 40, milk". */
function belongsToPrevious(clause: Clause, before: readonly Clause[], after: readonly Clause[]): boolean {
  const priced = before.findLast(isPriced);
  if (!priced) return false;
  const item = findItem(clause);
  const startsWithAmount = priced.tokens.findIndex((token) => token.money) < priced.tokens.findIndex(isItem);
  const isListed = clause.isConjoined || (after[0]?.isConjoined === true && !isPriced(after[0]));
  const isRelated = !isMeal(item) && canShareReceipt(item, findItem(priced));
  const continuesList =
    startsWithAmount && !clause.tokens.some(isMoneyVerb) && (isListed || (isRelated && !after.some(isPriced)));
  return continuesList || canHaveDetails(priced, item);
}

/** True for the bread of "bread, milk and eggs 12" and the heading of "groceries, milk 3, eggs 4". */
function belongsToNext(clause: Clause, before: readonly Clause[], after: readonly Clause[]): boolean {
  const priced = after.find(isPriced);
  if (!priced) return false;
  const item = findItem(clause);
  const isRelated = (other: Clause): boolean => canShareReceipt(item, findItem(other) ?? item);
  const hasOtherListItem = priced !== after[0] || before.slice(-1).some(isUnpriced);
  const isListed = priced.isConjoined || hasOtherListItem;
  if (canHaveDetails(priced, item) || (isListed && isRelated(priced))) return true;
  if (before.some(isPriced)) return false;
  return (isListed && !priced.tokens.some(isMoneyVerb)) || after.filter(isPriced).every(isRelated);
}

/** Returns the tokens of each item that no amount covers. */
function listUnpricedItems(tokens: Tokens): Tokens[] {
  const clauses = splitClauses(tokens);
  const isUncovered = clauses.map((clause, index) => {
    if (!isUnpriced(clause)) return false;
    const [before, after] = [clauses.slice(0, index), clauses.slice(index + 1)];
    return !belongsToPrevious(clause, before, after) && !belongsToNext(clause, before, after);
  });
  const items: Token[][] = [];
  for (const [index, clause] of clauses.entries()) {
    if (!isUncovered[index]) continue;
    // "bread and milk" needs one amount.
    if (clause.isConjoined && isUncovered[index - 1]) items.at(-1)?.push(...clause.tokens);
    else items.push([...clause.tokens]);
  }
  return items;
}

/** Asks for the amount of the lunch in "coffee 4, lunch, taxi 9". Returns null when every item is covered. */
export function rejectUnpricedItem(segments: readonly Segment[]): Rejection | null {
  const [item, ...otherItems] = listUnpricedItems(segments.flatMap(({ tokens }) => tokens));
  if (!item) return null;
  // A short answer completes only one item.
  if (otherItems.length > 0) return createRejection('notUnderstood', item);
  // Beside a single amount, the item may be a detail, which a model can tell: "mechanic 300, brakes".
  return { reason: 'missingAmount', isCertain: segments.length > 1, tokens: item };
}
