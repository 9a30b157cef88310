import { getPeriodRange } from './queryPeriod';

it.each([
  ['today', '2027-03-01', '2027-03-01'],
  ['yesterday', '2027-02-28', '2027-02-28'],
  ['week', '2027-02-27', '2027-03-05'],
  ['lastWeek', '2027-02-20', '2027-02-26'],
  ['month', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
])('resolves %s on Monday 1 March to %s through %s when weeks start on Saturday', (period, startDate, endDate) => {
  expect(getPeriodRange(period, '2027-03-01', 6)).toEqual({ startDate, endDate });
});
