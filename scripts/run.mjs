import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const fromRoot = (path) => join(fileURLToPath(new URL('..', import.meta.url)), path);

/** Runs a command line in the repository's root, and ends this process if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, {
    cwd: fromRoot('.'),
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
