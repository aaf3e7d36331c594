import { openEmbedded } from './models/embedded';
import { addLaunchData } from './models/launchData';
import { openPostgres } from './models/postgres';
import { createApp } from './routes';
import { createServices, type Services } from './services';
import { Bus } from './services/bus';
import { Chores } from './services/chores';
import { type Clock, processClock } from './services/clock';
import { createLog } from './services/log';
import { smtpMailer } from './services/mail/mailer';
import { MediaStore } from './services/media';
import { sharedSecret } from './services/secret';
import type { Settings } from './settings';

export interface Server {
  url: string;
  services: Services;
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  clock: Clock = processClock,
): Promise<Server> {
  const log = createLog(settings.logLevel);
  const database = await ('url' in settings.database
    ? openPostgres(settings.database.url, log)
    : openEmbedded(settings.database.directory, log));
  const { db } = database;
  await addLaunchData(db);

  const localMode = settings.mode === 'local' ? (await import('./demo')).createLocalMode() : null;
  const mailer = settings.smtp ? smtpMailer(settings.smtp) : localMode?.mailer;
  if (!mailer) throw new Error('SMTP_URL is required.');

  const bus = new Bus(database, log);
  const chores = new Chores(log);
  const media = new MediaStore(settings.mediaDirectory);
  const secret = await sharedSecret(db);
  const services = createServices({ settings, clock, log, db, bus, chores, mailer, media, secret });
  await bus.start();

  const app = await createApp(services, localMode?.attach);
  const url = await app.listen({ host: settings.host, port: settings.port });
  chores.start();

  return {
    url,
    services,
    async close() {
      await app.close();
      await chores.stop();
      await bus.stop();
      mailer.close();
      await Promise.all([media.close(), database.close()]);
    },
  };
}
