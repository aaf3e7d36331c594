import { type Instant, isFresh, type Post, type RankedPost, toIso } from '@nightlife/core';
import { and, desc, eq, isNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { comments, hearts, parties, posts, rooms, users } from '../../models/tables';
import { mediaUrl } from '../media';

/** A post, with what ranking needs and its JSON written once, short of the viewer's own heart. */
export interface Card extends RankedPost {
  cityId: string;
  datedJson: string;
  undatedJson: string;
}

/** A place in a list that runs newest first. */
export type Place = Pick<Card, 'createdAt' | 'id'>;

export const placeOf = ({ createdAt, id }: Place): Place => ({ createdAt, id });

export const newestFirst = (a: Place, b: Place): number =>
  b.createdAt - a.createdAt || Number(b.id > a.id) - Number(b.id < a.id);

export const comesPast = (card: Card, place: Place | undefined): boolean =>
  !place || newestFirst(place, card) < 0;

/** `comesPast`, as a condition on rows. */
export const past = (place: Place | undefined): SQL | undefined =>
  place &&
  or(
    lt(posts.createdAt, place.createdAt),
    and(eq(posts.createdAt, place.createdAt), lt(posts.id, place.id)),
  );

/** Every post leaves the server through here, so this is where the four-hour rule is kept. */
export function cardJson(card: Card, viewerId: string, now: Instant): string {
  const isDated = card.authorId === viewerId || isFresh(card.createdAt, now);
  return `${isDated ? card.datedJson : card.undatedJson},"hearted":${card.heartedBy.has(viewerId)}}`;
}

const unclosed = (post: Omit<Post, 'hearted'>): string => JSON.stringify(post).slice(0, -1);

/** Newest first. */
export async function loadCards(
  db: Db,
  condition: SQL | undefined,
  limit?: number,
): Promise<Card[]> {
  const query = db
    .select({
      row: posts,
      author: { id: users.id, displayName: users.displayName, photo: users.photo },
      room: { id: rooms.id, name: rooms.name },
      party: { id: parties.id, title: parties.title },
      hearters: sql<string[]>`array(
        select ${hearts.userId}::text from ${hearts} where ${hearts.postId} = ${posts.id})`,
      commentCount: db.$count(comments, eq(comments.postId, posts.id)),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(rooms, eq(rooms.id, posts.roomId))
    .leftJoin(parties, and(eq(parties.id, posts.partyId), isNull(parties.deletedAt)))
    .where(and(eq(posts.status, 'active'), condition))
    .orderBy(desc(posts.createdAt), desc(posts.id));
  const rows = await (limit === undefined ? query : query.limit(limit));

  return rows.map(({ row, author, room, party, hearters, commentCount }) => {
    const { id, authorId, cityId, roomId, isLive, partyId, crewId, genres, createdAt } = row;
    const shared = { id, authorId, cityId, roomId, isLive };
    const shown = {
      ...shared,
      author: {
        id: authorId,
        displayName: author.displayName ?? '',
        photoUrl: mediaUrl(author.photo),
      },
      room,
      kind: row.kind,
      mediaUrl: mediaUrl(row.media),
      width: row.width,
      height: row.height,
      thumbhash: row.thumbhash,
      durationS: row.durationS,
      caption: row.caption,
      heartCount: hearters.length,
      commentCount,
    };
    return {
      ...shared,
      partyId,
      crewId,
      genres,
      createdAt,
      heartedBy: new Set(hearters),
      datedJson: unclosed({ ...shown, createdAt: toIso(createdAt), party }),
      undatedJson: unclosed({ ...shown, createdAt: null, party: null }),
    };
  });
}
