import { DateField } from '../../components/DateField';
import type { DateRange } from '../../domain/types';
import { useToday } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import {
  changeRangeStart,
  findRangeError,
  findRangePreset,
  MAX_RANGE_DAY_COUNT,
  RANGE_PRESETS,
} from './compareRange';

interface RangeSheetProps {
  range: DateRange;
  onChange(range: DateRange): void;
  onClose(): void;
}

export function RangeSheet({ range, onChange, onClose }: RangeSheetProps) {
  const today = useToday();
  const selectedPreset = findRangePreset(range, today);
  const error = findRangeError(range);

  return (
    <Sheet title="Dates" subtitle={`Up to ${MAX_RANGE_DAY_COUNT} days at a time`} onClose={onClose}>
      <ChipGroup role="radiogroup" label="Quick ranges">
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => {
              onChange(preset.getRange(today));
              onClose();
            }}
          />
        ))}
      </ChipGroup>
      <ListCard>
        <Row title="From">
          <DateField
            label="From"
            value={range.from}
            onChange={(from) => onChange(changeRangeStart(range, from))}
          />
        </Row>
        <Row title="To" error={error}>
          <DateField
            label="To"
            value={range.to}
            isInvalid={error !== null}
            onChange={(to) => onChange({ from: range.from, to })}
          />
        </Row>
      </ListCard>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
