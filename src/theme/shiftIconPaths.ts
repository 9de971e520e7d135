import type { ShiftKind } from '../domain/segments';

// The paths are adapted from Lucide (https://lucide.dev), copyright (c) 2026 Lucide Icons and
// Contributors, under the ISC licence. The full notice is in licenses/lucide.txt.

const HORIZON_PATH =
  'M16 17a4 4 0 0 0-8 0M19.07 9.93l-1.41 1.41M2 17h2M20 17h2M22 21H2M4.93 9.93l1.41 1.41';

/** The screens' icons as 24-unit SVG paths, for the PDF and the widget. */
export const SHIFT_ICON_PATHS: Record<ShiftKind, string> = {
  long: 'M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0M12 6v6l4 2',
  night:
    'M20.985 12.486a9 9 0 1 1-9.473-9.472c.405-.022.617.46.402.803a6 6 0 0 0 8.268 8.268c.344-.215.825-.004.803.401',
  early: `${HORIZON_PATH}M12 3v6M9 6l3-3 3 3`,
  day: 'M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2v2M12 20v2M2 12h2M20 12h2M4.93 4.93l1.41 1.41M17.66 17.66l1.41 1.41M6.34 17.66l-1.41 1.41M19.07 4.93l-1.41 1.41',
  late: `${HORIZON_PATH}M12 9V3M15 6l-3 3-3-3`,
};
