import fc from 'fast-check';

import { addDays, convertDateToWallMs } from '../domain/dates';
import { getEffectivePeriodKey } from '../domain/rotations';
import { createLocalTime, getMinuteOfDay, MINUTES_PER_DAY, MS_PER_MINUTE } from '../domain/times';
import { PALETTE_NAMES, type LocalDate, type LocalDateTime, type Rotation } from '../domain/types';
import { findShiftTypeError } from '../domain/validation/segmentValidator';
import { buildCommitment, buildRotation, buildSchedule, buildSegment } from './builders';

export const PROPERTY_SEED = 20260312;

/** Favours the half hours of the night, where clock changes happen and intervals touch. */
const minuteOfDayArbitrary = fc.oneof(
  fc.nat(MINUTES_PER_DAY - 1),
  fc.nat(47).map((index) => index * 30),
  fc.constantFrom(0, 1, 60, 90, 120, 150, 180, 1380, 1410, 1439),
);

export const timeArbitrary = minuteOfDayArbitrary.map(createLocalTime);

const segmentArbitrary = fc
  .tuple(timeArbitrary, timeArbitrary, fc.nat(5), fc.constantFrom(null, ...PALETTE_NAMES))
  .map(([start, end, lengthClass, color]) =>
    buildSegment(start, end, { overnight: end <= start || lengthClass === 5, color }),
  );

/** Zero to three segments of up to 48 hours that do not overlap. */
export const shiftTypeArbitrary = fc
  .array(segmentArbitrary, { maxLength: 3 })
  .filter((segments) => findShiftTypeError(segments) === null)
  .map((segments) => segments.sort((first, second) => (first.start < second.start ? -1 : 1)));

const cycleArbitrary = fc.array(fc.oneof(fc.constant([]), shiftTypeArbitrary), {
  minLength: 1,
  maxLength: 6,
});

export function createDateArbitrary(centerDate: LocalDate, radiusDays = 6) {
  return fc.integer({ min: -radiusDays, max: radiusDays }).map((days) => addDays(centerDate, days));
}

/** A base rotation, a permanent exception or, most often, a temporary exception. */
export function createRotationArbitrary(centerDate: LocalDate) {
  return fc
    .record({
      kind: fc.constantFrom('base', 'base', 'permanent', 'temporary', 'temporary', 'temporary'),
      days: cycleArbitrary,
      anchorDate: createDateArbitrary(centerDate, 100),
      startDate: createDateArbitrary(centerDate),
      extraDayCount: fc.nat(8),
    })
    .map(({ kind, days, anchorDate, startDate, extraDayCount }) =>
      buildRotation(days, {
        anchorDate,
        effectiveFrom: kind === 'base' ? null : startDate,
        effectiveUntil: kind === 'temporary' ? addDays(startDate, extraDayCount) : null,
      }),
    );
}

function removeDuplicatePeriods(rotations: Rotation[]): Rotation[] {
  return [...new Map(rotations.map((item) => [getEffectivePeriodKey(item), item])).values()];
}

export function createCommitmentArbitrary(centerDate: LocalDate) {
  return fc
    .record({
      date: createDateArbitrary(addDays(centerDate, -4), 8),
      startMinute: minuteOfDayArbitrary,
      durationMin: fc.oneof(
        { weight: 5, arbitrary: fc.integer({ min: 1, max: 240 }) },
        { weight: 1, arbitrary: fc.integer({ min: 1, max: 7 * MINUTES_PER_DAY }) },
      ),
      repeatWeekdays: fc.uniqueArray(fc.nat(6), { maxLength: 3 }),
      repeatDayCount: fc.option(fc.nat(14)),
      isPrivate: fc.boolean(),
    })
    .map(({ date, startMinute, durationMin, repeatDayCount, ...fields }) => {
      const createDateTime = (minute: number) =>
        new Date(convertDateToWallMs(date) + minute * MS_PER_MINUTE)
          .toISOString()
          .slice(0, 16) as LocalDateTime;
      return buildCommitment({
        ...fields,
        start: createDateTime(startMinute),
        end: createDateTime(startMinute + durationMin),
        untilDate: repeatDayCount === null ? null : addDays(date, repeatDayCount),
      });
    });
}

/** A valid schedule whose exceptions and commitments lie around `centerDate`. */
export function createScheduleArbitrary(centerDate: LocalDate, timeZones: readonly string[]) {
  const travelArbitrary = fc.oneof(fc.constantFrom(0, 30, 240), fc.nat(240));
  const profileArbitrary = fc
    .record({
      timeZone: fc.constantFrom(...timeZones),
      sleepStart: timeArbitrary,
      sleepDurationMin: fc.oneof(fc.constantFrom(30, 240, 480), fc.integer({ min: 1, max: 1439 })),
      travelBeforeMin: travelArbitrary,
      travelAfterMin: travelArbitrary,
      recoverySleepMin: fc.oneof(fc.constantFrom(null, 0, 420, 720), fc.nat(720)),
      isPrivate: fc.boolean(),
    })
    .map(({ sleepDurationMin, ...profile }) => ({
      ...profile,
      sleepEnd: createLocalTime(getMinuteOfDay(profile.sleepStart) + sleepDurationMin),
    }));

  return fc
    .record({
      profile: profileArbitrary,
      rotations: fc
        .array(createRotationArbitrary(centerDate), { maxLength: 8 })
        .map(removeDuplicatePeriods),
      commitments: fc.array(createCommitmentArbitrary(centerDate), { maxLength: 2 }),
    })
    .map(buildSchedule);
}

/** Any text that a keyboard or the clipboard can produce, up to `maxLength` code points. */
export function createTextArbitrary(maxLength: number) {
  const specialCharacters = [...'"\'\\[]{}<>&;%?\n\r\t\0\u2028\uFEFF', '\uD83D', '😴'];
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...specialCharacters),
  );
  return fc.string({ unit, maxLength });
}
