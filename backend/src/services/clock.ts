import type { Instant } from '@nightlife/core';

/** The server's only source of the time. The database's clock is never read. */
export interface Clock {
  now(): Instant;
}

export const processClock: Clock = { now: () => Date.now() };
