import { type FeedQuery, isLiveNow } from '@nightlife/core';

import type { Context } from '../context';
import type { Json } from '../json';
import { comesPast } from '../posts/cards';
import { PlaceCursors } from '../posts/cursors';
import type { Posts } from '../posts/posts';
import { type LaneReader, postItemJson, type Visit } from './items';

export class LiveLane implements LaneReader {
  private readonly cursors: PlaceCursors;

  constructor(
    { secret }: Context,
    private readonly posts: Posts,
  ) {
    this.cursors = new PlaceCursors(secret, 'live');
  }

  page({ city, room, cursor, limit }: FeedQuery, visit: Visit): Json {
    const place = this.cursors.open(cursor);
    const found = this.posts
      .recentIn(city)
      .filter(
        (card) =>
          isLiveNow(card, visit.now) && (!room || card.roomId === room) && comesPast(card, place),
      );
    return this.cursors.pageOf(found, limit, (card) => postItemJson(card, visit));
  }
}
