import type { ChatAction } from '../../../../domain/api/parseMessage';
import type { SeededCategoryId } from '../../../../domain/category';
import type { Role } from './role';

type Period = Extract<ChatAction, { kind: 'totalQuery' }>['period'];

/** An `item` ("latte") outweighs a `venue` ("Starbucks"), which outweighs a `hint` ("ticket"). */
export type Evidence = 'item' | 'venue' | 'hint';

/** Everything that the vocabulary, or the request's context, says about a word or phrase. */
export interface Definition {
  roles?: readonly Role[];
  category?: SeededCategoryId;
  /** Defaults to `item`. */
  evidence?: Evidence;
  /** Excludes the term from typo correction, which would turn ordinary words and names into rare terms. */
  requiresExactSpelling?: boolean;
  /** The value of a number word. */
  value?: number;
  fraction?: number;
  /** The ISO 4217 codes that the term can denote. Empty for slang that denotes any currency. */
  currencies?: readonly string[];
  /** The number of currency units that the term denotes when it stands alone: 2 for "دينارين". */
  unitCount?: number;
  /** Minor units per major unit; `currency` when it depends on the request's currency. */
  minorUnitDivisor?: number | 'currency';
  dayOffset?: number;
  /** 0 for Sunday to 6 for Saturday. */
  weekday?: number;
  /** 1 for January to 12 for December. */
  month?: number;
  dayOfMonth?: number;
  durationMinutes?: number;
  /** The hour, 0 to 23, that the term suggests. It decides between am and pm. */
  typicalHour?: number;
  period?: Period;
  memberName?: string;
  groupName?: string;
  customCategory?: string;
}

/** `terms` is a comma-separated list of words and phrases that share the definition. */
export type TermTable = readonly (Definition & { terms: string })[];

/** Returns every start joined to every ending. */
export function combineAffixes(starts: readonly string[], endings: readonly string[]): string[] {
  return starts.flatMap((start) => endings.map((ending) => start + ending));
}
