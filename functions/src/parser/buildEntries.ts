import type { ParsedEntry, ParseRequest, UnclearReason } from '../../../domain/api/parseMessage';
import type { LocalDate } from '../../../domain/calendar';
import { createAmount, toMajorUnits } from '../../../domain/money';
import { classifyCategory } from './classifyCategory';
import { classifyIntent, isExcluded, type Direction } from './classifyIntent';
import { correctTypos } from './correctTypos';
import { extractNote } from './extractNote';
import { findRestraint, type Restraint } from './findRestraint';
import { isForeignCurrency } from './parseAmounts';
import { resolveOccurrence } from './resolveOccurrence';
import { findPayer, isSplit, resolveParticipants } from './resolveParticipants';
import { splitSegments, type Segment } from './splitSegments';
import { formatZonedInstant, type LocalDateTime } from './timeZone';
import { containsRole, hasRole, isMoneyVerb, isNoun, type Tokens } from './token';

/** Why a message logs nothing. */
export interface Rejection {
  reason: UnclearReason;
  /** False when a model might still find entries. */
  isCertain: boolean;
  /** The tokens of the entry at fault. */
  tokens: Tokens;
}

export interface EntryDraft {
  entry: ParsedEntry;
  isCategoryCertain: boolean;
}

interface EntryContext {
  request: ParseRequest;
  now: LocalDateTime;
  direction: Direction;
  defaultDate: LocalDate | null;
  /** The tokens that name the participants, or null when the entry is not a split. */
  splitTokens: Tokens | null;
}

const REASON_BY_RESTRAINT: Readonly<Record<Restraint, UnclearReason>> = {
  plan: 'plan',
  negation: 'negation',
  question: 'notUnderstood',
  statement: 'notUnderstood',
};
/** A model can resolve these from context that the rules do not read. */
const MODEL_REASONS: readonly UnclearReason[] = [
  'multipleAmounts',
  'unclearDate',
  'unclearDirection',
  'unclearParticipants',
  'notUnderstood',
];
/** "one twenty" is as likely to be 120 as 1.20, except for the cheap categories. */
const MIN_PLAUSIBLE_PAIR_AMOUNT = createAmount(3);
const CHEAP_CATEGORIES = ['dining', 'transport'];

export function createRejection(reason: UnclearReason, tokens: Tokens): Rejection {
  return { reason, isCertain: !MODEL_REASONS.includes(reason), tokens };
}

/** Drops plans, negations and questions. A segment without a verb shares the restraint of the one before it. */
function selectCompletedSegments(segments: readonly Segment[]): Segment[] | Rejection {
  const completed: Segment[] = [];
  let firstRejection: Rejection | undefined;
  let restraint: Restraint | null = null;
  for (const segment of segments) {
    restraint = findRestraint(segment) ?? (segment.tokens.some(isMoneyVerb) ? null : restraint);
    if (restraint === null) completed.push(segment);
    else firstRejection ??= createRejection(REASON_BY_RESTRAINT[restraint], segment.tokens);
  }
  return completed.length === 0 && firstRejection ? firstRejection : completed;
}

function findAmountProblem({ tokens, money }: Segment, category: string, currency: string): UnclearReason | null {
  if (money.problem) return money.problem;
  const namesForeignCurrency = tokens.some(
    (token) => isForeignCurrency(token.term?.currencies, currency) && !isNoun(token)
  );
  if (namesForeignCurrency && !money.hasCurrency) return 'foreignCurrency';
  if (money.hundredsReading === undefined) return null;
  const isTooSmall = money.amount < MIN_PLAUSIBLE_PAIR_AMOUNT && !CHEAP_CATEGORIES.includes(category);
  return isTooSmall || containsRole(tokens, 'costly', 'incomeNoun') ? 'multipleAmounts' : null;
}

function buildEntry(segment: Segment, context: EntryContext): EntryDraft | Rejection {
  const { request, now, splitTokens } = context;
  const { tokens } = segment;
  const direction = splitTokens ? 'expense' : context.direction;
  const { category, isCertain } = classifyCategory(tokens, direction === 'income' ? 'income' : 'expense');
  const amountProblem = findAmountProblem(segment, category, request.currency);
  if (amountProblem) return createRejection(amountProblem, tokens);
  if (direction === 'unclear') return createRejection('unclearDirection', tokens);

  const { date, time, isUnclear } = resolveOccurrence(tokens, context.defaultDate, now);
  if (isUnclear) return createRejection('unclearDate', tokens);
  const participants = splitTokens && resolveParticipants(splitTokens, request.memberNames);
  if (splitTokens && !participants) return createRejection('unclearParticipants', tokens);

  const entry: ParsedEntry = {
    intent: participants ? 'split' : direction,
    amount: toMajorUnits(segment.money.amount),
    category,
    occurredAt: formatZonedInstant(date ?? now.date, time, request),
    note: extractNote(tokens, request.text),
    excluded: isExcluded(tokens, direction),
    ...(participants ?? { payer: null, sharedBy: [], excludeNames: [], groupName: null }),
  };
  return { entry, isCategoryCertain: isCertain };
}

