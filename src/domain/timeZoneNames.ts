import { isTimeZoneSupported } from './timeZoneOffsets';

/** Each pair is a current IANA name and the name that older devices know the same zone by. */
const RENAMED_TIME_ZONES: readonly (readonly [string, string])[] = [
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
];

/** Each pair is a recently created zone and an older zone with the same current rules. */
const EQUIVALENT_TIME_ZONES: readonly (readonly [string, string])[] = [
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
];

/** Returns `timeZone` or an alias of it that the device accepts, or null when there is none. */
export function resolveTimeZoneName(
  timeZone: string,
  isSupported: (timeZone: string) => boolean = isTimeZoneSupported,
): string | null {
  // Some engines also accept a bare offset such as "+03:00", which others would reject.
  if (!/^[A-Za-z]/.test(timeZone)) return null;
  const aliases = [...RENAMED_TIME_ZONES, ...EQUIVALENT_TIME_ZONES]
    .filter(([currentName]) => currentName === timeZone)
    .map(([, alias]) => alias);
  return [timeZone, ...aliases].find(isSupported) ?? null;
}

/** Maps "Asia/Calcutta" to "Asia/Kolkata" and leaves current names unchanged. */
export function getCurrentTimeZoneName(timeZone: string): string {
  return RENAMED_TIME_ZONES.find(([, oldName]) => oldName === timeZone)?.[0] ?? timeZone;
}

/** Returns "New York" for "America/New_York", and "UTC+3" for "Etc/GMT-3", whose sign is inverted. */
export function getTimeZoneCity(timeZone: string): string {
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? [];
  if (hours) return `UTC${sign === '-' ? '+' : '−'}${hours}`;
  const currentName = getCurrentTimeZoneName(timeZone);
  return currentName.slice(currentName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "New York time" for "America/New_York". */
export function formatTimeZoneLabel(timeZone: string): string {
  const city = getTimeZoneCity(timeZone);
  return city.startsWith('UTC') ? city : `${city} time`;
}
