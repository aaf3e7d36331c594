import { beforeEach, describe, expect, test } from 'vitest';

import { ok } from './support/client';
import { FRIDAY_EVENING, sharedWorld } from './support/world';

const world = sharedWorld();
beforeEach(() => world.clock.set(FRIDAY_EVENING));

const titles = async (query) =>
  (await ok(world.nobody.get(`/parties?${query}`))).items.map(({ title }) => title);

describe('listing', () => {
  test('nights, ranges, hours, genres and words filter together', async () => {
    const { id: roomId } = await world.room({ cityId: 'dc' });
    const dj = await ok(world.admin.post('/djs', { cityId: 'dc', name: 'RÜFÜS' }));
    const add = (title, doorsAt, endsAt, fields = {}) =>
      world.party({
        roomId,
        title,
        doorsAt: `2027-01-${doorsAt}:00-05:00`,
        endsAt: `2027-01-${endsAt}:00-05:00`,
        ...fields,
      });
    await add('Early', '08T21:00', '09T00:00');
    await add('Late', '09T00:30', '09T05:00', { genres: ['r&b'], djIds: [dj.id] });
    await add('Jouvert', '09T05:00', '09T11:00');
    await add('Monday', '11T22:00', '12T02:00');

    expect(await titles('city=dc&range=tonight')).toEqual(['Early', 'Late', 'Jouvert']);
    expect(await titles('city=dc&night=2027-01-09')).toEqual(['Jouvert']);
    expect(await titles('city=dc&range=next-week')).toEqual(['Monday']);
    expect(await titles('city=dc&range=tonight&hour=1')).toEqual(['Late']);
    expect(await titles('city=dc&range=this-month&genre=soca&hour=23')).toEqual([
      'Early',
      'Monday',
    ]);
    expect(await titles('city=dc&q=rufus')).toEqual(['Late']);
    expect(await titles('city=dc&q=rnb')).toEqual(['Late']);

    world.clock.set('2027-01-09T01:00:00-05:00');
    expect(await titles('city=dc&range=tonight')).toEqual(['Late', 'Jouvert']);
  });

  test('pages hold each party once, even when doors tie', async () => {
    const { id: roomId } = await world.room({ cityId: 'mia' });
    const made = await Promise.all(Array.from({ length: 5 }, () => world.party({ roomId })));

    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(world.nobody.get(`/parties?city=mia&limit=2&cursor=${cursor}`));
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(seen.sort()).toEqual(made.map(({ id }) => id).sort());
  });

  test.each([
    ['city=paris', 'city'],
    ['city=nyc&night=2027-02-30', 'night'],
    ['city=nyc&limit=101', 'limit'],
    ['city=nyc&cursor=x', 'cursor'],
  ])('%s is refused, naming %s', async (query, field) => {
    const { status, body } = await world.nobody.get(`/parties?${query}`);
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });
});

describe('editing', () => {
  test("a crew member edits that crew's parties and no other's", async () => {
    const [theirs, other, member] = [
      await world.party(),
      await world.party(),
      await world.person(),
    ];
    expect((await member.patch(`/parties/${theirs.id}`, { title: 'Mine' })).status).toBe(403);

    await ok(world.admin.post(`/admin/crews/${theirs.crewId}/members`, { email: member.email }));

    expect((await ok(member.patch(`/parties/${theirs.id}`, { title: 'Mine' }))).title).toBe('Mine');
    expect((await member.patch(`/parties/${theirs.id}`, { crewId: other.crewId })).status).toBe(
      403,
    );
    expect((await member.patch(`/parties/${other.id}`, { crewId: theirs.crewId })).status).toBe(
      403,
    );
    expect((await member.delete(`/parties/${other.id}`)).status).toBe(403);
    expect((await member.post('/parties', await world.partyFields())).status).toBe(403);
  });

  test.each([
    { endsAt: '2027-01-08T22:00:00-05:00' },
    { doorsAt: '2027-01-09T05:00:00-05:00' },
    { ticketUrl: 'http://tickets.example.com' },
    { ticketUrl: 'javascript:alert(1)' },
    { genres: [] },
    { doorAge: 19 },
    { roomId: '00000000-0000-4000-8000-000000000000' },
    { djIds: ['00000000-0000-4000-8000-000000000000'] },
  ])('%j is refused by its field, and changes nothing', async (changes) => {
    const party = await world.party();
    const { status, body } = await world.admin.patch(`/parties/${party.id}`, changes);
    expect([status, Object.keys(body.error.fields)]).toEqual([422, Object.keys(changes)]);
    expect(await ok(world.nobody.get(`/parties/${party.id}`))).toEqual(party);
  });

  test('a cancelled party stays visible without tickets, and gets them back', async () => {
    const { id, ticketUrl } = await world.party({
      title: 'Called off',
      ticketUrl: 'https://tickets.example.com/1',
    });
    expect(await ok(world.admin.patch(`/parties/${id}`, { status: 'cancelled' }))).toMatchObject({
      ticketUrl: null,
    });
    expect(await titles('city=nyc&q=called')).toEqual(['Called off']);
    expect(await ok(world.admin.patch(`/parties/${id}`, { status: 'scheduled' }))).toMatchObject({
      ticketUrl,
    });
  });

  test('a deleted party is no longer listed, and a past one still opens', async () => {
    const [deleted, past] = [
      await world.party({ title: 'Gone' }),
      await world.party({ doorsAt: '2027-01-01T22:00:00Z' }),
    ];
    await ok(world.admin.delete(`/parties/${deleted.id}`));

    const { status, body } = await world.nobody.get(`/parties/${deleted.id}`);
    expect([status, body.error.message]).toEqual([404, 'This party is no longer listed']);
    expect(await titles('city=nyc&q=gone')).toEqual([]);
    expect((await world.nobody.get(`/parties/${past.id}`)).status).toBe(200);
  });
});
