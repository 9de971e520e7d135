import { formatTimeZoneLabel, getCurrentTimeZoneName } from '../../domain/timeZoneNames';
import type { Profile } from '../../domain/types';
import type { MonthCell } from './buildMonthGrid';
import { getShownProfileCount } from './gridLayout';

function describeTimeZones(profiles: readonly Profile[], deviceTimeZone: string): string[] {
  const deviceZoneName = getCurrentTimeZoneName(deviceTimeZone);
  return profiles
    .slice(0, getShownProfileCount(profiles.length))
    .filter(({ timeZone }) => getCurrentTimeZoneName(timeZone) !== deviceZoneName)
    .map(({ name, timeZone }) =>
      profiles.length > 1
        ? `${name}: ${formatTimeZoneLabel(timeZone)}`
        : `Shown in ${formatTimeZoneLabel(timeZone)}`,
    );
}

/** Returns the line under the grid that explains "?" and other zones, or "" when none is needed. */
export function buildGridCaption(
  profiles: readonly Profile[],
  cells: readonly MonthCell[],
  deviceTimeZone: string,
): string {
  const hasUnknownDay = cells.some(({ profileDays }) =>
    profileDays.some(({ status }) => status === 'unknown'),
  );
  const unknownLegend = hasUnknownDay ? ['? means not entered yet'] : [];
  return [...describeTimeZones(profiles, deviceTimeZone), ...unknownLegend].join(' · ');
}
