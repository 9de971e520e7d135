import type { ShiftKind } from '../domain/segments';
import type { PaletteName } from '../domain/types';

/** A shift's kind, or the state of a day or of the widget that has no shift to show. */
export type WidgetIcon = ShiftKind | 'off' | 'unknown' | 'noProfile' | 'expired';

export interface WidgetBadge {
  icon: WidgetIcon;
  /** Present for a shift only. */
  paletteName?: PaletteName;
}

/** Display text in the device zone and the user's hour format. */
export interface WidgetContent extends WidgetBadge {
  /** "Night" or "Off today". */
  headline: string;
  /** "19:00–07:00" for each shift, or "Until 07:00". At most three. */
  timeLines: string[];
  /** "Set off 18:30" or "Next: Late, Tue 24". Can be empty. */
  footnote: string;
}

export interface WidgetDay extends WidgetBadge {
  /** "Thu". */
  weekday: string;
  dayOfMonth: number;
}

/** Applies from `startUtc` until the `startUtc` of the next entry. */
export interface WidgetEntry {
  startUtc: number;
  /** Index into `WidgetSnapshot.days`. Absent when the content belongs to no date. */
  dayIndex?: number;
  content: WidgetContent;
}

/** Everything that the widget shows until it expires. It holds no notes and no commitments. */
export interface WidgetSnapshot {
  version: 1;
  /** Empty when there is no profile. */
  profileName: string;
  /** Consecutive device dates, starting with the date of the first entry. */
  days: WidgetDay[];
  /** Ordered by `startUtc`. The last entry applies indefinitely. */
  entries: WidgetEntry[];
}
