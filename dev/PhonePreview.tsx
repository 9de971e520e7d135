import { useEffect, useState } from 'react';

import type { Services } from '../src/platform/services';
import { App } from '../src/shell/App';
import { emulateFontScale } from './emulateFontScale';
import { exposePreviewControls } from './previewControls';
import { writeUrlParameters } from './previewOptions';
import { createPreviewStore, type PreviewStore } from './previewStore';
import { seedDatabase } from './seedDatabase';
import { createPreviewServices } from './services/createPreviewServices';
import { SystemOverlay } from './SystemOverlay';

/** Long enough for the previous page to release the lock during a reload. */
const LOCK_NOTICE_DELAY_MS = 1000;

type Startup = { services: Services } | { title: string; message: string } | null;

/** Resolves once this tab holds the lock, which it keeps until it closes. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdLock = () => new Promise<never>(() => resolve());
    navigator.locks.request('preview-database', holdLock).catch(reject);
  });
}

async function startPreview(store: PreviewStore, setStartup: (startup: Startup) => void) {
  const noticeTimer = setTimeout(setStartup, LOCK_NOTICE_DELAY_MS, {
    title: 'The preview is open in another tab',
    message: 'Only one tab can use the database. Close the other one and this one will start.',
  });
  await acquireDatabaseLock().finally(() => clearTimeout(noticeTimer));

  const sample = new URLSearchParams(location.search).get('sample');
  if (sample) {
    await seedDatabase(sample, store.getState().options);
    // Otherwise a reload would discard the edits made since.
    writeUrlParameters({ sample: null });
  }
  emulateFontScale(store);
  exposePreviewControls(store);
  setStartup({ services: createPreviewServices(store) });
}

/** The app at the size of the window, under a phone's status bar, toasts and alerts. */
export function PhonePreview() {
  const [store] = useState(createPreviewStore);
  const [startup, setStartup] = useState<Startup>(null);
  const isStarted = startup !== null && 'services' in startup;

  useEffect(() => {
    if (isStarted) {
      return;
    }
    startPreview(store, setStartup).catch((error: unknown) => {
      console.error(error);
      setStartup({ title: 'The preview could not start', message: String(error) });
    });
  }, [store, isStarted]);

  if (startup === null) {
    return null;
  }
  if (!isStarted) {
    return (
      <main className="startup-notice">
        <h1>{startup.title}</h1>
        <p>{startup.message}</p>
      </main>
    );
  }
  return (
    <>
      <App services={startup.services} />
      <SystemOverlay store={store} />
    </>
  );
}
