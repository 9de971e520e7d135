import { formatRelativeDate } from '../../domain/dateFormat';
import { getDurationMin } from '../../domain/intervals';
import { getSegmentLabel } from '../../domain/segments';
import { getDepartureUtc, type Shift } from '../../domain/shifts';
import { formatDuration, formatInstantTime, formatTimeRange } from '../../domain/timeFormat';
import { MINUTES_PER_DAY } from '../../domain/times';
import { getLocalDate } from '../../domain/timeZones';
import type { Profile } from '../../domain/types';

/** Returns the card's two lines for a running or future shift, in the profile's zone. */
export function describeNextShift(shift: Shift, profile: Profile, nowUtc: number, hour24: boolean) {
  const { timeZone, travelBeforeMin } = profile;
  const label = getSegmentLabel(shift.segment);
  const times = formatTimeRange(shift.segment.start, shift.segment.end, hour24);

  if (shift.startUtc <= nowUtc) {
    const remainingMin = getDurationMin({ startUtc: nowUtc, endUtc: shift.endUtc });
    return {
      title: `${label} until ${formatInstantTime(shift.endUtc, timeZone, hour24)}`,
      subtitle: `On now · ${formatDuration(remainingMin)} left`,
    };
  }

  const departureTime = formatInstantTime(getDepartureUtc(shift, profile), timeZone, hour24);
  const subtitle = travelBeforeMin > 0 ? `${times} · set off ${departureTime}` : times;
  const waitMin = getDurationMin({ startUtc: nowUtc, endUtc: shift.startUtc });
  if (waitMin < MINUTES_PER_DAY) {
    return { title: `${label} in ${formatDuration(waitMin)}`, subtitle };
  }
  const day = formatRelativeDate(shift.date, getLocalDate(nowUtc, timeZone));
  return { title: day === 'tomorrow' ? `${label} tomorrow` : `${label} on ${day}`, subtitle };
}
