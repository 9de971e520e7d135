import { compareStrings } from '../../domain/collections';
import { getSegmentEndMinute } from '../../domain/segments';
import { createLocalTime, getMinuteOfDay, MINUTES_PER_DAY } from '../../domain/times';
import type { LocalTime, SegmentDefinition, ShiftType } from '../../domain/types';
import type { FieldErrors } from '../../domain/validation/createValidator';
import { findDefinitionErrors, findShiftTypeError } from '../../domain/validation/segmentValidator';

const ADDED_SEGMENT_GAP_MIN = 60;
const ADDED_SEGMENT_DURATION_MIN = 180;

/** Derives `overnight` from the times, so the segment lasts 24 hours at most. */
export function createSegment(start: LocalTime, end: LocalTime, label = ''): SegmentDefinition {
  return { start, end, overnight: end <= start, label, color: null };
}

/** Derives `overnight` again, which resets an earlier choice of more than 24 hours. */
export function setSegmentTimes(
  segment: SegmentDefinition,
  start: LocalTime,
  end: LocalTime,
): SegmentDefinition {
  return { ...createSegment(start, end, segment.label), color: segment.color };
}

/** Adds a segment after the others, or before them when they end too late in the day. */
export function appendSegment(shiftType: ShiftType): ShiftType {
  if (shiftType.length === 0) return [createSegment('09:00', '17:00')];

  const firstStartMinute = Math.min(...shiftType.map(({ start }) => getMinuteOfDay(start)));
  const laterStartMinute = Math.max(...shiftType.map(getSegmentEndMinute)) + ADDED_SEGMENT_GAP_MIN;
  const startMinute =
    laterStartMinute < MINUTES_PER_DAY
      ? laterStartMinute
      : Math.max(0, firstStartMinute - ADDED_SEGMENT_GAP_MIN - ADDED_SEGMENT_DURATION_MIN);
  const endMinute = startMinute + ADDED_SEGMENT_DURATION_MIN;
  return [...shiftType, createSegment(createLocalTime(startMinute), createLocalTime(endMinute))];
}

/** Trims the labels and orders the segments by start, as they are stored. */
export function normalizeShiftType(shiftType: ShiftType): ShiftType {
  return shiftType
    .map((segment) => ({ ...segment, label: segment.label.trim() }))
    .sort((first, second) => compareStrings(first.start, second.start));
}

/** Returns the errors of each segment. An overlap is an error in `start` of the later entry. */
export function listSegmentErrors(shiftType: ShiftType): FieldErrors<SegmentDefinition>[] {
  return shiftType.map((segment, index) => {
    const errors = findDefinitionErrors(segment);
    const overlapError = shiftType
      .slice(0, index)
      .map((previous) => findShiftTypeError([previous, segment]))
      .find((message) => message !== null);
    return overlapError ? { ...errors, start: overlapError } : errors;
  });
}

/** Returns the first error of the form, or null when it can be saved. */
export function findShiftFormError(shiftType: ShiftType): string | null {
  return listSegmentErrors(shiftType).flatMap((errors) => Object.values(errors))[0] ?? null;
}

/** True when a segment of `day` is still running while one of `nextDay` is. */
export function hasNextDayOverlap(day: ShiftType, nextDay: ShiftType): boolean {
  return day.some((segment) =>
    nextDay.some(
      ({ start }) => getMinuteOfDay(start) + MINUTES_PER_DAY < getSegmentEndMinute(segment),
    ),
  );
}
