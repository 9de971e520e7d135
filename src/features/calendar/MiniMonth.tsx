import { useMemo } from 'react';
import { Text as NativeText, StyleSheet, View, type TextStyle } from 'react-native';

import { formatMonth, formatMonthName, getWeekdayName } from '../../domain/dateFormat';
import { getDayOfMonth, getYearMonth, listWeekdays } from '../../domain/dates';
import { formatCount } from '../../domain/textFormat';
import { PALETTE_NAMES, type LocalDate, type Settings } from '../../domain/types';
import { RADII } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { useTheme, type Theme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { YearGridMonth } from './buildYearGrid';
import { DAYS_PER_WEEK } from './gridLayout';

interface MiniMonthProps {
  gridMonth: YearGridMonth;
  today: LocalDate;
  weekStart: Settings['weekStart'];
  /** In points. */
  width: number;
  onPress(): void;
}

const PADDING = 3;
const DAY_GAP = 1;

/** Returns one style per appearance, so that a day needs no style of its own. */
function createDayStyles({ colors, palette }: Theme, daySize: number) {
  const base: TextStyle = {
    width: daySize,
    height: daySize + 2,
    lineHeight: daySize + 2,
    fontSize: Math.min(15, Math.round(daySize * 0.62)),
    letterSpacing: -0.3,
    textAlign: 'center',
    borderRadius: 4,
    overflow: 'hidden',
  };
  const workStyles = PALETTE_NAMES.map((name): [string, TextStyle] => [
    name,
    { ...base, fontWeight: '700', color: palette[name].text, backgroundColor: palette[name].tint },
  ]);
  return StyleSheet.create<Record<string, TextStyle>>({
    ...Object.fromEntries(workStyles),
    off: { ...base, color: colors.text },
    unknown: { ...base, color: colors.secondaryText, backgroundColor: colors.fill },
    weekday: { ...base, color: colors.secondaryText },
    today: { outlineWidth: 1.5, outlineStyle: 'solid', outlineColor: colors.accent, zIndex: 1 },
  });
}

function describeMonth({ month, totals }: YearGridMonth): string {
  const parts = [
    formatMonth(month),
    formatCount(totals.shiftCount, 'shift'),
    formatCount(totals.dayOffCount, 'day off', 'days off'),
    totals.unknownDayCount > 0 && `${formatCount(totals.unknownDayCount, 'day')} not entered`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** A year has 365 days, so each is a single native text without a wrapper, hook or handler. */
export function MiniMonth({ gridMonth, today, weekStart, width, onPress }: MiniMonthProps) {
  const theme = useTheme();
  const { month, firstColumn, days } = gridMonth;
  const columnWidth = Math.floor((width - 2 * PADDING + DAY_GAP) / DAYS_PER_WEEK);
  const dayStyles = useMemo(
    () => createDayStyles(theme, columnWidth - DAY_GAP),
    [theme, columnWidth],
  );

  return (
    <Touchable
      aria-label={describeMonth(gridMonth)}
      onPress={onPress}
      style={[styles.month, { width, backgroundColor: theme.colors.surface }]}
    >
      <Text
        variant="caption"
        weight="bold"
        color={month === getYearMonth(today) ? 'accent' : 'text'}
        maxFontSizeMultiplier={1.6}
        style={styles.name}
      >
        {formatMonthName(month)}
      </Text>
      <View style={[styles.days, { width: columnWidth * DAYS_PER_WEEK }]}>
        {listWeekdays(weekStart).map((weekday) => (
          <NativeText key={weekday} maxFontSizeMultiplier={1} style={dayStyles.weekday}>
            {getWeekdayName(weekday).charAt(0)}
          </NativeText>
        ))}
        {firstColumn > 0 && <View style={{ width: firstColumn * columnWidth - DAY_GAP }} />}
        {days.map(({ date, appearance }, dayIndex) => (
          <NativeText
            key={dayIndex}
            maxFontSizeMultiplier={1}
            style={[dayStyles[appearance], date === today && dayStyles.today]}
          >
            {getDayOfMonth(date)}
          </NativeText>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: 5, borderRadius: RADII.cell },
  name: { paddingLeft: 7 },
  days: {
    alignSelf: 'center',
    marginLeft: DAY_GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: DAY_GAP,
  },
});
