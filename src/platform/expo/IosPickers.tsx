import { useState } from 'react';

import type { DatePickerProps, TimePickerProps } from '../services';
import { IosPickerSheet, type IosPickerOptions } from './IosPickerSheet';
import { PickerButton, type PickerAppearance } from './PickerButton';
import {
  convertDateToPickerValue,
  convertPickerValueToDate,
  convertPickerValueToTime,
  convertTimeToPickerValue,
  PICKER_DATE_LIMITS,
} from './pickerValues';

// UIDatePicker takes its first weekday and its hour cycle from a locale.
const MONDAY_AND_24_HOUR_LOCALE = 'en_GB';
const SUNDAY_AND_12_HOUR_LOCALE = 'en_US';

interface IosPickerFieldProps extends PickerAppearance {
  value: Date;
  pickerOptions: IosPickerOptions;
  onChange(value: Date): void;
}

function IosPickerField({ value, pickerOptions, onChange, ...appearance }: IosPickerFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton {...appearance} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <IosPickerSheet
          title={appearance.label}
          initialValue={value}
          pickerOptions={pickerOptions}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}

export function IosDatePicker({ value, onChange, weekStart, ...appearance }: DatePickerProps) {
  const locale = weekStart === 1 ? MONDAY_AND_24_HOUR_LOCALE : SUNDAY_AND_12_HOUR_LOCALE;
  return (
    <IosPickerField
      {...appearance}
      value={convertDateToPickerValue(value)}
      pickerOptions={{ mode: 'date', display: 'inline', locale, ...PICKER_DATE_LIMITS }}
      onChange={(pickedValue) => onChange(convertPickerValueToDate(pickedValue))}
    />
  );
}

export function IosTimePicker({ value, onChange, hour24, ...appearance }: TimePickerProps) {
  const locale = hour24 ? MONDAY_AND_24_HOUR_LOCALE : SUNDAY_AND_12_HOUR_LOCALE;
  return (
    <IosPickerField
      {...appearance}
      value={convertTimeToPickerValue(value)}
      pickerOptions={{ mode: 'time', display: 'spinner', locale }}
      onChange={(pickedValue) => onChange(convertPickerValueToTime(pickedValue))}
    />
  );
}
