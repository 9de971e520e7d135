import type { ProfileUpdate } from '../../backup/profileUpdate';
import { formatCommitmentTimes } from '../../domain/commitmentFormat';
import { formatExceptionContent, formatExceptionPeriod } from '../../domain/exceptionSummary';
import { isException } from '../../domain/rotations';
import { formatOptionalDuration, formatTimeRange } from '../../domain/timeFormat';
import { getTimeZoneCity } from '../../domain/timeZoneNames';
import type { Commitment, LocalDate, Profile, Rotation, Settings } from '../../domain/types';

export interface UpdateEntry {
  action: 'changed' | 'added' | 'removed';
  title: string;
  detail: string;
}

interface FormatContext {
  /** In the profile's zone. */
  today: LocalDate;
  settings: Settings;
}

function formatProfileFields(profile: Profile, hour24: boolean): Record<string, string> {
  const { recoverySleepMin } = profile;
  return {
    'Time zone': getTimeZoneCity(profile.timeZone),
    Sleep: formatTimeRange(profile.sleepStart, profile.sleepEnd, hour24),
    'Sleep after a night shift':
      recoverySleepMin === null ? 'Not set' : formatOptionalDuration(recoverySleepMin),
    'Travel before work': formatOptionalDuration(profile.travelBeforeMin),
    'Travel after work': formatOptionalDuration(profile.travelAfterMin),
  };
}

type Description = Omit<UpdateEntry, 'action'>;

/** `hiddenChange` names the difference when both descriptions read the same. */
function describeChange(
  previous: Description,
  next: Description,
  hiddenChange: string,
): Description {
  if (previous.title === next.title && previous.detail === next.detail) {
    return { title: next.title, detail: `${next.detail} · ${hiddenChange}` };
  }
  const formatPair = (nextText: string, previousText: string) =>
    nextText === previousText ? nextText : `${nextText} (was ${previousText})`;
  return {
    title: formatPair(next.title, previous.title),
    detail: formatPair(next.detail, previous.detail),
  };
}

function createEntries(action: UpdateEntry['action'], descriptions: Description[]): UpdateEntry[] {
  return descriptions.map((description) => ({ action, ...description }));
}

/** Lists what an update removes, changes and adds. Commitments that the file lacks are not listed. */
export function describeProfileUpdate(
  { stored, nextProfile, rotations, commitments }: ProfileUpdate,
  { today, settings }: FormatContext,
): UpdateEntry[] {
  const { hour24 } = settings;
  const describeRotation = (rotation: Rotation): Description =>
    isException(rotation)
      ? {
          title: `Exception: ${formatExceptionPeriod(rotation, today)}`,
          detail: formatExceptionContent(rotation, hour24),
        }
      : { title: 'Rotation', detail: `${rotation.cycleLength}-day rotation` };
  const describeCommitment = (commitment: Commitment): Description => ({
    title: commitment.title,
    detail: formatCommitmentTimes(commitment, today, settings),
  });

  const previousFields = formatProfileFields(stored.profile, hour24);
  const changedFields = Object.entries(formatProfileFields(nextProfile, hour24))
    .filter(([title, text]) => text !== previousFields[title])
    .map(([title, text]) => ({ title, detail: `${text} (was ${previousFields[title]})` }));
  const changedRotations = rotations.changed.map(({ previous, next }) =>
    describeChange(describeRotation(previous), describeRotation(next), 'other shifts or days'),
  );
  const changedCommitments = commitments.changed.map(({ previous, next }) => {
    const privacyChange = next.isPrivate ? 'now private' : 'no longer private';
    const hiddenChange = previous.isPrivate === next.isPrivate ? 'other first date' : privacyChange;
    return describeChange(describeCommitment(previous), describeCommitment(next), hiddenChange);
  });

  return [
    ...createEntries('removed', rotations.missing.map(describeRotation)),
    ...createEntries('changed', [...changedFields, ...changedRotations, ...changedCommitments]),
    ...createEntries('added', rotations.added.map(describeRotation)),
    ...createEntries('added', commitments.added.map(describeCommitment)),
  ];
}
