import { readPreviewOptions, writeUrlParameters, type PreviewOptions } from './previewOptions';
import type { PreviewStore } from './previewStore';

/** What the side panel and the end-to-end tests can do to the simulated device. */
export interface PreviewControls {
  store: PreviewStore;
  /** The app notices a new time or zone at its next read, as it does on a phone. */
  updateOptions(changes: Partial<PreviewOptions>): void;
  returnToForeground(): void;
  tapWidget(): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
  interface WindowEventMap {
    previewstart: CustomEvent<PreviewControls>;
  }
}

/** Sets `window.preview` and announces it to the page that embeds this window. */
export function exposePreviewControls(store: PreviewStore): void {
  window.preview = {
    store,
    updateOptions(changes) {
      writeUrlParameters(changes);
      store.setState({ options: readPreviewOptions() });
    },
    // React Native for Web derives AppState from this event.
    returnToForeground: () => document.dispatchEvent(new Event('visibilitychange')),
    tapWidget: () => store.setState((state) => ({ widgetTapCount: state.widgetTapCount + 1 })),
  };
  window.parent.dispatchEvent(new CustomEvent('previewstart', { detail: window.preview }));
}
