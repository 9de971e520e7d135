import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getYear } from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import type { Schedule, YearMonth } from '../../domain/types';
import type { StackScreenProps } from '../../navigation/routes';
import { useSchedule, useSettings, useTodayInZone } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLargeText } from '../../ui/useLargeText';
import { buildYearGrid } from './buildYearGrid';
import { GRID_MARGIN } from './gridLayout';
import { MiniMonth } from './MiniMonth';
import { TotalsCard } from './TotalsCard';
import { YearLegend } from './YearLegend';

interface YearContentProps {
  schedule: Schedule;
  year: number;
  onOpenMonth(month: YearMonth): void;
}

/** In points. */
const MONTH_GAP = 4;
const MIN_WIDTH_FOR_THREE_COLUMNS = 360;

function YearContent({ schedule, year, onOpenMonth }: YearContentProps) {
  const { weekStart } = useSettings();
  const today = useTodayInZone(schedule.profile.timeZone);
  const { width } = useWindowDimensions();
  const columnCount = useLargeText() || width < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3;
  const monthWidth = Math.floor((width - 2 * GRID_MARGIN + MONTH_GAP) / columnCount) - MONTH_GAP;
  const { months, totals, legend } = useMemo(
    () => buildYearGrid(schedule, year, weekStart),
    [schedule, year, weekStart],
  );

  return (
    <>
      <View style={styles.fullWidth}>
        <TotalsCard totals={totals} periodLabel={String(year)} />
      </View>
      <View style={[styles.fullWidth, styles.months]}>
        {months.map((gridMonth, monthIndex) => (
          <MiniMonth
            key={monthIndex}
            gridMonth={gridMonth}
            today={today}
            weekStart={weekStart}
            width={monthWidth}
            onPress={() => onOpenMonth(gridMonth.month)}
          />
        ))}
      </View>
      <YearLegend legend={legend} totals={totals} />
    </>
  );
}

export function YearScreen({ navigation, route }: StackScreenProps<'Year'>) {
  const schedule = useSchedule(route.params.profileId);
  const [year, setYear] = useState(route.params.year);
  useAnnouncement(String(year));

  const title = (
    <View style={styles.title}>
      <Text role="heading" aria-live="polite" variant="title" maxFontSizeMultiplier={1.05}>
        {year}
      </Text>
      <Text color="secondaryText" maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.name}>
        {schedule?.profile.name}
      </Text>
    </View>
  );
  const header = (
    <TabHeader title={title}>
      <IconButton
        icon={ChevronLeft}
        label="Previous year"
        isDisabled={year <= getYear(MIN_DATE)}
        onPress={() => setYear(year - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next year"
        isDisabled={year >= getYear(MAX_DATE)}
        onPress={() => setYear(year + 1)}
      />
      <IconButton icon={X} label="Close" color="secondaryText" onPress={navigation.goBack} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {schedule && (
        <YearContent
          schedule={schedule}
          year={year}
          onOpenMonth={(month) =>
            navigation.popTo('Tabs', { screen: 'Calendar', params: { month } })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flexShrink: 1 },
  fullWidth: { marginHorizontal: GRID_MARGIN - SCREEN_MARGIN },
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: MONTH_GAP,
  },
});
