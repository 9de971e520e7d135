import { useStore } from 'zustand';

import { DEFAULT_NOW } from '../../src/testing/defaultDevice';
import type { PreviewControls } from '../previewControls';
import { writeUrlParameters, type PreviewOptions } from '../previewOptions';

const TIME_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];
const FONT_SCALES = [1, 1.35, 2];

interface DevicePanelProps {
  controls: PreviewControls;
  colorScheme: string;
  onColorSchemeChange(colorScheme: string): void;
}

export function DevicePanel({ controls, colorScheme, onColorSchemeChange }: DevicePanelProps) {
  const { now, timeZone, fontScale } = useStore(controls.store, (state) => state.options);

  function updateOptions(changes: Partial<PreviewOptions>) {
    writeUrlParameters(changes);
    controls.updateOptions(changes);
    controls.returnToForeground();
  }

  return (
    <section>
      <h2>Device</h2>
      <label>
        Fix the clock
        <input
          type="checkbox"
          checked={now !== null}
          onChange={({ target }) => updateOptions({ now: target.checked ? DEFAULT_NOW : null })}
        />
      </label>
      {now !== null && (
        <label>
          Time (UTC)
          <input
            required
            type="datetime-local"
            min="1980-01-01T00:00"
            max="2100-12-31T23:59"
            defaultValue={new Date(now).toISOString().slice(0, 16)}
            onChange={({ target }) => {
              if (target.validity.valid) {
                updateOptions({ now: `${target.value}Z` });
              }
            }}
          />
        </label>
      )}
      <label>
        Device time zone
        <select
          value={timeZone}
          onChange={({ target }) => updateOptions({ timeZone: target.value })}
        >
          {[...new Set([...TIME_ZONES, timeZone])].map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Appearance
        <select value={colorScheme} onChange={({ target }) => onColorSchemeChange(target.value)}>
          <option value="light dark">System</option>
          <option value="light">Light</option>
          <option value="dark">Dark</option>
        </select>
      </label>
      <label>
        Text size
        <select
          value={fontScale}
          onChange={({ target }) => updateOptions({ fontScale: Number(target.value) })}
        >
          {[...new Set([...FONT_SCALES, fontScale])].map((scale) => (
            <option key={scale} value={scale}>
              {Math.round(scale * 100)}%
            </option>
          ))}
        </select>
      </label>
    </section>
  );
}
