import type { ParseRequest } from '../../../domain/api/parseMessage';
import type { LocalDate } from '../../../domain/calendar';

/** The instant at which a message was written, and the IANA time zone of its author. */
export type ZonedNow = Pick<ParseRequest, 'nowIso' | 'tz'>;

export interface LocalDateTime {
  date: LocalDate;
  /** HH:mm. */
  time: string;
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const UTC_OFFSET = /GMT([+-])(\d\d):(\d\d)/;

/** Constructing a formatter costs more than parsing a message. Time zone names are case-insensitive. */
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getOffsetFormatter(tz: string): Intl.DateTimeFormat {
  const cacheKey = tz.toLowerCase();
  const formatter =
    formatterByTimeZone.get(cacheKey) ?? new Intl.DateTimeFormat('en-US', { timeZone: tz, timeZoneName: 'longOffset' });
  formatterByTimeZone.set(cacheKey, formatter);
  return formatter;
}

export function isValidTimeZone(tz: string): boolean {
  try {
    getOffsetFormatter(tz);
    return true;
  } catch {
    return false;
  }
}

function getOffsetMs(epochMs: number, tz: string): number {
  const [, sign = '+', hours = '0', minutes = '0'] = UTC_OFFSET.exec(getOffsetFormatter(tz).format(epochMs)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

function formatInstant(epochMs: number, tz: string): string {
  const offsetMs = getOffsetMs(epochMs, tz);
  const offsetText = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${new Date(epochMs + offsetMs).toISOString().slice(0, 19)}${offsetMs < 0 ? '-' : '+'}${offsetText}`;
}

/** Returns the date and clock time of `nowIso` in `tz`. */
export function getLocalNow({ nowIso, tz }: ZonedNow): LocalDateTime {
  const instant = formatInstant(Date.parse(nowIso), tz);
  return { date: instant.slice(0, 10), time: instant.slice(11, 16) };
}

/**
 * Returns the ISO instant, with the UTC offset of `tz`, of `time` (HH:mm) on `date`. A null `time` means the clock
 * time of `nowIso`. A time that a daylight saving transition skips moves forward; a repeated one is the earlier.
 */
export function formatZonedInstant(date: LocalDate, time: string | null, now: ZonedNow): string {
  const nowInstant = formatInstant(Date.parse(now.nowIso), now.tz);
  if (time === null && nowInstant.startsWith(date)) return nowInstant;

  const wallClockMs = Date.parse(`${date}T${time ?? nowInstant.slice(11, 19)}Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, now.tz);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, now.tz);
  const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (candidateMs) => getOffsetMs(wallClockMs - candidateMs, now.tz) === candidateMs
  );
  return formatInstant(wallClockMs - (offsetMs ?? offsetBeforeMs), now.tz);
}
