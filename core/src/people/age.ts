import type { CalendarDate } from '../time/calendar';
import type { Instant } from '../time/instant';
import { wallClock } from '../time/zone';

export const MINIMUM_AGE = 18;
export const UNDERAGE_MESSAGE = `Nightlife is 18+. You must be ${MINIMUM_AGE} or older to join.`;

/** One calendar for everybody, so that a phone's zone cannot bring a birthday forward. */
const JUDGING_ZONE = 'America/New_York';

export function isAdult(birthDate: CalendarDate, now: Instant): boolean {
  const comingOfAge = `${Number(birthDate.slice(0, 4)) + MINIMUM_AGE}${birthDate.slice(4)}`;
  return comingOfAge <= wallClock(now, JUDGING_ZONE).date;
}
