import { DAY, HOUR, MINUTE, toIso } from '@nightlife/core';
import { feedPageSchema, spotlightSchema } from '@nightlife/core/schemas';
import { beforeEach, describe, expect, test } from 'vitest';

import { posts } from '../src/models/tables';
import { fixAt } from './support/cast';
import { ok } from './support/client';
import { follow, heart, post, readAll } from './support/posting';
import { FRIDAY_EVENING, sharedWorld } from './support/world';

const world = sharedWorld();
const inHours = (hours) => toIso(world.clock.now() + hours * HOUR);
const idOf = (item) => item[item.type].id;
const summary = (items) => items.map((item) => [idOf(item), item.reason]);
const lane = async (viewer, query) =>
  feedPageSchema.parse(await ok(viewer.get(`/feed?city=nyc&${query}`)));
const markInterest = (viewer, party) => ok(viewer.post('/interests', { partyId: party.id }));

/** More posts than are worth sending one by one. */
const addPosts = (author, count, fields = {}) =>
  world.services.bus.write(async (tx, announce) => {
    const row = {
      authorId: author.id,
      cityId: 'nyc',
      kind: 'text',
      createdAt: world.clock.now(),
      ...fields,
    };
    const rows = await tx.insert(posts).values(Array(count).fill(row)).returning();
    announce(
      'post',
      rows.map(({ id }) => id),
    );
    return rows;
  });

beforeEach(async () => {
  world.clock.set(FRIDAY_EVENING);
  await world.services.bus.write(async (tx, announce) => {
    await tx.delete(posts);
    announce('post', 'everything');
  });
});

describe('Discover', () => {
  test("ranks the city's week for the viewer, and says why", async () => {
    const [viewer, member, raver, stranger] = await Promise.all(
      [1, 2, 3, 4].map(() => world.person()),
    );
    const [crew, room] = [await world.crew(), await world.room()];
    await ok(world.admin.post(`/admin/crews/${crew.id}/members`, { userId: member.id }));
    await world.party({ roomId: room.id, doorsAt: inHours(-1), genres: ['gqom'] });
    await addPosts(stranger, 1, { createdAt: world.clock.now() - 7 * DAY });
    await addPosts(stranger, 1, { cityId: 'hou' });

    const [ofCrew, ofGenre] = [await post(member), await post(raver, fixAt(room))];
    const [hearted, own] = [await post(stranger), await post(viewer)];
    world.clock.advance(MINUTE);
    const plain = await post(stranger);
    await heart(raver, hearted);
    await lane(viewer, 'lane=discover');
    await follow(viewer, 'crew', crew);
    await markInterest(viewer, await world.party({ genres: ['gqom'] }));

    expect(summary((await lane(viewer, 'lane=discover')).items)).toEqual([
      [own.id, 'Your post'],
      [ofCrew.id, 'Crew you follow'],
      [ofGenre.id, 'You like Gqom'],
      [hearted.id, 'New'],
      [plain.id, 'New'],
    ]);
  });

  test('pages without a repeat, a gap or three of one author in a row, while hearts arrive', async () => {
    const [viewer, friend, other, fan] = await Promise.all([1, 2, 3, 4].map(() => world.person()));
    await follow(viewer, 'user', friend);
    const all = [...(await addPosts(friend, 6)), ...(await addPosts(other, 3))];
    const unhearted = all.toSorted((a, b) => a.id.localeCompare(b.id));

    const items = await readAll(viewer, '/feed?city=nyc&limit=2', () =>
      heart(fan, unhearted.shift()),
    );
    expect(items.map(idOf).sort()).toEqual(all.map(({ id }) => id).sort());
    expect(items.map((item) => (item.post.authorId === friend.id ? 'f' : 'o')).join('')).toBe(
      'ffoffoffo',
    );
  });

  test('ends at 200', async () => {
    await addPosts(world.admin, 210);
    const items = await readAll(world.admin, '/feed?city=nyc&limit=99');
    expect([items.length, new Set(items.map(idOf)).size]).toEqual([200, 200]);
  });
});

test('Live holds four hours of posts from rooms, newest first, and narrows to one room', async () => {
  const [author, here, there] = [await world.person(), await world.room(), await world.room()];
  const first = await post(author, fixAt(here));
  world.clock.advance(HOUR);
  const second = await post(author, fixAt(there));
  await post(author);
  const live = async (query = '') =>
    (await readAll(world.admin, `/feed?city=nyc&lane=live&limit=1${query}`)).map(idOf);

  expect(await live()).toEqual([second.id, first.id]);
  expect(await live(`&room=${here.id}`)).toEqual([first.id]);
  world.clock.advance(3 * HOUR);
  expect(await live()).toEqual([second.id]);
});

