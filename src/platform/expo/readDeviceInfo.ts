import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceInfo } from '../services';

/** Asks the operating system, because Hermes keeps the time zone that the process started with. */
export function readDeviceInfo(): DeviceInfo {
  const [calendar] = getCalendars();
  const [locale] = getLocales();
  return {
    timeZone: calendar.timeZone ?? 'UTC',
    regionCode: locale.regionCode,
    weekStart: calendar.firstWeekday === Weekday.SUNDAY ? 0 : 1,
    hour24: calendar.uses24hourClock ?? true,
  };
}
