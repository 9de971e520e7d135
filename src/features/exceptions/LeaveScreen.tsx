import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useMemo, useState } from 'react';

import { SchedulePreview } from '../../components/cycle/SchedulePreview';
import { useEditorExit } from '../../components/useEditorExit';
import { saveRotation } from '../../domain/exceptionEdits';
import { formatExceptionPeriod } from '../../domain/exceptionSummary';
import { isTemporaryException } from '../../domain/rotations';
import type { Schedule } from '../../domain/types';
import { findRotationErrors } from '../../domain/validation/rotationValidator';
import type { StackScreenProps } from '../../navigation/routes';
import { useSchedule, useServices, useSettings, useTodayInZone } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ModalHeader } from '../../ui/ModalHeader';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import {
  applyExceptionFields,
  createEmptyException,
  extractExceptionFields,
  findException,
  hasSameFields,
} from './exceptionDraft';
import { ExceptionNoteCard } from './ExceptionNoteCard';
import { ExceptionPeriodCard } from './ExceptionPeriodCard';
import { summarizeLeave } from './leaveSummary';
import { useExceptionActions } from './useExceptionActions';

type ScreenProps = StackScreenProps<'Leave'>;

function LeaveEditor({ schedule, route, navigation }: ScreenProps & { schedule: Schedule }) {
  const { rotationId, date } = route.params;
  const { profile } = schedule;
  const { palette } = useTheme();
  const { generateId } = useServices();
  const { hour24 } = useSettings();
  const today = useTodayInZone(profile.timeZone);
  const { saveException, deleteException, isSubmitting } = useExceptionActions(schedule);

  const [storedLeave] = useState(() => findException(schedule.rotations, rotationId));
  const [initialLeave] = useState(
    () => storedLeave ?? createEmptyException(profile.id, date ?? today, generateId),
  );
  const [fields, setFields] = useState(() => extractExceptionFields(initialLeave));
  const exitEditor = useEditorExit(!hasSameFields(fields, extractExceptionFields(initialLeave)));

  const leave = applyExceptionFields(initialLeave, fields);
  const errors = findRotationErrors(leave);
  const { effectiveFrom, effectiveUntil } = fields;
  // The note is not a dependency, so typing does not search the schedule again.
  const preview = useMemo(() => {
    const period = { ...initialLeave, effectiveFrom, effectiveUntil };
    if (!isTemporaryException(period) || period.effectiveUntil < effectiveFrom) return null;
    return {
      summary: summarizeLeave(schedule, period, { today, hour24 }),
      rotations: saveRotation(schedule, period).rotations,
    };
  }, [schedule, initialLeave, effectiveFrom, effectiveUntil, today, hour24]);

  async function saveLeave() {
    const successTitle = `Leave saved for ${formatExceptionPeriod(leave, today)}`;
    if (await saveException(leave, successTitle)) exitEditor();
  }

  return (
    <Screen
      header={
        <ModalHeader
          title={storedLeave ? 'Edit leave' : 'Add leave'}
          isBusy={isSubmitting}
          onClose={() => navigation.goBack()}
          onConfirm={saveLeave}
        />
      }
    >
      <ExceptionPeriodCard
        fields={fields}
        errors={errors}
        isLastDayOptional={false}
        onChange={setFields}
      />
      {preview && (
        <>
          <ListCard>
            <Row
              leading={<IconTile glyph={TreePalm} swatch={palette.green} />}
              title={preview.summary.length}
              subtitle={preview.summary.nextShift}
            />
          </ListCard>
          {preview.summary.notice !== null && <Notice message={preview.summary.notice} />}
          <SchedulePreview
            title={`${profile.name}, with this leave`}
            rotations={preview.rotations}
            from={effectiveFrom}
          />
        </>
      )}
      <ExceptionNoteCard
        note={fields.note}
        placeholder="Optional, such as Holiday or Sick"
        error={errors.note}
        onChange={(note) => setFields({ ...fields, note })}
      />
      {storedLeave && (
        <Button
          variant="danger"
          label="Delete leave"
          onPress={async () => (await deleteException(storedLeave)) && exitEditor()}
        />
      )}
    </Screen>
  );
}

export function LeaveScreen(props: ScreenProps) {
  const schedule = useSchedule(props.route.params.profileId);
  return schedule ? <LeaveEditor {...props} schedule={schedule} /> : null;
}
