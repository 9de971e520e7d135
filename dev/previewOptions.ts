import type { DeviceInfo } from '../src/platform/services';
import { FAILURE_KINDS, type FailureKind } from '../src/testing/injectedFailures';

/** The simulated device. Each option is the URL parameter of the same name. */
export interface PreviewOptions extends DeviceInfo {
  /** ISO 8601 instant at which the clock stands still. Null is the real time. */
  now: string | null;
  fontScale: number;
  failures: FailureKind[];
  /** Opens a temporary database whose schema version is above the app's. */
  newerDatabase: boolean;
}

function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format();
    return true;
  } catch {
    return false;
  }
}

/** A missing or invalid parameter takes the browser's own value. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(location.search);
  const browserFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const now = parameters.get('now');
  const timeZone = parameters.get('timeZone');
  const hour24 = parameters.get('hour24');
  const fontScale = Number(parameters.get('fontScale'));
  const failures = parameters.get('failures')?.split(',') ?? [];

  return {
    now: now && !Number.isNaN(Date.parse(now)) ? now : null,
    timeZone: timeZone && isValidTimeZone(timeZone) ? timeZone : browserFormat.timeZone,
    regionCode:
      parameters.get('regionCode') ?? new Intl.Locale(browserFormat.locale).region ?? null,
    weekStart: parameters.get('weekStart') === '0' ? 0 : 1,
    hour24: hour24 === null ? !browserFormat.hour12 : hour24 === 'true',
    fontScale: fontScale > 0 ? fontScale : 1,
    failures: FAILURE_KINDS.filter((kind) => failures.includes(kind)),
    newerDatabase: parameters.get('newerDatabase') === 'true',
  };
}

/** Changes URL parameters without navigating. A null value removes the parameter. */
export function writeUrlParameters(changes: Partial<PreviewOptions> & { sample?: null }): void {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) {
      url.searchParams.delete(name);
    } else {
      url.searchParams.set(name, String(value));
    }
  }
  history.replaceState(null, '', url);
}
