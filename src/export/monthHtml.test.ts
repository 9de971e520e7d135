import { getMonthRange, listDates } from '../domain/dates';
import { createLocalTime } from '../domain/times';
import type { Schedule } from '../domain/types';
import {
  buildCommitment,
  buildNote,
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../testing/builders';
import { extractHtmlText } from '../testing/extractHtmlText';
import { buildMonthHtml, type MonthHtmlOptions } from './monthHtml';
import { getPageLayout } from './pageLayout';

function buildHtml(schedules: Schedule[], options: Partial<MonthHtmlOptions> = {}) {
  return buildMonthHtml(schedules, {
    month: '2026-03',
    includePrivateData: true,
    weekStart: 1,
    hour24: true,
    pageLayout: getPageLayout('GB', 'landscape'),
    ...options,
  });
}

function buildText(parts: Parameters<typeof buildSchedule>[0], options = {}) {
  return extractHtmlText(buildHtml([buildSchedule(parts)], options));
}

function getDetails(text: string) {
  return text.split('Details March 2026')[1]?.trim();
}

describe('one profile', () => {
  test('names the month, the profile, the totals and the zone', () => {
    const text = buildText({
      profile: { name: 'Ann', timeZone: 'America/New_York' },
      rotations: [buildOneDayException('2026-03-12', DAY_SHIFT)],
    });

    expect(text).toContain('March 2026 Ann 1 shift · 12 h · New York time');
  });

  test.each([
    [0, 'time Sunday Monday'],
    [1, 'time Monday Tuesday'],
  ])('starts the week on weekday %i', (weekStart, expected) => {
    expect(buildText({}, { weekStart })).toContain(expected);
  });

  test.each([
    [true, '12 Night 19:00–07:00+1 13 14'],
    [false, '12 Night 7pm–7am+1 13 14'],
  ])('prints a night shift on its start date with hour24 %s', (hour24, expected) => {
    const rotations = [
      buildRotation([NIGHT_SHIFT, DAY_OFF, DAY_OFF], { anchorDate: '2026-03-12' }),
    ];

    expect(buildText({ rotations }, { hour24 })).toContain(expected);
  });

  test('prints 30 dates for September 2026 in Santiago, where the 6th has no midnight', () => {
    const text = buildText({ profile: { timeZone: 'America/Santiago' } }, { month: '2026-09' });

    expect(text.split('Sunday ')[1]).toBe(
      Array.from({ length: 30 }, (_, index) => index + 1).join(' '),
    );
  });

  test('marks a day off that changes the rotation', () => {
    const rotations = [buildRotation([DAY_SHIFT]), buildOneDayException('2026-03-12', DAY_OFF)];

    expect(buildText({ rotations })).toMatch(/ 12 Off 13 .* ?Changed from the rotation/);
  });

  test('does not call the days of a roster entered day by day changed', () => {
    const text = buildText({ rotations: [buildOneDayException('2026-03-12', DAY_SHIFT)] });

    expect(text).not.toContain('Changed');
  });

  test('marks the days after the last one entered', () => {
    const text = buildText({ rotations: [buildOneDayException('2026-03-29', DAY_SHIFT)] });

    expect(text).toContain('28 29 Day 07:00–19:00 30 Not entered 31 Not entered');
  });

  test('prints a multi-day commitment on each of its dates', () => {
    const trip = buildCommitment({
      title: 'Trip',
      start: '2026-03-19T18:00',
      end: '2026-03-21T12:00',
    });

    expect(buildText({ commitments: [trip] })).toContain(
      '19 Trip From 18:00 20 Trip All day 21 Trip Until 12:00 22',
    );
  });

  test('gives a label that its cell shortens in full in the legend', () => {
    const shiftType = [buildSegment('07:00', '19:00', { label: 'Emergency department, B2' })];

    expect(buildText({ rotations: [buildRotation([shiftType])] })).toContain(
      'Emergency department, B2 07:00–19:00 × 31',
    );
  });
});

describe('the list after the grid', () => {
  test('is absent when everything fits', () => {
    expect(buildText({ commitments: [buildCommitment()] })).not.toContain('Details');
  });

  test('gives a shortened title in full', () => {
    const title = 'Parents’ evening at the secondary school';

    expect(getDetails(buildText({ commitments: [buildCommitment({ title })] }))).toBe(
      `Thu 12 Mar ${title} 10:00–11:00`,
    );
  });

  test('holds the commitments that a full cell counts', () => {
    const commitments = [...'ABCDEFG'].map((title) => buildCommitment({ title }));

    const text = buildText({ commitments });

    expect(text).toContain('12 +2 more');
    expect(getDetails(text)).toBe('Thu 12 Mar F 10:00–11:00 Thu 12 Mar G 10:00–11:00');
  });

  test('gives the note of a weekly commitment once', () => {
    const commitments = [buildCommitment({ repeatWeekdays: [4], note: 'Bring towel' })];

    expect(buildText({ commitments }).match(/Bring towel/g)).toHaveLength(1);
  });

  test('gives the note of a leave with its dates', () => {
    const leave = buildRotation([DAY_OFF], {
      effectiveFrom: '2026-02-27',
      effectiveUntil: '2026-03-03',
      note: 'Skiing',
    });

    expect(getDetails(buildText({ rotations: [leave] }))).toBe(
      'Sun 1 Mar Leave 27 Feb – 3 Mar 2026 Skiing',
    );
  });

  test.each([
    ['a day note', { notes: [buildNote()] }, ' 12 Note '],
    ['the note of a commitment', { commitments: [buildCommitment({ note: 'Keys' })] }, ' 12 Note '],
    [
      'the note of an exception',
      { rotations: [buildRotation([DAY_OFF], { effectiveFrom: '2026-03-12', note: 'Keys' })] },
      ' 12 Note ',
    ],
    [
      'the note of a commitment that began in February',
      { commitments: [buildCommitment({ start: '2026-02-20T10:00', note: 'Keys' })] },
      ' 1 Note ',
    ],
  ])('is pointed to from the cell of %s', (_, parts, expected) => {
    expect(buildText(parts)).toContain(expected);
  });

  test('omits the note of an exception in another month', () => {
    const exception = buildRotation([DAY_SHIFT], { effectiveFrom: '2026-05-04', note: 'New ward' });

    expect(buildText({ rotations: [exception] })).not.toContain('New ward');
  });

  test('holds a legend that is too long for the first page', () => {
    const rotations = listDates(getMonthRange('2026-03')).map((date, index) =>
      buildOneDayException(date, [buildSegment(createLocalTime(480 + index), '17:00')]),
    );

    expect(getDetails(buildText({ rotations }))?.match(/× 1/g)).toHaveLength(31);
  });
});

describe('several profiles', () => {
  const london = buildSchedule({ profile: { name: 'Ann' } });

  test('names every person in every week', () => {
    const text = extractHtmlText(buildHtml([london, buildSchedule({ profile: { name: 'Bo' } })]));

    expect(text.match(/Ann Bo/g)).toHaveLength(6);
  });

  test('names the zone of a person who is in another zone', () => {
    const madrid = buildSchedule({ profile: { name: 'Bo', timeZone: 'Europe/Madrid' } });

    expect(extractHtmlText(buildHtml([london, madrid]))).toMatch(
      /London time, unless a row names another zone .* Ann Bo Madrid time/,
    );
  });

  test('says whose note it is', () => {
    const other = buildSchedule({ profile: { name: 'Bo' }, notes: [buildNote({ text: 'Keys' })] });

    expect(getDetails(extractHtmlText(buildHtml([london, other])))).toBe('Thu 12 Mar Bo Note Keys');
  });
});

test.each([1, 2])('creates no element from the texts of %i profiles', (profileCount) => {
  const text = '"><img src=x>';
  const schedule = buildSchedule({
    profile: { name: text },
    rotations: [buildRotation([[buildSegment('09:00', '17:00', { label: text })]], { note: text })],
    commitments: [buildCommitment({ title: text, note: text })],
    notes: [buildNote({ text })],
  });

  expect(buildHtml(Array(profileCount).fill(schedule))).not.toContain('<img');
});

test('refers to no external resource', () => {
  const html = buildHtml([buildSchedule({ rotations: [buildRotation([DAY_SHIFT])] })]);

  expect(html).not.toMatch(/https?:|url\(|@import|\bsrc=|href=|<script/);
});

test('refuses an empty list of schedules', () => {
  expect(() => buildHtml([])).toThrow(RangeError);
});
