import { useIsFocused } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { RecoverySleepPrompt } from '../../components/RecoverySleepPrompt';
import { useConfirmation } from '../../components/useConfirmation';
import { useEditorExit } from '../../components/useEditorExit';
import type { StackScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { ProfileIdentityCard } from './ProfileIdentityCard';
import { ProfileRoutineFields } from './ProfileRoutineFields';
import { ScheduleLinks } from './ScheduleLinks';
import { SendProfileSheet } from './SendProfileSheet';
import { useDeleteProfile } from './useDeleteProfile';
import { useProfileForm } from './useProfileForm';

export function ProfileEditorScreen({ navigation, route }: StackScreenProps<'ProfileEditor'>) {
  const { profileId, draftRotation = null } = route.params ?? {};
  const confirmAction = useConfirmation();
  const isFocused = useIsFocused();
  const form = useProfileForm(profileId, draftRotation);
  const exitEditor = useEditorExit(form.hasUnsavedChanges);
  const deleteProfile = useDeleteProfile();
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(false);
  const { profile, storedSchedule, errors, changeFields } = form;
  const isNew = profileId === undefined;

  async function saveAndExit() {
    if (await form.saveProfile()) exitEditor();
  }

  function openRotation() {
    navigation.navigate(
      'RotationEditor',
      isNew ? { draftProfile: profile, draftRotation } : { profileId },
    );
  }

  /** Resolves to true when the user agrees and the save succeeds. */
  async function requestSave(message: string): Promise<boolean> {
    if (!form.validateProfile()) return false;
    const isConfirmed = await confirmAction({
      title: 'Save this profile first?',
      message,
      actions: [{ id: 'save', label: 'Save and continue' }],
    });
    return isConfirmed && form.saveProfile();
  }

  /** Exceptions and commitments are stored as they are entered, so their profile must exist. */
  async function openList(routeName: 'Exceptions' | 'Commitments') {
    if (isNew) {
      const message = `${routeName} belong to a saved profile. You can still change it afterwards.`;
      if (!(await requestSave(message))) return;
      navigation.setParams({ profileId: profile.id, draftRotation: undefined });
    }
    navigation.navigate(routeName, { profileId: profile.id });
  }

  async function openSendSheet() {
    if (form.hasUnsavedChanges && !(await requestSave('The file holds only what is saved.')))
      return;
    setIsSendSheetOpen(true);
  }

  if (!isNew && !storedSchedule) return null;

  return (
    <Screen
      header={
        <ModalHeader
          title={isNew ? 'New profile' : 'Edit profile'}
          isBusy={form.isSaving}
          onClose={() => navigation.goBack()}
          onConfirm={saveAndExit}
        />
      }
    >
      <ProfileIdentityCard
        profile={profile}
        errors={errors}
        shouldFocusName={isNew}
        onChange={changeFields}
      />
      <ScheduleLinks
        rotations={storedSchedule?.rotations ?? (draftRotation ? [draftRotation] : [])}
        commitmentCount={storedSchedule?.commitments.length ?? 0}
        onOpenRotation={openRotation}
        onOpenExceptions={() => openList('Exceptions')}
        onOpenCommitments={() => openList('Commitments')}
      />
      <ProfileRoutineFields profile={profile} errors={errors} onChange={changeFields} />
      {storedSchedule && (
        <>
          <Button
            variant="secondary"
            icon={Send}
            label="Send this profile"
            onPress={openSendSheet}
          />
          <Button
            icon={Trash}
            label="Delete profile"
            variant="danger"
            onPress={async () => {
              if (await deleteProfile(storedSchedule)) exitEditor();
            }}
          />
          {isSendSheetOpen && (
            <SendProfileSheet schedule={storedSchedule} onClose={() => setIsSendSheetOpen(false)} />
          )}
          <RecoverySleepPrompt
            profileId={profile.id}
            isVisible={isFocused && !isSendSheetOpen && profile.recoverySleepMin === null}
          />
        </>
      )}
    </Screen>
  );
}
