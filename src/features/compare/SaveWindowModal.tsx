import { useMemo, useState } from 'react';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import { TimeField } from '../../components/TimeField';
import { useConfirmation } from '../../components/useConfirmation';
import { DISCARD_DIALOG } from '../../components/useEditorExit';
import { useSubmit } from '../../components/useSubmit';
import { formatLongDate, formatShortDate } from '../../domain/dateFormat';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { formatInterval } from '../../domain/timeFormat';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { getLocalDate, getLocalTime } from '../../domain/timeZones';
import type { Interval, Profile } from '../../domain/types';
import { commitmentValidator } from '../../domain/validation/commitmentValidator';
import { useCommands, useServices, useSettings } from '../../store/plannerContext';
import { ListCard } from '../../ui/Card';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { ModalHeader } from '../../ui/ModalHeader';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import type { Comparison } from './buildComparison';
import {
  createWindowCommitment,
  getStorableInterval,
  isExtendedByClockChange,
  sliceWindow,
} from './windowCommitments';

const DEFAULT_TITLE = 'Time together';
const TIME_FIELDS = [
  { field: 'start', label: 'Starts', errorPrefix: 'Pick a time within' },
  { field: 'end', label: 'Ends', errorPrefix: 'Pick a time after the start and within' },
] as const;

function ProfileTimeRow({ profile, interval }: { profile: Profile; interval: Interval }) {
  const { timeZone } = profile;
  const { hour24 } = useSettings();
  const stored = getStorableInterval(interval, timeZone);
  const date = formatShortDate(getLocalDate(stored.startUtc, timeZone));
  const times = formatInterval(stored, timeZone, hour24);
  return (
    <Row
      leading={<ProfileAvatar profile={profile} />}
      title={profile.name}
      subtitle={`${date}, ${times} · ${formatTimeZoneLabel(timeZone)}`}
    />
  );
}

interface SaveWindowModalProps {
  comparison: Comparison;
  freeWindow: Interval;
  onClose(): void;
}

/** Saves the window, or a part of it, as one commitment per compared profile. */
export function SaveWindowModal({ comparison, freeWindow, onClose }: SaveWindowModalProps) {
  const { timeZone } = comparison;
  const profiles = comparison.schedules.map(({ profile }) => profile);
  const { generateId } = useServices();
  const confirmAction = useConfirmation();
  const { saveCommitments } = useCommands();
  const { hour24 } = useSettings();
  const { submit, isSubmitting } = useSubmit();

  const windowTimes = {
    start: getLocalTime(freeWindow.startUtc, timeZone),
    end: getLocalTime(freeWindow.endUtc, timeZone),
  };
  const [title, setTitle] = useState(DEFAULT_TITLE);
  const [titleError, setTitleError] = useState<string>();
  const [times, setTimes] = useState(windowTimes);
  const slice = useMemo(
    () => sliceWindow(freeWindow, times, timeZone),
    [freeWindow, times, timeZone],
  );
  const windowText = formatInterval(freeWindow, timeZone, hour24);

  async function saveWindow() {
    if (!slice.ok) return;
    const commitments = profiles.map((profile) =>
      createWindowCommitment(generateId(), profile, title, slice.interval),
    );
    const error = commitments
      .map((commitment) => commitmentValidator.findErrors(commitment).title)
      .find(Boolean);
    setTitleError(error);
    if (error) return;
    const successTitle = `Saved for ${profiles.length} people`;
    if (await submit(() => saveCommitments(commitments), { successTitle })) onClose();
  }

  async function requestClose() {
    const hasChanges =
      title !== DEFAULT_TITLE || times.start !== windowTimes.start || times.end !== windowTimes.end;
    if (!hasChanges || (await confirmAction(DISCARD_DIALOG))) onClose();
  }

  return (
    <FullScreenModal label="Save as commitment" onClose={requestClose}>
      <Screen
        header={
          <ModalHeader
            title="Commitment"
            isBusy={isSubmitting}
            onClose={requestClose}
            onConfirm={saveWindow}
          />
        }
      >
        <ListCard>
          <TextField
            label="Title"
            value={title}
            selectTextOnFocus
            lengthLimit={MAX_TITLE_LENGTH}
            error={titleError}
            onChangeText={(text) => {
              setTitle(text);
              setTitleError(undefined);
            }}
          />
        </ListCard>
        <Section
          title={formatLongDate(getLocalDate(freeWindow.startUtc, timeZone))}
          detail={formatTimeZoneLabel(timeZone)}
          footer={`Everyone is free ${windowText}. Keep all of it or a part.`}
        >
          <ListCard>
            {TIME_FIELDS.map(({ field, label, errorPrefix }) => {
              const isInvalid = !slice.ok && slice.field === field;
              return (
                <Row
                  key={field}
                  title={label}
                  error={isInvalid ? `${errorPrefix} ${windowText}` : null}
                >
                  <TimeField
                    label={label}
                    value={times[field]}
                    isInvalid={isInvalid}
                    onChange={(time) => setTimes({ ...times, [field]: time })}
                  />
                </Row>
              );
            })}
          </ListCard>
        </Section>
        {slice.ok && (
          <Section title="Saved for" footer="Each person gets a copy in their own time zone.">
            <ListCard>
              {profiles.map((profile) => (
                <ProfileTimeRow key={profile.id} profile={profile} interval={slice.interval} />
              ))}
            </ListCard>
            {profiles.some((profile) =>
              isExtendedByClockChange(slice.interval, profile.timeZone),
            ) && (
              <Notice message="The clocks go back at this time, so the commitment also covers part of the repeated hour." />
            )}
          </Section>
        )}
      </Screen>
    </FullScreenModal>
  );
}
