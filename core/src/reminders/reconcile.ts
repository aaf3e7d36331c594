import { DAY, type Instant } from '../time/instant';
import type { PlannedReminder, Reminder } from './plan';

/** One party's reminder for one doors time. A device shows each at most once. */
export type ReminderSlot = Pick<Reminder, 'partyId' | 'doorsAt' | 'at'>;

export interface DeviceReminders {
  /** What the system still has scheduled: at most one a party. */
  pending: readonly Reminder[];
  /** All that was handed to the system and not taken back. What is no longer pending was shown. */
  ledger: readonly ReminderSlot[];
  /** How many the system keeps. */
  capacity: number;
}

export interface Reconciliation {
  /** Ids of the parties whose pending reminders must go. */
  withdraw: string[];
  /** Each replaces its party's pending reminder. One with a past `at` shows at once. */
  schedule: Reminder[];
  /** What is pending once both are done. */
  held: Reminder[];
  shown: ReminderSlot[];
  ledger: ReminderSlot[];
}

const slotKey = ({ partyId, doorsAt }: ReminderSlot): string => `${partyId}@${doorsAt}`;

export const slotOf = ({ partyId, doorsAt, at }: ReminderSlot): ReminderSlot => ({
  partyId,
  doorsAt,
  at,
});

/** The steps that take a device from what it has scheduled to what the plan says. */
export function reconcileReminders(
  plan: readonly PlannedReminder[],
  { pending, ledger, capacity }: DeviceReminders,
  now: Instant,
): Reconciliation {
  const pendingByKey = new Map(pending.map((reminder) => [slotKey(reminder), reminder]));
  const spent = ledger.filter(
    (slot) => !pendingByKey.has(slotKey(slot)) && slot.doorsAt + DAY > now,
  );
  const spentKeys = new Set(spent.map(slotKey));

  const isOnTime = (reminder: Reminder): boolean =>
    pendingByKey.get(slotKey(reminder))?.at === reminder.at;
  const isUnchanged = (reminder: Reminder): boolean => {
    const scheduled = pendingByKey.get(slotKey(reminder));
    return (
      isOnTime(reminder) && scheduled?.title === reminder.title && scheduled.body === reminder.body
    );
  };

  // One that reached the person elsewhere stays only if this device was about to show it anyway.
  const wanted = plan
    .filter((reminder) => !spentKeys.has(slotKey(reminder)))
    .filter((reminder) => !reminder.sent || isOnTime(reminder))
    .map(({ sent: _sent, ...reminder }) => reminder);
  const due = wanted.filter((reminder) => reminder.at <= now);
  const held = wanted.filter((reminder) => reminder.at > now).slice(0, capacity);
  const keptParties = new Set([...due, ...held].map((reminder) => reminder.partyId));

  return {
    withdraw: pending.map(({ partyId }) => partyId).filter((id) => !keptParties.has(id)),
    schedule: [...due, ...held.filter((reminder) => !isUnchanged(reminder))],
    held,
    shown: [...spent.filter((slot) => slot.at <= now), ...due.map(slotOf)],
    ledger: [...spent, ...due, ...held].map(slotOf),
  };
}
