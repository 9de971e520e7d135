import { StyleSheet } from 'react-native';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import type { Schedule } from '../../domain/types';
import { useDeviceTimeZone, useNowUtc, useSettings } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { buildProfileSummary } from './buildProfileSummary';
import { listScheduleCounts } from './listScheduleCounts';
import { UpcomingWeek } from './UpcomingWeek';

interface AddProfileSheetProps {
  /** As it will be stored. */
  schedule: Schedule;
  isBusy: boolean;
  onAdd(): void;
  onClose(): void;
}

/** Previews a profile file whose profile is not on this device yet. */
export function AddProfileSheet({ schedule, isBusy, onAdd, onClose }: AddProfileSheetProps) {
  const { timeZoneText, days } = buildProfileSummary(schedule, {
    nowUtc: useNowUtc(),
    deviceTimeZone: useDeviceTimeZone(),
    hour24: useSettings().hour24,
  });
  return (
    <Sheet
      title="Import this profile?"
      subtitle={listScheduleCounts(schedule).join(' · ')}
      onClose={onClose}
    >
      <Card style={styles.card}>
        <Row
          leading={<ProfileAvatar profile={schedule.profile} />}
          title={schedule.profile.name}
          subtitle={timeZoneText}
        />
        <UpcomingWeek days={days} />
      </Card>
      <Button label="Import" isBusy={isBusy} onPress={onAdd} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingTop: 4 } });
