import { formatTime } from '../domain/timeFormat';
import type { LocalTime } from '../domain/types';
import { useServices, useSettings } from '../store/plannerContext';
import { ValuePill } from '../ui/ValuePill';

interface TimeFieldProps {
  label: string;
  value: LocalTime;
  onChange(value: LocalTime): void;
  isInvalid?: boolean;
}

export function TimeField({ isInvalid, ...props }: TimeFieldProps) {
  const { TimePicker } = useServices();
  const { hour24 } = useSettings();
  const valueText = formatTime(props.value, hour24);
  return (
    <TimePicker {...props} valueText={valueText} hour24={hour24}>
      <ValuePill text={valueText} isInvalid={isInvalid} />
    </TimePicker>
  );
}
