import { groupByKey } from '../../domain/collections';
import { formatShortMonthName, formatShortWeekday } from '../../domain/dateFormat';
import { getDayOfMonth, getYearMonth } from '../../domain/dates';
import { formatList } from '../../domain/textFormat';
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
const HEADER_HEIGHT = 36;
const DATES_HEIGHT = 13;
const WEEK_GAP = 4;
const WEEK_BORDERS_HEIGHT = 1.5;
const MIN_NAME_WIDTH = 48;
const MAX_NAME_WIDTH = 96;
/** The dot before a name. */
const DOT_WIDTH = 9;

const STYLES = `${ROSTER_CELL_STYLES}
header { display: flex; justify-content: space-between; align-items: center; min-height: ${HEADER_HEIGHT - WEEK_GAP}pt; }
header h1 { flex: none; margin-right: 24pt; }
header div { text-align: right; font-size: 9pt; line-height: 12pt; }
.roster { padding-top: ${WEEK_GAP}pt; }
.week { border: ${RULE}; border-radius: 5pt; overflow: hidden; }
.row { display: flex; }
.row + .row { border-top: 0.4pt solid ${PRINT_COLORS.border}; }
.row > * { flex: none; }
.row > * + * { flex: 1 1 0; min-width: 0; border-left: ${RULE}; }
.dates { height: ${DATES_HEIGHT}pt; background: ${PRINT_COLORS.fill}; }
.dates b { font-size: 9pt; font-weight: 700; }`;

interface RosterRow {
  profile: Profile;
  cellsByDate: Map<LocalDate, RosterCell>;
}

/** "London time", or "London time: Me and Partner · Madrid time: Sister". */
function formatZones(profiles: readonly Profile[]): string {
  const profilesByZone = groupByKey(profiles, ({ timeZone }) => formatTimeZoneLabel(timeZone));
  return [...profilesByZone]
    .map(([zoneLabel, members]) =>
      profilesByZone.size === 1
        ? zoneLabel
        : `${zoneLabel}: ${formatList(members.map(({ name }) => name))}`,
    )
    .join(' · ');
}

function getNameWidth(profiles: readonly Profile[]): number {
  const widths = profiles.map(({ name }) => estimateCellWidth(name) + DOT_WIDTH);
  return Math.ceil(Math.min(MAX_NAME_WIDTH, Math.max(MIN_NAME_WIDTH, ...widths)));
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

function estimateRowHeight(row: RosterRow, dates: readonly LocalDate[], nameWidth: number): number {
  const cellHeights = dates.map((date) => row.cellsByDate.get(date)?.height ?? 0);
  return Math.max(estimateCellHeight([row.profile.name], nameWidth - DOT_WIDTH), ...cellHeights);
}

/**
 * Returns the factor by which the rows grow to fill the first page, or 0 when the month needs
 * more than one page and the rows keep their natural height.
 */
function getRowScale(rowHeights: readonly number[], weekCount: number, height: number): number {
  const weekOverhead = DATES_HEIGHT + WEEK_GAP + WEEK_BORDERS_HEIGHT;
  const availableHeight = height - HEADER_HEIGHT - weekCount * weekOverhead;
  const scale = availableHeight / rowHeights.reduce((total, rowHeight) => total + rowHeight, 0);
  return scale >= 1 ? scale : 0;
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
  const profiles = contents.map(({ profile }) => profile);
  const nameWidth = getNameWidth(profiles);
  const cellWidth = (width - nameWidth) / 7;
  const weeks = listWeeks(options);

  const rows = contents.map((content) => {
    const swatch = createProfileSwatch(content.profile.color, 'light');
    const days = listPrintedDays(content, hour24);
    const cellsByDate = new Map(
      days.map((day) => [day.date, renderRosterCell(day, swatch, cellWidth, hour24)]),
    );
    return { profile: content.profile, days, cellsByDate };
  });
  const cells = rows.flatMap(({ cellsByDate }) => [...cellsByDate.values()]);
  const overflowOccurrences = new Set(cells.flatMap((cell) => cell.overflowOccurrences));
  const rowHeights = weeks.flatMap((dates) =>
    rows.map((row) => estimateRowHeight(row, dates, nameWidth)),
  );
  const rowScale = getRowScale(rowHeights, weeks.length, height);

  function renderRow(row: RosterRow, dates: readonly LocalDate[]): Markup {
    const minHeight = Math.floor(estimateRowHeight(row, dates, nameWidth) * rowScale);
    const dayCells = dates.map(
      (date) => row.cellsByDate.get(date)?.body ?? markup`<div class="cell outside"></div>`,
    );
    return markup`<div class="row" style="min-height:${minHeight}pt">
<div class="cell" style="width:${nameWidth}pt"><p>${renderDot(row.profile.color)}<b>${row.profile.name}</b></p></div>${dayCells}</div>`;
  }

  const allDays = rows.flatMap(({ days }) => days);
  const weekTables = weeks.map(
    (dates) =>
      markup`<div class="roster unbroken"><div class="week">${renderDates(dates, month, nameWidth)}${rows.map((row) => renderRow(row, dates))}</div></div>`,
  );
  const body = markup`<header>${renderMonthHeading(month)}<div>
<p>${formatZones(profiles)}</p>${renderKeys(allDays, overflowOccurrences.size > 0)}
</div></header>${weekTables}`;
  return { body, styles: STYLES, overflowOccurrences, overflowLegend: null };
}
