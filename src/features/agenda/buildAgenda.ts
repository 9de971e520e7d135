import { groupByKey } from '../../domain/collections';
import { expandCommitments } from '../../domain/commitments';
import {
  addDays,
  createDateRange,
  getEarlierDate,
  getLaterDate,
  listDates,
} from '../../domain/dates';
import { compareByStart } from '../../domain/intervals';
import { getLastKnownDate } from '../../domain/rotations';
import { expandShifts, MAX_SHIFT_DAY_SPAN } from '../../domain/shifts';
import { getLocalDate } from '../../domain/timeZones';
import type {
  Commitment,
  DateRange,
  Interval,
  LocalDate,
  Profile,
  Schedule,
  ShiftSegment,
} from '../../domain/types';

const AGENDA_DAY_COUNT = 60;

export type AgendaEntry = Interval & {
  /** The date that it is listed under, in the profile's zone. */
  date: LocalDate;
  profile: Profile;
} & ({ kind: 'shift'; segment: ShiftSegment } | { kind: 'commitment'; commitment: Commitment });

export interface AgendaDay {
  date: LocalDate;
  /** Ordered by start instant. */
  entries: AgendaEntry[];
  /** The profiles for which nothing has been entered on this date. */
  unknownProfiles: Profile[];
}

/** Entries dated before `range` are included until they end. */
function listEntries(schedule: Schedule, range: DateRange, nowUtc: number): AgendaEntry[] {
  const { profile } = schedule;
  const firstDate = getEarlierDate(range.from, getLocalDate(nowUtc, profile.timeZone));
  const shiftRange = { from: addDays(firstDate, -MAX_SHIFT_DAY_SPAN), to: range.to };
  const shifts = expandShifts(schedule, shiftRange).map(
    ({ date, startUtc, endUtc, segment }): AgendaEntry => ({
      kind: 'shift',
      date,
      startUtc,
      endUtc,
      profile,
      segment,
    }),
  );
  const commitments = expandCommitments(schedule, { from: firstDate, to: range.to }).map(
    (occurrence): AgendaEntry => ({
      ...occurrence,
      kind: 'commitment',
      date: getLaterDate(occurrence.date, firstDate),
      profile,
    }),
  );
  return [...shifts, ...commitments].filter(
    ({ date, endUtc }) => date >= range.from || endUtc > nowUtc,
  );
}

/** Returns 60 dates from the device's today, preceded by any date whose entries have not ended. */
export function buildAgenda(
  schedules: readonly Schedule[],
  nowUtc: number,
  deviceTimeZone: string,
): AgendaDay[] {
  const range = createDateRange(getLocalDate(nowUtc, deviceTimeZone), AGENDA_DAY_COUNT);
  const entries = schedules.flatMap((schedule) => listEntries(schedule, range, nowUtc));
  const entriesByDate = groupByKey(entries.sort(compareByStart), ({ date }) => date);
  const earlierDates = [...entriesByDate.keys()].filter((date) => date < range.from).sort();
  const limits = schedules.map(({ profile, rotations }) => ({
    profile,
    lastKnownDate: getLastKnownDate(rotations),
  }));

  return [...earlierDates, ...listDates(range)].map((date) => ({
    date,
    entries: entriesByDate.get(date) ?? [],
    unknownProfiles: limits
      .filter(({ lastKnownDate }) => lastKnownDate !== null && date > lastKnownDate)
      .map(({ profile }) => profile),
  }));
}
