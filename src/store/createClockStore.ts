import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_MINUTE } from '../domain/times';
import { getLocalDate } from '../domain/timeZones';
import type { LocalDate } from '../domain/types';
import type { Services } from '../platform/services';

export interface ClockState {
  /** Rounded down to the minute. */
  nowUtc: number;
  /** In the device zone. */
  today: LocalDate;
  deviceTimeZone: string;
}

export type ClockStore = StoreApi<ClockState>;

type ClockServices = Pick<Services, 'getCurrentTime' | 'getDeviceInfo'>;

export function readClockState(services: ClockServices): ClockState {
  const nowUtc = Math.floor(services.getCurrentTime() / MS_PER_MINUTE) * MS_PER_MINUTE;
  const deviceTimeZone = services.getDeviceInfo().timeZone;
  return { nowUtc, today: getLocalDate(nowUtc, deviceTimeZone), deviceTimeZone };
}

export function createClockStore(services: ClockServices): ClockStore {
  return createStore(() => readClockState(services));
}
