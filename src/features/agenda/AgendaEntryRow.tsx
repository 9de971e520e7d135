import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';

import { CommitmentMarkers, listCommitmentMarkerLabels } from '../../components/CommitmentMarkers';
import { ShiftIconTile } from '../../components/ShiftIcon';
import { formatLongDate, formatShortDate } from '../../domain/dateFormat';
import { getSegmentLabel } from '../../domain/segments';
import { formatInterval } from '../../domain/timeFormat';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { getLocalDate } from '../../domain/timeZones';
import { useStackNavigation } from '../../navigation/routes';
import { useDeviceTimeZone, useSettings } from '../../store/plannerContext';
import { RADII } from '../../theme/metrics';
import { IconTile } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { AgendaEntry } from './buildAgenda';

function formatEntryTimes(entry: AgendaEntry, deviceTimeZone: string, hour24: boolean): string {
  const { timeZone } = entry.profile;
  const startDate = getLocalDate(entry.startUtc, timeZone);
  const startPrefix = startDate === entry.date ? '' : `${formatShortDate(startDate)} `;
  const zoneLabel = formatTimeZoneLabel(timeZone);
  const zoneSuffix = zoneLabel === formatTimeZoneLabel(deviceTimeZone) ? '' : ` · ${zoneLabel}`;
  return startPrefix + formatInterval(entry, timeZone, hour24) + zoneSuffix;
}

export function AgendaEntryRow({ entry, hasName }: { entry: AgendaEntry; hasName: boolean }) {
  const navigation = useStackNavigation();
  const { profile, date } = entry;
  const times = formatEntryTimes(entry, useDeviceTimeZone(), useSettings().hour24);
  const isShift = entry.kind === 'shift';
  const title = isShift ? getSegmentLabel(entry.segment) : entry.commitment.title;
  const markerLabels = isShift ? [] : listCommitmentMarkerLabels(entry.commitment);

  const labelParts = [formatLongDate(date), profile.name, title, times, ...markerLabels];

  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('DayDetail', { profileId: profile.id, date })}
      style={styles.row}
    >
      {isShift ? <ShiftIconTile segment={entry.segment} /> : <IconTile glyph={CalendarClock} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text weight="semibold" style={styles.shrinkable}>
            {title}
          </Text>
          {hasName && (
            <View style={styles.owner}>
              <View style={[styles.dot, { backgroundColor: profile.color }]} />
              <Text variant="caption" color="secondaryText" style={styles.shrinkable}>
                {profile.name}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondaryText" style={styles.shrinkable}>
            {times}
          </Text>
          {!isShift && <CommitmentMarkers commitment={entry.commitment} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1 },
  // The second item moves under the first when both do not fit.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  shrinkable: { flexShrink: 1 },
  owner: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});
