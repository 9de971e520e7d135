import { useState } from 'react';

import { useEditorExit } from '../../components/useEditorExit';
import { useNoteRemovalConfirmation } from '../../components/useNoteRemovalConfirmation';
import { useSubmit } from '../../components/useSubmit';
import { formatDayAndMonth, formatLongDate } from '../../domain/dateFormat';
import { swapDays } from '../../domain/exceptionEdits';
import { findKnownShiftType } from '../../domain/scheduleDays';
import { isSameShiftType } from '../../domain/shiftTypes';
import type { LocalDate, Schedule, ShiftType } from '../../domain/types';
import type { StackScreenProps } from '../../navigation/routes';
import { useCommands, useSchedule, useServices } from '../../store/plannerContext';
import { ListCard } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { SwapDatePicker } from './SwapDatePicker';
import { SwapDayRow } from './SwapDayRow';

type ScreenProps = StackScreenProps<'Swap'>;

function findSwapError(
  firstShiftType: ShiftType | null,
  secondShiftType: ShiftType | null,
): string | null {
  if (firstShiftType === null || secondShiftType === null) {
    return 'Nothing is entered for that day yet. Tap a day without a “?”.';
  }
  if (!isSameShiftType(firstShiftType, secondShiftType)) return null;
  return firstShiftType.length === 0
    ? 'Both days are off. Tap a day with a shift.'
    : 'Both days have the same shift. Tap a different day.';
}

function SwapEditor({ schedule, route, navigation }: ScreenProps & { schedule: Schedule }) {
  const { profileId, date: firstDate } = route.params;
  const commands = useCommands();
  const { generateId } = useServices();
  const confirmNoteRemoval = useNoteRemovalConfirmation(schedule);
  const { submit, isSubmitting } = useSubmit();
  // Stays as it was after the save, so that the days do not appear to swap back while closing.
  const [rotations] = useState(schedule.rotations);
  const [secondDate, setSecondDate] = useState<LocalDate | null>(null);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const firstShiftType = findKnownShiftType(rotations, firstDate);
  const secondShiftType = secondDate && findKnownShiftType(rotations, secondDate);
  const error =
    secondDate === null
      ? 'Tap the day to swap with'
      : findSwapError(firstShiftType, secondShiftType);
  const exitEditor = useEditorExit(error === null);

  async function saveSwap() {
    setHasTriedToSave(true);
    if (secondDate === null || error !== null) return;
    if (!(await confirmNoteRemoval(swapDays(schedule, firstDate, secondDate, generateId)))) return;
    const isSaved = await submit(() => commands.swapDays(profileId, firstDate, secondDate), {
      successTitle: `Swapped ${formatDayAndMonth(firstDate)} and ${formatDayAndMonth(secondDate)}`,
    });
    if (isSaved) exitEditor();
  }

  return (
    <Screen
      header={
        <ModalHeader
          title="Swap days"
          isBusy={isSubmitting}
          onClose={() => navigation.goBack()}
          onConfirm={saveSwap}
        />
      }
    >
      <ListCard>
        <SwapDayRow
          title={formatLongDate(firstDate)}
          before={firstShiftType}
          after={secondShiftType}
        />
        <>
          <SwapDayRow
            title={secondDate ? formatLongDate(secondDate) : 'Pick the other day below'}
            before={secondShiftType}
            after={firstShiftType}
          />
          <FieldError message={secondDate !== null || hasTriedToSave ? error : null} />
        </>
      </ListCard>
      <SwapDatePicker
        rotations={rotations}
        firstDate={firstDate}
        secondDate={secondDate}
        onSelect={(date) => setSecondDate(date === firstDate ? null : date)}
      />
    </Screen>
  );
}

export function SwapScreen(props: ScreenProps) {
  const schedule = useSchedule(props.route.params.profileId);
  return schedule ? <SwapEditor {...props} schedule={schedule} /> : null;
}
