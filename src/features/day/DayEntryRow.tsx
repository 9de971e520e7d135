import Bed from 'lucide-react-native/icons/bed';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { match } from 'ts-pattern';

import { CommitmentMarkers, listCommitmentMarkerLabels } from '../../components/CommitmentMarkers';
import { ShiftIconTile } from '../../components/ShiftIcon';
import { formatShortDate, formatShortWeekday } from '../../domain/dateFormat';
import { countDaysBetween } from '../../domain/dates';
import { getDurationMin } from '../../domain/intervals';
import { getSegmentLabel } from '../../domain/segments';
import { formatDuration, formatInterval } from '../../domain/timeFormat';
import { getLocalDate } from '../../domain/timeZones';
import type { LocalDate, Profile } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { useSettings } from '../../store/plannerContext';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import type { DayEntry } from './buildProfileDay';

interface DayEntryRowProps {
  entry: DayEntry;
  profile: Profile;
  date: LocalDate;
}

/** Names the start day when it is not `date`. */
function formatEntryTimes({ entry, profile, date }: DayEntryRowProps, hour24: boolean): string {
  const times = formatInterval(entry, profile.timeZone, hour24, 'date');
  const startDate = getLocalDate(entry.startUtc, profile.timeZone);
  const dayDistance = Math.abs(countDaysBetween(date, startDate));
  if (dayDistance === 0) return times;
  return `${dayDistance === 1 ? formatShortWeekday(startDate) : formatShortDate(startDate)} ${times}`;
}

export function DayEntryRow(props: DayEntryRowProps) {
  const navigation = useStackNavigation();
  const times = formatEntryTimes(props, useSettings().hour24);

  return match(props.entry)
    .with({ kind: 'work' }, ({ shift }) => (
      <Row
        leading={<ShiftIconTile segment={shift.segment} />}
        title={getSegmentLabel(shift.segment)}
        subtitle={times}
        value={formatDuration(getDurationMin(shift))}
      />
    ))
    .with({ kind: 'recoverySleep' }, () => (
      <Row
        leading={<IconTile glyph={Bed} />}
        title="Sleep after the night shift"
        subtitle={times}
      />
    ))
    .with({ kind: 'commitment' }, ({ commitment }) => {
      const { id: commitmentId, profileId, title, note } = commitment;
      const details = note ? [times, note] : [times];
      return (
        <Row
          leading={<IconTile glyph={CalendarClock} />}
          title={title}
          subtitle={details.join('\n')}
          accessory={<CommitmentMarkers commitment={commitment} />}
          accessibilityLabel={[title, ...details, ...listCommitmentMarkerLabels(commitment)].join(
            ', ',
          )}
          onPress={() => navigation.navigate('CommitmentEditor', { profileId, commitmentId })}
        />
      );
    })
    .exhaustive();
}
