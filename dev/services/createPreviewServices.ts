import { openExpoDatabase } from '../../src/platform/expo/openExpoDatabase';
import type { Services, SqliteConnection } from '../../src/platform/services';
import {
  injectWriteFailure,
  throwIfFailing,
  type FailureSet,
} from '../../src/testing/injectedFailures';
import type { PreviewStore } from '../previewStore';
import { createPreviewFileService } from './createPreviewFileService';
import { PreviewDatePicker, PreviewTimePicker } from './PreviewPickers';

const TOAST_DURATION_MS = 2500;

async function openNewerDatabase(): Promise<SqliteConnection> {
  const connection = await openExpoDatabase(':memory:');
  await connection.executeQuery('PRAGMA user_version = 9999', []);
  return connection;
}

/** Browser stand-ins for the phone's services. The database is the real expo-sqlite. */
export function createPreviewServices(store: PreviewStore): Services {
  const getOptions = () => store.getState().options;
  const failures: FailureSet = { has: (kind) => getOptions().failures.includes(kind) };
  let toastTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    async openDatabase() {
      throwIfFailing(failures, 'databaseOpen');
      if (getOptions().newerDatabase) {
        return openNewerDatabase();
      }
      return injectWriteFailure(await openExpoDatabase(), failures);
    },
    getCurrentTime() {
      const { now } = getOptions();
      return now === null ? Date.now() : Date.parse(now);
    },
    getDeviceInfo() {
      const { timeZone, regionCode, weekStart, hour24 } = getOptions();
      return { timeZone, regionCode, weekStart, hour24 };
    },
    generateId: () => crypto.randomUUID(),
    files: createPreviewFileService(store, failures),
    showToast(toast) {
      store.setState({ toast });
      clearTimeout(toastTimer);
      toastTimer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    },
    showDialog: (dialog) =>
      new Promise((resolve) => {
        function close(actionIndex: number | null) {
          store.setState(({ dialogs }) => ({ dialogs: dialogs.slice(1) }));
          resolve(actionIndex === null ? null : (dialog.actions[actionIndex]?.id ?? null));
        }
        store.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...dialog, close }] }));
      }),
    // A desktop browser has no haptic feedback.
    triggerHaptic: () => undefined,
    async publishWidgetSnapshot(widgetSnapshot) {
      throwIfFailing(failures, 'widgetPublish');
      store.setState({ widgetSnapshot });
    },
    subscribeToWidgetOpen: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.widgetTapCount !== previousState.widgetTapCount) {
          listener();
        }
      }),
    hideSplashScreen: () => store.setState({ isSplashScreenVisible: false }),
    DatePicker: PreviewDatePicker,
    TimePicker: PreviewTimePicker,
  };
}
