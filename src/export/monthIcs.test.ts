import { replaceCycleDays } from '../domain/shiftTypes';
import type { Schedule } from '../domain/types';
import {
  buildCommitment,
  buildNote,
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_SHIFT,
  generateTestId,
  NIGHT_SHIFT,
} from '../testing/builders';
import { parseIcsEvents } from '../testing/parseIcsEvents';
import { buildMonthIcs, type MonthIcsOptions } from './monthIcs';

const EXPORTED_AT_UTC = Date.parse('2026-03-12T09:41Z');

function exportEvents(schedules: Schedule[], options: Partial<MonthIcsOptions> = {}) {
  return parseIcsEvents(
    buildMonthIcs(schedules, {
      month: '2026-03',
      includePrivateData: false,
      exportedAtUtc: EXPORTED_AT_UTC,
      ...options,
    }),
  );
}

function buildOneShiftSchedule(profile = {}, shiftType = DAY_SHIFT) {
  return buildSchedule({ profile, rotations: [buildOneDayException('2026-03-12', shiftType)] });
}

test('names the calendar after its profile, on one escaped line', () => {
  const schedule = buildOneShiftSchedule({ name: 'Lee,\nAnn' });

  const ics = buildMonthIcs([schedule], {
    month: '2026-03',
    includePrivateData: false,
    exportedAtUtc: EXPORTED_AT_UTC,
  });

  expect(ics).toContain('\r\nX-WR-CALNAME:Shifts for Lee\\, Ann\r\n');
});

describe('shifts', () => {
  test.each([
    ['2026-01', '2026-01-12T05:00:00Z'],
    ['2026-07', '2026-07-13T04:00:00Z'],
  ] as const)('writes 06:00 in Berlin in %s as %s', (month, expectedStart) => {
    const schedule = buildSchedule({
      profile: { timeZone: 'Europe/Berlin' },
      rotations: [buildRotation([[buildSegment('06:00', '14:00')]])],
    });

    const events = exportEvents([schedule], { month });

    expect(events.map(({ start }) => start)).toContain(expectedStart);
  });

  test('exports a night shift only in the month in which it starts', () => {
    const schedule = buildSchedule({
      rotations: [
        buildOneDayException('2026-02-28', NIGHT_SHIFT),
        buildOneDayException('2026-03-31', NIGHT_SHIFT),
      ],
    });

    expect(exportEvents([schedule])).toMatchObject([
      { start: '2026-03-31T18:00:00Z', end: '2026-04-01T06:00:00Z' },
    ]);
  });

  test('writes one event per segment of a split shift', () => {
    const splitShift = [buildSegment('06:00', '10:00'), buildSegment('16:00', '20:00')];

    expect(exportEvents([buildOneShiftSchedule({}, splitShift)])).toHaveLength(2);
  });

  test('calls a shift without a label "Shift"', () => {
    const schedule = buildOneShiftSchedule({}, [buildSegment('09:00', '17:00')]);

    expect(exportEvents([schedule])).toMatchObject([{ summary: 'Shift' }]);
  });

  test('starts each summary with the name when there are several profiles', () => {
    const schedules = ['Ann', 'Bo'].map((name) => buildOneShiftSchedule({ name }));

    expect(exportEvents(schedules)).toMatchObject([
      { summary: 'Ann: Day' },
      { summary: 'Bo: Day' },
    ]);
  });

  test('stamps each event with the time of the export', () => {
    expect(exportEvents([buildOneShiftSchedule()])).toMatchObject([
      { stamp: '2026-03-12T09:41:00Z' },
    ]);
  });
});

