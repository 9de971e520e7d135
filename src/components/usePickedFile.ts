import { findFileSizeError, type FileResult } from '../backup/fileFormat';
import { useServices } from '../store/plannerContext';
import { useSubmit } from './useSubmit';
import { waitForNextFrame } from './waitForNextFrame';

interface PickedFileOptions<Data> {
  parse(bytes: Uint8Array): FileResult<Data>;
  /** The title of the dialog that names the cause, such as "This file is not a valid backup". */
  invalidTitle: string;
  onParsed(data: Data): void;
}

/** `pickFile` opens the picker and parses the file. Cancelling and a refused file change nothing. */
export function usePickedFile<Data>({ parse, invalidTitle, onParsed }: PickedFileOptions<Data>) {
  const { files, showDialog } = useServices();
  const { submit, isSubmitting } = useSubmit();

  async function pickAndParse(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    await waitForNextFrame();
    const result = findFileSizeError(file.byteCount) ?? parse(await file.readBytes());
    if (result.ok) return onParsed(result.data);

    const actionId = await showDialog({
      title: result.errorCode === 'newerVersion' ? 'Update the app first' : invalidTitle,
      message: result.errorMessage,
      actions: [{ id: 'retry', label: 'Choose another file' }],
      cancelLabel: 'Close',
    });
    if (actionId === 'retry') await pickAndParse();
  }

  const pickFile = () => submit(pickAndParse, { failureTitle: 'Could not read the file' });
  return { pickFile, isPicking: isSubmitting };
}
