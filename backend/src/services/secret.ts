import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { type Db, only } from '../models/database';
import { secrets } from '../models/tables';

const NAME = 'server';

export async function sharedSecret(db: Db): Promise<Buffer> {
  const value = randomBytes(32).toString('hex');
  await db.insert(secrets).values({ name: NAME, value }).onConflictDoNothing();
  const stored = only(await db.select().from(secrets).where(eq(secrets.name, NAME)));
  return Buffer.from(stored.value, 'hex');
}
