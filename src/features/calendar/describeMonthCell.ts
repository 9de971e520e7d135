import { describeShiftType } from '../../components/describeShiftType';
import { formatLongDate } from '../../domain/dateFormat';
import type { MonthCell, ProfileDay } from './buildMonthGrid';

function describeProfileDay(day: ProfileDay, hour24: boolean): string {
  const parts = [
    day.status === 'unknown' ? 'Not entered' : describeShiftType(day.shiftType, hour24),
    day.isChanged && 'changed',
    day.hasCommitment && 'has a commitment',
    day.hasNote && 'has a note',
  ];
  return parts.filter(Boolean).join(', ');
}

/** "Thursday 12 March, Night, 19:00 to 07:00 next day". Several profiles are each named. */
export function describeMonthCell(cell: MonthCell, isToday: boolean, hour24: boolean): string {
  const hasSeveralProfiles = cell.profileDays.length > 1;
  const parts = [
    formatLongDate(cell.date),
    cell.isSharedDayOff && 'everyone is off',
    ...cell.profileDays.map(
      (day) => (hasSeveralProfiles ? `${day.profileName}: ` : '') + describeProfileDay(day, hour24),
    ),
    isToday && 'today',
  ];
  return parts.filter(Boolean).join(', ');
}
