import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';

import { REDACTED_TITLE, serializeProfileFile } from '../../backup/profileFile';
import { useShareFile } from '../../components/useShareFile';
import { formatList } from '../../domain/textFormat';
import type { Schedule } from '../../domain/types';
import { createProfileFileName } from '../../export/fileNames';
import { useServices } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { listScheduleCounts } from './listScheduleCounts';

export function SendProfileSheet({ schedule, onClose }: { schedule: Schedule; onClose(): void }) {
  const { name, isPrivate } = schedule.profile;
  const { getCurrentTime } = useServices();
  const { shareFile, isSharing } = useShareFile();

  async function sendProfile() {
    const isShared = await shareFile((files) => {
      const content = serializeProfileFile(schedule, getCurrentTime());
      return files.writeTextFile(createProfileFileName(name), 'json', content);
    });
    if (isShared) onClose();
  }

  return (
    <Sheet title={`Send “${name}”`} subtitle="For someone who also has this app" onClose={onClose}>
      <ListCard>
        <Row
          icon={Check}
          title="In the file"
          subtitle={`Name, time zone, sleep and travel, with ${formatList(listScheduleCounts(schedule))}`}
        />
        <Row
          icon={Lock}
          title={`Private commitments show as “${REDACTED_TITLE}”`}
          subtitle="Only their times are sent"
        />
        <Row
          icon={EyeOff}
          title="No notes"
          subtitle="Notes on days, exceptions and commitments stay on this phone"
        />
      </ListCard>
      {isPrivate && (
        <Notice message="This profile is private. The file still has its name and shifts." />
      )}
      <Button icon={Share} label="Share file" isBusy={isSharing} onPress={sendProfile} />
    </Sheet>
  );
}
