import { createClockStore } from '../store/createClockStore';
import { createFakeServices } from '../testing/createFakeServices';
import { startClockSync } from './startClockSync';

function startClock(now) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const services = { ...createFakeServices().services, getCurrentTime: () => Date.now() };
  const clockStore = createClockStore(services);
  return { clockStore, stopClockSync: startClockSync({ services, clockStore }) };
}

afterEach(() => jest.useRealTimers());

test('advances today at midnight while the app stays open', () => {
  const { clockStore } = startClock('2026-03-12T23:59:30Z');

  jest.advanceTimersByTime(30_000);

  expect(clockStore.getState().today).toBe('2026-03-13');
});

test('stops advancing once stopped', () => {
  const { clockStore, stopClockSync } = startClock('2026-03-12T23:59:30Z');

  stopClockSync();
  jest.advanceTimersByTime(120_000);

  expect(clockStore.getState().today).toBe('2026-03-12');
});
