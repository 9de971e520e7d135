import { DateField } from '../../components/DateField';
import { addDays, getEarlierDate } from '../../domain/dates';
import { MAX_DATE } from '../../domain/limits';
import type { Rotation } from '../../domain/types';
import type { FieldErrors } from '../../domain/validation/createValidator';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { setEffectiveFrom, type ExceptionFields } from './exceptionDraft';

const DEFAULT_DAY_SPAN = 6;

interface ExceptionPeriodCardProps {
  fields: ExceptionFields;
  errors: FieldErrors<Rotation>;
  isLastDayOptional: boolean;
  onChange(fields: ExceptionFields): void;
}

export function ExceptionPeriodCard(props: ExceptionPeriodCardProps) {
  const { fields, errors, isLastDayOptional, onChange } = props;
  const { effectiveFrom, effectiveUntil } = fields;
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
    </ListCard>
  );
}
