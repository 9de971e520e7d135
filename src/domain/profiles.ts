import type { IdGenerator, Profile, Schedule } from './types';

export const PROFILE_COLORS = [
  '#4F5BD5',
  '#C9481C',
  '#0B7F72',
  '#C2418F',
  '#2472C8',
  '#8250DF',
  '#997000',
] as const;

export function getLeastUsedColor(schedules: readonly Schedule[]): string {
  const countUses = (color: string) =>
    schedules.filter(({ profile }) => profile.color.toUpperCase() === color).length;
  return PROFILE_COLORS.reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}

export function getNextSortOrder(schedules: readonly Schedule[]): number {
  return Math.max(-1, ...schedules.map(({ profile }) => profile.sortOrder)) + 1;
}

/** Returns the defaults of a new profile, with an empty name. */
export function createProfile(
  schedules: readonly Schedule[],
  deviceTimeZone: string,
  nowUtc: number,
  generateId: IdGenerator,
): Profile {
  const timestamp = new Date(nowUtc).toISOString();
  return {
    id: generateId(),
    name: '',
    color: getLeastUsedColor(schedules),
    timeZone: deviceTimeZone,
    sortOrder: getNextSortOrder(schedules),
    sleepStart: '23:00',
    sleepEnd: '07:00',
    travelBeforeMin: 0,
    travelAfterMin: 0,
    isPrivate: false,
    recoverySleepMin: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Defines the order of `PlannerData.schedules`. */
export function compareBySortOrder(first: Schedule, second: Schedule): number {
  return first.profile.sortOrder - second.profile.sortOrder;
}
