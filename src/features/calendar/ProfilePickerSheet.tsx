import { ProfileAvatar } from '../../components/ProfileAvatar';
import type { Schedule } from '../../domain/types';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

interface ProfilePickerSheetProps {
  title: string;
  schedules: readonly Schedule[];
  onSelect(profileId: string): void;
  onClose(): void;
}

export function ProfilePickerSheet(props: ProfilePickerSheetProps) {
  const { title, schedules, onSelect, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {schedules.map(({ profile }) => (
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
