import { compareStrings } from '../../domain/collections';
import { formatMonth, formatShortDate } from '../../domain/dateFormat';
import type { MonthContent } from '../monthContent';
import { markup, type Markup } from '../pdf/markup';
import { normalizeText } from '../plainText';
import { listDetailEntries, type DetailEntry } from './detailEntries';
import { renderDot, RULE, type GridOptions, type RenderedGrid } from './monthParts';

/** An entry is not a flex container, because WebKit cannot break one across pages. */
export const DETAILS_STYLES = `
h2 { padding: 14pt 0 6pt; font-size: 16pt; letter-spacing: -0.3pt; }
h2 span { font-weight: 400; }
h2 + .legend { padding-bottom: 6pt; }
.entry { padding: 5pt 0 5pt 76pt; border-top: ${RULE}; }
.entry > b { float: left; margin-left: -76pt; }
.owner { margin-right: 8pt; }
.note { white-space: pre-line; }`;

/** A long run of line breaks would otherwise print as a blank page. */
function collapseBlankLines(text: string): string {
  return normalizeText(text)
    .trim()
    .replace(/\n\s*\n/g, '\n\n');
}

function renderEntry({ profile, date, heading, times, note }: DetailEntry, hasOwner: boolean) {
  return markup`<div class="entry unbroken"><b>${formatShortDate(date)}</b>
<p>${hasOwner && markup`<span class="owner">${renderDot(profile.color)}${profile.name}</span> `}<b>${heading}</b> <span class="secondary">${times}</span></p>
${note !== null && markup`<p class="note">${collapseBlankLines(note)}</p>`}
</div>`;
}

/** Renders the notes and whatever overflowed `grid`, in full. Returns null when there is none. */
export function renderMonthDetails(
  contents: readonly MonthContent[],
  grid: RenderedGrid,
  { month, hour24 }: GridOptions,
): Markup | null {
  const entries = contents
    .flatMap((content) => listDetailEntries(content, hour24, grid.overflowOccurrences))
    .sort((first, second) => compareStrings(first.date, second.date))
    .map((entry) => renderEntry(entry, contents.length > 1));
  const [firstBlock, ...otherBlocks] = grid.overflowLegend
    ? [grid.overflowLegend, ...entries]
    : entries;
  if (!firstBlock) return null;

  // The heading shares a block with the first entry, so that no page ends with it.
  return markup`<div class="unbroken"><h2>Details <span class="secondary">${formatMonth(month)}</span></h2>${firstBlock}</div>${otherBlocks}`;
}
