import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasRepeatingShifts } from '../../domain/rotations';
import { isSameShiftType } from '../../domain/shiftTypes';
import type { LocalDate, Schedule, ShiftType, YearMonth } from '../../domain/types';
import { useStackNavigation, type StackScreenProps } from '../../navigation/routes';
import { useSchedule } from '../../store/plannerContext';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { EditableMonthGrid } from './EditableMonthGrid';
import { GridCaption } from './GridCaption';
import { listOfferedShiftTypes } from './listOfferedShiftTypes';
import { WeekdayHeader } from './MonthGrid';
import { MonthStepButton } from './MonthStepButton';
import { MonthTitle } from './MonthTitle';
import { ShiftPalette } from './ShiftPalette';
import { useMonthGrid } from './useMonthGrid';
import { useProfileToday } from './useProfileToday';
import { useShiftAssignment } from './useShiftAssignment';

function MonthEditor({ schedule, initialMonth }: { schedule: Schedule; initialMonth: YearMonth }) {
  const navigation = useStackNavigation();
  const { profile, rotations } = schedule;
  const today = useProfileToday(profile);
  const [month, setMonth] = useState(initialMonth);
  // Listed once, so that the chips stay where they are while dates change.
  const [shiftTypes, setShiftTypes] = useState(() => listOfferedShiftTypes(rotations, month));
  const [selectedType, setSelectedType] = useState<ShiftType | null>(shiftTypes[0] ?? null);
  const { assignDates, undoAssignment, canUndo } = useShiftAssignment(profile.id);
  const schedules = useMemo(() => [schedule], [schedule]);
  const cells = useMonthGrid(schedules, month);

  const assignSelectedType = useCallback(
    (dates: LocalDate[]) => assignDates(dates, selectedType),
    [assignDates, selectedType],
  );

  function addShiftType(shiftType: ShiftType) {
    setShiftTypes([shiftType, ...shiftTypes.filter((other) => !isSameShiftType(other, shiftType))]);
    setSelectedType(shiftType);
  }

  const header = (
    <TabHeader title={<MonthTitle month={month} onChange={setMonth} />}>
      <MonthStepButton month={month} monthOffset={-1} onChange={setMonth} />
      <MonthStepButton month={month} monthOffset={1} onChange={setMonth} />
    </TabHeader>
  );
  const footer = (
    <>
      <ShiftPalette
        shiftTypes={shiftTypes}
        selected={selectedType}
        hasRotation={hasRepeatingShifts(rotations)}
        onSelect={setSelectedType}
        onCreate={addShiftType}
      />
      <View style={styles.actions}>
        <Button
          label="Undo"
          variant="secondary"
          icon={Undo2}
          isDisabled={!canUndo}
          onPress={undoAssignment}
          style={styles.action}
        />
        <Button
          label="Done"
          onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { month } })}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.hint}>
          <View style={[styles.dot, { backgroundColor: profile.color }]} />
          <Text color="secondaryText" maxFontSizeMultiplier={1.4} style={styles.hintText}>
            <Text weight="semibold" maxFontSizeMultiplier={1.4}>
              {profile.name}
            </Text>
            {' · Tap dates, or drag across them'}
          </Text>
        </View>
        <WeekdayHeader />
        <EditableMonthGrid cells={cells} today={today} onSelectDates={assignSelectedType} />
        <GridCaption schedules={schedules} cells={cells} />
      </ScrollView>
    </Screen>
  );
}

/** Each tap or drag is saved at once, so leaving by any route loses nothing. */
export function MonthEditorScreen({ route }: StackScreenProps<'MonthEditor'>) {
  const schedule = useSchedule(route.params.profileId);
  return schedule ? <MonthEditor schedule={schedule} initialMonth={route.params.month} /> : null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 6 },
  hint: {
    minHeight: 28,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.round },
  hintText: { flex: 1 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
