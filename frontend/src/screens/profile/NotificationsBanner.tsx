import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { push } from '@/device/push';
import { useMe } from '@/hooks/useAccount';
import {
  askNotificationPermission,
  useNotificationPermission,
} from '@/hooks/useNotificationPermission';
import { colors } from '@/theme';

export function NotificationsBanner(): ReactElement | null {
  const permission = useNotificationPermission();
  const me = useMe().data;
  if (!me || !permission || (permission === 'granted' && me.notificationsOn)) return null;

  const { openSettings } = push;
  return (
    <Card padded role="alert">
      <Text variant="strong" color={colors.warning}>
        Notifications are off
      </Text>
      <Text variant="detail" color={colors.muted}>
        {me.reminderMailOn
          ? 'Your reminders will come by email instead.'
          : 'Reminder mail is off too, so no reminder will reach you.'}
        {permission === 'denied' &&
          !openSettings &&
          " Allow them in this site's settings in your browser."}
      </Text>
      {permission === 'undecided' && (
        <Button outline label="Allow notifications" onPress={askNotificationPermission} />
      )}
      {permission === 'denied' && openSettings && (
        <Button outline label="Open settings" onPress={() => openSettings()} />
      )}
    </Card>
  );
}
