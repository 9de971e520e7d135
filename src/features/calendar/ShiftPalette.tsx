import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { ShiftTypeEditor } from '../../components/cycle/ShiftTypeEditor';
import { ShiftTypeChips } from '../../components/ShiftTypeChips';
import type { ShiftType } from '../../domain/types';
import { Chip, ChipGroup } from '../../ui/Chip';
import { useTheme } from '../../ui/theme';

interface ShiftPaletteProps {
  shiftTypes: readonly ShiftType[];
  /** Null takes dates back to the rotation. */
  selected: ShiftType | null;
  hasRotation: boolean;
  onSelect(shiftType: ShiftType | null): void;
  onCreate(shiftType: ShiftType): void;
}

const DAY_OFF: ShiftType = [];

/** The shift types scroll on one line, and the line under them is always in view. */
export function ShiftPalette(props: ShiftPaletteProps) {
  const { shiftTypes, selected, hasRotation, onSelect, onCreate } = props;
  const { colors } = useTheme();
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function saveShiftType(shiftType: ShiftType) {
    setIsEditorOpen(false);
    onCreate(shiftType);
  }

  return (
    <View role="radiogroup" aria-label="Paint with">
      {/* The key scrolls back to the start, where a new shift type is inserted. */}
      <ChipGroup key={shiftTypes.length} label="Shifts" isScrollable>
        <ShiftTypeChips shiftTypes={shiftTypes} selected={selected} onSelect={onSelect} />
      </ChipGroup>
      <ChipGroup label="Other choices">
        <ShiftTypeChips shiftTypes={[DAY_OFF]} selected={selected} onSelect={onSelect} />
        <Chip
          role="radio"
          label={hasRotation ? 'Rotation' : 'Clear'}
          accessibilityLabel={hasRotation ? 'Back to rotation' : 'Clear'}
          icon={hasRotation ? Repeat : X}
          swatch={{ text: colors.text, tint: colors.surface }}
          isSelected={selected === null}
          onPress={() => onSelect(null)}
        />
        <Chip
          label="New"
          accessibilityLabel="New shift"
          icon={Plus}
          swatch={{ text: colors.accent, tint: colors.surface }}
          onPress={() => setIsEditorOpen(true)}
        />
      </ChipGroup>
      {isEditorOpen && (
        <ShiftTypeEditor
          title="New shift"
          initialShiftType={DAY_OFF}
          onSave={saveShiftType}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </View>
  );
}
