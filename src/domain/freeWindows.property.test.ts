import fc from 'fast-check';

import { findReferenceFreeWindows } from '../testing/referenceEngine';
import {
  createDateArbitrary,
  createScheduleArbitrary,
  PROPERTY_SEED,
  timeArbitrary,
} from '../testing/scheduleArbitraries';
import { addDays } from './dates';
import { findFreeWindows } from './freeWindows';

const EXTREME_TIME_ZONES = ['Pacific/Kiritimati', 'Etc/GMT+12', 'Asia/Kathmandu'];

test.each([
  ['no clock change', '2026-01-14', 'Europe/London'],
  ['a skipped hour', '2026-03-08', 'America/New_York'],
  ['a repeated hour', '2026-10-25', 'Europe/Berlin'],
  ['a skipped midnight', '2026-09-06', 'America/Santiago'],
  ['a repeated hour before midnight', '2026-04-05', 'America/Santiago'],
  ['a repeated midnight', '2006-10-29', 'America/St_Johns'],
  ['a 30-minute change', '2026-10-04', 'Australia/Lord_Howe'],
  ['a 2-hour change', '2026-10-25', 'Antarctica/Troll'],
  ['a skipped date', '2011-12-30', 'Pacific/Apia'],
])('agrees with the minute-by-minute reference around %s', (_, centerDate, timeZone) => {
  const timeZones = [timeZone, timeZone, timeZone, ...EXTREME_TIME_ZONES];
  const requestArbitrary = fc
    .record({
      from: createDateArbitrary(addDays(centerDate, -1), 3),
      extraDayCount: fc.nat(4),
      minMinutes: fc.constantFrom(1, 1, 60, 240),
      hoursOfDay: fc.option(fc.record({ start: timeArbitrary, end: timeArbitrary }), { freq: 2 }),
    })
    .map(({ extraDayCount, ...request }) => ({
      ...request,
      to: addDays(request.from, extraDayCount),
    }));

  fc.assert(
    fc.property(
      fc.array(createScheduleArbitrary(centerDate, timeZones), { minLength: 1, maxLength: 2 }),
      requestArbitrary,
      fc.constantFrom(...timeZones),
      (schedules, request, deviceTimeZone) => {
        const expected = findReferenceFreeWindows(schedules, request, deviceTimeZone);

        expect(findFreeWindows(schedules, request, deviceTimeZone)).toMatchObject(expected);
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 30 },
  );
});
