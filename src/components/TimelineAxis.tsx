import { StyleSheet, View } from 'react-native';

import { formatCompactTime } from '../domain/timeFormat';
import { getDayRatio } from '../domain/timeline';
import { convertWallTimeToUtc, getDayInterval } from '../domain/timeZones';
import type { LocalDate, LocalTime } from '../domain/types';
import { useSettings } from '../store/plannerContext';
import { Text } from '../ui/Text';

const INNER_TIMES: readonly LocalTime[] = ['06:00', '12:00', '18:00'];
const LABEL_WIDTH = 48;

/** Hour labels under a `DayTimeline`. They follow a day of 23 or 25 hours. */
export function TimelineAxis({ date, timeZone }: { date: LocalDate; timeZone: string }) {
  const { hour24 } = useSettings();
  const day = getDayInterval(date, timeZone);
  const formatHour = (time: LocalTime) =>
    hour24 ? time.slice(0, 2) : formatCompactTime(time, false);

  return (
    <View aria-hidden style={styles.axis}>
      <Text variant="grid" color="secondaryText">
        {formatHour('00:00')}
      </Text>
      {INNER_TIMES.map((time) => {
        const ratio = getDayRatio(convertWallTimeToUtc(date, time, timeZone), day);
        return (
          <Text
            key={time}
            variant="grid"
            color="secondaryText"
            isCentered
            style={[styles.innerLabel, { left: `${ratio * 100}%` }]}
          >
            {formatHour(time)}
          </Text>
        );
      })}
      <Text variant="grid" color="secondaryText">
        {hour24 ? '24' : formatHour('00:00')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  innerLabel: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
