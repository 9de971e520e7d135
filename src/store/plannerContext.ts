import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { getLocalDate } from '../domain/timeZones';
import type { LocalDate, Schedule, Settings } from '../domain/types';
import type { Services } from '../platform/services';
import type { Commands } from './createCommands';
import type { Planner } from './openPlanner';

export const PlannerContext = createContext<Planner | null>(null);

export function usePlanner(): Planner {
  const planner = useContext(PlannerContext);
  if (!planner) throw new Error('usePlanner must be called inside a PlannerContext provider');
  return planner;
}

export function useServices(): Services {
  return usePlanner().services;
}

export function useCommands(): Commands {
  return usePlanner().commands;
}

export function useSchedules(): Schedule[] {
  return useStore(usePlanner().dataStore, ({ schedules }) => schedules);
}

/** Undefined when no profile has `profileId`, as in a screen that is closing after a deletion. */
export function useSchedule(profileId: string | null | undefined): Schedule | undefined {
  return useStore(usePlanner().dataStore, ({ schedules }) =>
    schedules.find(({ profile }) => profile.id === profileId),
  );
}

export function useSettings(): Settings {
  return useStore(usePlanner().dataStore, ({ settings }) => settings);
}

/** Re-renders every minute; prefer `useToday` where the date is enough. */
export function useNowUtc(): number {
  return useStore(usePlanner().clockStore, ({ nowUtc }) => nowUtc);
}

export function useToday(): LocalDate {
  return useStore(usePlanner().clockStore, ({ today }) => today);
}

/** The current date in `timeZone`, such as that of a profile. */
export function useTodayInZone(timeZone: string): LocalDate {
  return useStore(usePlanner().clockStore, ({ nowUtc }) => getLocalDate(nowUtc, timeZone));
}

export function useDeviceTimeZone(): string {
  return useStore(usePlanner().clockStore, ({ deviceTimeZone }) => deviceTimeZone);
}
