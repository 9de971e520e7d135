import type { HoursOfDay } from '../../domain/freeWindows';
import { formatTimeRange } from '../../domain/timeFormat';

interface HoursPreset {
  label: string;
  hours: HoursOfDay | null;
}

const ANY_TIME_LABEL = 'Any time';

export const HOURS_PRESETS: readonly HoursPreset[] = [
  { label: ANY_TIME_LABEL, hours: null },
  { label: 'Daytime', hours: { start: '08:00', end: '18:00' } },
  { label: 'Evenings', hours: { start: '18:00', end: '23:00' } },
];

export const DEFAULT_CUSTOM_HOURS: HoursOfDay = { start: '12:00', end: '20:00' };

export function findHoursPreset(hours: HoursOfDay | null): HoursPreset | undefined {
  return HOURS_PRESETS.find(
    (preset) => preset.hours?.start === hours?.start && preset.hours?.end === hours?.end,
  );
}

/** "Evenings" for a preset, otherwise "12:00–20:00". */
export function formatHours(hours: HoursOfDay | null, hour24: boolean): string {
  if (hours === null) return ANY_TIME_LABEL;
  return findHoursPreset(hours)?.label ?? formatTimeRange(hours.start, hours.end, hour24);
}
