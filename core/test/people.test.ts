import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { isAdult, meetsNameplateRule } from '../src';
import { anyInstant, NEW_YORK, oracle, SEEDED, winter } from './newYork';

describe('age', () => {
  test.each([
    ['2009-01-08', '2027-01-07 23:59', false],
    ['2009-01-08', '2027-01-08 00:00', true],
    ['2008-02-29', '2026-02-28 23:59', false],
    ['2008-02-29', '2026-03-01 00:00', true],
  ])('born %s, at %s in New York, adult is %s', (birthDate, time, adult) => {
    expect(isAdult(birthDate, winter(time))).toBe(adult);
  });

  test("is counted in whole years by New York's date", () => {
    const birthDates = fc
      .date({ min: new Date('2005'), max: new Date('2013'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    const digits = (date: string) => Number(date.slice(0, 10).replaceAll('-', ''));
    fc.assert(
      fc.property(birthDates, anyInstant, (birthDate, now) => {
        const years = Math.floor((digits(oracle(now, NEW_YORK)) - digits(birthDate)) / 10_000);
        expect(isAdult(birthDate, now)).toBe(years >= 18);
      }),
      SEEDED,
    );
  });
});

test.each([
  [{}, [], false],
  [{ minNights: 3 }, ['nyc', 'nyc'], false],
  [{ minNights: 3 }, ['nyc', 'nyc', 'la'], true],
  [{ minNights: 3, cityId: 'nyc' }, ['nyc', 'nyc', 'la'], false],
  [{ minCities: 2 }, ['nyc', 'nyc'], false],
  [{ minCities: 2 }, ['nyc', 'mia'], true],
])('the nameplate rule %j with nights in %j is met: %s', (rule, cities, met) => {
  expect(
    meetsNameplateRule(
      rule,
      cities.map((cityId) => ({ cityId })),
    ),
  ).toBe(met);
});
