import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';

import { WIDGET_URL } from '../../widget/widgetIdentifiers';
import type { Services } from '../services';
import { AndroidDatePicker, AndroidTimePicker } from './AndroidPickers';
import { expoFileService } from './expoFileService';
import { IosDatePicker, IosTimePicker } from './IosPickers';
import { openExpoDatabase } from './openExpoDatabase';
import { readDeviceInfo } from './readDeviceInfo';
import { showNativeDialog } from './showNativeDialog';
import { showNativeToast } from './showNativeToast';

/** The services of a phone. The entry point supplies the platform's `publishWidgetSnapshot`. */
export function createExpoServices(
  publishWidgetSnapshot: Services['publishWidgetSnapshot'],
): Services {
  return {
    openDatabase: () => openExpoDatabase(),
    getCurrentTime: () => Date.now(),
    getDeviceInfo: readDeviceInfo,
    generateId: randomUUID,
    files: expoFileService,
    showToast: showNativeToast,
    showDialog: showNativeDialog,
    triggerHaptic(kind) {
      const feedback = kind === 'selection' ? Haptics.selectionAsync() : Haptics.impactAsync();
      feedback.catch((error: unknown) => console.warn(`Haptic feedback ${kind} failed`, error));
    },
    publishWidgetSnapshot,
    subscribeToWidgetOpen(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (url === WIDGET_URL) listener();
      });
      return () => subscription.remove();
    },
    hideSplashScreen: SplashScreen.hide,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
