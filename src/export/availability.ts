import { formatShortDateWithYear } from '../domain/dateFormat';
import type { FreeWindow } from '../domain/freeWindows';
import { formatTimeZoneLabel } from '../domain/timeZoneNames';
import type { DateRange, LocalDate, Profile } from '../domain/types';
import { convertToSingleLine } from './plainText';

/** Everything that a shared Compare result may reveal. Its builders receive nothing else. */
export interface Availability {
  names: string[];
  windows: FreeWindow[];
  range: DateRange;
  /** The device zone, in which `range` lies and all times are written. */
  timeZone: string;
  hour24: boolean;
  /** The date after which someone's shifts are unknown. Null when that is beyond `range`. */
  lastKnownDate: LocalDate | null;
}

interface AvailabilitySource {
  profiles: readonly Pick<Profile, 'name' | 'isPrivate'>[];
  windows: readonly FreeWindow[];
  range: DateRange;
  timeZone: string;
  hour24: boolean;
  /** The last date in `timeZone` that is known to its end for every profile. */
  lastKnownDate?: LocalDate | null;
}

const PRIVATE_PROFILE_NAME = 'Private profile';

/** Copies field by field, so that no other property of the arguments reaches a file. */
export function createAvailability(source: AvailabilitySource): Availability {
  const { profiles, windows, range, timeZone, hour24, lastKnownDate = null } = source;
  return {
    names: profiles.map(({ name, isPrivate }) =>
      isPrivate ? PRIVATE_PROFILE_NAME : convertToSingleLine(name),
    ),
    windows: windows.map(({ startUtc, endUtc, durationMin }) => ({
      startUtc,
      endUtc,
      durationMin,
    })),
    range: { from: range.from, to: range.to },
    timeZone,
    hour24,
    lastKnownDate: lastKnownDate !== null && lastKnownDate <= range.to ? lastKnownDate : null,
  };
}

/** Claims nothing about the dates of the range that are not entered. */
export function describeNoWindows(hasUnknownDates: boolean): string {
  return `No shared free time ${hasUnknownDates ? 'on the days entered' : 'in this range'}`;
}

export function formatZoneNotice({ timeZone }: Availability): string {
  return `Times are in ${formatTimeZoneLabel(timeZone)}`;
}

/** Names no one, because the profile in question may be private. */
export function formatUnknownNotice({ lastKnownDate }: Availability): string | null {
  if (lastKnownDate === null) return null;
  const date = formatShortDateWithYear(lastKnownDate);
  return `Not everyone’s shifts are entered after ${date}, so later free time is not known.`;
}
