import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { formatUnambiguousDate } from '../../domain/dateFormat';
import { findNextFreeWindow } from '../../domain/nextFreeWindow';
import { formatDuration, formatInterval } from '../../domain/timeFormat';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { getIntervalDates, getLocalDate, getRangeInterval } from '../../domain/timeZones';
import type { DateRange } from '../../domain/types';
import { useNowUtc, useSettings, useToday } from '../../store/plannerContext';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { Comparison } from './buildComparison';
import { moveRangeToDates } from './compareRange';
import { HeadlineCard } from './HeadlineCard';
import { describeEmptyRange, describeFailedSearch } from './resultDescriptions';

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
          {describeEmptyRange(comparison)}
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
