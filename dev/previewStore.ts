import { createStore, type StoreApi } from 'zustand';

import type { Dialog, Toast } from '../src/platform/services';
import type { RecordedFile } from '../src/testing/createFakeFileService';
import type { WidgetSnapshot } from '../src/widget/snapshotTypes';
import { readPreviewOptions, type PreviewOptions } from './previewOptions';

export interface OpenDialog extends Dialog<string> {
  /** `actionIndex` is null for the cancel button. */
  close(actionIndex: number | null): void;
}

/** The simulated device, and everything that the app has handed to it. */
export interface PreviewState {
  options: PreviewOptions;
  isSplashScreenVisible: boolean;
  toast: Toast | null;
  /** The first one is on screen. */
  dialogs: OpenDialog[];
  sharedFiles: RecordedFile[];
  sharedTexts: string[];
  widgetSnapshot: WidgetSnapshot | null;
  widgetTapCount: number;
}

export type PreviewStore = StoreApi<PreviewState>;

export function createPreviewStore(): PreviewStore {
  return createStore<PreviewState>(() => ({
    options: readPreviewOptions(),
    isSplashScreenVisible: true,
    toast: null,
    dialogs: [],
    sharedFiles: [],
    sharedTexts: [],
    widgetSnapshot: null,
    widgetTapCount: 0,
  }));
}
