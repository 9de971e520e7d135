import { buildCommitment, buildProfile } from '../../testing/builders';
import {
  buildCommitmentFromDraft,
  createCommitment,
  createDraft,
  findDraftErrors,
  moveStart,
  setEndTime,
  setRepeating,
} from './commitmentDraft';

/** From 10:00 to 11:00 on Thursday 2026-03-12 unless overridden. */
const buildDraft = (overrides = {}) =>
  createDraft(buildCommitment({ profileId: 'profile', ...overrides }));

test.each([
  [
    "the next full hour in the profile's zone",
    undefined,
    '2026-03-12T09:41Z',
    '2026-03-12T19:00',
    '2026-03-12T20:00',
  ],
  [
    '23:00 in the last hour of today',
    undefined,
    '2026-03-12T14:30Z',
    '2026-03-12T23:00',
    '2026-03-13T00:00',
  ],
  [
    '10:00 on another date',
    '2026-04-01',
    '2026-03-12T09:41Z',
    '2026-04-01T10:00',
    '2026-04-01T11:00',
  ],
])('starts a new commitment at %s', (_description, date, now, start, end) => {
  const profile = buildProfile({ timeZone: 'Asia/Tokyo' });

  expect(createCommitment('id', profile, date, Date.parse(now))).toMatchObject({ start, end });
});

describe('moveStart', () => {
  test('keeps the length across midnight', () => {
    expect(moveStart(buildDraft(), '2026-03-31T23:30').end).toBe('2026-04-01T00:30');
  });

  test('leaves an end that was before the start', () => {
    expect(moveStart(buildDraft({ end: '2026-03-11T12:00' }), '2026-03-11T10:00').end).toBe(
      '2026-03-11T12:00',
    );
  });

  test("moves a selection of only the start's weekday", () => {
    expect(
      moveStart(buildDraft({ repeatWeekdays: [4] }), '2026-03-14T10:00').repeatWeekdays,
    ).toEqual([6]);
  });

  test('leaves a selection of several weekdays', () => {
    expect(
      moveStart(buildDraft({ repeatWeekdays: [4, 5] }), '2026-03-14T10:00').repeatWeekdays,
    ).toEqual([4, 5]);
  });
});

test.each([
  ['moves an earlier time to the next date', '2026-03-12T11:00', '02:00', '2026-03-13T02:00'],
  ['moves a later time back to the start date', '2026-03-13T02:00', '12:00', '2026-03-12T12:00'],
  ['keeps the date of a multi-day commitment', '2026-03-15T11:00', '09:00', '2026-03-15T09:00'],
])('setEndTime %s', (_description, end, time, expectedEnd) => {
  expect(setEndTime(buildDraft({ end }), time).end).toBe(expectedEnd);
});

test("preselects the start's weekday for a weekly commitment", () => {
  expect(setRepeating(buildDraft(), true).repeatWeekdays).toEqual([4]);
});

test('drops the weekdays and last date from a one-off commitment', () => {
  const draft = setRepeating(buildDraft({ repeatWeekdays: [1], untilDate: '2026-06-01' }), false);

  expect(buildCommitmentFromDraft(draft)).toMatchObject({ repeatWeekdays: [], untilDate: null });
});

test.each([
  ['no weekday', { repeatWeekdays: [] }, 'repeatWeekdays'],
  [
    'a last date before the first weekday',
    { repeatWeekdays: [1], untilDate: '2026-03-15' },
    'untilDate',
  ],
  ['a length over 7 days', { repeatWeekdays: [4], end: '2026-03-19T10:01' }, 'end'],
])('refuses a weekly commitment with %s', (_description, overrides, expectedField) => {
  expect(Object.keys(findDraftErrors({ ...buildDraft(overrides), isRepeating: true }))).toEqual([
    expectedField,
  ]);
});

test('points to the last date when a weekly commitment ends months after its start', () => {
  const draft = buildDraft({ repeatWeekdays: [4], end: '2026-06-25T11:00' });

  expect(findDraftErrors(draft).end).toBe(
    'A weekly commitment can last up to 7 days. To end the series, turn on Stops repeating.',
  );
});
