import { LIMITS } from '@nightlife/core';
import { beforeEach, expect, test } from 'vitest';

import { rooms } from '../../src/models/tables';
import { EVERYTHING } from '../../src/services/bus';
import { ok } from '../support/client';
import { sharedWorld } from '../support/world';

const world = sharedWorld();

const OURS = 'name,address,lat,lng,hours,cardsAt';
const OSM = '@type,@id,@lat,@lon,name,opening_hours';
const LANTERN = 'Lantern,1 U Street,38.917,-77.03,Fr 22:00-04:00,21';
const FRIDAY_NIGHT = [{ open: '22:00', close: '04:00' }];

const send = (lines, { query = 'city=dc', as = world.admin, type = 'text/csv' } = {}) =>
  as.post(`/admin/rooms/import?${query}`, lines.join('\n'), { 'content-type': type });
const listed = async (city = 'dc') => (await ok(world.nobody.get(`/rooms?city=${city}`))).items;

beforeEach(() =>
  world.services.bus.write(async (tx, announce) => {
    await tx.delete(rooms);
    announce('room', EVERYTHING);
  }),
);

test('good rows are listed at once, and the others are skipped by line', async () => {
  const report = await ok(send([OURS, ',,38.9,-77,24/7,', LANTERN, 'Vague,,38.9,-77,late,']));

  expect(report).toMatchObject({ created: 1, updated: 0, skipped: [{ line: 2 }, { line: 4 }] });
  expect(await listed()).toMatchObject([
    { name: 'Lantern', address: '1 U Street', cardsAt: 21, hours: { fri: FRIDAY_NIGHT } },
  ]);
});

test('the same file sent several times at once makes each room once', async () => {
  const reports = await Promise.all([1, 2, 3].map(() => ok(send([OURS, LANTERN]))));

  expect(reports.map(({ created, updated }) => [created, updated]).sort()).toEqual([
    [0, 1],
    [0, 1],
    [1, 0],
  ]);
  expect(await listed()).toHaveLength(1);
});

test('a room made by hand takes the new values and keeps its id and the rest', async () => {
  const place = { cityId: 'dc', lat: 38.9171, lng: -77.03 };
  const { id } = await world.room({ ...place, name: 'LANTERN', area: 'Shaw', cardsAt: 18 });
  await ok(send([OURS, LANTERN]));

  expect(await listed()).toMatchObject([
    { id, name: 'Lantern', area: 'Shaw', address: '1 U Street', lat: 38.917, cardsAt: 21 },
  ]);
  expect((await listed())[0].hours.fri).toEqual(FRIDAY_NIGHT);
});

test('blank cells and default hours never replace what is known', async () => {
  await ok(send([OURS, LANTERN]));
  const before = await listed();
  const report = await ok(
    send([OURS, 'Lantern,,38.917,-77.03,,'], { query: 'city=dc&defaultHours=24/7' }),
  );

  expect(report).toEqual({ created: 0, updated: 1, skipped: [] });
  expect(await listed()).toEqual(before);
});

test('a renamed room is followed by its source id, even when another takes its old name', async () => {
  await ok(send([OSM, 'node,1,38.917,-77.03,Lantern,24/7']));
  const [{ id }] = await listed();
  const report = await ok(
    send([OSM, 'node,2,38.917,-77.03,Lantern,24/7', 'node,1,38.92,-77.03,Beacon,24/7']),
  );

  expect(report).toEqual({ created: 1, updated: 1, skipped: [] });
  expect(await listed()).toMatchObject([{ id, name: 'Beacon' }, { name: 'Lantern' }]);
});

test("an import leaves other cities' rooms alone", async () => {
  await ok(send([OURS, LANTERN]));

  expect(await ok(send([OURS, LANTERN], { query: 'city=mia' }))).toMatchObject({ created: 1 });
  expect([(await listed('dc')).length, (await listed('mia')).length]).toEqual([1, 1]);
});

test('more rooms than one statement holds all go in', async () => {
  const rows = Array.from({ length: 2100 }, (_, n) => `Room ${n},,38.9,-77,24/7,`);

  expect(await ok(send([OURS, ...rows]))).toMatchObject({ created: 2100 });
  expect(await listed()).toHaveLength(2100);
});

test('a refused import names its cause and stores nothing', async () => {
  const file = [OURS, LANTERN];
  const refusals = [
    await send(file, { as: await world.person() }),
    await send(file, { type: 'text/plain' }),
    await send(file, { query: 'city=dc&defaultHours=late' }),
    await send(['name,hours', 'Lantern,24/7']),
    await send([...file, ' '.repeat(LIMITS.roomsFileBytes)]),
  ];

  expect(refusals.map(({ status, body }) => [status, body.error.code])).toEqual([
    [403, 'forbidden'],
    [415, 'unsupported_type'],
    [422, 'invalid'],
    [422, 'missing_columns'],
    [413, 'too_large'],
  ]);
  expect(await world.db.select().from(rooms)).toEqual([]);
});
