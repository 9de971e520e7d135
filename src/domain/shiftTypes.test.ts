import {
  buildOneDayException,
  buildRotation,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  generateTestId,
  NIGHT_SHIFT,
} from '../testing/builders';
import {
  copyRotation,
  getShiftTypeLabel,
  isSameShiftType,
  listCycleDays,
  listShiftTypes,
  replaceCycleDays,
} from './shiftTypes';

const MORNING = buildSegment('07:00', '10:00', { label: 'Morning' });
const EVENING = buildSegment('16:00', '19:00', { label: 'Evening' });

const listIds = ({ segments }) => segments.map(({ id }) => id);

test.each([
  { start: '08:00' },
  { end: '11:00' },
  { overnight: true },
  { label: '' },
  { color: 'green' },
])('a change of %j makes another shift type', (change) => {
  expect(isSameShiftType([MORNING], [{ ...MORNING, ...change }])).toBe(false);
});

test.each([
  ['Off', DAY_OFF],
  ['Morning', [MORNING]],
  ['Split', [MORNING, EVENING]],
])('labels a day as %s', (expected, shiftType) => {
  expect(getShiftTypeLabel(shiftType)).toBe(expected);
});

test('lists each worked day of every rotation once, by start time', () => {
  const rotations = [
    buildRotation([NIGHT_SHIFT, DAY_OFF, [MORNING, EVENING], NIGHT_SHIFT]),
    buildOneDayException('2026-03-12', [EVENING]),
    buildOneDayException('2026-03-13', NIGHT_SHIFT),
  ];

  expect(listShiftTypes(rotations)).toEqual([[MORNING, EVENING], [EVENING], NIGHT_SHIFT]);
});

test('listCycleDays includes the days off', () => {
  const days = [DAY_OFF, DAY_SHIFT, DAY_OFF];

  expect(listCycleDays(buildRotation(days))).toEqual(days);
});

test('a segment keeps its id when its time changes', () => {
  const rotation = buildRotation([[MORNING]]);

  const actual = replaceCycleDays(rotation, [[{ ...MORNING, start: '08:00' }]], generateTestId);

  expect(listIds(actual)).toEqual(listIds(rotation));
});

test('a segment keeps its id when an earlier one is removed', () => {
  const rotation = buildRotation([[MORNING, EVENING]]);

  const actual = replaceCycleDays(rotation, [[EVENING]], generateTestId);

  expect(listIds(actual)).toEqual([listIds(rotation)[1]]);
});

test('a copy has new ids throughout', () => {
  const ids = ['rotation', 'segment'];

  const actual = copyRotation(buildRotation([DAY_SHIFT]), () => ids.shift());

  expect(actual).toMatchObject({
    id: 'rotation',
    segments: [{ id: 'segment', rotationId: 'rotation' }],
  });
});
