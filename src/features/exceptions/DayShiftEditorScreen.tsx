import { useMemo, useState } from 'react';

import { appendSegment, hasNextDayOverlap } from '../../components/cycle/shiftForm';
import { ShiftTypeForm } from '../../components/cycle/ShiftTypeForm';
import { useShiftForm } from '../../components/cycle/useShiftForm';
import { useEditorExit } from '../../components/useEditorExit';
import { useNoteRemovalConfirmation } from '../../components/useNoteRemovalConfirmation';
import { useSubmit } from '../../components/useSubmit';
import { formatShortDate } from '../../domain/dateFormat';
import { addDays } from '../../domain/dates';
import { assignShift } from '../../domain/exceptionEdits';
import { MAX_SEGMENTS_PER_DAY } from '../../domain/limits';
import { getRotationDay } from '../../domain/rotations';
import { extractSegmentDefinition } from '../../domain/segments';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import type { LocalDate, Rotation, Schedule, ShiftType } from '../../domain/types';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useCommands,
  useDeviceTimeZone,
  useSchedule,
  useServices,
} from '../../store/plannerContext';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

type ScreenProps = StackScreenProps<'DayShiftEditor'>;

function getShiftType(rotations: readonly Rotation[], date: LocalDate): ShiftType {
  return getRotationDay(rotations, date).segments.map(extractSegmentDefinition);
}

function findAdjacentDayOverlapNotice(previousDay: ShiftType, day: ShiftType, nextDay: ShiftType) {
  if (hasNextDayOverlap(day, nextDay)) {
    return 'This runs into the next day’s shift. The shared hours count once.';
  }
  return hasNextDayOverlap(previousDay, day)
    ? 'This starts before the previous day’s shift ends. The shared hours count once.'
    : null;
}

function DayShiftEditor({ schedule, route, navigation }: ScreenProps & { schedule: Schedule }) {
  const { profileId, date, isAddingShift } = route.params;
  const { profile, rotations } = schedule;
  const commands = useCommands();
  const { generateId } = useServices();
  const isInDeviceZone = useDeviceTimeZone() === profile.timeZone;
  const confirmNoteRemoval = useNoteRemovalConfirmation(schedule);
  const { submit, isSubmitting } = useSubmit();
  const [initialShiftType] = useState(() => {
    const storedShiftType = getShiftType(rotations, date);
    const isAppending = isAddingShift && storedShiftType.length < MAX_SEGMENTS_PER_DAY;
    return isAppending ? appendSegment(storedShiftType) : storedShiftType;
  });
  const { shiftType, setShiftType, hasChanges, validateShiftType } = useShiftForm(initialShiftType);
  const exitEditor = useEditorExit(hasChanges);
  const { previousDay, nextDay } = useMemo(
    () => ({
      previousDay: getShiftType(rotations, addDays(date, -1)),
      nextDay: getShiftType(rotations, addDays(date, 1)),
    }),
    [rotations, date],
  );

  async function saveDay() {
    const validShiftType = validateShiftType();
    if (!validShiftType) return;
    if (!(await confirmNoteRemoval(assignShift(schedule, date, validShiftType, generateId))))
      return;
    const isSaved = await submit(() => commands.assignShift(profileId, [date], validShiftType), {
      successTitle: `${formatShortDate(date)} saved`,
    });
    if (isSaved) exitEditor();
  }

  return (
    <Screen
      header={
        <ModalHeader
          title={formatShortDate(date)}
          isBusy={isSubmitting}
          onClose={() => navigation.goBack()}
          onConfirm={saveDay}
        />
      }
    >
      <Text variant="caption" color="secondaryText" isCentered>
        {profile.name} · Changes this date only
        {!isInDeviceZone && ` · ${formatTimeZoneLabel(profile.timeZone)}`}
      </Text>
      <ShiftTypeForm
        shiftType={shiftType}
        notice={findAdjacentDayOverlapNotice(previousDay, shiftType, nextDay)}
        onChange={setShiftType}
      />
    </Screen>
  );
}

export function DayShiftEditorScreen(props: ScreenProps) {
  const schedule = useSchedule(props.route.params.profileId);
  return schedule ? <DayShiftEditor {...props} schedule={schedule} /> : null;
}
