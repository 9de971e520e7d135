import {
  convertDateToWallMs,
  convertWallMsToDate,
  getEarlierDate,
  getLaterDate,
} from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import { createLocalTime, getMinuteOfDay, MS_PER_MINUTE } from '../../domain/times';
import type { LocalDate, LocalTime } from '../../domain/types';

/**
 * The native pickers exchange instants. Running them in UTC makes an instant's UTC fields the
 * picked wall time, whatever the device zone is, and leaves no skipped hour to be unselectable.
 */
export const PICKER_TIME_ZONE = 'UTC';

/** Carries a time of day. Any date would do. */
const TIME_PICKER_DATE: LocalDate = '2000-01-01';

function createPickerValue(date: LocalDate, time: LocalTime): Date {
  return new Date(convertDateToWallMs(date) + getMinuteOfDay(time) * MS_PER_MINUTE);
}

export const PICKER_DATE_LIMITS = {
  minimumDate: createPickerValue(MIN_DATE, '00:00'),
  maximumDate: createPickerValue(MAX_DATE, '23:59'),
};

export function convertDateToPickerValue(date: LocalDate): Date {
  return createPickerValue(date, '12:00');
}

/** Clamps the result: Android 7 draws the limits in the device zone, up to one day off. */
export function convertPickerValueToDate(value: Date): LocalDate {
  return getEarlierDate(getLaterDate(convertWallMsToDate(value.getTime()), MIN_DATE), MAX_DATE);
}

export function convertTimeToPickerValue(time: LocalTime): Date {
  return createPickerValue(TIME_PICKER_DATE, time);
}

export function convertPickerValueToTime(value: Date): LocalTime {
  return createLocalTime(value.getUTCHours() * 60 + value.getUTCMinutes());
}
