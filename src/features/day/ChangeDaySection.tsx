import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { View } from 'react-native';

import { ShiftTypeChips } from '../../components/ShiftTypeChips';
import { assignShift, revertDayToRotation } from '../../domain/exceptionEdits';
import { MAX_SEGMENTS_PER_DAY } from '../../domain/limits';
import { hasRepeatingShifts } from '../../domain/rotations';
import { getShiftTypeLabel, listShiftTypes } from '../../domain/shiftTypes';
import type { LocalDate, Schedule, ShiftType } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../store/plannerContext';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import type { ProfileDay } from './buildProfileDay';
import { useDayChange } from './useDayChange';

interface ChangeDaySectionProps {
  schedule: Schedule;
  date: LocalDate;
  day: ProfileDay;
}

export function ChangeDaySection({ schedule, date, day }: ChangeDaySectionProps) {
  const navigation = useStackNavigation();
  const { generateId } = useServices();
  const { colors } = useTheme();
  const applyChange = useDayChange(schedule);
  const shiftTypes = useMemo(
    () => [[], ...listShiftTypes(schedule.rotations)],
    [schedule.rotations],
  );
  const params = { profileId: schedule.profile.id, date };
  const swatch = { text: colors.accent, tint: colors.surface };
  const segmentCount = day.shiftType.length;
  const hasRotation = hasRepeatingShifts(schedule.rotations);

  const selectShiftType = (shiftType: ShiftType) =>
    applyChange(
      (stored) => assignShift(stored, date, shiftType, generateId),
      `Changed to ${getShiftTypeLabel(shiftType)}`,
    );
  const revertDay = () =>
    applyChange(
      (stored) => revertDayToRotation(stored, date, generateId),
      hasRotation ? 'Back on the rotation' : 'Day cleared',
    );

  return (
    <Section title="Change this day">
      <View>
        <ChipGroup label="Shift">
          <ShiftTypeChips
            shiftTypes={shiftTypes}
            selected={day.isUnknown ? null : day.shiftType}
            onSelect={selectShiftType}
          />
          <Chip
            label="Other times…"
            swatch={swatch}
            onPress={() => navigation.navigate('DayShiftEditor', params)}
          />
        </ChipGroup>
        <ChipGroup label="More changes">
          {segmentCount > 0 && segmentCount < MAX_SEGMENTS_PER_DAY && (
            <Chip
              label="Add a shift"
              icon={Plus}
              swatch={swatch}
              onPress={() =>
                navigation.navigate('DayShiftEditor', { ...params, isAddingShift: true })
              }
            />
          )}
          <Chip
            label="Swap"
            icon={ArrowLeftRight}
            swatch={swatch}
            onPress={() => navigation.navigate('Swap', params)}
          />
          <Chip
            label="Leave"
            icon={TreePalm}
            swatch={swatch}
            onPress={() => navigation.navigate('Leave', params)}
          />
          {day.isChanged && (
            <Chip
              label={hasRotation ? 'Back to rotation' : 'Clear this day'}
              icon={Undo2}
              swatch={swatch}
              onPress={revertDay}
            />
          )}
        </ChipGroup>
      </View>
    </Section>
  );
}
