import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePickerProps, TimePickerProps } from '../services';
import { PickerButton } from './PickerButton';
import {
  convertDateToPickerValue,
  convertPickerValueToDate,
  convertPickerValueToTime,
  convertTimeToPickerValue,
  PICKER_DATE_LIMITS,
  PICKER_TIME_ZONE,
} from './pickerValues';

// Both dialogs take light or dark from the activity's DayNight theme.

function logPickerError(error: Error): void {
  console.error('DateTimePickerAndroid.open failed', error);
}

export function AndroidDatePicker({ value, onChange, weekStart, ...appearance }: DatePickerProps) {
  function openPicker() {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertDateToPickerValue(value),
      timeZoneName: PICKER_TIME_ZONE,
      firstDayOfWeek: weekStart,
      ...PICKER_DATE_LIMITS,
      onValueChange: (_event, pickedValue) => onChange(convertPickerValueToDate(pickedValue)),
      onError: logPickerError,
    });
  }
  return <PickerButton {...appearance} onPress={openPicker} />;
}

export function AndroidTimePicker({ value, onChange, hour24, ...appearance }: TimePickerProps) {
  function openPicker() {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertTimeToPickerValue(value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: hour24,
      onValueChange: (_event, pickedValue) => onChange(convertPickerValueToTime(pickedValue)),
      onError: logPickerError,
    });
  }
  return <PickerButton {...appearance} onPress={openPicker} />;
}
