import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useDeletion } from '../../components/useDeletion';
import { useEditorExit } from '../../components/useEditorExit';
import { INVALID_FORM_TITLE, useSubmit } from '../../components/useSubmit';
import { formatCommitmentLength } from '../../domain/commitmentFormat';
import { isWeekly } from '../../domain/commitments';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import type { Schedule } from '../../domain/types';
import { hasErrors } from '../../domain/validation/createValidator';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useCommands,
  useDeviceTimeZone,
  useSchedule,
  useServices,
  useSettings,
  useTodayInZone,
} from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ModalHeader } from '../../ui/ModalHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import {
  buildCommitmentFromDraft,
  createCommitment,
  createDraft,
  findDraftErrors,
} from './commitmentDraft';
import { CommitmentTimeFields } from './CommitmentTimeFields';
import { describeShiftOverlap } from './describeShiftOverlap';

type ScreenProps = StackScreenProps<'CommitmentEditor'>;

function CommitmentEditor({ schedule, navigation, route }: ScreenProps & { schedule: Schedule }) {
  const { commitmentId, date } = route.params;
  const { profile } = schedule;
  const { generateId, getCurrentTime, showToast } = useServices();
  const requestDeletion = useDeletion();
  const commands = useCommands();
  const { hour24 } = useSettings();
  const today = useTodayInZone(profile.timeZone);
  const deviceTimeZone = useDeviceTimeZone();
  const { submit, isSubmitting } = useSubmit();
  const [initialCommitment] = useState(
    () =>
      schedule.commitments.find(({ id }) => id === commitmentId) ??
      createCommitment(generateId(), profile, date, getCurrentTime()),
  );
  const [draft, setDraft] = useState(() => createDraft(initialCommitment));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const isNew = initialCommitment.id !== commitmentId;
  const commitment = buildCommitmentFromDraft(draft);
  const exitEditor = useEditorExit(
    JSON.stringify(commitment) !==
      JSON.stringify(buildCommitmentFromDraft(createDraft(initialCommitment))),
  );
  const errors = findDraftErrors(draft);
  const { title: titleError, note: noteError, ...timeErrors } = errors;
  const hasValidTimes = !hasErrors(timeErrors);
  const overlapMessage = hasValidTimes && describeShiftOverlap(schedule, commitment, today, hour24);
  const timeDetails = [
    ...(hasValidTimes ? [formatCommitmentLength(commitment)] : []),
    ...(profile.timeZone === deviceTimeZone ? [] : [formatTimeZoneLabel(profile.timeZone)]),
  ];

  async function saveCommitment() {
    setHasSubmitted(true);
    if (hasErrors(errors)) return showToast({ kind: 'error', title: INVALID_FORM_TITLE });
    const isSaved = await submit(() => commands.saveCommitments([commitment]), {
      successTitle: 'Commitment saved',
    });
    if (isSaved) exitEditor();
  }

  async function deleteCommitment() {
    const isDeleted = await requestDeletion(() => commands.deleteCommitment(initialCommitment), {
      title: `Delete ${initialCommitment.title}?`,
      message: isWeekly(initialCommitment)
        ? 'This removes it from every week, past ones too.'
        : undefined,
      successTitle: 'Commitment deleted',
    });
    if (isDeleted) exitEditor();
  }

  return (
    <Screen
      header={
        <ModalHeader
          title={isNew ? 'New commitment' : 'Edit commitment'}
          isBusy={isSubmitting}
          onClose={() => navigation.goBack()}
          onConfirm={saveCommitment}
        />
      }
    >
      <Section title={`For ${profile.name}`}>
        <ListCard>
          <TextField
            label="Title"
            placeholder="Dentist, football, school run"
            autoFocus={isNew}
            lengthLimit={MAX_TITLE_LENGTH}
            value={draft.title}
            error={hasSubmitted ? titleError : null}
            onChangeText={(title) => setDraft({ ...draft, title })}
          />
        </ListCard>
      </Section>
      <Section
        title="When"
        detail={timeDetails.join(' · ')}
        footer={
          isWeekly(initialCommitment) ? 'Changes apply to every week, past ones too.' : undefined
        }
      >
        <CommitmentTimeFields draft={draft} errors={timeErrors} onChange={setDraft} />
      </Section>
      {overlapMessage ? <Notice message={overlapMessage} /> : null}
      <ListCard>
        <SwitchRow
          icon={Lock}
          title="Private"
          subtitle="Counts as busy. Left out of exports"
          isOn={draft.isPrivate}
          onChange={(isPrivate) => setDraft({ ...draft, isPrivate })}
        />
        <TextField
          label="Note"
          placeholder="Optional"
          multiline
          lengthLimit={MAX_NOTE_LENGTH}
          value={draft.note}
          error={noteError}
          onChangeText={(note) => setDraft({ ...draft, note })}
        />
      </ListCard>
      {!isNew && (
        <Button
          variant="danger"
          icon={Trash}
          label="Delete commitment"
          onPress={deleteCommitment}
        />
      )}
    </Screen>
  );
}

export function CommitmentEditorScreen(props: ScreenProps) {
  const schedule = useSchedule(props.route.params.profileId);
  return schedule ? <CommitmentEditor {...props} schedule={schedule} /> : null;
}
