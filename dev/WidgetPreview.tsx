import { useState } from 'react';

import type { ColorScheme } from '../src/theme/colors';
import { renderAndroidWidget } from '../src/widget/AndroidWidget';
import type { WidgetSnapshot } from '../src/widget/snapshotTypes';
import { convertWidgetToDom } from './convertWidgetToDom';
import './widgetPreview.css';

const WIDGET_SIZES = {
  Small: { width: 158, height: 158 },
  Medium: { width: 324, height: 152 },
};

interface WidgetPreviewProps {
  snapshot: WidgetSnapshot | null;
  /** The simulated clock, in epoch milliseconds. */
  currentTime: number;
  onPress(): void;
}

/** Draws the Android layouts from the last snapshot that the app published. */
export function WidgetPreview({ snapshot, currentTime, onPress }: WidgetPreviewProps) {
  const [entryOffset, setEntryOffset] = useState(0);
  if (!snapshot) {
    return <p className="hint">Nothing published yet.</p>;
  }

  const laterEntries = snapshot.entries.filter(({ startUtc }) => startUtc > currentTime);
  const instantUtc = laterEntries.slice(0, entryOffset).at(-1)?.startUtc ?? currentTime;

  function renderWidget(sizeName: keyof typeof WIDGET_SIZES, scheme: ColorScheme) {
    const size = WIDGET_SIZES[sizeName];
    return (
      <div role="group" aria-label={`${sizeName} widget, ${scheme}`} style={size} onClick={onPress}>
        {convertWidgetToDom(renderAndroidWidget(snapshot, instantUtc, size)[scheme])}
      </div>
    );
  }

  return (
    <>
      <div className="home-screen">
        {renderWidget('Small', 'light')}
        {renderWidget('Small', 'dark')}
        {renderWidget('Medium', 'light')}
        {renderWidget('Medium', 'dark')}
      </div>
      <label>
        Later, without opening the app
        <input
          type="range"
          max={laterEntries.length}
          value={entryOffset}
          onChange={(event) => setEntryOffset(event.target.valueAsNumber)}
        />
      </label>
      <button onClick={onPress}>Tap the widget</button>
    </>
  );
}
