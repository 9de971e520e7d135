import { useState } from 'react';

import { parseBackup } from '../../backup/parseBackup';
import type { PlannerData } from '../../domain/types';
import { usePickedFile } from '../usePickedFile';
import { RestoreSheet } from './RestoreSheet';

/** `startRestore` opens the picker. The caller renders `restoreSheet`, which previews the file. */
export function useBackupRestore() {
  const [backup, setBackup] = useState<PlannerData | null>(null);
  const { pickFile, isPicking } = usePickedFile({
    parse: parseBackup,
    invalidTitle: 'This file is not a valid backup',
    onParsed: setBackup,
  });
  const restoreSheet = backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />;
  return { startRestore: pickFile, isPicking, restoreSheet };
}
