import { formatDateRange, formatDayAndMonth, formatShortWeekday } from '../domain/dateFormat';
import { getDurationMin, sumDurationsMin } from '../domain/intervals';
import { formatCount, formatList } from '../domain/textFormat';
import {
  formatCompactTime,
  formatDuration,
  formatInstantTime,
  formatInterval,
} from '../domain/timeFormat';
import { buildSpans, getDayRatio } from '../domain/timeline';
import { MINUTES_PER_DAY } from '../domain/times';
import { convertWallTimeToUtc } from '../domain/timeZones';
import type { LocalTime } from '../domain/types';
import { splitWindowsByDay, type WindowDay, type WindowPart } from '../domain/windowDays';
import {
  describeNoWindows,
  formatUnknownNotice,
  formatZoneNotice,
  type Availability,
} from './availability';
import type { PageLayout } from './pageLayout';
import { markup, type Markup } from './pdf/markup';
import { PRINT_COLORS, renderPrintDocument } from './pdf/printDocument';

const TICK_TIMES: LocalTime[] = ['06:00', '12:00', '18:00'];

/** Up to this many lines fit one page in the larger type. */
const MAX_SPACIOUS_LINE_COUNT = 18;

const STYLES = `
header { padding-bottom: 6pt; }
.facts { display: flex; justify-content: space-between; align-items: center; }
.names { font-size: 14pt; font-weight: 600; margin: 2pt 0; }
.summary, .notice { padding: 4pt 10pt; border-radius: 8pt; }
.summary { color: ${PRINT_COLORS.freeText}; background: ${PRINT_COLORS.freeTint}; font-weight: 600; }
.notice { margin-top: 6pt; color: ${PRINT_COLORS.noticeText}; background: ${PRINT_COLORS.noticeTint}; }
.days { font-size: 9.5pt; }
.days.spacious { font-size: 11.5pt; }
.row { display: flex; padding: 1.75pt 0; border-bottom: 0.5pt solid ${PRINT_COLORS.rule}; line-height: 1.25; }
.spacious .row { padding: 7pt 0; line-height: 1.4; }
.date { width: 7.8em; }
.weekday { display: inline-block; width: 2.7em; }
.date small { display: block; font-size: 8pt; }
.bar, .axis { position: relative; flex: 1; height: 1.1em; margin: 0.1em 16pt 0 0; }
.spacious .bar { height: 1.2em; }
.bar { border-radius: 3pt; background: ${PRINT_COLORS.fill}; }
.bar.unknown { background: none; border: 0.5pt dashed ${PRINT_COLORS.rule}; }
.bar div { position: absolute; top: 0; bottom: 0; }
.tick { border-left: 0.75pt solid ${PRINT_COLORS.surface}; }
.free { min-width: 1pt; border-radius: 3pt; background: ${PRINT_COLORS.freeBar}; }
.axis span { position: absolute; width: 40pt; margin-left: -20pt; text-align: center; font-size: 8pt; }
.windows { width: 20em; }
.windows p { display: flex; justify-content: space-between; }
.duration { padding-left: 6pt; white-space: nowrap; }`;

function formatPercent(ratio: number): string {
  return `${(ratio * 100).toFixed(2)}%`;
}

function renderAxis(hour24: boolean): Markup {
  const labels = TICK_TIMES.map((time, index) => {
    const left = formatPercent((index + 1) / (TICK_TIMES.length + 1));
    return markup`<span style="left:${left}">${formatCompactTime(time, hour24)}</span> `;
  });
  return markup`<div class="row secondary"><div class="date"></div><div class="axis">${labels}</div><div class="windows"></div></div>`;
}

