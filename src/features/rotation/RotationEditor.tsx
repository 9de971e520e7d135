import { useReducer, useState } from 'react';

import { CycleEditor } from '../../components/cycle/CycleEditor';
import { createCycleState, reduceCycle } from '../../components/cycle/cycleReducer';
import { PatternPicker } from '../../components/cycle/PatternPicker';
import { SchedulePreview } from '../../components/cycle/SchedulePreview';
import { useConfirmation } from '../../components/useConfirmation';
import { useEditorExit } from '../../components/useEditorExit';
import { useSubmit } from '../../components/useSubmit';
import {
  applyCycle,
  createBlankCycle,
  extractCycle,
  generatePreviewId,
  isSameCycle,
} from '../../domain/cycles';
import { listNearbyShiftTypes } from '../../domain/shiftTypes';
import type { LocalDate, Profile, Rotation } from '../../domain/types';
import { hasErrors } from '../../domain/validation/createValidator';
import { findRotationErrors } from '../../domain/validation/rotationValidator';
import { useStackNavigation } from '../../navigation/routes';
import { useCommands, useServices, useTodayInZone } from '../../store/plannerContext';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { PastDatesNotice } from './PastDatesNotice';

interface RotationEditorProps {
  profile: Profile;
  rotations: readonly Rotation[];
  /** False for a profile that is not saved yet, whose editor receives the rotation instead. */
  isStored: boolean;
}

function createBaseRotation(id: string, profileId: string, anchorDate: LocalDate): Rotation {
  return {
    id,
    profileId,
    anchorDate,
    cycleLength: 1,
    effectiveFrom: null,
    effectiveUntil: null,
    note: null,
    isBase: true,
    segments: [],
  };
}

export function RotationEditor({ profile, rotations, isStored }: RotationEditorProps) {
  const navigation = useStackNavigation();
  const { generateId } = useServices();
  const requestConfirmation = useConfirmation();
  const commands = useCommands();
  const { submit, isSubmitting } = useSubmit();
  const today = useTodayInZone(profile.timeZone);

  const [existingBase] = useState(() => rotations.find(({ isBase }) => isBase));
  const [initialRotation] = useState(
    () => existingBase ?? createBaseRotation(generateId(), profile.id, today),
  );
  const [initialCycle] = useState(() =>
    existingBase ? extractCycle(existingBase) : createBlankCycle(today),
  );
  const [state, dispatch] = useReducer(reduceCycle, initialCycle, (cycle) =>
    createCycleState(cycle, listNearbyShiftTypes(rotations, today)),
  );
  const [isChoosingFirstPattern, setIsChoosingFirstPattern] = useState(!existingBase);

  const hasChanges = !isSameCycle(state, initialCycle);
  const exitEditor = useEditorExit(hasChanges);
  const referenceDate = { date: today, label: 'today' };
  const previewRotation = applyCycle(initialRotation, state, generatePreviewId);
  const errors = findRotationErrors(previewRotation);

  async function saveRotation() {
    if (hasErrors(errors)) return;
    const rotation = applyCycle(initialRotation, state, generateId);
    if (!isStored) {
      exitEditor(() =>
        navigation.popTo('ProfileEditor', { draftRotation: rotation }, { merge: true }),
      );
    } else if (
      await submit(() => commands.saveRotation(rotation), { successTitle: 'Rotation saved' })
    ) {
      exitEditor();
    }
  }

  function openExceptionEditor() {
    const draftCycle = hasChanges ? { anchorDate: state.anchorDate, days: state.days } : undefined;
    exitEditor(() => navigation.replace('ExceptionEditor', { profileId: profile.id, draftCycle }));
  }

  async function skipRotation() {
    const isConfirmed = await requestConfirmation({
      title: 'No fixed rotation?',
      message: `${isStored ? 'Open' : 'Save the profile, open'} Calendar and tap the paintbrush. Pick a shift, then tap the days you work it.`,
      actions: [{ id: 'skip', label: 'Continue without one' }],
    });
    if (isConfirmed) exitEditor();
  }

  // Part of this screen rather than a modal, which iOS would not present during the transition.
  if (isChoosingFirstPattern) {
    return (
      <PatternPicker
        referenceDate={referenceDate}
        onSelect={(cycle) => {
          dispatch({ type: 'replaceCycle', cycle });
          setIsChoosingFirstPattern(false);
        }}
        onSkip={skipRotation}
        onClose={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen
      header={
        <ModalHeader
          title="Rotation"
          isBusy={isSubmitting}
          onClose={() => navigation.goBack()}
          onConfirm={saveRotation}
        />
      }
    >
      {isStored && rotations.length > 0 && (
        <PastDatesNotice
          rotations={rotations}
          today={today}
          onChangeFromDate={openExceptionEditor}
        />
      )}
      <CycleEditor
        state={state}
        referenceDate={referenceDate}
        anchorDateError={errors.anchorDate}
        dispatch={dispatch}
      />
      <SchedulePreview
        title="Next 14 days"
        rotations={[previewRotation]}
        from={today}
        cycleDays={state.days}
      />
    </Screen>
  );
}
