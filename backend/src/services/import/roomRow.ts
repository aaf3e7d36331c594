import { type NewRoom, type Point, readHoursNotation, type WeeklyHours } from '@nightlife/core';
import { newRoomSchema } from '@nightlife/core/schemas';

import type { TableRow } from './table';

export interface RoomRow {
  line: number;
  /** Like `node/123`, for a row from OpenStreetMap. */
  sourceId: string | null;
  usesDefaultHours: boolean;
  room: NewRoom;
}

interface Fault {
  reason: string;
}

/** No exponents: a spreadsheet that writes 3.89E+01 has rounded the place away. */
const DEGREES = /^[+-]?\d+(?:\.\d+)?$/;
const DOOR_AGE = /^(18|21)(?:[.,]0+)? ?\+?$/;
const SOURCE_ID = /^(?:node|way|relation)\/\d{1,20}$/;

const joinPresent = (parts: string[], separator: string): string =>
  parts.filter(Boolean).join(separator);

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').normalize();

function degrees(text: string, limit: number): number | null {
  const number = text.replace(',', '.').replace('−', '-');
  return DEGREES.test(number) && Math.abs(Number(number)) <= limit ? Number(number) : null;
}

function placeOf({ cell }: TableRow): Point | Fault {
  const [lat, lng] = [degrees(cell('lat'), 90), degrees(cell('lng'), 180)];
  // 0, 0 is open sea, and what geocoders write when they find nothing.
  if (!cell('lat') || !cell('lng') || (lat === 0 && lng === 0)) {
    return { reason: 'It has no place: lat and lng are both needed.' };
  }
  if (lat === null) return { reason: 'Its lat is not a decimal from -90 to 90.' };
  if (lng === null) return { reason: 'Its lng is not a decimal from -180 to 180.' };
  return { lat, lng };
}

/** A town or a postcode without a street is no address. */
function addressOf({ cell }: TableRow): string | null {
  const lines = cell('address')
    ? cell('address').split('\n')
    : cell('street') && [
        joinPresent([cell('houseNumber'), cell('street')], ' '),
        cell('town'),
        joinPresent([cell('state'), cell('postcode')], ' '),
      ];
  if (!lines) return null;
  const parts = lines.map((line) => oneLine(line).trim().replace(/,$/, ''));
  return joinPresent(parts, ', ') || null;
}

function sourceIdOf({ cell }: TableRow): string | null {
  const id = cell('osmId').replace(/[.,]0+$/, '');
  const spellings = [id, `${cell('osmType')}/${id}`].map((text) => text.toLowerCase());
  return spellings.find((text) => SOURCE_ID.test(text)) ?? null;
}

/** The default stands in for hours that cannot be read, but never on a day said to be closed. */
function hoursOf(
  { cell }: TableRow,
  defaultHours: WeeklyHours,
): { hours: WeeklyHours; usesDefaultHours: boolean } | Fault {
  const reading = readHoursNotation(cell('hours'));
  if ('hours' in reading) return { hours: reading.hours, usesDefaultHours: false };

  const hours = { ...defaultHours };
  for (const day of reading.daysOff) delete hours[day];
  return Object.keys(hours).length > 0
    ? { hours, usesDefaultHours: true }
    : { reason: reading.reason };
}

export function readRoomRow(
  row: TableRow,
  cityId: string,
  defaultHours: WeeklyHours,
): RoomRow | Fault {
  if (row.overflows) {
    return { reason: 'It has more values than columns. Put quotes around any that hold a comma.' };
  }
  if (!row.cell('name')) return { reason: 'It has no name.' };
  const place = placeOf(row);
  if ('reason' in place) return place;
  const opening = hoursOf(row, defaultHours);
  if ('reason' in opening) return opening;

  const age = DOOR_AGE.exec(row.cell('cardsAt'));
  const { data: room, error } = newRoomSchema.safeParse({
    cityId,
    name: oneLine(row.cell('name')),
    address: addressOf(row),
    ...place,
    hours: opening.hours,
    cardsAt: age ? Number(age[1]) : null,
  });
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    return { reason: faults.join(' ') };
  }
  const { usesDefaultHours } = opening;
  return { line: row.line, sourceId: sourceIdOf(row), usesDefaultHours, room };
}
