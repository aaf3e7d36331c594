import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as a reader counts them: a flag or a family emoji is one. */
export const visibleLength = (text: string): number => countGraphemes(text);
