import type { ParsedEntry, ParseRequest, UnclearReason } from '../../../../domain/api/parseMessage';
import type { LocalDate } from '../../../../domain/calendar';
import { createAmount, toMajorUnits } from '../../../../domain/money';
import { isForeignCurrency } from '../amounts/parseAmounts';
import { resolveOccurrence } from '../dates/resolveOccurrence';
import { hasUnequalShares, isSplit, listSplitTokens } from '../splits/detectSplits';
import { discardParticipants, resolveParticipants } from '../splits/resolveParticipants';
import { formatZonedInstant, type LocalDateTime } from '../timeZone';
import { containsRole, isMoneyVerb, type Token, type Tokens } from '../token';
import { correctCategoryTypos } from '../words/correctTypos';
import { findAmbiguousPair, statesPartOfExpense } from './ambiguousAmounts';
import { classifyCategory } from './classifyCategory';
import { classifyIntents } from './classifyIntent';
import { extractNote } from './extractNote';
import type { Direction } from './nounDirection';
import { createRejection, type Rejection } from './rejection';
import { selectCompletedSegments } from './selectCompletedSegments';
import { splitSegments, type Segment } from './splitSegments';
import { rejectUnpricedItem } from './unpricedItems';
import { isExcluded, isWholeMessageWorkCost } from './workCosts';

export interface EntryDraft {
  entry: ParsedEntry;
  isCategoryCertain: boolean;
}

interface EntryContext {
  request: ParseRequest;
  now: LocalDateTime;
  direction: Direction;
  defaultDate: LocalDate | null;
  isWorkCost: boolean;
  /** The tokens that name the participants, or null when the entry is not a split. */
  splitTokens: Tokens | null;
}

/** "one twenty" is as likely to be 120 as 1.20, except in the cheap categories. */
const MIN_PLAUSIBLE_PAIR_AMOUNT = createAmount(3);
const CHEAP_CATEGORIES = ['dining', 'transport'];

function findAmountProblem({ tokens, money }: Segment, category: string, currency: string): UnclearReason | null {
  if (money.problem) return money.problem;
  const isForeignName = (token: Token): boolean =>
    token.key.length > 2 && isForeignCurrency(token.term?.currencies, currency);
  if (!money.hasCurrency && tokens.some(isForeignName)) return 'foreignCurrency';
  if (money.hundredsReading === undefined) return null;
  const isTooSmall = money.amount < MIN_PLAUSIBLE_PAIR_AMOUNT && !CHEAP_CATEGORIES.includes(category);
  return isTooSmall || containsRole(tokens, 'costly', 'incomeNoun') ? 'multipleAmounts' : null;
}

function buildEntry(segment: Segment, context: EntryContext): EntryDraft | Rejection {
  const { request, now, direction, splitTokens } = context;
  const participants = splitTokens && resolveParticipants(splitTokens, request.memberNames);
  const tokens = correctCategoryTypos(
    participants ? discardParticipants(segment.tokens, participants) : segment.tokens
  );
  const { category, isCertain } = classifyCategory(tokens, direction === 'income' ? 'income' : 'expense');
  const { date, time, isUnclear } = resolveOccurrence(tokens, context.defaultDate, now);

  const amountProblem = findAmountProblem(segment, category, request.currency);
  if (amountProblem) return createRejection(amountProblem, segment.tokens);
  if (direction === 'unclear') return createRejection('unclearDirection', segment.tokens);
  if (isUnclear) return createRejection('unclearDate', segment.tokens);
  if (splitTokens && !participants) return createRejection('unclearParticipants', segment.tokens);

  const entry: ParsedEntry = {
    intent: participants ? 'split' : direction,
    amount: toMajorUnits(segment.money.amount),
    category,
    occurredAt: formatZonedInstant(date ?? now.date, time, request),
    note: extractNote(tokens, request.text),
    excluded: context.isWorkCost || isExcluded(tokens, direction, category),
    ...(participants ?? { payer: null, sharedBy: [], excludeNames: [], groupName: null }),
  };
  return { entry, isCategoryCertain: isCertain };
}

/** A date that closes the message covers every entry: "coffee 5 and lunch 12 yesterday". */
function findClosingDate(segments: readonly Segment[]): LocalDate | null {
  const { tokens = [], amountIndex = 0 } = segments.at(-1) ?? {};
  if (tokens.slice(0, amountIndex).some(isMoneyVerb)) return null;
  return tokens.slice(amountIndex).find((token) => token.dateTime?.date)?.dateTime?.date ?? null;
}

/** Builds one entry per completed amount, or rejects the whole message when any of them is unclear. */
export function buildEntries(tokens: Tokens, request: ParseRequest, now: LocalDateTime): EntryDraft[] | Rejection {
  const allSegments = splitSegments(tokens);
  if (isSplit(tokens, request.memberNames) && hasUnequalShares(tokens, allSegments)) {
    return createRejection('unequalSplit', allSegments[0]?.tokens ?? []);
  }
  const segments = selectCompletedSegments(allSegments);
  if (!Array.isArray(segments)) return segments;

  const splitTokenLists = listSplitTokens(segments, request.memberNames);
  const directions = classifyIntents(segments).map((direction, index) =>
    splitTokenLists[index] && direction === 'unclear' ? 'expense' : direction
  );
  if (statesPartOfExpense(segments, directions)) return createRejection('unequalSplit', segments[0]?.tokens ?? []);
  const ambiguousTokens = findAmbiguousPair(segments, directions);
  if (ambiguousTokens) return createRejection('multipleAmounts', ambiguousTokens);
  const unpricedRejection = rejectUnpricedItem(segments);
  if (unpricedRejection) return unpricedRejection;

  const drafts: EntryDraft[] = [];
  const isWorkCost = segments.length > 1 && isWholeMessageWorkCost(tokens);
  let defaultDate = findClosingDate(segments);
  for (const [index, segment] of segments.entries()) {
    const direction = directions[index] ?? 'unclear';
    const splitTokens = direction === 'income' ? null : (splitTokenLists[index] ?? null);
    const draft = buildEntry(segment, { request, now, direction, defaultDate, isWorkCost, splitTokens });
    if ('reason' in draft) return draft;
    drafts.push(draft);
    defaultDate = segment.tokens.findLast((token) => token.dateTime?.date)?.dateTime?.date ?? defaultDate;
  }
  return drafts;
}
