import type { ProfileUpdate } from '../../backup/profileUpdate';
import { formatCommitmentTimes } from '../../domain/commitmentFormat';
import { formatDateRange, formatUnambiguousDate } from '../../domain/dateFormat';
import { getYear } from '../../domain/dates';
import { getSegmentLabel } from '../../domain/segments';
import { formatCount } from '../../domain/textFormat';
import {
  formatOptionalDuration,
  formatSegmentTimes,
  formatTimeRange,
} from '../../domain/timeFormat';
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

function formatRotationTitle({ effectiveFrom, effectiveUntil }: Rotation, today: LocalDate) {
  if (effectiveFrom === null) return 'Rotation';
  return effectiveUntil === null
    ? `Exception from ${formatUnambiguousDate(effectiveFrom, today)}`
    : `Exception, ${formatDateRange({ from: effectiveFrom, to: effectiveUntil }, getYear(today))}`;
}

function formatCycle({ cycleLength, segments }: Rotation, hour24: boolean): string {
  if (segments.length === 0) return 'Off';
  if (cycleLength > 1) return `${formatCount(segments.length, 'shift')} in ${cycleLength} days`;
  return segments
    .map((segment) => `${getSegmentLabel(segment)} ${formatSegmentTimes(segment, hour24)}`)
    .join(', ');
}

/** Lists what an update changes, adds and removes. Commitments that the file lacks are not listed. */
export function describeProfileUpdate(
  { stored, nextProfile, rotations, commitments }: ProfileUpdate,
  { today, settings }: FormatContext,
): UpdateEntry[] {
  const { hour24 } = settings;
  const describeRotation = (rotation: Rotation) => ({
    title: formatRotationTitle(rotation, today),
    detail: formatCycle(rotation, hour24),
  });
  const describeCommitment = (commitment: Commitment) => ({
    title: commitment.title,
    detail: formatCommitmentTimes(commitment, today, settings),
  });

  type Description = Omit<UpdateEntry, 'action'>;
  function describeChange(previous: Description, next: Description, fallback: string): UpdateEntry {
    const detail =
      previous.detail === next.detail ? next.detail : `${next.detail} (was ${previous.detail})`;
    if (previous.title !== next.title) {
      return { action: 'changed', title: `${next.title} (was ${previous.title})`, detail };
    }
    const suffix = previous.detail === next.detail ? ` · ${fallback}` : '';
    return { action: 'changed', title: next.title, detail: detail + suffix };
  }

  const previousFields = formatProfileFields(stored.profile, hour24);
  return [
    ...rotations.missing.map((item) => ({ action: 'removed' as const, ...describeRotation(item) })),
    ...Object.entries(formatProfileFields(nextProfile, hour24))
      .filter(([title, text]) => text !== previousFields[title])
      .map(([title, text]) => ({
        action: 'changed' as const,
        title,
        detail: `${text} (was ${previousFields[title]})`,
      })),
    ...rotations.changed.map(({ previous, next }) =>
      describeChange(describeRotation(previous), describeRotation(next), 'other shifts or days'),
    ),
    ...commitments.changed.map(({ previous, next }) =>
      describeChange(
        describeCommitment(previous),
        describeCommitment(next),
        previous.isPrivate === next.isPrivate ? 'other first date' : 'other privacy',
      ),
    ),
    ...[...rotations.added.map(describeRotation), ...commitments.added.map(describeCommitment)].map(
      (description) => ({ action: 'added' as const, ...description }),
    ),
  ];
}
