import type { DeviceInfo } from '../src/platform/services';
import type { WidgetSnapshot } from '../src/widget/snapshotTypes';

interface WidgetPreviewProps {
  snapshot: WidgetSnapshot | null;
  /** The simulated clock, in epoch milliseconds. */
  currentTime: number;
  deviceInfo: DeviceInfo;
  onPress(): void;
}

/** Shows the last snapshot that the app published for the home-screen widget. */
export function WidgetPreview({ snapshot, onPress }: WidgetPreviewProps) {
  if (!snapshot) {
    return <p className="hint">Nothing published yet.</p>;
  }
  return (
    <>
      <pre>{JSON.stringify(snapshot, null, 2)}</pre>
      <button onClick={onPress}>Tap the widget</button>
    </>
  );
}
