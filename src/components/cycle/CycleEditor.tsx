import { useCallback, useState } from 'react';

import { getCycleDay } from '../../domain/rotations';
import { isSameShiftType } from '../../domain/shiftTypes';
import { formatCount } from '../../domain/textFormat';
import type { ShiftType } from '../../domain/types';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { findOverlapNotice } from './cycleSummary';
import type { ReferenceDate } from './CycleDayPicker';
import { CycleGrid } from './CycleGrid';
import { reduceCycle, type CycleAction, type CycleState } from './cycleReducer';
import { CycleSettingsCard } from './CycleSettingsCard';
import { ShiftPalette } from './ShiftPalette';
import { ShiftTypeEditor } from './ShiftTypeEditor';
import { useShiftRemovalConfirmation } from './useShiftRemovalConfirmation';

type EditTarget =
  | { kind: 'newShiftType' }
  | { kind: 'shiftType'; shiftType: ShiftType }
  | { kind: 'day'; cycleDay: number };

interface ShiftEdit {
  title: string;
  description?: string;
  initialShiftType: ShiftType;
  createAction(shiftType: ShiftType): CycleAction;
}

function buildShiftEdit(target: EditTarget, days: readonly ShiftType[]): ShiftEdit {
  switch (target.kind) {
    case 'newShiftType':
      return {
        title: 'New shift',
        initialShiftType: [],
        createAction: (shiftType) => ({ type: 'addShiftType', shiftType }),
      };
    case 'shiftType': {
      const previous = target.shiftType;
      const dayCount = days.filter((day) => isSameShiftType(day, previous)).length;
      return {
        title: 'Edit shift',
        description:
          dayCount === 0
            ? undefined
            : `Applies to the ${formatCount(dayCount, 'day')} of this cycle with this shift.`,
        initialShiftType: previous,
        createAction: (shiftType) => ({ type: 'replaceShiftType', previous, shiftType }),
      };
    }
    case 'day':
      return {
        title: `Day ${target.cycleDay + 1}`,
        description: 'Changes this day of the cycle only.',
        initialShiftType: days[target.cycleDay] ?? [],
        createAction: (shiftType) => ({
          type: 'assignShift',
          cycleDays: [target.cycleDay],
          shiftType,
        }),
      };
  }
}

interface CycleEditorProps {
  state: CycleState;
  referenceDate: ReferenceDate;
  anchorDateError: string | undefined;
  /** Hides the pattern, anchor and length, which mean nothing for a change to one date. */
  isOneDayChange?: boolean;
  dispatch(action: CycleAction): void;
}

/** The fields that the rotation and exception editors share, as direct children of a `Screen`. */
export function CycleEditor(props: CycleEditorProps) {
  const { state, referenceDate, anchorDateError, isOneDayChange, dispatch } = props;
  const { anchorDate, days, shiftTypes, selectedShiftType } = state;
  const confirmShiftRemoval = useShiftRemovalConfirmation(days);
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const shiftEdit = editTarget && buildShiftEdit(editTarget, days);
  const overlapNotice = findOverlapNotice(days);

  const assignShift = useCallback(
    (cycleDays: number[], shiftType: ShiftType) =>
      dispatch({ type: 'assignShift', cycleDays, shiftType }),
    [dispatch],
  );
  const editDay = useCallback((cycleDay: number) => setEditTarget({ kind: 'day', cycleDay }), []);

  async function clearDays() {
    if (await confirmShiftRemoval()) assignShift([...days.keys()], []);
  }

  return (
    <>
      {!isOneDayChange && (
        <CycleSettingsCard
          cycle={state}
          referenceDate={referenceDate}
          anchorDateError={anchorDateError}
          dispatch={dispatch}
        />
      )}
      <Section
        title={
          isOneDayChange
            ? 'Pick a shift, then tap the day'
            : 'Pick a shift, then tap or drag across days'
        }
        footer={`The outlined day is ${referenceDate.label}.`}
      >
        <ShiftPalette
          shiftTypes={shiftTypes}
          selected={selectedShiftType}
          onSelect={(shiftType) => dispatch({ type: 'selectShiftType', shiftType })}
          onCreate={() => setEditTarget({ kind: 'newShiftType' })}
          onEdit={(shiftType) => setEditTarget({ kind: 'shiftType', shiftType })}
          onClearDays={clearDays}
        />
        <CycleGrid
          days={days}
          selectedShiftType={selectedShiftType}
          highlight={{
            cycleDay: getCycleDay({ anchorDate, cycleLength: days.length }, referenceDate.date),
            label: referenceDate.label,
          }}
          onAssign={assignShift}
          onEditDay={editDay}
        />
      </Section>
      {overlapNotice !== null && <Notice message={overlapNotice} />}
      {shiftEdit && (
        <ShiftTypeEditor
          title={shiftEdit.title}
          description={shiftEdit.description}
          initialShiftType={shiftEdit.initialShiftType}
          findNotice={(shiftType) =>
            findOverlapNotice(reduceCycle(state, shiftEdit.createAction(shiftType)).days)
          }
          onSave={(shiftType) => {
            dispatch(shiftEdit.createAction(shiftType));
            setEditTarget(null);
          }}
          onClose={() => setEditTarget(null)}
        />
      )}
    </>
  );
}
