import { type Instant, MAIL_GRACE, reminderTime, toIso } from '@nightlife/core';
import { and, eq, gt, inArray, isNull, ne, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { interests, notices, parties, type PartyRow, users } from '../../models/tables';

type NewNotice = Omit<typeof notices.$inferInsert, 'mailAt'>;

/** Keeps a statement well under PostgreSQL's limit on parameters. */
const NOTICES_PER_INSERT = 1000;

const isInterested = eq(interests.interested, true);

const isOn = (party: PartyRow): boolean => party.status !== 'cancelled' && party.deletedAt === null;

/** Brings the reminders of the selected interests in line with their marks and parties. */
export async function scheduleReminders(
  tx: Db,
  which: SQL | undefined,
  now: Instant,
): Promise<void> {
  const selected = tx
    .select({ userId: interests.userId, partyId: interests.partyId })
    .from(interests)
    .where(which);
  await tx
    .update(notices)
    .set({ mailAt: null })
    .where(
      and(
        eq(notices.kind, 'reminder'),
        sql`(${notices.userId}, ${notices.partyId}) in ${selected}`,
      ),
    );

  const marks = await tx
    .select({
      mark: interests,
      doorsAt: parties.doorsAt,
      status: parties.status,
      reminderLeadMin: users.reminderLeadMin,
    })
    .from(interests)
    .innerJoin(parties, eq(parties.id, interests.partyId))
    .innerJoin(users, eq(users.id, interests.userId))
    .where(and(which, isNull(parties.deletedAt), gt(parties.doorsAt, now)));

  const reminders = marks.flatMap(({ mark, doorsAt, status, reminderLeadMin }): NewNotice[] => {
    const dueAt = reminderTime({ doorsAt: toIso(doorsAt), status }, mark, { reminderLeadMin });
    const { userId, partyId } = mark;
    return dueAt === null ? [] : [{ userId, partyId, kind: 'reminder', doorsAt, dueAt }];
  });
  await saveNotices(tx, reminders, now);
}

/** Moves the reminders that follow a person's own lead time, once that has been changed. */
export async function retimeForLead(tx: Db, userId: string, now: Instant): Promise<void> {
  const ahead = tx.select({ id: parties.id }).from(parties).where(gt(parties.doorsAt, now));
  const following = and(
    eq(interests.userId, userId),
    isInterested,
    isNull(interests.leadMin),
    inArray(interests.partyId, ahead),
  );
  await lockInterests(tx, following);
  await tx.update(interests).set({ retimedAt: now }).where(following);
  await scheduleReminders(tx, following, now);
}

/** Writes what an edit owes the people interested in a party, and resolves to their ids. */
export async function noticePartyEdit(
  tx: Db,
  before: PartyRow,
  after: PartyRow,
  now: Instant,
): Promise<string[]> {
  const { id: partyId, doorsAt } = after;
  const inParty = and(eq(interests.partyId, partyId), isInterested);
  const userIds = await lockInterests(tx, inParty);

  const isRetimed = doorsAt !== before.doorsAt;
  const isMoved = isRetimed || after.roomId !== before.roomId;
  if (isMoved) {
    await tx
      .update(interests)
      .set({ markedDoorsAt: before.doorsAt, markedRoomId: before.roomId })
      .where(and(inParty, isNull(interests.markedDoorsAt)));
  }
  if (isRetimed) await tx.update(interests).set({ retimedAt: now }).where(inParty);

  const isSwitched = isOn(before) !== isOn(after);
  if (isRetimed || isSwitched) await scheduleReminders(tx, inParty, now);

  const isNews = isSwitched || (isMoved && isOn(after));
  if (isNews && after.endsAt > now) {
    const kind = isOn(after) ? 'change' : 'cancel';
    await withdrawNews(tx, partyId);
    await saveNotices(
      tx,
      userIds.map((userId) => ({ userId, partyId, kind, doorsAt, dueAt: now })),
      now,
    );
  }
  return userIds;
}

/** Drops a party's change and cancel notices, for one person or for everybody. */
export async function withdrawNews(tx: Db, partyId: string, userId?: string): Promise<void> {
  const whose = userId ? eq(notices.userId, userId) : undefined;
  await tx
    .delete(notices)
    .where(and(eq(notices.partyId, partyId), ne(notices.kind, 'reminder'), whose));
}

/** Always in one order, so that party edits and lead-time changes cannot deadlock. */
async function lockInterests(tx: Db, which: SQL | undefined): Promise<string[]> {
  const locked = await tx
    .select({ userId: interests.userId })
    .from(interests)
    .where(which)
    .orderBy(interests.userId, interests.partyId)
    .for('update');
  return locked.map(({ userId }) => userId);
}

/** A reminder that exists keeps its row, and so its deliveries. */
async function saveNotices(tx: Db, all: NewNotice[], now: Instant): Promise<void> {
  const rows = all.map((notice) => ({
    ...notice,
    mailAt: Math.max(notice.dueAt, now) + MAIL_GRACE,
  }));
  for (let start = 0; start < rows.length; start += NOTICES_PER_INSERT) {
    await tx
      .insert(notices)
      .values(rows.slice(start, start + NOTICES_PER_INSERT))
      .onConflictDoUpdate({
        target: [notices.userId, notices.partyId, notices.kind, notices.doorsAt],
        set: { dueAt: sql`excluded.due_at`, mailAt: sql`excluded.mail_at` },
      });
  }
}
