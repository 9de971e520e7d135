import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { readDeviceInfo } from './readDeviceInfo';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function stubDevice({ regionCode = 'CA', ...calendarOverrides } = {}) {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }]);
  jest.mocked(getCalendars).mockReturnValue([
    {
      timeZone: 'America/Toronto',
      firstWeekday: Weekday.SUNDAY,
      uses24hourClock: false,
      ...calendarOverrides,
    },
  ]);
}

test('returns the zone, region, week start and hour cycle of the device', () => {
  stubDevice();

  expect(readDeviceInfo()).toEqual({
    timeZone: 'America/Toronto',
    regionCode: 'CA',
    weekStart: 0,
    hour24: false,
  });
});

test.each(['MONDAY', 'SATURDAY'])('maps a week that starts on %s to Monday', (weekdayName) => {
  stubDevice({ firstWeekday: Weekday[weekdayName] });

  expect(readDeviceInfo().weekStart).toBe(1);
});

test('returns the new zone after it changes', () => {
  stubDevice();
  readDeviceInfo();

  stubDevice({ timeZone: 'Asia/Tokyo' });

  expect(readDeviceInfo().timeZone).toBe('Asia/Tokyo');
});

test('uses defaults for the values that the device does not report', () => {
  stubDevice({ timeZone: null, regionCode: null, firstWeekday: null, uses24hourClock: null });

  expect(readDeviceInfo()).toEqual({
    timeZone: 'UTC',
    regionCode: null,
    weekStart: 1,
    hour24: true,
  });
});
