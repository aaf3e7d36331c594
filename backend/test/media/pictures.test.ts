import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { PICTURE_WIDTHS } from '@nightlife/core';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect } from 'vitest';

import { mediaUrl } from '../../src/services/media';
import {
  endlessUpload,
  expectNothingKept,
  fixture,
  REAL_MEDIA,
  stored,
  test,
  upload,
} from './support';

const plain = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

const noise = () =>
  sharp({
    create: {
      width: 300,
      height: 300,
      channels: 3,
      background: 'black',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

const firstHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

async function colourAt(bytes: Buffer, left: number, top: number) {
  const [red, , blue] = await sharp(bytes)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red! > blue! ? 'red' : 'blue';
}

async function expectNoMetadata(bytes: Buffer) {
  const { exif, xmp, iptc, icc, orientation } = await sharp(bytes).metadata();
  expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
}

describe('saving a picture', () => {
  test.for(['jpeg', 'png', 'webp'] as const)(
    'keeps a %s at every width',
    async (type, { store }) => {
      const saved = await store.savePicture(upload(await plain(3000, 1500)[type]().toBuffer()));

      expect(saved).toMatchObject({ width: 2048, height: 1024, durationS: null });
      expect(saved.name).toMatch(/^[0-9a-f]{32}\.jpg$/);
      expect((await sharp(stored(store, saved.name)).metadata()).format).toBe('jpeg');
      for (const width of PICTURE_WIDTHS) {
        expect((await sharp(stored(store, saved.name, width - 1)).metadata()).width).toBe(width);
      }
      expect(thumbHashToAverageRGBA(Buffer.from(saved.thumbhash!, 'base64')).r).toBeGreaterThan(
        0.9,
      );
    },
  );

  test('decodes HEIC', async ({ store }) => {
    const saved = await store.savePicture(upload(fixture('picture.heic')));

    expect(saved).toMatchObject({ width: 120, height: 80 });
    expect(await colourAt(stored(store, saved.name), 10, 40)).toBe('red');
    expect(await colourAt(stored(store, saved.name), 110, 40)).toBe('blue');
  });

  test('turns it upright and drops its place, device and date', async ({ store }) => {
    const sideways = await plain(200, 200)
      .extend({ right: 200, background: 'blue' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Model: 'Test phone', DateTime: '2026:10:31 03:15:00' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 22/1' },
      })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Test phone')).toBe(true);

    const saved = await store.savePicture(upload(sideways));

    expect(saved).toMatchObject({ width: 200, height: 400 });
    for (const width of PICTURE_WIDTHS) {
      const bytes = stored(store, saved.name, width);
      expect([await colourAt(bytes, 100, 10), await colourAt(bytes, 100, 390)]).toEqual([
        'red',
        'blue',
      ]);
      await expectNoMetadata(bytes);
    }
  });

  test.for([
    { given: [1, 1], kept: [1, 1] },
    { given: [1000, 20_480], kept: [200, 4096] },
    { given: [1, 30_000], kept: [1, 4096] },
    { given: [30_000, 1], kept: [2048, 1] },
  ] as const)('keeps $given as $kept', async ({ given, kept }, { store }) => {
    const saved = await store.savePicture(upload(await plain(given[0], given[1]).png().toBuffer()));
    expect([saved.width, saved.height]).toEqual(kept);
  });

  test.for(['b-w', 'cmyk', 'rgb16'])('keeps the tone of a %s picture', async (space, { store }) => {
    const grey = plain(40, 40, '#808080').toColourspace(space);
    const bytes = await (space === 'cmyk' ? grey.jpeg() : grey.ensureAlpha().png()).toBuffer();

    const { name } = await store.savePicture(upload(bytes));

    const { channels } = await sharp(stored(store, name)).stats();
    for (const { mean } of channels) expect(Math.abs(mean - 128)).toBeLessThan(20);
  });
});

describe('refusing a picture', () => {
  test.for([
    ['an empty file', () => Buffer.alloc(0), /empty/],
    ['text', () => Buffer.from('not a picture'), /JPEG, PNG, WebP or HEIC/],
    ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), /JPEG, PNG/],
    ['a GIF', () => plain(9, 9).gif().toBuffer(), /JPEG, PNG/],
    ['a video', () => fixture('clip-2s.mp4'), /is a video, not a photo/],
    ['half a JPEG', () => noise().jpeg().toBuffer().then(firstHalf), /incomplete/],
    ['half a PNG', () => noise().png().toBuffer().then(firstHalf), /incomplete/],
    ['half a WebP', () => noise().webp().toBuffer().then(firstHalf), /incomplete/],
    ['a HEIC cut short', () => fixture('picture.heic').subarray(0, -40), /incomplete/],
    ['the first bytes of a PNG', async () => (await noise().png().toBuffer()).subarray(0, 14), /./],
  ] as const)('%s', async ([, make, message], { store }) => {
    await expect(store.savePicture(upload(await make()))).rejects.toMatchObject({
      status: 422,
      message: expect.stringMatching(message),
    });
    expectNothingKept(store);
  });

  test('over 100 megapixels, from the header alone', async ({ store }) => {
    const bytes = await plain(16, 16).jpeg().toBuffer();
    const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(10_001, frameHeader + 5);
    bytes.writeUInt16BE(10_000, frameHeader + 7);

    await expect(store.savePicture(upload(bytes))).rejects.toMatchObject({
      status: 422,
      code: 'too_many_pixels',
    });
  });

  test('as soon as it passes 20 MB', async ({ store }) => {
    const { source, taken } = endlessUpload();
    await expect(store.savePicture(source)).rejects.toMatchObject({
      status: 413,
      code: 'too_large',
    });
    expect(taken.megabytes).toBeLessThan(25);
  });

  test("but not for the disk's fault", async ({ store }) => {
    rmSync(store.directory, { recursive: true });
    await expect(store.savePicture(upload(fixture('picture.heic')))).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});

describe('names', () => {
  test('removing one takes all its widths and nothing else', async ({ store }) => {
    const bytes = await plain(9, 9).png().toBuffer();
    const kept = await store.savePicture(upload(bytes));
    const keptFiles = readdirSync(store.directory);
    const { name } = await store.savePicture(upload(bytes));

    await store.remove(name);
    await store.remove(name);
    await store.remove(`../media/${kept.name}`);

    expect(readdirSync(store.directory)).toEqual(keptFiles);
  });

  test('only our own are located', ({ store }) => {
    const id = 'a'.repeat(32);
    expect(store.locate(`${id}.mp4`, 240)).toBe(`${id}.mp4`);
    for (const name of ['', `../${id}.jpg`, `${id}.jpg\n`, `${id}-240.webp`, `${id}.svg`]) {
      expect(store.locate(name)).toBeNull();
    }
  });

  test('become addresses', () => {
    expect([mediaUrl('a.jpg'), mediaUrl(null)]).toEqual(['/media/a.jpg', null]);
  });
});

describe.skipIf(!existsSync(REAL_MEDIA))('real photos', () => {
  const real = (name: string) => upload(readFileSync(join(REAL_MEDIA, name)));

  test('one stored sideways shows like its upright twin', async ({ store }) => {
    const [upright, sideways] = await Promise.all(
      ['Portrait_1.jpg', 'Portrait_6.jpg'].map(async (file) => {
        const { name } = await store.savePicture(real(file));
        return sharp(stored(store, name)).resize(20).raw().toBuffer();
      }),
    );
    expect(sideways!.length).toBe(upright!.length);
    const gap = upright!.reduce((sum, value, at) => sum + Math.abs(value - sideways![at]!), 0);
    expect(gap / upright!.length).toBeLessThan(3);
  });

  test("an iPhone's HEIC loses its tags", async ({ store }) => {
    const saved = await store.savePicture(real('IMG_5195.HEIC'));
    expect(saved).toMatchObject({ width: 2048, height: 2644 });
    await expectNoMetadata(stored(store, saved.name));
  });
});
