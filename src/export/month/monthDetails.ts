import { compareStrings, groupByKey } from '../../domain/collections';
import type { CommitmentOccurrence } from '../../domain/commitments';
import { formatDateRange, formatMonth, formatShortDate } from '../../domain/dateFormat';
import { formatInterval } from '../../domain/timeFormat';
import type { LocalDate, Profile, Rotation } from '../../domain/types';
import type { MonthContent } from '../monthContent';
import { markup, type Markup } from '../pdf/markup';
import { normalizeText } from '../plainText';
import { renderDot, RULE, type GridOptions, type RenderedGrid } from './monthParts';

interface DetailEntry {
  profile: Profile;
  date: LocalDate;
  heading: string;
  times: string | null;
  note: string | null;
}

/** An entry is not a flex container, because WebKit cannot break one across pages. */
export const DETAILS_STYLES = `
h2 { padding: 14pt 0 6pt; font-size: 16pt; letter-spacing: -0.3pt; }
h2 span { font-weight: 400; }
h2 + .legend { padding-bottom: 6pt; }
.entry { padding: 5pt 0 5pt 76pt; border-top: ${RULE}; }
.entry > b { float: left; margin-left: -76pt; }
.owner { margin-right: 8pt; }
.note { white-space: pre-line; }`;

/** "18–21 Mar 2026" or "from 4 May 2026". Null for the base rotation. */
function formatEffectivePeriod({ effectiveFrom: from, effectiveUntil: to }: Rotation) {
  if (from === null) return null;
  return to === null
    ? `from ${formatDateRange({ from, to: from })}`
    : formatDateRange({ from, to });
}

/** Lists the note of each rotation that is active in the month, on its first active date. */
function listRotationEntries({ profile, rotationDays }: MonthContent): DetailEntry[] {
  const daysByRotation = groupByKey(rotationDays, ({ rotation }) => rotation);
  return [...daysByRotation].flatMap(([rotation, [firstDay]]) => {
    if (!rotation?.note || !firstDay) return [];
    const heading = rotation.isBase ? 'Rotation' : 'Exception';
    const times = formatEffectivePeriod(rotation);
    return { profile, date: firstDay.date, heading, times, note: rotation.note };
  });
}

/** Lists the occurrences that overflowed, and each commitment's note once. */
function listCommitmentEntries(
  { profile, occurrences }: MonthContent,
  overflowOccurrences: ReadonlySet<CommitmentOccurrence>,
  hour24: boolean,
): DetailEntry[] {
  const seenIds = new Set<string>();
  return occurrences.flatMap((occurrence) => {
    const { date, commitment } = occurrence;
    const note = seenIds.has(commitment.id) ? null : commitment.note;
    seenIds.add(commitment.id);
    if (!note && !overflowOccurrences.has(occurrence)) return [];
    const times = formatInterval(occurrence, profile.timeZone, hour24, 'date');
    return { profile, date, heading: commitment.title, times, note };
  });
}

function listNoteEntries({ profile, notes }: MonthContent): DetailEntry[] {
  return notes.map(({ date, text }) => ({
    profile,
    date,
    heading: 'Note',
    times: null,
    note: text,
  }));
}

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
    .flatMap((content) => [
      ...listRotationEntries(content),
      ...listCommitmentEntries(content, grid.overflowOccurrences, hour24),
      ...listNoteEntries(content),
    ])
    .sort((first, second) => compareStrings(first.date, second.date))
    .map((entry) => renderEntry(entry, contents.length > 1));
  const [firstBlock, ...otherBlocks] = grid.overflowLegend
    ? [grid.overflowLegend, ...entries]
    : entries;
  if (!firstBlock) return null;

  // The heading shares a block with the first entry, so that no page ends with it.
  return markup`<div class="unbroken"><h2>Details <span class="secondary">${formatMonth(month)}</span></h2>${firstBlock}</div>${otherBlocks}`;
}
