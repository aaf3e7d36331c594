import { type Instant, toIso } from '@nightlife/core';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as an `Instant`. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: toIso,
  fromDriver: (value) => new Date(value).getTime(),
});

export const CASCADE = { onDelete: 'cascade' } as const;
export const SET_NULL = { onDelete: 'set null' } as const;
