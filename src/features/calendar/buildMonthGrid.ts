import { listBusyIntervals, type BusyInterval } from '../../domain/busyIntervals';
import { getMonthGridRange, getYearMonth, listDates } from '../../domain/dates';
import { findKnownLimit } from '../../domain/freeWindows';
import { hasOverlap, mergeIntervals } from '../../domain/intervals';
import { hasRepeatingShifts } from '../../domain/rotations';
import { listScheduleDays, type ScheduleDay } from '../../domain/scheduleDays';
import { extractSegmentDefinition } from '../../domain/segments';
import { buildBusySpans, buildSpans, type TimelineSpan } from '../../domain/timeline';
import { getDayInterval, getIntervalDates, getRangeInterval } from '../../domain/timeZones';
import type {
  DateRange,
  Interval,
  LocalDate,
  Schedule,
  Settings,
  ShiftType,
  YearMonth,
} from '../../domain/types';

/** One profile's part of a cell, for that date in the profile's own zone. */
export interface ProfileDay {
  profileName: string;
  profileColor: string;
  status: ScheduleDay['status'];
  shiftType: ShiftType;
  isChanged: boolean;
  hasNote: boolean;
  hasCommitment: boolean;
}

/** Holds only what is drawn, without ids, so that cells which look the same compare as equal. */
export interface MonthCell {
  date: LocalDate;
  isInMonth: boolean;
  /** One per schedule, in order. */
  profileDays: ProfileDay[];
  /** One profile's busy time, or with several profiles the hours in which anyone sleeps. */
  spans: TimelineSpan[];
  /** With several profiles: every schedule is known and no shift overlaps the date. */
  isSharedDayOff: boolean;
}

export interface MonthGridOptions {
  month: YearMonth;
  weekStart: Settings['weekStart'];
  /** The zone of the timelines when there are several schedules. */
  deviceTimeZone: string;
}

function listProfileDays(
  schedule: Schedule,
  range: DateRange,
  busyIntervals: readonly BusyInterval[],
): ProfileDay[] {
  const { profile, rotations, notes } = schedule;
  const hasRotation = hasRepeatingShifts(rotations);
  const noteDates = notes
    .filter(({ date }) => date >= range.from && date <= range.to)
    .map(({ date }) => date);
  const commitmentRanges = busyIntervals
    .filter(({ kind }) => kind === 'commitment')
    .map((interval) => getIntervalDates(interval, profile.timeZone));

  return listScheduleDays(schedule, range).map(
    ({ date, status, shifts, hasTemporaryException }) => ({
      profileName: profile.name,
      profileColor: profile.color,
      status,
      shiftType: shifts.map(({ segment }) => extractSegmentDefinition(segment)),
      // Without a rotation every shift is an exception, so only stored days off are marked.
      isChanged: hasTemporaryException && (hasRotation || status === 'off'),
      hasNote: noteDates.includes(date),
      hasCommitment: commitmentRanges.some(({ from, to }) => from <= date && date <= to),
    }),
  );
}

/** Returns the cells of the whole weeks that contain `month`, in date order. */
export function buildMonthGrid(
  schedules: readonly Schedule[],
  { month, weekStart, deviceTimeZone }: MonthGridOptions,
): MonthCell[] {
  const range = getMonthGridRange(month, weekStart);
  const onlySchedule = schedules.length === 1 ? schedules[0] : undefined;
  const timeZone = onlySchedule?.profile.timeZone ?? deviceTimeZone;
  const gridInterval = getRangeInterval(range, timeZone);

  const profiles = schedules.map((schedule) => {
    const ownInterval = getRangeInterval(range, schedule.profile.timeZone);
    const busyIntervals = listBusyIntervals(schedule, {
      startUtc: Math.min(gridInterval.startUtc, ownInterval.startUtc),
      endUtc: Math.max(gridInterval.endUtc, ownInterval.endUtc),
    });
    return { busyIntervals, days: listProfileDays(schedule, range, busyIntervals) };
  });
  const busyIntervals = profiles.flatMap((profile) => profile.busyIntervals);
  const workIntervals = mergeIntervals(busyIntervals.filter(({ kind }) => kind === 'work'));
  const sleepIntervals = mergeIntervals(
    busyIntervals.filter(({ kind }) => kind === 'sleep' || kind === 'recoverySleep'),
  );
  // Only shared days off use the limit, and finding it reads the whole history.
  const knownLimit = onlySchedule ? null : findKnownLimit(schedules);
  const knownUntilUtc = knownLimit?.endUtc ?? Infinity;
  const isFreeOfWork = (day: Interval) =>
    day.endUtc <= knownUntilUtc && !workIntervals.some((work) => hasOverlap(work, day));

  return listDates(range).map((date, dateIndex) => {
    const day = getDayInterval(date, timeZone);
    const profileDays = profiles.flatMap(({ days }) => days[dateIndex] ?? []);
    return {
      date,
      isInMonth: getYearMonth(date) === month,
      profileDays,
      spans: onlySchedule
        ? buildBusySpans(busyIntervals, day)
        : buildSpans('sleep', sleepIntervals, day),
      isSharedDayOff:
        !onlySchedule && profileDays.every(({ status }) => status === 'off') && isFreeOfWork(day),
    };
  });
}
