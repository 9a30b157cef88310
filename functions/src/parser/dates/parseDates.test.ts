import fc from 'fast-check';

import { addDays } from '../../../../domain/calendar';
import { parseText } from '../../../../tests/support/parseText';

describe('dates, on Wednesday 13 January 2027', () => {
  it.each([
    ['gas 40 yesterday', '2027-01-12'],
    ['gas 40 the day before yesterday', '2027-01-11'],
    ['three days ago gas 40', '2027-01-10'],
    ['gas 40 on Wednesday', '2027-01-13'],
    ['gas 40 last Wednesday', '2027-01-06'],
    ['gas 40 on Thursday', '2027-01-07'],
    ['gas 40 yestrday', '2027-01-12'],
    ['gas 40 last week on Monday', '2027-01-04'],
    ['gas 40 on Monday, no wait, Tuesday', '2027-01-12'],
    ['on the 20th paid 40 for gas', '2026-12-20'],
    ['Dec 28 gas 40', '2026-12-28'],
    ['gas Dec 28 $40', '2026-12-28'],
    ['gas 40 on February 29', '2024-02-29'],
    ['gas 40 on 1/11/2027', '2027-01-11'],
    ['gas 40 on 28/12', '2026-12-28'],
    ['2027-01-05 gas 40', '2027-01-05'],
    ['بنزين 40 امبارح', '2027-01-12'],
    ['أول أمس بنزين 40', '2027-01-11'],
    ['قبل يومين بنزين 40', '2027-01-11'],
    ['الخميس اللي فات بنزين 40', '2027-01-07'],
    ['٥ كانون الثاني بنزين 40', '2027-01-05'],
    ['تاكسي ل 6 اكتوبر 40', '2027-01-13'],
    ['اغراض رمضان 40', '2027-01-13'],
    ['sunday roast 40', '2027-01-13'],
    ['غدا 40', '2027-01-13'],
    ['concert tickets for Friday 40', '2027-01-13'],
    ["paid last month's rent 40", '2027-01-13'],
  ])('dates "%s" on %s', (text, date) => {
    expect(parseText(text)).toMatchObject({ amount: 40, occurredAt: `${date}T14:30:00+03:00` });
  });

  it.each([
    'shoes 60 last week',
    'gas 40 on 31 February',
    'gas 40 on Monday or Tuesday',
    'gas 40 on 3/4',
    'lunch 40 two Fridays ago',
    'gas 40 on 10 Rajab',
    'دفعت 200 يوم 15 رجب',
    'دفعت 50 يوم العيد',
    'gas 40 on 0001-01-01',
  ])('asks for the date of "%s"', (text) => {
    expect(parseText(text)).toMatchObject({ unclearReason: 'unclearDate' });
  });

  it('counts any number of days back by the calendar', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 365 }), (dayCount) => {
        const { occurredAt } = parseText(`gas 40.50, ${dayCount} days ago`);
        expect(occurredAt.slice(0, 10)).toBe(addDays('2027-01-13', -dayCount));
      })
    );
  });
});

describe('clock times, at 14:30', () => {
  it.each([
    ['coffee at 9am 4.50', '2027-01-13T09:00'],
    ['lunch at twelve thirty, fifteen dollars', '2027-01-13T12:30'],
    ['taxi at 1:15 for 20', '2027-01-13T13:15'],
    ['dinner at 8 last night 45', '2027-01-12T20:00'],
    ['taxi at 11pm 20', '2027-01-12T23:00'],
    ['uber 2 hours ago 14', '2027-01-13T12:30'],
    ['عشا امس الساعة تسعة ونص 80', '2027-01-12T21:30'],
  ])('dates "%s" at %s', (text, localTime) => {
    expect(parseText(text).occurredAt).toBe(`${localTime}:00+03:00`);
  });
});

describe('time zones', () => {
  it('uses the date in tz, not in nowIso', () => {
    const now = { nowIso: '2027-02-28T22:30:00Z', tz: 'Asia/Riyadh' };
    expect(parseText('gas 40 yesterday', now).occurredAt).toBe('2027-02-28T01:30:00+03:00');
  });

  it('keeps the clock time across a daylight saving transition', () => {
    const now = { nowIso: '2027-03-14T12:00:00-04:00', tz: 'America/New_York' };
    expect(parseText('gas 40 yesterday', now).occurredAt).toBe('2027-03-13T12:00:00-05:00');
  });

  it('moves "2 hours ago" across midnight', () => {
    const now = { nowIso: '2027-01-01T00:30:00+03:00' };
    expect(parseText('taxi 14, 2 hours ago', now).occurredAt).toBe('2026-12-31T22:30:00+03:00');
  });
});
