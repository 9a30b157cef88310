import { readInteger } from '../amounts/parseNumbers';
import { hasRole, isCurrencySuffix, isNoun, type TokenMatch, type Tokens } from '../token';

export const MINUTES_PER_DAY = 24 * 60;
const NOON = 12;
const WRITTEN_TIME = /^(\d{1,2})[:.](\d\d)$/;

interface ClockReading {
  hour: number;
  minute: number;
  endIndex: number;
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns HH:mm. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Reads "9:30", "9.30", "9", "nine thirty" and "تسعة ونص". */
function readClockDigits(tokens: Tokens, index: number): ClockReading | null {
  const token = tokens[index];
  const [, hourText, minuteText] = WRITTEN_TIME.exec(token?.key ?? '') ?? [];
  if (hourText) return { hour: Number(hourText), minute: Number(minuteText), endIndex: index + 1 };
  if (!token?.number || token.number.error) return null;

  const hour = Math.floor(token.number.value);
  const next = tokens[index + 1];
  const canHaveMinutes = token.number.isSpelled && next?.number?.isSpelled && !isCurrencySuffix(tokens, index + 2);
  const spokenMinute = canHaveMinutes ? readInteger(next, 10, 59) : null;
  if (spokenMinute !== null) return { hour, minute: spokenMinute, endIndex: index + 2 };
  return { hour, minute: Math.round((token.number.value - hour) * 60), endIndex: index + 1 };
}

/** "at 5" is a time, but "at 4.50", "at 5 dollars" and "at 5 each" are prices. */
function isTimeAfterPreposition(tokens: Tokens, index: number, { endIndex }: ClockReading): boolean {
  const next = tokens[endIndex];
  const isPrice =
    isCurrencySuffix(tokens, endIndex) || hasRole(next, 'each', 'rate', 'unit', 'percent') || isNoun(next);
  return hasRole(tokens[index - 1], 'timePreposition') && readInteger(tokens[index], 1, NOON) !== null && !isPrice;
}

/** Reads a clock time at `index`, with its marker ("الساعة") and suffix ("pm"). */
export function readClockTime(tokens: Tokens, index: number): TokenMatch | null {
  const hasMarker = hasRole(tokens[index], 'hourMarker');
  const clockIndex = hasMarker ? index + 1 : index;
  const reading = readClockDigits(tokens, clockIndex);
  if (!reading || reading.hour > 23 || reading.minute > 59 || isCurrencySuffix(tokens, reading.endIndex)) return null;

  const { hour, minute, endIndex } = reading;
  const suffix = hasRole(tokens[endIndex], 'clockSuffix') && hour <= NOON ? tokens[endIndex] : undefined;
  const isWritten = tokens[clockIndex]?.kind === 'clockTime';
  if (!hasMarker && !suffix && !isWritten && !isTimeAfterPreposition(tokens, index, reading)) return null;

  const suffixHour = suffix?.term?.typicalHour;
  const is24Hour = hour > NOON || tokens[clockIndex]?.key.startsWith('0') === true;
  const hourOfDay = suffixHour === undefined ? hour : (hour % NOON) + (suffixHour >= NOON ? NOON : 0);
  const dateTime = { minuteOfDay: hourOfDay * 60 + minute, isHalfDayAmbiguous: suffixHour === undefined && !is24Hour };
  return { endIndex: suffix ? endIndex + 1 : endIndex, fields: { dateTime } };
}
