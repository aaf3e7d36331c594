import fc from 'fast-check';
import { expect, test } from 'vitest';

import { visibleLength } from '../src';
import { captionSchema } from '../src/schemas';
import { SEEDED } from './newYork';

test('500 flags fit a caption and 501 do not', () => {
  expect(captionSchema.safeParse('🇹🇹'.repeat(500)).success).toBe(true);
  expect(captionSchema.safeParse('🇹🇹'.repeat(501)).success).toBe(false);
});

test('one character under a heap of accents is refused', () => {
  const heap = `a${'\u0301'.repeat(9000)}`;
  expect(visibleLength(heap)).toBe(1);
  expect(captionSchema.safeParse(heap).success).toBe(false);
});

test('length agrees with Intl.Segmenter', () => {
  const unit = fc.constantFrom(
    'a',
    ' ',
    '\u0301',
    '\u200d',
    '🇹',
    '🇯🇲',
    '👩',
    '🏾',
    '👨‍👩‍👧',
    '한',
    '\r',
    '\n',
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(visibleLength(text)).toBe([...new Intl.Segmenter().segment(text)].length);
    }),
    SEEDED,
  );
});
