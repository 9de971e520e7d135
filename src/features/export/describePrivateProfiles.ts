import { formatList } from '../../domain/textFormat';
import type { Schedule } from '../../domain/types';

/** States how the private-profile rule applies to the selection. A null `profileId` is all. */
export function describePrivateProfiles(
  schedules: readonly Schedule[],
  profileId: string | null,
): string | undefined {
  const privateProfiles = schedules
    .map(({ profile }) => profile)
    .filter(({ isPrivate }) => isPrivate);
  if (profileId !== null) {
    return privateProfiles.some(({ id }) => id === profileId)
      ? 'This profile is private. It is exported only when picked by name, as it is now.'
      : undefined;
  }
  const rule = 'Private profiles are always left out of All profiles';
  if (privateProfiles.length === 0) return `${rule}.`;
  return `${rule}: ${formatList(privateProfiles.map(({ name }) => name))}.`;
}
