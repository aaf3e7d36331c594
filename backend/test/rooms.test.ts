import { DAY, HOUR, MINUTE } from '@nightlife/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { fixAt } from './support/cast';
import { ok } from './support/client';
import { FRIDAY_EVENING, sharedWorld } from './support/world';

const world = sharedWorld();
beforeEach(() => world.clock.set(FRIDAY_EVENING));

const FRIDAY_NIGHTS = { fri: [{ open: '22:00', close: '04:00' }] };

const listed = async ({ id, cityId }) =>
  (await ok(world.nobody.get(`/rooms?city=${cityId}`))).items.find((room) => room.id === id);
const checkIn = (person, room, level, extra = {}, headers = {}) =>
  person.post('/checkins', { roomId: room.id, level, ...fixAt(room), ...extra }, headers);

describe('status', () => {
  test('time alone takes a room from closed to typical to closed', async () => {
    const typicalByHour = Array.from({ length: 168 }, (_, hour) => (hour === 5 * 24 + 22 ? 3 : 0));
    const room = await world.room({ hours: FRIDAY_NIGHTS, typicalByHour });
    expect(await listed(room)).toMatchObject({
      status: 'closed',
      level: null,
      opensAt: '2027-01-09T03:00:00.000Z',
    });
    world.clock.advance(2 * HOUR);
    expect(await listed(room)).toMatchObject({ status: 'typical', level: 3, opensAt: null });
    world.clock.advance(6 * HOUR);
    expect(await listed(room)).toMatchObject({ status: 'closed', opensAt: null });
  });

  test('check-ins at 4 and 2 read live at 3, for 90 minutes', async () => {
    const room = await world.room();
    world.clock.advance(20_000);
    await ok(checkIn(await world.person(), room, 4));
    await ok(checkIn(await world.person(), room, 2));

    world.clock.advance(90 * MINUTE - 1000);
    expect(await listed(room)).toMatchObject({ status: 'live', level: 3 });
    world.clock.advance(1000);
    expect(await listed(room)).toMatchObject({ status: 'typical', level: null });
  });

  test('a party can open its room, until it is cancelled', async () => {
    const room = await world.room({ hours: FRIDAY_NIGHTS });
    const party = await world.party({
      roomId: room.id,
      doorsAt: '2027-01-08T19:00:00-05:00',
      opensRoom: true,
    });
    expect((await listed(room)).status).toBe('typical');
    await ok(world.admin.patch(`/parties/${party.id}`, { status: 'cancelled' }));
    expect((await listed(room)).status).toBe('closed');
  });
});

describe('check-ins', () => {
  test.each([
    ['from outside the fence', {}, { lng: -73.952 }, /not inside/],
    ['with a rough fix', {}, { accuracyM: 151 }, /151 m/],
    ['with a mocked fix', {}, { mocked: true }, /simulated/],
    ['in a closed room', { hours: FRIDAY_NIGHTS }, {}, /closed/],
  ])('one %s is refused, saying why', async (_, roomFields, fix, why) => {
    const { status, body } = await checkIn(
      await world.person(),
      await world.room(roomFields),
      2,
      fix,
    );
    expect([status, body.error.code]).toEqual([422, 'not_inside']);
    expect(body.error.message).toMatch(why);
  });

  test('one person gets three in 90 minutes, even all at once', async () => {
    const [person, room] = [await world.person(), await world.room()];
    const answers = await Promise.all([1, 1, 1, 1].map((level) => checkIn(person, room, level)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 429]);
  });

  test('a retry does not count twice', async () => {
    const [person, room] = [await world.person(), await world.room()];
    await ok(checkIn(person, room, 0));
    await Promise.all(
      [4, 4].map((level) => ok(checkIn(person, room, level, {}, { 'idempotency-key': 'same' }))),
    );
    expect((await listed(room)).level).toBe(2);
  });

  test('a night counts once up to 06:00, and the third earns a nameplate', async () => {
    const [person, room] = [await world.person(), await world.room()];
    const goOut = async (later) => {
      world.clock.advance(later);
      await ok(checkIn(person, room, 2));
      return ok(person.get('/me'));
    };
    await goOut(0);
    expect((await goOut(10 * HOUR - MINUTE)).nightsOut).toBe(1);
    expect(await goOut(MINUTE)).toMatchObject({ nightsOut: 2, nameplate: null });
    expect(await goOut(DAY)).toMatchObject({ nightsOut: 3, nameplate: { name: 'Regular' } });
  });
});
