import { View } from 'react-native';

import { groupByKey, splitIntoChunks } from '../../domain/collections';
import { getMonthGridRange, getYearMonth, listDates } from '../../domain/dates';
import { getSegmentPaletteName } from '../../domain/segments';
import type { LocalDate, YearMonth } from '../../domain/types';
import type { MonthContent } from '../../export/monthContent';
import { useSettings } from '../../store/plannerContext';
import { createProfileSwatch } from '../../theme/colorMath';
import { createStylesHook, useTheme } from '../../ui/theme';

const MAX_PROFILE_COUNT = 3;

interface MonthThumbnailProps {
  month: YearMonth;
  contents: readonly MonthContent[];
}

/** Decorative: the pattern of the exported shifts, coloured as in the calendar. */
export function MonthThumbnail({ month, contents }: MonthThumbnailProps) {
  const styles = useStyles();
  const { palette, scheme } = useTheme();
  const { weekStart } = useSettings();
  const weeks = splitIntoChunks(listDates(getMonthGridRange(month, weekStart)), 7);
  const rows = contents.slice(0, MAX_PROFILE_COUNT).map(({ profile, shifts }) => ({
    profileColor: createProfileSwatch(profile.color, scheme).bar,
    shiftsByDate: groupByKey(shifts, ({ date }) => date),
  }));

  function listStripeColors(date: LocalDate): string[] {
    return rows.flatMap(({ profileColor, shiftsByDate }) => {
      const shifts = shiftsByDate.get(date) ?? [];
      if (rows.length > 1) return shifts.length > 0 ? profileColor : 'transparent';
      return shifts.map(({ segment }) => palette[getSegmentPaletteName(segment)].bar);
    });
  }

  return (
    <View aria-hidden style={styles.thumbnail}>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={[styles.cell, getYearMonth(date) === month && styles.inMonth]}>
              {listStripeColors(date).map((backgroundColor, index) => (
                <View key={index} style={[styles.stripe, { backgroundColor }]} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: { width: 96, height: 70, gap: 2 },
  week: { flex: 1, flexDirection: 'row', gap: 2 },
  cell: { flex: 1, borderRadius: 3, overflow: 'hidden' },
  inMonth: { backgroundColor: colors.fill },
  stripe: { flex: 1 },
}));
