import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';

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

interface Dismissals {
  /** Every save replaces the profile object, so a dismissal lasts until the next change. */
  dismissedProfiles: readonly Profile[];
  dismissProfile(profile: Profile): void;
}

const DismissalsContext = createContext<Dismissals>({
  dismissedProfiles: [],
  dismissProfile: () => undefined,
});

/** Makes a dismissal on one screen apply to the prompts of the others. */
export function RecoverySleepProvider({ children }: { children: ReactNode }) {
  const [dismissedProfiles, setDismissedProfiles] = useState<Profile[]>([]);
  const dismissals = useMemo<Dismissals>(
    () => ({
      dismissedProfiles,
      dismissProfile: (profile) => setDismissedProfiles([...dismissedProfiles, profile]),
    }),
    [dismissedProfiles],
  );
  return <DismissalsContext value={dismissals}>{children}</DismissalsContext>;
}

interface RecoverySleepPromptProps {
  /** True while the hosting screen is focused. */
  isVisible: boolean;
  /** Limits the question to one profile. */
  profileId?: string;
}

/** Asks for `recoverySleepMin` whenever a profile needs it, however its night shift was stored. */
export function RecoverySleepPrompt({ isVisible, profileId }: RecoverySleepPromptProps) {
  const schedules = useSchedules();
  const { updateProfile } = useCommands();
  const { submit, isSubmitting } = useSubmit();
  const { dismissedProfiles, dismissProfile } = useContext(DismissalsContext);
  const profile = useMemo(() => {
    if (!isVisible) return undefined;
    return schedules
      .filter(({ profile }) => profileId === undefined || profile.id === profileId)
      .filter(({ profile }) => !dismissedProfiles.includes(profile))
      .find(needsRecoverySleepAnswer)?.profile;
  }, [isVisible, profileId, schedules, dismissedProfiles]);
  if (!profile) return null;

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
      onClose={() => dismissProfile(profile)}
    />
  );
}
