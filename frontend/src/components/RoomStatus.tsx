import { describeReading, type Room, shortClockTime, zoneSuffix } from '@nightlife/core';
import type { ReactElement } from 'react';

import { READER_ZONE } from '@/hooks/useNow';
import { colors, levelColors } from '@/theme';

import { Text } from './Text';

/** Only a live room gets a level's colour. */
export function RoomStatus({ room }: { room: Room }): ReactElement {
  const color =
    room.status === 'live' && room.level !== null ? levelColors[room.level] : colors.muted;
  const at = room.opensAt && Date.parse(room.opensAt);
  const opening = at
    ? ` · opens at ${shortClockTime(at, room.timezone)}${zoneSuffix(at, room.timezone, READER_ZONE)}`
    : '';
  return (
    <Text variant="detail" color={color}>
      {describeReading(room) + opening}
    </Text>
  );
}
