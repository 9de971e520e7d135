import { StyleSheet, View } from 'react-native';

import { createDateRange } from '../../domain/dates';
import { listDatedShiftTypes } from '../../domain/scheduleDays';
import { formatDecimalHours } from '../../domain/timeFormat';
import type { Cycle, LocalDate, Rotation } from '../../domain/types';
import { useSettings } from '../../store/plannerContext';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { getAverageWeeklyMin } from './cycleSummary';
import { DateTile, describeDateTile } from './DateTile';
import { WEEK_GRID_CELL } from './WeekGrid';

const PREVIEW_DAY_COUNT = 14;

interface SchedulePreviewProps {
  title: string;
  rotations: readonly Rotation[];
  from: LocalDate;
  /** Adds the average weekly hours of these days. */
  cycleDays?: Cycle['days'];
}

export function SchedulePreview({ title, rotations, from, cycleDays }: SchedulePreviewProps) {
  const { hour24 } = useSettings();
  const days = listDatedShiftTypes(rotations, createDateRange(from, PREVIEW_DAY_COUNT));
  const detail =
    cycleDays && `${formatDecimalHours(getAverageWeeklyMin(cycleDays))} a week on average`;
  return (
    <Section title={title} detail={detail}>
      <Card style={styles.card}>
        {days.map((day) => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={describeDateTile(day, hour24)}
            style={WEEK_GRID_CELL}
          >
            <DateTile day={day} dayOffColor="background" />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8, paddingVertical: 8 },
});
