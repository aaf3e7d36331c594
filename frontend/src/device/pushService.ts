import type { Instant, NoticeWords, Reminder, ReminderSlot } from '@nightlife/core';

export type Permission = 'granted' | 'denied' | 'undecided';

type ReminderDetails = NoticeWords & { doorsAt: Instant };

/** Notifications that the device schedules and shows by itself. */
export interface PushService {
  place: 'phone' | 'browser';
  /** How many reminders the system keeps scheduled. */
  capacity: number;
  /** Whether a scheduled reminder is sure to show on time, with the app closed. */
  keepsTime: boolean;

  /** Binds notifications to a session. Null clears all that is scheduled, and the ledger. */
  register(token: string | null): Promise<void>;
  /** Replaces the party's pending reminder. One with a past `at` shows at once. */
  scheduleReminder(partyId: string, at: Instant, details: ReminderDetails): Promise<void>;
  /** Withdraws the party's reminder, and shows `words` in its place. */
  cancelNotice(partyId: string, words?: NoticeWords): Promise<void>;
  pending(): Promise<Reminder[]>;

  /** Whether what shows now can be trusted to reach the person. */
  isInSight(): boolean;
  /** Whether a reminder that is no longer pending showed while in sight. */
  wasSeen(slot: ReminderSlot): boolean;

  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => void) | null;

  /** Hears of a tapped notification, including the one that started the app. */
  onOpenParty(listener: (partyId: string) => void): () => void;
  /** Hears of a notification that shows while the app is open. */
  onShown(listener: () => void): () => void;
}
