import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar day without a time zone, as YYYY-MM-DD. Lexicographic order is chronological order. */
export type LocalDate = string;
/** A calendar month, as YYYY-MM. */
export type Month = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

/** Calendar arithmetic runs in UTC, which has no daylight saving transitions. */
function parseCalendarValue(value: LocalDate | Month): Dayjs {
  return dayjs.utc(value);
}

/** Returns the day on which the instant falls in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return dayjs(instant).format(DATE_FORMAT);
}

/** Returns the instant's HH:mm in the device's time zone. */
export function toLocalTime(instant: Date): string {
  return dayjs(instant).format('HH:mm');
}

/** Returns the instant of `time` (HH:mm) on `date` in the device's time zone. */
export function toInstant(date: LocalDate, time: string): Date {
  return dayjs(`${date}T${time}`).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return parseCalendarValue(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(month: Month, monthCount: number): Month {
  return parseCalendarValue(month).add(monthCount, 'month').format(MONTH_FORMAT);
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, MONTH_FORMAT.length);
}

export function getDayOfMonth(date: LocalDate): number {
  return parseCalendarValue(date).date();
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return parseCalendarValue(date).day();
}

export function getDaysInMonth(month: Month): number {
  return parseCalendarValue(month).daysInMonth();
}

export function getMonthRange(month: Month): DateRange {
  return { startDate: `${month}-01`, endDate: `${month}-${getDaysInMonth(month)}` };
}

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const startDate = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { startDate, endDate: addDays(startDate, 6) };
}

export function listMonthDates(month: Month): LocalDate[] {
  return Array.from({ length: getDaysInMonth(month) }, (_, index) => addDays(`${month}-01`, index));
}
