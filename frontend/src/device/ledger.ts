import type { ReminderSlot } from '@nightlife/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { oneAtATime } from './oneAtATime';

/** What this device has been asked to show, so that it shows nothing twice. */
export interface Ledger {
  reminders: ReminderSlot[];
  notices: { id: string; seen: boolean }[];
}

const LEDGER_KEY = 'nightlife.ledger';

let signedOut = false;

/** Null after a sign-out, so that a late sync cannot schedule the last person's reminders. */
export async function readLedger(): Promise<Ledger | null> {
  if (signedOut) return null;
  const stored = await AsyncStorage.getItem(LEDGER_KEY);
  return stored === null ? { reminders: [], notices: [] } : (JSON.parse(stored) as Ledger);
}

export const writeLedger = (ledger: Ledger): Promise<void> =>
  AsyncStorage.setItem(LEDGER_KEY, JSON.stringify(ledger));

/** Opens the ledger for a session. Without one, erases it along with the notifications. */
export async function bindLedger(
  token: string | null,
  clearNotifications: () => Promise<void>,
): Promise<void> {
  signedOut = token === null;
  if (!signedOut) return;
  await oneAtATime(async () => {
    await AsyncStorage.removeItem(LEDGER_KEY);
    await clearNotifications();
  });
}
