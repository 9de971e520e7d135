import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasRepeatingShifts } from '../../domain/rotations';
import { isSameShiftType } from '../../domain/shiftTypes';
import type { LocalDate, Schedule, ShiftType, YearMonth } from '../../domain/types';
import { useStackNavigation, type StackScreenProps } from '../../navigation/routes';
import { useSchedule, useTodayInZone } from '../../store/plannerContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { EditableMonthGrid } from './EditableMonthGrid';
import { GridCaption } from './GridCaption';
import { listOfferedShiftTypes } from './listOfferedShiftTypes';
import { MonthEditorHint } from './MonthEditorHint';
import { WeekdayHeader } from './MonthGrid';
import { MonthStepButton } from './MonthStepButton';
import { MonthTitle } from './MonthTitle';
import { ShiftPalette } from './ShiftPalette';
import { useMonthGrid } from './useMonthGrid';
import { useShiftAssignment } from './useShiftAssignment';

const UNKNOWN_DAYS_LEGEND = 'Days after your last entry stay unknown (?)';

function MonthEditor({ schedule, initialMonth }: { schedule: Schedule; initialMonth: YearMonth }) {
  const navigation = useStackNavigation();
  const { profile, rotations } = schedule;
  const hasRotation = hasRepeatingShifts(rotations);
  const today = useTodayInZone(profile.timeZone);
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
        hasRotation={hasRotation}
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
        <MonthEditorHint profile={profile} shiftType={selectedType} hasRotation={hasRotation} />
        <WeekdayHeader />
        <EditableMonthGrid cells={cells} today={today} onSelectDates={assignSelectedType} />
        {/* Shown from the start, so that the first tap does not resize the rows. */}
        <GridCaption schedules={schedules} legend={hasRotation ? null : UNKNOWN_DAYS_LEGEND} />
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
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
