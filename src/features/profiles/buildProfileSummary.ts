import { formatRelativeDate, formatUnambiguousDate } from '../../domain/dateFormat';
import { createDateRange } from '../../domain/dates';
import { getLastKnownDate } from '../../domain/rotations';
import { listDatedShiftTypes, type DatedShiftType } from '../../domain/scheduleDays';
import { getSegmentLabel } from '../../domain/segments';
import { findCurrentOrNextShift } from '../../domain/shifts';
import { formatInstantTime, formatOffsetDifference } from '../../domain/timeFormat';
import { getTimeZoneCity } from '../../domain/timeZoneNames';
import { getLocalDate, getOffsetDifferenceMin } from '../../domain/timeZones';
import type { Schedule } from '../../domain/types';

export interface ProfileSummary {
  /** "Madrid · 1 h ahead". */
  timeZoneText: string;
  /** Seven days from today in the profile's zone. */
  days: DatedShiftType[];
  shiftStatus: { label: string; text: string };
}

interface SummaryContext {
  nowUtc: number;
  deviceTimeZone: string;
  hour24: boolean;
}

function buildShiftStatus(schedule: Schedule, { nowUtc, hour24 }: SummaryContext) {
  const { timeZone } = schedule.profile;
  const today = getLocalDate(nowUtc, timeZone);
  const shift = findCurrentOrNextShift(schedule, nowUtc);
  if (!shift) {
    const lastKnownDate = getLastKnownDate(schedule.rotations);
    if (lastKnownDate !== null) {
      const text = `Nothing entered after ${formatUnambiguousDate(lastKnownDate, today)}`;
      return { label: 'Next shift', text };
    }
    const text = schedule.rotations.length === 0 ? 'No rotation yet' : 'None planned';
    return { label: 'Next shift', text };
  }

  const name = getSegmentLabel(shift.segment);
  if (shift.startUtc > nowUtc) {
    const time = formatInstantTime(shift.startUtc, timeZone, hour24);
    return {
      label: 'Next shift',
      text: `${name}, ${formatRelativeDate(shift.date, today)} ${time}`,
    };
  }
  const endDate = getLocalDate(shift.endUtc, timeZone);
  const endTime = formatInstantTime(shift.endUtc, timeZone, hour24);
  const end = endDate === today ? endTime : `${formatRelativeDate(endDate, today)} ${endTime}`;
  return { label: 'On shift', text: `${name}, until ${end}` };
}

/** Dates and times are in the profile's own zone. */
export function buildProfileSummary(schedule: Schedule, context: SummaryContext): ProfileSummary {
  const { timeZone } = schedule.profile;
  const { nowUtc, deviceTimeZone } = context;
  const offsetText = formatOffsetDifference(
    getOffsetDifferenceMin(nowUtc, timeZone, deviceTimeZone),
  );
  const city = getTimeZoneCity(timeZone);
  const week = createDateRange(getLocalDate(nowUtc, timeZone), 7);

  return {
    timeZoneText: offsetText === null ? city : `${city} · ${offsetText}`,
    days: listDatedShiftTypes(schedule.rotations, week),
    shiftStatus: buildShiftStatus(schedule, context),
  };
}
