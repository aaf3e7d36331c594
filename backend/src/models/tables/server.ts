import { pgTable, text } from 'drizzle-orm/pg-core';

/** Keys that every instance shares, made at the first start. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});
