import { strict } from 'chrono-node';

import { addMonths, getDaysInMonth, getMonth, type LocalDate, type Month } from '../../../../domain/calendar';
import { readInteger } from '../amounts/parseNumbers';
import {
  hasRole,
  isArabic,
  isCurrencySuffix,
  isNoun,
  type DateReference,
  type TokenMatch,
  type Tokens,
} from '../token';

/** Two readings of "3/1" that both lie within this many months are equally plausible. */
const RECENT_MONTH_COUNT = 1;
const MIN_YEAR = 2000;
/** Reaches the previous 29 February. */
const MAX_LOOKBACK_MONTH_COUNT = 96;

interface DateParts {
  day: number;
  month?: number;
  year?: number;
}

function createDate(month: Month, day: number): LocalDate | null {
  return day <= getDaysInMonth(month) ? `${month}-${String(day).padStart(2, '0')}` : null;
}

/** Returns the date with these parts. Without a year, it is the most recent one, today included. */
function resolveDateParts({ day, month, year }: DateParts, today: LocalDate): LocalDate | null {
  const monthText = String(month).padStart(2, '0');
  if (year !== undefined) return createDate(`${year}-${monthText}`, day);

  const firstMonth = month === undefined ? getMonth(today) : `${today.slice(0, 4)}-${monthText}`;
  for (let offset = 0; offset <= MAX_LOOKBACK_MONTH_COUNT; offset += month === undefined ? 1 : 12) {
    const date = createDate(addMonths(firstMonth, -offset), day);
    if (date !== null && date <= today) return date;
  }
  return null;
}

function createDateReference(date: LocalDate | null, today: LocalDate): DateReference {
  if (date === null) return { problem: 'unclearDate' };
  return date > today ? { problem: 'plan' } : { date };
}

/** Returns the month-first and day-first readings of "1/11/2027", in chronological order. */
function listNumericDateReadings(text: string, today: LocalDate): LocalDate[] {
  const start = strict.parse(text, new Date(today))[0]?.start;
  const [day, month] = [start?.get('day'), start?.get('month')];
  if (!start?.isCertain('day') || !day || !month) return [];

  const year = start.isCertain('year') ? (start.get('year') ?? undefined) : undefined;
  if (year !== undefined && year < MIN_YEAR) return [];
  const canSwap = day <= 12 && !text.startsWith(String(year));
  const readings = [{ day, month, year }, ...(canSwap ? [{ day: month, month: day, year }] : [])];
  return [...new Set(readings.flatMap((parts) => resolveDateParts(parts, today) ?? []))].sort();
}

export function readNumericDate(tokens: Tokens, index: number, today: LocalDate): TokenMatch | null {
  const token = tokens[index];
  if (token?.kind !== 'numericDate' || token.number || token.term?.roles || token.term?.category) return null;

  const dates = listNumericDateReadings(token.key, today);
  const pastDates = dates.filter((date) => date <= today);
  const recentDates = pastDates.filter((date) => date >= addMonths(getMonth(today), -RECENT_MONTH_COUNT));
  const isAmbiguous = pastDates.length > 1 && recentDates.length !== 1;
  const date = isAmbiguous ? null : (pastDates.at(-1) ?? dates[0] ?? null);
  return { endIndex: index + 1, fields: { dateTime: createDateReference(date, today) } };
}

function readDay(tokens: Tokens, index: number): number | null {
  const isAmount = tokens[index - 1]?.term?.currencies !== undefined && tokens[index - 1]?.kind === 'symbol';
  return isAmount || isCurrencySuffix(tokens, index + 1) ? null : readInteger(tokens[index], 1, 31);
}

function skipStopword(tokens: Tokens, index: number): number {
  return hasRole(tokens[index], 'stopword', 'sourceMarker') ? index + 1 : index;
}

/** Reads "Jan 3" and "January the third". */
function readMonthFirst(tokens: Tokens, index: number): [DateParts, number] | null {
  const month = tokens[index]?.term?.month;
  const dayIndex = tokens[index + 2]?.number?.isOrdinal ? skipStopword(tokens, index + 1) : index + 1;
  const day = month === undefined || isArabic(tokens[index]) ? null : readDay(tokens, dayIndex);
  return day === null ? null : [{ day, month }, dayIndex + 1];
}

/** Reads "3 Jan", "3rd of January" and "٣ يناير". The 5 of "coffee 5 Jan 3" is an amount. */
function readDayFirst(tokens: Tokens, index: number): [DateParts, number] | null {
  const day = readDay(tokens, index);
  if (day === null) return null;
  const isOrdinal = tokens[index]?.number?.isOrdinal === true;
  const monthIndex = isOrdinal ? skipStopword(tokens, index + 1) : index + 1;
  const month = tokens[monthIndex]?.term?.month;
  const isAmount = !isOrdinal && isNoun(tokens[index - 1]) && readMonthFirst(tokens, monthIndex) !== null;
  return month === undefined || isAmount ? null : [{ day, month }, monthIndex + 1];
}

/** Reads "on the 3rd", "يوم 3" and "أول الشهر". */
function readDayOnly(tokens: Tokens, index: number): [DateParts, number] | null {
  const dayOfMonth = tokens[index]?.term?.dayOfMonth;
  if (dayOfMonth !== undefined) return [{ day: dayOfMonth }, index + 1];

  const day = readDay(tokens, index);
  const isAfterMarker = hasRole(tokens[index - 1], 'dayMarker');
  const isOrdinal = tokens[index]?.number?.isOrdinal === true;
  const isDay = isArabic(tokens[index - 1]) || (isOrdinal && !isNoun(tokens[index + 1]));
  return day !== null && isAfterMarker && isDay ? [{ day }, index + 1] : null;
}

/** Reads "15 رجب" as unclear, because the start of a Hijri month differs by country. */
export function readHijriDate(tokens: Tokens, index: number): TokenMatch | null {
  const monthIndex = skipStopword(tokens, index + 1);
  const isDate = readDay(tokens, index) !== null && hasRole(tokens[monthIndex], 'hijriMonth');
  return isDate ? { endIndex: monthIndex + 1, fields: { dateTime: { problem: 'unclearDate' } } } : null;
}

/** Reads a date that names a month or a day of the month. */
export function readCalendarDate(tokens: Tokens, index: number, today: LocalDate): TokenMatch | null {
  const reading = readMonthFirst(tokens, index) ?? readDayFirst(tokens, index) ?? readDayOnly(tokens, index);
  if (!reading) return null;

  const [parts, endIndex] = reading;
  const currentYear = Number(today.slice(0, 4));
  const yearIndex = tokens[endIndex]?.key === ',' ? endIndex + 1 : endIndex;
  // A number outside these years is more likely an amount: "rent Jan 1 2000".
  const year = parts.month === undefined ? null : readInteger(tokens[yearIndex], currentYear - 3, currentYear + 1);
  const date = resolveDateParts({ ...parts, year: year ?? undefined }, today);
  return { endIndex: year === null ? endIndex : yearIndex + 1, fields: { dateTime: createDateReference(date, today) } };
}
