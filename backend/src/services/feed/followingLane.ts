import { DISCOVER_WINDOW, type FeedQuery, followingReason, isStillOn } from '@nightlife/core';
import { and, inArray, lte, or } from 'drizzle-orm';

import { posts } from '../../models/tables';
import type { Crews } from '../catalog/crews';
import type { Listing } from '../catalog/listing';
import type { Parties } from '../catalog/parties';
import type { Context } from '../context';
import { type Json, pageJson } from '../json';
import { type Card, comesPast, loadCards, past, type Place, placeOf } from '../posts/cards';
import { SealedCursors } from '../posts/cursors';
import type { Posts } from '../posts/posts';
import { itemJson, type LaneReader, postItemJson, type Visit, withFields } from './items';
import { suggestCrew } from './suggestion';

/** The last post served, and the sort key of the last party. */
interface Bookmark {
  post?: Place;
  party?: string;
}

/** The second card of every three is a party, while there are both kinds. */
const isPartySlot = (index: number): boolean => index % 3 === 1;

export class FollowingLane implements LaneReader {
  private readonly cursors: SealedCursors<Bookmark>;

  constructor(
    private readonly context: Context,
    private readonly posts: Posts,
    private readonly parties: Parties,
    private readonly crews: Crews,
  ) {
    this.cursors = new SealedCursors(context.secret, 'following');
  }

  async page({ city, cursor, limit }: FeedQuery, visit: Visit): Promise<Json> {
    const bookmark = this.cursors.open(cursor) ?? {};
    const cards = await this.cardsPast(bookmark.post, limit + 1, visit);
    const listings = this.nextParties(visit).filter(
      ({ sortKey }) => sortKey > (bookmark.party ?? ''),
    );

    const items: string[] = [];
    while (items.length < limit) {
      const listing =
        isPartySlot(items.length) || cards.length === 0 ? listings.shift() : undefined;
      if (listing) {
        const when = listing.run.start <= visit.now ? 'On now' : 'Next';
        items.push(itemJson('party', listing.json, `${when} from ${listing.party.crew.name}`));
        bookmark.party = listing.sortKey;
        continue;
      }
      const card = cards.shift();
      if (!card) break;
      items.push(postItemJson(card, visit));
      bookmark.post = placeOf(card);
    }

    const hasMore = cards.length + listings.length > 0;
    const page = pageJson(items, hasMore ? this.cursors.seal(bookmark) : null);
    if (cursor || items.length > 0) return page;
    const crews = this.crews.mirror.all().filter(({ cityId }) => cityId === city);
    const suggestion = suggestCrew(crews, this.parties.inCity(city), visit);
    return withFields(page, { suggestion });
  }

  /** The week's come from memory, and older ones from the database once those run out. */
  private async cardsPast(
    place: Place | undefined,
    count: number,
    { tastes, now }: Visit,
  ): Promise<Card[]> {
    const weekAgo = now - DISCOVER_WINDOW;
    const recent = this.posts
      .recent()
      .filter(
        (card) =>
          card.createdAt > weekAgo && comesPast(card, place) && followingReason(card, tastes, now),
      );
    if (recent.length >= count) return recent.slice(0, count);

    const isFollowed = or(
      inArray(posts.authorId, [tastes.userId, ...tastes.followedPeople]),
      inArray(posts.crewId, [...tastes.followedCrews]),
    );
    const isOlder = and(lte(posts.createdAt, weekAgo), past(place), isFollowed);
    return [...recent, ...(await loadCards(this.context.db, isOlder, count - recent.length))];
  }

  /** Each followed crew's next party, soonest first. */
  private nextParties({ tastes, now }: Visit): Listing[] {
    const unlisted = new Set(tastes.followedCrews);
    return this.parties
      .inOrder()
      .filter((listing) => isStillOn(listing, now) && unlisted.delete(listing.party.crewId));
  }
}
