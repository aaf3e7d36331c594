import { isFresh } from '../posts/visibility';
import type { Instant } from '../time/instant';
import { heartsFromOthers, type RankedPost } from './score';
import { CREW_REASON, followsCrew, genreReason, type Tastes } from './tastes';

const POPULAR_FROM_HEARTS = 5;

export const isLiveNow = (post: RankedPost, now: Instant): boolean =>
  post.isLive && isFresh(post.createdAt, now);

/** Why a post is in the viewer's Following lane; nothing for one that is not. */
export function followingReason(
  post: RankedPost,
  tastes: Tastes,
  now: Instant,
): string | undefined {
  if (post.authorId === tastes.userId) return 'Your post';
  if (tastes.followedPeople.has(post.authorId)) return 'Someone you follow';
  if (followsCrew(tastes, post.crewId)) return CREW_REASON;
  if (post.partyId && tastes.vibes.has(post.partyId) && isLiveNow(post, now)) {
    return 'Live from a party in your vibes';
  }
  return undefined;
}

/** Why a post is in a lane. Past four hours, no reason tells one day from another. */
export function postReason(post: RankedPost, tastes: Tastes, now: Instant): string {
  const personal = followingReason(post, tastes, now) ?? genreReason(tastes, post.genres);
  if (personal) return personal;
  if (isLiveNow(post, now)) return 'Live now';
  if (heartsFromOthers(post, tastes.userId) >= POPULAR_FROM_HEARTS) return 'Popular this week';
  return isFresh(post.createdAt, now) ? 'New' : 'From this week';
}
