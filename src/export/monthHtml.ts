import { formatMonth } from '../domain/dateFormat';
import type { Schedule, Settings } from '../domain/types';
import { renderCalendarGrid } from './month/calendarGrid';
import { DETAILS_STYLES, renderMonthDetails } from './month/monthDetails';
import { SHARED_STYLES } from './month/monthParts';
import { renderRosterGrid } from './month/rosterGrid';
import { collectMonthContents, type MonthSelection } from './monthContent';
import { getPrintableSize, type PageLayout } from './pageLayout';
import { markup } from './pdf/markup';
import { renderPrintDocument } from './pdf/printDocument';

export interface MonthHtmlOptions extends MonthSelection, Settings {
  /** Landscape. */
  pageLayout: PageLayout;
}

/** Points left empty under the grid, so that a web view's rounding cannot start a blank page. */
const ROUNDING_ALLOWANCE = 8;

/** Returns the monthly PDF as HTML: a month grid, then the notes and whatever did not fit in it. */
export function buildMonthHtml(schedules: readonly Schedule[], options: MonthHtmlOptions): string {
  const { month, weekStart, hour24, pageLayout } = options;
  const contents = collectMonthContents(schedules, options);
  const [firstContent] = contents;
  if (!firstContent) throw new RangeError('schedules must hold at least one schedule, received 0');

  const { width, height } = getPrintableSize(pageLayout);
  const gridOptions = { month, weekStart, hour24, width, height: height - ROUNDING_ALLOWANCE };
  const grid =
    contents.length === 1
      ? renderCalendarGrid(firstContent, gridOptions)
      : renderRosterGrid(contents, gridOptions);

  return renderPrintDocument(
    {
      title: `Shifts, ${formatMonth(month)}`,
      styles: SHARED_STYLES + grid.styles + DETAILS_STYLES,
      body: markup`${grid.body}${renderMonthDetails(contents, grid, gridOptions)}`,
    },
    pageLayout,
  );
}
