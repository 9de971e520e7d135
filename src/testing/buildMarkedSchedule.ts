import type { Profile, Schedule } from '../domain/types';
import { buildCommitment, buildNote, buildRotation, buildSchedule, DAY_SHIFT } from './builders';

/** Each is unique, and short enough for a calendar cell to print it whole. */
export const PRIVATE_MARKERS = {
  baseRotationNote: 'zq1',
  permanentExceptionNote: 'zq2',
  temporaryExceptionNote: 'zq3',
  privateCommitmentTitle: 'zq4',
  privateCommitmentNote: 'zq5',
  publicCommitmentNote: 'zq6',
  privateDayNote: 'zq7',
  publicDayNote: 'zq8',
};

/** March 2026 with a marker in every field that "Include private notes" governs. */
export function buildMarkedSchedule(profile: Partial<Profile> = {}): Schedule {
  return buildSchedule({
    profile,
    rotations: [
      buildRotation([DAY_SHIFT], { note: PRIVATE_MARKERS.baseRotationNote }),
      buildRotation([DAY_SHIFT], {
        effectiveFrom: '2026-03-20',
        note: PRIVATE_MARKERS.permanentExceptionNote,
      }),
      buildRotation([DAY_SHIFT], {
        effectiveFrom: '2026-03-05',
        effectiveUntil: '2026-03-06',
        note: PRIVATE_MARKERS.temporaryExceptionNote,
      }),
    ],
    commitments: [
      buildCommitment({
        title: PRIVATE_MARKERS.privateCommitmentTitle,
        note: PRIVATE_MARKERS.privateCommitmentNote,
        isPrivate: true,
      }),
      buildCommitment({ title: 'Choir', note: PRIVATE_MARKERS.publicCommitmentNote }),
    ],
    notes: [
      buildNote({ text: PRIVATE_MARKERS.privateDayNote }),
      buildNote({ text: PRIVATE_MARKERS.publicDayNote, isPrivate: false }),
    ],
  });
}

export function findPrivateMarkers(text: string): string[] {
  return Object.values(PRIVATE_MARKERS).filter((marker) => text.includes(marker));
}
