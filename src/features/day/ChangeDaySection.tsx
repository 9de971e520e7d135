import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ShiftTypeChips } from '../../components/ShiftTypeChips';
import { MAX_SEGMENTS_PER_DAY } from '../../domain/limits';
import { listNearbyShiftTypes, listShiftTypes } from '../../domain/shiftTypes';
import type { LocalDate, Schedule } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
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
  const { colors } = useTheme();
  const { selectShiftType, revertDay } = useDayChange(schedule, date);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const { rotations } = schedule;
  const nearbyTypes = useMemo(() => listNearbyShiftTypes(rotations, date), [rotations, date]);
  const allTypes = useMemo(() => listShiftTypes(rotations), [rotations]);
  const shownTypes = isShowingAll ? allTypes : nearbyTypes;
  const params = { profileId: schedule.profile.id, date };
  const swatch = { text: colors.accent, tint: colors.surface };
  const segmentCount = day.shiftType.length;

  return (
    <Section title="Change this day">
      <View>
        <ChipGroup label="Shift">
          <ShiftTypeChips
            shiftTypes={[[], ...shownTypes]}
            selected={day.isUnknown ? null : day.shiftType}
            onSelect={selectShiftType}
          />
          {shownTypes.length < allTypes.length && (
            <Chip label="More shifts" swatch={swatch} onPress={() => setIsShowingAll(true)} />
          )}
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
          {!day.isUnknown && (
            <Chip
              label="Swap"
              icon={ArrowLeftRight}
              swatch={swatch}
              onPress={() => navigation.navigate('Swap', params)}
            />
          )}
          <Chip
            label="Leave"
            icon={TreePalm}
            swatch={swatch}
            onPress={() => navigation.navigate('Leave', params)}
          />
          {day.isChanged && (
            <Chip
              label={day.hasRotation ? 'Back to rotation' : 'Clear this day'}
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
