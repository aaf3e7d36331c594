import {
  type NoticeWords,
  type Reminder,
  type ReminderSlot,
  SECOND,
  slotOf,
} from '@nightlife/core';

import { bindLedger } from './ledger';
import { oneAtATime } from './oneAtATime';
import type { Permission, PushService } from './pushService';

interface Shelves {
  pending: Reminder;
  seen: ReminderSlot;
}

const CAPACITY = 200;
const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'undecided',
};

const isSupported = 'Notification' in window && 'serviceWorker' in navigator;
const shownListeners = new Set<() => void>();

/** The service worker names the party in the address when a tap has to open a new tab. */
let launchPartyId = new URLSearchParams(window.location.search).get('open');
if (launchPartyId) window.history.replaceState(null, '', window.location.pathname);

const read = <Name extends keyof Shelves>(name: Name): Shelves[Name][] =>
  JSON.parse(localStorage.getItem(`nightlife.reminders.${name}`) ?? '[]');

const write = <Name extends keyof Shelves>(name: Name, items: Shelves[Name][]): void =>
  localStorage.setItem(`nightlife.reminders.${name}`, JSON.stringify(items));

const pendingWithout = (partyId: string): Reminder[] =>
  read('pending').filter((reminder) => reminder.partyId !== partyId);

const permissionNow = (): Permission =>
  isSupported ? PERMISSIONS[Notification.permission] : 'denied';

const installWorker = (): Promise<unknown> =>
  navigator.serviceWorker.register('/service-worker.js');

async function show(tag: string, partyId: string, { title, body }: NoticeWords): Promise<void> {
  await installWorker();
  const worker = await navigator.serviceWorker.ready;
  // One that replaced its namesake would do so silently.
  for (const earlier of await worker.getNotifications({ tag })) earlier.close();
  await worker.showNotification(title, { body, tag, data: { partyId } });
  for (const listener of shownListeners) listener();
}

async function showReminder(reminder: Reminder): Promise<void> {
  const now = Date.now();
  if (now < reminder.doorsAt && permissionNow() === 'granted') {
    await show(`reminder:${reminder.partyId}`, reminder.partyId, reminder);
    const seen = read('seen').filter(({ doorsAt }) => doorsAt > now);
    if (push.isInSight()) write('seen', [...seen, slotOf(reminder)]);
  }
  write('pending', pendingWithout(reminder.partyId));
}

const dueReminders = (): Reminder[] => read('pending').filter(({ at }) => at <= Date.now());

/** Reads the clock each time: one long timer would drift while the machine sleeps. */
function watchClock(): void {
  if (dueReminders().length === 0) return;
  void oneAtATime(async () => {
    // Read again, as another tab may have shown them while this one waited.
    for (const reminder of dueReminders()) await showReminder(reminder);
  });
}

if (isSupported) {
  // Now, since the network may be gone when a reminder falls due. `show` tries again.
  installWorker().catch(() => undefined);
  setInterval(watchClock, SECOND);
}

export const push: PushService = {
  place: 'browser',
  capacity: CAPACITY,
  keepsTime: false,

  register: (token) =>
    bindLedger(token, async () => {
      write('pending', []);
      write('seen', []);
      const worker = isSupported ? await navigator.serviceWorker.getRegistration() : undefined;
      for (const notification of (await worker?.getNotifications()) ?? []) notification.close();
    }),

  async scheduleReminder(partyId, at, { doorsAt, title, body }) {
    const reminder = { partyId, at, doorsAt, title, body };
    if (at <= Date.now()) await showReminder(reminder);
    else write('pending', [...pendingWithout(partyId), reminder]);
  },

  async cancelNotice(partyId, words) {
    write('pending', pendingWithout(partyId));
    if (words) await show(`notice:${partyId}`, partyId, words);
  },

  pending: async () => read('pending'),

  isInSight: () => document.visibilityState === 'visible',
  wasSeen: ({ partyId, doorsAt }) =>
    read('seen').some((slot) => slot.partyId === partyId && slot.doorsAt === doorsAt),

  permission: async () => permissionNow(),
  askPermission: async () =>
    isSupported ? PERMISSIONS[await Notification.requestPermission()] : 'denied',
  openSettings: null,

  onOpenParty(listener) {
    if (!isSupported) return () => undefined;
    if (launchPartyId) listener(launchPartyId);
    launchPartyId = null;
    const open = ({ data }: MessageEvent<{ partyId: string }>): void => listener(data.partyId);
    navigator.serviceWorker.addEventListener('message', open);
    return () => navigator.serviceWorker.removeEventListener('message', open);
  },

  onShown(listener) {
    shownListeners.add(listener);
    return () => void shownListeners.delete(listener);
  },
};
