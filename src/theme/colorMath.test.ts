import fc from 'fast-check';

import { PROPERTY_SEED } from '../testing/scheduleArbitraries';
import { createMutedSwatch, createProfileSwatch, getContrastRatio, mixColors } from './colorMath';

test('black on white has a contrast of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('mixColors weights the first colour by ratio', () => {
  expect(mixColors('#FF0000', '#0000FF', 0.8)).toBe('#cc0033');
});

test.each(['light', 'dark'])('any profile colour gives a readable %s swatch', (scheme) => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (rgb) => {
      const { text, tint } = createProfileSwatch(`#${rgb.toString(16).padStart(6, '0')}`, scheme);

      expect(getContrastRatio(text, tint)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: PROPERTY_SEED, numRuns: 500 },
  );
});

test.each(['light', 'dark'])('any bar colour gives a readable muted %s swatch', (scheme) => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (rgb) => {
      const bar = `#${rgb.toString(16).padStart(6, '0')}`;
      const { text, tint } = createMutedSwatch({ bar }, scheme);

      expect(getContrastRatio(text, tint)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: PROPERTY_SEED, numRuns: 500 },
  );
});
