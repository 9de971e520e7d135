import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PreviewControls } from '../previewControls';
import { downloadFile, printFile } from '../services/downloadFile';
import { WidgetPreview } from '../WidgetPreview';

const CLOCK_INTERVAL_MS = 10_000;

function useRealTime(): number {
  const [realTime, setRealTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setRealTime(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return realTime;
}

/** What the app has handed to the operating system: the widget's data and shared content. */
export function OutputPanel({ controls }: { controls: PreviewControls }) {
  const { options, widgetSnapshot, sharedFiles, sharedTexts } = useStore(controls.store);
  const realTime = useRealTime();

  return (
    <>
      <section>
        <h2>Widget</h2>
        <WidgetPreview
          snapshot={widgetSnapshot}
          currentTime={options.now === null ? realTime : Date.parse(options.now)}
          onPress={controls.tapWidget}
        />
      </section>
      <section>
        <h2>Shared</h2>
        {sharedFiles.length + sharedTexts.length === 0 && (
          <p className="hint">Files and text that the app shares appear here.</p>
        )}
        {sharedFiles.map((file, index) => (
          <div key={index} className="shared-file">
            <span>{file.name}</span>
            {file.kind === 'pdf' ? (
              <button onClick={() => printFile(file)}>Print</button>
            ) : (
              <button onClick={() => downloadFile(file)}>Download</button>
            )}
          </div>
        ))}
        {sharedTexts.map((text, index) => (
          <pre key={index}>{text}</pre>
        ))}
      </section>
    </>
  );
}
