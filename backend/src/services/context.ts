import type { Logger } from 'pino';

import type { Db } from '../models/database';
import type { Settings } from '../settings';
import type { Bus } from './bus';
import type { Chores } from './chores';
import type { Clock } from './clock';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media';

/** What every service is built on. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Logger;
  /** For reads. Writes that anything else must hear of go through `bus.write`. */
  db: Db;
  bus: Bus;
  chores: Chores;
  mailer: Mailer;
  media: MediaStore;
  /** 32 bytes that all instances share, for signing and sealing. */
  secret: Buffer;
}
