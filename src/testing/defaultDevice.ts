import type { DeviceInfo } from '../platform/services';

/** The instant at which tests and screenshots show the household sample. */
export const DEFAULT_NOW = '2026-03-12T09:41Z';

export const DEFAULT_DEVICE_INFO: DeviceInfo = {
  timeZone: 'Europe/London',
  regionCode: 'GB',
  weekStart: 1,
  hour24: true,
};
