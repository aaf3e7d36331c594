import type { Party } from '../schemas';
import { shortClockTime, zoneName, zoneSuffix } from '../time/words';

export interface NoticeWords {
  title: string;
  body: string;
}

type PartyInWords = Pick<Party, 'title' | 'doorsAt' | 'timezone'> & { room: { name: string } };

/** "10 PM", with the zone's name unless the reader is known to share its clock. */
export function doorsTime(
  { doorsAt, timezone }: Pick<Party, 'doorsAt' | 'timezone'>,
  readerZone?: string,
): string {
  const at = Date.parse(doorsAt);
  const zone = readerZone ? zoneSuffix(at, timezone, readerZone) : ` ${zoneName(at, timezone)}`;
  return shortClockTime(at, timezone) + zone;
}

/** Names the clock time, not a countdown: a phone may deliver late or have missed a change. */
export const reminderWords = (party: PartyInWords, readerZone?: string): NoticeWords => ({
  title: party.title,
  body: `Doors at ${doorsTime(party, readerZone)}, ${party.room.name}. Tap for the latest.`,
});
