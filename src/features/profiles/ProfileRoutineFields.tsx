import Bed from 'lucide-react-native/icons/bed';
import Car from 'lucide-react-native/icons/car';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';

import { DurationField } from '../../components/DurationField';
import type { DurationOptions } from '../../components/DurationSheet';
import {
  DEFAULT_RECOVERY_SLEEP_MIN,
  RECOVERY_SLEEP_OPTIONS,
} from '../../components/RecoverySleepPrompt';
import { TimeField } from '../../components/TimeField';
import { MAX_TRAVEL_MIN } from '../../domain/limits';
import type { Profile } from '../../domain/types';
import type { FieldErrors } from '../../domain/validation/createValidator';
import type { ProfileChanges } from '../../store/createCommands';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';

const TRAVEL_OPTIONS: DurationOptions = {
  presetsMin: [0, 15, 30, 45, 60, 90],
  lowerLimitMin: 0,
  upperLimitMin: MAX_TRAVEL_MIN,
  stepMin: 5,
};

interface ProfileRoutineFieldsProps {
  profile: Profile;
  errors: FieldErrors<Profile>;
  onChange(changes: ProfileChanges): void;
}

/** The sleep, travel and privacy fields. */
export function ProfileRoutineFields({ profile, errors, onChange }: ProfileRoutineFieldsProps) {
  return (
    <>
      <Section title="Sleep">
        <ListCard>
          <Row icon={Bed} title="Usually" canWrap error={errors.sleepStart ?? errors.sleepEnd}>
            <TimeField
              label="Sleep starts"
              value={profile.sleepStart}
              isInvalid={errors.sleepStart !== undefined}
              onChange={(sleepStart) => onChange({ sleepStart })}
            />
            <TimeField
              label="Sleep ends"
              value={profile.sleepEnd}
              isInvalid={errors.sleepEnd !== undefined}
              onChange={(sleepEnd) => onChange({ sleepEnd })}
            />
          </Row>
          <Row icon={Moon} title="After a night shift">
            <DurationField
              {...RECOVERY_SLEEP_OPTIONS}
              label="Sleep after a night shift"
              valueMin={profile.recoverySleepMin ?? DEFAULT_RECOVERY_SLEEP_MIN}
              valueText={profile.recoverySleepMin === null ? 'Not set' : undefined}
              onChange={(recoverySleepMin) => onChange({ recoverySleepMin })}
            />
          </Row>
        </ListCard>
      </Section>
      <Section title="Travel">
        <ListCard>
          <Row icon={Car} title="Before work">
            <DurationField
              {...TRAVEL_OPTIONS}
              label="Travel before work"
              valueMin={profile.travelBeforeMin}
              onChange={(travelBeforeMin) => onChange({ travelBeforeMin })}
            />
          </Row>
          <Row icon={Car} title="After work">
            <DurationField
              {...TRAVEL_OPTIONS}
              label="Travel after work"
              valueMin={profile.travelAfterMin}
              onChange={(travelAfterMin) => onChange({ travelAfterMin })}
            />
          </Row>
        </ListCard>
      </Section>
      <ListCard>
        <SwitchRow
          icon={Lock}
          title="Private profile"
          subtitle="Left out of exports of all profiles"
          isOn={profile.isPrivate}
          onChange={(isPrivate) => onChange({ isPrivate })}
        />
      </ListCard>
    </>
  );
}
