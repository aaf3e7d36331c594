import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { describe, expect } from 'vitest';

import {
  endlessUpload,
  expectNothingKept,
  fixture,
  REAL_MEDIA,
  stored,
  test,
  upload,
} from './support';

const open = (bytes: Buffer) =>
  new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

/** Each track's codec and packets. */
async function contentOf(bytes: Buffer) {
  const content: Record<string, string[]> = {};
  for (const track of await open(bytes).getTracks()) {
    const packets: string[] = (content[String(await track.getCodec())] = []);
    for await (const { data } of new EncodedPacketSink(track).packets()) {
      packets.push(Buffer.from(data).toString('base64'));
    }
  }
  return content;
}

describe('saving a video', () => {
  test.for([
    ['clip-2s.mp4', '.mp4', 96, 160],
    ['clip-2s-turned.mov', '.mp4', 160, 96],
    ['clip-2s.webm', '.webm', 96, 160],
    ['clip-2s-no-duration.webm', '.webm', 96, 160],
  ] as const)('keeps the picture and sound of %s', async (row, { store }) => {
    const [file, extension, width, height] = row;
    const saved = await store.saveVideo(upload(fixture(file)));

    expect(saved).toMatchObject({ width, height, thumbhash: null });
    expect(saved.name.slice(32)).toBe(extension);
    expect(saved.durationS).toBeCloseTo(2, 0);
    const kept = stored(store, saved.name);
    expect(Object.keys(await contentOf(kept))).toHaveLength(2);
    expect(await contentOf(kept)).toEqual(await contentOf(fixture(file)));
    expect(await (await open(kept).getPrimaryVideoTrack())!.getDisplayWidth()).toBe(width);
    expect(await open(kept).getDurationFromMetadata()).toBeCloseTo(2, 0);
    expect(readdirSync(join(store.directory, '..'))).toEqual(['media']);
  });

  test.for(['clip-2s.mp4', 'clip-2s.webm'])('drops the tags of %s', async (file, { store }) => {
    expect((await open(fixture(file)).getMetadataTags()).creationTime).toBeDefined();

    const kept = stored(store, (await store.saveVideo(upload(fixture(file)))).name);

    expect(await open(kept).getMetadataTags()).toEqual({});
    expect(kept.toString('latin1')).not.toMatch(/Test phone|40\.7061|loci/);
  });

  test('puts the index first, in a file that browsers take for MP4', async ({ store }) => {
    for (const file of ['clip-2s.mp4', 'clip-2s-turned.mov']) {
      const kept = stored(store, (await store.saveVideo(upload(fixture(file)))).name);
      expect(kept.toString('latin1', 4, 12)).toBe('ftypisom');
      expect(kept.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
    }
  });

  test('takes 15.5 seconds, without sound', async ({ store }) => {
    const saved = await store.saveVideo(upload(fixture('clip-15.5s.mp4')));
    expect(saved.durationS).toBe(15.5);

    await store.remove(saved.name);
    expectNothingKept(store);
  });

  test.skipIf(!existsSync(REAL_MEDIA))("strips an iPhone's clip", async ({ store }) => {
    const original = readFileSync(join(REAL_MEDIA, 'meta.mov'));
    const saved = await store.saveVideo(upload(original));

    expect(saved).toMatchObject({ width: 720, height: 1280 });
    const kept = stored(store, saved.name);
    expect(Object.keys(await contentOf(kept))).toEqual(['avc', 'aac']);
    for (const trace of ['+27.1281', 'iPhone', '2019-02-12', 'mebx', 'Core Media']) {
      expect([trace, original.includes(trace), kept.includes(trace)]).toEqual([trace, true, false]);
    }
  });
});

describe('refusing a video', () => {
  test.for([
    ['40 seconds of MP4', fixture('clip-40s.mp4'), 'video_too_long'],
    ['40 unstated seconds of WebM', fixture('clip-40s-no-duration.webm'), 'video_too_long'],
    ['an empty file', Buffer.alloc(0), 'empty_media'],
    ['text', Buffer.from('not a video'), 'unsupported_media'],
    ['a photo', fixture('picture.heic'), 'unsupported_media'],
    ['an MP4 cut before its index', fixture('clip-2s.mp4').subarray(0, 5000), 'damaged_media'],
    ['a MOV cut after its index', fixture('clip-2s-turned.mov').subarray(0, 8000), 'damaged_media'],
    ['half a WebM', fixture('clip-2s.webm').subarray(0, 4000), 'damaged_media'],
  ] as const)('%s', async ([, bytes, code], { store }) => {
    await expect(store.saveVideo(upload(bytes))).rejects.toMatchObject({ status: 422, code });
    expectNothingKept(store);
  });

  test('as soon as it passes 100 MB', async ({ store }) => {
    const { source, taken } = endlessUpload();
    await expect(store.saveVideo(source)).rejects.toMatchObject({ status: 413, code: 'too_large' });
    expect(taken.megabytes).toBeLessThan(105);
    expectNothingKept(store);
  });

  test('that the multipart parser cut off at its own limit', async ({ store }) => {
    const source = Object.assign(upload(fixture('clip-2s.mp4')), { truncated: true });
    await expect(store.saveVideo(source)).rejects.toMatchObject({ status: 413, code: 'too_large' });
  });

  test("but not for the disk's fault", async ({ store }) => {
    rmSync(store.directory, { recursive: true });
    await expect(store.saveVideo(upload(fixture('clip-2s.mp4')))).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});
