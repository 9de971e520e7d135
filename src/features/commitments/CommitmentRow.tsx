import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';

import { formatCommitmentTimes } from '../../domain/commitmentFormat';
import { isWeekly } from '../../domain/commitments';
import type { Commitment, LocalDate } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { useSettings } from '../../store/plannerContext';
import { Icon, IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';

interface CommitmentRowProps {
  commitment: Commitment;
  /** In the profile's zone. */
  today: LocalDate;
}

export const CommitmentRow = memo(function CommitmentRow({
  commitment,
  today,
}: CommitmentRowProps) {
  const { id: commitmentId, profileId, title, isPrivate } = commitment;
  const navigation = useStackNavigation();
  const times = formatCommitmentTimes(commitment, today, useSettings());
  return (
    <Row
      leading={<IconTile glyph={isWeekly(commitment) ? Repeat : CalendarClock} />}
      title={title}
      subtitle={times}
      accessory={isPrivate && <Icon glyph={Lock} size={16} />}
      accessibilityLabel={[title, times, ...(isPrivate ? ['private'] : [])].join(', ')}
      onPress={() => navigation.navigate('CommitmentEditor', { profileId, commitmentId })}
    />
  );
});
