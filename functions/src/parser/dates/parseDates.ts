import { addDays, getWeekday, type LocalDate } from '../../../../domain/calendar';
import type { LocalDateTime } from '../timeZone';
import { hasRole, mergeMatches, type DateReference, type Token, type TokenMatch, type Tokens } from '../token';
import { readCalendarDate, readHijriDate, readNumericDate } from './calendarDates';
import { MINUTES_PER_DAY, readClockTime, toMinuteOfDay } from './clockTimes';

const MAX_DURATION_MINUTES = 366 * MINUTES_PER_DAY;

/** Reads "3 days", "a week" and "يومين". */
function readDuration(tokens: Tokens, index: number): { minutes: number; endIndex: number } | null {
  const hasCount = tokens[index]?.number !== undefined || hasRole(tokens[index], 'article');
  const unitIndex = hasCount ? index + 1 : index;
  const unitMinutes = tokens[unitIndex]?.term?.durationMinutes;
  if (unitMinutes === undefined) return null;
  const minutes = Math.round((tokens[index]?.number?.value ?? 1) * unitMinutes);
  return minutes <= MAX_DURATION_MINUTES ? { minutes, endIndex: unitIndex + 1 } : null;
}

function subtractDuration(minutes: number, now: LocalDateTime): DateReference {
  if (minutes >= MINUTES_PER_DAY) return { date: addDays(now.date, -Math.round(minutes / MINUTES_PER_DAY)) };
  const minuteOfDay = toMinuteOfDay(now.time) - minutes;
  if (minuteOfDay >= 0) return { date: now.date, minuteOfDay };
  return { date: addDays(now.date, -1), minuteOfDay: minuteOfDay + MINUTES_PER_DAY };
}

/** Reads "3 days ago" and "قبل يومين". */
function readElapsedTime(tokens: Tokens, index: number, now: LocalDateTime): TokenMatch | null {
  const hasPrefix = hasRole(tokens[index], 'agoPrefix');
  const duration = readDuration(tokens, hasPrefix ? index + 1 : index);
  if (!duration || (!hasPrefix && !hasRole(tokens[duration.endIndex], 'agoSuffix'))) return null;
  const endIndex = hasPrefix ? duration.endIndex : duration.endIndex + 1;
  return { endIndex, fields: { dateTime: subtractDuration(duration.minutes, now) } };
}

/** Reads "in 3 days" and "بعد اسبوعين". A shorter duration usually continues a story: "بعد ساعة". */
function readFutureDuration(tokens: Tokens, index: number): TokenMatch | null {
  const duration = hasRole(tokens[index], 'futurePrefix') ? readDuration(tokens, index + 1) : null;
  if (!duration || duration.minutes <= MINUTES_PER_DAY) return null;
  return { endIndex: duration.endIndex, fields: { dateTime: { problem: 'plan' } } };
}

function resolveWeekday(weekday: number, modifier: Token | undefined, today: LocalDate): DateReference {
  if (hasRole(modifier, 'next', 'future')) return { problem: 'plan' };
  const dayDifference = getWeekday(today) - weekday;
  if (modifier?.term?.period === 'lastWeek') return { date: addDays(today, -dayDifference - 7) };
  const dayCount = (dayDifference + 7) % 7;
  return { date: addDays(today, dayCount === 0 && hasRole(modifier, 'previous') ? -7 : -dayCount) };
}

function isWeekdayModifier(token: Token | undefined): boolean {
  return hasRole(token, 'previous', 'next') || token?.term?.period === 'lastWeek';
}

/** Reads "Monday", "last Monday", "last week on Monday" and "الخميس اللي فات". */
function readWeekday(tokens: Tokens, index: number, today: LocalDate): TokenMatch | null {
  const hasPrefix = isWeekdayModifier(tokens[index]);
  const prefixLength = hasRole(tokens[index + 1], 'purposeMarker') ? 2 : 1;
  const weekdayIndex = hasPrefix ? index + prefixLength : index;
  const term = tokens[weekdayIndex]?.term;
  if (term?.weekday === undefined) return null;

  const hasSuffix = !hasPrefix && isWeekdayModifier(tokens[index + 1]);
  const modifier = hasSuffix ? tokens[index + 1] : tokens[index];
  const dateTime = resolveWeekday(term.weekday, modifier, today);
  return { endIndex: weekdayIndex + (hasSuffix ? 2 : 1), fields: { dateTime } };
}

function readRelativeDay(tokens: Tokens, index: number, today: LocalDate): TokenMatch | null {
  const token = tokens[index];
  const dayOffset = token?.term?.dayOffset;
  const endIndex = index + 1;
  if (dayOffset !== undefined) return { endIndex, fields: { dateTime: { date: addDays(today, dayOffset) } } };
  if (hasRole(token, 'future')) return { endIndex, fields: { dateTime: { problem: 'plan' } } };
  if (hasRole(token, 'vaguePast')) return { endIndex, fields: { dateTime: { problem: 'unclearDate' } } };
  return hasRole(token, 'dayPart') ? { endIndex, fields: { dateTime: {} } } : null;
}

/** True for a date that describes the item, not the payment: "tickets for Friday", "last month's rent". */
function describesItem(tokens: Tokens, index: number): boolean {
  const token = tokens[index];
  const previous = tokens[index - 1];
  if (token?.term?.dayOffset !== undefined || token?.dateTime?.minuteOfDay !== undefined) return false;
  // Cities and streets are named after dates: "تاكسي ل 6 اكتوبر".
  const isDestination = hasRole(previous, 'recipientMarker') && tokens[index - 2]?.term?.category === 'transport';
  if (isDestination || hasRole(previous, 'beneficiaryMarker')) return true;
  const isPeriodicItem = previous?.term?.category === 'bills' || previous?.term?.category === 'salary';
  return hasRole(token, 'vaguePast') && (isPeriodicItem || token?.key.endsWith("'s") === true);
}

/** Merges each date and clock time into one token with a `dateTime`, so that its numbers are not read as amounts. */
export function parseDates(tokens: Tokens, now: LocalDateTime): Token[] {
  const merged = mergeMatches(
    tokens,
    (index) =>
      readElapsedTime(tokens, index, now) ??
      readFutureDuration(tokens, index) ??
      readWeekday(tokens, index, now.date) ??
      readNumericDate(tokens, index, now.date) ??
      readHijriDate(tokens, index) ??
      readCalendarDate(tokens, index, now.date) ??
      readClockTime(tokens, index) ??
      readRelativeDay(tokens, index, now.date)
  );
  return merged.map((token, index) =>
    token.dateTime
      ? { ...token, number: undefined, dateTime: describesItem(merged, index) ? {} : token.dateTime }
      : token
  );
}
