import { formatDate, formatMonth, formatRelativeDay, formatTime } from './formatDate';

const TODAY = '2027-01-13';

describe('formatDate', () => {
  it.each([
    ['en', 'Wednesday, 13 January'],
    ['ar', 'الأربعاء، 13 يناير'],
  ])('formats a full date in %s', (language, expected) => {
    expect(formatDate(TODAY, language, TODAY, 'full')).toBe(expected);
  });

  it('adds the year to a date in another year', () => {
    expect(formatDate('2026-12-31', 'en', TODAY)).toBe('31 Dec 2026');
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-03-01', 'Today'],
    ['2027-02-28', 'Yesterday'],
    ['2027-02-27', '27 Feb'],
  ])('labels %s as %s on 1 March', (date, expected) => {
    expect(formatRelativeDay(date, 'en', '2027-03-01')).toBe(expected);
  });
});

describe('formatMonth', () => {
  it('formats the name and year by default', () => {
    expect(formatMonth('2027-12', 'en')).toBe('December 2027');
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', 'en', '12:05 AM'],
    ['09:12', 'en', '9:12 AM'],
    ['12:00', 'ar', '12:00 م'],
    ['23:59', 'ar', '11:59 م'],
  ])('formats %s in %s as %s on a 12-hour clock', (time, language, expected) => {
    expect(formatTime(time, language, false)).toBe(expected);
  });

  it('keeps 20:00 on a 24-hour clock', () => {
    expect(formatTime('20:00', 'en', true)).toBe('20:00');
  });
});
