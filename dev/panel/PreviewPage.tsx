import { useEffect, useRef, useState } from 'react';

import type { PreviewControls } from '../previewControls';
import { writeUrlParameters } from '../previewOptions';
import { DevicePanel } from './DevicePanel';
import { OutputPanel } from './OutputPanel';
import './panel.css';

/** The desktop page: the app in a phone frame, beside the controls of the simulated device. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);
  const [controls, setControls] = useState<PreviewControls | null>(null);
  // The color-scheme of an iframe sets prefers-color-scheme inside it.
  const [colorScheme, setColorScheme] = useState('light dark');

  useEffect(() => {
    function handleStart(event: CustomEvent<PreviewControls>) {
      setControls(event.detail);
      writeUrlParameters({ sample: null });
    }
    window.addEventListener('previewstart', handleStart);
    return () => window.removeEventListener('previewstart', handleStart);
  }, []);

  function loadSample(sample: 'household' | 'empty') {
    const url = new URL(location.href);
    url.searchParams.set('sample', sample);
    frameRef.current?.contentWindow?.location.replace(url);
  }

  return (
    <main className="preview-page">
      <iframe ref={frameRef} title="Phone" src={initialUrl} style={{ colorScheme }} />
      <aside className="panel" aria-label="Preview controls">
        <header>
          <h1>Rotating Shift Scheduler</h1>
          <p className="hint">Browser preview. These controls are not part of the app.</p>
        </header>
        {controls && (
          <>
            <section>
              <h2>Data</h2>
              <div className="button-row">
                <button onClick={() => loadSample('household')}>Load household sample</button>
                <button onClick={() => loadSample('empty')}>Clear data</button>
              </div>
              <p className="hint">Both replace everything stored in this browser.</p>
            </section>
            <DevicePanel
              controls={controls}
              colorScheme={colorScheme}
              onColorSchemeChange={setColorScheme}
            />
            <OutputPanel controls={controls} />
          </>
        )}
      </aside>
    </main>
  );
}
