import { buildCommitment } from '../../testing/builders';
import { commitmentValidator } from './commitmentValidator';

// The builder's commitment starts on 2026-03-12 at 10:00.
const findErrors = (fields) =>
  commitmentValidator.findErrors(buildCommitment({ profileId: 'profile', ...fields }));

test.each([
  { title: 'x'.repeat(80), note: 'x'.repeat(500) },
  { end: '2027-03-13T10:00' },
  { end: '2026-03-19T10:00', repeatWeekdays: [4] },
  { untilDate: '2026-03-12', repeatWeekdays: [4] },
])('accepts the values at limit %#', (fields) => {
  expect(findErrors(fields)).toEqual({});
});

test.each([
  ['Enter a title of 1 to 80 characters', { title: '' }],
  ['A note can have up to 500 characters', { note: 'x'.repeat(501) }],
  ['The end must be after the start', { end: '2026-03-12T10:00' }],
  ['Pick a real date and time from 1980 to 2100', { end: '2026-03-12 11:00' }],
  ['A one-off commitment can last up to 366 days', { end: '2027-03-13T10:01' }],
  ['A weekly commitment can last up to 7 days', { end: '2026-03-19T10:01', repeatWeekdays: [4] }],
  ['The last date cannot be before the start', { untilDate: '2026-03-11', repeatWeekdays: [4] }],
  ['Weekdays are 0 (Sunday) to 6 (Saturday), each at most once', { repeatWeekdays: [7] }],
  ['Weekdays are 0 (Sunday) to 6 (Saturday), each at most once', { repeatWeekdays: [1, 1] }],
])('says "%s"', (message, fields) => {
  const [field] = Object.keys(fields);

  expect(findErrors(fields)).toEqual({ [field]: message });
});
