import type { CommitmentOccurrence } from '../../domain/commitments';
import type { Swatch } from '../../theme/colors';
import { markup, type Markup } from '../pdf/markup';
import { estimateTextWidth } from '../pdf/textWidth';
import {
  formatDayMarks,
  formatPrintedTimes,
  formatSwatchStyle,
  getPrintedLabel,
  renderDayWithoutShift,
  renderSegmentTimes,
} from './monthParts';
import type { PrintedDay } from './printedDays';

// All lengths are points.
const FONT_SIZE = 8;
const LINE_HEIGHT = 10;
const CELL_PADDING = 1.5;
const TEXT_PADDING = 2;
const BORDERS_HEIGHT = 1.5;
/** More would let one busy day stretch its whole week. */
const MAX_COMMITMENT_COUNT = 2;

export const ROSTER_CELL_STYLES = `
.cell { display: flex; flex-direction: column; justify-content: center; padding: ${CELL_PADDING}pt; font-size: ${FONT_SIZE}pt; line-height: ${LINE_HEIGHT}pt; text-align: center; }
.cell p { padding: 0 ${TEXT_PADDING}pt; }
.badge { flex: 1 0 auto; display: flex; flex-direction: column; justify-content: center; border-radius: 3pt; }`;

export interface RosterCell {
  body: Markup;
  /** An upper estimate of the height that the content needs. */
  height: number;
  overflowOccurrences: CommitmentOccurrence[];
}

/** Returns the width of a cell that holds `text` on one line. */
export function estimateCellWidth(text: string): number {
  return estimateTextWidth(text, FONT_SIZE) + 2 * (CELL_PADDING + TEXT_PADDING);
}

/** Returns the height of a cell of `width` in which each of `texts` wraps as a paragraph. */
export function estimateCellHeight(texts: readonly string[], width: number): number {
  const lineWidth = width - 2 * (CELL_PADDING + TEXT_PADDING);
  const lineCount = texts.reduce(
    (total, text) => total + Math.ceil(estimateTextWidth(text, FONT_SIZE) / lineWidth),
    0,
  );
  return Math.max(1, lineCount) * LINE_HEIGHT + 2 * CELL_PADDING + BORDERS_HEIGHT;
}

function renderBadge(day: PrintedDay, swatch: Swatch, hour24: boolean): Markup | null {
  if (day.segments.length === 0) return renderDayWithoutShift(day);
  const lines = day.segments.map(
    (segment) =>
      markup`<p><b>${getPrintedLabel(segment)}</b> ${renderSegmentTimes(segment, hour24)}</p>`,
  );
  return markup`<div class="badge${day.isChanged && ' changed'}" style="${formatSwatchStyle(swatch)}">${lines}</div>`;
}

/** Text wraps and the row grows, so nothing in a roster cell is shortened. */
export function renderRosterCell(
  day: PrintedDay,
  swatch: Swatch,
  width: number,
  hour24: boolean,
): RosterCell {
  const shown = day.commitments.slice(0, MAX_COMMITMENT_COUNT);
  const hidden = day.commitments.slice(MAX_COMMITMENT_COUNT);
  const marks = formatDayMarks(day, hidden.length);
  const badge = renderBadge(day, swatch, hour24);

  const badgeTexts = day.segments.map(
    (segment) => `${getPrintedLabel(segment)} ${formatPrintedTimes(segment, hour24)}`,
  );
  const texts = [
    ...(badge && badgeTexts.length === 0 ? ['Off'] : badgeTexts),
    ...shown.map(({ title, times }) => `${title} ${times}`),
    marks,
  ];
  const body = markup`<div class="cell">${badge}
${shown.map(({ title, times }) => markup`<p><b>${title}</b> <span class="times">${times}</span></p>`)}
${marks !== '' && markup`<p class="secondary">${marks}</p>`}
</div>`;
  return {
    body,
    height: estimateCellHeight(texts, width),
    overflowOccurrences: hidden.map(({ occurrence }) => occurrence),
  };
}
