import type { Party, Vibe } from '../schemas';
import { applyChoice, type Choice } from './marks';

/** A choice that the server has not heard yet, with the party as it was seen. */
export interface QueuedChoice extends Choice {
  party: Party;
}

const unsyncedVibe = (party: Party): Omit<Vibe, 'mark'> => ({
  party,
  remindAt: null,
  reminderSent: false,
  reminderSentBy: null,
  movedFrom: null,
});

/** The vibes as they will be once the queue has synced. */
export function withQueuedChoices(vibes: readonly Vibe[], queue: readonly QueuedChoice[]): Vibe[] {
  const byParty = new Map(vibes.map((vibe) => [vibe.party.id, vibe]));
  for (const choice of queue) {
    const known = byParty.get(choice.party.id);
    byParty.set(choice.party.id, {
      ...(known ?? unsyncedVibe(choice.party)),
      mark: applyChoice(known?.mark, choice),
    });
  }
  return [...byParty.values()].filter((vibe) => vibe.mark.interested);
}
