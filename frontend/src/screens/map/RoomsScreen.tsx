import { type Room, ROOM_STATUSES } from '@nightlife/core';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { List } from '@/components/List';
import { RoomStatus } from '@/components/RoomStatus';
import { Fill, Row } from '@/components/Row';
import { TabScreen } from '@/components/Screen';
import { Awaiting, EmptyState } from '@/components/States';
import { SectionTitle, Text } from '@/components/Text';
import { useCityId } from '@/hooks/useCities';
import { useRooms } from '@/hooks/useRooms';
import { colors } from '@/theme';

const liveliestFirst = (a: Room, b: Room): number =>
  ROOM_STATUSES.indexOf(a.status) - ROOM_STATUSES.indexOf(b.status) ||
  (b.level ?? -1) - (a.level ?? -1);

function RoomCard({ room }: { room: Room }): ReactElement {
  const place = [room.address, room.area].filter(Boolean).join(' · ');
  return (
    <Card padded>
      <Row>
        <Fill>
          <Text variant="strong">{room.name}</Text>
          {place !== '' && (
            <Text variant="detail" color={colors.muted}>
              {place}
            </Text>
          )}
          <RoomStatus room={room} />
        </Fill>
        {room.cardsAt === 21 && <Chip gold label="21+" />}
      </Row>
    </Card>
  );
}

export function RoomsScreen(): ReactElement {
  const { rooms, query } = useRooms(useCityId());
  return (
    <TabScreen>
      <List
        data={[...rooms].sort(liveliestFirst)}
        keyExtractor={(room) => room.id}
        row={(room) => <RoomCard room={room} />}
        header={<SectionTitle>Rooms right now</SectionTitle>}
        empty={
          query.data ? (
            <EmptyState
              icon="map-outline"
              title="No rooms yet"
              message="Try another city from the stamp above."
            />
          ) : (
            <Awaiting query={query} height={96} />
          )
        }
        onRefresh={query.refetch}
      />
    </TabScreen>
  );
}
