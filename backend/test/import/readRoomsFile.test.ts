import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { distanceM } from '@nightlife/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BACKEND_ROOT } from '../../src/paths';
import { readRoomsFile } from '../../src/services/import/readRoomsFile';
import { SameRoomIndex } from '../../src/services/import/sameRoom';

const REAL_ROOMS = join(process.env.SHARED_DIR ?? join(BACKEND_ROOT, '../../shared'), 'data/rooms');
const HEADER = 'name,address,lat,lng,hours,cardsAt';
const CLEAN = `${HEADER}
Café Nuit,"12 U St, Washington",38.917,-77.03,"Fr 22:00-04:00; Sa 21:00-04:00",21
The Loft,,38.9,-77.01,Su 12:00-18:00,
`;

const read = (text: string | Buffer, defaultHours?: string) =>
  readRoomsFile(Buffer.from(text), { cityId: 'dc', defaultHours });
const roomsOf = (text: string) => read(text).rooms.map(({ room }) => room);
const refusal = (message: RegExp, status = 422) =>
  expect.objectContaining({ status, message: expect.stringMatching(message) });

describe('reading rooms', () => {
  test('from our columns', () => {
    expect(roomsOf(CLEAN)).toMatchObject([
      {
        cityId: 'dc',
        name: 'Café Nuit',
        address: '12 U St, Washington',
        lat: 38.917,
        lng: -77.03,
        hours: { fri: [{ open: '22:00', close: '04:00' }], sat: [{ open: '21:00' }] },
        cardsAt: 21,
      },
      { name: 'The Loft', address: null, cardsAt: null },
    ]);
  });

  test("from OpenStreetMap's", () => {
    const { rooms } =
      read(`@type,@id,@lat,@lon,name,addr:housenumber,addr:street,addr:city,addr:state,addr:postcode,opening_hours,min_age
node,1,38.1,-77,A,12,U Street,Washington,DC,20009,24/7,21+
Way,1.0,38.2,-77,B,,U Street,,DC,,24/7,18
node,2,38.3,-77,C,,,Washington,DC,,24/7,16`);

    expect(rooms.map(({ sourceId, room }) => [sourceId, room.address, room.cardsAt])).toEqual([
      ['node/1', '12 U Street, Washington, DC 20009', 21],
      ['way/1', 'U Street, DC', 18],
      ['node/2', null, null],
    ]);
  });

  test.each([
    ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['a title and empty rows', `"Rooms; name, place"\n,,,\n${CLEAN.replaceAll('\n', '\n\n')}`],
    ['other headers', CLEAN.replace(HEADER, 'NAME, Address ,Latitude,Longitude,Hours,Cards At')],
    ['tabs', CLEAN.replace(/,(?! )/g, '\t')],
    ['semicolons and decimal commas', CLEAN.replace(/,(?! )/g, ';').replaceAll('.', ',')],
    ['an address on two lines', CLEAN.replace('St, ', 'St,\n')],
  ])('is the same with %s', (_, text) => {
    expect(read(text).skipped).toEqual([]);
    expect(roomsOf(text)).toEqual(roomsOf(CLEAN));
  });
});

describe('skipping a row', () => {
  test.each([
    [',,38.9,-77,24/7,', /no name/],
    ['A,,,-77,24/7,', /no place/],
    ['A,,0,0,24/7,', /no place/],
    ['A,,98.9,-77,24/7,', /lat is not/],
    ['A,,38.9,0x10,24/7,', /lng is not/],
    ['A,,38.9,-77,,', /No opening hours/],
    ['A,,38.9,-77,17:00+,', /no closing time/],
    ['A,,38.9,-77,off,', /closed/],
    ['A,,38.9,-77,Fr 17:00-02:00, Sa 17:00-03:00,21', /more values than columns/],
    [`${'A'.repeat(81)},,38.9,-77,24/7,`, /name: Use at most 80/],
    ['A\0,,38.9,-77,24/7,', /not text/],
    ['CAFE NUIT,,38.9173,-77.03,24/7,', /repeats the room on line 2/],
  ])('%j', (row, reason) => {
    const { rooms, skipped } = read(CLEAN + row);
    expect(skipped).toEqual([{ line: 4, reason: expect.stringMatching(reason) }]);
    expect(rooms).toHaveLength(2);
  });

  test("names the file's own line", () => {
    const { rooms, skipped } = read(
      `\uFEFFRooms\r\n\r\n${HEADER}\r\nA,"1 U St\r\nDC",38,-77,24/7,\r\n\r\n,,38,-77,24/7,`,
    );
    expect([rooms[0]?.line, skipped[0]?.line]).toEqual([4, 7]);
  });
});

