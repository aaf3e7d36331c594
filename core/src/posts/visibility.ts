import { DAY, HOUR, type Instant } from '../time/instant';

export const LANES = ['discover', 'live', 'following'] as const;
export type Lane = (typeof LANES)[number];

export const POST_KINDS = ['photo', 'video', 'text'] as const;

export const LIVE_WINDOW = 4 * HOUR;
export const DISCOVER_WINDOW = 7 * DAY;

export const POSTING_CLOSED_MESSAGE = 'Posting opens here soon';

/** A fresh post can be in Live. After that, its time and party are its author's alone. */
export const isFresh = (postedAt: Instant, now: Instant): boolean => now - postedAt < LIVE_WINDOW;
