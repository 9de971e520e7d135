import { getShiftKind, type SegmentTimes } from '../../domain/segments';
import { SHIFT_ICON_PATHS } from '../../theme/shiftIconPaths';
import { markup, type Markup } from '../pdf/markup';

/** The width of an icon and the gap after it, in ems. */
export const ICON_ADVANCE_EM = 1.3;

export const ICON_STYLES = `
svg { width: 1em; height: 1em; margin-right: 0.3em; vertical-align: -0.14em; fill: none; stroke: currentColor; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }`;

/** Tells the kinds of shift apart on a monochrome printer. */
export function renderShiftIcon(segment: SegmentTimes): Markup {
  return markup`<svg viewBox="0 0 24 24"><path d="${SHIFT_ICON_PATHS[getShiftKind(segment)]}"/></svg>`;
}