describe('Following', () => {
  test("holds posts of any city and age and each crew's next party, each once", async () => {
    const [viewer, friend, stranger] = await Promise.all([1, 2, 3].map(() => world.person()));
    const [crew, room] = [await world.crew(), await world.room()];
    await world.party({ crewId: crew.id, doorsAt: inHours(10), status: 'cancelled' });
    const next = await world.party({ crewId: crew.id, doorsAt: inHours(24) });
    await world.party({ crewId: crew.id, doorsAt: inHours(48) });
    await markInterest(viewer, await world.party({ roomId: room.id, doorsAt: inHours(-1) }));
    await follow(viewer, 'user', friend);
    await follow(viewer, 'crew', crew);

    const aged = async (author, days, fields?) =>
      (await addPosts(author, 1, { createdAt: world.clock.now() - days * DAY, ...fields }))[0];
    const fromVibes = await post(stranger, fixAt(room));
    const own = await aged(viewer, 1);
    const twice = await aged(friend, 2, { cityId: 'hou', crewId: crew.id });
    const older = await aged(stranger, 7, { crewId: crew.id });
    const oldest = await aged(friend, 40);
    await Promise.all([aged(stranger, 1), aged(stranger, 9)]);
    const read = () => readAll(viewer, '/feed?city=nyc&lane=following&limit=2');

    expect(summary(await read())).toEqual([
      [fromVibes.id, 'Live from a party in your vibes'],
      [next.id, 'Next from Test Crew'],
      [own.id, 'Your post'],
      [twice.id, 'Someone you follow'],
      [older.id, 'Crew you follow'],
      [oldest.id, 'Someone you follow'],
    ]);
    world.clock.advance(4 * HOUR);
    expect((await read()).map(idOf)).not.toContain(fromVibes.id);
  });

  test('when empty, suggests a crew until the city has none left', async () => {
    const [viewer, crew] = [await world.person(), await world.crew({ cityId: 'la' })];
    const read = () => ok(viewer.get('/feed?city=la&lane=following'));
    expect(await read()).toMatchObject({ items: [], suggestion: { crew } });
    await follow(viewer, 'crew', crew);
    expect(await read()).toEqual({ items: [], nextCursor: null, suggestion: null });
  });
});

describe('the spotlight', () => {
  const spotlight = async (viewer, city) =>
    spotlightSchema.parse(await ok(viewer.get(`/spotlight?city=${city}`)));

  test("ranks tonight's parties ahead of rooms that are merely open", async () => {
    const [viewer, crew] = [await world.person(), await world.crew()];
    const roomId = (await world.room({ cityId: 'dc', hours: {} })).id;
    const party = (hours, fields?) => world.party({ roomId, doorsAt: inHours(hours), ...fields });
    const [later, sooner, followed] = [
      await party(3),
      await party(1),
      await party(4, { crewId: crew.id }),
    ];
    await Promise.all([party(-7), party(24), party(1, { status: 'cancelled' })]);
    const [open, packed] = [await world.room({ cityId: 'dc' }), await world.room({ cityId: 'dc' })];
    const opening = await world.room({
      cityId: 'dc',
      hours: { fri: [{ open: '22:00', close: '04:00' }] },
    });
    await ok(viewer.post('/checkins', { roomId: packed.id, level: 3, ...fixAt(packed) }));
    await follow(viewer, 'crew', crew);

    const { items, ...night } = await spotlight(viewer, 'dc');
    expect(night).toMatchObject({ night: '2027-01-08', isTonight: true });
    expect(summary(items)).toEqual([
      [followed.id, 'Crew you follow'],
      [packed.id, 'Live: Packed'],
      [sooner.id, 'Doors at 9 PM'],
      [later.id, 'Doors at 11 PM'],
      [open.id, 'Open now'],
      [opening.id, 'Opens at 10 PM'],
    ]);
  });

  test('shows the next night when tonight has nothing, and a party just past 06:00 once it is near', async () => {
    const viewer = await world.person();
    expect(await spotlight(viewer, 'mia')).toMatchObject({ items: [], night: null });
    const roomId = (await world.room({ cityId: 'mia', hours: {} })).id;
    const sunrise = await world.party({ roomId, doorsAt: '2027-01-09T06:30:00-05:00' });
    await world.party({ roomId, doorsAt: inHours(48) });

    const items = [{ party: { id: sunrise.id } }];
    expect(await spotlight(viewer, 'mia')).toMatchObject({
      items,
      night: '2027-01-09',
      isTonight: false,
    });
    world.clock.set('2027-01-09T05:00:00-05:00');
    expect(await spotlight(viewer, 'mia')).toMatchObject({ items, isTonight: true });
  });
});
