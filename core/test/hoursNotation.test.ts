import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readHoursNotation, WEEKDAYS, type WeeklyHours } from '../src';
import { weeklyHoursSchema } from '../src/schemas';

const SEEDED = { seed: 20270106, numRuns: 500 };

/** Hours from `{ 'fri sat': '17:00-02:00 …' }`. */
function week(spansByDays: Record<string, string>): WeeklyHours {
  return Object.fromEntries(
    Object.entries(spansByDays).flatMap(([days, spans]) =>
      (days === 'all' ? WEEKDAYS : days.split(' ')).map((day) => [
        day,
        spans.split(' ').map((span) => ({ open: span.slice(0, 5), close: span.slice(6) })),
      ]),
    ),
  );
}

describe('readable hours', () => {
  test.each<[string, Record<string, string>]>([
    [
      'Su-Th 17:00-01:45; Fr-Sa 17:00-02:45',
      { 'sun mon tue wed thu': '17:00-01:45', 'fri sat': '17:00-02:45' },
    ],
    ['Mo-Su 16:00-26:00', { all: '16:00-02:00' }],
    ['16:00-00:00', { all: '16:00-24:00' }],
    ['24/7', { all: '00:00-24:00' }],
    ['24/7; Mo-Fr off', { 'sat sun': '00:00-24:00' }],
    ['Sa 06:00-06:00', { sat: '06:00-06:00' }],
    ['Fr-Mo 22:00-4:00', { 'fri sat sun mon': '22:00-04:00' }],
    ['Mo, We-Th,Su 17:00-23:00', { 'mon wed thu sun': '17:00-23:00' }],
    ['FRIDAY – sat: 22:00 – 04:00 ;', { 'fri sat': '22:00-04:00' }],
    ['Su-Tu 17:00-02:00; Mo off', { 'sun tue': '17:00-02:00' }],
    ['Su-Tu 17:00-02:00, Mo closed', { 'sun tue': '17:00-02:00' }],
    ['Mo-off; Tu 17:00-23:00', { tue: '17:00-23:00' }],
    ['off; Fr 22:00-04:00', { fri: '22:00-04:00' }],
    ['Th-Fr 11:00-21:00; Fr 22:00-04:00', { thu: '11:00-21:00', fri: '22:00-04:00' }],
    ['Th-Fr 11:00-21:00, Fr 22:00-04:00', { thu: '11:00-21:00', fri: '11:00-21:00 22:00-04:00' }],
    ['Mo off,Tu,We 16:00-22:00,Fr 16:00-02:00', { 'tue wed': '16:00-22:00', fri: '16:00-02:00' }],
    ['Mo 16:00-02:00, 11:30-13:00', { mon: '11:30-13:00 16:00-02:00' }],
    ['Fr-Sa 17:00-24:00,00:00-03:00', { 'fri sat': '17:00-03:00' }],
    ['Sa 00:00-03:00, 12:00-00:00', { sat: '00:00-03:00 12:00-24:00' }],
    ['Sa 24:00-04:00', { sun: '00:00-04:00' }],
    ['Fr 16:00-23:00+', { fri: '16:00-23:00' }],
    ['Fr 17:00-02:00; 17:00-20:00 open "Happy hour"', { fri: '17:00-02:00' }],
    ['Fr 17:00-02:00; Fr 16:00-19:00 open "Happy hour; Sa, too"', { fri: '16:00-02:00' }],
    ['17:00-02:00 "kitchen closed at 23:00"', { all: '17:00-02:00' }],
    ['Fr 17:00-02:00; "open for matches"', { fri: '17:00-02:00' }],
    ['Fr 17:00-02:00 || "by appointment"', { fri: '17:00-02:00' }],
    ['Fr-Sa 17:00-02:00; Sa closed "private parties"', { fri: '17:00-02:00' }],
    ['Fr,PH 17:00-02:00; PH off; Dec 25 off', { fri: '17:00-02:00' }],
  ])('%s', (notation, hours) => {
    expect(readHoursNotation(notation)).toEqual({ hours: week(hours) });
  });
});

