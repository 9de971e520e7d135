import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useDeletion } from '../../components/useDeletion';
import { useEditorExit } from '../../components/useEditorExit';
import { useSubmit } from '../../components/useSubmit';
import { formatLongDate } from '../../domain/dateFormat';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { DayNote } from '../../domain/types';
import { noteValidator } from '../../domain/validation/noteValidator';
import type { StackScreenProps } from '../../navigation/routes';
import { useCommands, useSchedule, useServices } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';

function findTextError(note: DayNote): string | undefined {
  return note.text === '' ? 'Write a note first' : noteValidator.findErrors(note).text;
}

export function NoteEditorScreen({ navigation, route }: StackScreenProps<'NoteEditor'>) {
  const { profileId, date, noteId } = route.params;
  const schedule = useSchedule(profileId);
  const { generateId } = useServices();
  const requestDeletion = useDeletion();
  const commands = useCommands();
  const { submit, isSubmitting } = useSubmit();
  const [initialNote] = useState<DayNote>(
    () =>
      schedule?.notes.find(({ id }) => id === noteId) ?? {
        id: generateId(),
        profileId,
        date,
        text: '',
        isPrivate: true,
      },
  );
  const [text, setText] = useState(initialNote.text);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const exitEditor = useEditorExit(text !== initialNote.text);
  const note = { ...initialNote, text: text.trim() };
  const textError = findTextError(note);

  async function saveNote() {
    setHasSubmitted(true);
    if (textError) return;
    if (await submit(() => commands.saveNote(note), { successTitle: 'Note saved' })) exitEditor();
  }

  async function deleteNote() {
    const isDeleted = await requestDeletion(() => commands.deleteNote(note), {
      title: 'Delete this note?',
      successTitle: 'Note deleted',
    });
    if (isDeleted) exitEditor();
  }

  return (
    <Screen
      header={
        <ModalHeader
          title={noteId ? 'Edit note' : 'New note'}
          isBusy={isSubmitting}
          onClose={navigation.goBack}
          onConfirm={saveNote}
        />
      }
    >
      <Section
        title={formatLongDate(date)}
        detail={schedule?.profile.name}
        footer="Notes are private. They stay out of exports unless you choose to include them."
      >
        <ListCard>
          <TextField
            label="Note"
            placeholder="What do you want to remember?"
            multiline
            numberOfLines={8}
            autoFocus
            lengthLimit={MAX_NOTE_LENGTH}
            value={text}
            onChangeText={setText}
            error={hasSubmitted ? textError : null}
          />
        </ListCard>
      </Section>
      {noteId && <Button variant="danger" icon={Trash} label="Delete note" onPress={deleteNote} />}
    </Screen>
  );
}
