import { describe, expect, test } from 'vitest';

import { crews } from '../src/models/tables';
import { readSettings } from '../src/settings';
import { fixAt } from './support/cast';
import { client, ok } from './support/client';
import { onPostgres, POSTGRES_URL } from './support/postgres';
import { sharedWorld, startWorld } from './support/world';

const world = sharedWorld();

describe('settings', () => {
  const production = {
    DATABASE_URL: 'postgres://127.0.0.1/nightlife',
    PUBLIC_URL: 'https://nightlife.example/',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'hello@nightlife.example',
  };

  test.each(Object.keys(production))('production names a missing %s', (name) => {
    expect(() => readSettings('serve', { ...production, [name]: '' })).toThrow(
      `${name} is required`,
    );
  });

  test('the public address is https unless it is loopback', () => {
    const withUrl = (PUBLIC_URL) => readSettings('serve', { ...production, PUBLIC_URL });
    expect(() => withUrl('http://nightlife.example')).toThrow('PUBLIC_URL must be https');
    expect(withUrl('http://127.0.0.1:4000/').publicUrl).toBe('http://127.0.0.1:4000');
  });

  test('local mode never touches a real database or mail server', () => {
    expect(readSettings('local', production)).toMatchObject({
      database: { directory: expect.any(String) },
      smtp: null,
      host: '127.0.0.1',
    });
  });
});

describe('the API', () => {
  test('production starts with the five cities, and posting open in New York', async () => {
    const { items } = await ok(world.nobody.get('/cities'));
    expect(items.map(({ id, postingOpen }) => [id, postingOpen])).toEqual([
      ['nyc', true],
      ['hou', false],
      ['la', false],
      ['dc', false],
      ['mia', false],
    ]);
  });

  test('it describes its own routes', async () => {
    const { paths } = await ok(world.nobody.get('/openapi.json'));
    expect(
      paths['/parties'].post.requestBody.content['application/json'].schema.required,
    ).toContain('doorsAt');
  });

  test('every kind of refusal has one shape', async () => {
    const json = { 'content-type': 'application/json' };
    const answers = [
      await world.nobody.get('/nowhere'),
      await world.nobody.get('/me'),
      await world.nobody.get('/parties/%zz'),
      await (await world.person()).post('/admin/crews', {}),
      await world.nobody.post('/auth/verify', '{', json),
      await world.nobody.post('/auth/verify', { email: 'x'.repeat(300_000) }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 401, 400, 403, 400, 413]);
    for (const { body } of answers)
      expect(body).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
  });

  test('rate limits count by account, not by address', async ({ onTestFinished }) => {
    const strict = await startWorld({ env: { RATE_LIMIT_SCALE: '0.025' } });
    onTestFinished(() => strict.close());
    const [busy, calm] = [await strict.person(), await strict.person()];

    const answers = await Promise.all(Array.from({ length: 40 }, () => busy.get('/me')));

    expect(answers.find(({ status }) => status === 429).body.error.code).toBe('rate_limited');
    expect((await calm.get('/me')).status).toBe(200);
  });

  test('a write that rolls back announces nothing', async () => {
    const heard = [];
    const { bus } = world.services;
    bus.follow('crew', (ids) => void heard.push(...ids));

    const failing = bus.write(async (tx, announce) => {
      const [{ id }] = await tx.insert(crews).values({ cityId: 'nyc', name: 'Never' }).returning();
      announce('crew', id);
      throw new Error('rolled back');
    });

    await expect(failing).rejects.toThrow('rolled back');
    const { id } = await world.crew();
    expect(heard).toEqual([id]);
  });
});

describe.skipIf(!POSTGRES_URL)('two instances on one PostgreSQL', () => {
  test('a party, a check-in and a sign-out on one hold on the other', async () => {
    const [person, room] = [await world.person(), await world.room()];
    const there = client((await world.addInstance()).url, person.token);
    await ok(there.get('/me'));

    await world.party({ title: 'Shared' });
    await expect
      .poll(async () => (await there.get('/parties?city=nyc&q=shared')).body.items)
      .toHaveLength(1);
    await ok(person.post('/checkins', { roomId: room.id, level: 4, ...fixAt(room) }));
    await expect.poll(async () => (await there.get(`/rooms/${room.id}`)).body.level).toBe(4);
    await ok(person.post('/auth/sign-out'));
    await expect.poll(async () => (await there.get('/me')).status).toBe(401);
  });

  test('an instance that lost its connection catches up', async () => {
    const room = await world.room();
    await onPostgres(
      `update rooms set name = 'Renamed unheard' where id = '${room.id}';
       select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
      world.postgres.url,
    );
    await expect
      .poll(async () => (await world.nobody.get(`/rooms/${room.id}`)).body.name, {
        timeout: 10_000,
      })
      .toBe('Renamed unheard');
  });
});
