import { type City, type Instant, meetsNameplateRule, nightOf } from '@nightlife/core';
import { and, eq, isNull } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { nameplates, nightsOut, userNameplates, users } from '../../models/tables';
import type { Announce } from '../bus';

/** Counts the night for someone who checked in or posted live, and awards what that earns. */
export async function recordNightOut(
  tx: Db,
  announce: Announce,
  { userId, city, at }: { userId: string; city: City; at: Instant },
): Promise<void> {
  const added = await tx
    .insert(nightsOut)
    .values({ userId, cityId: city.id, nightDate: nightOf(at, city.timezone) })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return;
  announce('user', userId);

  const nights = await tx.select().from(nightsOut).where(eq(nightsOut.userId, userId));
  const plates = await tx.select().from(nameplates).orderBy(nameplates.position);
  const earned = plates.filter(({ rule }) => meetsNameplateRule(rule, nights));
  if (!earned[0]) return;

  await tx
    .insert(userNameplates)
    .values(earned.map(({ id }) => ({ userId, nameplateId: id, earnedAt: at })))
    .onConflictDoNothing();
  await tx
    .update(users)
    .set({ wornNameplateId: earned[0].id })
    .where(and(eq(users.id, userId), isNull(users.wornNameplateId)));
}
