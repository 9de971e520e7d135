import { memo } from 'react';
import { View } from 'react-native';

import type { ShiftType } from '../../domain/types';
import { RADII } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { describeShiftType } from '../describeShiftType';
import { ShiftBadges } from '../ShiftBadges';
import { CELL_INSET } from './useWeekGridLayout';
import { WEEK_GRID_CELL } from './WeekGrid';

/** In points. Fits three segments at the largest text size. */
export const CYCLE_CELL_HEIGHT = 75;
const CAPTION_HEIGHT = 16;
/** The average advance of a caption's characters, with some margin, in points. */
const CAPTION_CHARACTER_WIDTH = 6.8;
const CONTENT_INSET = 3;
const EDIT_ACTIONS = [{ name: 'edit', label: 'Edit this day' }];

interface CycleDayCellProps {
  cycleDay: number;
  shiftType: ShiftType;
  hour24: boolean;
  /** The `cellTextWidth` of the grid. */
  width: number;
  /** A line under the shift. An empty string reserves the line. */
  caption?: string;
  /** Outlines the cell, and says why to assistive technology. */
  highlightLabel?: string;
  accessibilityHint?: string;
  onPress(cycleDay: number): void;
  /** Runs on a long press and on the accessibility action. */
  onEdit?(cycleDay: number): void;
}

export const CycleDayCell = memo(function CycleDayCell(props: CycleDayCellProps) {
  const { cycleDay, shiftType, hour24, width, caption, highlightLabel, onPress, onEdit } = props;
  const styles = useStyles();
  const descriptions = [describeShiftType(shiftType, hour24), caption, highlightLabel];
  const editDay = onEdit && (() => onEdit(cycleDay));

  return (
    <Touchable
      aria-label={[`Day ${cycleDay + 1}`, ...descriptions.filter(Boolean)].join(', ')}
      accessibilityHint={props.accessibilityHint}
      accessibilityActions={onEdit && EDIT_ACTIONS}
      onAccessibilityAction={editDay}
      onLongPress={editDay}
      onPress={() => onPress(cycleDay)}
      style={[styles.target, caption !== undefined && styles.captionedTarget]}
    >
      <View style={styles.cell}>
        <Text
          variant="grid"
          weight="semibold"
          color={highlightLabel ? 'accent' : 'secondaryText'}
          style={styles.number}
        >
          {cycleDay + 1}
        </Text>
        {shiftType.length > 0 ? (
          <ShiftBadges
            shiftType={shiftType}
            hour24={hour24}
            width={width - 2 * (CELL_INSET + CONTENT_INSET)}
          />
        ) : (
          <View style={styles.dayOff}>
            <Text variant="grid" weight="medium" color="secondaryText">
              Off
            </Text>
          </View>
        )}
        {caption !== undefined && (
          <Text variant="grid" color="secondaryText" isCentered style={styles.caption}>
            {caption.length * CAPTION_CHARACTER_WIDTH > width
              ? caption.replace(' of ', '/')
              : caption}
          </Text>
        )}
        {highlightLabel !== undefined && <View style={styles.outline} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  target: { ...WEEK_GRID_CELL, height: CYCLE_CELL_HEIGHT },
  captionedTarget: { height: CYCLE_CELL_HEIGHT + CAPTION_HEIGHT },
  cell: {
    flex: 1,
    padding: CONTENT_INSET,
    borderRadius: RADII.cell,
    backgroundColor: colors.surface,
  },
  number: { paddingLeft: 4, paddingVertical: 1 },
  dayOff: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { height: CAPTION_HEIGHT, paddingTop: 1, marginHorizontal: -CONTENT_INSET },
  outline: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.cell + 1,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
