import { addDays } from '../domain/dates';
import { PROFILE_COLORS } from '../domain/profiles';
import type { LocalDate, PlannerData, Rotation, Schedule, ShiftType } from '../domain/types';
import {
  buildCommitment,
  buildNote,
  buildOneDayException,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from './builders';

/** The history ends here, so that March and April 2026 are covered. */
const LAST_DATE: LocalDate = '2026-06-30';
const TIME_ZONES = ['Europe/London', 'America/New_York', 'Australia/Sydney', 'Europe/Madrid'];
const SHIFT_TYPES: readonly ShiftType[] = [
  DAY_SHIFT,
  NIGHT_SHIFT,
  [buildSegment('06:00', '14:00', { label: 'Early' })],
  [
    buildSegment('07:30', '11:00', { label: 'Morning' }),
    buildSegment('15:00', '19:00', { label: 'Afternoon' }),
  ],
];

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: Math.round(length) }, (_, index) => createItem(index));
}

/** Four days of one shift type, then three days off. */
function getShiftType(dayIndex: number): ShiftType {
  const shiftType = SHIFT_TYPES[Math.floor(dayIndex / 7) % SHIFT_TYPES.length];
  return shiftType && dayIndex % 7 < 4 ? shiftType : DAY_OFF;
}

function buildRotations(profileIndex: number, scale: number): Rotation[] {
  if (profileIndex === 0) {
    return createList(3650 * scale, (index) =>
      buildOneDayException(addDays(LAST_DATE, -index), getShiftType(index)),
    ).reverse();
  }
  const days = createList(84, (index) => getShiftType(index + profileIndex * 5));
  const exceptions = createList(20 * scale, (index) =>
    buildRotation(days, { effectiveFrom: addDays(LAST_DATE, -182 * (index + 1)) }),
  );
  return [buildRotation(days), ...exceptions.reverse()];
}

function buildLargeSchedule(profileIndex: number, scale: number): Schedule {
  const getDate = (index: number) => addDays(LAST_DATE, -Math.floor(index * 7.3) - profileIndex);
  return buildSchedule({
    profile: {
      name: `Profile ${profileIndex + 1}`,
      color: PROFILE_COLORS[profileIndex % PROFILE_COLORS.length],
      timeZone: TIME_ZONES[profileIndex % TIME_ZONES.length],
      travelBeforeMin: 30,
      travelAfterMin: 30,
      recoverySleepMin: 420,
    },
    rotations: buildRotations(profileIndex, scale),
    commitments: createList(500 * scale, (index) => {
      const date = getDate(index);
      const isWeekly = index % 10 === 0;
      return buildCommitment({
        title: `Commitment ${index + 1}`,
        start: `${date}T18:00`,
        end: `${date}T19:30`,
        repeatWeekdays: isWeekly ? [index % 7] : [],
        untilDate: isWeekly ? addDays(date, 60) : null,
        isPrivate: index % 3 === 0,
      });
    }),
    notes: createList(500 * scale, (index) =>
      buildNote({ date: getDate(index), text: `Note ${index + 1}: handover starts early` }),
    ),
  });
}

/**
 * Returns 10 profiles with ten years of history: 500 commitments and 500 notes each, 3,650 one-day
 * exceptions in the first, and 20 permanent 84-day exceptions in each other. A `scale` below 1
 * keeps that share of the history, the most recent part.
 */
export function buildLargeData(scale = 1): PlannerData {
  return buildPlannerData(
    createList(10, (profileIndex) => buildLargeSchedule(profileIndex, scale)),
  );
}
