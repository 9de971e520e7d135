import { StyleSheet } from 'react-native';

import type { Schedule } from '../../domain/types';
import { useDeviceTimeZone } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { buildGridCaption } from './buildGridCaption';
import type { MonthCell } from './buildMonthGrid';

interface GridCaptionProps {
  schedules: readonly Schedule[];
  cells: readonly MonthCell[];
}

export function GridCaption({ schedules, cells }: GridCaptionProps) {
  const profiles = schedules.map(({ profile }) => profile);
  const caption = buildGridCaption(profiles, cells, useDeviceTimeZone());
  if (caption === '') return null;
  return (
    <Text variant="caption" color="secondaryText" isCentered style={styles.caption}>
      {caption}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 2 } });
