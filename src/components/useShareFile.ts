import type { ExportedFile, FileService } from '../platform/services';
import { useServices } from '../store/plannerContext';
import { useSubmit } from './useSubmit';
import { waitForNextFrame } from './waitForNextFrame';

export const SHARE_FAILURE_TITLE = 'Could not open sharing';

/**
 * `shareFile` builds one file at a time and opens the share sheet. A failed write shows "Could not
 * create file" and shares nothing. No success is reported, since a cancellation looks the same.
 */
export function useShareFile() {
  const { files, showToast } = useServices();
  const { submit, isSubmitting } = useSubmit();

  function shareFile(writeFile: (files: FileService) => Promise<ExportedFile>): Promise<boolean> {
    const writeAndShare = async () => {
      await waitForNextFrame();
      const file = await writeFile(files);
      await files
        .shareFile(file)
        .catch(() => showToast({ kind: 'error', title: SHARE_FAILURE_TITLE }));
    };
    return submit(writeAndShare, { failureTitle: 'Could not create file' });
  }

  return { shareFile, isSharing: isSubmitting };
}
