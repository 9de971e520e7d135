import { getDayInterval } from '../../domain/timeZones';
import { buildSchedule } from '../../testing/builders';
import { describeClockChanges, listLocalWindowTimes } from './zoneDescriptions';

const LONDON = 'Europe/London';

describe('describeClockChanges', () => {
  test.each([
    ['2026-03-28', [LONDON], []],
    [
      '2026-03-29',
      [LONDON, 'Europe/Madrid', LONDON],
      ['Clocks go forward 1 h in London and Madrid'],
    ],
    ['2026-03-08', [LONDON, 'America/New_York'], ['Clocks go forward 1 h in New York']],
    ['2026-04-04', [LONDON, 'Australia/Lord_Howe'], ['Clocks go back 30 min in Lord Howe']],
    ['2026-09-05', ['America/Santiago'], []],
    ['2026-09-06', ['America/Santiago'], ['Clocks go forward 1 h in Santiago']],
  ])('on %s in %p returns %p', (date, timeZones, expected) => {
    expect(describeClockChanges(getDayInterval(date, timeZones[0]), timeZones)).toEqual(expected);
  });
});

describe('listLocalWindowTimes', () => {
  const freeWindow = {
    startUtc: Date.parse('2026-03-14T20:00Z'),
    endUtc: Date.parse('2026-03-14T22:00Z'),
  };
  const listTimes = (...profiles) =>
    listLocalWindowTimes(
      freeWindow,
      profiles.map((profile) => buildSchedule({ profile })),
      LONDON,
      true,
    );

  test('omits a zone whose clocks match those of the device', () => {
    expect(listTimes({ timeZone: LONDON }, { timeZone: 'Europe/Lisbon' })).toEqual([]);
  });

  test('lists the people of one zone together', () => {
    const timeZone = 'Europe/Madrid';

    expect(listTimes({ name: 'Ana', timeZone }, { name: 'Sam', timeZone })).toEqual([
      { timeZone, people: 'Ana and Sam in Madrid', times: '21:00–23:00' },
    ]);
  });

  test('names the weekday where the date differs', () => {
    expect(listTimes({ timeZone: 'Australia/Sydney' })[0].times).toBe('Sun 07:00–09:00');
  });
});
