import { View } from 'react-native';

import { MAX_DATE, MIN_DATE } from '../../src/domain/limits';
import type { DatePickerProps, TimePickerProps } from '../../src/platform/services';

interface PickerFieldProps<Value> extends Pick<DatePickerProps, 'label' | 'children'> {
  type: 'date' | 'time';
  min?: string;
  max?: string;
  value: Value;
  onChange(value: Value): void;
}

/** Renders the field under a transparent input that opens the browser's picker. */
function PickerField<Value extends string>(props: PickerFieldProps<Value>) {
  return (
    <View style={{ minHeight: 44, justifyContent: 'center' }}>
      {props.children}
      <input
        required
        className="picker-input"
        aria-label={props.label}
        type={props.type}
        min={props.min}
        max={props.max}
        value={props.value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ currentTarget }) => {
          // A native picker cannot return an empty or out-of-range value.
          if (currentTarget.validity.valid) {
            props.onChange(currentTarget.value as Value);
          }
        }}
      />
    </View>
  );
}

export function PreviewDatePicker(props: DatePickerProps) {
  return <PickerField {...props} type="date" min={MIN_DATE} max={MAX_DATE} />;
}

export function PreviewTimePicker(props: TimePickerProps) {
  return <PickerField {...props} type="time" />;
}
