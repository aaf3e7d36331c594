import { FULL_PICTURE_WIDTH, LIMITS, PICTURE_WIDTHS, type PictureWidth } from '@nightlife/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { Refusal } from '../refusal';
import type { HeicDecoder } from './heic';
import { damaged, PHOTO, requireType } from './upload';

/** The tallest texture that every phone can draw. */
const MAX_HEIGHT = 4096;
const THUMBHASH_SIDE = 100;

export interface RenderedPicture {
  width: number;
  height: number;
  thumbhash: string;
  sizes: { width: PictureWidth; bytes: Buffer }[];
}

function refuseAsDamaged(): never {
  throw damaged(PHOTO);
}

/** Judges the file by its header alone, so that nothing oversized is ever decoded. */
async function openPicture(bytes: Buffer, heic: HeicDecoder): Promise<Sharp> {
  requireType(await fileTypeFromBuffer(bytes), PHOTO);
  // Cameras write files that draw warnings and are whole, so only errors count.
  const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const header = await picture.metadata().catch(refuseAsDamaged);
  if (header.width * header.height > LIMITS.photoPixels) {
    const message = `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`;
    throw new Refusal(422, 'too_many_pixels', message);
  }
  if (header.format !== 'heif') return picture;

  const { data, width, height } = await heic.run(bytes).catch(refuseAsDamaged);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function encodeAt(picture: Sharp, width: PictureWidth): Promise<Buffer> {
  return width === FULL_PICTURE_WIDTH
    ? picture.jpeg({ quality: 85, progressive: true }).toBuffer()
    : picture.resize({ width, withoutEnlargement: true }).webp({ effort: 2 }).toBuffer();
}

async function thumbhashOf(picture: Sharp): Promise<string> {
  const { data, info } = await picture
    .resize(THUMBHASH_SIDE, THUMBHASH_SIDE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Decodes once, and encodes every kept width from bare pixels, which carry no metadata. */
export async function renderPicture(bytes: Buffer, heic: HeicDecoder): Promise<RenderedPicture> {
  const { data, info } = await (
    await openPicture(bytes, heic)
  )
    .resize(FULL_PICTURE_WIDTH, MAX_HEIGHT, { fit: 'inside', withoutEnlargement: true })
    .flatten()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  const { width, height, channels } = info;
  const upright = (): Sharp => sharp(data, { raw: { width, height, channels } });

  const sizes = await Promise.all(
    PICTURE_WIDTHS.map(async (kept) => ({ width: kept, bytes: await encodeAt(upright(), kept) })),
  );
  return { width, height, thumbhash: await thumbhashOf(upright()), sizes };
}