describe('UIDs', () => {
  test('keeps the UID and raises SEQUENCE after a shift’s time is edited', () => {
    const rotation = buildRotation([DAY_SHIFT]);
    const edited = replaceCycleDays(rotation, [[buildSegment('08:00', '20:00')]], generateTestId);

    const [before] = exportEvents([buildSchedule({ rotations: [rotation] })]);
    const [after] = exportEvents([buildSchedule({ rotations: [edited] })], {
      exportedAtUtc: EXPORTED_AT_UTC + 1000,
    });

    expect(after).toMatchObject({
      start: '2026-03-01T08:00:00Z',
      uid: before?.uid,
      sequence: Number(before?.sequence) + 1,
    });
  });

  test('differ when a segment, a commitment and a note share an id and a date', () => {
    const rotation = buildOneDayException('2026-03-12', DAY_SHIFT);
    const id = rotation.segments[0]?.id;
    const schedule = buildSchedule({
      rotations: [rotation],
      commitments: [buildCommitment({ id })],
      notes: [buildNote({ id })],
    });

    const events = exportEvents([schedule], { includePrivateData: true });

    expect(new Set(events.map(({ uid }) => uid)).size).toBe(3);
  });

  test('differ between the dates of one segment', () => {
    const events = exportEvents([buildSchedule({ rotations: [buildRotation([DAY_SHIFT])] })]);

    expect(new Set(events.map(({ uid }) => uid)).size).toBe(31);
  });
});

describe('commitments', () => {
  test('keeps the wall time of a weekly commitment across a clock change', () => {
    const commitment = buildCommitment({
      start: '2026-03-22T16:00',
      end: '2026-03-22T17:00',
      repeatWeekdays: [0],
    });

    expect(exportEvents([buildSchedule({ commitments: [commitment] })])).toMatchObject([
      { start: '2026-03-22T16:00:00Z' },
      { start: '2026-03-29T15:00:00Z' },
    ]);
  });

  test('writes a commitment that spans two months as the same event in both', () => {
    const commitment = buildCommitment({ start: '2026-02-26T18:00', end: '2026-03-03T12:00' });
    const schedules = [buildSchedule({ commitments: [commitment] })];

    const [februaryEvent] = exportEvents(schedules, { month: '2026-02' });

    expect(exportEvents(schedules)).toMatchObject([
      { uid: februaryEvent?.uid, start: '2026-02-26T18:00:00Z', end: '2026-03-03T12:00:00Z' },
    ]);
  });
});

describe('day notes', () => {
  test('are transparent all-day events on their own date in any zone', () => {
    const schedule = buildSchedule({
      profile: { timeZone: 'Pacific/Kiritimati' },
      notes: [buildNote({ date: '2026-03-31' }), buildNote({ date: '2026-04-01' })],
    });

    expect(exportEvents([schedule], { includePrivateData: true })).toMatchObject([
      { start: '2026-03-31', end: '2026-04-01', transparency: 'TRANSPARENT' },
    ]);
  });

  test('are called "Note" when their text is blank', () => {
    const schedule = buildSchedule({ notes: [buildNote({ text: ' ' })] });

    expect(exportEvents([schedule], { includePrivateData: true })).toMatchObject([
      { summary: 'Note' },
    ]);
  });

  test('keep a long text whole in the description', () => {
    const text = 'Line\n'.repeat(100);
    const schedule = buildSchedule({ notes: [buildNote({ text })] });

    expect(exportEvents([schedule], { includePrivateData: true })).toMatchObject([
      { description: text },
    ]);
  });
});

describe('reminders', () => {
  test('are absent by default', () => {
    expect(exportEvents([buildOneShiftSchedule()])).toMatchObject([{ alarmTriggers: [] }]);
  });

  test('count back from setting off, by each profile’s own travel time', () => {
    const schedules = [0, 45].map((travelBeforeMin) => buildOneShiftSchedule({ travelBeforeMin }));

    expect(exportEvents(schedules, { reminderLeadMin: 30 })).toMatchObject([
      { alarmTriggers: ['-PT30M'] },
      { alarmTriggers: ['-PT1H15M'] },
    ]);
  });

  test('are not added to commitments', () => {
    const schedule = buildSchedule({ commitments: [buildCommitment()] });

    expect(exportEvents([schedule], { reminderLeadMin: 30 })).toMatchObject([
      { alarmTriggers: [] },
    ]);
  });
});
