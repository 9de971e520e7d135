import { memo } from 'react';
import { View } from 'react-native';

import { formatLongDate, formatMonth, formatShortWeekday } from '../../domain/dateFormat';
import { getDayOfMonth, getYearMonth } from '../../domain/dates';
import { formatList } from '../../domain/textFormat';
import { useStackNavigation } from '../../navigation/routes';
import { useToday } from '../../store/plannerContext';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { ListCard } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AgendaEntryRow } from './AgendaEntryRow';
import type { AgendaDay } from './buildAgenda';

interface AgendaDayRowProps {
  day: AgendaDay;
  /** The only profile in view, or null when there are several. */
  profileId: string | null;
}

function getEmptyDayText({ day, profileId }: AgendaDayRowProps): string {
  if (day.unknownProfiles.length === 0) return 'No shifts';
  if (profileId !== null) return 'Nothing entered';
  return `Nothing entered for ${formatList(day.unknownProfiles.map(({ name }) => name))}`;
}

export const AgendaDayRow = memo(function AgendaDayRow(props: AgendaDayRowProps) {
  const { day, profileId } = props;
  const { date, entries } = day;
  const navigation = useStackNavigation();
  const styles = useStyles();
  const isToday = useToday() === date;
  const emptyText = getEmptyDayText(props);

  return (
    <View style={styles.day}>
      {getDayOfMonth(date) === 1 && (
        <Text role="heading" variant="heading" style={styles.month}>
          {formatMonth(getYearMonth(date))}
        </Text>
      )}
      <View style={styles.columns}>
        <View
          accessible
          role="heading"
          aria-label={`${isToday ? 'Today, ' : ''}${formatLongDate(date)}`}
          style={styles.date}
        >
          <Text
            variant="caption"
            weight="semibold"
            color={isToday ? 'accent' : 'secondaryText'}
            maxFontSizeMultiplier={1.4}
          >
            {formatShortWeekday(date)}
          </Text>
          <Text variant="heading" color={isToday ? 'accent' : 'text'} maxFontSizeMultiplier={1.3}>
            {getDayOfMonth(date)}
          </Text>
        </View>
        <View style={styles.entries}>
          {entries.length > 0 ? (
            <ListCard>
              {entries.map((entry, index) => (
                <AgendaEntryRow key={index} entry={entry} hasName={profileId === null} />
              ))}
            </ListCard>
          ) : (
            <Touchable
              aria-label={`${formatLongDate(date)}, ${emptyText}`}
              onPress={() => navigation.navigate('DayDetail', { profileId, date })}
              style={styles.emptyDay}
            >
              <Text color="secondaryText">{emptyText}</Text>
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  day: { paddingLeft: SCREEN_MARGIN - 4, paddingRight: SCREEN_MARGIN, paddingBottom: 12 },
  month: { paddingLeft: 4, paddingTop: 8, paddingBottom: 12 },
  columns: { flexDirection: 'row', gap: 8 },
  date: { width: 44, alignItems: 'center', paddingTop: 2 },
  entries: { flex: 1 },
  emptyDay: {
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: 14,
    paddingVertical: 8,
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.sleep,
  },
}));
