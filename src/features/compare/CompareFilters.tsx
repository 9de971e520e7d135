import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';

import { DurationSheet, type DurationOptions } from '../../components/DurationSheet';
import { ProfileCheckboxChips } from '../../components/ProfileChips';
import { formatDateRange } from '../../domain/dateFormat';
import { getYear } from '../../domain/dates';
import { formatDuration } from '../../domain/timeFormat';
import { MINUTES_PER_DAY } from '../../domain/times';
import { useSchedules, useSettings, useToday } from '../../store/plannerContext';
import { Chip, ChipGroup } from '../../ui/Chip';
import { useTheme } from '../../ui/theme';
import { formatHours } from './hoursPresets';
import { HoursSheet } from './HoursSheet';
import { RangeSheet } from './RangeSheet';
import type { CompareInputs } from './useCompareInputs';

const MIN_LENGTH_OPTIONS: DurationOptions = {
  presetsMin: [15, 30, 60, 120, 180, 240, 360, 480],
  lowerLimitMin: 1,
  upperLimitMin: MINUTES_PER_DAY,
  stepMin: 5,
};

export function CompareFilters({ inputs }: { inputs: CompareInputs }) {
  const { schedules, request } = inputs;
  const allSchedules = useSchedules();
  const { hour24 } = useSettings();
  const { colors } = useTheme();
  const [openSheet, setOpenSheet] = useState<'range' | 'length' | 'hours' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const swatch = { text: colors.accent, tint: colors.accentTint };
  const rangeText = formatDateRange(request, getYear(useToday()));
  const lengthText = `At least ${formatDuration(request.minMinutes)}`;
  const hoursText = formatHours(request.hoursOfDay, hour24);

  return (
    <View>
      <ProfileCheckboxChips
        schedules={allSchedules}
        selectedIds={schedules.map(({ profile }) => profile.id)}
        onChange={inputs.setPickedIds}
      />
      <ChipGroup label="Filters" isScrollable>
        <Chip
          icon={CalendarDays}
          label={rangeText}
          accessibilityLabel={`Dates, ${rangeText}`}
          swatch={swatch}
          onPress={() => setOpenSheet('range')}
        />
        <Chip
          icon={Clock}
          label={lengthText}
          accessibilityLabel={`Minimum length, ${lengthText}`}
          swatch={swatch}
          onPress={() => setOpenSheet('length')}
        />
        <Chip
          label={hoursText}
          accessibilityLabel={`Hours of day, ${hoursText}`}
          swatch={swatch}
          onPress={() => setOpenSheet('hours')}
        />
      </ChipGroup>
      {openSheet === 'range' && (
        <RangeSheet range={request} onChange={inputs.setRange} onClose={closeSheet} />
      )}
      {openSheet === 'length' && (
        <DurationSheet
          {...MIN_LENGTH_OPTIONS}
          title="Minimum length"
          subtitle="Shorter gaps are left out"
          initialMin={request.minMinutes}
          onClose={closeSheet}
          onConfirm={(minMinutes) => {
            inputs.setMinMinutes(minMinutes);
            closeSheet();
          }}
        />
      )}
      {openSheet === 'hours' && (
        <HoursSheet
          hours={request.hoursOfDay}
          onChange={inputs.setHoursOfDay}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
