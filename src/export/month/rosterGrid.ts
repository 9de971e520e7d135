import { formatShortMonthName, formatShortWeekday } from '../../domain/dateFormat';
import { getDayOfMonth, getYearMonth } from '../../domain/dates';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import type { LocalDate, Profile, YearMonth } from '../../domain/types';
import { createProfileSwatch } from '../../theme/colorMath';
import type { MonthContent } from '../monthContent';
import { markup, type Markup } from '../pdf/markup';
import { PRINT_COLORS } from '../pdf/printDocument';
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
import {
  estimateCellHeight,
  estimateCellWidth,
  renderRosterCell,
  ROSTER_CELL_STYLES,
  type RosterCell,
} from './rosterCell';

// All lengths are points.
const HEADER_HEIGHT = 32;
const DATES_HEIGHT = 13;
const WEEK_GAP = 4;
const WEEK_BORDERS_HEIGHT = 1.5;
const MAX_NAME_WIDTH = 96;
/** The dot before a name. */
const DOT_WIDTH = 9;

const STYLES = `${ROSTER_CELL_STYLES}
header { display: flex; justify-content: space-between; height: ${HEADER_HEIGHT}pt; white-space: nowrap; }
header div { padding-top: 4pt; text-align: right; font-size: 9pt; line-height: 12pt; }
.roster { padding-top: ${WEEK_GAP}pt; }
.week { border: ${RULE}; border-radius: 5pt; }
.row { display: flex; }
.row + .row { border-top: 0.4pt solid ${PRINT_COLORS.border}; }
.row > :first-child { flex: none; text-align: left; }
.row > * + * { flex: 1 1 0; min-width: 0; border-left: ${RULE}; }
.dates { height: ${DATES_HEIGHT}pt; border-radius: 4.5pt 4.5pt 0 0; background: ${PRINT_COLORS.fill}; }
.dates b { font-size: 9pt; font-weight: 700; }`;

interface RosterRow {
  profile: Profile;
  /** Empty when the profile is in the zone that the header names. */
  zoneLabel: string;
  cellsByDate: Map<LocalDate, RosterCell>;
}

function getNameWidth(nameCells: readonly Pick<RosterRow, 'profile' | 'zoneLabel'>[]): number {
  const widths = nameCells.flatMap(({ profile, zoneLabel }) => [
    estimateCellWidth(profile.name),
    estimateCellWidth(zoneLabel),
  ]);
  return Math.min(MAX_NAME_WIDTH, Math.ceil(Math.max(...widths)) + DOT_WIDTH);
}

function estimateRowHeight(row: RosterRow, dates: readonly LocalDate[], nameWidth: number): number {
  const nameHeight = estimateCellHeight([row.profile.name, row.zoneLabel], nameWidth - DOT_WIDTH);
  return Math.max(nameHeight, ...dates.map((date) => row.cellsByDate.get(date)?.height ?? 0));
}

/** Returns what each row can grow by to fill one page. Negative when the month needs more. */
function getSpareRowHeight(rowHeights: readonly number[], weekCount: number, height: number) {
  const weekOverhead = DATES_HEIGHT + WEEK_GAP + WEEK_BORDERS_HEIGHT;
  const rowsHeight = rowHeights.reduce((total, rowHeight) => total + rowHeight, 0);
  return (height - HEADER_HEIGHT - weekCount * weekOverhead - rowsHeight) / rowHeights.length;
}

/** Names the weekday and the month in every week, so that each page stands alone. */
function renderDates(dates: readonly LocalDate[], month: YearMonth, nameWidth: number): Markup {
  const cells = dates.map((date) =>
    getYearMonth(date) === month
      ? markup`<div class="cell"><p>${formatShortWeekday(date)} <b>${getDayOfMonth(date)}</b> ${formatShortMonthName(date)}</p></div>`
      : markup`<div class="cell"></div>`,
  );
  return markup`<div class="row dates"><div style="width:${nameWidth}pt"></div>${cells}</div>`;
}

function renderRow(
  row: RosterRow,
  dates: readonly LocalDate[],
  nameWidth: number,
  spareRowHeight: number,
): Markup {
  const { profile, zoneLabel, cellsByDate } = row;
  const minHeight =
    spareRowHeight < 0 ? 0 : estimateRowHeight(row, dates, nameWidth) + spareRowHeight;
  const cells = dates.map(
    (date) => cellsByDate.get(date)?.body ?? markup`<div class="cell outside"></div>`,
  );
  return markup`<div class="row unbroken" style="min-height:${minHeight.toFixed(1)}pt">
<div class="cell" style="width:${nameWidth}pt"><p>${renderDot(profile.color)}<b>${profile.name}</b></p><p class="secondary">${zoneLabel}</p></div>
${cells}</div>`;
}

/**
 * Renders several profiles as one table per week with a named row per person, which needs no
 * colour to read. Pages break between weeks.
 */
export function renderRosterGrid(
  contents: readonly MonthContent[],
  options: GridOptions,
): RenderedGrid {
  const { month, width, height, hour24 } = options;
  const [mainZoneLabel = ''] = contents.map(({ profile }) => formatTimeZoneLabel(profile.timeZone));
  const people = contents.map((content) => {
    const zoneLabel = formatTimeZoneLabel(content.profile.timeZone);
    return {
      profile: content.profile,
      zoneLabel: zoneLabel === mainZoneLabel ? '' : zoneLabel,
      days: listPrintedDays(content, hour24),
    };
  });
  const nameWidth = getNameWidth(people);
  const cellWidth = (width - nameWidth) / 7;
  const rows = people.map(({ profile, zoneLabel, days }) => {
    const swatch = createProfileSwatch(profile.color, 'light');
    const cellsByDate = new Map(
      days.map((day) => [day.date, renderRosterCell(day, swatch, cellWidth, hour24)]),
    );
    return { profile, zoneLabel, cellsByDate };
  });

  const weeks = listWeeks(options);
  const rowHeights = weeks.flatMap((dates) =>
    rows.map((row) => estimateRowHeight(row, dates, nameWidth)),
  );
  const spareRowHeight = getSpareRowHeight(rowHeights, weeks.length, height);
  const weekTables = weeks.map((dates, weekIndex) => {
    const weekRows = rows.map((row) => renderRow(row, dates, nameWidth, spareRowHeight));
    // Moving a tall first week to the next page would leave the header alone on the first.
    return markup`<div class="roster${weekIndex > 0 && ' unbroken'}"><div class="week">${renderDates(dates, month, nameWidth)}${weekRows}</div></div>`;
  });

  const cells = rows.flatMap(({ cellsByDate }) => [...cellsByDate.values()]);
  const overflowOccurrences = new Set(cells.flatMap((cell) => cell.overflowOccurrences));
  const allDays = people.flatMap(({ days }) => days);
  const hasOtherZone = rows.some(({ zoneLabel }) => zoneLabel !== '');
  const body = markup`<header>${renderMonthHeading(month)}<div>
<p>${mainZoneLabel}${hasOtherZone && ', unless a row names another zone'}</p>
${renderKeys(allDays, overflowOccurrences.size > 0)}
</div></header>${weekTables}`;
  return { body, styles: STYLES, overflowOccurrences, overflowLegend: null };
}
