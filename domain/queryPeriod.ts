import type { ChatAction } from './api/parseMessage';
import { addDays, addMonths, getMonth, getMonthRange, getWeekRange, type DateRange, type LocalDate } from './calendar';

type QueryPeriod = Extract<ChatAction, { kind: 'totalQuery' }>['period'];

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function getPeriodRange(period: QueryPeriod, today: LocalDate, firstWeekday: number): DateRange {
  switch (period) {
    case 'today':
      return { startDate: today, endDate: today };
    case 'yesterday':
      return getPeriodRange('today', addDays(today, -1), firstWeekday);
    case 'week':
      return getWeekRange(today, firstWeekday);
    case 'lastWeek':
      return getWeekRange(addDays(today, -7), firstWeekday);
    case 'month':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
  }
}
