import { type Notice, type Page, planReminders } from '@nightlife/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { get, post } from '@/api/client';
import { syncInterests } from '@/api/interests';
import { push } from '@/device/push';
import { syncNotifications } from '@/device/syncNotifications';

import { useMe } from './useAccount';
import { useNotificationPermission } from './useNotificationPermission';
import { READER_ZONE } from './useNow';
import { useVibes, VIBES_POLL } from './useVibes';

/** Keeps this device's reminders equal to the plan, and tells the server what it holds and has shown. */
export function useReminderSync(): void {
  const me = useMe().data;
  const permission = useNotificationPermission();
  const { vibes, query } = useVibes(VIBES_POLL);
  const notices = useQuery({
    queryKey: ['notices'],
    queryFn: () => get<Page<Notice>>('/notices'),
    refetchInterval: VIBES_POLL,
    refetchIntervalInBackground: true,
  }).data;

  // Planning from vibes that have not loaded would withdraw every reminder.
  const isKnown = query.data !== undefined;
  const checkedAt = Math.max(query.dataUpdatedAt, query.errorUpdatedAt);

  useEffect(() => void syncInterests(), [checkedAt]);

  useEffect(() => {
    if (!me || !isKnown) return;
    const reconcile = async (): Promise<void> => {
      const now = Date.now();
      const plan = planReminders(vibes, me, now, READER_ZONE);
      const confirmation = await syncNotifications({
        plan,
        notices: (me.notificationsOn && notices?.items) || [],
        now,
      });
      await post('/notices/confirm', confirmation);
    };
    // The server mails whatever a failed round leaves unconfirmed, and the next round tries again.
    const attempt = (): void => void reconcile().catch(() => undefined);
    attempt();
    return push.onShown(attempt);
  }, [me, vibes, notices, permission, isKnown, checkedAt]);
}
