import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DAY, discoverScore, GENRES, HOUR, OWN_POST_LEAD, postReason, takeVaried } from '../src';
import { SEEDED } from './newYork';

const NOW = Date.parse('2027-01-09T01:00:00Z');
const tastes = {
  userId: 'viewer',
  followedPeople: new Set(['friend']),
  followedCrews: new Set(['followed']),
  vibes: new Set(),
  genres: new Set(['soca']),
};
const fans = (count) => new Set(Array.from({ length: count }, (_, index) => `fan ${index}`));
const anyPost = fc.record({
  authorId: fc.constantFrom('friend', 'stranger', 'passer-by'),
  roomId: fc.constantFrom(null, 'here', 'there'),
  partyId: fc.constant(null),
  crewId: fc.constantFrom(null, 'followed', 'other'),
  genres: fc.subarray(GENRES),
  isLive: fc.boolean(),
  createdAt: fc.integer({ min: NOW - 7 * DAY, max: NOW }),
  heartedBy: fc.nat(300).map(fans),
});
const score = (post, changes?) => discoverScore({ ...post, ...changes }, tastes, NOW);
const forAll = (...parts) => fc.assert(fc.property(...parts), SEEDED);

describe("Discover's score", () => {
  test.each([
    ['a followed crew', { crewId: 'followed' }, { crewId: 'other' }],
    ['a followed person', { authorId: 'friend' }, { authorId: 'stranger' }],
    ['a liked genre', { genres: ['house', 'soca'] }, { genres: ['house'] }],
  ])('rises with %s', (_, favoured, plain) => {
    forAll(anyPost, (post) => score(post, favoured) > score(post, plain));
  });

  test('halves with each day', () => {
    forAll(anyPost, (post) => {
      expect(score(post, { createdAt: post.createdAt - DAY })).toBeCloseTo(score(post) / 2, 9);
    });
  });

  test('rises with each heart, by less than with the one before', () => {
    forAll(anyPost, fc.nat(300), (post, count) => {
      const [a, b, c] = [0, 1, 2].map((more) => score(post, { heartedBy: fans(count + more) }));
      return b < c && c - b < b - a;
    });
  });

  test("ignores the author's heart and the viewer's", () => {
    forAll(anyPost, (post) => {
      const heartedBy = new Set([...post.heartedBy, post.authorId, 'viewer']);
      return score(post, { heartedBy }) === score(post);
    });
  });

  test("puts the viewer's own post first only while it is new", () => {
    forAll(anyPost, anyPost, fc.nat(OWN_POST_LEAD - 1), (own, other, age) => {
      expect(score(own, { authorId: 'viewer', createdAt: NOW - age })).toBeGreaterThan(
        score(other),
      );
      const settled = { ...own, createdAt: NOW - OWN_POST_LEAD - age };
      expect(score(settled, { authorId: 'viewer' })).toBe(score(settled, { authorId: 'stranger' }));
    });
  });
});

test('a reason says nothing of the day on which a post past four hours was made', () => {
  const reasonAt = (post, age) => postReason({ ...post, createdAt: NOW - age }, tastes, NOW);
  forAll(
    anyPost,
    fc.integer({ min: 4 * HOUR, max: 7 * DAY }),
    (post, age) => reasonAt(post, age) === reasonAt(post, 4 * HOUR),
  );
});

describe('variety', () => {
  const lists = fc.array(anyPost, { maxLength: 25 });
  const isRun = (posts) =>
    ['authorId', 'roomId'].some((key) =>
      posts.every((post) => post[key] && post[key] === posts[0][key]),
    );

  test('keeps every post, and allows three in a row only when nothing else is left', () => {
    forAll(lists, (ranked) => {
      const lane = takeVaried(ranked, Infinity, []);
      expect(lane.map((post) => ranked.indexOf(post)).sort((a, b) => a - b)).toEqual([
        ...ranked.keys(),
      ]);
      for (let at = 2; at < lane.length; at++) {
        const makesRun = (post) => isRun([lane[at - 2], lane[at - 1], post]);
        expect(makesRun(lane[at])).toBe(lane.slice(at).every(makesRun));
      }
    });
  });

  test('gives the same lane wherever a page ends', () => {
    forAll(lists, fc.nat(25), (ranked, size) => {
      const first = takeVaried(ranked, size, []);
      const rest = takeVaried(
        ranked.filter((post) => !first.includes(post)),
        Infinity,
        first,
      );
      expect([...first, ...rest]).toEqual(takeVaried(ranked, Infinity, []));
    });
  });
});
