import type { Genre } from '../parties/genres';
import { DAY, type Instant, MINUTE } from '../time/instant';
import { followsCrew, likedGenre, type Tastes } from './tastes';

export interface RankedPost {
  id: string;
  authorId: string;
  roomId: string | null;
  partyId: string | null;
  crewId: string | null;
  genres: readonly Genre[];
  isLive: boolean;
  createdAt: Instant;
  heartedBy: ReadonlySet<string>;
}

const APPEAL = {
  anyPost: 1,
  followedCrew: 3,
  followedPerson: 3,
  likedGenre: 2,
  heartsDoubled: 0.4,
};
const HALF_LIFE = DAY;

/** For this long, a post heads its author's own lane, so that they see it arrive. */
export const OWN_POST_LEAD = 15 * MINUTE;
const LEADING_APPEAL = 1000;

/** Neither the author nor the viewer can lift a post with a heart of their own. */
export function heartsFromOthers({ heartedBy, authorId }: RankedPost, viewerId: string): number {
  const own = Number(heartedBy.has(authorId));
  return heartedBy.size - own - Number(viewerId !== authorId && heartedBy.has(viewerId));
}

/** A post's place in Discover: its appeal to the viewer, halved for each day of its age. */
export function discoverScore(post: RankedPost, tastes: Tastes, now: Instant): number {
  const age = Math.max(0, now - post.createdAt);
  const appeal =
    post.authorId === tastes.userId && age < OWN_POST_LEAD
      ? LEADING_APPEAL
      : APPEAL.anyPost +
        (followsCrew(tastes, post.crewId) ? APPEAL.followedCrew : 0) +
        (tastes.followedPeople.has(post.authorId) ? APPEAL.followedPerson : 0) +
        (likedGenre(tastes, post.genres) ? APPEAL.likedGenre : 0) +
        APPEAL.heartsDoubled * Math.log2(1 + heartsFromOthers(post, tastes.userId));
  return appeal * 2 ** (-age / HALF_LIFE);
}

/** Highest first. Equal scores keep the order in which they came. */
export const bestFirst = <Item>(items: readonly Item[], score: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
