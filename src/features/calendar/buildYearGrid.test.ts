import {
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { buildYearGrid } from './buildYearGrid';

test('has every date of the year in twelve months', () => {
  const { months } = buildYearGrid(buildSchedule(), 2028, 1);

  expect(months.map(({ days }) => days.length)).toEqual([
    31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
  ]);
});

test.each([
  [1, 6],
  [0, 0],
])('with weekStart %i, Sunday 1 March 2026 is in column %i', (weekStart, expectedColumn) => {
  expect(buildYearGrid(buildSchedule(), 2026, weekStart).months[2].firstColumn).toBe(
    expectedColumn,
  );
});

test('gives a date the colour of its shift, or else its status', () => {
  const schedule = buildSchedule({
    rotations: [
      buildOneDayException('2026-12-24', NIGHT_SHIFT),
      buildOneDayException('2026-12-25', DAY_OFF),
    ],
  });

  expect(buildYearGrid(schedule, 2026, 1).months[11].days.slice(23, 26)).toEqual([
    { date: '2026-12-24', appearance: 'indigo' },
    { date: '2026-12-25', appearance: 'off' },
    { date: '2026-12-26', appearance: 'unknown' },
  ]);
});

test('lists the labels that share a colour in one legend entry', () => {
  const training = [buildSegment('09:00', '17:00', { label: 'Training' })];
  const rotation = buildRotation([DAY_SHIFT, training, DAY_OFF], { anchorDate: '2026-01-01' });

  expect(buildYearGrid(buildSchedule({ rotations: [rotation] }), 2026, 1).legend).toEqual([
    { paletteName: 'amber', labels: ['Day', 'Training'] },
  ]);
});
