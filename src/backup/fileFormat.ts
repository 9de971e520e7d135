import { truncateMiddle } from '../domain/textFormat';

export const BACKUP_FORMAT = 'shift-planner-backup';
export const BACKUP_VERSION = 1;
export const PROFILE_FILE_FORMAT = 'shift-planner-profile';
export const PROFILE_FILE_VERSION = 1;

const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

export type FileErrorCode =
  | 'tooLarge'
  | 'notJson'
  | 'unknownFormat'
  /** A profile file where a backup is expected, or the reverse. */
  | 'otherFormat'
  | 'newerVersion'
  | 'invalidData';

export interface FileError {
  ok: false;
  errorCode: FileErrorCode;
  /** One line for the user that names the cause. */
  errorMessage: string;
}

export type FileResult<Data> = { ok: true; data: Data } | FileError;

/** Collapses whitespace, because `message` can quote a name or key with line breaks. */
export function createFileError(errorCode: FileErrorCode, message: string): FileError {
  return { ok: false, errorCode, errorMessage: message.replace(/\s+/g, ' ') };
}

/** Quotes a key from a file, which can be of any length. */
export function formatFieldName(key: string): string {
  return `"${truncateMiddle(key.slice(0, 200), 40)}"`;
}

/** Lets a caller refuse a file before reading it. Null when the size is allowed. */
export function findFileSizeError(byteCount: number): FileError | null {
  return byteCount > MAX_FILE_BYTE_COUNT
    ? createFileError('tooLarge', `The file is larger than ${MAX_FILE_MEGABYTES} MB.`)
    : null;
}
