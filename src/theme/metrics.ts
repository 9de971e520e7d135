/** All values are points. Spacing elsewhere is in steps of 4. */
export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;

export const RADII = { card: 18, button: 15, cell: 11, badge: 8, round: 999 } as const;

export const TEXT_VARIANTS = {
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, fontWeight: '700' },
  heading: { fontSize: 21, lineHeight: 26, letterSpacing: -0.4, fontWeight: '700' },
  large: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 17, letterSpacing: 0, fontWeight: '400' },
  /** For seven-column grids and axis labels only. */
  grid: { fontSize: 11, lineHeight: 14, letterSpacing: -0.1, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
