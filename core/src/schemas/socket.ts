import { z } from 'zod';

import type { RoomReading } from '../rooms/status';
import { cityIdSchema } from './common';
import type { Post } from './posts';

export const subscribeMessageSchema = z.object({
  type: z.literal('subscribe'),
  cityId: cityIdSchema,
  /** Without one, only `room.status` and `party.changed` arrive. */
  token: z.string().max(200).nullish(),
});
export type SubscribeMessage = z.infer<typeof subscribeMessageSchema>;

export type SocketEvent =
  /** Nothing is missed from here on, so this is the moment to catch up. */
  | { type: 'subscribed'; cityId: string }
  | ({ type: 'room.status'; roomId: string } & RoomReading)
  | { type: 'post.live'; post: Post }
  | { type: 'post.removed'; postId: string }
  | { type: 'party.changed'; partyId: string }
  /** The subscriber's vibes, reminder settings or notices have changed, in any city. */
  | { type: 'vibes.changed' };