describe('default hours', () => {
  test('serve missing and unreadable hours, but open nothing said to be closed', () => {
    const hours = ['Su 12:00-18:00', '', '17:00+', 'Fr off; Sa 17:00-late', 'closed'];
    const text = [HEADER, ...hours.map((cell, at) => `Room ${at},,38,-77,${cell},`)].join('\n');

    const { rooms, skipped } = read(text, 'Fr-Sa 20:00-02:00');

    expect(rooms.map((row) => [row.usesDefaultHours, ...Object.keys(row.room.hours)])).toEqual([
      [false, 'sun'],
      [true, 'fri', 'sat'],
      [true, 'fri', 'sat'],
      [true, 'sat'],
    ]);
    expect(skipped).toEqual([{ line: 6, reason: expect.stringMatching(/closed/) }]);
  });

  test('make the hours column optional', () => {
    expect(read('name,lat,lng\nA,38,-77', '24/7').rooms).toHaveLength(1);
  });

  test('must be readable', () => {
    expect(() => read(CLEAN, 'evenings')).toThrow(refusal(/^defaultHours: .*"evenings"/));
  });
});

test.each([
  ['nothing in it', '', refusal(/no column for: name, lat, lng, hours/)],
  ['missing columns', 'Rooms\nname;address;hours\nA;;24/7', refusal(/no column for: lat, lng\./)],
  ['another encoding', Buffer.from(CLEAN, 'latin1'), refusal(/UTF-8/)],
  ['an unclosed quote', `${HEADER}\n"A,,38,-77,24/7,\nB,,38,-77,24/7,`, refusal(/Line 2/)],
  ['too many rows', HEADER + '\nA'.repeat(50_001), refusal(/50000 rows/, 413)],
])('a file with %s is refused', (_, text, error) => {
  expect(() => read(text)).toThrow(error);
});

describe('the same room', () => {
  test('has the same source id, wherever it has moved and whatever its name', () => {
    const room = { name: 'A', lat: 38, lng: -77, sourceId: 'node/1' };
    const index = new SameRoomIndex([room]);
    expect(index.find({ name: 'B', lat: 39, lng: -76, sourceId: 'node/1' })).toBe(room);
    expect(index.find({ ...room, name: 'B', sourceId: 'way/1' })).toBeUndefined();
  });

  test('or the same name within 50 m', () => {
    const between = (min: number, max: number, unit: number) =>
      fc.integer({ min, max }).map((steps) => steps * unit);
    const step = between(-700, 700, 1e-6);
    const place = fc.record({ lat: between(-7e6, 7e6, 1e-5), lng: between(-17e6, 17e6, 1e-5) });
    fc.assert(
      fc.property(place, step, step, (at, north, east) => {
        const room = { name: "Joe's Café", sourceId: null, ...at };
        const other = { ...room, name: 'JOES CAFE', lat: at.lat + north, lng: at.lng + east };
        const found = new SameRoomIndex([room]).find(other);
        expect(found).toBe(distanceM(room, other) <= 50 ? room : undefined);
      }),
      { seed: 20270106, numRuns: 3000 },
    );
  });
});

test.skipIf(!existsSync(REAL_ROOMS)).each([
  ['osm_bars_washington_dc.csv', 384, 164],
  ['osm_bars_houston.csv', 334, 116],
])('every row of %s is a room or has a reason', (file, rowCount, roomCount) => {
  const { rooms, skipped } = read(readFileSync(join(REAL_ROOMS, file)));

  expect([rooms.length, skipped.length]).toEqual([roomCount, rowCount - roomCount]);
  for (const { reason } of skipped) {
    expect(reason).toMatch(/no name|No opening hours|is closed|no closing time/);
  }
});
