import Bell from 'lucide-react-native/icons/bell';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';

import { DurationField } from '../../components/DurationField';
import { MINUTES_PER_DAY } from '../../domain/times';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ExportRequest } from './exportRequest';

const DEFAULT_REMINDER_LEAD_MIN = 30;
const REMINDER_PRESETS_MIN = [15, 30, 60, 120, 720];
const REMINDER_STEP_MIN = 5;

interface ExportOptionsProps {
  request: ExportRequest;
  onChange(changes: Partial<ExportRequest>): void;
}

export function ExportOptions({ request, onChange }: ExportOptionsProps) {
  const { kind, includePrivateData, reminderLeadMin } = request;
  return (
    <ListCard>
      <SwitchRow
        icon={Lock}
        title="Include private notes"
        subtitle="And private commitments"
        isOn={includePrivateData}
        onChange={(isOn) => onChange({ includePrivateData: isOn })}
      />
      {kind === 'ics' && (
        <SwitchRow
          icon={Bell}
          title="Remind me before each shift"
          subtitle="From your calendar app"
          isOn={reminderLeadMin !== null}
          onChange={(isOn) =>
            onChange({ reminderLeadMin: isOn ? DEFAULT_REMINDER_LEAD_MIN : null })
          }
        />
      )}
      {kind === 'ics' && reminderLeadMin !== null && (
        <Row icon={Footprints} title="Before setting off">
          <DurationField
            label="Before setting off"
            valueMin={reminderLeadMin}
            presetsMin={REMINDER_PRESETS_MIN}
            lowerLimitMin={REMINDER_STEP_MIN}
            upperLimitMin={MINUTES_PER_DAY}
            stepMin={REMINDER_STEP_MIN}
            onChange={(valueMin) => onChange({ reminderLeadMin: valueMin })}
          />
        </Row>
      )}
    </ListCard>
  );
}
