import Eraser from 'lucide-react-native/icons/eraser';

import { getSegmentPaletteName } from '../domain/segments';
import { getShiftTypeKey, getShiftTypeLabel } from '../domain/shiftTypes';
import { formatTimeRange } from '../domain/timeFormat';
import type { ShiftType } from '../domain/types';
import { useSettings } from '../store/plannerContext';
import { Chip } from '../ui/Chip';
import { useTheme } from '../ui/theme';
import { describeShiftType } from './describeShiftType';
import { getShiftGlyph } from './ShiftIcon';

interface ShiftTypeChipsProps {
  /** An empty shift type is shown as "Off". */
  shiftTypes: readonly ShiftType[];
  selected: ShiftType | null;
  onSelect(shiftType: ShiftType): void;
}

/** Adds the times to a label that another of `shiftTypes` also has. */
function getDistinctLabel(shiftType: ShiftType, shiftTypes: readonly ShiftType[], hour24: boolean) {
  const label = getShiftTypeLabel(shiftType);
  const isShared = shiftTypes.filter((other) => getShiftTypeLabel(other) === label).length > 1;
  if (!isShared) return label;
  const times = shiftType.map(({ start, end }) => formatTimeRange(start, end, hour24));
  return `${label} ${times.join(', ')}`.trim();
}

/** One radio chip per shift type. The caller supplies the `ChipGroup`. */
export function ShiftTypeChips({ shiftTypes, selected, onSelect }: ShiftTypeChipsProps) {
  const { colors, palette } = useTheme();
  const { hour24 } = useSettings();
  const selectedKey = selected && getShiftTypeKey(selected);

  return shiftTypes.map((shiftType) => {
    const key = getShiftTypeKey(shiftType);
    const [first] = shiftType;
    return (
      <Chip
        key={key}
        role="radio"
        label={getDistinctLabel(shiftType, shiftTypes, hour24)}
        accessibilityLabel={describeShiftType(shiftType, hour24)}
        icon={first ? getShiftGlyph(first) : Eraser}
        swatch={
          first
            ? palette[getSegmentPaletteName(first)]
            : { text: colors.text, tint: colors.surface }
        }
        isSelected={key === selectedKey}
        onPress={() => onSelect(shiftType)}
      />
    );
  });
}
