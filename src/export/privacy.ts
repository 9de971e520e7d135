import type { Schedule } from '../domain/types';

/** Removes every day, commitment and exception note, and every private commitment. */
export function removePrivateData({ profile, rotations, commitments }: Schedule): Schedule {
  return {
    profile,
    rotations: rotations.map((rotation) =>
      rotation.note === null ? rotation : { ...rotation, note: null },
    ),
    commitments: commitments
      .filter(({ isPrivate }) => !isPrivate)
      .map((commitment) => ({ ...commitment, note: null })),
    notes: [],
  };
}

/** A null `profileId` selects all profiles except the private ones. */
export function selectExportedSchedules(
  schedules: readonly Schedule[],
  profileId: string | null,
): Schedule[] {
  return schedules.filter(({ profile }) =>
    profileId === null ? !profile.isPrivate : profile.id === profileId,
  );
}
