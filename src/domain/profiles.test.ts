import { buildSchedule } from '../testing/builders';
import { createProfile, getLeastUsedColor, PROFILE_COLORS } from './profiles';

test('a new profile has the device zone, sleep from 23:00 to 07:00 and no buffers', () => {
  expect(createProfile([], 'Asia/Tokyo', 0, () => 'id')).toMatchObject({
    timeZone: 'Asia/Tokyo',
    sleepStart: '23:00',
    sleepEnd: '07:00',
    travelBeforeMin: 0,
    travelAfterMin: 0,
    recoverySleepMin: null,
  });
});

test('the least used colour is found whatever the case of the stored ones', () => {
  const schedules = [...PROFILE_COLORS, PROFILE_COLORS[0].toLowerCase()].map((color) =>
    buildSchedule({ profile: { color } }),
  );

  expect(getLeastUsedColor(schedules)).toBe(PROFILE_COLORS[1]);
});
