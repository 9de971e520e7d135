import { type } from 'arktype';

import { MAX_NOTE_LENGTH } from '../limits';
import type { DayNote } from '../types';
import { createValidator } from './createValidator';
import {
  BOOLEAN_MESSAGE,
  createTextType,
  DATE_MESSAGE,
  DateType,
  ID_MESSAGE,
  IdType,
  removeUnstorableCharacters,
} from './fieldTypes';

export const NOTE_LENGTH_MESSAGE = `A note can have up to ${MAX_NOTE_LENGTH} characters`;

const NoteTextType = createTextType(MAX_NOTE_LENGTH);

/** The note of a commitment or an exception. */
export const OptionalNoteType = NoteTextType.or('null');

export function normalizeOptionalNote(note: string | null | undefined): string | null {
  return typeof note === 'string' ? removeUnstorableCharacters(note) : null;
}

const NoteInput = type({
  '+': 'reject',
  id: IdType,
  profileId: IdType,
  date: DateType,
  text: NoteTextType,
  'isPrivate?': 'boolean | null',
});

export const noteValidator = createValidator<typeof NoteInput.infer, DayNote>({
  schema: NoteInput,
  normalize: (input) => ({
    ...input,
    text: removeUnstorableCharacters(input.text),
    isPrivate: input.isPrivate ?? true,
  }),
  messages: {
    id: ID_MESSAGE,
    profileId: ID_MESSAGE,
    date: DATE_MESSAGE,
    text: NOTE_LENGTH_MESSAGE,
    isPrivate: BOOLEAN_MESSAGE,
  },
});
