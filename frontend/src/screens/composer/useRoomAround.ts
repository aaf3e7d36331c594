import { type Fix, fixFault, type Room, roomsHolding } from '@nightlife/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { locate } from '@/device/location';
import { useCityId } from '@/hooks/useCities';
import { useRooms } from '@/hooks/useRooms';

const NOTES = {
  locating: 'Finding out whether you are in a room…',
  denied: 'Location is off, so this post cannot go live.',
  unavailable: 'Your location could not be found, so this post cannot go live.',
};

/** The open room that the person is in, or a note on why there is none. */
export function useRoomAround(): { room: Room; fix: Fix } | string {
  const { rooms } = useRooms(useCityId());
  const [fix, setFix] = useState<Fix | keyof typeof NOTES>('locating');
  useFocusEffect(useCallback(() => void locate().then(setFix), []));

  if (typeof fix === 'string') return NOTES[fix];
  const room = roomsHolding(fix, rooms).find(({ status }) => status !== 'closed');
  return room ? { room, fix } : (fixFault(fix) ?? 'Posts made inside an open room go live.');
}
