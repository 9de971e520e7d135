import type { PageLayout } from '../export/pageLayout';
import type { ExportedFile, FileService, PickedFile } from '../platform/services';
import { throwIfFailing, type FailureSet } from './injectedFailures';

export interface RecordedFile extends ExportedFile {
  /** The text of the file. For a PDF, the HTML that was printed. */
  content: string;
  /** Null unless `kind` is pdf. */
  pageLayout: PageLayout | null;
}

interface PickedFileOptions {
  name?: string;
  /** Defaults to the length of the content. */
  byteCount?: number;
}

/** An in-memory file service that records what the app writes and shares. */
export function createFakeFileService(failures: FailureSet) {
  const writtenFiles: RecordedFile[] = [];
  const sharedFiles: RecordedFile[] = [];
  const sharedTexts: string[] = [];
  let pickedFile: PickedFile | null = null;

  async function writeFile(file: Omit<RecordedFile, 'uri'>): Promise<ExportedFile> {
    throwIfFailing(failures, 'fileWrite');
    const uri = `file:///cache/${encodeURIComponent(file.name)}`;
    writtenFiles.push({ ...file, uri });
    return { uri, name: file.name, kind: file.kind };
  }

  const files: FileService = {
    writeTextFile: (name, kind, content) => writeFile({ name, kind, content, pageLayout: null }),
    writePdfFile: (name, html, pageLayout) =>
      writeFile({ name, kind: 'pdf', content: html, pageLayout }),
    async shareFile({ uri }) {
      throwIfFailing(failures, 'share');
      const file = writtenFiles.filter((writtenFile) => writtenFile.uri === uri).at(-1);
      if (!file) {
        throw new Error(`No cached file has the uri ${uri}`);
      }
      sharedFiles.push(file);
    },
    async shareText(text) {
      throwIfFailing(failures, 'share');
      sharedTexts.push(text);
    },
    pickFile: async () => pickedFile,
    async clearCachedFiles() {
      writtenFiles.length = 0;
    },
  };

  /** Sets what the document picker returns. Null, the initial value, is a cancellation. */
  function setPickedFile(content: string | Uint8Array | null, options: PickedFileOptions = {}) {
    if (content === null) {
      pickedFile = null;
      return;
    }
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    pickedFile = {
      name: options.name ?? 'backup.json',
      byteCount: options.byteCount ?? bytes.length,
      async readBytes() {
        throwIfFailing(failures, 'fileRead');
        return bytes;
      },
    };
  }

  return { files, writtenFiles, sharedFiles, sharedTexts, setPickedFile };
}
