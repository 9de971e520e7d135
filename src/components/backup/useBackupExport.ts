import { serializeBackup } from '../../backup/serializeBackup';
import { createBackupFileName } from '../../export/fileNames';
import { usePlanner, useToday } from '../../store/plannerContext';
import { useShareFile } from '../useShareFile';

export function useBackupExport() {
  const { dataStore, services } = usePlanner();
  const today = useToday();
  const { shareFile, isSharing } = useShareFile();

  const exportBackup = () =>
    shareFile((files) => {
      const content = serializeBackup(dataStore.getState(), services.getCurrentTime());
      return files.writeTextFile(createBackupFileName(today), 'json', content);
    });

  return { exportBackup, isExporting: isSharing };
}
