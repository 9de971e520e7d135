import type { DeviceInfo, Services, SqliteConnection, Toast } from '../platform/services';
import type { WidgetSnapshot } from '../widget/snapshotTypes';
import { createFakeDialogs } from './createFakeDialogs';
import { createFakeFileService } from './createFakeFileService';
import { DEFAULT_DEVICE_INFO, DEFAULT_NOW } from './defaultDevice';
import { FakePicker, setPickerValue } from './FakePicker';
import { injectWriteFailure, throwIfFailing, type FailureKind } from './injectedFailures';
import { openTestDatabase } from './openTestDatabase';

export interface FakeServicesOptions extends Partial<DeviceInfo> {
  /** ISO 8601 instant. The clock stands still until `setCurrentTime` is called. */
  now?: string;
  /** The operations that fail from the start. */
  failures?: FailureKind[];
  /** Defaults to an empty database. */
  connection?: SqliteConnection;
}

/** Returns the `services` for a test, with the records of their calls and their controls. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const { now = DEFAULT_NOW, failures: initialFailures, connection, ...deviceOverrides } = options;
  const failures = new Set(initialFailures);
  const { files, ...fileControls } = createFakeFileService(failures);
  const { showDialog, ...dialogControls } = createFakeDialogs();
  const toasts: Toast[] = [];
  const haptics: Parameters<Services['triggerHaptic']>[0][] = [];
  const widgetSnapshots: WidgetSnapshot[] = [];
  const widgetOpenListeners = new Set<() => void>();
  let currentTime = Date.parse(now);
  let deviceInfo = { ...DEFAULT_DEVICE_INFO, ...deviceOverrides };
  let idCount = 0;
  let isSplashScreenVisible = true;

  const services: Services = {
    async openDatabase() {
      throwIfFailing(failures, 'databaseOpen');
      return injectWriteFailure(connection ?? (await openTestDatabase()), failures);
    },
    getCurrentTime: () => currentTime,
    getDeviceInfo: () => deviceInfo,
    generateId() {
      idCount += 1;
      return `fa4e0000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
    files,
    showToast: (toast) => toasts.push(toast),
    showDialog,
    triggerHaptic: (kind) => haptics.push(kind),
    async publishWidgetSnapshot(snapshot) {
      throwIfFailing(failures, 'widgetPublish');
      widgetSnapshots.push(snapshot);
    },
    subscribeToWidgetOpen(listener) {
      widgetOpenListeners.add(listener);
      return () => widgetOpenListeners.delete(listener);
    },
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    DatePicker: FakePicker,
    TimePicker: FakePicker,
  };

  return {
    services,
    /** Add a kind to make that operation fail, and delete it to make the operation succeed again. */
    failures,
    toasts,
    haptics,
    widgetSnapshots,
    ...fileControls,
    ...dialogControls,
    setPickerValue,
    setCurrentTime(instant: string) {
      currentTime = Date.parse(instant);
    },
    setDeviceInfo(changes: Partial<DeviceInfo>) {
      deviceInfo = { ...deviceInfo, ...changes };
    },
    emitWidgetOpen: () => widgetOpenListeners.forEach((listener) => listener()),
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
