import { type FeedQuery, type Instant, postReason, type Tastes } from '@nightlife/core';

import type { Json } from '../json';
import { type Card, cardJson } from '../posts/cards';

/** Who is looking, and when. */
export interface Visit {
  tastes: Tastes;
  now: Instant;
}

export interface LaneReader {
  page(query: FeedQuery, visit: Visit): Json | Promise<Json>;
}

export const itemJson = (type: 'post' | 'party' | 'room', json: string, reason: string): string =>
  `{"type":"${type}","${type}":${json},"reason":${JSON.stringify(reason)}}`;

export const postItemJson = (card: Card, { tastes, now }: Visit): string =>
  itemJson('post', cardJson(card, tastes.userId, now), postReason(card, tastes, now));

/** Adds fields to the JSON of a page. */
export const withFields = (page: string, fields: object): string =>
  `${page.slice(0, -1)},${JSON.stringify(fields).slice(1)}`;
