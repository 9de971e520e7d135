import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Temporal } from 'temporal-polyfill';

import { AndroidDatePicker, AndroidTimePicker } from './AndroidPickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DEVICE_TIME_ZONE = 'America/Toronto';

/** Opens the picker and models the native dialog, which works in `timeZoneName` or the device zone. */
async function openDialog(Picker, props) {
  const onChange = jest.fn();
  await render(<Picker label="Field" valueText="Value" onChange={onChange} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Field' }));

  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  const shownValue = Temporal.Instant.fromEpochMilliseconds(
    options.value.getTime(),
  ).toZonedDateTimeISO(options.timeZoneName ?? DEVICE_TIME_ZONE);
  const pickFields = (fields) =>
    options.onValueChange({}, new Date(shownValue.with(fields).epochMilliseconds));
  return { options, shownValue, pickFields, onChange };
}

describe('AndroidDatePicker', () => {
  const props = { value: '2026-01-10', weekStart: 0 };

  test('opens on the stored date on a device in America/Toronto', async () => {
    const { shownValue } = await openDialog(AndroidDatePicker, props);

    expect(shownValue.toPlainDate().toString()).toBe('2026-01-10');
  });

  test('reports 15 January as the 15th on a device in America/Toronto', async () => {
    const { pickFields, onChange } = await openDialog(AndroidDatePicker, props);

    pickFields({ day: 15 });

    expect(onChange).toHaveBeenCalledWith('2026-01-15');
  });

  test('offers the years 1980 to 2100', async () => {
    const { options } = await openDialog(AndroidDatePicker, props);

    expect(options).toMatchObject({
      minimumDate: new Date('1980-01-01T00:00Z'),
      maximumDate: new Date('2100-12-31T23:59Z'),
    });
  });

  test.each([
    [{ year: 1979, month: 12, day: 31 }, '1980-01-01'],
    [{ year: 2101, month: 1, day: 1 }, '2100-12-31'],
  ])('clamps %j to %s', async (fields, expectedDate) => {
    const { pickFields, onChange } = await openDialog(AndroidDatePicker, props);

    pickFields(fields);

    expect(onChange).toHaveBeenCalledWith(expectedDate);
  });

  test.each([0, 1])('starts the week on weekday %i', async (weekStart) => {
    const { options } = await openDialog(AndroidDatePicker, { ...props, weekStart });

    expect(options.firstDayOfWeek).toBe(weekStart);
  });
});

describe('AndroidTimePicker', () => {
  const props = { value: '19:05', hour24: true };

  test('opens on the stored time', async () => {
    const { shownValue } = await openDialog(AndroidTimePicker, props);

    expect(shownValue.toPlainTime().toString()).toBe('19:05:00');
  });

  test.each([
    [{ hour: 0, minute: 0 }, '00:00'],
    [{ hour: 23, minute: 59 }, '23:59'],
  ])('reports %j as %s', async (fields, expectedTime) => {
    const { pickFields, onChange } = await openDialog(AndroidTimePicker, props);

    pickFields(fields);

    expect(onChange).toHaveBeenCalledWith(expectedTime);
  });

  test.each([true, false])('passes hour24 = %s to the dialog', async (hour24) => {
    const { options } = await openDialog(AndroidTimePicker, { ...props, hour24 });

    expect(options.is24Hour).toBe(hour24);
  });
});
