/** `YYYY-MM-DD`. Compares chronologically with `<` and `>`. */
export type LocalDate = `${number}-${number}-${number}`;
/** `HH:mm`, from 00:00 to 23:59. */
export type LocalTime = `${number}:${number}`;
/** `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = `${LocalDate}T${LocalTime}`;
/** `YYYY-MM`. */
export type YearMonth = `${number}-${number}`;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Half-open, in epoch milliseconds. */
export interface Interval {
  startUtc: number;
  endUtc: number;
}

export const PALETTE_NAMES = [
  'amber',
  'teal',
  'rose',
  'indigo',
  'orange',
  'green',
  'violet',
  'slate',
] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

export interface Profile {
  id: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  timeZone: string;
  sortOrder: number;
  sleepStart: LocalTime;
  sleepEnd: LocalTime;
  travelBeforeMin: number;
  travelAfterMin: number;
  isPrivate: boolean;
  /** Null until the user has been asked; counts as 0. */
  recoverySleepMin: number | null;
  createdAt: string;
  updatedAt: string;
}

/** The part of a segment that does not depend on its position in a rotation. */
export interface SegmentDefinition {
  start: LocalTime;
  end: LocalTime;
  /** True when `end` is on the date after `start`. */
  overnight: boolean;
  label: string;
  /** Null derives the colour from the times. */
  color: PaletteName | null;
}

/** The segments of one day, ordered by start. An empty list is a day off. */
export type ShiftType = readonly SegmentDefinition[];

/** The repeating part of a rotation, as an editor holds it. */
export interface Cycle {
  anchorDate: LocalDate;
  /** One shift type per day of the cycle. */
  days: readonly ShiftType[];
}

export interface ShiftSegment extends SegmentDefinition {
  id: string;
  rotationId: string;
  cycleDay: number;
}

export interface Rotation {
  id: string;
  profileId: string;
  anchorDate: LocalDate;
  cycleLength: number;
  /** Null for the base rotation. */
  effectiveFrom: LocalDate | null;
  /** Inclusive last date of a temporary exception, otherwise null. */
  effectiveUntil: LocalDate | null;
  note: string | null;
  isBase: boolean;
  /** Ordered by `cycleDay`, then `start`. */
  segments: ShiftSegment[];
}

export interface RotationException extends Rotation {
  effectiveFrom: LocalDate;
}

export interface TemporaryException extends RotationException {
  effectiveUntil: LocalDate;
}

export interface Commitment {
  id: string;
  profileId: string;
  title: string;
  start: LocalDateTime;
  end: LocalDateTime;
  /** 0 is Sunday. Empty for a one-off commitment. */
  repeatWeekdays: number[];
  untilDate: LocalDate | null;
  note: string | null;
  isPrivate: boolean;
}

export interface DayNote {
  id: string;
  profileId: string;
  date: LocalDate;
  text: string;
  isPrivate: boolean;
}

export interface Settings {
  /** 0 is Sunday, 1 is Monday. */
  weekStart: 0 | 1;
  hour24: boolean;
}

export interface Schedule {
  profile: Profile;
  rotations: Rotation[];
  commitments: Commitment[];
  notes: DayNote[];
}

/** Immutable: an edit creates new objects along the changed path and shares the rest. */
export interface PlannerData {
  /** Ordered by `profile.sortOrder`. */
  schedules: Schedule[];
  settings: Settings;
}

export type IdGenerator = () => string;
