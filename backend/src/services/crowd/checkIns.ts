import {
  CROWD_REPORT_LIFE,
  fixFault,
  MAX_CHECK_INS_PER_REPORT_LIFE,
  MINUTE,
  type NewCheckIn,
  type Room,
  roomsHolding,
} from '@nightlife/core';
import { and, eq, gt } from 'drizzle-orm';

import { lockUntilCommit } from '../../models/database';
import { checkIns } from '../../models/tables';
import { recordNightOut } from '../accounts/nightsOut';
import type { Cities } from '../catalog/cities';
import type { Context } from '../context';
import { Refusal, tooMany } from '../refusal';
import type { RoomBoard } from './roomBoard';

export class CheckIns {
  constructor(
    private readonly context: Context,
    private readonly cities: Cities,
    private readonly board: RoomBoard,
  ) {}

  /** Resolves to the room as it reads afterwards. The coordinates are never stored. */
  async add(userId: string, checkIn: NewCheckIn, idempotencyKey?: string): Promise<Room> {
    const room = this.board.require(checkIn.roomId);

    await this.context.bus.write(async (tx, announce) => {
      await tx.execute(lockUntilCommit(`check-ins of ${userId}`));
      const countTheirs = (...conditions: Parameters<typeof and>): Promise<number> =>
        tx.$count(checkIns, and(eq(checkIns.userId, userId), ...conditions));
      if (idempotencyKey && (await countTheirs(eq(checkIns.idempotencyKey, idempotencyKey))))
        return;

      requireInside(room, checkIn);
      const now = this.context.clock.now();
      const recent = await countTheirs(
        eq(checkIns.roomId, room.id),
        gt(checkIns.createdAt, now - CROWD_REPORT_LIFE),
      );
      if (recent >= MAX_CHECK_INS_PER_REPORT_LIFE) {
        throw tooMany(
          `You can check in to a room ${MAX_CHECK_INS_PER_REPORT_LIFE} times in ${CROWD_REPORT_LIFE / MINUTE} minutes.`,
        );
      }

      await tx
        .insert(checkIns)
        .values({ userId, roomId: room.id, level: checkIn.level, idempotencyKey, createdAt: now });
      await recordNightOut(tx, announce, {
        userId,
        city: this.cities.require(room.cityId),
        at: now,
      });
      announce('crowd', room.id);
    });
    return this.board.require(room.id);
  }
}

function requireInside(room: Room, fix: NewCheckIn): void {
  const refuse = (message: string): Refusal => new Refusal(422, 'not_inside', message);
  if (room.status === 'closed') throw refuse(`${room.name} is closed.`);
  if (roomsHolding(fix, [room]).length === 0)
    throw refuse(fixFault(fix) ?? `You are not inside ${room.name}.`);
}
