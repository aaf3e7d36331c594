import type { ChildProcess } from 'node:child_process';

/** The address that a server prints once it is listening. */
export function printedUrl(server: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    server.stdout?.on('data', (text: Buffer) => {
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(text.toString())?.[0];
      if (url) resolve(url);
    });
    server.once('exit', () => reject(new Error('The server stopped before it was ready.')));
  });
}
