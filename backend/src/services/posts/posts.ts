import { DISCOVER_WINDOW, HOUR, type Instant, type PageQuery } from '@nightlife/core';
import { and, eq, gt } from 'drizzle-orm';

import { posts } from '../../models/tables';
import type { Accounts } from '../accounts/accounts';
import { EVERYTHING, type Scope, within } from '../bus';
import type { Context } from '../context';
import type { Json } from '../json';
import { groupBy, Mirror } from '../mirror';
import { notFound, type Refusal } from '../refusal';
import { type Card, cardJson, loadCards, newestFirst, past } from './cards';
import { PlaceCursors } from './cursors';

export const postIsGone = (): Refusal => notFound('This post is no longer here.');

/** Each topic whose rows a card repeats something of, and the card's field that names the row. */
const SOURCES = [
  ['post', 'id'],
  ['user', 'authorId'],
  ['room', 'roomId'],
  ['party', 'partyId'],
] as const;

/** Reads posts. The last week's are held in memory. */
export class Posts {
  private readonly mirror = new Mirror<Card>();
  /** Newest first. Some may have left the week within the hour. */
  readonly recent = this.mirror.derive((all) => all.sort(newestFirst));
  private readonly byCity = this.mirror.derive(() =>
    groupBy(this.recent(), ({ cityId }) => cityId),
  );
  private readonly cursors: PlaceCursors;

  constructor(
    private readonly context: Context,
    private readonly accounts: Accounts,
  ) {
    const { bus, clock, chores, secret } = context;
    this.cursors = new PlaceCursors(secret, 'a person’s posts');
    for (const [topic, field] of SOURCES) bus.follow(topic, (scope) => this.reload(field, scope));
    chores.every(HOUR, () => this.dropOld(clock.now()));
  }

  /** As `recent`. */
  recentIn(cityId: string): Card[] {
    return this.byCity().get(cityId) ?? [];
  }

  async show(id: string, viewerId: string): Promise<Json> {
    const { db, clock } = this.context;
    const card = this.mirror.get(id) ?? (await loadCards(db, eq(posts.id, id)))[0];
    if (!card) throw postIsGone();
    return cardJson(card, viewerId, clock.now());
  }

  async listBy(authorId: string, viewerId: string, { cursor, limit }: PageQuery): Promise<Json> {
    const { db, clock } = this.context;
    await this.accounts.require(authorId);
    const condition = and(eq(posts.authorId, authorId), past(this.cursors.open(cursor)));
    const found = await loadCards(db, condition, limit + 1);
    return this.cursors.pageOf(found, limit, (card) => cardJson(card, viewerId, clock.now()));
  }

  private async reload(field: (typeof SOURCES)[number][1], scope: Scope): Promise<void> {
    const { db, clock } = this.context;
    let stale = scope;
    if (scope !== EVERYTHING && field !== 'id') {
      const changed = new Set<string | null>(scope);
      stale = this.mirror.all().flatMap((card) => (changed.has(card[field]) ? card.id : []));
      if (stale.length === 0) return;
    }
    const isRecent = gt(posts.createdAt, clock.now() - DISCOVER_WINDOW);
    this.mirror.replace(stale, await loadCards(db, and(isRecent, within(scope, posts[field]))));
  }

  private dropOld(now: Instant): void {
    const old = this.mirror.all().filter(({ createdAt }) => now - createdAt >= DISCOVER_WINDOW);
    this.mirror.replace(
      old.map(({ id }) => id),
      [],
    );
  }
}
