import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServer } from './server';
import { type Command, readSettings } from './settings';

const COMMANDS: Command[] = ['local', 'stand-in', 'serve'];

/** The stand-in's database is in memory, so its media must not outlive it either. */
function scratchDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'nightlife-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

async function main(argument = 'local'): Promise<void> {
  const command = COMMANDS.find((name) => name === argument);
  if (!command) throw new Error(`"${argument}" is not one of: ${COMMANDS.join(', ')}.`);

  const env =
    command === 'stand-in' ? { ...process.env, DATA_DIR: scratchDirectory() } : process.env;
  const settings = readSettings(command, env);
  const server = await startServer(settings);
  console.log(`Nightlife is running in ${settings.mode} mode at ${server.url}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().finally(() => process.exit()));
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(`Nightlife cannot start.\n${error.message}`);
  process.exit(1);
});
