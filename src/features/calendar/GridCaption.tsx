import { StyleSheet } from 'react-native';

import { formatTimeZoneLabel, getCurrentTimeZoneName } from '../../domain/timeZoneNames';
import type { Schedule } from '../../domain/types';
import { useDeviceTimeZone } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { getShownProfileCount } from './gridLayout';

interface GridCaptionProps {
  schedules: readonly Schedule[];
  legend: string | null;
}

function describeOtherTimeZones(schedules: readonly Schedule[], deviceTimeZone: string): string[] {
  const deviceZoneName = getCurrentTimeZoneName(deviceTimeZone);
  return schedules
    .slice(0, getShownProfileCount(schedules.length))
    .filter(({ profile }) => getCurrentTimeZoneName(profile.timeZone) !== deviceZoneName)
    .map(({ profile }) => {
      const zoneLabel = formatTimeZoneLabel(profile.timeZone);
      return schedules.length > 1 ? `${profile.name}: ${zoneLabel}` : `Shown in ${zoneLabel}`;
    });
}

/** Names the zones in the grid that differ from the device's, followed by `legend`. */
export function GridCaption({ schedules, legend }: GridCaptionProps) {
  const zoneTexts = describeOtherTimeZones(schedules, useDeviceTimeZone());
  const caption = [...zoneTexts, legend].filter(Boolean).join(' · ');
  if (caption === '') return null;
  return (
    <Text variant="caption" color="secondaryText" isCentered style={styles.caption}>
      {caption}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 2 } });
