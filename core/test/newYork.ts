import fc from 'fast-check';

export const NEW_YORK = 'America/New_York';

/** A wall-clock time in New York's winter, such as `2027-01-08 22:00`, which is a Friday. */
export const winter = (time: string) => Date.parse(`${time.replace(' ', 'T')}:00-05:00`);

export const SEEDED = { seed: 2027, numRuns: 300 };

export const anyZone = fc.constantFrom(NEW_YORK, 'America/Chicago', 'America/Los_Angeles');

const within = (from: string, to: string) =>
  fc.integer({ min: Date.parse(from), max: Date.parse(to) });

/** Mostly around the two changes of the clocks, where mistakes show. */
export const anyInstant = fc.oneof(
  within('2020-01-01', '2035-01-01'),
  within('2027-03-13', '2027-03-15'),
  within('2027-11-06', '2027-11-08'),
);

/** `YYYY-MM-DD HH:MM:SS` by a route that shares nothing with the rules. */
export const oracle = (at: number, timeZone: string) =>
  new Date(at).toLocaleString('sv-SE', { timeZone });
