import { replaceCycleDays } from '../domain/shiftTypes';
import type {
  Commitment,
  DayNote,
  LocalDate,
  LocalTime,
  PlannerData,
  Profile,
  Rotation,
  Schedule,
  SegmentDefinition,
  Settings,
  ShiftType,
} from '../domain/types';

let idCount = 0;

export function generateTestId(): string {
  idCount += 1;
  return `test-${idCount}`;
}

/** `overnight` defaults to what the editor derives from the times. */
export function buildSegment(
  start: LocalTime,
  end: LocalTime,
  overrides: Partial<SegmentDefinition> = {},
): SegmentDefinition {
  return { start, end, overnight: end <= start, label: '', color: null, ...overrides };
}

export const DAY_SHIFT: ShiftType = [buildSegment('07:00', '19:00', { label: 'Day' })];
export const NIGHT_SHIFT: ShiftType = [buildSegment('19:00', '07:00', { label: 'Night' })];
export const DAY_OFF: ShiftType = [];

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: generateTestId(),
    name: 'A',
    color: '#4F5BD5',
    timeZone: 'Europe/London',
    sortOrder: 0,
    sleepStart: '23:00',
    sleepEnd: '07:00',
    travelBeforeMin: 0,
    travelAfterMin: 0,
    isPrivate: false,
    recoverySleepMin: 0,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** A base rotation anchored on 2026-03-02, or with `effectiveFrom` an exception anchored there. */
export function buildRotation(
  days: readonly ShiftType[],
  overrides: Partial<Omit<Rotation, 'segments' | 'cycleLength'>> = {},
): Rotation {
  const rotation = {
    id: generateTestId(),
    profileId: '',
    anchorDate: overrides.effectiveFrom ?? '2026-03-02',
    cycleLength: days.length,
    effectiveFrom: null,
    effectiveUntil: null,
    note: null,
    isBase: !overrides.effectiveFrom,
    segments: [],
    ...overrides,
  };
  return replaceCycleDays<Rotation>(rotation, days, generateTestId);
}

export function buildOneDayException(date: LocalDate, shiftType: ShiftType): Rotation {
  return buildRotation([shiftType], { effectiveFrom: date, effectiveUntil: date });
}

export function buildCommitment(overrides: Partial<Commitment> = {}): Commitment {
  return {
    id: generateTestId(),
    profileId: '',
    title: 'Dentist',
    start: '2026-03-12T10:00',
    end: '2026-03-12T11:00',
    repeatWeekdays: [],
    untilDate: null,
    note: null,
    isPrivate: false,
    ...overrides,
  };
}

export function buildNote(overrides: Partial<DayNote> = {}): DayNote {
  const id = generateTestId();
  return { id, profileId: '', date: '2026-03-12', text: 'Note', isPrivate: true, ...overrides };
}

/** Sets `profileId` on the rotations, commitments and notes. */
export function buildSchedule(
  parts: Partial<Omit<Schedule, 'profile'>> & { profile?: Partial<Profile> } = {},
): Schedule {
  const profile = buildProfile(parts.profile);
  const assignProfile = <Item>(items: Item[] = []) =>
    items.map((item) => ({ ...item, profileId: profile.id }));
  return {
    profile,
    rotations: assignProfile(parts.rotations),
    commitments: assignProfile(parts.commitments),
    notes: assignProfile(parts.notes),
  };
}

/** Sets each profile's `sortOrder` to its index. */
export function buildPlannerData(
  schedules: readonly Schedule[] = [],
  settings: Partial<Settings> = {},
): PlannerData {
  return {
    schedules: schedules.map((schedule, sortOrder) => ({
      ...schedule,
      profile: { ...schedule.profile, sortOrder },
    })),
    settings: { weekStart: 1, hour24: true, ...settings },
  };
}
