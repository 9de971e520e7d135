import { View } from 'react-native';

import { DateField } from '../../components/DateField';
import { TimeField } from '../../components/TimeField';
import { addDays } from '../../domain/dates';
import { joinDateTime, splitDateTime } from '../../domain/times';
import type { Commitment } from '../../domain/types';
import type { FieldErrors } from '../../domain/validation/createValidator';
import { ListCard } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { Row } from '../../ui/Row';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { moveStart, setEndTime, setRepeating, type CommitmentDraft } from './commitmentDraft';
import { WeekdayPicker } from './WeekdayPicker';

const REPEAT_OPTIONS = [
  { value: false, label: 'Once' },
  { value: true, label: 'Weekly' },
];

const DEFAULT_SERIES_DAY_COUNT = 12 * 7;

interface CommitmentTimeFieldsProps {
  draft: CommitmentDraft;
  errors: FieldErrors<Commitment>;
  onChange(draft: CommitmentDraft): void;
}

export function CommitmentTimeFields({ draft, errors, onChange }: CommitmentTimeFieldsProps) {
  const start = splitDateTime(draft.start);
  const end = splitDateTime(draft.end);
  return (
    <>
      <SegmentedControl
        label="Repeats"
        options={REPEAT_OPTIONS}
        value={draft.isRepeating}
        onChange={(isRepeating) => onChange(setRepeating(draft, isRepeating))}
      />
      <ListCard>
        <Row title="Starts" canWrap error={errors.start}>
          <DateField
            label="Start date"
            value={start.date}
            isInvalid={errors.start !== undefined}
            onChange={(date) => onChange(moveStart(draft, joinDateTime(date, start.time)))}
          />
          <TimeField
            label="Start time"
            value={start.time}
            onChange={(time) => onChange(moveStart(draft, joinDateTime(start.date, time)))}
          />
        </Row>
        <Row title="Ends" canWrap error={errors.end}>
          <DateField
            label="End date"
            value={end.date}
            isInvalid={errors.end !== undefined}
            onChange={(date) => onChange({ ...draft, end: joinDateTime(date, end.time) })}
          />
          <TimeField
            label="End time"
            value={end.time}
            isInvalid={errors.end !== undefined}
            onChange={(time) => onChange(setEndTime(draft, time))}
          />
        </Row>
      </ListCard>
      {draft.isRepeating && (
        <ListCard>
          <View>
            <WeekdayPicker
              weekdays={draft.repeatWeekdays}
              onChange={(repeatWeekdays) => onChange({ ...draft, repeatWeekdays })}
            />
            <FieldError message={errors.repeatWeekdays} />
          </View>
          <SwitchRow
            title="Stops repeating"
            isOn={draft.untilDate !== null}
            onChange={(isOn) =>
              onChange({
                ...draft,
                untilDate: isOn ? addDays(start.date, DEFAULT_SERIES_DAY_COUNT) : null,
              })
            }
          />
          {draft.untilDate !== null && (
            <Row title="Last date" error={errors.untilDate}>
              <DateField
                label="Last date"
                value={draft.untilDate}
                isInvalid={errors.untilDate !== undefined}
                onChange={(untilDate) => onChange({ ...draft, untilDate })}
              />
            </Row>
          )}
        </ListCard>
      )}
    </>
  );
}
