import { toLocalTime, type LocalDate, type Month } from '../../domain/calendar';
import type { Category } from '../../domain/category';
import type { Amount } from '../../domain/money';
import type { Language } from '../../domain/text';
import { getCategoryName } from './categoryName';
import { getCurrencySymbol } from './currencyLabels';
import { formatAmount, formatPercent, type AmountStyle } from './formatAmount';
import {
  formatDate,
  formatMonth,
  formatRelativeDay,
  formatTime,
  formatWeekday,
  type DateStyle,
  type MonthStyle,
  type WeekdayStyle,
} from './formatDate';

interface FormatContext {
  language: Language;
  currency: string;
  uses24HourClock: boolean;
  today: LocalDate;
}

export interface Formatters extends FormatContext {
  currencySymbol: string;
  formatAmount: (amount: Amount, style?: AmountStyle) => string;
  formatPercent: (percent: number) => string;
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  formatRelativeDay: (date: LocalDate, style?: DateStyle) => string;
  formatMonth: (month: Month, style?: MonthStyle) => string;
  formatWeekday: (weekday: number, style?: WeekdayStyle) => string;
  /** `time` is HH:mm. */
  formatTime: (time: string) => string;
  /** `instant` is an ISO instant, shown in the device's time zone. */
  formatInstantTime: (instant: string) => string;
  getCategoryName: (category: Pick<Category, 'id' | 'name'>) => string;
}

export function createFormatters(context: FormatContext): Formatters {
  const { language, currency, uses24HourClock, today } = context;
  return {
    ...context,
    currencySymbol: getCurrencySymbol(currency, language),
    formatAmount: (amount, style) => formatAmount(amount, { ...style, language, currency }),
    formatPercent: (percent) => formatPercent(percent, language),
    formatDate: (date, style) => formatDate(date, language, today, style),
    formatRelativeDay: (date, style) => formatRelativeDay(date, language, today, style),
    formatMonth: (month, style) => formatMonth(month, language, style),
    formatWeekday: (weekday, style) => formatWeekday(weekday, language, style),
    formatTime: (time) => formatTime(time, language, uses24HourClock),
    formatInstantTime: (instant) => formatTime(toLocalTime(new Date(instant)), language, uses24HourClock),
    getCategoryName: (category) => getCategoryName(category, language),
  };
}
