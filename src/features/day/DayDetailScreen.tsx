import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import { formatLongDate } from '../../domain/dateFormat';
import { getYear, isDateInRange } from '../../domain/dates';
import { getDurationMin } from '../../domain/intervals';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import { capitalizeText } from '../../domain/textFormat';
import { formatDuration } from '../../domain/timeFormat';
import { MINUTES_PER_DAY } from '../../domain/times';
import { getTimeZoneCity } from '../../domain/timeZoneNames';
import { getDayInterval } from '../../domain/timeZones';
import type { LocalDate, Profile } from '../../domain/types';
import type { StackScreenProps } from '../../navigation/routes';
import { useSchedules, useToday } from '../../store/plannerContext';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { AddEntryButtons } from './AddEntryButtons';
import { buildProfileDay, type ProfileDay } from './buildProfileDay';
import { ChangeDaySection } from './ChangeDaySection';
import { ProfileDayCard } from './ProfileDayCard';

/** "day 3 of 8 · London". */
function describeDay({ timeZone }: Profile, date: LocalDate, day: ProfileDay): string {
  const { cyclePosition: position, isChanged, hasRotation } = day;
  const lengthMin = getDurationMin(getDayInterval(date, timeZone));
  return [
    isChanged && hasRotation && 'changed day',
    position && `day ${position.dayNumber} of ${position.cycleLength}`,
    getTimeZoneCity(timeZone),
    lengthMin !== MINUTES_PER_DAY && `clocks change, ${formatDuration(lengthMin)} day`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function DayDetailScreen({ navigation, route }: StackScreenProps<'DayDetail'>) {
  const { profileId, date } = route.params;
  const [isClosed, setIsClosed] = useState(false);
  // An editor can open while the sheet is closing. Going back then would close the editor instead.
  useFocusEffect(
    useCallback(() => {
      if (isClosed) navigation.goBack();
    }, [isClosed, navigation]),
  );
  const schedules = useSchedules();
  const isThisYear = getYear(useToday()) === getYear(date);
  const groups = useMemo(
    () =>
      schedules
        .filter(({ profile }) => profileId === null || profile.id === profileId)
        .map((schedule) => ({
          schedule,
          profile: schedule.profile,
          day: buildProfileDay(schedule, date),
        })),
    [schedules, profileId, date],
  );
  const onlyGroup = groups.length === 1 ? groups[0] : undefined;
  // The first and last month grids show a few dates outside the limits.
  const isEditable = isDateInRange(date, { from: MIN_DATE, to: MAX_DATE });
  // With several profiles the list is long, so the buttons come before it.
  const addButtons = isEditable && (
    <AddEntryButtons profiles={groups.map(({ profile }) => profile)} date={date} />
  );

  return (
    <Sheet
      title={isThisYear ? formatLongDate(date) : `${formatLongDate(date)} ${getYear(date)}`}
      subtitle={
        onlyGroup
          ? `${onlyGroup.profile.name} · ${describeDay(onlyGroup.profile, date, onlyGroup.day)}`
          : 'Tap a name to change their day'
      }
      onClose={() => setIsClosed(true)}
    >
      {!onlyGroup && addButtons}
      {groups.map(({ profile, day }) => (
        <ProfileDayCard
          key={profile.id}
          profile={profile}
          date={date}
          day={day}
          header={
            !onlyGroup && (
              <Row
                leading={<ProfileAvatar profile={profile} />}
                title={profile.name}
                subtitle={capitalizeText(describeDay(profile, date, day))}
                onPress={() => navigation.setParams({ profileId: profile.id })}
              />
            )
          }
        />
      ))}
      {onlyGroup && isEditable && (
        <ChangeDaySection schedule={onlyGroup.schedule} date={date} day={onlyGroup.day} />
      )}
      {onlyGroup && addButtons}
      {!isEditable && (
        <Notice
          message={`Only dates from ${getYear(MIN_DATE)} to ${getYear(MAX_DATE)} can be changed.`}
        />
      )}
    </Sheet>
  );
}
