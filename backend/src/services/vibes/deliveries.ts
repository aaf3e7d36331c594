import {
  doorsTime,
  type Instant,
  type NoticeWords,
  reminderWords,
  shortDate,
  toIso,
  wallClock,
} from '@nightlife/core';
import { and, eq, gt, ne, notExists, or, type SQL } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { cities, deliveries, type NoticeRow, notices, parties, rooms } from '../../models/tables';

export type WordedNotice = NoticeRow & NoticeWords;

/** The selected notices that have not reached their person and still matter, oldest first. */
export async function loadUndelivered(
  db: Db,
  which: SQL | undefined,
  now: Instant,
): Promise<WordedNotice[]> {
  const rows = await db
    .select({
      notice: notices,
      title: parties.title,
      timezone: cities.timezone,
      room: { name: rooms.name },
    })
    .from(notices)
    .innerJoin(parties, eq(parties.id, notices.partyId))
    .innerJoin(cities, eq(cities.id, parties.cityId))
    .innerJoin(rooms, eq(rooms.id, parties.roomId))
    .where(
      and(
        which,
        gt(parties.endsAt, now),
        or(ne(notices.kind, 'reminder'), gt(notices.doorsAt, now)),
        notExists(db.select().from(deliveries).where(eq(deliveries.noticeId, notices.id))),
      ),
    )
    .orderBy(notices.dueAt, notices.id);

  return rows.map(({ notice, ...details }) => {
    const party = { ...details, doorsAt: toIso(notice.doorsAt) };
    const date = shortDate(wallClock(notice.doorsAt, party.timezone).date);
    const words = {
      reminder: reminderWords(party),
      change: {
        title: `Changed: ${party.title}`,
        body: `Now ${date}, doors at ${doorsTime(party)}, ${party.room.name}.`,
      },
      cancel: {
        title: `Cancelled: ${party.title}`,
        body: `The party on ${date} at ${party.room.name} is off.`,
      },
    };
    return { ...notice, ...words[notice.kind] };
  });
}

/** Marks the selected notices as delivered. One that was withdrawn meanwhile is passed over. */
export async function recordDeliveries(
  tx: Db,
  which: SQL | undefined,
  delivery: Omit<typeof deliveries.$inferInsert, 'noticeId'>,
): Promise<number> {
  const found = await tx
    .select({ noticeId: notices.id })
    .from(notices)
    .where(which)
    .for('key share');
  if (found.length === 0) return 0;
  const recorded = await tx
    .insert(deliveries)
    .values(found.map(({ noticeId }) => ({ noticeId, ...delivery })))
    .onConflictDoNothing()
    .returning();
  return recorded.length;
}
