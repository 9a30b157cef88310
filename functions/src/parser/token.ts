import type { AmountTextError } from '../../../domain/amountText';
import { SELF_NAME, type UnclearReason } from '../../../domain/api/parseMessage';
import type { LocalDate } from '../../../domain/calendar';
import { toMajorUnits, type Amount } from '../../../domain/money';
import type { Role } from './vocabulary/role';
import type { Definition } from './vocabulary/termTable';
import { ARABIC_ARTICLE } from './words/wordForms';

interface ParsedNumber {
  value: number;
  isSpelled: boolean;
  isOrdinal?: boolean;
  error?: AmountTextError;
}

export interface Money {
  amount: Amount;
  hasCurrency: boolean;
  /** The other reading of a spoken pair: 1250 for "twelve fifty". */
  hundredsReading?: Amount;
  /** Why the amount cannot be logged. */
  problem?: UnclearReason;
}

export interface DateReference {
  date?: LocalDate;
  minuteOfDay?: number;
  /** The clock time has no am or pm. */
  isHalfDayAmbiguous?: boolean;
  problem?: 'plan' | 'unclearDate';
}

/** A span of the message. Each stage merges tokens or annotates them, and keeps their source offsets. */
export interface Token {
  kind: 'word' | 'digits' | 'numericDate' | 'clockTime' | 'symbol';
  /** The original spelling. */
  text: string;
  /** The normalized spelling. */
  key: string;
  start: number;
  end: number;
  /** Absent for a word that the vocabulary lacks. */
  term?: Definition;
  number?: ParsedNumber;
  money?: Money;
  dateTime?: DateReference;
  /** Superseded by a self-correction, or folded into another amount. */
  isDiscarded?: boolean;
}

export type Tokens = readonly Token[];

/** The result of reading a construct that ends before `endIndex`. */
export interface TokenMatch {
  endIndex: number;
  fields: Pick<Token, 'number' | 'money' | 'dateTime'>;
}

const ARABIC_LETTER = /[\u0621-\u064a]/;

const MONEY_VERB_ROLES: readonly Role[] = ['payVerb', 'buyVerb', 'getVerb', 'transferVerb', 'incomeVerb', 'sellVerb'];
export const NOUN_ROLES: readonly Role[] = [
  'incomeNoun',
  'person',
  'paidWork',
  'incomeSource',
  'employer',
  'employee',
  'charge',
  'modelName',
  'hijriMonth',
  'instruction',
];

export function hasRole(token: Token | undefined, ...roles: readonly Role[]): boolean {
  for (const role of token?.term?.roles ?? []) {
    if (roles.includes(role)) return true;
  }
  return false;
}

export function containsRole(tokens: Tokens, ...roles: readonly Role[]): boolean {
  return tokens.some((token) => hasRole(token, ...roles));
}

export function isArabic(token: Token | undefined): boolean {
  return ARABIC_LETTER.test(token?.key ?? '');
}

export function isMoneyVerb(token: Token | undefined): boolean {
  return hasRole(token, ...MONEY_VERB_ROLES);
}

export function isPastVerb(token: Token | undefined): boolean {
  return isMoneyVerb(token) && !hasRole(token, 'plan', 'baseVerb');
}

export function isSeparator(token: Token | undefined): boolean {
  return hasRole(token, 'separator', 'conjunction', 'sentenceBreak', 'questionMark');
}

export function isLineBreak(token: Token | undefined): boolean {
  return token?.text === '\n';
}

export function isUnknownWord(token: Token | undefined): boolean {
  return token?.kind === 'word' && !token.term && !token.number && !token.money && !token.dateTime;
}

export function hasCategory(token: Token | undefined): boolean {
  return (token?.term?.category ?? token?.term?.customCategory) !== undefined;
}

/** True for a word that can name what an entry is for. */
export function isNoun(token: Token | undefined): boolean {
  return isUnknownWord(token) || (hasCategory(token) && !isMoneyVerb(token)) || hasRole(token, ...NOUN_ROLES);
}

/** True for a noun with the Arabic article. */
export function isDefiniteNoun(token: Token | undefined): boolean {
  return isNoun(token) && token?.key.startsWith(ARABIC_ARTICLE) === true;
}

/** Returns the member, or the user, that the token names. */
export function readKnownName(token: Token | undefined): string | null {
  return token?.term?.memberName ?? (hasRole(token, 'self') ? SELF_NAME : null);
}

export function containsAmount(tokens: Tokens): boolean {
  return tokens.some((token) => token.money);
}

/** True when no space lies between the tokens. */
export function areAdjacent(left: Token | undefined, right: Token | undefined): boolean {
  return left !== undefined && left.end === right?.start;
}

export function findIndexes(tokens: Tokens, predicate: (token: Token, index: number) => boolean): number[] {
  return tokens.map((token, index) => (predicate(token, index) ? index : -1)).filter((index) => index !== -1);
}

export function findAmountIndexes(tokens: Tokens): number[] {
  return findIndexes(tokens, (token) => token.money !== undefined);
}

/** Returns the clause around `index`, without its separators. `end` is exclusive. */
export function findClauseBounds(tokens: Tokens, index: number): { start: number; end: number } {
  let start = index;
  while (start > 0 && !isSeparator(tokens[start - 1])) start -= 1;
  let end = index + 1;
  while (end < tokens.length && !isSeparator(tokens[end])) end += 1;
  return { start, end };
}

export function joinTokens(first: Token, rest: Tokens): Token {
  const key = [first, ...rest].map((token) => token.key).join(' ');
  const text = rest.reduce(
    (joined, token, index) => joined + (areAdjacent(rest[index - 1] ?? first, token) ? '' : ' ') + token.text,
    first.text
  );
  return { kind: first.kind, text, key, start: first.start, end: (rest.at(-1) ?? first).end };
}

/** Scans left to right and replaces each match of `readMatch` with one token. A one-token match keeps its term. */
export function mergeMatches(tokens: Tokens, readMatch: (index: number) => TokenMatch | null): Token[] {
  const result: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const match = readMatch(index);
    nextIndex = match?.endIndex ?? index + 1;
    const merged = nextIndex === index + 1 ? token : joinTokens(token, tokens.slice(index + 1, nextIndex));
    result.push(match ? { ...merged, ...match.fields } : merged);
  }
  return result;
}

/** Returns the token without a meaning, so that it is no amount, category or part of a note. */
export function discardToken({ text, key, start, end }: Token): Token {
  return { kind: 'symbol', text, key, start, end, isDiscarded: true };
}

export function replaceMoney(tokens: Token[], index: number, changes: Partial<Money>): void {
  const token = tokens[index];
  if (token?.money) tokens[index] = { ...token, money: { ...token.money, ...changes } };
}

/** True when the token at `index` is the currency of the number before it, unlike the "$" of "Dec 30 $165". */
export function isCurrencySuffix(tokens: Tokens, index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const startsNextAmount = next?.number !== undefined && areAdjacent(token, next) && !areAdjacent(previous, token);
  return token?.term?.currencies !== undefined && !startsNextAmount;
}

/** Returns the amounts in major units. */
export function listAmounts(tokens: Tokens): number[] {
  return tokens.flatMap(({ money }) => (money ? [toMajorUnits(money.amount)] : []));
}
