import type { NewRoom } from '@nightlife/core';

import { only } from '../../models/database';
import { type RoomRow, rooms } from '../../models/tables';
import { within } from '../bus';
import type { Context } from '../context';
import { groupBy, Mirror } from '../mirror';
import type { Cities } from './cities';

/** Rooms as they are stored. `RoomBoard` adds how each reads right now. */
export class Rooms {
  readonly mirror = new Mirror<RoomRow>();
  private readonly byCity = this.mirror.derive((all) =>
    groupBy(
      all.sort((a, b) => a.name.localeCompare(b.name, 'en')),
      (room) => room.cityId,
    ),
  );

  constructor(
    private readonly context: Context,
    private readonly cities: Cities,
  ) {
    const { db, bus } = context;
    this.mirror.follow(bus, 'room', (scope) =>
      db.select().from(rooms).where(within(scope, rooms.id)),
    );
  }

  /** By name. */
  inCity(cityId: string): RoomRow[] {
    return this.byCity().get(cityId) ?? [];
  }

  create(room: NewRoom): Promise<string> {
    this.cities.require(room.cityId, 'cityId');
    return this.context.bus.write(async (tx, announce) => {
      const { id } = only(await tx.insert(rooms).values(room).returning());
      announce('room', id);
      return id;
    });
  }
}
