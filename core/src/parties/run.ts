import { addDays, type CalendarDate } from '../time/calendar';
import { contains, DAY, type Instant, overlaps, type Span } from '../time/instant';
import { hourSpan, nightOf, type Nights } from '../time/nights';

/** ISO 8601 instants, as the API gives them. */
export interface PartyTimes {
  doorsAt: string;
  startsAt: string;
  endsAt: string;
}

export const LONGEST_PARTY_DAYS = 7;

/** A party that is still going at this hour is listed under the new day too. */
const NEXT_DAY_FROM_HOUR = 10;

export const partyRun = ({ doorsAt, startsAt, endsAt }: PartyTimes): Span => ({
  start: Math.min(Date.parse(doorsAt), Date.parse(startsAt)),
  end: Date.parse(endsAt),
});

export const hasEnded = (party: PartyTimes, now: Instant): boolean =>
  Date.parse(party.endsAt) <= now;

/** The night in which the party opens. */
export const partyNight = (party: PartyTimes, timeZone: string): CalendarDate =>
  nightOf(partyRun(party).start, timeZone);

/** The night in which a run opens, and each later day that it runs on into. */
export function listedNights(run: Span, timeZone: string): CalendarDate[] {
  const first = nightOf(run.start, timeZone);
  const nights = [first];
  for (
    let night = addDays(first, 1);
    hourSpan(night, NEXT_DAY_FROM_HOUR, timeZone).start < run.end;
    night = addDays(night, 1)
  ) {
    nights.push(night);
  }
  return nights;
}

export interface ListingFilter {
  nights: Nights;
  hour?: number;
  timezone: string;
  now: Instant;
}

/** Whether a party shows in a list. Ended ones never do; a running one stays in tonight's. */
export function isListed(
  party: { run: Span; nights: readonly CalendarDate[] },
  { nights, hour, timezone, now }: ListingFilter,
): boolean {
  if (party.run.end <= now) return false;
  const listed = contains(party.run, now)
    ? [...party.nights, nightOf(now, timezone)]
    : party.nights;
  return listed.some(
    (night) =>
      nights.first <= night &&
      night <= nights.last &&
      (hour === undefined || overlaps(party.run, hourSpan(night, hour, timezone))),
  );
}

/** What is wrong with a party's times, by field. */
export function partyTimeFaults(party: PartyTimes): Partial<Record<keyof PartyTimes, string>> {
  const run = partyRun(party);
  if (run.end <= Date.parse(party.startsAt)) return { endsAt: 'The end must be after the start.' };
  if (run.end < Date.parse(party.doorsAt)) return { doorsAt: 'Doors cannot open after the end.' };
  if (run.end - run.start > LONGEST_PARTY_DAYS * DAY) {
    return { endsAt: `A party can run for at most ${LONGEST_PARTY_DAYS} days.` };
  }
  return {};
}
