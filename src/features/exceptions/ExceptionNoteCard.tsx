import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { ListCard } from '../../ui/Card';
import { TextField } from '../../ui/TextField';

interface ExceptionNoteCardProps {
  note: string;
  placeholder: string;
  error: string | undefined;
  onChange(note: string): void;
}

export function ExceptionNoteCard({ note, placeholder, error, onChange }: ExceptionNoteCardProps) {
  return (
    <ListCard>
      <TextField
        label="Note"
        placeholder={placeholder}
        multiline
        value={note}
        lengthLimit={MAX_NOTE_LENGTH}
        error={error}
        onChangeText={onChange}
      />
    </ListCard>
  );
}
