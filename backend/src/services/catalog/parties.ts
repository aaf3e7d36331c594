import {
  HOUR,
  type Instant,
  isListed,
  nightOf,
  nightsIn,
  type PartiesQuery,
  type Party,
  searchMatcher,
} from '@nightlife/core';
import { and, arrayOverlaps, eq, gt, inArray, type SQL } from 'drizzle-orm';

import { parties } from '../../models/tables';
import { EVERYTHING, type Topic, within } from '../bus';
import type { Context } from '../context';
import { type Json, pageJson } from '../json';
import { groupBy, Mirror } from '../mirror';
import { invalid, notFound, type Refusal } from '../refusal';
import type { Cities } from './cities';
import { type Listing, loadListings } from './listing';

export const noLongerListed = (): Refusal => notFound('This party is no longer listed');

const CURSOR = /^[\d-]{10}T[\d:.]{12}Z_[\da-f-]{36}$/;

/** The listings that repeat something from another table, by the topic that announces it. */
const DEPENDANTS: [Topic, (ids: string[]) => SQL][] = [
  ['party.interest', (ids) => inArray(parties.id, ids)],
  ['city', (ids) => inArray(parties.cityId, ids)],
  ['room', (ids) => inArray(parties.roomId, ids)],
  ['crew', (ids) => inArray(parties.crewId, ids)],
  ['dj', (ids) => arrayOverlaps(parties.djIds, ids)],
];

/** Reads parties. Those that have not ended are held in memory. */
export class Parties {
  readonly mirror = new Mirror<Listing>();
  readonly inOrder = this.mirror.derive((all) =>
    all.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1)),
  );
  private readonly byCity = this.mirror.derive(() =>
    groupBy(this.inOrder(), ({ party }) => party.cityId),
  );
  private readonly byRoom = this.mirror.derive(() =>
    groupBy(this.inOrder(), ({ party }) => party.roomId),
  );

  constructor(
    private readonly context: Context,
    private readonly cities: Cities,
  ) {
    const { db, bus, clock, chores } = context;
    const loadCurrent = (condition: SQL | undefined): Promise<Listing[]> =>
      loadListings(db, and(gt(parties.endsAt, clock.now()), condition));

    this.mirror.follow(bus, 'party', (scope) => loadCurrent(within(scope, parties.id)));
    for (const [topic, condition] of DEPENDANTS) {
      bus.follow(topic, async (scope) => {
        // Whoever announces everything of these announces every party too.
        if (scope !== EVERYTHING) this.mirror.replace([], await loadCurrent(condition(scope)));
      });
    }
    chores.every(HOUR, () => this.dropEnded(clock.now()));
  }

  /** In the order in which they open. Some may have ended within the hour. */
  inCity(cityId: string): Listing[] {
    return this.byCity().get(cityId) ?? [];
  }

  /** As `inCity`. */
  inRoom(roomId: string): Listing[] {
    return this.byRoom().get(roomId) ?? [];
  }

  /** Any party that was not deleted, past ones included. */
  async require(id: string): Promise<Party> {
    const listing =
      this.mirror.get(id) ?? (await loadListings(this.context.db, eq(parties.id, id)))[0];
    if (!listing) throw noLongerListed();
    return listing.party;
  }

  list({ city, range, night, hour, genre, q, cursor, limit }: PartiesQuery): Json {
    if (cursor && !CURSOR.test(cursor))
      throw invalid({ cursor: 'This is not a cursor of this list.' });

    const { timezone } = this.cities.require(city);
    const now = this.context.clock.now();
    const tonight = nightOf(now, timezone);
    const nights = range
      ? nightsIn(range, tonight)
      : { first: night ?? tonight, last: night ?? '9999-12-31' };
    const filter = { nights, hour, timezone, now };
    const matchesQuery = q ? searchMatcher(q) : () => true;

    const found = this.inCity(city).filter(
      (listing) =>
        (!cursor || listing.sortKey > cursor) &&
        (!genre || listing.party.genres.includes(genre)) &&
        matchesQuery(listing.searchText) &&
        isListed(listing, filter),
    );
    const page = found.slice(0, limit);
    return pageJson(
      page.map(({ json }) => json),
      found.length > limit ? page.at(-1)?.sortKey : null,
    );
  }

  private dropEnded(now: Instant): void {
    const ended = this.mirror.all().filter(({ run }) => run.end <= now);
    this.mirror.replace(
      ended.map(({ id }) => id),
      [],
    );
  }
}
