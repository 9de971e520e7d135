import { buildProfile } from '../../testing/builders';
import { profileValidator } from './profileValidator';

const NAME_MESSAGE = 'Enter a name of 1 to 40 characters';
const TRAVEL_MESSAGE = 'Travel can take 0 to 240 minutes';

const findErrors = (fields) => profileValidator.findErrors(buildProfile(fields));

test.each([
  ['name', '😴'.repeat(40)],
  ['travelBeforeMin', 240],
  ['recoverySleepMin', 720],
  ['recoverySleepMin', null],
  ['createdAt', '2026-03-12T09:41:00+01:00'],
])('accepts %s of %j', (field, value) => {
  expect(findErrors({ [field]: value })).toEqual({});
});

test.each([
  ['name', ' ', NAME_MESSAGE],
  ['name', 'x'.repeat(41), NAME_MESSAGE],
  ['color', '#FFF', 'Pick a colour such as #4F5BD5'],
  ['timeZone', 'Mars/Base', 'Pick a time zone that this phone knows'],
  ['sleepStart', '24:00', 'Pick a time from 00:00 to 23:59'],
  ['sleepEnd', '23:00', 'Sleep must start and end at different times'],
  ['travelBeforeMin', 241, TRAVEL_MESSAGE],
  ['travelAfterMin', -1, TRAVEL_MESSAGE],
  ['travelAfterMin', 1.5, TRAVEL_MESSAGE],
  ['travelAfterMin', NaN, TRAVEL_MESSAGE],
  ['recoverySleepMin', 721, 'Sleep after a night shift can last 0 to 12 hours'],
])('refuses %s of %j', (field, value, message) => {
  expect(findErrors({ [field]: value })).toEqual({ [field]: message });
});

test('reports every invalid field at once', () => {
  const errors = findErrors({ name: '', travelAfterMin: 300, sleepEnd: '23:00' });

  expect(Object.keys(errors).sort()).toEqual(['name', 'sleepEnd', 'travelAfterMin']);
});

test('removes the characters that SQLite cannot store and keeps emoji', () => {
  const { value } = profileValidator.parse(buildProfile({ name: '\uFEFFA\0\uD83D 😴' }));

  expect(value.name).toBe('A 😴');
});
