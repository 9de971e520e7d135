import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { formatLongDate, formatShortWeekday } from '../../domain/dateFormat';
import { formatDuration, formatInstantTime, formatInterval } from '../../domain/timeFormat';
import { getLocalDate } from '../../domain/timeZones';
import type { WindowPart } from '../../domain/windowDays';
import { useSettings } from '../../store/plannerContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { Comparison } from './buildComparison';
import { listLocalWindowTimes } from './zoneDescriptions';

interface WindowRowProps {
  comparison: Comparison;
  part: WindowPart;
  hasEnded: boolean;
  onPress(): void;
}

/** A window is written out in full on its first day, and as "Until 02:00" on the next. */
export function WindowRow({ comparison, part, hasEnded, onPress }: WindowRowProps) {
  const { schedules, timeZone } = comparison;
  const { freeWindow } = part;
  const { hour24 } = useSettings();
  const isContinuation = part.startUtc > freeWindow.startUtc;

  const times = isContinuation
    ? `Until ${formatInstantTime(part.endUtc, timeZone, hour24)}`
    : formatInterval(freeWindow, timeZone, hour24);
  const extent = isContinuation
    ? `Began ${formatShortWeekday(getLocalDate(freeWindow.startUtc, timeZone))}`
    : formatDuration(freeWindow.durationMin);
  const detail = hasEnded ? `${extent} · Ended` : extent;
  const localTimes = isContinuation
    ? []
    : listLocalWindowTimes(freeWindow, schedules, timeZone, hour24).map(
        (local) => `${local.times} for ${local.people}`,
      );
  const date = formatLongDate(getLocalDate(part.startUtc, timeZone));

  return (
    <Touchable
      aria-label={[date, times, detail, ...localTimes].join(', ')}
      accessibilityHint="Share or save this time"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.firstLine}>
        <View style={styles.headline}>
          <Text
            variant="large"
            weight={hasEnded ? 'regular' : 'semibold'}
            color={hasEnded ? 'secondaryText' : 'freeText'}
            style={styles.times}
          >
            {times}
          </Text>
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        </View>
        <Icon glyph={ChevronRight} size={18} />
      </View>
      {localTimes.map((localTime) => (
        <Text key={localTime} variant="caption" color="secondaryText">
          {localTime}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6, justifyContent: 'center' },
  firstLine: { marginRight: -4, flexDirection: 'row', alignItems: 'center', gap: 4 },
  headline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  times: { flexShrink: 1 },
});
