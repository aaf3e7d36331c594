import { type Confirmation, DAY, HOUR, type Notice, type Page } from '@nightlife/core';
import { and, eq, inArray, lt, ne, or } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { holds, interests, type NoticeRow, notices, parties, sessions } from '../../models/tables';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { loadUndelivered, recordDeliveries } from './deliveries';

type Slot = Pick<NoticeRow, 'partyId' | 'doorsAt' | 'dueAt'>;

const KEPT_AFTER_DOORS = 30 * DAY;

const toSlot = ({ partyId, doorsAt, at }: Confirmation['held'][number]): Slot => ({
  partyId,
  doorsAt: Date.parse(doorsAt),
  dueAt: Date.parse(at),
});

/** What devices fetch to show, and their word on what they hold and have shown. */
export class Notices {
  constructor(private readonly context: Context) {
    const { db, clock, chores } = context;
    chores.every(HOUR, () =>
      db.delete(notices).where(lt(notices.doorsAt, clock.now() - KEPT_AFTER_DOORS)),
    );
  }

  /** Devices plan reminders from the vibes, so these are only changes and cancellations. */
  async list(userId: string): Promise<Page<Notice>> {
    const { db, clock } = this.context;
    const isNews = and(eq(notices.userId, userId), ne(notices.kind, 'reminder'));
    const items = (await loadUndelivered(db, isNews, clock.now())).map(
      ({ id, kind, partyId, title, body }) => ({
        id,
        kind: kind as Notice['kind'],
        partyId,
        title,
        body,
      }),
    );
    return { items, nextCursor: null };
  }

  confirm({ sessionId, user }: Caller, confirmation: Confirmation): Promise<void> {
    const now = this.context.clock.now();
    const held = confirmation.held.map(toSlot);
    const shown = confirmation.shownReminders.map(toSlot);
    const userId = user.id;

    return this.context.bus.write(async (tx, announce) => {
      const [session] = await tx
        .select()
        .from(sessions)
        .where(eq(sessions.id, sessionId))
        .for('no key update');
      if (!session) return;
      const doors = await doorsOfMarked(tx, userId, [...held, ...shown]);

      await tx.delete(holds).where(eq(holds.sessionId, sessionId));
      const newHolds = held
        .filter(({ partyId }) => doors.has(partyId))
        .map((slot) => ({ ...slot, sessionId, confirmedAt: now }));
      if (newHolds.length > 0) await tx.insert(holds).values(newHolds).onConflictDoNothing();

      // A device may have shown a reminder that was never scheduled here.
      const reminders = shown
        .filter(({ partyId, doorsAt }) => doors.get(partyId) === doorsAt)
        .map((slot) => ({ ...slot, userId, kind: 'reminder' as const }));
      if (reminders.length > 0) await tx.insert(notices).values(reminders).onConflictDoNothing();

      const wasShown = or(
        inArray(notices.id, confirmation.shownNoticeIds),
        ...shown.map(({ partyId, doorsAt }) =>
          and(
            eq(notices.kind, 'reminder'),
            eq(notices.partyId, partyId),
            eq(notices.doorsAt, doorsAt),
          ),
        ),
      );
      const recorded = await recordDeliveries(tx, and(eq(notices.userId, userId), wasShown), {
        channel: 'device',
        deliveredAt: now,
      });
      // Devices confirm whenever their vibes change, so a repeat must not announce again.
      if (recorded > 0) announce('vibes', userId);
    });
  }
}

/** The present doors time of each of these parties that the person has ever marked. */
async function doorsOfMarked(tx: Db, userId: string, slots: Slot[]): Promise<Map<string, number>> {
  const partyIds = slots.map(({ partyId }) => partyId);
  const marked = await tx
    .select({ id: parties.id, doorsAt: parties.doorsAt })
    .from(interests)
    .innerJoin(parties, eq(parties.id, interests.partyId))
    .where(and(eq(interests.userId, userId), inArray(interests.partyId, partyIds)));
  return new Map(marked.map(({ id, doorsAt }) => [id, doorsAt]));
}
