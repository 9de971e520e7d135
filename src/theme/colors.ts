import type { PaletteName } from '../domain/types';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F4F4F8',
  surface: '#FFFFFF',
  fill: '#E9E9F0',
  raisedFill: '#FFFFFF',
  border: '#E2E3EA',
  text: '#14151A',
  secondaryText: '#5F6372',
  accent: '#4549D0',
  onAccent: '#FFFFFF',
  accentTint: '#E6E7FC',
  freeText: '#0B7552',
  freeTint: '#D5F3E4',
  freeBar: '#22B07D',
  noticeText: '#8A4B00',
  noticeTint: '#FFF1D6',
  danger: '#C22F2F',
  sleep: '#C3C6DE',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#0B0C10',
    surface: '#181920',
    fill: '#262832',
    raisedFill: '#444758',
    border: '#2A2C36',
    text: '#F3F4F8',
    secondaryText: '#A0A4B3',
    accent: '#A3A8FF',
    onAccent: '#14153A',
    accentTint: '#25274D',
    freeText: '#6FE0B1',
    freeTint: '#12352A',
    freeBar: '#34C791',
    noticeText: '#FFCB7A',
    noticeTint: '#3A2A0E',
    danger: '#FF8A80',
    sleep: '#474B69',
  },
};

/** `text` is readable on `tint`; `bar` is for timelines and carries no text. */
export interface Swatch {
  text: string;
  tint: string;
  bar: string;
}

export type Palette = Record<PaletteName, Swatch>;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    orange: { text: '#96300F', tint: '#FFDDCF', bar: '#EE6B3B' },
    indigo: { text: '#FFFFFF', tint: '#383B94', bar: '#5458D6' },
    teal: { text: '#0B6472', tint: '#CDF1F5', bar: '#1FB2C7' },
    amber: { text: '#7A4700', tint: '#FFE5AE', bar: '#F5A623' },
    rose: { text: '#9C1F4E', tint: '#FFDAE6', bar: '#EC5C8F' },
    green: { text: '#2F5E12', tint: '#DDF2C8', bar: '#6FB536' },
    violet: { text: '#5B2BA8', tint: '#EADDFF', bar: '#9A66EE' },
    slate: { text: '#3B4252', tint: '#DFE3EB', bar: '#7C869B' },
  },
  dark: {
    orange: { text: '#FFC0A6', tint: '#4C2112', bar: '#EE6B3B' },
    indigo: { text: '#E1E2FF', tint: '#33368A', bar: '#8185F5' },
    teal: { text: '#9BE7F2', tint: '#0F3A41', bar: '#1FB2C7' },
    amber: { text: '#FFD98A', tint: '#46320B', bar: '#F5A623' },
    rose: { text: '#FFB3CD', tint: '#4A1A2D', bar: '#EC5C8F' },
    green: { text: '#BFE89A', tint: '#253D14', bar: '#6FB536' },
    violet: { text: '#D6BFFF', tint: '#37225C', bar: '#9A66EE' },
    slate: { text: '#D5DAE5', tint: '#333845', bar: '#7C869B' },
  },
};
