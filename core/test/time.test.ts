import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  addDays,
  clockTime,
  contains,
  duration,
  HOUR,
  hourSpan,
  instantAt,
  MINUTE,
  nightName,
  nightOf,
  nightsIn,
  nightSpan,
  shortClockTime,
  wallClock,
  zoneSuffix,
} from '../src';
import { anyInstant, anyZone, NEW_YORK, oracle, SEEDED, winter } from './newYork';

describe('the wall clock', () => {
  test('agrees with Intl', () => {
    fc.assert(
      fc.property(anyInstant, anyZone, (at, zone) => {
        const [date, hour, minute] = oracle(at, zone).split(/[ :]/);
        expect(wallClock(at, zone)).toEqual({ date, hour: Number(hour), minute: Number(minute) });
      }),
      SEEDED,
    );
  });

  test('leads back to the first instant that reads the same', () => {
    fc.assert(
      fc.property(anyInstant, anyZone, (instant, zone) => {
        const at = instant - (instant % MINUTE);
        const { date, hour, minute } = wallClock(at, zone);
        const first = oracle(at - HOUR, zone) === oracle(at, zone) ? at - HOUR : at;
        expect(instantAt(date, hour * 60 + minute, zone)).toBe(first);
      }),
      SEEDED,
    );
  });

  test('puts a skipped time after the gap', () => {
    expect(oracle(instantAt('2027-03-14', 150, NEW_YORK), NEW_YORK)).toBe('2027-03-14 03:30:00');
  });

  test.each([
    ['2027-03-13', 5],
    ['2027-11-06', 7],
    ['2027-01-08', 6],
  ])('22:00 to 04:00 on %s lasts %i hours', (date, hours) => {
    expect(instantAt(date, 28 * 60, NEW_YORK) - instantAt(date, 22 * 60, NEW_YORK)).toBe(
      hours * HOUR,
    );
  });
});

describe('nights', () => {
  test.each([
    ['2027-01-09 01:00', '2027-01-08'],
    ['2027-01-09 05:59', '2027-01-08'],
    ['2027-01-09 06:00', '2027-01-09'],
    ['2027-01-01 02:00', '2026-12-31'],
  ])('%s is in the night of %s', (time, night) => {
    expect(nightOf(winter(time), NEW_YORK)).toBe(night);
  });

  test('each city has its own', () => {
    expect(nightOf(winter('2027-01-09 07:00'), 'America/Los_Angeles')).toBe('2027-01-08');
  });

  test('run from 06:00 to 06:00 with no gap between them', () => {
    fc.assert(
      fc.property(anyInstant, anyZone, (at, zone) => {
        const night = nightOf(at, zone);
        const span = nightSpan(night, zone);
        expect(contains(span, at)).toBe(true);
        expect(oracle(span.start, zone)).toBe(`${night} 06:00:00`);
        expect(span.end).toBe(nightSpan(addDays(night, 1), zone).start);
      }),
      SEEDED,
    );
  });

  test('the small hours of the time bar are the morning after', () => {
    expect(hourSpan('2027-01-08', 23, NEW_YORK).start).toBe(winter('2027-01-08 23:00'));
    expect(hourSpan('2027-01-08', 2, NEW_YORK)).toEqual({
      start: winter('2027-01-09 02:00'),
      end: winter('2027-01-09 03:00'),
    });
  });

  test.each([
    ['tonight', '2027-01-08', '2027-01-08', '2027-01-08'],
    ['this-week', '2027-01-08', '2027-01-08', '2027-01-10'],
    ['this-week', '2027-01-10', '2027-01-10', '2027-01-10'],
    ['this-week', '2027-01-11', '2027-01-11', '2027-01-17'],
    ['next-week', '2027-01-10', '2027-01-11', '2027-01-17'],
    ['next-week', '2026-12-22', '2026-12-28', '2027-01-03'],
    ['this-month', '2028-02-10', '2028-02-10', '2028-02-29'],
  ] as const)('%s, seen on %s, is %s to %s', (range, tonight, first, last) => {
    expect(nightsIn(range, tonight)).toEqual({ first, last });
  });
});

describe('times in words', () => {
  test('are on the twelve-hour clock', () => {
    expect(clockTime(winter('2027-01-09 00:05'), NEW_YORK)).toBe('12:05 AM');
    expect(shortClockTime(winter('2027-01-09 12:00'), NEW_YORK)).toBe('12 PM');
    expect(shortClockTime(winter('2027-01-09 22:30'), NEW_YORK)).toBe('10:30 PM');
  });

  test("name the zone only where the reader's clock differs", () => {
    const at = winter('2027-01-08 22:00');
    expect(zoneSuffix(at, 'America/Los_Angeles', NEW_YORK)).toBe(' PST');
    expect(zoneSuffix(at, NEW_YORK, 'America/Toronto')).toBe('');
  });

  test('name the nearest nights', () => {
    const names = ['2027-01-06', '2027-01-07', '2027-01-08'].map((night) =>
      nightName(night, '2027-01-06'),
    );
    expect(names).toEqual(['Tonight', 'Tomorrow', 'Fri, Jan 8']);
  });

  test('round a countdown up', () => {
    expect([1, 2 * HOUR, 129 * MINUTE + 1].map(duration)).toEqual(['1 min', '2 h', '2 h 10 min']);
  });
});
