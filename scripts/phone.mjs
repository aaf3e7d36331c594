import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

import { fromRoot } from './run.mjs';

function addressOnNetwork() {
  const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (network) return `http://${network.address}:${process.env.PORT || 4000}`;
  console.error('This computer is on no network. Join the one that the phone is on.');
  process.exit(1);
}

const url = process.env.PUBLIC_URL || addressOnNetwork();
console.log(`The phone will look for the server at ${url}. Set PUBLIC_URL to change that.`);

const expo = createRequire(fromRoot('frontend/package.json')).resolve('expo/bin/cli');
const children = [
  spawn(process.execPath, ['backend/dist/main.js', 'local'], {
    cwd: fromRoot('.'),
    env: { HOST: '0.0.0.0', ...process.env, PUBLIC_URL: url },
    // The keyboard belongs to Expo's menu.
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [expo, 'start', ...process.argv.slice(2)], {
    cwd: fromRoot('frontend'),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: url },
    stdio: 'inherit',
  }),
];

const stopAll = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}
