import { createDateRange, listDates } from '../../domain/dates';
import type { LocalDate, RotationException } from '../../domain/types';
import {
  buildOneDayException,
  buildRotation,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { buildSaveConfirmation } from './saveConfirmation';

const OPTIONS = { today: '2026-03-12', hour24: true } as const;
const BASE = buildRotation([DAY_SHIFT, DAY_OFF]);

function buildDaysOff(
  effectiveFrom: LocalDate,
  effectiveUntil: LocalDate | null,
  note: string | null = null,
): RotationException {
  return { ...buildRotation([DAY_OFF], { effectiveFrom, effectiveUntil, note }), effectiveFrom };
}

describe('a temporary exception', () => {
  const leave = buildDaysOff('2026-03-16', '2026-03-29');

  test('needs no confirmation over the base rotation', () => {
    expect(buildSaveConfirmation([BASE], leave, OPTIONS)).toBeNull();
  });

  test('needs no confirmation about its own stored version', () => {
    const shortenedLeave = { ...leave, effectiveUntil: '2026-03-20' };

    expect(buildSaveConfirmation([BASE, leave], shortenedLeave, OPTIONS)).toBeNull();
  });

  test('needs no confirmation when only its note changes', () => {
    const rotations = [BASE, leave, buildOneDayException('2026-03-18', NIGHT_SHIFT)];

    expect(buildSaveConfirmation(rotations, { ...leave, note: 'Spain' }, OPTIONS)).toBeNull();
  });

  test('names the exception onto whose dates it is moved', () => {
    const course = buildDaysOff('2026-04-06', '2026-04-08', 'Course');
    const movedLeave = { ...leave, effectiveFrom: '2026-04-06', effectiveUntil: '2026-04-08' };

    expect(buildSaveConfirmation([BASE, leave, course], movedLeave, OPTIONS)?.message).toBe(
      'This replaces:\n• 6–8 Apr: 3 days off, “Course”',
    );
  });

  test('names the date, shift and note of a day that it replaces', () => {
    const cover = { ...buildOneDayException('2026-03-18', NIGHT_SHIFT), note: 'Cover' };

    expect(buildSaveConfirmation([BASE, cover], leave, OPTIONS)?.message).toBe(
      'This replaces:\n• Wed 18 Mar: Night 19:00–07:00 next day, “Cover”',
    );
  });

  test('says up to which date it trims a longer exception', () => {
    const course = buildDaysOff('2026-03-28', '2026-04-02');

    expect(buildSaveConfirmation([BASE, course], leave, OPTIONS)?.message).toBe(
      'This replaces the days up to Sun 29 Mar of:\n• 28 Mar – 2 Apr: 6 days off',
    );
  });

  test('names the days with notes when there are too many to list', () => {
    const changedDays = listDates(createDateRange('2026-03-16', 10)).map((date) =>
      buildOneDayException(date, DAY_SHIFT),
    );
    const wedding = buildDaysOff('2026-03-28', '2026-03-28', 'Wedding');

    expect(buildSaveConfirmation([...changedDays, wedding], leave, OPTIONS)?.message).toMatch(
      /“Wedding”\n• and 5 more$/,
    );
  });
});

describe('a permanent exception', () => {
  const exception = buildDaysOff('2026-04-01', null);

  test('needs no confirmation about exceptions that it follows', () => {
    const earlier = [buildDaysOff('2026-03-01', null), buildDaysOff('2026-03-20', '2026-03-31')];

    expect(buildSaveConfirmation([BASE, ...earlier], exception, OPTIONS)).toBeNull();
  });

  test('offers to replace the one with the same start date', () => {
    const previous = buildDaysOff('2026-04-01', null, 'Retired');

    expect(buildSaveConfirmation([BASE, previous], exception, OPTIONS)).toMatchObject({
      message: 'This replaces:\n• From Wed 1 Apr: Every day off, “Retired”',
      actions: [{ label: 'Replace' }],
    });
  });

  test('names the later and temporary ones that stay in force', () => {
    const others = [buildDaysOff('2027-01-04', null), buildDaysOff('2026-03-30', '2026-04-01')];

    expect(buildSaveConfirmation([BASE, ...others], exception, OPTIONS)?.message).toBe(
      'These still apply on their dates:\n• 30 Mar – 1 Apr: 3 days off\n• From Mon 4 Jan 2027: Every day off',
    );
  });
});
