import { impactAsync, selectionAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';

import { createExpoServices } from './createExpoServices';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const services = createExpoServices(jest.fn());

beforeEach(() => jest.clearAllMocks());

describe('openDatabase', () => {
  test('runs a statement with bound parameters and returns its rows', async () => {
    const getAllAsync = jest.fn(async (sql, [id]) => [{ sql, id }]);
    jest.mocked(openDatabaseAsync).mockResolvedValue({ getAllAsync });
    const connection = await services.openDatabase();

    const rows = await connection.executeQuery('select ?', ["O'Neill"]);

    expect(rows).toEqual([{ sql: 'select ?', id: "O'Neill" }]);
  });

  test('rejects when the file cannot be opened', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValue(new Error('unable to open database file'));

    await expect(services.openDatabase()).rejects.toThrow('unable to open database file');
  });
});

describe('triggerHaptic', () => {
  test.each([
    ['selection', selectionAsync],
    ['impact', impactAsync],
  ])('triggers %s feedback', (kind, expectedFunction) => {
    services.triggerHaptic(kind);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });

  test('logs a failure instead of leaving the rejection unhandled', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const error = new Error('No vibrator');
    jest.mocked(impactAsync).mockRejectedValueOnce(error);

    services.triggerHaptic('impact');
    await new Promise(setImmediate);

    expect(warn).toHaveBeenCalledWith('Haptic feedback impact failed', error);
  });
});

describe('subscribeToWidgetOpen', () => {
  function subscribeListener() {
    const listener = jest.fn();
    const remove = jest.fn();
    const addEventListener = jest.mocked(Linking.addEventListener).mockReturnValue({ remove });
    const unsubscribe = services.subscribeToWidgetOpen(listener);
    const openUrl = (url) => addEventListener.mock.lastCall[1]({ url });
    return { listener, remove, unsubscribe, openUrl };
  }

  test("calls the listener for the widget's URL", () => {
    const { listener, openUrl } = subscribeListener();

    openUrl('shiftplanner://today');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores any other URL', () => {
    const { listener, openUrl } = subscribeListener();

    openUrl('shiftplanner://expo-development-client');

    expect(listener).not.toHaveBeenCalled();
  });

  test('returns a function that removes the subscription', () => {
    const { remove, unsubscribe } = subscribeListener();

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
