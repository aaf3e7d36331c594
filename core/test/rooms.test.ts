import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  describeReading,
  distanceM,
  fixFault,
  isOpen,
  type Level,
  LEVELS,
  MINUTE,
  nextOpeningTonight,
  readRoom,
  roomsHolding,
  WEEKDAYS,
  type WeeklyHours,
} from '../src';
import { anyInstant, anyZone, NEW_YORK, oracle, SEEDED, winter } from './newYork';

const roomWith = (hours: WeeklyHours) => ({
  hours,
  timezone: NEW_YORK,
  partyRuns: [],
  typicalByHour: null,
});
const club = roomWith({
  fri: [{ open: '22:00', close: '04:00' }],
  sat: [{ open: '22:00', close: '04:00' }],
});

describe('opening hours', () => {
  test.each([
    ['02:00', true],
    ['04:00', false],
    ['09:00', true],
    ['17:00', false],
  ])('a span belongs to the day it opens: at %s on Friday, open is %s', (time, open) => {
    const room = roomWith({
      thu: [{ open: '07:00', close: '04:00' }],
      fri: [{ open: '09:00', close: '17:00' }],
    });
    expect(isOpen(room, winter(`2027-01-08 ${time}`))).toBe(open);
  });

  test('a party opens its room for its run, on that date alone', () => {
    const room = {
      ...club,
      partyRuns: [{ start: winter('2027-01-10 12:00'), end: winter('2027-01-10 17:00') }],
    };
    expect(isOpen(room, winter('2027-01-10 13:00'))).toBe(true);
    expect(isOpen(room, winter('2027-01-17 13:00'))).toBe(false);
  });

  test('agree with a reading of the wall clock', () => {
    // No span opens or closes in the hours that a change of the clocks skips or repeats.
    const time = fc
      .integer({ min: 3, max: 24 })
      .map((hour) => `${String(hour % 24).padStart(2, '0')}:30`);
    const day = fc.array(fc.record({ open: time, close: time }), { maxLength: 2 });
    fc.assert(
      fc.property(
        fc.array(day, { minLength: 7, maxLength: 7 }),
        anyInstant,
        anyZone,
        (week, at, timezone) => {
          const [date, now] = oracle(at, timezone).split(' ');
          const today = new Date(date).getUTCDay();
          const expected =
            week[today].some(({ open, close }) => open <= now && (now < close || close <= open)) ||
            week[(today + 6) % 7].some(({ open, close }) => close <= open && now < close);
          const hours = Object.fromEntries(WEEKDAYS.map((name, index) => [name, week[index]]));
          expect(isOpen({ hours, timezone, partyRuns: [] }, at)).toBe(expected);
        },
      ),
      SEEDED,
    );
  });

  test('the next opening is told only for tonight', () => {
    const late = roomWith({ sat: [{ open: '01:00', close: '05:00' }] });
    expect(nextOpeningTonight(late, winter('2027-01-08 18:00'))).toBe(winter('2027-01-09 01:00'));
    expect(nextOpeningTonight(club, winter('2027-01-09 05:00'))).toBeNull();
  });
});

describe('status', () => {
  const now = winter('2027-01-09 01:00');
  const reports = (levels: (Level | null)[], at = now) => levels.map((level) => ({ level, at }));

  test.each([
    [[4, 2], 3],
    [[2, 3], 3],
    [[0, 1], 1],
    [[0], 0],
    [[null, null], 2],
    [[null, 4], 4],
  ] as [(Level | null)[], Level][])('reports of %j read live at %i', (levels, level) => {
    expect(readRoom(club, reports(levels), now)).toEqual({ status: 'live', level });
  });

  test('the level is the one nearest to the mean, and the higher of two', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...LEVELS), { minLength: 1 }), (levels) => {
        const miss = (level: number) =>
          Math.abs(levels.reduce<number>((sum, each) => sum + each - level, 0));
        const nearest = LEVELS.toReversed().toSorted((a, b) => miss(a) - miss(b))[0];
        expect(readRoom(club, reports(levels), now).level).toBe(nearest);
      }),
      SEEDED,
    );
  });

  test('closed beats live', () => {
    const closing = winter('2027-01-09 04:00');
    expect(readRoom(club, reports([4], closing - MINUTE), closing)).toEqual({
      status: 'closed',
      level: null,
    });
  });

  test('a report lasts 90 elapsed minutes, also when the clocks change', () => {
    const at = winter('2027-03-14 01:15');
    expect(readRoom(club, reports([4], at), at + 90 * MINUTE - 1).status).toBe('live');
    expect(readRoom(club, reports([4], at), at + 90 * MINUTE).status).toBe('typical');
  });

  test('typical levels count from Sunday 00:00 by calendar day', () => {
    const typicalByHour = Array<Level>(168)
      .fill(0)
      .with(6 * 24 + 1, 3)
      .with(1, 4);
    expect(readRoom({ ...club, typicalByHour }, [], now)).toEqual({ status: 'typical', level: 3 });
    expect(readRoom({ ...club, typicalByHour }, [], winter('2027-01-10 01:00')).level).toBe(4);
  });

  test('a room without typical levels is given none', () => {
    expect(describeReading(readRoom(club, [], now))).toBe('Typical for this hour');
  });

  test('level 0 is named', () => {
    expect(describeReading({ status: 'live', level: 0 })).toBe('Live: Quiet');
  });
});

describe('being inside', () => {
  const fix = { lat: 40.7, lng: -73.9, accuracyM: 150 };
  const north = (metres: number) => ({
    lat: fix.lat + metres / 111_195,
    lng: fix.lng,
    geofenceM: 75,
  });

  test('distance is along the globe', () => {
    expect(distanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 })).toBeCloseTo(556, 0);
  });

  test('fences that hold the fix come nearest first', () => {
    expect(roomsHolding(fix, [north(74), north(76), north(10)])).toEqual([north(10), north(74)]);
  });

  test.each([
    [{ accuracyM: 151 }, /151 m/],
    [{ mocked: true }, /simulated/],
  ])('a fix with %j places nobody, and says why', (flaw, why) => {
    expect(roomsHolding({ ...fix, ...flaw }, [north(0)])).toEqual([]);
    expect(fixFault({ ...fix, ...flaw })).toMatch(why);
  });
});
