import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { DayTimeline } from '../../components/DayTimeline';
import { ShiftBadges } from '../../components/ShiftBadges';
import { getDayOfMonth } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { RADII } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { MonthCell } from './buildMonthGrid';
import { describeMonthCell } from './describeMonthCell';
import { ProfileRows } from './ProfileRows';

interface DayCellProps {
  cell: MonthCell;
  isToday: boolean;
  /** True while a drag covers the cell. */
  isSelected: boolean;
  hour24: boolean;
  /** In points divided by the text scale. Labels are abbreviated to fit it. */
  width: number;
  onPress(date: LocalDate): void;
}

const CELL_MARGIN = 1.5;
const CELL_PADDING = 2;

function CellContent({ cell, hour24, width }: Pick<DayCellProps, 'cell' | 'hour24' | 'width'>) {
  const styles = useStyles();
  const { profileDays, isInMonth } = cell;
  const [day] = profileDays;

  if (cell.isSharedDayOff) {
    return (
      <View style={styles.placeholder}>
        <Text variant="grid" weight="semibold" color={isInMonth ? 'freeText' : 'secondaryText'}>
          All off
        </Text>
      </View>
    );
  }
  if (!day || profileDays.length > 1)
    return <ProfileRows days={profileDays} isMuted={!isInMonth} />;
  if (day.status === 'work') {
    return (
      <ShiftBadges
        shiftType={day.shiftType}
        hour24={hour24}
        width={width - 2 * (CELL_MARGIN + CELL_PADDING)}
        isMuted={!isInMonth}
        style={[styles.badges, day.isChanged && styles.changedBadges]}
      />
    );
  }
  if (day.status === 'off' && !day.isChanged) return null;
  return (
    <View style={[styles.placeholder, day.isChanged && styles.changedDayOff]}>
      <Text variant="grid" weight="medium" color="secondaryText">
        {day.status === 'unknown' ? '?' : 'Off'}
      </Text>
    </View>
  );
}

function UnmemoizedDayCell({ cell, isToday, isSelected, hour24, width, onPress }: DayCellProps) {
  const styles = useStyles();
  const { date, isInMonth, profileDays, spans, isSharedDayOff } = cell;
  const isUnknown = profileDays.every(({ status }) => status === 'unknown');
  const hasMarker = profileDays.some(({ hasNote, hasCommitment }) => hasNote || hasCommitment);
  const dateColor = isInMonth && !isUnknown ? 'text' : 'secondaryText';

  return (
    <Touchable
      aria-label={describeMonthCell(cell, isToday, hour24)}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View
        collapsable={false}
        style={[
          styles.cell,
          isInMonth && !isUnknown && styles.knownCell,
          isInMonth && isSharedDayOff && styles.sharedDayOffCell,
          isSelected && styles.selectedCell,
        ]}
      >
        <Text
          variant="caption"
          weight={isInMonth ? 'bold' : 'medium'}
          color={isToday ? 'accent' : dateColor}
          maxFontSizeMultiplier={1.15}
          style={styles.date}
        >
          {getDayOfMonth(date)}
        </Text>
        {hasMarker && <View style={styles.marker} />}
        <View style={styles.content}>
          <CellContent cell={cell} hour24={hour24} width={width} />
        </View>
        <DayTimeline
          spans={spans}
          height={4}
          style={[styles.timeline, (!isInMonth || isUnknown) && styles.mutedTimeline]}
        />
      </View>
      {isInMonth && isUnknown && <View style={styles.unknownOutline} />}
      {(isToday || isSelected) && <View style={styles.ring} />}
    </Touchable>
  );
}

/** Every change rebuilds all cells, so `cell` is compared by value. */
function arePropsEqual(
  { cell, ...props }: DayCellProps,
  { cell: nextCell, ...nextProps }: DayCellProps,
): boolean {
  return (
    shallow(props, nextProps) &&
    (cell === nextCell || JSON.stringify(cell) === JSON.stringify(nextCell))
  );
}

export const DayCell = memo(UnmemoizedDayCell, arePropsEqual);

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, padding: CELL_MARGIN },
  cell: { flex: 1, paddingHorizontal: CELL_PADDING, borderRadius: RADII.cell },
  knownCell: { backgroundColor: colors.surface },
  unknownOutline: {
    position: 'absolute',
    inset: CELL_MARGIN,
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sharedDayOffCell: { backgroundColor: colors.freeTint },
  selectedCell: { backgroundColor: colors.accentTint },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.cell + CELL_MARGIN,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  date: { paddingTop: 2, paddingLeft: 5 },
  marker: {
    position: 'absolute',
    top: 8,
    right: 7,
    width: 5,
    height: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.secondaryText,
  },
  content: { flex: 1, justifyContent: 'center', gap: 1 },
  badges: { flex: 1, maxHeight: 56 },
  changedBadges: {
    marginHorizontal: -1,
    padding: 1,
    borderRadius: RADII.badge + 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
  },
  placeholder: { flex: 1, maxHeight: 56, alignItems: 'center', justifyContent: 'center' },
  changedDayOff: {
    borderRadius: RADII.badge,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.sleep,
  },
  timeline: { marginHorizontal: 3, marginTop: 2, marginBottom: 4 },
  mutedTimeline: { opacity: 0.4 },
}));
