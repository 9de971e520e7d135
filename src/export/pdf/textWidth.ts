import { truncateMiddle } from '../../domain/textFormat';

/** Upper estimates of a semibold glyph's advance in ems. The first matching pattern applies. */
const GLYPH_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ .,:;'’!|Iijl]/, 0.31],
  [/[frt()/-]/, 0.45],
  [/[MW@%…]/, 1.05],
  [/[mw]/, 0.9],
  [/[A-Z&]/, 0.76],
  [/[ -~à-ÿ–·]/, 0.63],
  [/[\u00a0-\u06ff]/, 1],
];
/** Emoji, ideographs and every other script. */
const WIDEST_GLYPH_WIDTH = 1.4;

/** In points. The layout is decided before the web view can measure anything. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST_GLYPH_WIDTH;
  }
  return widthEm * fontSize;
}

/** Shortens `text` until it fits `maxWidth` points. Returns "" when not even "a…z" would fit. */
export function fitText(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  let fittedText = '';
  for (let length = 3; length < text.length; length += 1) {
    const candidate = truncateMiddle(text, length);
    if (estimateTextWidth(candidate, fontSize) > maxWidth) break;
    fittedText = candidate;
  }
  return fittedText;
}
