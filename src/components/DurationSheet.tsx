import { useState } from 'react';

import { formatOptionalDuration } from '../domain/timeFormat';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';

export interface DurationOptions {
  presetsMin: readonly number[];
  lowerLimitMin: number;
  upperLimitMin: number;
  stepMin: number;
}

interface DurationSheetProps extends DurationOptions {
  title: string;
  subtitle?: string;
  initialMin: number;
  confirmLabel?: string;
  isBusy?: boolean;
  onConfirm(durationMin: number): void;
  onClose(): void;
}

export function DurationSheet(props: DurationSheetProps) {
  const { title, subtitle, presetsMin, lowerLimitMin, upperLimitMin, stepMin } = props;
  const [durationMin, setDurationMin] = useState(props.initialMin);
  // A value between steps moves to the adjacent step.
  const shorterMin = Math.max(lowerLimitMin, (Math.ceil(durationMin / stepMin) - 1) * stepMin);
  const longerMin = Math.min(upperLimitMin, (Math.floor(durationMin / stepMin) + 1) * stepMin);

  return (
    <Sheet title={title} subtitle={subtitle} onClose={props.onClose}>
      <ChipGroup role="radiogroup" label="Common lengths">
        {presetsMin.map((presetMin) => (
          <Chip
            key={presetMin}
            role="radio"
            label={formatOptionalDuration(presetMin)}
            isSelected={presetMin === durationMin}
            onPress={() => setDurationMin(presetMin)}
          />
        ))}
      </ChipGroup>
      <ListCard>
        <Row title="Exactly">
          <Stepper
            valueText={formatOptionalDuration(durationMin)}
            decrementLabel="Shorter"
            incrementLabel="Longer"
            onDecrement={shorterMin < durationMin ? () => setDurationMin(shorterMin) : undefined}
            onIncrement={longerMin > durationMin ? () => setDurationMin(longerMin) : undefined}
          />
        </Row>
      </ListCard>
      <Button
        label={props.confirmLabel ?? 'Done'}
        isBusy={props.isBusy}
        onPress={() => props.onConfirm(durationMin)}
      />
    </Sheet>
  );
}
