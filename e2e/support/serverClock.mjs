// Loaded into the server's process, whose clock then stands wherever the test last put it.
import { isMainThread } from 'node:worker_threads';

if (isMainThread) {
  let now = Number(process.env.TEST_NOW);
  Date.now = () => now;
  process.on('message', (time) => {
    now = time;
    process.send(now);
  });
  process.on('disconnect', () => process.exit());
}
