import {
  bestFirst,
  DISCOVER_WINDOW,
  discoverScore,
  type FeedQuery,
  takeVaried,
} from '@nightlife/core';

import type { Context } from '../context';
import { type Json, pageJson } from '../json';
import type { Card } from '../posts/cards';
import { SealedCursors } from '../posts/cursors';
import type { Posts } from '../posts/posts';
import { type LaneReader, postItemJson, type Visit } from './items';

const MOST_SERVED = 200;

/** The last 40 random bits of the id: enough to tell posts apart, and short enough for a URL. */
const markOf = ({ id }: Card): string => id.slice(-10);

/** Scores move between pages, so the cursor lists what was served and each page ranks the rest. */
export class DiscoverLane implements LaneReader {
  private readonly cursors: SealedCursors<string[]>;

  constructor(
    { secret }: Context,
    private readonly posts: Posts,
  ) {
    this.cursors = new SealedCursors(secret, 'discover');
  }

  page({ city, cursor, limit }: FeedQuery, visit: Visit): Json {
    const { tastes, now } = visit;
    const served = this.cursors.open(cursor) ?? [];
    const isServed = new Set(served);
    const cards = this.posts.recentIn(city);
    const waiting = cards.filter(
      (card) => now - card.createdAt < DISCOVER_WINDOW && !isServed.has(markOf(card)),
    );

    const page = takeVaried(
      bestFirst(waiting, (card) => discoverScore(card, tastes, now)),
      Math.min(limit, MOST_SERVED - served.length),
      served.slice(-2).flatMap((mark) => cards.find((card) => markOf(card) === mark) ?? []),
    );
    const servedNow = [...served, ...page.map(markOf)];
    const hasMore = page.length < waiting.length && servedNow.length < MOST_SERVED;
    return pageJson(
      page.map((card) => postItemJson(card, visit)),
      hasMore ? this.cursors.seal(servedNow) : null,
    );
  }
}
