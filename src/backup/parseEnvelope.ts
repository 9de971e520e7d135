import { type } from 'arktype';

import { TIMESTAMP_MESSAGE, TimestampType } from '../domain/validation/fieldTypes';
import {
  BACKUP_FORMAT,
  createFileError,
  findFileSizeError,
  formatFieldName,
  PROFILE_FILE_FORMAT,
  type FileResult,
} from './fileFormat';
import { parseJson } from './parseJson';

type FileFormat = typeof BACKUP_FORMAT | typeof PROFILE_FILE_FORMAT;

interface EnvelopeSpecification {
  format: FileFormat;
  version: number;
  /** The required keys besides `format`, `version` and `exportedAt`. */
  contentKeys: readonly string[];
}

const Envelope = type({
  format: type.enumerated(BACKUP_FORMAT, PROFILE_FILE_FORMAT),
  '[string]': 'unknown',
});

/** Where a file belongs, by the format that it has. */
const DESTINATION_MESSAGES: Record<FileFormat, string> = {
  [BACKUP_FORMAT]: 'This is a full backup. Open it in Settings with Restore a backup.',
  [PROFILE_FILE_FORMAT]: 'This is one shared profile. Open it in Profiles with Import a profile.',
};

/** Checks the size, encoding, format, version and top-level keys, and returns the top level. */
export function parseEnvelope(
  bytes: Uint8Array,
  { format, version, contentKeys }: EnvelopeSpecification,
): FileResult<Record<string, unknown>> {
  const json = findFileSizeError(bytes.length) ?? parseJson(bytes);
  if (!json.ok) return json;

  const file = json.data;
  if (!Envelope.allows(file)) {
    return createFileError('unknownFormat', 'The file was not made by this app.');
  }
  if (file.format !== format) {
    return createFileError('otherFormat', DESTINATION_MESSAGES[file.format]);
  }
  if (typeof file.version === 'number' && file.version > version) {
    const message = 'The file was made by a newer version of the app. Update the app to open it.';
    return createFileError('newerVersion', message);
  }
  if (file.version !== version) {
    return createFileError('invalidData', `"version" must be the number ${version}.`);
  }

  const keys = ['format', 'version', 'exportedAt', ...contentKeys];
  const missingKey = keys.find((key) => !(key in file));
  if (missingKey !== undefined) {
    return createFileError('invalidData', `"${missingKey}" is missing.`);
  }
  const unknownKey = Object.keys(file).find((key) => !keys.includes(key));
  if (unknownKey !== undefined) {
    return createFileError('invalidData', `${formatFieldName(unknownKey)} is not a known field.`);
  }
  if (!TimestampType.allows(file.exportedAt)) {
    return createFileError('invalidData', `"exportedAt": ${TIMESTAMP_MESSAGE}.`);
  }
  return { ok: true, data: file };
}
