import { formatShortWeekday } from '../domain/dateFormat';
import { addDays, createDateRange, getDayOfMonth, listDates } from '../domain/dates';
import { getLastKnownDate } from '../domain/rotations';
import { expandShifts, findFirstShift, MAX_SHIFT_DAY_SPAN } from '../domain/shifts';
import {
  convertWallTimeToUtc,
  getDayInterval,
  getIntervalDates,
  getLocalDate,
  getRangeInterval,
} from '../domain/timeZones';
import type { DateRange, PlannerData, Schedule } from '../domain/types';
import type { WidgetDay, WidgetEntry, WidgetSnapshot } from './snapshotTypes';
import {
  buildWidgetContent,
  EXPIRED_CONTENT,
  getShiftBadge,
  NO_PROFILE_CONTENT,
  type ContentOptions,
  type DeviceDay,
} from './widgetContent';

const SNAPSHOT_DAY_COUNT = 62;
/** The medium widget shows the current date and the following six. */
export const WEEK_DAY_COUNT = 7;

function listDeviceDays(schedule: Schedule, range: DateRange, deviceTimeZone: string): DeviceDay[] {
  const { timeZone } = schedule.profile;
  const { from, to } = getIntervalDates(getRangeInterval(range, deviceTimeZone), timeZone);
  const shifts = expandShifts(schedule, { from: addDays(from, -MAX_SHIFT_DAY_SPAN), to });
  const shiftAfterRange = findFirstShift(schedule, addDays(to, 1), () => true);
  const lastKnownDate = getLastKnownDate(schedule.rotations);

  return listDates(range).map((date) => {
    const day = getDayInterval(date, deviceTimeZone);
    // The profile's date at noon is the one that covers most of the device date.
    const profileDate = getLocalDate(convertWallTimeToUtc(date, '12:00', deviceTimeZone), timeZone);
    return {
      date,
      isKnown: lastKnownDate === null || profileDate <= lastKnownDate,
      carriedShifts: shifts.filter(
        ({ startUtc, endUtc }) => startUtc < day.startUtc && endUtc > day.startUtc,
      ),
      shifts: shifts.filter(({ startUtc }) => startUtc >= day.startUtc && startUtc < day.endUtc),
      nextShift: shifts.find(({ startUtc }) => startUtc >= day.endUtc) ?? shiftAfterRange,
    };
  });
}

function buildWidgetDay({ date, isKnown, shifts: [firstShift] }: DeviceDay): WidgetDay {
  const dateLabels = { weekday: formatShortWeekday(date), dayOfMonth: getDayOfMonth(date) };
  if (firstShift) return { ...dateLabels, ...getShiftBadge(firstShift) };
  return { ...dateLabels, icon: isKnown ? 'off' : 'unknown' };
}

/** Returns an entry for the start of `day` and one for each change of content within it. */
function buildDayEntries(day: DeviceDay, dayIndex: number, options: ContentOptions): WidgetEntry[] {
  const dayInterval = getDayInterval(day.date, options.deviceTimeZone);
  const shiftEndsUtc = [...day.carriedShifts, ...day.shifts]
    .map(({ endUtc }) => endUtc)
    .filter((endUtc) => endUtc < dayInterval.endUtc)
    .sort((first, second) => first - second);

  const entries: WidgetEntry[] = [];
  for (const startUtc of [dayInterval.startUtc, ...shiftEndsUtc]) {
    const content = buildWidgetContent(day, startUtc, options);
    const isUnchanged = JSON.stringify(content) === JSON.stringify(entries.at(-1)?.content);
    if (!isUnchanged) entries.push({ startUtc, dayIndex, content });
  }
  return entries;
}

/** Covers the first profile from `nowUtc` to the end of the 62nd device date, then expires. */
export function buildWidgetSnapshot(
  { schedules: [schedule], settings }: PlannerData,
  nowUtc: number,
  deviceTimeZone: string,
): WidgetSnapshot {
  if (!schedule) {
    const entries = [{ startUtc: 0, content: NO_PROFILE_CONTENT }];
    return { version: 1, profileName: '', days: [], entries };
  }

  const today = getLocalDate(nowUtc, deviceTimeZone);
  const range = createDateRange(today, SNAPSHOT_DAY_COUNT + WEEK_DAY_COUNT - 1);
  const days = listDeviceDays(schedule, range, deviceTimeZone);
  const options = {
    profile: schedule.profile,
    hasUnknownDates: getLastKnownDate(schedule.rotations) !== null,
    deviceTimeZone,
    hour24: settings.hour24,
  };
  const dayEntries = days
    .slice(0, SNAPSHOT_DAY_COUNT)
    .flatMap((day, dayIndex) => buildDayEntries(day, dayIndex, options));
  // The iOS widget gallery shows the first entry, so that entry must be the current one.
  const currentIndex = dayEntries.findLastIndex(({ startUtc }) => startUtc <= nowUtc);
  const expiryUtc = getDayInterval(addDays(today, SNAPSHOT_DAY_COUNT), deviceTimeZone).startUtc;

  return {
    version: 1,
    profileName: schedule.profile.name,
    days: days.map(buildWidgetDay),
    entries: [...dayEntries.slice(currentIndex), { startUtc: expiryUtc, content: EXPIRED_CONTENT }],
  };
}
