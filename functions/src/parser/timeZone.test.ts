import fc from 'fast-check';

import { formatZonedInstant, getLocalNow, isValidTimeZone } from './timeZone';

const NEW_YORK = { nowIso: '2027-12-01T17:00:00Z', tz: 'America/New_York' };

describe('formatZonedInstant', () => {
  it('moves a time that daylight saving skips forward', () => {
    expect(formatZonedInstant('2027-03-14', '02:30', NEW_YORK)).toBe('2027-03-14T03:30:00-04:00');
  });

  it('takes the earlier of a repeated time', () => {
    expect(formatZonedInstant('2027-11-07', '01:30', NEW_YORK)).toBe('2027-11-07T01:30:00-04:00');
  });

  it('returns nowIso itself for today without a time, in any time zone', () => {
    const instants = fc.integer({ min: 1_700_000_000, max: 1_900_000_000 }).map((seconds) => seconds * 1000);
    const timeZones = fc.constantFrom(
      'UTC',
      'America/St_Johns',
      'Asia/Kathmandu',
      'Africa/Cairo',
      'Pacific/Kiritimati'
    );
    fc.assert(
      fc.property(instants, timeZones, (epochMs, tz) => {
        const now = { nowIso: new Date(epochMs).toISOString(), tz };
        expect(Date.parse(formatZonedInstant(getLocalNow(now).date, null, now))).toBe(epochMs);
      })
    );
  });
});

describe('isValidTimeZone', () => {
  it.each([
    ['Asia/Riyadh', true],
    ['Mars/Olympus', false],
  ])('for %s returns %s', (tz, isValid) => {
    expect(isValidTimeZone(tz)).toBe(isValid);
  });
});
