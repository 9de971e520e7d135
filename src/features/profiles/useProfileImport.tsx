import { useState, type ReactNode } from 'react';

import { parseProfileFile } from '../../backup/profileFile';
import { createImportedSchedule, findStoredSchedule } from '../../backup/profileImport';
import {
  applyProfileUpdate,
  previewProfileUpdate,
  type ProfileUpdate,
} from '../../backup/profileUpdate';
import { usePickedFile } from '../../components/usePickedFile';
import { useSubmit } from '../../components/useSubmit';
import { waitForNextFrame } from '../../components/waitForNextFrame';
import type { Schedule } from '../../domain/types';
import { usePlanner } from '../../store/plannerContext';
import { AddProfileSheet } from './AddProfileSheet';
import { ProfileUpdatePreview } from './ProfileUpdatePreview';

interface PendingImport {
  incoming: Schedule;
  /** What adding the file would store. */
  newSchedule: Schedule;
  /** Null when the profile is not stored yet. */
  update: ProfileUpdate | null;
}

/** `startImport` opens the picker. The caller renders `importPreview`, which previews the file. */
export function useProfileImport() {
  const { services, commands, dataStore } = usePlanner();
  const { generateId } = services;
  const { submit, isSubmitting } = useSubmit();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);
  const closePreview = () => setPendingImport(null);

  const { pickFile, isPicking } = usePickedFile({
    parse: parseProfileFile,
    invalidTitle: 'This file is not a valid profile',
    onParsed(incoming) {
      const { schedules } = dataStore.getState();
      const stored = findStoredSchedule(incoming, schedules);
      setPendingImport({
        incoming,
        newSchedule: createImportedSchedule(incoming, schedules, generateId),
        update: stored ? previewProfileUpdate(stored, incoming, schedules) : null,
      });
    },
  });

  async function runImport(write: () => Promise<void>, successTitle: string) {
    const isImported = await submit(() => waitForNextFrame().then(write), {
      successTitle,
      failureTitle: 'Could not import. Nothing was changed.',
    });
    if (isImported) closePreview();
  }

  function renderPreview({ incoming, newSchedule, update }: PendingImport): ReactNode {
    const addProfile = () => runImport(() => commands.addSchedule(newSchedule), 'Profile imported');
    if (!update) {
      return (
        <AddProfileSheet
          schedule={newSchedule}
          isBusy={isSubmitting}
          onAdd={addProfile}
          onClose={closePreview}
        />
      );
    }

    // Compared again inside the write, so that it never stores a stale copy of the schedule.
    const writeUpdate = (removedCommitmentIds: ReadonlySet<string>) =>
      commands.updateSchedule(incoming.profile.id, (stored) => {
        const currentUpdate = previewProfileUpdate(
          stored,
          incoming,
          dataStore.getState().schedules,
        );
        return applyProfileUpdate(currentUpdate, removedCommitmentIds, generateId);
      });
    return (
      <ProfileUpdatePreview
        update={update}
        isFileOlder={
          Date.parse(incoming.profile.updatedAt) < Date.parse(update.stored.profile.updatedAt)
        }
        isBusy={isSubmitting}
        onUpdate={(removedIds) => runImport(() => writeUpdate(removedIds), 'Profile updated')}
        onAddAsNew={addProfile}
        onClose={closePreview}
      />
    );
  }

  return {
    startImport: pickFile,
    isPicking,
    importPreview: pendingImport && renderPreview(pendingImport),
  };
}
