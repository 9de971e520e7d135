import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { getShiftTypeLabel } from '../../domain/shiftTypes';
import type { ShiftType } from '../../domain/types';
import { useSettings } from '../../store/plannerContext';
import { ListCard } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { describeShiftType } from '../describeShiftType';
import { ShiftIconTile } from '../ShiftIcon';
import { ShiftTypeChips } from '../ShiftTypeChips';
import { formatShiftTypeSummary } from './formatShiftTypeSummary';

interface ShiftPaletteProps {
  shiftTypes: readonly ShiftType[];
  /** Null selects "Edit one day". */
  selected: ShiftType | null;
  onSelect(shiftType: ShiftType | null): void;
  onCreate(): void;
  onEdit(shiftType: ShiftType): void;
  onClearDays(): void;
}

function SelectionRow({ selected, onEdit, onClearDays }: ShiftPaletteProps) {
  const { hour24 } = useSettings();
  if (selected === null) {
    return (
      <Row
        title="Edit one day"
        subtitle="Tap a day to give it its own times"
        leading={<IconTile glyph={Pencil} />}
      />
    );
  }
  const [firstSegment] = selected;
  const label = getShiftTypeLabel(selected);
  const summary = firstSegment ? formatShiftTypeSummary(selected, hour24) : 'No shift';
  return (
    <Row
      title={label}
      subtitle={summary}
      leading={
        firstSegment ? <ShiftIconTile segment={firstSegment} /> : <IconTile glyph={Eraser} />
      }
      accessory={
        <Text weight="semibold" color="accent" maxFontSizeMultiplier={1.3}>
          {firstSegment ? 'Edit' : 'Set all days off'}
        </Text>
      }
      accessibilityLabel={
        firstSegment ? `Edit ${describeShiftType(selected, hour24)}` : 'Set all days off'
      }
      hasChevron={false}
      onPress={firstSegment ? () => onEdit(selected) : onClearDays}
    />
  );
}

/** The shift types that can be assigned to days, and the details of the selected one. */
export function ShiftPalette(props: ShiftPaletteProps) {
  const { shiftTypes, selected, onSelect, onCreate } = props;
  const { colors } = useTheme();
  return (
    <>
      <ChipGroup label="Shifts">
        <ShiftTypeChips shiftTypes={[...shiftTypes, []]} selected={selected} onSelect={onSelect} />
        <Chip
          label="New"
          accessibilityLabel="New shift"
          icon={Plus}
          swatch={{ text: colors.accent, tint: colors.surface }}
          onPress={onCreate}
        />
        <Chip
          role="radio"
          label="Edit one day"
          icon={Pencil}
          swatch={{ text: colors.text, tint: colors.surface }}
          isSelected={selected === null}
          onPress={() => onSelect(null)}
        />
      </ChipGroup>
      <ListCard>
        <SelectionRow {...props} />
      </ListCard>
    </>
  );
}
