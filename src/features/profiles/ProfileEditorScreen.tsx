import { useIsFocused } from '@react-navigation/native';

import { RecoverySleepPrompt } from '../../components/RecoverySleepPrompt';
import { useEditorExit } from '../../components/useEditorExit';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { ProfileIdentityCard } from './ProfileIdentityCard';
import { ProfileRoutineFields } from './ProfileRoutineFields';
import { ScheduleLinks } from './ScheduleLinks';
import { useDeleteProfile } from './useDeleteProfile';
import { useProfileForm } from './useProfileForm';

export function ProfileEditorScreen({ navigation, route }: StackScreenProps<'ProfileEditor'>) {
  const { profileId, draftRotation = null } = route.params ?? {};
  const { showDialog } = useServices();
  const isFocused = useIsFocused();
  const form = useProfileForm(profileId, draftRotation);
  const exitEditor = useEditorExit(form.hasUnsavedChanges);
  const deleteProfile = useDeleteProfile();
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

  /** Exceptions and commitments are stored as they are entered, so their profile must exist. */
  async function openList(routeName: 'Exceptions' | 'Commitments') {
    if (isNew) {
      if (!form.validateProfile()) return;
      const actionId = await showDialog({
        title: 'Save this profile first?',
        message: `${routeName} belong to a saved profile. You can still change it afterwards.`,
        actions: [{ id: 'save', label: 'Save and continue' }],
      });
      if (actionId === null || !(await form.saveProfile())) return;
      navigation.setParams({ profileId: profile.id, draftRotation: undefined });
    }
    navigation.navigate(routeName, { profileId: profile.id });
  }

  if (!isNew && !storedSchedule) {
    return (
      <Screen header={<ModalHeader title="Edit profile" onClose={() => exitEditor()} />}>
        {null}
      </Screen>
    );
  }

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
            label="Delete profile"
            variant="danger"
            onPress={async () => {
              if (await deleteProfile(storedSchedule)) exitEditor();
            }}
          />
          <RecoverySleepPrompt
            profileId={profile.id}
            isVisible={isFocused && profile.recoverySleepMin === null}
          />
        </>
      )}
    </Screen>
  );
}
