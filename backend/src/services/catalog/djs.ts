import type { Dj, NewDj } from '@nightlife/core';

import { only } from '../../models/database';
import { djs } from '../../models/tables';
import { within } from '../bus';
import type { Context } from '../context';
import { Mirror } from '../mirror';
import type { Cities } from './cities';

export class Djs {
  readonly mirror = new Mirror<Dj>();

  constructor(
    private readonly context: Context,
    private readonly cities: Cities,
  ) {
    const { db, bus } = context;
    this.mirror.follow(bus, 'dj', (scope) => db.select().from(djs).where(within(scope, djs.id)));
  }

  create(dj: NewDj): Promise<Dj> {
    this.cities.require(dj.cityId, 'cityId');
    return this.context.bus.write(async (tx, announce) => {
      const row = only(await tx.insert(djs).values(dj).returning());
      announce('dj', row.id);
      return row;
    });
  }
}
