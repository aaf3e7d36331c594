import { LIMITS } from '../limits';

/** The widths in pixels at which every picture is kept. The last is the one served by default. */
export const PICTURE_WIDTHS = [240, 720, 1200, 2048] as const;
export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

export const FULL_PICTURE_WIDTH: PictureWidth = 2048;

/** The smallest kept width that fills `pixels`. */
export const pictureWidthFor = (pixels: number): PictureWidth =>
  PICTURE_WIDTHS.find((width) => width >= pixels) ?? FULL_PICTURE_WIDTH;

export const pictureUrl = (url: string, pixels: number): string =>
  `${url}?w=${pictureWidthFor(pixels)}`;

export const isClipTooLong = (seconds: number): boolean =>
  seconds > LIMITS.videoSeconds + LIMITS.videoGraceSeconds;
