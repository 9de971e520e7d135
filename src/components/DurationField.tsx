import { useState } from 'react';

import { formatOptionalDuration } from '../domain/timeFormat';
import { Touchable } from '../ui/Touchable';
import { ValuePill } from '../ui/ValuePill';
import { DurationSheet, type DurationOptions } from './DurationSheet';

interface DurationFieldProps extends DurationOptions {
  label: string;
  valueMin: number;
  /** Replaces the formatted value, for example with "Not set". */
  valueText?: string;
  onChange(valueMin: number): void;
}

export function DurationField(props: DurationFieldProps) {
  const {
    label,
    valueMin,
    valueText = formatOptionalDuration(valueMin),
    onChange,
    ...options
  } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`${label}, ${valueText}`} onPress={() => setIsSheetOpen(true)}>
        <ValuePill text={valueText} />
      </Touchable>
      {isSheetOpen && (
        <DurationSheet
          {...options}
          title={label}
          initialMin={valueMin}
          onClose={() => setIsSheetOpen(false)}
          onConfirm={(durationMin) => {
            onChange(durationMin);
            setIsSheetOpen(false);
          }}
        />
      )}
    </>
  );
}
