import type { City } from '@nightlife/core';

import { cities } from '../../models/tables';
import { within } from '../bus';
import type { Context } from '../context';
import { Mirror } from '../mirror';
import { invalid } from '../refusal';

export class Cities {
  private readonly mirror = new Mirror<typeof cities.$inferSelect>();

  constructor({ db, bus }: Context) {
    this.mirror.follow(bus, 'city', (scope) =>
      db.select().from(cities).where(within(scope, cities.id)),
    );
  }

  all(): City[] {
    return this.mirror.all().sort((a, b) => a.position - b.position);
  }

  /** `field` is the part of the request that named the city. */
  require(id: string, field = 'city'): City {
    const city = this.mirror.get(id);
    if (!city) throw invalid({ [field]: `There is no city "${id}".` });
    return city;
  }
}
