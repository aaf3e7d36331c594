import { bestFirst, type Crew, type FeedPage, genreReason, isStillOn } from '@nightlife/core';

import type { Listing } from '../catalog/listing';
import { groupBy } from '../mirror';
import type { Visit } from './items';

/** A crew to follow: one that plays the viewer's genres, else the one with most coming up. */
export function suggestCrew(
  crews: Crew[],
  listings: Listing[],
  { tastes, now }: Visit,
): FeedPage['suggestion'] {
  const upcoming = groupBy(
    listings.filter((listing) => isStillOn(listing, now)),
    ({ party }) => party.crewId,
  );
  const partiesOf = ({ id }: Crew): Listing[] => upcoming.get(id) ?? [];
  const busiest = bestFirst(
    crews.filter(({ id }) => !tastes.followedCrews.has(id)),
    (crew) => partiesOf(crew).length,
  );

  for (const crew of busiest) {
    const reason = genreReason(
      tastes,
      partiesOf(crew).flatMap(({ party }) => party.genres),
    );
    if (reason) return { crew, reason };
  }
  const [crew] = busiest;
  if (!crew) return null;
  const [next] = partiesOf(crew);
  return { crew, reason: next ? `Behind ${next.party.title}` : 'A crew in this city' };
}
