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
} from '../testing/builders';
import { buildLondonSnapshot, buildWidgetData, DAYS_AND_NIGHTS } from '../testing/widgetStates';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

function getContent(data, now) {
  return buildLondonSnapshot(data, now).entries[0].content;
}

describe('entries', () => {
  test('start at each device midnight and at each other change of content', () => {
    const { entries } = buildLondonSnapshot(DAYS_AND_NIGHTS, '2026-03-13T01:00Z');

    expect(entries.slice(0, 5).map(({ startUtc }) => startUtc)).toEqual(
      ['13T00:00', '13T07:00', '14T00:00', '14T07:00', '15T00:00'].map((time) =>
        Date.parse(`2026-03-${time}Z`),
      ),
    );
  });

  test('begin with the current entry', () => {
    const { entries } = buildLondonSnapshot(DAYS_AND_NIGHTS, '2026-03-13T08:00Z');

    expect(entries[0].startUtc).toBe(Date.parse('2026-03-13T07:00Z'));
  });

  test('cover 62 dates', () => {
    const { entries } = buildLondonSnapshot(DAYS_AND_NIGHTS);

    expect(new Set(entries.slice(0, -1).map(({ dayIndex }) => dayIndex)).size).toBe(62);
  });

  test('start a date that has no midnight at its first minute', () => {
    const data = buildWidgetData([], { timeZone: 'America/Santiago' });

    const snapshot = buildWidgetSnapshot(data, Date.parse('2026-09-05T15:00Z'), 'America/Santiago');

    expect(snapshot.entries[1].startUtc).toBe(Date.parse('2026-09-06T04:00Z'));
  });
});

describe('content', () => {
  test('names the shift that follows a running night', () => {
    expect(getContent(DAYS_AND_NIGHTS, '2026-03-13T03:00Z').footnote).toBe('Then Night, 19:00');
  });

  test('names the weekday on which a running shift ends when that is not today', () => {
    const shift = [buildSegment('22:00', '23:30', { overnight: true })];
    const data = buildWidgetData([buildOneDayException('2026-03-12', shift)], {
      timeZone: 'Atlantic/Cape_Verde',
    });

    expect(getContent(data, '2026-03-13T12:00Z').timeLines).toEqual(['Until Sat 00:30']);
  });

  test('carries nothing over from a shift that ends at midnight', () => {
    const data = buildWidgetData([buildRotation([[buildSegment('16:00', '00:00')], DAY_OFF])]);

    expect(getContent(data, '2026-03-13T00:00Z').headline).toBe('Off today');
  });

  test("names the next shift once today's has ended", () => {
    expect(getContent(DAYS_AND_NIGHTS, '2026-03-11T19:00Z').footnote).toBe('Next: Night, tomorrow');
  });

  test('gives the departure for the second part of a split shift after the first', () => {
    const splitShift = [buildSegment('08:00', '12:00'), buildSegment('16:00', '20:00')];
    const data = buildWidgetData([buildRotation([splitShift])], { travelBeforeMin: 20 });

    expect(getContent(data, '2026-03-12T12:00Z').footnote).toBe('Set off 15:40');
  });

  test('finds a next shift beyond the 62 dates', () => {
    const data = buildWidgetData([buildOneDayException('2026-09-01', DAY_SHIFT)]);

    expect(getContent(data).footnote).toBe('Next: Day, Tue 1 Sep');
  });

  test('says so when a profile has no shifts at all', () => {
    expect(getContent(buildWidgetData([])).footnote).toBe('No shifts ahead');
  });

  test('shows a stored day off after the last entered shift as off', () => {
    const data = buildWidgetData([
      buildOneDayException('2026-03-11', DAY_SHIFT),
      buildOneDayException('2026-03-12', DAY_OFF),
    ]);

    expect(getContent(data).headline).toBe('Off today');
  });

  test('does not deny later shifts when their dates are not entered', () => {
    const data = buildWidgetData([buildOneDayException('2026-03-12', DAY_SHIFT)]);

    expect(getContent(data, '2026-03-12T20:00Z').footnote).toBe('Next shift not entered');
  });

  test('gives the duration of a shift over 24 hours beside its departure', () => {
    const shift = [buildSegment('08:00', '10:00', { overnight: true })];
    const data = buildWidgetData([buildOneDayException('2026-03-12', shift)], {
      travelBeforeMin: 30,
    });

    expect(getContent(data, '2026-03-12T06:00Z').footnote).toBe('26 h · Set off 07:30');
  });

  test('does not promise a day off after the last entered night', () => {
    const data = buildWidgetData([buildOneDayException('2026-03-11', NIGHT_SHIFT)]);

    expect(getContent(data, '2026-03-12T03:00Z').footnote).toBe('Then nothing entered');
  });

  test("counts the shifts that do not fit when two of the profile's dates share a device date", () => {
    const buildSegments = (hours) => hours.map((hour) => buildSegment(`${hour}:00`, `${hour}:30`));
    const data = buildWidgetData(
      [
        buildOneDayException('2026-03-12', buildSegments(['18', '20', '22'])),
        buildOneDayException('2026-03-13', buildSegments(['01', '03'])),
      ],
      { timeZone: 'Asia/Tokyo' },
    );

    expect(getContent(data).timeLines).toEqual(['09:00–09:30', '11:00–11:30', '+3 more']);
  });

  test("uses a segment's own colour", () => {
    const shift = [buildSegment('19:00', '07:00', { color: 'green' })];

    expect(getContent(buildWidgetData([buildRotation([shift])])).paletteName).toBe('green');
  });
});

test('marks the dates after the last entered one as unknown', () => {
  const { days } = buildLondonSnapshot(
    buildWidgetData([buildOneDayException('2026-03-13', NIGHT_SHIFT)]),
  );

  expect(days.slice(0, 3).map(({ icon }) => icon)).toEqual(['off', 'night', 'unknown']);
});

test('holds no note, commitment or other profile', () => {
  const data = buildPlannerData([
    buildSchedule({
      rotations: [buildRotation([DAY_SHIFT], { effectiveFrom: '2026-03-01', note: 'secret' })],
      notes: [buildNote({ text: 'secret' })],
      commitments: [buildCommitment({ title: 'secret', note: 'secret' })],
    }),
    buildSchedule({ profile: { name: 'secret' } }),
  ]);

  expect(JSON.stringify(buildLondonSnapshot(data))).not.toContain('secret');
});

test('serializes to under 25 kB for a rotation of days and nights', () => {
  expect(JSON.stringify(buildLondonSnapshot(DAYS_AND_NIGHTS)).length).toBeLessThan(25_000);
});
