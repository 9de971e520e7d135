import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Repeat from 'lucide-react-native/icons/repeat';

import { isException } from '../../domain/rotations';
import { formatCount } from '../../domain/textFormat';
import type { Rotation } from '../../domain/types';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

interface ScheduleLinksProps {
  rotations: readonly Rotation[];
  commitmentCount: number;
  onOpenRotation(): void;
  onOpenExceptions(): void;
  onOpenCommitments(): void;
}

function formatOptionalCount(count: number): string {
  return count === 0 ? 'None' : String(count);
}

export function ScheduleLinks({ rotations, commitmentCount, ...props }: ScheduleLinksProps) {
  const baseRotation = rotations.find(({ isBase }) => isBase);
  return (
    <Section title="Schedule">
      <ListCard>
        <Row
          icon={Repeat}
          title="Rotation"
          value={baseRotation ? formatCount(baseRotation.cycleLength, 'day') : 'Add shifts'}
          onPress={props.onOpenRotation}
        />
        <Row
          icon={CalendarSync}
          title="Exceptions"
          value={formatOptionalCount(rotations.filter(isException).length)}
          onPress={props.onOpenExceptions}
        />
        <Row
          icon={CalendarClock}
          title="Commitments"
          value={formatOptionalCount(commitmentCount)}
          onPress={props.onOpenCommitments}
        />
      </ListCard>
    </Section>
  );
}
