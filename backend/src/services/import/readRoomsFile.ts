import { readHoursNotation, type RoomImportReport, type WeeklyHours } from '@nightlife/core';

import { invalid } from '../refusal';
import type { Field } from './columns';
import { readRoomRow, type RoomRow } from './roomRow';
import { type RoomIdentity, SameRoomIndex } from './sameRoom';
import { readTable } from './table';

export interface RoomsFile {
  rooms: RoomRow[];
  skipped: RoomImportReport['skipped'];
}

export interface RoomsFileOptions {
  cityId: string;
  /** In OpenStreetMap's notation, for rows whose own hours are missing or unreadable. */
  defaultHours?: string;
}

export const identityOf = ({ room: { name, lat, lng }, sourceId }: RoomRow): RoomIdentity => ({
  name,
  lat,
  lng,
  sourceId,
});

function readDefaultHours(notation: string): WeeklyHours {
  const reading = readHoursNotation(notation);
  if ('reason' in reading) throw invalid({ defaultHours: reading.reason });
  return reading.hours;
}

/** Reads a CSV of rooms, ours or OpenStreetMap's. Every row is either a room or skipped. */
export function readRoomsFile(bytes: Buffer, options: RoomsFileOptions): RoomsFile {
  const notation = options.defaultHours?.trim();
  const defaultHours = notation ? readDefaultHours(notation) : {};
  const required: Field[] = notation ? ['name', 'lat', 'lng'] : ['name', 'lat', 'lng', 'hours'];

  const file: RoomsFile = { rooms: [], skipped: [] };
  const seen = new SameRoomIndex<RoomIdentity & { line: number }>();
  for (const row of readTable(bytes, required)) {
    const { line } = row;
    const read = readRoomRow(row, options.cityId, defaultHours);
    if ('reason' in read) {
      file.skipped.push({ line, reason: read.reason });
      continue;
    }
    const earlier = seen.find(identityOf(read));
    if (earlier) {
      file.skipped.push({ line, reason: `It repeats the room on line ${earlier.line}.` });
    } else {
      seen.add({ ...identityOf(read), line });
      file.rooms.push(read);
    }
  }
  return file;
}
