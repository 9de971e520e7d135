import { truncateMiddle } from '../domain/textFormat';
import type { DateRange, LocalDate, YearMonth } from '../domain/types';
import { convertToSingleLine } from './plainText';

/** Reserved on Windows, FAT, Android or iOS, or given a meaning in a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#]/g;
/** These reorder the displayed name, which can disguise its extension. */
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/**
 * File systems allow 255 bytes. A code point takes at most 9 once iOS has decomposed it (a Hangul
 * syllable), which leaves 39 bytes for the prefix and the extension.
 */
const MAX_PROFILE_NAME_LENGTH = 24;

/** Returns an empty string when no character of `profileName` is usable. */
function sanitizeProfileName(profileName: string): string {
  const usableText = profileName.replace(RESERVED_CHARACTERS, ' ').replace(BIDI_CONTROLS, '');
  // Android's share targets reject ".." anywhere in a name as path traversal.
  const name = convertToSingleLine(usableText)
    .replace(/\.{2,}/g, '.')
    .replace(/[. ]+$/, '');
  return truncateMiddle(name, MAX_PROFILE_NAME_LENGTH);
}

/** `prefix` comes first, so the result is never a hidden file or a reserved device name. */
function joinFileName(prefix: string, profileName: string, extension: string): string {
  return `${`${prefix} ${sanitizeProfileName(profileName)}`.trimEnd()}.${extension}`;
}

/** "Shifts 2026-03 Me.pdf". Pass null as `profileName` for a file of all profiles. */
export function createMonthFileName(
  month: YearMonth,
  profileName: string | null,
  extension: 'pdf' | 'ics',
): string {
  return joinFileName(`Shifts ${month}`, profileName ?? 'All profiles', extension);
}

/** "Free time 2026-03-12 to 2026-03-18.pdf". */
export function createAvailabilityFileName({ from, to }: DateRange): string {
  return from === to ? `Free time ${from}.pdf` : `Free time ${from} to ${to}.pdf`;
}

/** "Free time 2026-03-14.ics", for a window that starts on `date`. */
export function createWindowFileName(date: LocalDate): string {
  return `Free time ${date}.ics`;
}

/** "Shifts backup 2026-03-12.json". */
export function createBackupFileName(date: LocalDate): string {
  return `Shifts backup ${date}.json`;
}

/** "Shift profile Me.json". */
export function createProfileFileName(profileName: string): string {
  return joinFileName('Shift profile', profileName, 'json');
}
