export const BACKUP_FORMAT = 'shift-planner-backup';
export const BACKUP_VERSION = 1;
export const PROFILE_FILE_FORMAT = 'shift-planner-profile';
export const PROFILE_FILE_VERSION = 1;

export const MAX_FILE_MEGABYTES = 50;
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

export function createFileError(errorCode: FileErrorCode, errorMessage: string): FileError {
  return { ok: false, errorCode, errorMessage };
}

/** Lets a caller refuse a file before reading it. Null when the size is allowed. */
export function findFileSizeError(byteCount: number): FileError | null {
  return byteCount > MAX_FILE_BYTE_COUNT
    ? createFileError('tooLarge', `The file is larger than ${MAX_FILE_MEGABYTES} MB.`)
    : null;
}
