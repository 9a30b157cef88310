import { listEntries, type ParsedEntry, type ParseResponse } from '../../domain/api/parseMessage';
import type { ModelClient } from '../../functions/src/model/chatClient';
import { resolveMessage } from '../../functions/src/resolveMessage';
import { createEvalRequest, type EvalRow, type ExpectedEntry } from './evalData';

/** `notLogged` asks instead of logging; `falseEntry` logs something other than the expected entries. */
type Verdict = 'correct' | 'wrongCategory' | 'notLogged' | 'falseEntry';

export interface ScoredRow {
  row: EvalRow;
  response: ParseResponse;
  verdict: Verdict;
}

/** Ratios from 0 to 1. */
interface Scores {
  entryAccuracy: number;
  categoryAccuracy: number;
  falseEntryRate: number;
  ruleCoverage: number;
}

function listExpectedEntries(row: EvalRow): ExpectedEntry[] {
  return row.expected.filter(({ amount }) => typeof amount === 'number');
}

export function listParticipants(entry: ParsedEntry, memberNames: readonly string[]): string[] {
  const names = entry.sharedBy.length > 0 ? entry.sharedBy : memberNames;
  return names.filter((name) => !entry.excludeNames.includes(name)).sort();
}

function matchesEntry(entry: ParsedEntry, expected: ExpectedEntry, memberNames: readonly string[]): boolean {
  const expectedParticipants = expected.participants?.toSorted().join();
  return (
    expected.intent.includes(entry.intent) &&
    expected.amount === entry.amount &&
    entry.occurredAt.startsWith(expected.date ?? '') &&
    entry.occurredAt.startsWith(expected.time ?? '', 'YYYY-MM-DDT'.length) &&
    (expected.excluded ?? false) === entry.excluded &&
    (expected.payer ?? null) === entry.payer &&
    (expectedParticipants === undefined || expectedParticipants === listParticipants(entry, memberNames).join())
  );
}

export function judgeResponse(row: EvalRow, response: ParseResponse): Verdict {
  const expectedEntries = listExpectedEntries(row);
  const entries = listEntries(response);
  if (entries.length === 0) return expectedEntries.length === 0 ? 'correct' : 'notLogged';

  const matchesEveryEntry = (matches: (entry: ParsedEntry, expected: ExpectedEntry) => boolean): boolean =>
    entries.length === expectedEntries.length &&
    entries.every((entry, index) => expectedEntries[index] !== undefined && matches(entry, expectedEntries[index]));
  if (!matchesEveryEntry((entry, expected) => matchesEntry(entry, expected, row.memberNames))) return 'falseEntry';
  const hasCategories = matchesEveryEntry((entry, expected) => expected.category?.includes(entry.category) ?? true);
  return hasCategories ? 'correct' : 'wrongCategory';
}

/** Resolves the rows one at a time, so that a configured model receives no burst of requests. */
export async function scoreRows(rows: readonly EvalRow[], modelClient: ModelClient): Promise<ScoredRow[]> {
  const scoredRows: ScoredRow[] = [];
  for (const row of rows) {
    const response = await resolveMessage(createEvalRequest(row), { modelClient });
    scoredRows.push({ row, response, verdict: judgeResponse(row, response) });
  }
  return scoredRows;
}

function calculateRatio(scoredRows: readonly ScoredRow[], predicate: (scoredRow: ScoredRow) => boolean): number {
  return scoredRows.filter(predicate).length / scoredRows.length;
}

export function calculateScores(scoredRows: readonly ScoredRow[]): Scores {
  const hasCorrectEntries = ({ verdict }: ScoredRow): boolean => verdict === 'correct' || verdict === 'wrongCategory';
  const loggableRows = scoredRows.filter(({ row }) => listExpectedEntries(row).length > 0);
  return {
    entryAccuracy: calculateRatio(loggableRows, hasCorrectEntries),
    categoryAccuracy: calculateRatio(loggableRows.filter(hasCorrectEntries), ({ verdict }) => verdict === 'correct'),
    falseEntryRate: calculateRatio(scoredRows, ({ verdict }) => verdict === 'falseEntry'),
    ruleCoverage: calculateRatio(scoredRows, ({ response }) => response.parser === 'rules'),
  };
}
