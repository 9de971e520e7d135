import { DateField } from '../../components/DateField';
import { addDays, getEarlierDate } from '../../domain/dates';
import { MAX_DATE, MAX_NOTE_LENGTH } from '../../domain/limits';
import type { Rotation } from '../../domain/types';
import type { FieldErrors } from '../../domain/validation/createValidator';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { setEffectiveFrom, type ExceptionFields } from './exceptionDraft';

const DEFAULT_DAY_SPAN = 6;

interface ExceptionFieldsCardProps {
  fields: ExceptionFields;
  errors: FieldErrors<Rotation>;
  isLastDayOptional: boolean;
  notePlaceholder: string;
  onChange(fields: ExceptionFields): void;
}

export function ExceptionFieldsCard(props: ExceptionFieldsCardProps) {
  const { fields, errors, isLastDayOptional, notePlaceholder, onChange } = props;
  const { effectiveFrom, effectiveUntil, note } = fields;
  const defaultLastDate = getEarlierDate(addDays(effectiveFrom, DEFAULT_DAY_SPAN), MAX_DATE);

  return (
    <ListCard>
      <Row title="First day" error={errors.effectiveFrom}>
        <DateField
          label="First day"
          value={effectiveFrom}
          isInvalid={errors.effectiveFrom !== undefined}
          onChange={(date) => onChange(setEffectiveFrom(fields, date))}
        />
      </Row>
      {isLastDayOptional && (
        <SwitchRow
          title="Ends on a date"
          isOn={effectiveUntil !== null}
          onChange={(isOn) =>
            onChange({ ...fields, effectiveUntil: isOn ? defaultLastDate : null })
          }
        />
      )}
      {effectiveUntil !== null && (
        <Row title="Last day" error={errors.effectiveUntil}>
          <DateField
            label="Last day"
            value={effectiveUntil}
            isInvalid={errors.effectiveUntil !== undefined}
            onChange={(date) => onChange({ ...fields, effectiveUntil: date })}
          />
        </Row>
      )}
      <TextField
        label="Note"
        placeholder={notePlaceholder}
        value={note}
        lengthLimit={MAX_NOTE_LENGTH}
        error={errors.note}
        onChangeText={(text) => onChange({ ...fields, note: text })}
      />
    </ListCard>
  );
}
