import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { expect, test as base, vi } from 'vitest';

import { BACKEND_ROOT } from '../../src/paths';
import { MediaStore } from '../../src/services/media';

export const REAL_MEDIA = join(
  process.env.SHARED_DIR ?? join(BACKEND_ROOT, '../../shared'),
  'data/media',
);

export const fixture = (name: string) => readFileSync(join(BACKEND_ROOT, 'test/fixtures', name));

export const upload = (bytes: Buffer) => Readable.from([bytes]);

export const stored = (store: MediaStore, name: string, pixels?: number) =>
  readFileSync(join(store.directory, store.locate(name, pixels)!));

/** Gives each test a store, with the system's temporary folder moved beside it to be watched. */
export const test = base.extend<{ store: MediaStore }>({
  // eslint-disable-next-line no-empty-pattern
  store: async ({}, provide) => {
    const root = mkdtempSync(join(tmpdir(), 'media-test-'));
    vi.stubEnv('TMPDIR', root);
    const store = new MediaStore(join(root, 'media'));
    await provide(store);
    await store.close();
    vi.unstubAllEnvs();
    rmSync(root, { recursive: true });
  },
});

export function expectNothingKept(store: MediaStore) {
  expect(readdirSync(join(store.directory, '..'), { recursive: true })).toEqual(['media']);
}

/** An upload that never ends, and counts the megabytes taken from it. */
export function endlessUpload() {
  const megabyte = Buffer.alloc(2 ** 20);
  const taken = { megabytes: 0 };
  const source = new Readable({
    read() {
      taken.megabytes += 1;
      this.push(megabyte);
    },
  });
  return { source, taken };
}
