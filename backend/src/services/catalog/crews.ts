import type { Crew, NewCrew, NewCrewMember } from '@nightlife/core';
import { and, eq } from 'drizzle-orm';

import { only } from '../../models/database';
import { crewMembers, crews, users } from '../../models/tables';
import { within } from '../bus';
import type { Context } from '../context';
import { mediaUrl } from '../media';
import { Mirror } from '../mirror';
import { invalid, notFound } from '../refusal';
import type { Cities } from './cities';

export class Crews {
  readonly mirror = new Mirror<Crew>();

  constructor(
    private readonly context: Context,
    private readonly cities: Cities,
  ) {
    const { db, bus } = context;
    this.mirror.follow(bus, 'crew', async (scope) => {
      const rows = await db.select().from(crews).where(within(scope, crews.id));
      return rows.map(({ logo, ...crew }) => ({ ...crew, logoUrl: mediaUrl(logo) }));
    });
  }

  require(id: string): Crew {
    const crew = this.mirror.get(id);
    if (!crew) throw notFound('This crew does not exist.');
    return crew;
  }

  async create(crew: NewCrew): Promise<Crew> {
    this.cities.require(crew.cityId, 'cityId');
    const { id } = await this.context.bus.write(async (tx, announce) => {
      const row = only(await tx.insert(crews).values(crew).returning());
      announce('crew', row.id);
      return row;
    });
    return this.require(id);
  }

  addMember(crewId: string, member: NewCrewMember): Promise<void> {
    this.require(crewId);
    const [field, isMember] =
      'userId' in member
        ? ['userId', eq(users.id, member.userId)]
        : ['email', eq(users.email, member.email)];

    return this.context.bus.write(async (tx, announce) => {
      const [user] = await tx.select({ id: users.id }).from(users).where(isMember);
      if (!user) throw invalid({ [field]: 'Nobody has signed up with this yet.' });

      await tx.insert(crewMembers).values({ crewId, userId: user.id }).onConflictDoNothing();
      await tx
        .update(users)
        .set({ role: 'crew' })
        .where(and(isMember, eq(users.role, 'user')));
      announce('user', user.id);
    });
  }
}
