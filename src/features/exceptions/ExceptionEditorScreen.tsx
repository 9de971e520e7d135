import { useMemo, useReducer, useState } from 'react';

import { CycleEditor } from '../../components/cycle/CycleEditor';
import { createCycleState, reduceCycle } from '../../components/cycle/cycleReducer';
import { SchedulePreview } from '../../components/cycle/SchedulePreview';
import { useEditorExit } from '../../components/useEditorExit';
import { extractCycle, generatePreviewId, isSameCycle } from '../../domain/cycles';
import { formatUnambiguousDate } from '../../domain/dateFormat';
import { saveRotation } from '../../domain/exceptionEdits';
import { isOneDayException } from '../../domain/rotations';
import { listNearbyShiftTypes } from '../../domain/shiftTypes';
import type { Schedule } from '../../domain/types';
import { findRotationErrors } from '../../domain/validation/rotationValidator';
import type { StackScreenProps } from '../../navigation/routes';
import { useSchedule, useServices, useTodayInZone } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import {
  buildException,
  copyActiveCycle,
  createEmptyException,
  extractExceptionFields,
  findException,
  hasSameFields,
  type ExceptionFields,
} from './exceptionDraft';
import { ExceptionNoteCard } from './ExceptionNoteCard';
import { ExceptionPeriodCard } from './ExceptionPeriodCard';
import { useExceptionActions } from './useExceptionActions';

type ScreenProps = StackScreenProps<'ExceptionEditor'>;

function ExceptionEditor({ schedule, route, navigation }: ScreenProps & { schedule: Schedule }) {
  const { rotationId, date, draftCycle } = route.params;
  const { profile, rotations } = schedule;
  const { generateId } = useServices();
  const today = useTodayInZone(profile.timeZone);
  const { saveException, deleteException, isSubmitting } = useExceptionActions(schedule);

  const [storedException] = useState(() => findException(rotations, rotationId));
  const [initialException] = useState(
    () =>
      storedException ?? {
        ...createEmptyException(profile.id, date ?? today, generateId),
        effectiveUntil: null,
      },
  );
  const [fields, setFields] = useState(() => extractExceptionFields(initialException));
  const [uneditedCycle, setUneditedCycle] = useState(() =>
    storedException
      ? extractCycle(storedException)
      : copyActiveCycle(rotations, initialException.effectiveFrom),
  );
  const [state, dispatch] = useReducer(reduceCycle, draftCycle ?? uneditedCycle, (cycle) =>
    createCycleState(cycle, listNearbyShiftTypes(rotations, initialException.effectiveFrom)),
  );

  const isCycleEdited = !isSameCycle(state, uneditedCycle);
  const exitEditor = useEditorExit(
    isCycleEdited || !hasSameFields(fields, extractExceptionFields(initialException)),
  );
  const draft = useMemo(
    () => buildException(initialException, fields, state, generatePreviewId),
    [initialException, fields, state],
  );
  const firstDayText = formatUnambiguousDate(fields.effectiveFrom, today);

  function changeFields(nextFields: ExceptionFields) {
    setFields(nextFields);
    // A new exception follows the rotation of its first day until the user edits the cycle.
    if (!storedException && !isCycleEdited && nextFields.effectiveFrom !== fields.effectiveFrom) {
      const cycle = copyActiveCycle(rotations, nextFields.effectiveFrom);
      setUneditedCycle(cycle);
      dispatch({ type: 'replaceCycle', cycle });
    }
  }

  async function saveDraft() {
    const exception = buildException(initialException, fields, state, generateId);
    if (await saveException(exception, `Schedule changes from ${firstDayText}`)) exitEditor();
  }

  const errors = findRotationErrors(draft);
  const isOneDayChange = isOneDayException(draft) && draft.cycleLength === 1;
  return (
    <Screen
      header={
        <ModalHeader
          title={storedException ? 'Edit exception' : 'New exception'}
          isBusy={isSubmitting}
          onClose={() => navigation.goBack()}
          onConfirm={saveDraft}
        />
      }
    >
      <ExceptionPeriodCard
        fields={fields}
        errors={errors}
        isLastDayOptional
        onChange={changeFields}
      />
      <Text variant="caption" color="secondaryText" isCentered>
        {fields.effectiveUntil === null
          ? 'This cycle applies from the first day on. Earlier days stay as they are.'
          : 'After the last day, the earlier cycle carries on as if it had not paused.'}
      </Text>
      <CycleEditor
        state={state}
        referenceDate={{
          date: fields.effectiveFrom,
          label: fields.effectiveFrom === today ? 'today' : firstDayText,
        }}
        anchorDateError={errors.anchorDate}
        isOneDayChange={isOneDayChange}
        dispatch={dispatch}
      />
      <SchedulePreview
        title={`14 days from ${firstDayText}`}
        rotations={saveRotation(schedule, draft).rotations}
        from={fields.effectiveFrom}
        cycleDays={isOneDayChange ? undefined : state.days}
      />
      <ExceptionNoteCard
        note={fields.note}
        placeholder="Optional, such as New ward"
        error={errors.note}
        onChange={(note) => setFields({ ...fields, note })}
      />
      {storedException && (
        <Button
          variant="danger"
          label="Delete exception"
          onPress={async () => (await deleteException(storedException)) && exitEditor()}
        />
      )}
    </Screen>
  );
}

export function ExceptionEditorScreen(props: ScreenProps) {
  const schedule = useSchedule(props.route.params.profileId);
  return schedule ? <ExceptionEditor {...props} schedule={schedule} /> : null;
}
