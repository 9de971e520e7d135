import { StyleSheet, View } from 'react-native';

import { getShiftTypeLabel } from '../../domain/shiftTypes';
import { formatTimeRange } from '../../domain/timeFormat';
import type { Profile, ShiftType } from '../../domain/types';
import { useSettings } from '../../store/plannerContext';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { Text } from '../../ui/Text';

interface MonthEditorHintProps {
  profile: Profile;
  /** Null takes dates back to the rotation. */
  shiftType: ShiftType | null;
  hasRotation: boolean;
}

const MAX_FONT_SCALE = 1.3;

function describeAction({ shiftType, hasRotation }: MonthEditorHintProps, hour24: boolean): string {
  if (shiftType === null) return hasRotation ? 'Back to rotation' : 'Clearing days';
  const times = shiftType.map(({ start, end }) => formatTimeRange(start, end, hour24));
  return [`Painting ${getShiftTypeLabel(shiftType)}`, ...times].join(', ');
}

/** Says what a tap will do, and to whose month. */
export function MonthEditorHint(props: MonthEditorHintProps) {
  const { hour24 } = useSettings();
  return (
    <View style={styles.hint}>
      <Text weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {describeAction(props, hour24)}
      </Text>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {props.profile.name} · Tap dates, or drag sideways
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SCREEN_MARGIN },
});
