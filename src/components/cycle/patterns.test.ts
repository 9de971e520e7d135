import { getWeekdayName } from '../../domain/dateFormat';
import samples from '../../testing/fixtures/rotationPatterns.json';
import { getAverageWeeklyMin } from './cycleSummary';
import { PATTERNS } from './patterns';
import { findShiftFormError } from './shiftForm';

const NAMES_BY_SAMPLE_NAME: Record<string, string> = {
  '4 on 4 off (days)': '4 on, 4 off',
  '4 on 4 off (days, then nights)': '4 days, 4 off, 4 nights, 4 off',
  'Pitman 2-2-3 (fixed days)': 'Pitman (2-2-3)',
  'Panama 2-2-3 (28 days on days, 28 on nights)': 'Panama (2-2-3)',
  DuPont: 'DuPont',
  'Continental (8-hour)': 'Continental',
  'Southern Swing': 'Southern Swing',
  'Kelly (California swing)': 'Kelly',
  '24/48': '24 on, 48 off',
  '24/72': '24 on, 72 off',
  '48/96': '48 on, 96 off',
  '1-1-1-5 (24 on, 24 off, 24 on, 5 off)': '1-1-1-5',
  '2 days, 2 nights, 4 off (UK fire 9/15)': 'UK fire (2-2-4)',
  '2 days, 2 nights, 4 off (12-hour)': '2 days, 2 nights, 4 off',
  'Offshore 14/14': 'Offshore 14/14',
  'Offshore 14/21': 'Offshore 14/21',
  'Fly-in fly-out 14/7': 'FIFO 14/7',
  '9/80': '9/80',
  'Dutch 5-ploegen 2-2-2': '6 on, 4 off',
  'German 5-Schicht (FFSSNN + 4 frei)': '6 on, 4 off (early start)',
  'Split shift (school bus)': 'Split shift',
};

function getPattern(sampleName: string) {
  const pattern = PATTERNS.find(({ name }) => name === NAMES_BY_SAMPLE_NAME[sampleName]);
  if (!pattern) throw new Error(`No pattern corresponds to sampleName "${sampleName}"`);
  return pattern;
}

test('there is one pattern per sample', () => {
  expect(PATTERNS).toHaveLength(samples.length);
});

test('every day of every pattern is valid', () => {
  const errors = PATTERNS.flatMap(({ days }) => days.map(findShiftFormError));

  expect(new Set(errors)).toEqual(new Set([null]));
});

describe.each(samples)('$name', (sample) => {
  test('has the days and times of the sample', () => {
    const timesByCode = new Map(Object.entries(sample.shiftTimes));
    const expected = [...sample.shiftSequence].map((code) => timesByCode.get(code) ?? []);

    const actual = getPattern(sample.name).days.map((day) =>
      day.map(({ start, end }) => `${start}-${end}`),
    );

    expect(actual).toEqual(expected);
  });

  test('has the average weekly hours of the sample', () => {
    expect(getAverageWeeklyMin(getPattern(sample.name).days) / 60).toBeCloseTo(
      sample.averageWeeklyHours,
    );
  });

  test('has the start weekday of the sample', () => {
    const { startWeekday } = getPattern(sample.name);

    const actual = startWeekday === undefined ? undefined : getWeekdayName(startWeekday);

    expect(actual).toBe(sample.defaultStartWeekday);
  });
});
