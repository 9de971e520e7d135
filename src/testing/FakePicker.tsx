import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import type { LocalDate, LocalTime } from '../domain/types';

interface FakePickerProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  children: ReactNode;
}

/** Renders the field, and a text input named `label` in place of the native date or time picker. */
export function FakePicker<Value extends string>(props: FakePickerProps<Value>) {
  return (
    <View>
      {props.children}
      <TextInput
        aria-label={props.label}
        value={props.value}
        onChangeText={(text) => props.onChange(text as Value)}
      />
    </View>
  );
}

export async function setPickerValue(label: string | RegExp, value: LocalDate | LocalTime) {
  await fireEvent.changeText(await screen.findByLabelText(label), value);
}
