import { DELIVERY_CHANNELS, NOTICE_KINDS } from '@nightlife/core/schemas';
import { boolean, index, integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { parties } from './catalog';
import { CASCADE, instant } from './columns';
import { users } from './people';

/** A row outlives "not interested", so that an older choice arriving late cannot undo it. */
export const interests = pgTable(
  'interests',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    partyId: uuid()
      .notNull()
      .references(() => parties.id, CASCADE),
    interested: boolean().notNull(),
    chosenAt: instant().notNull(),
    markedAt: instant().notNull(),
    leadMin: integer(),
    retimedAt: instant(),
  },
  (interest) => [
    primaryKey({ columns: [interest.userId, interest.partyId] }),
    index().on(interest.partyId),
  ],
);

export const noticeKind = pgEnum('notice_kind', NOTICE_KINDS);
export const deliveryChannel = pgEnum('delivery_channel', DELIVERY_CHANNELS);

export const notices = pgTable('notices', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .notNull()
    .references(() => users.id, CASCADE),
  partyId: uuid()
    .notNull()
    .references(() => parties.id, CASCADE),
  kind: noticeKind().notNull(),
  doorsAt: instant().notNull(),
  dueAt: instant().notNull(),
});

export const deliveries = pgTable('deliveries', {
  noticeId: uuid()
    .notNull()
    .references(() => notices.id, CASCADE),
  channel: deliveryChannel().notNull(),
  deliveredAt: instant().notNull(),
});
