import { addDays, getMonth, getMonthRange, getWeekRange, type LocalDate, type Month } from './calendar';
import type { DayGroup } from './dayGroups';
import { calculateExpenseScale } from './expenseScale';
import type { CashFlow } from './transaction';

const DAYS_IN_WEEK = 7;

export interface CalendarDay extends CashFlow {
  date: LocalDate;
  /** False for the days of neighbouring months that complete the first and last week. */
  isInMonth: boolean;
  /** The day's expenses on the month's expense scale, from 0 to 1. */
  expenseRatio: number;
}

/** Returns the month's weeks, each with seven days. `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function buildCalendarGrid(month: Month, firstWeekday: number, dayGroups: DayGroup[]): CalendarDay[][] {
  const groupsByDate = new Map(dayGroups.map((group) => [group.date, group]));
  const { maximum } = calculateExpenseScale(
    dayGroups.map(({ date, expense }) => ({ date, amount: expense })),
    null
  );

  function createDay(date: LocalDate): CalendarDay {
    const { income = 0, expense = 0 } = groupsByDate.get(date) ?? {};
    const expenseRatio = expense === 0 ? 0 : Math.min(1, expense / maximum);
    return { date, income, expense, isInMonth: getMonth(date) === month, expenseRatio };
  }

  const { startDate, endDate } = getMonthRange(month);
  const weeks: CalendarDay[][] = [];
  let weekStart = getWeekRange(startDate, firstWeekday).startDate;
  while (weekStart <= endDate) {
    weeks.push(Array.from({ length: DAYS_IN_WEEK }, (_, index) => createDay(addDays(weekStart, index))));
    weekStart = addDays(weekStart, DAYS_IN_WEEK);
  }
  return weeks;
}
