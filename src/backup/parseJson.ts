import { createFileError, type FileResult } from './fileFormat';

/** Version 1 nests 4 deep. The margin lets a newer version reach the version check. */
const MAX_DEPTH = 32;
/** No record is shorter than 50 bytes per container, so no valid file has more. */
const MAX_CONTAINER_COUNT = 1_100_000;

const [QUOTE, BACKSLASH, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] = [...'"\\[]{}'].map(
  (character) => character.charCodeAt(0),
);

/**
 * `JSON.parse` would take seconds and gigabytes, or overflow the stack, on a file of nested or
 * empty containers. This scan stops at the first limit and leaves syntax errors to the parser.
 */
function exceedsStructureLimits(bytes: Uint8Array): boolean {
  const byteCount = bytes.length;
  let depth = 0;
  let containerCount = 0;
  for (let index = 0; index < byteCount; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      index += 1;
      while (index < byteCount && bytes[index] !== QUOTE) {
        index += bytes[index] === BACKSLASH ? 2 : 1;
      }
    } else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) {
      depth += 1;
      containerCount += 1;
      if (depth > MAX_DEPTH || containerCount > MAX_CONTAINER_COUNT) return true;
    } else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) {
      depth -= 1;
      if (depth <= 0) return false;
    }
  }
  return false;
}

/** Returns null for any other encoding. UTF-16 without a byte order mark decodes, but with NULs. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}

/** Reads UTF-8 JSON with or without a byte order mark. */
export function parseJson(bytes: Uint8Array): FileResult<unknown> {
  if (bytes.length === 0) return createFileError('notJson', 'The file is empty.');
  const text = decodeUtf8(bytes);
  if (text === null) {
    return createFileError(
      'notJson',
      'The file is not UTF-8 text. If an editor saved it as UTF-16 or ANSI, save it again as UTF-8.',
    );
  }
  if (exceedsStructureLimits(bytes)) {
    return createFileError(
      'unknownFormat',
      'The file has too many lists, or lists nested too deep.',
    );
  }
  try {
    return { ok: true, data: JSON.parse(text) };
  } catch {
    return createFileError('notJson', 'The file is not JSON, or it is damaged or cut short.');
  }
}
