import { SHIFT_ICON_PATHS } from '../theme/shiftIconPaths';
import type { WidgetIcon } from './snapshotTypes';

// The paths are adapted from Lucide (https://lucide.dev), copyright (c) 2026 Lucide Icons and
// Contributors, under the ISC licence. The full notice is in licenses/lucide.txt.

/** Path data, because a widget mounts no components. */
const ICON_PATHS: Record<WidgetIcon, string> = {
  ...SHIFT_ICON_PATHS,
  off: 'M7 12h10',
  unknown: 'M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0M9 9.5a3 2.5 0 0 1 6 0c0 2-2 2-3 3.5M12 17h.01',
  noProfile:
    'M16 18h6M16 2v3M19 15v6M21 11.5V5a2 2 0 0 0-2-2H5a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h8.3M3 9h18M8 2v3',
  expired:
    'M3 12a9 9 0 0 1 9-9 9.75 9.75 0 0 1 6.74 2.74L21 8M21 3v5h-5M21 12a9 9 0 0 1-9 9 9.75 9.75 0 0 1-6.74-2.74L3 16M8 16H3v5',
};

export function buildIconSvg(icon: WidgetIcon, color: string): string {
  const stroke = `stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${ICON_PATHS[icon]}" fill="none" ${stroke}/></svg>`;
}
