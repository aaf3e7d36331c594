import { DAY, MINUTE } from '@nightlife/core';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { sessions, signInCodes, users } from '../src/models/tables';
import { client, form, ok } from './support/client';
import { FRIDAY_EVENING, sharedWorld } from './support/world';

const world = sharedWorld();
beforeEach(() => world.clock.set(FRIDAY_EVENING));

async function codeFor(email) {
  await ok(world.nobody.post('/auth/email-code', { email }));
  return world.smtp.codeFor(email);
}
const verify = (email, code, birthDate = '1990-01-01') =>
  world.nobody.post('/auth/verify', { email, code, birthDate });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

describe('email codes', () => {
  test('a code works once, whatever the case and spaces of the address', async () => {
    await ok(world.nobody.post('/auth/email-code', { email: '  Once@Test.Example ' }));
    const code = world.smtp.codeFor('once@test.example');

    const tries = await Promise.all([
      verify('ONCE@test.example', code),
      verify('once@test.example', code),
    ]);

    expect(tries.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(tries.find(({ status }) => status === 200).body.user).toMatchObject({
      email: 'once@test.example',
      onboarded: false,
    });
  });

  test('a code lasts ten minutes', async () => {
    const code = await codeFor('late@test.example');
    world.clock.advance(10 * MINUTE);
    expect((await verify('late@test.example', code)).body.error.code).toBe('wrong_code');
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const email = `tries${tries}@test.example`;
    const code = await codeFor(email);
    await Promise.all(Array.from({ length: tries }, () => verify(email, otherThan(code))));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('wrong tries are capped by the day, across codes', async () => {
    const email = 'guessed@test.example';
    for (let round = 0; round < 4; round++) {
      const code = await codeFor(email);
      for (let guess = 0; guess < 5; guess++) await verify(email, otherThan(code));
    }
    expect((await verify(email, await codeFor(email))).status).toBe(429);

    world.clock.advance(DAY);
    expect((await verify(email, await codeFor(email))).status).toBe(200);
  });

  test('known and unknown addresses get the same answers', async () => {
    const answers = async (email) => [
      (await world.nobody.post('/auth/email-code', { email })).body,
      (
        await world.nobody.post('/auth/verify', {
          email,
          code: otherThan(world.smtp.codeFor(email)),
        })
      ).body,
    ];
    expect(await answers('stranger@test.example')).toEqual(
      await answers((await world.person()).email),
    );
  });
});

describe('age', () => {
  test('a 17-year-old is refused, and nothing about them is kept', async () => {
    const counts = async () => [await world.db.$count(users), await world.db.$count(signInCodes)];
    const before = await counts();

    const { status, body } = await verify(
      'young@test.example',
      await codeFor('young@test.example'),
      '2010-01-08',
    );

    expect([status, body.error.code]).toEqual([422, 'underage']);
    expect(await counts()).toEqual(before);
  });

  test("a birthday comes by New York's date, not by UTC's", async () => {
    const email = 'birthday@test.example';
    expect((await verify(email, await codeFor(email), '2009-01-09')).body.error.code).toBe(
      'underage',
    );
    expect((await verify(email, await codeFor(email), '2009-01-08')).status).toBe(200);
  });

  test('a new account is asked for a birth date, and its code still works', async () => {
    const email = 'undated@test.example';
    const code = await codeFor(email);
    expect((await world.nobody.post('/auth/verify', { email, code })).body.error.code).toBe(
      'birth_date_required',
    );
    expect((await verify(email, code, '2001-02-30')).body.error.fields).toHaveProperty('birthDate');
    expect((await verify(email, code)).status).toBe(200);
  });
});

describe('sessions', () => {
  test('the token is not in the database', async () => {
    const { token } = await world.person();
    const stored = await world.db.select().from(sessions);
    expect(stored).not.toHaveLength(0);
    expect(JSON.stringify(stored)).not.toContain(token);
  });

  test('signing out ends that device alone', async () => {
    const phone = await world.person();
    const laptop = await world.person({ email: phone.email });
    await ok(phone.post('/auth/sign-out'));
    expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([401, 200]);
  });

  test('a token lasts while it is used, and lapses when it is not', async () => {
    const person = await world.person();
    for (let month = 0; month < 4; month++) {
      world.clock.advance(30 * DAY);
      await ok(person.get('/me'));
    }
    world.clock.advance(61 * DAY);
    expect((await person.get('/me')).status).toBe(401);
  });
});

describe('the account', () => {
  test('a name and a home city complete onboarding', async () => {
    const { token } = await ok(verify('new@test.example', await codeFor('new@test.example')));
    const api = client(world.url, token);
    expect((await ok(api.patch('/me', { displayName: 'Né' }))).onboarded).toBe(false);
    const me = await ok(api.patch('/me', { homeCity: 'mia' }));
    expect(me).toMatchObject({ onboarded: true, reminderLeadMin: 60, nightsOut: 0, role: 'user' });
    expect(me).not.toHaveProperty('birthDate');
  });

  test.each([
    { displayName: 'x' },
    { displayName: 'a\u0000b' },
    { homeCity: 'paris' },
    { reminderLeadMin: 4 },
    { reminderLeadMin: 1441 },
  ])('%j is refused by its field', async (changes) => {
    const { status, body } = await (await world.person()).patch('/me', changes);
    expect([status, Object.keys(body.error.fields)]).toEqual([422, Object.keys(changes)]);
  });

  test('nobody can make themselves an admin', async () => {
    expect((await ok((await world.person()).patch('/me', { role: 'admin' }))).role).toBe('user');
  });

  test('a photo is served privately and undated, and goes when it is replaced', async () => {
    const person = await world.person();
    const picture = await sharp({
      create: { width: 900, height: 900, channels: 3, background: 'teal' },
    })
      .png()
      .toBuffer();
    const { photoUrl } = await ok(person.put('/me/photo', form({}, picture)));

    const { body, headers } = await world.nobody.get(`${photoUrl}?w=100`);
    expect((await sharp(body).metadata()).width).toBe(240);
    expect(headers.get('cache-control')).toMatch(/^private/);
    expect([headers.get('etag'), headers.get('last-modified')]).toEqual([null, null]);

    await ok(person.put('/me/photo', form({}, picture)));
    expect((await world.nobody.get(photoUrl)).status).toBe(404);
  });
});
