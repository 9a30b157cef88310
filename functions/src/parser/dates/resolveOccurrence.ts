import { addDays, type LocalDate } from '../../../../domain/calendar';
import type { LocalDateTime } from '../timeZone';
import { containsRole, findIndexes, hasRole, type DateReference, type Tokens } from '../token';
import { formatMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay } from './clockTimes';

/** A null field is not stated in the text. */
interface Occurrence {
  date: LocalDate | null;
  /** HH:mm. */
  time: string | null;
  isUnclear: boolean;
}

const HALF_DAY = MINUTES_PER_DAY / 2;
/** With no other evidence, "at 3" on an earlier day is 15:00 and "at 9" is 09:00. */
const DEFAULT_TYPICAL_HOUR = 13;

function getClockDistance(first: number, second: number): number {
  const difference = Math.abs(first - second);
  return Math.min(difference, MINUTES_PER_DAY - difference);
}

/** Chooses am or pm: nearest to the hour that the text suggests, else the latest that has passed today. */
function resolveHalfDay(clock: DateReference, typicalHour: number | undefined, latestMinute: number | null): number {
  const minuteOfDay = clock.minuteOfDay ?? 0;
  if (!clock.isHalfDayAmbiguous) return minuteOfDay;
  const morning = minuteOfDay % HALF_DAY;
  const evening = morning + HALF_DAY;
  if (typicalHour === undefined && latestMinute !== null) {
    return morning <= latestMinute && latestMinute < evening ? morning : evening;
  }
  const typicalMinute = (typicalHour ?? DEFAULT_TYPICAL_HOUR) * 60;
  return getClockDistance(morning, typicalMinute) < getClockDistance(evening, typicalMinute) ? morning : evening;
}

/** Returns the stated date. Of two different ones, the second counts only after a self-correction. */
function findStatedDate(tokens: Tokens): LocalDate | null | 'conflict' {
  const indexes = findIndexes(tokens, (token) => token.dateTime?.date !== undefined);
  const [firstIndex = 0] = indexes;
  const lastIndex = indexes.at(-1) ?? 0;
  const firstDate = tokens[firstIndex]?.dateTime?.date ?? null;
  const lastDate = tokens[lastIndex]?.dateTime?.date ?? null;
  if (firstDate === lastDate || hasRole(tokens[lastIndex - 1], 'negator')) return firstDate;
  const isCorrected = containsRole(tokens.slice(firstIndex, lastIndex), 'correction', 'hesitation');
  return isCorrected || hasRole(tokens[firstIndex - 1], 'negator') ? lastDate : 'conflict';
}

/** Resolves the dates and times in one entry's tokens. `defaultDate` is the date of a neighbouring entry. */
export function resolveOccurrence(tokens: Tokens, defaultDate: LocalDate | null, now: LocalDateTime): Occurrence {
  const statedDate = findStatedDate(tokens);
  const isVague = statedDate === null && tokens.some((token) => token.dateTime?.problem === 'unclearDate');
  if (statedDate === 'conflict' || isVague) return { date: null, time: null, isUnclear: true };

  const date = statedDate ?? defaultDate;
  const latestMinute = date === null || date === now.date ? toMinuteOfDay(now.time) : null;
  const dayPartHour = tokens.find((token) => hasRole(token, 'dayPart'))?.term?.typicalHour;
  const clock = tokens.findLast((token) => token.dateTime?.minuteOfDay !== undefined)?.dateTime;
  if (!clock) {
    const hasPassed = dayPartHour !== undefined && dayPartHour * 60 <= (latestMinute ?? MINUTES_PER_DAY);
    return { date, time: hasPassed ? formatMinuteOfDay(dayPartHour * 60) : null, isUnclear: false };
  }

  const mealHour = tokens.find((token) => token.term?.typicalHour !== undefined)?.term?.typicalHour;
  const minuteOfDay = resolveHalfDay(clock, dayPartHour ?? mealHour, latestMinute);
  // A time far ahead of the clock means the previous day: "dinner at 11pm", written after midnight.
  const isYesterday = date === null && minuteOfDay > toMinuteOfDay(now.time) + 60;
  return { date: isYesterday ? addDays(now.date, -1) : date, time: formatMinuteOfDay(minuteOfDay), isUnclear: false };
}
