import { resolveTimeZoneName } from '../../domain/timeZoneNames';
import { buildTimeZoneIndex, searchTimeZones } from './timeZoneSearch';

const index = buildTimeZoneIndex(['Europe/London']);

test.each([
  ['new york', 'America/New_York'],
  ['  SYDNEY ', 'Australia/Sydney'],
  ['são paulo', 'America/Sao_Paulo'],
  ['malmo', 'Europe/Stockholm'],
  ['lodz', 'Europe/Warsaw'],
  ['st. john’s', 'America/St_Johns'],
  ['spain', 'Europe/Madrid'],
  ['india', 'Asia/Kolkata'],
  ['uk', 'Europe/London'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['kiev', 'Europe/Kyiv'],
  ['perth australia', 'Australia/Perth'],
  ['utc', 'UTC'],
])('ranks the best match for "%s" first', (query, expectedTimeZone) => {
  expect(searchTimeZones(index, query)[0].timeZone).toBe(expectedTimeZone);
});

test('ranks the populous zones of a country above its small ones', () => {
  const timeZones = searchTimeZones(index, 'united states').map(({ timeZone }) => timeZone);

  expect(timeZones.indexOf('America/New_York')).toBeLessThan(timeZones.indexOf('America/Adak'));
});

test('names the city that matched', () => {
  expect(searchTimeZones(index, 'houston')).toEqual([
    { timeZone: 'America/Chicago', city: 'Houston', country: 'United States' },
  ]);
});

test('finds nothing for an unknown name', () => {
  expect(searchTimeZones(index, 'atlantis')).toEqual([]);
});

test('lists the leading zones first and once, under their current names', () => {
  const options = searchTimeZones(buildTimeZoneIndex(['Asia/Calcutta', 'UTC', 'Asia/Kolkata']), '');
  const timeZones = options.map(({ timeZone }) => timeZone);

  expect(timeZones.slice(0, 2)).toEqual(['Asia/Kolkata', 'UTC']);
  expect(new Set(timeZones).size).toBe(timeZones.length);
});

test('lists a device zone that the data set merges into another', () => {
  expect(searchTimeZones(buildTimeZoneIndex(['America/Detroit']), '')[0]).toEqual({
    timeZone: 'America/Detroit',
    city: 'Detroit',
    country: 'United States',
  });
});

test('lists only zones that resolve to a supported name', () => {
  const unresolved = searchTimeZones(index, '').filter(
    ({ timeZone }) => !resolveTimeZoneName(timeZone),
  );

  expect(unresolved).toEqual([]);
});
