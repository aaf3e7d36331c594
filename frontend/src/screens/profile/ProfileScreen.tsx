import {
  hasEnded,
  type Instant,
  lastOfWeek,
  nightOf,
  partyNight,
  type Vibe,
} from '@nightlife/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button, IconButton } from '@/components/Button';
import { Tag } from '@/components/Chip';
import { List } from '@/components/List';
import { PartyCard } from '@/components/party/PartyCard';
import { ReminderLine } from '@/components/party/ReminderLine';
import { Fill, Row } from '@/components/Row';
import { TabScreen } from '@/components/Screen';
import { Awaiting, EmptyState } from '@/components/States';
import { SectionTitle, Text } from '@/components/Text';
import { useMe } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useVibes } from '@/hooks/useVibes';
import { space } from '@/theme';

import { NotificationsBanner } from './NotificationsBanner';

const GROUPS = ['Tonight', 'This week', 'Later'] as const;

function groupOf({ party }: Vibe, now: Instant): (typeof GROUPS)[number] {
  const [night, tonight] = [partyNight(party, party.timezone), nightOf(now, party.timezone)];
  if (night <= tonight) return 'Tonight';
  return night <= lastOfWeek(tonight) ? 'This week' : 'Later';
}

/** The vibes by doors, each group after its title. */
function withTitles(vibes: Vibe[], now: Instant): (Vibe | string)[] {
  const ahead = vibes
    .filter(({ party }) => !hasEnded(party, now))
    .sort((a, b) => a.party.doorsAt.localeCompare(b.party.doorsAt));
  return GROUPS.flatMap((title) => {
    const group = ahead.filter((vibe) => groupOf(vibe, now) === title);
    return group.length > 0 ? [title, ...group] : [];
  });
}

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const me = useMe().data;
  const { vibes, query } = useVibes();
  const rows = withTitles(vibes, useNow());

  const header = (
    <>
      <Row gap={space.lg}>
        <Avatar name={me?.displayName ?? ''} url={me?.photoUrl ?? null} size={64} />
        <Fill>
          <Text variant="title">{me?.displayName}</Text>
          {me?.nameplate && <Tag label={me.nameplate.name} />}
        </Fill>
        <IconButton
          round
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Text role="heading" variant="heading">
        Your vibes
      </Text>
      {rows.length > 0 && <NotificationsBanner />}
    </>
  );
  const empty = (
    <EmptyState
      icon="star-outline"
      title="No vibes yet"
      message="Tap the star on a party, and we'll remind you before doors."
    >
      <Button
        outline
        label="See what's on"
        onPress={() => navigation.navigate('Tabs', { screen: 'Scene' })}
      />
    </EmptyState>
  );

  return (
    <TabScreen>
      <List
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.party.id)}
        getItemType={(row) => typeof row}
        row={(row) =>
          typeof row === 'string' ? (
            <SectionTitle>{row}</SectionTitle>
          ) : (
            <PartyCard party={row.party}>
              <ReminderLine vibe={row} />
            </PartyCard>
          )
        }
        header={header}
        empty={query.data ? empty : <Awaiting query={query} height={120} />}
        onRefresh={query.refetch}
      />
    </TabScreen>
  );
}
