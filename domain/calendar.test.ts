import fc from 'fast-check';

import { addDays, addMonths, getMonthRange, getWeekday, getWeekRange, listMonthDates, toLocalDate } from './calendar';

const dateArbitrary = fc.integer({ min: 0, max: 4000 }).map((dayCount) => addDays('2020-01-01', dayCount));

describe('calendar', () => {
  it('dates an instant by the device time zone', () => {
    expect(toLocalDate(new Date('2027-03-31T22:30:00Z'))).toBe('2027-04-01');
  });

  it('steps from March back to February', () => {
    expect(addMonths('2027-03', -1)).toBe('2027-02');
  });

  it('ends February 2028 on day 29', () => {
    expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });

  it('lists the 31 days of May', () => {
    expect(listMonthDates('2027-05')).toHaveLength(31);
  });

  it('returns to the same date after adding and subtracting days', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
        expect(addDays(addDays(date, dayCount), -dayCount)).toBe(date);
      })
    );
  });

  it('returns a week that starts on firstWeekday and contains the date', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: 0, max: 6 }), (date, firstWeekday) => {
        const { startDate, endDate } = getWeekRange(date, firstWeekday);

        expect(getWeekday(startDate)).toBe(firstWeekday);
        expect(startDate <= date && date <= endDate).toBe(true);
      })
    );
  });
});
