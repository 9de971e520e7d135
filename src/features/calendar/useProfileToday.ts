import { useStore } from 'zustand';

import { getLocalDate } from '../../domain/timeZones';
import type { LocalDate, Profile } from '../../domain/types';
import { usePlanner } from '../../store/plannerContext';

/** Returns today in the zone of `profile`, whose dates a grid shows, or else in the device zone. */
export function useProfileToday(profile: Profile | undefined): LocalDate {
  return useStore(usePlanner().clockStore, ({ nowUtc, today }) =>
    profile ? getLocalDate(nowUtc, profile.timeZone) : today,
  );
}
