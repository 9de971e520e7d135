import { splitIntoChunks } from '../../domain/collections';
import type { CommitmentOccurrence } from '../../domain/commitments';
import { formatMonthName } from '../../domain/dateFormat';
import { getMonthGridRange, getYear, listDates } from '../../domain/dates';
import { getSegmentLabel, type SegmentTimes } from '../../domain/segments';
import { formatCompactTime } from '../../domain/timeFormat';
import type { LocalDate, SegmentDefinition, Settings, YearMonth } from '../../domain/types';
import type { Swatch } from '../../theme/colors';
import { markup, type Markup } from '../pdf/markup';
import { PRINT_COLORS } from '../pdf/printDocument';
import { convertToSingleLine } from '../plainText';
import type { PrintedDay } from './printedDays';

export interface GridOptions extends Settings {
  month: YearMonth;
  /** The area that the grid may fill on the first page, in points. */
  width: number;
  height: number;
}

export interface RenderedGrid {
  body: Markup;
  styles: string;
  /** The occurrences that a cell omits or shortens. The list after the grid gives them in full. */
  overflowOccurrences: Set<CommitmentOccurrence>;
  /** The part of the legend that did not fit on the first page. */
  overflowLegend: Markup | null;
}

export const RULE = `0.6pt solid ${PRINT_COLORS.rule}`;

export const SHARED_STYLES = `
.dot { display: inline-block; width: 0.7em; height: 0.7em; margin-right: 0.4em; border-radius: 50%; }
.outside { background: ${PRINT_COLORS.background}; }
.changed, .sample { border: 0.9pt dashed; }
.off { color: ${PRINT_COLORS.secondaryText}; text-align: center; }
.unknown { color: ${PRINT_COLORS.secondaryText}; font-style: italic; text-align: center; }
.times { white-space: nowrap; }
sup { font-size: 0.75em; line-height: 0; vertical-align: 0.3em; }
.keys { font-size: 8pt; line-height: 11pt; color: ${PRINT_COLORS.secondaryText}; white-space: nowrap; }
.keys > span + span { margin-left: 12pt; }
.sample { display: inline-block; width: 14pt; height: 8pt; margin-right: 3pt; border-radius: 2pt; vertical-align: -1pt; }`;

export function listWeeks({ month, weekStart }: GridOptions): LocalDate[][] {
  return splitIntoChunks(listDates(getMonthGridRange(month, weekStart)), 7);
}

export function getPrintedLabel(segment: SegmentDefinition): string {
  return convertToSingleLine(getSegmentLabel(segment));
}

export function formatSwatchStyle({ text, tint }: Swatch): string {
  return `color:${text};background:${tint}`;
}

export function renderMonthHeading(month: YearMonth): Markup {
  return markup`<h1>${formatMonthName(month)} <span>${getYear(month)}</span></h1>`;
}

export function renderDot(color: string): Markup {
  return markup`<span class="dot" style="background:${color}"></span>`;
}

/** "07:00–19:00" or "7am–7pm". */
function formatCompactTimeRange({ start, end }: SegmentTimes, hour24: boolean): string {
  return `${formatCompactTime(start, hour24)}–${formatCompactTime(end, hour24)}`;
}

/** The text of `renderSegmentTimes`, for estimating its width. */
export function formatPrintedTimes(segment: SegmentTimes, hour24: boolean): string {
  const times = formatCompactTimeRange(segment, hour24);
  return segment.overnight ? `${times}+1` : times;
}

export function renderSegmentTimes(segment: SegmentTimes, hour24: boolean): Markup {
  const times = formatCompactTimeRange(segment, hour24);
  return markup`<span class="times">${times}${segment.overnight && markup`<sup>+1</sup>`}</span>`;
}

/** A day off stays blank, unless it is a change from the rotation. */
export function renderDayWithoutShift({ isChanged, isUnknown }: PrintedDay): Markup | null {
  if (isUnknown) return markup`<div class="badge unknown">Not entered</div>`;
  return isChanged ? markup`<div class="badge off changed">Off</div>` : null;
}

/** Explains the symbols that occur in `days`, on one line. */
export function renderKeys(days: readonly PrintedDay[], hasOverflow: boolean): Markup {
  const keys = [
    days.some(({ segments }) => segments.some(({ overnight }) => overnight)) &&
      markup`<b>+1</b> Ends the next day`,
    days.some(({ isChanged }) => isChanged) &&
      markup`<span class="sample"></span>Changed from the rotation`,
    (hasOverflow || days.some(({ hasNote }) => hasNote)) && markup`Details follow the calendar`,
  ];
  return markup`<p class="keys">${keys.map((key) => key && markup`<span>${key}</span>`)}</p>`;
}

/** "Note · +2 more", which points to the list after the grid. Empty when there is neither. */
export function formatDayMarks({ hasNote }: PrintedDay, hiddenCount: number): string {
  return [hasNote && 'Note', hiddenCount > 0 && `+${hiddenCount} more`].filter(Boolean).join(' · ');
}
