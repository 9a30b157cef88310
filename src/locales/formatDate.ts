import { addDays, getDayOfMonth, getWeekday, type LocalDate, type Month } from '../../domain/calendar';
import type { Language } from '../../domain/text';
import { getTranslator } from './i18n';

export type MonthStyle = 'name' | 'shortName' | 'nameAndYear' | 'shortNameAndYear';
export type WeekdayStyle = 'long' | 'short' | 'narrow';
export type DateStyle = 'short' | 'long' | 'full';

const ARABIC_MONTHS = 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' ');
const MONTH_NAMES: Record<Language, Record<'long' | 'short', readonly string[]>> = {
  en: {
    long: 'January February March April May June July August September October November December'.split(' '),
    short: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  },
  ar: { long: ARABIC_MONTHS, short: ARABIC_MONTHS },
};

const WEEKDAY_NAMES: Record<Language, Record<WeekdayStyle, readonly string[]>> = {
  en: {
    long: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    short: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    narrow: 'S M T W T F S'.split(' '),
  },
  ar: {
    long: 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' '),
    short: 'أحد اثنين ثلاثاء أربعاء خميس جمعة سبت'.split(' '),
    narrow: 'ح ن ث ر خ ج س'.split(' '),
  },
};

const DAY_PERIODS: Record<Language, { am: string; pm: string }> = {
  en: { am: 'AM', pm: 'PM' },
  ar: { am: 'ص', pm: 'م' },
};
const COMMAS: Record<Language, string> = { en: ',', ar: '،' };

function getYearText(value: LocalDate | Month): string {
  return value.slice(0, 4);
}

export function formatMonth(month: Month, language: Language, style: MonthStyle = 'nameAndYear'): string {
  const names = MONTH_NAMES[language][style === 'name' || style === 'nameAndYear' ? 'long' : 'short'];
  const name = names[Number(month.slice(5, 7)) - 1] ?? '';
  return style === 'name' || style === 'shortName' ? name : `${name} ${getYearText(month)}`;
}

/** `weekday` is 0 for Sunday to 6 for Saturday. */
export function formatWeekday(weekday: number, language: Language, style: WeekdayStyle = 'long'): string {
  return WEEKDAY_NAMES[language][style][weekday] ?? '';
}

/** Returns "13 Jan", "13 January" or "Wednesday, 13 January", with the year when it differs from `today`'s. */
export function formatDate(date: LocalDate, language: Language, today: LocalDate, style: DateStyle = 'short'): string {
  const monthName = formatMonth(date, language, style === 'short' ? 'shortName' : 'name');
  const year = getYearText(date) === getYearText(today) ? '' : ` ${getYearText(date)}`;
  const weekday = style === 'full' ? `${formatWeekday(getWeekday(date), language)}${COMMAS[language]} ` : '';
  return `${weekday}${getDayOfMonth(date)} ${monthName}${year}`;
}

/** Returns "Today" or "Yesterday", and otherwise the date. */
export function formatRelativeDay(date: LocalDate, language: Language, today: LocalDate, style?: DateStyle): string {
  if (date === today) return getTranslator(language)('common.today');
  if (date === addDays(today, -1)) return getTranslator(language)('common.yesterday');
  return formatDate(date, language, today, style);
}

/** `time` is HH:mm. */
export function formatTime(time: string, language: Language, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${DAY_PERIODS[language][hour < 12 ? 'am' : 'pm']}`;
}
