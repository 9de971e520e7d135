import { useState } from 'react';

import { useEditorExit } from '../../components/useEditorExit';
import { useSubmit } from '../../components/useSubmit';
import { formatDayAndMonth, formatLongDate } from '../../domain/dateFormat';
import { getRotationDay } from '../../domain/rotations';
import { isSameShiftType } from '../../domain/shiftTypes';
import type { LocalDate, Schedule, ShiftType } from '../../domain/types';
import type { StackScreenProps } from '../../navigation/routes';
import { useCommands, useSchedule } from '../../store/plannerContext';
import { ListCard } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { SwapDatePicker } from './SwapDatePicker';
import { SwapDayRow } from './SwapDayRow';

type ScreenProps = StackScreenProps<'Swap'>;

function findSwapError(first: ShiftType, second: ShiftType | null): string | null {
  if (second === null) return 'Tap the day to swap with';
  if (!isSameShiftType(first, second)) return null;
  return first.length === 0
    ? 'Both days are off. Tap a day with a shift.'
    : 'Both days have the same shift. Tap a different day.';
}

function SwapEditor({ schedule, route, navigation }: ScreenProps & { schedule: Schedule }) {
  const { profileId, date: firstDate } = route.params;
  const { swapDays } = useCommands();
  const { submit, isSubmitting } = useSubmit();
  // Stays as it was after the save, so that the days do not appear to swap back while closing.
  const [rotations] = useState(schedule.rotations);
  const [secondDate, setSecondDate] = useState<LocalDate | null>(null);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const first = getRotationDay(rotations, firstDate).segments;
  const second = secondDate && getRotationDay(rotations, secondDate).segments;
  const error = findSwapError(first, second);
  const exitEditor = useEditorExit(error === null);

  async function saveSwap() {
    setHasTriedToSave(true);
    if (secondDate === null || error !== null) return;
    const isSaved = await submit(() => swapDays(profileId, firstDate, secondDate), {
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
        <SwapDayRow title={formatLongDate(firstDate)} before={first} after={second} />
        <>
          <SwapDayRow
            title={secondDate ? formatLongDate(secondDate) : 'Pick the other day below'}
            before={second}
            after={first}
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
