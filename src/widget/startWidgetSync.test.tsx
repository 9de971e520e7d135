import { AppState } from 'react-native';

import { readClockState } from '../store/createClockStore';
import { openPlanner } from '../store/openPlanner';
import { buildPlannerData, buildRotation, buildSchedule, DAY_SHIFT } from '../testing/builders';
import { createFakeServices } from '../testing/createFakeServices';
import { startWidgetSync } from './startWidgetSync';

async function startSync(serviceOverrides = {}) {
  const fakes = createFakeServices();
  const planner = await openPlanner({ ...fakes.services, ...serviceOverrides });
  const schedules = ['A', 'B'].map((name) =>
    buildSchedule({ profile: { name }, rotations: [buildRotation([DAY_SHIFT])] }),
  );
  await planner.commands.replaceData(buildPlannerData(schedules));
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear().mockReturnValue({ remove: jest.fn() });

  const stop = startWidgetSync(planner);
  await jest.runAllTimersAsync();

  const [[, emitAppState]] = jest.mocked(AppState.addEventListener).mock.calls;
  return {
    ...fakes,
    ...planner,
    stop,
    emitAppState,
    profileIds: schedules.map(({ profile }) => profile.id),
    refreshClock: () => planner.clockStore.setState(readClockState(fakes.services)),
    async waitForLastSnapshot() {
      await jest.runAllTimersAsync();
      return fakes.widgetSnapshots.at(-1);
    },
  };
}

afterEach(() => {
  jest.useRealTimers();
});

test('publishes the first profile at start', async () => {
  const sync = await startSync();

  expect(sync.widgetSnapshots.map(({ profileName }) => profileName)).toEqual(['A']);
});

test('publishes after a reorder', async () => {
  const sync = await startSync();

  await sync.commands.moveProfile(sync.profileIds[1], 0);

  expect((await sync.waitForLastSnapshot()).profileName).toBe('B');
});

test('moves to the next profile when the first is deleted', async () => {
  const sync = await startSync();

  await sync.commands.deleteProfile(sync.profileIds[0]);

  expect((await sync.waitForLastSnapshot()).profileName).toBe('B');
});

test('publishes after a restore', async () => {
  const sync = await startSync();

  await sync.commands.replaceData(buildPlannerData());

  expect((await sync.waitForLastSnapshot()).entries[0].content.headline).toBe('Add a profile');
});

test('follows the hour format', async () => {
  const sync = await startSync();

  await sync.commands.updateSettings({ hour24: false });

  const { entries } = await sync.waitForLastSnapshot();
  expect(entries[0].content.timeLines).toEqual(['7:00 am–7:00 pm']);
});

test('publishes when the device date changes', async () => {
  const sync = await startSync();

  sync.setCurrentTime('2026-03-13T00:00Z');
  sync.refreshClock();

  expect((await sync.waitForLastSnapshot()).days[0].dayOfMonth).toBe(13);
});

test('does not publish when only the minute changes', async () => {
  const sync = await startSync();

  sync.setCurrentTime('2026-03-12T09:42Z');
  sync.refreshClock();

  await jest.runAllTimersAsync();
  expect(sync.widgetSnapshots).toHaveLength(1);
});

test('uses a zone that changed in the background on return to the foreground', async () => {
  const sync = await startSync();

  sync.setDeviceInfo({ timeZone: 'Europe/Madrid' });
  sync.emitAppState('active');

  const { entries } = await sync.waitForLastSnapshot();
  expect(entries[0].content.timeLines).toEqual(['08:00–20:00']);
});

test('resolves a save before it publishes', async () => {
  const sync = await startSync();

  await sync.commands.moveProfile(sync.profileIds[1], 0);

  expect(sync.widgetSnapshots).toHaveLength(1);
});

test('publishes again after a failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const sync = await startSync();
  sync.failures.add('widgetPublish');
  await sync.commands.moveProfile(sync.profileIds[1], 0);
  await jest.runAllTimersAsync();

  sync.failures.delete('widgetPublish');
  sync.emitAppState('active');

  expect((await sync.waitForLastSnapshot()).profileName).toBe('B');
  warn.mockRestore();
});

test('starts no publish while an earlier one is pending', async () => {
  const publishWidgetSnapshot = jest.fn(() => new Promise(() => {}));
  const sync = await startSync({ publishWidgetSnapshot });

  await sync.commands.moveProfile(sync.profileIds[1], 0);

  await jest.runAllTimersAsync();
  expect(publishWidgetSnapshot).toHaveBeenCalledTimes(1);
});

test('publishes nothing once stopped', async () => {
  const sync = await startSync();

  sync.stop();
  await sync.commands.moveProfile(sync.profileIds[1], 0);

  expect((await sync.waitForLastSnapshot()).profileName).toBe('A');
});
