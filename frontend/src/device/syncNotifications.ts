import {
  type Confirmation,
  type Instant,
  type Notice,
  type PlannedReminder,
  reconcileReminders,
  type ReminderSlot,
} from '@nightlife/core';
import { Platform } from 'react-native';

import { type Ledger, readLedger, writeLedger } from './ledger';
import { oneAtATime } from './oneAtATime';
import { push } from './push';

interface Wanted {
  plan: readonly PlannedReminder[];
  notices: readonly Notice[];
  now: Instant;
}

const REMEMBERED_NOTICES = 200;

/** A force-stop wipes Android's alarms, yet they are still listed as pending. */
let alarmsInDoubt = Platform.OS === 'android';

const toWire = ({ partyId, doorsAt, at }: ReminderSlot): Confirmation['held'][number] => ({
  partyId,
  doorsAt: new Date(doorsAt).toISOString(),
  at: new Date(at).toISOString(),
});

async function apply({ plan, notices, now }: Wanted, ledger: Ledger): Promise<Confirmation> {
  const pending = await push.pending();
  const device = { pending, ledger: ledger.reminders, capacity: push.capacity };
  const steps = reconcileReminders(plan, device, now);
  const news = notices.filter(({ id }) => !ledger.notices.some((shown) => shown.id === id));

  // A notice takes its party's reminder down, so the planned one is scheduled again after it.
  const takenDown = new Set([...steps.withdraw, ...news.map(({ partyId }) => partyId)]);
  const rearmed = steps.held.filter(({ partyId }) => alarmsInDoubt || takenDown.has(partyId));

  // Struck off first: if this run is cut short, they must not pass for shown.
  const isGoing = ({ partyId, doorsAt }: ReminderSlot): boolean =>
    takenDown.has(partyId) &&
    pending.some((reminder) => reminder.partyId === partyId && reminder.doorsAt === doorsAt);
  const reminders = ledger.reminders.filter((slot) => !isGoing(slot));
  const shownNotices = ledger.notices.slice(-REMEMBERED_NOTICES);
  await writeLedger({ reminders, notices: shownNotices });

  for (const partyId of steps.withdraw) await push.cancelNotice(partyId);
  for (const notice of news) {
    await push.cancelNotice(notice.partyId, notice);
    shownNotices.push({ id: notice.id, seen: push.isInSight() });
    await writeLedger({ reminders, notices: shownNotices });
  }
  for (const { partyId, at, ...details } of new Set([...steps.schedule, ...rearmed])) {
    await push.scheduleReminder(partyId, at, details);
  }
  alarmsInDoubt = false;
  await writeLedger({ reminders: steps.ledger, notices: shownNotices });

  return {
    held: push.keepsTime ? steps.held.map(toWire) : [],
    shownReminders: steps.shown.filter(push.wasSeen).map(toWire),
    shownNoticeIds: notices
      .map(({ id }) => id)
      .filter((id) => shownNotices.some((shown) => shown.id === id && shown.seen)),
  };
}

/**
 * Brings the device's notifications in line with the plan, and returns what it can vouch for.
 * The server emails whatever is left out.
 */
export const syncNotifications = (wanted: Wanted): Promise<Confirmation> =>
  oneAtATime(async () => {
    const ledger = await readLedger();
    return ledger && (await push.permission()) === 'granted'
      ? apply(wanted, ledger)
      : { held: [], shownReminders: [], shownNoticeIds: [] };
  });
