import fc from 'fast-check';

import { addMonths, getWeekday, listMonthDates } from './calendar';
import { buildCalendarGrid } from './calendarGrid';

const monthArbitrary = fc.integer({ min: 0, max: 240 }).map((offset) => addMonths('2020-01', offset));
const weekdayArbitrary = fc.integer({ min: 0, max: 6 });

describe('buildCalendarGrid', () => {
  it('contains every day of the month once, in order', () => {
    fc.assert(
      fc.property(monthArbitrary, weekdayArbitrary, (month, firstWeekday) => {
        const days = buildCalendarGrid(month, firstWeekday, []).flat();

        expect(days.filter(({ isInMonth }) => isInMonth).map(({ date }) => date)).toEqual(listMonthDates(month));
      })
    );
  });

  it('starts every week on the first weekday', () => {
    fc.assert(
      fc.property(monthArbitrary, weekdayArbitrary, (month, firstWeekday) => {
        const weekdays = buildCalendarGrid(month, firstWeekday, []).map(([day]) => getWeekday(day.date));

        expect(new Set(weekdays)).toEqual(new Set([firstWeekday]));
      })
    );
  });

  it('has four weeks for February 2027 when weeks start on Monday', () => {
    expect(buildCalendarGrid('2027-02', 1, [])).toHaveLength(4);
  });

  it('scales each day against the highest expense of the month', () => {
    const [week] = buildCalendarGrid('2027-02', 1, [
      { date: '2027-02-01', income: 0, expense: 80_000 },
      { date: '2027-02-02', income: 500_000, expense: 20_000 },
    ]);

    expect(week.slice(0, 3).map(({ expenseRatio }) => expenseRatio)).toEqual([1, 0.25, 0]);
  });
});
