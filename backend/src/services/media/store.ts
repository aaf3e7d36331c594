import { mkdirSync } from 'node:fs';
import { type FileHandle, mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { FULL_PICTURE_WIDTH, pictureWidthFor } from '@nightlife/core';

import { createHeicDecoder } from './heic';
import { fileAt, filesOf, isName, newName } from './names';
import { renderPicture } from './pictures';
import { PHOTO, VIDEO, withinLimit } from './upload';
import { withClip, writeClip } from './videos';

export interface StoredMedia {
  name: string;
  /** The size as shown, upright. */
  width: number;
  height: number;
  /** A blurred stand-in for a picture, in base64. */
  thumbhash: string | null;
  durationS: number | null;
}

type Write = (file: FileHandle) => Promise<void>;

async function flushed(path: string, flags: string, write?: Write): Promise<void> {
  const file = await open(path, flags);
  try {
    await write?.(file);
    await file.sync();
  } finally {
    await file.close();
  }
}

/** Pictures and videos on disk, with nothing in them of where, when or on what they were taken. */
export class MediaStore {
  private readonly heic = createHeicDecoder();

  constructor(readonly directory: string) {
    mkdirSync(directory, { recursive: true });
  }

  async savePicture(source: Readable): Promise<StoredMedia> {
    const upload = await buffer(withinLimit(source, PHOTO));
    const { sizes, ...picture } = await renderPicture(upload, this.heic);
    const name = newName();
    await this.keep(
      name,
      sizes.map(({ width, bytes }) => [fileAt(name, width), (file) => file.writeFile(bytes)]),
    );
    return { name, ...picture, durationS: null };
  }

  async saveVideo(source: Readable): Promise<StoredMedia> {
    // The upload still holds its location, so it waits outside what is served and backed up.
    const scratch = await mkdtemp(join(tmpdir(), 'nightlife-upload-'));
    try {
      const upload = join(scratch, 'video');
      await writeFile(upload, withinLimit(source, VIDEO));
      return await withClip(upload, async (clip) => {
        const { format, width, height, durationS } = clip;
        const name = newName(format.fileExtension);
        await this.keep(name, [[name, (file) => writeClip(clip, file)]]);
        return { name, width, height, thumbhash: null, durationS };
      });
    } finally {
      await rm(scratch, { recursive: true, force: true });
    }
  }

  async remove(name: string): Promise<void> {
    if (!isName(name)) return;
    await Promise.all(filesOf(name).map((file) => rm(join(this.directory, file), { force: true })));
  }

  /** The path, within `directory`, of the file that fills `pixels`. Null for no name of ours. */
  locate(name: string, pixels: number = FULL_PICTURE_WIDTH): string | null {
    return isName(name) ? fileAt(name, pictureWidthFor(pixels)) : null;
  }

  close(): Promise<void> {
    return this.heic.destroy();
  }

  /** Writes all of a name's files through to the disk, or leaves none of them. */
  private async keep(name: string, files: [path: string, write: Write][]): Promise<void> {
    try {
      for (const [path, write] of files) await flushed(join(this.directory, path), 'wx', write);
      // A new file outlasts a power cut only once its folder is flushed, which Windows cannot do.
      if (process.platform !== 'win32') await flushed(this.directory, 'r');
    } catch (error) {
      await this.remove(name);
      throw error;
    }
  }
}
