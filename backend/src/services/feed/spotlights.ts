import {
  bestFirst,
  highlightParty,
  highlightRoom,
  isOpenTonight,
  isStillOn,
  nightOf,
  partiesTonight,
} from '@nightlife/core';

import type { Cities } from '../catalog/cities';
import type { Parties } from '../catalog/parties';
import type { Context } from '../context';
import type { RoomBoard } from '../crowd/roomBoard';
import { type Json, pageJson } from '../json';
import { itemJson, withFields } from './items';
import type { Viewers } from './viewers';

/** The carousel above the lanes. */
export class Spotlights {
  constructor(
    private readonly context: Context,
    private readonly cities: Cities,
    private readonly parties: Parties,
    private readonly board: RoomBoard,
    private readonly viewers: Viewers,
  ) {}

  async show(viewerId: string, cityId: string, limit: number): Promise<Json> {
    const { timezone } = this.cities.require(cityId);
    const tastes = await this.viewers.get(viewerId);
    const now = this.context.clock.now();

    const stillOn = this.parties.inCity(cityId).filter((listing) => isStillOn(listing, now));
    const rooms = this.board.inCity(cityId).filter(({ room }) => isOpenTonight(room));
    const tonights = partiesTonight(stillOn, timezone, now);
    const isTonight = tonights.length + rooms.length > 0;
    const night = isTonight ? nightOf(now, timezone) : (stillOn[0]?.nights[0] ?? null);
    const listings = isTonight ? tonights : stillOn.filter(({ nights }) => nights[0] === night);

    const highlights = [
      ...listings.map((listing) => ({
        type: 'party' as const,
        json: listing.json,
        ...highlightParty(listing, this.board.require(listing.party.roomId), tastes, now),
      })),
      ...rooms.map(({ room, json }) => ({
        type: 'room' as const,
        json,
        ...highlightRoom(room, now),
      })),
    ];
    const items = bestFirst(highlights, ({ score }) => score)
      .slice(0, limit)
      .map(({ type, json, reason }) => itemJson(type, json, reason));
    return withFields(pageJson(items), { night, isTonight });
  }
}
