import { parseBackup } from '../backup/parseBackup';
import vectors from '../testing/fixtures/scheduleVectors.json';
import { findFreeWindows } from './freeWindows';
import { expandShifts } from './shifts';

function formatInstant(instantUtc) {
  return new Date(instantUtc).toISOString().replace('.000', '');
}

describe.each(vectors)('$name', ({ backup, request, deviceTimeZone, ...vector }) => {
  const { data } = parseBackup(new TextEncoder().encode(JSON.stringify(backup)));
  const schedules = data.schedules.filter(({ profile }) => request.profileIds.includes(profile.id));

  test('gives the expected shifts', () => {
    const actual = schedules.map((schedule) => [
      schedule.profile.id,
      expandShifts(schedule, request).map(({ date, segmentId, startUtc, endUtc }) => [
        date,
        segmentId,
        formatInstant(startUtc),
        formatInstant(endUtc),
      ]),
    ]);

    expect(Object.fromEntries(actual)).toEqual(vector.expectedShifts);
  });

  test('gives the expected free windows', () => {
    const actual = findFreeWindows(schedules, request, deviceTimeZone).map(
      ({ startUtc, endUtc }) => [formatInstant(startUtc), formatInstant(endUtc)],
    );

    expect(actual).toEqual(vector.expectedWindows);
  });
});
