import { ProfileAvatar } from './ProfileAvatar';
import type { Profile } from '../domain/types';
import { ListCard } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface ProfilePickerSheetProps {
  title: string;
  profiles: readonly Profile[];
  onSelect(profileId: string): void;
  onClose(): void;
}

export function ProfilePickerSheet(props: ProfilePickerSheetProps) {
  const { title, profiles, onSelect, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {profiles.map((profile) => (
          <Row
            key={profile.id}
            leading={<ProfileAvatar profile={profile} />}
            title={profile.name}
            onPress={() => onSelect(profile.id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
