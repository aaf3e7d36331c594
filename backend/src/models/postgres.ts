import { SECOND } from '@nightlife/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import { type Database, DRIZZLE_OPTIONS, type Listener, MIGRATIONS } from './database';

const RECONNECT_DELAY = SECOND / 2;

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const config = { connectionString: url, connectionTimeoutMillis: 10 * SECOND, keepAlive: true };
  await migrateAlone(config);

  const pool = new pg.Pool(config);
  // A dropped connection fails its own query; unheard, its event would also end the process.
  const onDropped = (error: Error): void => log.warn(error, 'A database connection dropped');
  pool.on('connect', (client) => client.on('error', onDropped)).on('error', onDropped);

  let listening: pg.Client | undefined;
  let closed = false;

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = (listening = new pg.Client(config));
    client.on('error', onDropped);
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    client.once('end', () => {
      setTimeout(() => {
        if (!closed) listen(channel, listener).then(listener.onReconnect, onDropped);
      }, RECONNECT_DELAY).unref();
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    listen,
    async close() {
      closed = true;
      await Promise.all([listening?.end(), pool.end()]);
    },
  };
}

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect().catch((cause: Error) => {
    throw new Error(`Cannot reach the database in DATABASE_URL: ${cause.message}`, { cause });
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}
