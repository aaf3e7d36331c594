import { MINUTE, type Page, type Room } from '@nightlife/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { get } from '@/api/client';

import { useNow } from './useNow';
import { useIsOffline } from './useServer';

/** Cached data never reads live: this gives a room as it may be shown, by when it was fetched. */
export function useHonestReading(fetchedAt: number): (room: Room) => Room {
  const [offline, now] = [useIsOffline(), useNow()];
  const isStale = offline || now - fetchedAt > 2 * MINUTE;
  return (room) =>
    isStale && room.status === 'live' ? { ...room, status: 'typical', level: null } : room;
}

export function useRooms(city: string): { rooms: Room[]; query: UseQueryResult<Page<Room>> } {
  const query = useQuery({
    queryKey: ['rooms', city],
    queryFn: () => get<Page<Room>>('/rooms', { city }),
    refetchInterval: MINUTE,
  });
  const honest = useHonestReading(query.dataUpdatedAt);
  return { rooms: query.data?.items.map(honest) ?? [], query };
}
