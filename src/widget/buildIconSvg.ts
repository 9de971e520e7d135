import type { WidgetIcon } from './snapshotTypes';

const CIRCLE_PATH = 'M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0';
const HORIZON_PATH =
  'M16 17a4 4 0 0 0-8 0M19.07 9.93l-1.41 1.41M2 17h2M20 17h2M22 21H2M4.93 9.93l1.41 1.41';

/** The Lucide icons (ISC licence) of the app as path data, since a widget mounts no components. */
const ICON_PATHS: Record<WidgetIcon, string> = {
  long: `${CIRCLE_PATH}M12 6v6l4 2`,
  night:
    'M20.985 12.486a9 9 0 1 1-9.473-9.472c.405-.022.617.46.402.803a6 6 0 0 0 8.268 8.268c.344-.215.825-.004.803.401',
  early: `${HORIZON_PATH}M12 3v6M9 6l3-3 3 3`,
  day: 'M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2v2M12 20v2M4.93 4.93l1.41 1.41M17.66 17.66l1.41 1.41M2 12h2M20 12h2M6.34 17.66l-1.41 1.41M19.07 4.93l-1.41 1.41',
  late: `${HORIZON_PATH}M12 9V3M15 6l-3 3-3-3`,
  off: 'M7 12h10',
  unknown: `${CIRCLE_PATH}M9 9.5a3 2.5 0 0 1 6 0c0 2-2 2-3 3.5M12 17h.01`,
  noProfile:
    'M16 18h6M16 2v3M19 15v6M21 11.5V5a2 2 0 0 0-2-2H5a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h8.3M3 9h18M8 2v3',
  expired:
    'M3 12a9 9 0 0 1 9-9 9.75 9.75 0 0 1 6.74 2.74L21 8M21 3v5h-5M21 12a9 9 0 0 1-9 9 9.75 9.75 0 0 1-6.74-2.74L3 16M8 16H3v5',
};

export function buildIconSvg(icon: WidgetIcon, color: string): string {
  const stroke = `stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${ICON_PATHS[icon]}" fill="none" ${stroke}/></svg>`;
}
