import { useMemo, useState } from 'react';

import { getAnchorDate } from '../../domain/cycles';
import { getCycleDay } from '../../domain/rotations';
import { capitalizeText } from '../../domain/textFormat';
import type { Cycle } from '../../domain/types';
import { ListCard } from '../../ui/Card';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Row } from '../../ui/Row';
import { DateField } from '../DateField';
import { CycleDayPicker, type ReferenceDate } from './CycleDayPicker';
import { CycleLengthRow } from './CycleLengthRow';
import type { CycleAction } from './cycleReducer';
import { PatternPicker } from './PatternPicker';
import { findMatchingPattern } from './patternSearch';
import { useShiftRemovalConfirmation } from './useShiftRemovalConfirmation';

interface CycleSettingsCardProps {
  cycle: Cycle;
  referenceDate: ReferenceDate;
  anchorDateError: string | undefined;
  dispatch(action: CycleAction): void;
}

export function CycleSettingsCard(props: CycleSettingsCardProps) {
  const { cycle, referenceDate, anchorDateError, dispatch } = props;
  const { anchorDate, days } = cycle;
  const confirmShiftRemoval = useShiftRemovalConfirmation(days);
  const [openPicker, setOpenPicker] = useState<'pattern' | 'cycleDay' | null>(null);
  const pattern = useMemo(() => findMatchingPattern(days), [days]);
  const dayNumber = getCycleDay({ anchorDate, cycleLength: days.length }, referenceDate.date) + 1;

  const closePicker = () => setOpenPicker(null);
  function applySelection(action: CycleAction) {
    dispatch(action);
    closePicker();
  }

  async function replaceCycle(selected: Cycle) {
    const isBlank = selected.days.flat().length === 0;
    if (isBlank && !(await confirmShiftRemoval())) return;
    applySelection({ type: 'replaceCycle', cycle: selected });
  }

  return (
    <>
      <ListCard>
        <Row
          title="Pattern"
          value={pattern?.name ?? 'My own'}
          onPress={() => setOpenPicker('pattern')}
        />
        <Row title="Day 1 is" error={anchorDateError}>
          <DateField
            label="Day 1 is"
            value={anchorDate}
            isInvalid={anchorDateError !== undefined}
            onChange={(date) => dispatch({ type: 'setAnchorDate', anchorDate: date })}
          />
        </Row>
        <Row
          title={`${capitalizeText(referenceDate.label)} is`}
          value={`Day ${dayNumber}`}
          onPress={() => setOpenPicker('cycleDay')}
        />
        <CycleLengthRow
          days={days}
          onChange={(cycleLength) => dispatch({ type: 'setCycleLength', cycleLength })}
        />
      </ListCard>
      {openPicker === 'pattern' && (
        <FullScreenModal label="Choose a pattern" onClose={closePicker}>
          <PatternPicker
            referenceDate={referenceDate}
            onSelect={replaceCycle}
            onClose={closePicker}
          />
        </FullScreenModal>
      )}
      {openPicker === 'cycleDay' && (
        <FullScreenModal label={`Which day is ${referenceDate.label}?`} onClose={closePicker}>
          <CycleDayPicker
            days={days}
            pattern={pattern}
            referenceDate={referenceDate}
            onSelect={(cycleDay) =>
              applySelection({
                type: 'setAnchorDate',
                anchorDate: getAnchorDate(referenceDate.date, cycleDay),
              })
            }
            onClose={closePicker}
          />
        </FullScreenModal>
      )}
    </>
  );
}
