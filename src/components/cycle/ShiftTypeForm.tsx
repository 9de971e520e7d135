import Plus from 'lucide-react-native/icons/plus';

import { MAX_SEGMENTS_PER_DAY } from '../../domain/limits';
import type { ShiftType } from '../../domain/types';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SegmentCard } from './SegmentCard';
import { appendSegment, listSegmentErrors } from './shiftForm';

interface ShiftTypeFormProps {
  /** In the order of entry. `normalizeShiftType` prepares it for saving. */
  shiftType: ShiftType;
  /** A warning that does not prevent saving. */
  notice?: string | null;
  onChange(shiftType: ShiftType): void;
}

/** The fields of one day's segments, as direct children of a `Screen`. */
export function ShiftTypeForm({ shiftType, notice, onChange }: ShiftTypeFormProps) {
  const errors = listSegmentErrors(shiftType);
  const removeSegment = (removedIndex: number) =>
    onChange(shiftType.filter((_, index) => index !== removedIndex));

  return (
    <>
      {shiftType.map((segment, index) => (
        <SegmentCard
          key={index}
          label={`Shift ${index + 1}`}
          segment={segment}
          errors={errors[index] ?? {}}
          onChange={(edited) =>
            onChange(shiftType.map((other, otherIndex) => (otherIndex === index ? edited : other)))
          }
          onRemove={shiftType.length > 1 ? () => removeSegment(index) : undefined}
        />
      ))}
      {notice ? <Notice message={notice} /> : null}
      {shiftType.length < MAX_SEGMENTS_PER_DAY && (
        <Button
          variant="secondary"
          icon={Plus}
          label={shiftType.length === 1 ? 'Add a second shift' : 'Add a third shift'}
          onPress={() => onChange(appendSegment(shiftType))}
        />
      )}
    </>
  );
}
