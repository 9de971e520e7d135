import type { CommitmentOccurrence } from '../../domain/commitments';
import { getDayOfMonth } from '../../domain/dates';
import { getSegmentPaletteName } from '../../domain/segments';
import type { SegmentDefinition } from '../../domain/types';
import { PALETTES } from '../../theme/colors';
import { markup, type Markup } from '../pdf/markup';
import { estimateTextWidth, fitText } from '../pdf/textWidth';
import {
  formatDayMarks,
  formatPrintedTimes,
  formatSwatchStyle,
  getPrintedLabel,
  renderDayWithoutShift,
  renderSegmentTimes,
} from './monthParts';
import type { PrintedCommitment, PrintedDay } from './printedDays';
import { ICON_ADVANCE_EM, renderShiftIcon } from './shiftIcons';

/** The outer size of a cell, in points like every length in this file. */
export interface CellOptions {
  width: number;
  height: number;
  hour24: boolean;
}

const CELL_PADDING = 3;
const BADGE_PADDING = 3;
const DATE_HEIGHT = 14;
/** Badge heights include the gap above the badge. */
const TWO_LINE_BADGE_HEIGHT = 25;
const ONE_LINE_BADGE_HEIGHT = 13;
const LINE_HEIGHT = 10;
const LABEL_FONT_SIZE = 11;
const SMALL_FONT_SIZE = 8;

export const CELL_STYLES = `
.cell { display: flex; flex-direction: column; padding: ${CELL_PADDING}pt; font-size: ${SMALL_FONT_SIZE}pt; line-height: ${LINE_HEIGHT}pt; white-space: nowrap; }
.date { display: flex; justify-content: space-between; align-items: baseline; height: ${DATE_HEIGHT}pt; padding: 0 1pt; }
.date b { font-size: 12pt; line-height: ${DATE_HEIGHT - 1}pt; }
.date span { font-size: 7.5pt; font-weight: 600; }
.cell .badge { flex: 1 0 auto; display: flex; flex-direction: column; justify-content: center; margin-top: 1pt; border-radius: 5pt; text-align: center; }
.label { font-size: ${LABEL_FONT_SIZE}pt; line-height: 13pt; font-weight: 700; }
.label + .times { font-size: 9pt; font-weight: 500; }
.cell .off { font-size: ${LABEL_FONT_SIZE}pt; }
.commitments { padding: 1pt 1pt 0; }`;

interface CommitmentLayout {
  lines: Markup[];
  hiddenCount: number;
  overflowOccurrences: CommitmentOccurrence[];
}

/** Gives a commitment one line, or two when its title does not fit beside its times. */
function layOutCommitments(
  commitments: readonly PrintedCommitment[],
  width: number,
  maxLineCount: number,
): CommitmentLayout {
  const layout: CommitmentLayout = { lines: [], hiddenCount: 0, overflowOccurrences: [] };
  for (const { occurrence, title, times } of commitments) {
    const fittedTitle = fitText(title, SMALL_FONT_SIZE, width);
    const lines =
      estimateTextWidth(`${title} ${times}`, SMALL_FONT_SIZE) <= width
        ? [markup`<p><b>${title}</b> ${times}</p>`]
        : [markup`<p><b>${fittedTitle}</b></p>`, markup`<p>${times}</p>`];
    const isHidden = layout.hiddenCount > 0 || layout.lines.length + lines.length > maxLineCount;
    if (isHidden) layout.hiddenCount += 1;
    else layout.lines.push(...lines);
    if (isHidden || fittedTitle !== title) layout.overflowOccurrences.push(occurrence);
  }
  return layout;
}

// A shortened label is given in full in the legend.

function renderTwoLineBadge(segment: SegmentDefinition, width: number, hour24: boolean): Markup {
  const labelWidth = width - ICON_ADVANCE_EM * LABEL_FONT_SIZE;
  const label = fitText(getPrintedLabel(segment), LABEL_FONT_SIZE, labelWidth);
  return markup`<p class="label">${renderShiftIcon(segment)}${label}</p>${renderSegmentTimes(segment, hour24)}`;
}

function renderOneLineBadge(segment: SegmentDefinition, width: number, hour24: boolean): Markup {
  const timesWidth = estimateTextWidth(` ${formatPrintedTimes(segment, hour24)}`, SMALL_FONT_SIZE);
  const label = fitText(getPrintedLabel(segment), SMALL_FONT_SIZE, width - timesWidth);
  return markup`<p><b>${label}</b> ${renderSegmentTimes(segment, hour24)}</p>`;
}

function renderBadges(day: PrintedDay, isTwoLine: boolean, width: number, hour24: boolean) {
  if (day.segments.length === 0) return renderDayWithoutShift(day);
  const renderContent = isTwoLine ? renderTwoLineBadge : renderOneLineBadge;
  return day.segments.map((segment) => {
    const style = formatSwatchStyle(PALETTES.light[getSegmentPaletteName(segment)]);
    const content = renderContent(segment, width - 2 * BADGE_PADDING, hour24);
    return markup`<div class="badge${day.isChanged && ' changed'}" style="${style}">${content}</div>`;
  });
}

/** Every shift is always drawn. Commitments take the remaining height, and the rest overflow. */
export function renderCalendarCell(day: PrintedDay, { width, height, hour24 }: CellOptions) {
  const innerWidth = width - 2 * CELL_PADDING - 2;
  const innerHeight = height - 2 * CELL_PADDING - DATE_HEIGHT - 2;
  const segmentCount = day.segments.length;
  const isTwoLine =
    segmentCount === 1 ||
    (segmentCount > 1 &&
      segmentCount * TWO_LINE_BADGE_HEIGHT + day.commitments.length * 2 * LINE_HEIGHT <=
        innerHeight);
  const badgeCount = Math.max(segmentCount, Number(day.isChanged || day.isUnknown));
  const badgesHeight = badgeCount * (isTwoLine ? TWO_LINE_BADGE_HEIGHT : ONE_LINE_BADGE_HEIGHT);
  const maxLineCount = Math.floor((innerHeight - badgesHeight) / LINE_HEIGHT);

  const { lines, hiddenCount, overflowOccurrences } = layOutCommitments(
    day.commitments,
    innerWidth,
    maxLineCount,
  );
  const body = markup`<div class="cell">
<p class="date"><b>${getDayOfMonth(day.date)}</b> <span class="secondary">${formatDayMarks(day, hiddenCount)}</span></p>
${renderBadges(day, isTwoLine, innerWidth, hour24)}
${lines.length > 0 && markup`<div class="commitments">${lines}</div>`}
</div>`;
  return { body, overflowOccurrences };
}
