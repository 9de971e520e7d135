import { formatShortDateWithYear } from '../domain/dateFormat';
import type { LocalDate } from '../domain/types';
import { useServices, useSettings } from '../store/plannerContext';
import { ValuePill } from '../ui/ValuePill';

interface DateFieldProps {
  label: string;
  value: LocalDate;
  onChange(value: LocalDate): void;
  isInvalid?: boolean;
}

export function DateField({ isInvalid, ...props }: DateFieldProps) {
  const { DatePicker } = useServices();
  const { weekStart } = useSettings();
  const valueText = formatShortDateWithYear(props.value);
  return (
    <DatePicker {...props} valueText={valueText} weekStart={weekStart}>
      <ValuePill text={valueText} isInvalid={isInvalid} />
    </DatePicker>
  );
}
