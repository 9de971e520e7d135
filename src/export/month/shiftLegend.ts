import { compareStrings, groupByKey } from '../../domain/collections';
import { getSegmentPaletteName } from '../../domain/segments';
import type { Shift } from '../../domain/shifts';
import { getShiftTypeKey } from '../../domain/shiftTypes';
import { PALETTES } from '../../theme/colors';
import { markup, type Markup } from '../pdf/markup';
import { estimateTextWidth } from '../pdf/textWidth';
import {
  formatPrintedTimes,
  formatSwatchStyle,
  getPrintedLabel,
  renderSegmentTimes,
} from './monthParts';
import { ICON_ADVANCE_EM, renderShiftIcon } from './shiftIcons';

// All lengths are points.
const FONT_SIZE = 8;
const CHIP_PADDING = 5;
const ENTRY_GAP = 12;
export const LEGEND_LINE_HEIGHT = 16;

export const LEGEND_STYLES = `
.legend { font-size: ${FONT_SIZE}pt; line-height: ${LEGEND_LINE_HEIGHT}pt; }
.legend > span { display: inline-block; margin-right: ${ENTRY_GAP}pt; white-space: nowrap; vertical-align: top; }
.legend b { padding: 1.5pt ${CHIP_PADDING}pt; border-radius: 4pt; }`;

function countLines(entryWidths: readonly number[], lineWidth: number): number {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const entryWidth of entryWidths) {
    if (entryWidth > remainingWidth) {
      lineCount += 1;
      remainingWidth = lineWidth;
    }
    remainingWidth -= entryWidth;
  }
  return lineCount;
}

/** Lists each distinct shift with its full label, its times and how often it occurs. */
export function renderShiftLegend(
  shifts: readonly Shift[],
  width: number,
  hour24: boolean,
): { body: Markup; lineCount: number } {
  const segments = shifts
    .map(({ segment }) => segment)
    .sort((first, second) => compareStrings(first.start, second.start));
  const groups = groupByKey(segments, (segment) => getShiftTypeKey([segment]));

  const entries = [...groups.values()].flatMap((group) => {
    const [segment] = group;
    if (!segment) return [];
    const label = getPrintedLabel(segment);
    const count = `× ${group.length}`;
    const text = `${label} ${formatPrintedTimes(segment, hour24)} ${count}`;
    const style = formatSwatchStyle(PALETTES.light[getSegmentPaletteName(segment)]);
    const decorationWidth = ICON_ADVANCE_EM * FONT_SIZE + 2 * CHIP_PADDING + ENTRY_GAP;
    return {
      width: estimateTextWidth(text, FONT_SIZE) + decorationWidth,
      body: markup`<span><b style="${style}">${renderShiftIcon(segment)}${label}</b> ${renderSegmentTimes(segment, hour24)} <span class="secondary">${count}</span></span>`,
    };
  });

  return {
    body: markup`<div class="legend">${entries.map(({ body }) => body)}</div>`,
    lineCount: countLines(
      entries.map((entry) => entry.width),
      width,
    ),
  };
}
