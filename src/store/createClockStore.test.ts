import { readClockState } from './createClockStore';

function readClockAt(instant, timeZone) {
  return readClockState({
    getCurrentTime: () => Date.parse(instant),
    getDeviceInfo: () => ({ timeZone }),
  });
}

test('rounds the time down to the minute', () => {
  expect(readClockAt('2026-03-12T09:41:59Z', 'UTC').nowUtc).toBe(Date.parse('2026-03-12T09:41Z'));
});

test.each([
  ['2026-03-13T03:59Z', '2026-03-12'],
  ['2026-03-13T04:01Z', '2026-03-13'],
])('at %s, today in Toronto is %s', (instant, expected) => {
  expect(readClockAt(instant, 'America/Toronto').today).toBe(expected);
});
