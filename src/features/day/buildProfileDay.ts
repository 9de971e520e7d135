import { listBusyIntervals, type BusyInterval } from '../../domain/busyIntervals';
import { addDays } from '../../domain/dates';
import { compareByStart, hasOverlap } from '../../domain/intervals';
import {
  getCycleDay,
  getLastKnownDate,
  getRotationDay,
  hasRepeatingShifts,
  isTemporaryException,
  isUnknownDate,
} from '../../domain/rotations';
import { buildBusySpans, type TimelineSpan } from '../../domain/timeline';
import { getDayInterval, getRangeInterval } from '../../domain/timeZones';
import type { DayNote, LocalDate, Schedule, ShiftType } from '../../domain/types';

export type DayEntry = Extract<BusyInterval, { kind: 'work' | 'commitment' | 'recoverySleep' }>;

export interface ProfileDay {
  spans: TimelineSpan[];
  /** Ordered by start. Includes a shift that runs in and the sleep after this date's night shift. */
  entries: DayEntry[];
  notes: DayNote[];
  shiftType: ShiftType;
  /** One-based. Null when the date has no repeating cycle of more than one day. */
  cyclePosition: { dayNumber: number; cycleLength: number } | null;
  /** True when a temporary exception sets this date. */
  isChanged: boolean;
  /** The note of that temporary exception. */
  changeNote: string | null;
  isUnknown: boolean;
  /** False for a profile whose shifts are entered date by date. */
  hasRotation: boolean;
}

function listEntries(busyIntervals: BusyInterval[], schedule: Schedule, date: LocalDate) {
  const day = getDayInterval(date, schedule.profile.timeZone);
  const ownWorkEndsUtc = busyIntervals
    .filter((interval) => 'shift' in interval && interval.shift.date === date)
    .map(({ endUtc }) => endUtc);
  return busyIntervals
    .filter((interval) => interval.kind !== 'sleep' && interval.kind !== 'travel')
    .filter(
      (entry) =>
        hasOverlap(entry, day) ||
        (entry.kind === 'recoverySleep' && ownWorkEndsUtc.includes(entry.startUtc)),
    )
    .sort(compareByStart);
}

/** Describes `date` in the profile's zone. */
export function buildProfileDay(schedule: Schedule, date: LocalDate): ProfileDay {
  const { timeZone } = schedule.profile;
  // The sleep after a shift that starts on `date` can begin up to two dates later.
  const bounds = getRangeInterval({ from: date, to: addDays(date, 2) }, timeZone);
  const busyIntervals = listBusyIntervals(schedule, bounds);
  const { rotation, segments } = getRotationDay(schedule.rotations, date);
  const isChanged = rotation !== null && isTemporaryException(rotation);

  return {
    spans: buildBusySpans(busyIntervals, getDayInterval(date, timeZone)),
    entries: listEntries(busyIntervals, schedule, date),
    notes: schedule.notes.filter((note) => note.date === date),
    shiftType: segments,
    cyclePosition:
      rotation && rotation.cycleLength > 1
        ? { dayNumber: getCycleDay(rotation, date) + 1, cycleLength: rotation.cycleLength }
        : null,
    isChanged,
    changeNote: isChanged ? rotation.note : null,
    isUnknown: isUnknownDate(date, getLastKnownDate(schedule.rotations)),
    hasRotation: hasRepeatingShifts(schedule.rotations),
  };
}
