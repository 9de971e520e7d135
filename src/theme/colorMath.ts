import { COLORS, type ColorScheme, type Swatch } from './colors';

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Mixes two `#RRGGBB` colours; `ratio` is the share of `color`, from 0 to 1. */
export function mixColors(color: string, otherColor: string, ratio: number): string {
  const otherChannels = parseChannels(otherColor);
  const digits = parseChannels(color).map((channel, index) =>
    Math.round(channel * ratio + (otherChannels[index] ?? 0) * (1 - ratio))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}

function getRelativeLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(color: string, otherColor: string): number {
  const luminances = [color, otherColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white where it reaches a contrast of 4.5 on `backgroundColor`, otherwise black. */
export function getReadableTextColor(backgroundColor: string): string {
  return getContrastRatio('#FFFFFF', backgroundColor) >= 4.5 ? '#FFFFFF' : '#000000';
}

/** Derives readable colours from any profile colour, since a restored profile can have any. */
export function createProfileSwatch(color: string, scheme: ColorScheme): Swatch {
  const { surface } = COLORS[scheme];
  if (scheme === 'light') {
    const tint = mixColors(color, surface, 0.2);
    const text = mixColors(color, '#000000', 0.7);
    const isReadable = getContrastRatio(text, tint) >= 4.5;
    return { text: isReadable ? text : COLORS.light.text, tint, bar: color };
  }
  const tint = mixColors(color, surface, 0.45);
  return { text: getReadableTextColor(tint), tint, bar: mixColors(color, '#FFFFFF', 0.8) };
}

/** Fades a swatch into the background. Opacity would take its text below a contrast of 4.5. */
export function createMutedSwatch({ bar }: Swatch, scheme: ColorScheme): Swatch {
  const { background, secondaryText, text } = COLORS[scheme];
  const tint = mixColors(bar, background, 0.12);
  return { text: getContrastRatio(secondaryText, tint) >= 4.5 ? secondaryText : text, tint, bar };
}
