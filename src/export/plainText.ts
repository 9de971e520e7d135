import { removeUnstorableCharacters } from '../domain/validation/fieldTypes';

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** C0 and C1 controls and DEL, except for the tab and the line feed. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;

/** Converts every kind of line break to LF, and removes control characters and lone surrogates. */
export function normalizeText(text: string): string {
  return removeUnstorableCharacters(text)
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTERS, '');
}

/** As `normalizeText`, with each run of white space replaced by one space. */
export function convertToSingleLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ').trim();
}
