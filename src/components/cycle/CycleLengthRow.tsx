import { useState } from 'react';
import { View } from 'react-native';

import { MAX_CYCLE_LENGTH } from '../../domain/limits';
import { formatCount } from '../../domain/textFormat';
import type { ShiftType } from '../../domain/types';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useShiftRemovalConfirmation } from './useShiftRemovalConfirmation';
import { WEEK_GRID_CELL, WeekGrid } from './WeekGrid';

const CYCLE_LENGTHS = Array.from({ length: MAX_CYCLE_LENGTH }, (_, index) => index + 1);

interface CycleLengthSheetProps {
  cycleLength: number;
  onSelect(cycleLength: number): void;
  onClose(): void;
}

function CycleLengthSheet({ cycleLength, onSelect, onClose }: CycleLengthSheetProps) {
  const styles = useStyles();
  return (
    <Sheet
      title="Repeats every"
      subtitle="Days in the cycle. Each row is a week."
      onClose={onClose}
    >
      <WeekGrid role="radiogroup" aria-label="Days in the cycle">
        {CYCLE_LENGTHS.map((length) => {
          const isSelected = length === cycleLength;
          return (
            <Touchable
              key={length}
              role="radio"
              aria-label={formatCount(length, 'day')}
              aria-checked={isSelected}
              onPress={() => onSelect(length)}
              style={styles.target}
            >
              <View style={[styles.option, isSelected && styles.selectedOption]}>
                <Text
                  weight={length % 7 === 0 ? 'bold' : 'regular'}
                  color={isSelected ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={1.5}
                >
                  {length}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </WeekGrid>
    </Sheet>
  );
}

interface CycleLengthRowProps {
  days: readonly ShiftType[];
  onChange(cycleLength: number): void;
}

/** Asks before a shorter cycle drops shifts. */
export function CycleLengthRow({ days, onChange }: CycleLengthRowProps) {
  const confirmShiftRemoval = useShiftRemovalConfirmation(days);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cycleLength = days.length;

  async function changeCycleLength(nextLength: number) {
    setIsSheetOpen(false);
    if (await confirmShiftRemoval(nextLength)) onChange(nextLength);
  }

  return (
    <>
      <Row title="Repeats every">
        <Stepper
          valueText={formatCount(cycleLength, 'day')}
          decrementLabel="One day shorter"
          incrementLabel="One day longer"
          valueButton={{ label: 'Repeats every', onPress: () => setIsSheetOpen(true) }}
          onDecrement={cycleLength > 1 ? () => changeCycleLength(cycleLength - 1) : undefined}
          onIncrement={
            cycleLength < MAX_CYCLE_LENGTH ? () => changeCycleLength(cycleLength + 1) : undefined
          }
        />
      </Row>
      {isSheetOpen && (
        <CycleLengthSheet
          cycleLength={cycleLength}
          onSelect={changeCycleLength}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { ...WEEK_GRID_CELL, height: MIN_TOUCH_SIZE },
  option: {
    flex: 1,
    borderRadius: RADII.cell,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
