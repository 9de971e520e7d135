import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { StyleSheet, View } from 'react-native';

import { formatLongDate } from '../../domain/dateFormat';
import type { FreeWindow } from '../../domain/freeWindows';
import { formatDuration, formatInterval } from '../../domain/timeFormat';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { getLocalDate } from '../../domain/timeZones';
import { useSettings } from '../../store/plannerContext';
import { Card, ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Comparison } from './buildComparison';
import { useAvailabilitySharing } from './useAvailabilitySharing';
import { listLocalWindowTimes } from './zoneDescriptions';

interface WindowSheetProps {
  comparison: Comparison;
  freeWindow: FreeWindow;
  onSavePress(): void;
  onClose(): void;
}

export function WindowSheet({ comparison, freeWindow, onSavePress, onClose }: WindowSheetProps) {
  const { schedules, timeZone } = comparison;
  const { hour24 } = useSettings();
  const { colors } = useTheme();
  const { shareWindowText, shareWindowIcs } = useAvailabilitySharing();
  const swatch = { text: colors.accent, tint: colors.accentTint };

  return (
    <Sheet title={formatLongDate(getLocalDate(freeWindow.startUtc, timeZone))} onClose={onClose}>
      <Card style={[styles.times, { backgroundColor: colors.freeTint }]}>
        <View>
          <Text variant="title" color="freeText">
            {formatInterval(freeWindow, timeZone, hour24)}
          </Text>
          <Text color="freeText">
            {`${formatDuration(freeWindow.durationMin)} · ${formatTimeZoneLabel(timeZone)}`}
          </Text>
        </View>
        {listLocalWindowTimes(freeWindow, schedules, timeZone, hour24).map((local) => (
          <Text key={local.timeZone} color="freeText">
            <Text weight="semibold" color="freeText">
              {local.times}
            </Text>
            {` for ${local.people}`}
          </Text>
        ))}
      </Card>
      <ListCard>
        <Row
          leading={<IconTile glyph={MessageSquareText} swatch={swatch} />}
          title="Share as text"
          subtitle="Only the time and the names"
          onPress={() => shareWindowText(comparison, freeWindow)}
        />
        <Row
          leading={<IconTile glyph={CalendarArrowUp} swatch={swatch} />}
          title="Share as calendar event"
          subtitle="For any calendar app"
          onPress={() => shareWindowIcs(comparison, freeWindow)}
        />
        <Row
          leading={<IconTile glyph={CalendarPlus} swatch={swatch} />}
          title="Save as commitment"
          subtitle="For everyone compared"
          onPress={onSavePress}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ times: { gap: 6 } });
