import { useMemo, useState } from 'react';

import { MAX_RECOVERY_SLEEP_MIN } from '../domain/limits';
import { needsRecoverySleepAnswer } from '../domain/sleep';
import type { Profile } from '../domain/types';
import { useCommands, useSchedules } from '../store/plannerContext';
import { DurationSheet, type DurationOptions } from './DurationSheet';
import { useSubmit } from './useSubmit';

export const DEFAULT_RECOVERY_SLEEP_MIN = 420;

export const RECOVERY_SLEEP_OPTIONS: DurationOptions = {
  presetsMin: [0, 240, 300, 360, 420, 480],
  lowerLimitMin: 0,
  upperLimitMin: MAX_RECOVERY_SLEEP_MIN,
  stepMin: 15,
};

/**
 * Asks for `recoverySleepMin` whenever a profile needs it, however its night shift was stored. A
 * dismissed question returns with the profile's next change.
 */
export function RecoverySleepPrompt({ isVisible }: { isVisible: boolean }) {
  const schedules = useSchedules();
  const { updateProfile } = useCommands();
  const { submit, isSubmitting } = useSubmit();
  const [dismissedProfiles, setDismissedProfiles] = useState<Profile[]>([]);
  const profile = useMemo(
    () =>
      schedules.find(
        (schedule) =>
          !dismissedProfiles.includes(schedule.profile) && needsRecoverySleepAnswer(schedule),
      )?.profile,
    [schedules, dismissedProfiles],
  );
  if (!isVisible || !profile) return null;

  return (
    <DurationSheet
      key={profile.id}
      {...RECOVERY_SLEEP_OPTIONS}
      title="How long do you sleep after a night shift?"
      subtitle={`For ${profile.name}. This sleep will not count as free time.`}
      initialMin={DEFAULT_RECOVERY_SLEEP_MIN}
      confirmLabel="Save"
      isBusy={isSubmitting}
      onConfirm={(recoverySleepMin) =>
        submit(() => updateProfile(profile.id, { recoverySleepMin }))
      }
      onClose={() => setDismissedProfiles([...dismissedProfiles, profile])}
    />
  );
}
