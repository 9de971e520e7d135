import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';

import { CommitmentMarkers, listCommitmentMarkerLabels } from '../../components/CommitmentMarkers';
import { ShiftIconTile } from '../../components/ShiftIcon';
import { formatLongDate, formatShortDate } from '../../domain/dateFormat';
import { getSegmentLabel } from '../../domain/segments';
import { truncateMiddle } from '../../domain/textFormat';
import { formatInterval } from '../../domain/timeFormat';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { getLocalDate } from '../../domain/timeZones';
import { useStackNavigation } from '../../navigation/routes';
import { useDeviceTimeZone, useSettings } from '../../store/plannerContext';
import { RADII } from '../../theme/metrics';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { AgendaEntry } from './buildAgenda';

const MAX_SHOWN_NAME_LENGTH = 11;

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

  return (
    <Row
      leading={
        isShift ? <ShiftIconTile segment={entry.segment} /> : <IconTile glyph={CalendarClock} />
      }
      title={title}
      subtitle={times}
      hasChevron={false}
      accessibilityLabel={[formatLongDate(date), profile.name, title, times, ...markerLabels].join(
        ', ',
      )}
      onPress={() => navigation.navigate('DayDetail', { profileId: profile.id, date })}
    >
      {!isShift && <CommitmentMarkers commitment={entry.commitment} />}
      {hasName && (
        <View style={styles.owner}>
          <View style={[styles.dot, { backgroundColor: profile.color }]} />
          <Text variant="caption" color="secondaryText">
            {truncateMiddle(profile.name, MAX_SHOWN_NAME_LENGTH)}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});
