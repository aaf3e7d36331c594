import type { Readable } from 'node:stream';

import {
  type Me,
  type NewParty,
  type Party,
  type PartyChanges,
  type PartyTimes,
  partyTimeFaults,
  toIso,
} from '@nightlife/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { type Db, only } from '../../models/database';
import { collections, crews, djs, parties, type PartyRow, rooms } from '../../models/tables';
import type { Context } from '../context';
import { forbidden, invalid } from '../refusal';
import { noticePartyEdit } from '../vibes/schedule';
import { noLongerListed, type Parties } from './parties';

type Times = Pick<PartyRow, keyof PartyTimes>;
type References = Pick<NewParty, 'roomId' | 'crewId' | 'djIds' | 'collectionId'>;

/** Writes parties, for their crew's members and for admins. */
export class PartyEditor {
  constructor(
    private readonly context: Context,
    private readonly parties: Parties,
  ) {}

  async create(editor: Me, party: NewParty): Promise<Party> {
    requireMember(editor, party.crewId);
    const times = checkTimes(party);

    const { id } = await this.context.bus.write(async (tx, announce) => {
      const cityId = await checkReferences(tx, party);
      const createdAt = this.context.clock.now();
      const row = only(
        await tx
          .insert(parties)
          .values({ ...party, ...times, cityId, createdAt })
          .returning(),
      );
      announce('party', row.id);
      return row;
    });
    return this.parties.require(id);
  }

  async change(editor: Me, id: string, changes: PartyChanges): Promise<Party> {
    if (changes.crewId) requireMember(editor, changes.crewId);

    await this.revise(editor, id, async (tx, before) => ({
      ...changes,
      ...checkTimes({
        doorsAt: changes.doorsAt ?? toIso(before.doorsAt),
        startsAt: changes.startsAt ?? toIso(before.startsAt),
        endsAt: changes.endsAt ?? toIso(before.endsAt),
      }),
      cityId: await checkReferences(tx, { ...before, ...changes }),
    }));
    return this.parties.require(id);
  }

  async setFlyer(editor: Me, id: string, picture: Readable): Promise<Party> {
    requireMember(editor, (await this.parties.require(id)).crewId);
    const { name, thumbhash } = await this.context.media.savePicture(picture);

    let unused: string | null = name;
    try {
      unused = (await this.revise(editor, id, () => ({ flyer: name, flyerThumbhash: thumbhash })))
        .flyer;
    } finally {
      await this.releaseFlyer(unused);
    }
    return this.parties.require(id);
  }

  async delete(editor: Me, id: string): Promise<void> {
    const deletedAt = this.context.clock.now();
    const before = await this.revise(editor, id, () => ({
      deletedAt,
      flyer: null,
      flyerThumbhash: null,
    }));
    await this.releaseFlyer(before.flyer);
  }

  /** Every edit passes through here. Resolves to the row as it was before. */
  private revise(
    editor: Me,
    id: string,
    changesFor: (tx: Db, before: PartyRow) => Partial<PartyRow> | Promise<Partial<PartyRow>>,
  ): Promise<PartyRow> {
    return this.context.bus.write(async (tx, announce) => {
      const isParty = and(eq(parties.id, id), isNull(parties.deletedAt));
      const [before] = await tx.select().from(parties).where(isParty).for('update');
      if (!before) throw noLongerListed();
      requireMember(editor, before.crewId);

      const changes = await changesFor(tx, before);
      const after = only(await tx.update(parties).set(changes).where(isParty).returning());
      announce('party', id);
      announce('vibes', await noticePartyEdit(tx, before, after, this.context.clock.now()));
      return before;
    });
  }

  /** The dates of a series may share a flyer, so its files go only with the last of them. */
  private async releaseFlyer(flyer: string | null): Promise<void> {
    const { db, media } = this.context;
    if (flyer && (await db.$count(parties, eq(parties.flyer, flyer))) === 0)
      await media.remove(flyer);
  }
}

function requireMember(editor: Me, crewId: string): void {
  if (editor.role !== 'admin' && !editor.crewIds.includes(crewId)) {
    throw forbidden('Only members of the crew can edit its parties.');
  }
}

function checkTimes(times: PartyTimes): Times {
  const faults = partyTimeFaults(times);
  if (Object.keys(faults).length > 0) throw invalid(faults);
  return {
    doorsAt: Date.parse(times.doorsAt),
    startsAt: Date.parse(times.startsAt),
    endsAt: Date.parse(times.endsAt),
  };
}

/** Resolves to the party's city, which is its room's. */
async function checkReferences(
  tx: Db,
  { roomId, crewId, djIds = [], collectionId }: References,
): Promise<string> {
  const [room] = await tx.select({ cityId: rooms.cityId }).from(rooms).where(eq(rooms.id, roomId));
  if (!room) throw invalid({ roomId: 'This room does not exist.' });
  if (!(await tx.$count(crews, eq(crews.id, crewId))))
    throw invalid({ crewId: 'This crew does not exist.' });
  if ((await tx.$count(djs, inArray(djs.id, djIds))) < djIds.length) {
    throw invalid({ djIds: 'One of these DJs does not exist.' });
  }
  if (collectionId && !(await tx.$count(collections, eq(collections.id, collectionId)))) {
    throw invalid({ collectionId: 'This collection does not exist.' });
  }
  return room.cityId;
}
