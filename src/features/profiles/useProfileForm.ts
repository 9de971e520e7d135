import { useState } from 'react';

import { INVALID_FORM_TITLE, useSubmit } from '../../components/useSubmit';
import { createProfile } from '../../domain/profiles';
import type { Profile, Rotation } from '../../domain/types';
import { hasErrors } from '../../domain/validation/createValidator';
import { profileValidator } from '../../domain/validation/profileValidator';
import type { ProfileChanges } from '../../store/createCommands';
import { usePlanner, useSchedule } from '../../store/plannerContext';

function omitUnchangedFields(changes: ProfileChanges, profile: Profile): ProfileChanges {
  const storedValues = new Map(Object.entries(profile));
  return Object.fromEntries(
    Object.entries(changes).filter(([field, value]) => storedValues.get(field) !== value),
  );
}

/**
 * Edits the stored profile with `profileId`, or a new one without it. Only the edited fields are
 * held and saved, so that a change made elsewhere in the meantime is not overwritten.
 */
export function useProfileForm(profileId: string | undefined, draftRotation: Rotation | null) {
  const { services, commands, dataStore, clockStore } = usePlanner();
  const { submit, isSubmitting } = useSubmit();
  const storedSchedule = useSchedule(profileId);
  const [defaultProfile] = useState(() =>
    createProfile(
      dataStore.getState().schedules,
      clockStore.getState().deviceTimeZone,
      services.getCurrentTime(),
      services.generateId,
    ),
  );
  const [changes, setChanges] = useState<ProfileChanges>({});
  const [isValidated, setIsValidated] = useState(false);

  const originalProfile = storedSchedule?.profile ?? defaultProfile;
  const profile = { ...originalProfile, ...changes };
  const trimmedProfile = { ...profile, name: profile.name.trim() };
  const errors = profileValidator.findErrors(trimmedProfile);
  const unsavedChanges = omitUnchangedFields(
    changes.name === undefined ? changes : { ...changes, name: trimmedProfile.name },
    originalProfile,
  );
  const hasChangedFields = Object.keys(unsavedChanges).length > 0;

  /** Shows the errors from now on, and returns true when there are none. */
  function validateProfile(): boolean {
    setIsValidated(true);
    if (hasErrors(errors)) services.showToast({ kind: 'error', title: INVALID_FORM_TITLE });
    return !hasErrors(errors);
  }

  async function writeProfile(): Promise<void> {
    if (profileId === undefined) {
      const rotations = draftRotation ? [draftRotation] : [];
      await commands.addSchedule({
        profile: trimmedProfile,
        rotations,
        commitments: [],
        notes: [],
      });
    } else if (hasChangedFields) {
      await commands.updateProfile(profileId, unsavedChanges);
    }
  }

  return {
    profile,
    storedSchedule,
    errors: isValidated ? errors : {},
    hasUnsavedChanges: hasChangedFields || draftRotation !== null,
    isSaving: isSubmitting,
    changeFields: (fields: ProfileChanges) =>
      setChanges((previous) => ({ ...previous, ...fields })),
    validateProfile,
    /** Resolves to true when the profile is valid and stored. */
    saveProfile: async () =>
      validateProfile() && submit(writeProfile, { successTitle: 'Profile saved' }),
  };
}
