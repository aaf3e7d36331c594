import { distanceM, type Point, searchText } from '@nightlife/core';

export interface RoomIdentity extends Point {
  name: string;
  /** Its id in OpenStreetMap, such as `node/123`. */
  sourceId: string | null;
}

const SAME_PLACE_M = 50;
/** A little over 50 m of latitude. */
const CELL_DEGREES = 0.0005;
const AROUND = [-1, 0, 1];

/** "Joe's Café" is "JOES CAFE". A name that is all symbols stands as written. */
const nameKey = (name: string): string => searchText(name).replace(/\s/g, '') || name;

const bandOf = ({ lat }: Point): number => Math.floor(lat / CELL_DEGREES);

/** Cells span more degrees towards the poles, so that each stays at least 50 m wide. */
const columnOf = ({ lng }: Point, band: number): number =>
  Math.floor((lng * Math.cos((band * CELL_DEGREES * Math.PI) / 180)) / CELL_DEGREES);

/** Finds the rooms that are the same as another, at a cost that does not grow with their number. */
export class SameRoomIndex<Room extends RoomIdentity> {
  private readonly bySourceId = new Map<string, Room>();
  private readonly byNameAndCell = new Map<string, Room[]>();

  constructor(rooms: Iterable<Room> = []) {
    for (const room of rooms) this.add(room);
  }

  add(room: Room): void {
    if (room.sourceId) this.bySourceId.set(room.sourceId, room);
    const band = bandOf(room);
    const key = `${band} ${columnOf(room, band)} ${nameKey(room.name)}`;
    this.byNameAndCell.set(key, [...(this.byNameAndCell.get(key) ?? []), room]);
  }

  /** The room with this source id, else the nearest of this name within 50 m. */
  find(room: RoomIdentity): Room | undefined {
    return this.withSourceId(room) ?? this.namesakesNear(room)[0];
  }

  withSourceId({ sourceId }: RoomIdentity): Room | undefined {
    return sourceId ? this.bySourceId.get(sourceId) : undefined;
  }

  /** Nearest first. */
  namesakesNear(room: RoomIdentity): Room[] {
    const name = nameKey(room.name);
    return AROUND.map((step) => bandOf(room) + step)
      .flatMap((band) => AROUND.map((step) => `${band} ${columnOf(room, band) + step} ${name}`))
      .flatMap((key) => this.byNameAndCell.get(key) ?? [])
      .filter((other) => distanceM(room, other) <= SAME_PLACE_M)
      .sort((a, b) => distanceM(room, a) - distanceM(room, b));
  }
}
