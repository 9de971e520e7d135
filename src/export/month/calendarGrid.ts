import { getWeekdayName } from '../../domain/dateFormat';
import { listWeekdays } from '../../domain/dates';
import { formatCount } from '../../domain/textFormat';
import { formatDecimalHours } from '../../domain/timeFormat';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { calculateTotals } from '../../domain/totals';
import type { MonthContent } from '../monthContent';
import { markup, type Markup } from '../pdf/markup';
import { estimateTextWidth } from '../pdf/textWidth';
import { convertToSingleLine } from '../plainText';
import { CELL_STYLES, renderCalendarCell } from './calendarCell';
import {
  listWeeks,
  renderDot,
  renderKeys,
  renderMonthHeading,
  RULE,
  type GridOptions,
  type RenderedGrid,
} from './monthParts';
import { listPrintedDays } from './printedDays';
import { ICON_STYLES } from './shiftIcons';
import { LEGEND_LINE_HEIGHT, LEGEND_STYLES, renderShiftLegend } from './shiftLegend';

// All lengths are points. The heights are fixed, so that the calendar is exactly one page.
const HEADER_HEIGHT = 36;
const WEEKDAYS_HEIGHT = 16;
const LEGEND_GAP = 5;
const KEYS_HEIGHT = 13;
const MAX_LEGEND_LINE_COUNT = 2;
/** The width of the longest heading, "September 2026", with the gap and the dot after it. */
const HEADING_WIDTH = 220;
const MAX_NAME_FONT_SIZE = 15;

const STYLES = `${ICON_STYLES}${CELL_STYLES}${LEGEND_STYLES}
header { display: flex; justify-content: space-between; height: ${HEADER_HEIGHT}pt; white-space: nowrap; }
header div { text-align: right; font-size: 9pt; line-height: 12pt; }
.name { font-weight: 700; line-height: 18pt; }
.weekdays, .week { display: flex; }
.weekdays > *, .week > * { flex: 1 1 0; min-width: 0; }
.weekdays { height: ${WEEKDAYS_HEIGHT}pt; font-size: 9pt; font-weight: 600; }
.weekdays p { padding-left: 4pt; }
.weeks { margin-bottom: ${LEGEND_GAP}pt; border: ${RULE}; border-radius: 7pt; overflow: hidden; }
.week + .week { border-top: ${RULE}; }
.week > * + * { border-left: ${RULE}; }
.keys { padding-top: 2pt; }`;

function renderHeader({ profile, days }: MonthContent, { month, width }: GridOptions): Markup {
  const name = convertToSingleLine(profile.name);
  const fittingFontSize = Math.floor((width - HEADING_WIDTH) / estimateTextWidth(name, 1));
  const { shiftCount, workedMin } = calculateTotals(days);
  const facts = [
    formatCount(shiftCount, 'shift'),
    formatDecimalHours(workedMin),
    formatTimeZoneLabel(profile.timeZone),
  ];
  return markup`<header>${renderMonthHeading(month)}<div>
<p class="name" style="font-size:${Math.min(MAX_NAME_FONT_SIZE, fittingFontSize)}pt">${renderDot(profile.color)}${name}</p>
<p class="secondary">${facts.join(' · ')}</p>
</div></header>`;
}

/** Renders one profile's month as a wall calendar, in which colour is the kind of shift. */
export function renderCalendarGrid(content: MonthContent, options: GridOptions): RenderedGrid {
  const { width, height, hour24, weekStart } = options;
  const weeks = listWeeks(options);
  const days = listPrintedDays(content, hour24);
  const legend = renderShiftLegend(content.shifts, width, hour24);
  const isLegendInline = legend.lineCount <= MAX_LEGEND_LINE_COUNT;

  const legendHeight = isLegendInline ? legend.lineCount * LEGEND_LINE_HEIGHT : 0;
  const reservedHeight = HEADER_HEIGHT + WEEKDAYS_HEIGHT + LEGEND_GAP + legendHeight + KEYS_HEIGHT;
  const weekHeight = Math.floor((height - reservedHeight) / weeks.length);
  const cellOptions = { width: width / 7, height: weekHeight, hour24 };
  const cellsByDate = new Map(days.map((day) => [day.date, renderCalendarCell(day, cellOptions)]));
  const overflowOccurrences = new Set(
    [...cellsByDate.values()].flatMap((cell) => cell.overflowOccurrences),
  );

  const weekRows = weeks.map((dates) => {
    const cells = dates.map(
      (date) => cellsByDate.get(date)?.body ?? markup`<div class="cell outside"></div>`,
    );
    return markup`<div class="week" style="height:${weekHeight}pt">${cells}</div>`;
  });
  const weekdayNames = listWeekdays(weekStart).map(getWeekdayName);
  const body = markup`${renderHeader(content, options)}
<div class="weekdays secondary">${weekdayNames.map((name) => markup`<p>${name}</p>`)}</div>
<div class="weeks">${weekRows}</div>
${isLegendInline && legend.body}
${renderKeys(days, overflowOccurrences.size > 0 || !isLegendInline)}`;

  return {
    body,
    styles: STYLES,
    overflowOccurrences,
    overflowLegend: isLegendInline ? null : legend.body,
  };
}
