import type { Genre, Level, WeeklyHours } from '@nightlife/core';
import { PARTY_STATUSES } from '@nightlife/core/schemas';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, SET_NULL } from './columns';

export const cities = pgTable('cities', {
  id: text().primaryKey(),
  name: text().notNull(),
  timezone: text().notNull(),
  colour: text().notNull(),
  centerLat: doublePrecision().notNull(),
  centerLng: doublePrecision().notNull(),
  postingOpen: boolean().notNull().default(false),
  position: integer().notNull().generatedByDefaultAsIdentity(),
});

export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    name: text().notNull(),
    area: text(),
    address: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    geofenceM: integer().notNull().default(75),
    hours: jsonb().$type<WeeklyHours>().notNull(),
    cardsAt: smallint().$type<18 | 21>(),
    typicalByHour: smallint().array().$type<Level[]>(),
    /** The room's id in the file that it was imported from, such as `node/123`. */
    sourceId: text(),
  },
  (room) => [index().on(room.cityId)],
);

export const crews = pgTable('crews', {
  id: uuid().primaryKey().defaultRandom(),
  cityId: text()
    .notNull()
    .references(() => cities.id),
  name: text().notNull(),
  /** A name in the media store, as are `flyer`, `photo` and `media`. */
  logo: text(),
  bio: text().notNull().default(''),
});

export const djs = pgTable('djs', {
  id: uuid().primaryKey().defaultRandom(),
  cityId: text()
    .notNull()
    .references(() => cities.id),
  name: text().notNull(),
});

export const collections = pgTable('collections', {
  id: uuid().primaryKey().defaultRandom(),
  title: text().notNull(),
  startsAt: instant().notNull(),
  endsAt: instant().notNull(),
  cityIds: text().array().notNull(),
});

export const partyStatus = pgEnum('party_status', PARTY_STATUSES);

export const parties = pgTable(
  'parties',
  {
    id: uuid().primaryKey().defaultRandom(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    crewId: uuid()
      .notNull()
      .references(() => crews.id),
    title: text().notNull(),
    flyer: text(),
    flyerThumbhash: text(),
    doorsAt: instant().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    coverText: text().notNull(),
    ticketUrl: text(),
    doorAge: smallint().$type<18 | 21>().notNull(),
    genres: text().array().$type<Genre[]>().notNull(),
    djIds: uuid().array().notNull().default([]),
    isDayParty: boolean().notNull().default(false),
    isBrunch: boolean().notNull().default(false),
    opensRoom: boolean().notNull().default(false),
    collectionId: uuid().references(() => collections.id, SET_NULL),
    status: partyStatus().notNull().default('scheduled'),
    createdAt: instant().notNull(),
    /** A deleted party keeps its row, because its cancel notices still name it. */
    deletedAt: instant(),
  },
  (party) => [index().on(party.endsAt), index().on(party.crewId, party.doorsAt)],
);

export type RoomRow = typeof rooms.$inferSelect;
export type CrewRow = typeof crews.$inferSelect;
export type PartyRow = typeof parties.$inferSelect;
