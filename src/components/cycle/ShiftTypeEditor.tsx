import type { ShiftType } from '../../domain/types';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useConfirmation } from '../useConfirmation';
import { DISCARD_DIALOG } from '../useEditorExit';
import { ShiftTypeForm } from './ShiftTypeForm';
import { useShiftForm } from './useShiftForm';

interface ShiftTypeEditorProps {
  title: string;
  /** Says which days the edit affects. */
  description?: string;
  /** An empty shift type starts with one segment. */
  initialShiftType: ShiftType;
  /** Returns a warning about the current input that does not prevent saving, or null. */
  findNotice?(shiftType: ShiftType): string | null;
  /** Receives valid segments ordered by start. The parent then stops rendering the editor. */
  onSave(shiftType: ShiftType): void;
  onClose(): void;
}

export function ShiftTypeEditor(props: ShiftTypeEditorProps) {
  const { title, description, initialShiftType, findNotice, onSave, onClose } = props;
  const confirmAction = useConfirmation();
  const { shiftType, setShiftType, hasChanges, validateShiftType } = useShiftForm(initialShiftType);

  async function closeEditor() {
    if (!hasChanges || (await confirmAction(DISCARD_DIALOG))) onClose();
  }

  function saveShiftType() {
    const validShiftType = validateShiftType();
    if (validShiftType) onSave(validShiftType);
  }

  return (
    <FullScreenModal label={title} onClose={closeEditor}>
      <Screen
        header={
          <ModalHeader
            title={title}
            confirmLabel="Done"
            onClose={closeEditor}
            onConfirm={saveShiftType}
          />
        }
      >
        {description !== undefined && (
          <Text variant="caption" color="secondaryText" isCentered>
            {description}
          </Text>
        )}
        <ShiftTypeForm
          shiftType={shiftType}
          notice={findNotice?.(shiftType)}
          onChange={setShiftType}
        />
      </Screen>
    </FullScreenModal>
  );
}