function renderBar({ date, interval, parts }: WindowDay, timeZone: string): Markup {
  const spans = buildSpans('free', parts, interval).map(({ startRatio, endRatio }) => {
    const style = `left:${formatPercent(startRatio)};width:${formatPercent(endRatio - startRatio)}`;
    return markup`<div class="free" style="${style}"></div>`;
  });
  const ticks = TICK_TIMES.map((time) => {
    const ratio = getDayRatio(convertWallTimeToUtc(date, time, timeZone), interval);
    return markup`<div class="tick" style="left:${formatPercent(ratio)}"></div>`;
  });
  return markup`<div class="bar">${ticks}${spans}</div>`;
}

/** A window is written out in full on its first day only. */
function renderPart(part: WindowPart, { timeZone, hour24 }: Availability): Markup {
  const { freeWindow } = part;
  if (part.startUtc === freeWindow.startUtc) {
    const times = formatInterval(freeWindow, timeZone, hour24);
    const duration = formatDuration(freeWindow.durationMin);
    return markup`<p><b>${times}</b> <span class="duration secondary">${duration}</span></p>`;
  }
  const endTime = formatInstantTime(part.endUtc, timeZone, hour24);
  const extent = part.endUtc === freeWindow.endUtc ? `until ${endTime}` : 'all day';
  return markup`<p>Continues ${extent}</p>`;
}

/** A profile in another zone can be known for only the first hours of a device date. */
function formatDayStatus(hasWindow: boolean, isFullyKnown: boolean): string | null {
  if (isFullyKnown) return hasWindow ? null : 'None';
  return hasWindow ? 'Later hours not known' : 'Not known';
}

function renderDay(day: WindowDay, availability: Availability): Markup {
  const { date, interval, parts } = day;
  const { lastKnownDate, timeZone } = availability;
  const isFullyKnown = lastKnownDate === null || date <= lastKnownDate;
  const hasWindow = parts.length > 0;
  const status = formatDayStatus(hasWindow, isFullyKnown);
  const hasClockChange = getDurationMin(interval) !== MINUTES_PER_DAY;
  return markup`<div class="unbroken"><div class="row">
<div class="date"><span class="weekday secondary">${formatShortWeekday(date)}</span> <b>${formatDayAndMonth(date)}</b>${hasClockChange && markup` <small class="secondary">Clocks change</small>`}</div>
${hasWindow || isFullyKnown ? renderBar(day, timeZone) : markup`<div class="bar unknown"></div>`}
<div class="windows">${parts.map((part) => renderPart(part, availability))}${status !== null && markup`<p class="secondary">${status}</p>`}</div>
</div></div>`;
}

function formatSummary({ windows, lastKnownDate }: Availability): string {
  if (windows.length === 0) return describeNoWindows(lastKnownDate !== null);
  const totalDuration = formatDuration(sumDurationsMin(windows));
  return `${formatCount(windows.length, 'window')} · ${totalDuration} in total`;
}

/** Returns the availability PDF as HTML for a portrait `pageLayout`. */
export function buildAvailabilityHtml(availability: Availability, pageLayout: PageLayout): string {
  const { names, windows, range, timeZone, hour24 } = availability;
  const unknownNotice = formatUnknownNotice(availability);
  const days = splitWindowsByDay(windows, range, timeZone);
  const lineCount = days.reduce((total, { parts }) => total + Math.max(1, parts.length), 0);
  const body = markup`<header>
<h1>Free together <span>${formatDateRange(range)}</span></h1>
<p class="names">${formatList(names)}</p>
<div class="facts"><p class="secondary">${formatZoneNotice(availability)}</p>
<p class="summary">${formatSummary(availability)}</p></div>
${unknownNotice !== null && markup`<p class="notice">${unknownNotice}</p>`}
</header>
<div class="days${lineCount <= MAX_SPACIOUS_LINE_COUNT && ' spacious'}">${renderAxis(hour24)}
${days.map((day) => renderDay(day, availability))}</div>`;
  const title = `Free together, ${formatDateRange(range)}`;
  return renderPrintDocument({ title, styles: STYLES, body }, pageLayout);
}
