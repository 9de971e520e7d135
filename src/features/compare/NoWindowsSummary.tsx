import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { formatUnambiguousDate } from '../../domain/dateFormat';
import { findKnownLimit, type KnownLimit } from '../../domain/freeWindows';
import { findNextFreeWindow } from '../../domain/nextFreeWindow';
import { formatDuration, formatInterval } from '../../domain/timeFormat';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { getIntervalDates, getLocalDate, getRangeInterval } from '../../domain/timeZones';
import type { DateRange, LocalDate } from '../../domain/types';
import { NO_WINDOWS_MESSAGE } from '../../export/availability';
import { useNowUtc, useSettings, useToday } from '../../store/plannerContext';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { Comparison } from './buildComparison';
import { moveRangeToDates } from './compareRange';
import { HeadlineCard } from './HeadlineCard';

export function describeKnownLimit({ profile, lastKnownDate }: KnownLimit, today: LocalDate) {
  const date = formatUnambiguousDate(lastKnownDate, today);
  return `Shifts for ${profile.name} are entered up to ${date}, so Compare stops there. Add later days in Calendar to see further.`;
}

function getTitle({ windows, days, knownLimit }: Comparison): string {
  if (windows.length > 0) return 'The shared time in this range has ended';
  if (days.length === 0) return 'These dates are not known yet';
  return knownLimit ? 'No shared free time on the days entered' : NO_WINDOWS_MESSAGE;
}

function describeFailedSearch({ schedules, knownLimit }: Comparison, today: LocalDate): string {
  const searchLimit = findKnownLimit(schedules);
  if (searchLimit === null) {
    return 'There is none in the year ahead either. Try a shorter length, other hours or fewer people.';
  }
  const description = describeKnownLimit(searchLimit, today);
  return knownLimit ? description : `None was found later either. ${description}`;
}

interface NoWindowsSummaryProps {
  comparison: Comparison;
  onRangeChange(range: DateRange): void;
}

/** Says that no window is left in the range, and offers the next one. */
export function NoWindowsSummary({ comparison, onRangeChange }: NoWindowsSummaryProps) {
  const { schedules, request, timeZone } = comparison;
  const { hour24 } = useSettings();
  const today = useToday();
  // Searching from within the range also finds a window that the end of the range cut too short.
  const searchStartUtc = Math.max(useNowUtc(), getRangeInterval(request, timeZone).startUtc);
  const nextWindow = useMemo(
    () => findNextFreeWindow(schedules, searchStartUtc, request, timeZone),
    [schedules, searchStartUtc, request, timeZone],
  );
  const zoneLabel = formatTimeZoneLabel(timeZone);

  return (
    <>
      <Card style={styles.card}>
        <Text role="heading" variant="large" weight="semibold">
          {getTitle(comparison)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {nextWindow
            ? 'Open a day to see what each person is doing.'
            : describeFailedSearch(comparison, today)}
        </Text>
        {!nextWindow && comparison.days.length > 0 && (
          <Text variant="caption" color="secondaryText">{`Times are in ${zoneLabel}.`}</Text>
        )}
      </Card>
      {nextWindow && (
        <HeadlineCard
          caption="Next time together"
          zoneLabel={zoneLabel}
          date={formatUnambiguousDate(getLocalDate(nextWindow.startUtc, timeZone), today)}
          times={formatInterval(nextWindow, timeZone, hour24)}
          detail={`${formatDuration(nextWindow.durationMin)} · Tap to go there`}
          hint="Moves the dates to this time"
          onPress={() =>
            onRangeChange(moveRangeToDates(request, getIntervalDates(nextWindow, timeZone)))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 } });