/** True for an amount that is one person's part of a split, not an entry: "…, I had 30 of it". */
function isShare({ tokens }: Segment): boolean {
  const namesPerson = tokens.some((token) => token.term?.memberName !== undefined || hasRole(token, 'self'));
  return containsRole(tokens, 'unequalShare', 'debt') || (namesPerson && !tokens.some(isNoun));
}

function hasUnequalShares(tokens: Tokens, segments: readonly Segment[]): boolean {
  const hasRatio = tokens.some((token) => token.kind === 'numericDate' && token.when?.problem === 'unclearDate');
  const sharingTokens = tokens.slice(
    Math.max(
      0,
      tokens.findIndex((token) => hasRole(token, 'split'))
    )
  );
  const hasPercentage = containsRole(sharingTokens, 'percent') && !containsRole(sharingTokens, 'surcharge');
  return hasRatio || hasPercentage || containsRole(tokens, 'unequalShare') || segments.slice(1).some(isShare);
}

/** A closing "split between…" covers the earlier amounts too, unless it belongs to another payer's statement. */
function findSplitTokens(segment: Segment, last: Segment, first: Segment, request: ParseRequest): Tokens | null {
  const closingTokens = last.tokens.slice(last.amountIndex + 1);
  const isClosedBySplit = containsRole(closingTokens, 'split', 'halves') && !containsRole(segment.tokens, 'split');
  const ownTokens = segment === last || !isClosedBySplit ? segment.tokens : [...segment.tokens, ...closingTokens];
  const hasOwnPayer = findPayer(segment.tokens, false) !== null;
  const isOneStatement = !last.tokens.slice(0, last.amountIndex).some(isMoneyVerb);
  if (isClosedBySplit && isOneStatement && segment !== first && !hasOwnPayer) {
    return [...first.tokens.slice(0, first.amountIndex), ...ownTokens];
  }
  const isCovered = isClosedBySplit && (isOneStatement || hasOwnPayer);
  return isCovered || isSplit(segment.tokens, request.memberNames) ? ownTokens : null;
}

/** A date that closes the message covers every entry: "coffee 5 and lunch 12 yesterday". */
function findClosingDate({ tokens, amountIndex }: Segment, now: LocalDateTime): LocalDate | null {
  const startsStatement = tokens.slice(0, amountIndex).some(isMoneyVerb);
  const date = startsStatement ? undefined : tokens.slice(amountIndex).find((token) => token.when?.date)?.when?.date;
  return date === undefined || date === now.date ? null : date;
}

/** Builds one entry per completed amount, or rejects the whole message when any of them is unclear. */
export function buildEntries(tokens: Tokens, request: ParseRequest, now: LocalDateTime): EntryDraft[] | Rejection {
  const allSegments = splitSegments(tokens);
  if (isSplit(tokens, request.memberNames) && hasUnequalShares(tokens, allSegments)) {
    return createRejection('unequalSplit', tokens);
  }
  const segments = selectCompletedSegments(allSegments);
  if (!Array.isArray(segments)) return segments;
  const [first, last] = [segments[0], segments.at(-1)];
  if (!first || !last) return createRejection('missingAmount', tokens);

  const drafts: EntryDraft[] = [];
  let previous: { segment: Segment; direction: Direction } | undefined;
  let defaultDate = findClosingDate(last, now);
  for (const rawSegment of segments) {
    const segment = { ...rawSegment, tokens: correctTypos(rawSegment.tokens) };
    const direction = classifyIntent(segment, previous);
    if (direction === 'unclear' && segments.length > 1) return createRejection('multipleAmounts', tokens);
    const splitTokens = direction === 'income' ? null : findSplitTokens(rawSegment, last, first, request);
    const draft = buildEntry(segment, { request, now, direction, defaultDate, splitTokens });
    if ('reason' in draft) return draft;
    drafts.push(draft);
    previous = { segment, direction };
    defaultDate = segment.tokens.findLast((token) => token.when?.date)?.when?.date ?? defaultDate;
  }
  return drafts;
}
