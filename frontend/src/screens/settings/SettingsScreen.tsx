import { duration, type MeChanges, MINUTE } from '@nightlife/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { CityList } from '@/components/CityList';
import { Fill, Row } from '@/components/Row';
import { Page, Screen } from '@/components/Screen';
import { SectionTitle, Text } from '@/components/Text';
import { useChangeMe, useMe, useSignOut } from '@/hooks/useAccount';
import { useAccent } from '@/hooks/useCities';
import { showFailure } from '@/store/toast';
import { colors, space, TOUCH_TARGET } from '@/theme';

const LEAD_MINUTES = [15, 30, 60, 120, 240];

const SWITCHES = [
  ['notificationsOn', 'Notifications'],
  ['reminderMailOn', 'Backup reminders by email'],
  ['changeMailOn', 'Party changes by email'],
] as const;

// The web's switch takes a second colour for when it is on.
const THUMB = { thumbColor: colors.text, activeThumbColor: colors.text };

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const accent = useAccent();
  const change = useChangeMe();
  const signOut = useSignOut();
  const settings = { ...useMe().data, ...(change.isPending && change.variables) };
  const save = (changes: MeChanges): void => change.mutate(changes, { onError: showFailure });

  return (
    <Screen>
      <Page>
        <Row gap={space.md}>
          <IconButton round icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          <Text role="heading" variant="title">
            Settings
          </Text>
        </Row>

        <SectionTitle>Remind me before doors</SectionTitle>
        <Row wrap>
          {LEAD_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={duration(minutes * MINUTE)}
              chosen={minutes === settings.reminderLeadMin}
              onPress={() => save({ reminderLeadMin: minutes })}
            />
          ))}
        </Row>
        <Card padded>
          {SWITCHES.map(([name, label]) => (
            <Row key={name} style={{ minHeight: TOUCH_TARGET }}>
              <Fill>
                <Text variant="strong">{label}</Text>
              </Fill>
              <Switch
                aria-label={label}
                value={settings[name]}
                onValueChange={(on) => save({ [name]: on })}
                trackColor={{ true: accent, false: colors.floating }}
                {...THUMB}
              />
            </Row>
          ))}
        </Card>

        <SectionTitle>Home city</SectionTitle>
        <CityList chosenId={settings.homeCity} onChoose={(homeCity) => save({ homeCity })} />

        <Button
          outline
          icon="log-out-outline"
          label="Sign out"
          busy={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </Page>
    </Screen>
  );
}
