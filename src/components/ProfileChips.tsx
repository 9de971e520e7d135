import type { Schedule } from '../domain/types';
import { Chip, ChipGroup } from '../ui/Chip';

// Names are never truncated here, so two that differ only at the end stay distinguishable.

interface ProfileRadioChipsProps {
  schedules: readonly Schedule[];
  /** Null selects "All". */
  selectedId: string | null;
  /** Omits the chip for all profiles when null. */
  allLabel?: string | null;
  /** False wraps the chips, which keeps a preset selection in view. */
  isScrollable?: boolean;
  onChange(profileId: string | null): void;
}

export function ProfileRadioChips(props: ProfileRadioChipsProps) {
  const { schedules, selectedId, allLabel = 'All', isScrollable = true, onChange } = props;
  return (
    <ChipGroup role="radiogroup" label="Profile" isScrollable={isScrollable}>
      {allLabel !== null && (
        <Chip
          role="radio"
          label={allLabel}
          isSelected={selectedId === null}
          onPress={() => onChange(null)}
        />
      )}
      {schedules.map(({ profile }) => (
        <Chip
          key={profile.id}
          role="radio"
          label={profile.name}
          dotColor={profile.color}
          isSelected={profile.id === selectedId}
          onPress={() => onChange(profile.id)}
        />
      ))}
    </ChipGroup>
  );
}

interface ProfileCheckboxChipsProps {
  schedules: readonly Schedule[];
  selectedIds: readonly string[];
  onChange(profileIds: string[]): void;
}

export function ProfileCheckboxChips({
  schedules,
  selectedIds,
  onChange,
}: ProfileCheckboxChipsProps) {
  return (
    <ChipGroup label="Profiles" isScrollable>
      {schedules.map(({ profile }) => {
        const isSelected = selectedIds.includes(profile.id);
        const otherIds = selectedIds.filter((id) => id !== profile.id);
        return (
          <Chip
            key={profile.id}
            role="checkbox"
            label={profile.name}
            dotColor={profile.color}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, profile.id])}
          />
        );
      })}
    </ChipGroup>
  );
}
