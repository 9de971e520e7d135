import { getContrastRatio } from './colorMath';
import { COLORS, PALETTES } from './colors';

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accent', 'danger', 'freeText', 'noticeText'].flatMap((text) =>
    ['background', 'surface', 'fill'].map((background) => [text, background]),
  ),
  ['onAccent', 'accent'],
  ['accent', 'accentTint'],
  ['freeText', 'freeTint'],
  ['noticeText', 'noticeTint'],
];

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, background) => {
    const colors = COLORS[scheme];

    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(PALETTES[scheme]))('%s text is readable on its tint', (_, swatch) => {
    expect(getContrastRatio(swatch.text, swatch.tint)).toBeGreaterThanOrEqual(4.5);
  });
});
