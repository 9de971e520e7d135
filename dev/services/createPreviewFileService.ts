import type { FileService, PickedFile } from '../../src/platform/services';
import { createFakeFileService } from '../../src/testing/createFakeFileService';
import { throwIfFailing, type FailureSet } from '../../src/testing/injectedFailures';
import type { PreviewStore } from '../previewStore';
import { downloadFile } from './downloadFile';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Keeps files in memory, shares them as downloads and picks them with a file input. */
export function createPreviewFileService(store: PreviewStore, failures: FailureSet): FileService {
  const { files, sharedFiles, sharedTexts } = createFakeFileService(failures);

  return {
    ...files,
    async shareFile(file) {
      await files.shareFile(file);
      store.setState({ sharedFiles: [...sharedFiles] });
      sharedFiles.slice(-1).forEach(downloadFile);
    },
    async shareText(text) {
      await files.shareText(text);
      store.setState({ sharedTexts: [...sharedTexts] });
    },
    async pickFile(): Promise<PickedFile | null> {
      const file = await chooseFile();
      if (!file) {
        return null;
      }
      return {
        name: file.name,
        byteCount: file.size,
        async readBytes() {
          throwIfFailing(failures, 'fileRead');
          return new Uint8Array(await file.arrayBuffer());
        },
      };
    },
  };
}
