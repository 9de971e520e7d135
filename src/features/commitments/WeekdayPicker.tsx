import { View } from 'react-native';

import { getShortWeekdayName, getWeekdayName } from '../../domain/dateFormat';
import { listWeekdays } from '../../domain/dates';
import { useSettings } from '../../store/plannerContext';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const { weekStart } = useSettings();
  return (
    <View role="group" aria-label="Repeats on" style={styles.group}>
      {listWeekdays(weekStart).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const otherWeekdays = weekdays.filter((other) => other !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday])}
            style={styles.target}
          >
            <View style={[styles.cell, isSelected && styles.selectedCell]}>
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'onAccent' : 'secondaryText'}
                maxFontSizeMultiplier={1.15}
              >
                {getShortWeekdayName(weekday)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The targets extend into the card's padding, to be as wide as a narrow screen allows.
  group: { flexDirection: 'row', marginHorizontal: -6, paddingVertical: 8 },
  target: { flex: 1, padding: 2 },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
    backgroundColor: colors.fill,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