describe('hours that are not guessed', () => {
  test.each([
    ['', /No opening hours/],
    ['"call ahead"', /No opening hours/],
    ['Mo-Sa 00:00-02:00,17:00+', /"17:00\+" has no closing time/],
    ['Mo-Th 17:00-02:00; Fr 17:00-late', /"17:00-late" has no closing time/],
    ['Mo-Fr', /without its times/],
    ['Mo 5-2', /"5-2" is not a span/],
    ['Mo 5:00-11:00 pm', /not a span/],
    ['Mo 17:60-23:00', /not a span/],
    ['Mo 25:00-27:00', /not a span/],
    ['Mo 10:00-35:00', /not a span/],
    ['sunset-sunrise', /not a span/],
    ['May-Sep Fr 17:00-02:00', /not a span/],
    ['Sa[1] 22:00-04:00', /not a span/],
    ['24/7; 04:00-06:00 off', /not a span/],
    ['Mo 17:00-02:00;'.repeat(40), /longer than 500/],
  ])('%s', (notation, reason) => {
    expect(readHoursNotation(notation)).toEqual({
      reason: expect.stringMatching(reason),
      daysOff: [],
    });
  });

  test.each(['off', 'Mo-Su off', 'closed "For now"', 'Permanently closed', '"Closed for works"'])(
    '%s is closed',
    (notation) => {
      expect(readHoursNotation(notation)).toEqual({
        reason: `The hours say that it is closed: ${notation}`,
        daysOff: WEEKDAYS,
      });
    },
  );

  test('the days off are known even so', () => {
    expect(readHoursNotation('Mo closed')).toMatchObject({ daysOff: ['mon'] });
    expect(readHoursNotation('Su-Tu off; Tu-Sa 17:00+')).toMatchObject({ daysOff: ['sun', 'mon'] });
  });
});

describe('properties', () => {
  const clock = (minutes: number) =>
    `${String(Math.floor(minutes / 60)).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;

  /** A day's separate spans, as minutes. The last may run past midnight. */
  const daySpans = fc
    .tuple(
      fc.uniqueArray(fc.integer({ min: 360, max: 1439 }), { maxLength: 6 }),
      fc.integer({ min: 1440, max: 1799 }),
    )
    .map(([times, lateClose]) => {
      times.sort((a, b) => a - b);
      return times.flatMap((open, at) => (at % 2 ? [] : [[open, times[at + 1] ?? lateClose]]));
    });

  test('any week, written in any style, reads back as itself', () => {
    const style = fc.record({
      separator: fc.constantFrom('; ', ';', ', ', ','),
      pastTwentyFour: fc.boolean(),
      upperCase: fc.boolean(),
    });
    const days = fc.array(daySpans, { minLength: 7, maxLength: 7 });
    fc.assert(
      fc.property(days, style, (spansByDay, { separator, pastTwentyFour, upperCase }) => {
        fc.pre(spansByDay.some((spans) => spans.length > 0));
        const written = (spans: number[][], wrap: boolean) =>
          spans.map((span) => span.map((t) => clock(wrap && t > 1440 ? t - 1440 : t)).join('-'));
        const notation = WEEKDAYS.map(
          (day, at) =>
            `${day.slice(0, 2)} ${written(spansByDay[at]!, !pastTwentyFour).join() || 'off'}`,
        ).join(separator);
        const expected = WEEKDAYS.map((day, at) => [day, written(spansByDay[at]!, true).join(' ')]);

        expect(readHoursNotation(upperCase ? notation.toUpperCase() : notation)).toEqual({
          hours: week(Object.fromEntries(expected.filter(([, spans]) => spans))),
        });
      }),
      SEEDED,
    );
  });

  test('any mix of its words gives valid hours or a reason', () => {
    const time = fc.constantFrom('00:00', '2:00', '17:00', '24:00', '26:00', '48:00');
    const word = fc.oneof(
      fc.constantFrom('Mo ', 'Fr-Tu ', 'PH ', 'off', '24/7', ',', ';', '+', '"x"', '"', ' open'),
      fc.tuple(time, time, fc.constantFrom(',', ';')).map(([a, b, end]) => `${a}-${b}${end}`),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 7 }), (words) => {
        const reading = readHoursNotation(words.join(''));
        if ('hours' in reading) expect(weeklyHoursSchema.parse(reading.hours)).not.toEqual({});
        else expect(reading.reason).not.toBe('');
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });
});
