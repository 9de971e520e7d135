import { compareStrings } from './collections';
import { getMinuteOfDay, MINUTES_PER_DAY } from './times';
import type { PaletteName, SegmentDefinition, ShiftSegment } from './types';

export type SegmentTimes = Pick<SegmentDefinition, 'start' | 'end' | 'overnight'>;
export type ShiftKind = 'long' | 'night' | 'early' | 'day' | 'late';

const PALETTE_NAME_BY_KIND: Record<ShiftKind, PaletteName> = {
  long: 'orange',
  night: 'indigo',
  early: 'teal',
  day: 'amber',
  late: 'rose',
};

/** Returns the end in minutes from 00:00 on the start date, so 1440 or more when overnight. */
export function getSegmentEndMinute({ end, overnight }: SegmentTimes): number {
  return getMinuteOfDay(end) + (overnight ? MINUTES_PER_DAY : 0);
}

/** Returns the wall-clock length, which differs from the elapsed time across a clock change. */
export function getSegmentDurationMin(segment: SegmentTimes): number {
  return getSegmentEndMinute(segment) - getMinuteOfDay(segment.start);
}

export function getShiftKind(segment: SegmentTimes): ShiftKind {
  const startMinute = getMinuteOfDay(segment.start);
  const endMinute = getSegmentEndMinute(segment);
  const durationMin = endMinute - startMinute;
  const nextThreeAmMinute = startMinute <= 3 * 60 ? 3 * 60 : 27 * 60;

  if (durationMin >= 20 * 60) return 'long';
  if (endMinute > nextThreeAmMinute) return 'night';
  if (startMinute < 7 * 60 && durationMin < 10 * 60) return 'early';
  return startMinute < 12 * 60 ? 'day' : 'late';
}

export function getSegmentPaletteName(segment: SegmentDefinition): PaletteName {
  return segment.color ?? PALETTE_NAME_BY_KIND[getShiftKind(segment)];
}

export function getSegmentLabel({ label }: Pick<SegmentDefinition, 'label'>): string {
  return label.trim() || 'Shift';
}

/** Drops the id and position of a stored segment. */
export function extractSegmentDefinition(segment: SegmentDefinition): SegmentDefinition {
  const { start, end, overnight, label, color } = segment;
  return { start, end, overnight, label, color };
}

/** Defines the order of `Rotation.segments`. */
export function compareSegments(first: ShiftSegment, second: ShiftSegment): number {
  return first.cycleDay - second.cycleDay || compareStrings(first.start, second.start);
}
