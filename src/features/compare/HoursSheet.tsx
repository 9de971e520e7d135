import { TimeField } from '../../components/TimeField';
import type { HoursOfDay } from '../../domain/freeWindows';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { useDeviceTimeZone } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { DEFAULT_CUSTOM_HOURS, findHoursPreset, HOURS_PRESETS } from './hoursPresets';

interface HoursSheetProps {
  hours: HoursOfDay | null;
  onChange(hours: HoursOfDay | null): void;
  onClose(): void;
}

export function HoursSheet({ hours, onChange, onClose }: HoursSheetProps) {
  const zoneLabel = formatTimeZoneLabel(useDeviceTimeZone());
  const selectedPreset = findHoursPreset(hours);

  return (
    <Sheet
      title="Hours of day"
      subtitle={`Look only at these hours, ${zoneLabel}`}
      onClose={onClose}
    >
      <ChipGroup role="radiogroup" label="Common hours">
        {HOURS_PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(preset.hours)}
          />
        ))}
        <Chip
          role="radio"
          label="Custom"
          isSelected={!selectedPreset}
          onPress={() => selectedPreset && onChange(DEFAULT_CUSTOM_HOURS)}
        />
      </ChipGroup>
      {hours && (
        <ListCard>
          <Row title="From">
            <TimeField
              label="From"
              value={hours.start}
              onChange={(start) => onChange({ ...hours, start })}
            />
          </Row>
          <Row title={hours.end <= hours.start ? 'Until, next day' : 'Until'}>
            <TimeField
              label="Until"
              value={hours.end}
              onChange={(end) => onChange({ ...hours, end })}
            />
          </Row>
        </ListCard>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
