import { join } from 'node:path';

import { Piscina } from 'piscina';

import { BACKEND_ROOT } from '../../paths';

export interface RgbaPixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

export type HeicDecoder = Piscina<Uint8Array, RgbaPixels>;

/**
 * sharp cannot decode HEIC, and the decoder that can would block the event loop. Its WebAssembly
 * memory never shrinks, so threads are few and end when idle.
 */
export const createHeicDecoder = (): HeicDecoder =>
  new Piscina({
    filename: join(BACKEND_ROOT, 'workers/heic.js'),
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30_000,
  });
