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

  const [stored] = useState(() => findException(schedule.rotations, rotationId));
  const [template] = useState(
    () => stored ?? createEmptyException(profile.id, date ?? today, generateId),
  );
  const [fields, setFields] = useState(() => extractExceptionFields(template));
  const exitEditor = useEditorExit(!hasSameFields(fields, extractExceptionFields(template)));

  const leave = applyExceptionFields(template, fields);
  const errors = findRotationErrors(leave);
  const { effectiveFrom, effectiveUntil } = fields;
  // The note is not a dependency, so typing does not search the schedule again.
  const outcome = useMemo(() => {
    const period = { ...template, effectiveFrom, effectiveUntil };
    if (!isTemporaryException(period) || period.effectiveUntil < effectiveFrom) return null;
    return {
      summary: summarizeLeave(schedule, period, { today, hour24 }),
      rotations: saveRotation(schedule, period).rotations,
    };
  }, [schedule, template, effectiveFrom, effectiveUntil, today, hour24]);

  async function saveLeave() {
    const successTitle = `Leave saved for ${formatExceptionPeriod(leave, today)}`;
    if (await saveException(leave, successTitle)) exitEditor();
  }

  return (
    <Screen
      header={
        <ModalHeader
          title={stored ? 'Edit leave' : 'Add leave'}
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
      {outcome && (
        <>
          <ListCard>
            <Row
              leading={<IconTile glyph={TreePalm} swatch={palette.green} />}
              title={outcome.summary.length}
              subtitle={outcome.summary.nextShift}
            />
          </ListCard>
          <SchedulePreview
            title={`${profile.name}, with this leave`}
            rotations={outcome.rotations}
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
      {stored && (
        <Button
          variant="danger"
          label="Delete leave"
          onPress={async () => (await deleteException(stored)) && exitEditor()}
        />
      )}
    </Screen>
  );
}

export function LeaveScreen(props: ScreenProps) {
  const schedule = useSchedule(props.route.params.profileId);
  return schedule ? <LeaveEditor {...props} schedule={schedule} /> : null;
}
