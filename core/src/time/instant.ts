/** Milliseconds since the epoch. Rules take the time as an argument and never read a clock. */
export type Instant = number;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (at: Instant): string => new Date(at).toISOString();

export const contains = (span: Span, at: Instant): boolean => span.start <= at && at < span.end;

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;
