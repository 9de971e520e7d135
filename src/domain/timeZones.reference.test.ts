import { Temporal } from 'temporal-polyfill';

import { MS_PER_MINUTE } from './times';
import { convertWallMsToUtc } from './timeZones';

const MINUTES_FROM_TRANSITION = [-121, -61, -1, 0, 1, 29, 30, 59, 60, 61, 121];

function listTransitions(timeZone, from, to) {
  const transitions = [];
  const start = Temporal.Instant.from(from).toZonedDateTimeISO(timeZone);
  let transition = start.getTimeZoneTransition('next');
  while (transition && transition.epochMilliseconds < Date.parse(to)) {
    transitions.push(transition);
    transition = transition.getTimeZoneTransition('next');
  }
  return transitions;
}

/** Temporal moves a skipped time by the length of the gap, so that case is corrected here. */
function convertWithTemporal(wallTime, transition) {
  const resolved = wallTime.toZonedDateTime(transition.timeZoneId, { disambiguation: 'earlier' });
  return (resolved.toPlainDateTime().equals(wallTime) ? resolved : transition).epochMilliseconds;
}

test('agrees with Temporal around the 2026 transitions of every zone', () => {
  const mismatches = [];
  let transitionCount = 0;
  for (const timeZone of Intl.supportedValuesOf('timeZone')) {
    for (const transition of listTransitions(timeZone, '2026-01-01T00Z', '2027-01-01T00:00Z')) {
      transitionCount += 1;
      for (const minutes of MINUTES_FROM_TRANSITION) {
        const wallTime = transition.toPlainDateTime().add({ minutes });
        const actual = convertWallMsToUtc(Date.parse(`${wallTime}Z`), timeZone);
        const errorMin = (actual - convertWithTemporal(wallTime, transition)) / MS_PER_MINUTE;
        if (errorMin !== 0) mismatches.push(`${timeZone} ${wallTime}: ${errorMin} min`);
      }
    }
  }

  expect(transitionCount).toBeGreaterThan(200);
  expect(mismatches).toEqual([]);
});
