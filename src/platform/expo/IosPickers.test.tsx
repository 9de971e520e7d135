import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { IosDatePicker, IosTimePicker } from './IosPickers';

const DATE_PROPS = { value: '2026-01-10', weekStart: 1 };
const TIME_PROPS = { value: '19:05', hour24: true };

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function getNativePicker() {
  return screen.getByTestId('native-picker');
}

function selectInstant(instant) {
  const nativeEvent = { timestamp: Date.parse(instant) };
  return fireEvent(getNativePicker(), 'change', { nativeEvent });
}

async function openPicker(Picker, props) {
  const onChange = jest.fn();
  await render(<Picker label="Field" valueText="Value" onChange={onChange} {...props} />);
  await pressButton('Field');
  return onChange;
}

test('announces the value of the field', async () => {
  await render(<IosDatePicker {...DATE_PROPS} label="Day 1 is" valueText="10 January" />);

  expect(screen.getByRole('button', { name: 'Day 1 is' })).toHaveAccessibilityValue({
    text: '10 January',
  });
});

test('opens on the stored date in UTC, not in the device zone', async () => {
  await openPicker(IosDatePicker, DATE_PROPS);

  expect(getNativePicker().props).toMatchObject({
    date: Date.parse('2026-01-10T12:00Z'),
    timeZoneName: 'UTC',
  });
});

test('offers the years 1980 to 2100', async () => {
  await openPicker(IosDatePicker, DATE_PROPS);

  expect(getNativePicker().props).toMatchObject({
    minimumDate: Date.parse('1980-01-01T00:00Z'),
    maximumDate: Date.parse('2100-12-31T23:59Z'),
  });
});

test('reports 15 January as the 15th at an instant that is the 14th in America/Toronto', async () => {
  const onChange = await openPicker(IosDatePicker, DATE_PROPS);

  await selectInstant('2026-01-15T00:00Z');
  await pressButton('Done');

  expect(onChange.mock.calls).toEqual([['2026-01-15']]);
});

test('reports the selected time', async () => {
  const onChange = await openPicker(IosTimePicker, TIME_PROPS);

  await selectInstant('2000-01-01T02:30Z');
  await pressButton('Done');

  expect(onChange.mock.calls).toEqual([['02:30']]);
});

test('discards the selection on Cancel', async () => {
  const onChange = await openPicker(IosDatePicker, DATE_PROPS);

  await selectInstant('2026-01-15T12:00Z');
  await pressButton('Cancel');

  expect(onChange).not.toHaveBeenCalled();
});

test.each(['Done', 'Cancel'])('closes on %s', async (label) => {
  await openPicker(IosDatePicker, DATE_PROPS);

  await pressButton(label);

  expect(screen.queryByTestId('native-picker')).toBeNull();
});

test.each([
  [{ ...DATE_PROPS, weekStart: 1 }, 'en_GB', IosDatePicker],
  [{ ...DATE_PROPS, weekStart: 0 }, 'en_US', IosDatePicker],
  [{ ...TIME_PROPS, hour24: true }, 'en_GB', IosTimePicker],
  [{ ...TIME_PROPS, hour24: false }, 'en_US', IosTimePicker],
])('shows %j in the locale %s', async (props, expectedLocale, Picker) => {
  await openPicker(Picker, props);

  expect(getNativePicker()).toHaveProp('locale', expectedLocale);
});

test.each(['dark', 'light'])('follows the %s color scheme', async (colorScheme) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  await openPicker(IosTimePicker, TIME_PROPS);

  expect(getNativePicker()).toHaveProp('themeVariant', colorScheme);
});
