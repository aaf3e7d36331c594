// Plain JavaScript, so that a worker thread loads it the same from source and from the bundle.
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/** Decodes a HEIC file to upright RGBA pixels, which pass to the main thread without a copy. */
export default async function decodeHeic(buffer) {
  const pixels = await decode({ buffer });
  return move({ [transferableSymbol]: [pixels.data.buffer], [valueSymbol]: pixels });
}
