import { StyleSheet, View } from 'react-native';

import { getShiftTypeLabel } from '../../domain/shiftTypes';
import { createMutedSwatch, createProfileSwatch } from '../../theme/colorMath';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { ProfileDay } from './buildMonthGrid';
import { getShownProfileCount, PROFILE_ROW_HEIGHT } from './gridLayout';

function ProfileRow({ day, isMuted }: { day: ProfileDay; isMuted: boolean }) {
  const { scheme, colors } = useTheme();
  if (day.status === 'off' && !day.isChanged) {
    return <View collapsable={false} style={styles.row} />;
  }

  const profileSwatch = createProfileSwatch(day.profileColor, scheme);
  const swatch = isMuted ? createMutedSwatch(profileSwatch, scheme) : profileSwatch;
  const isWorked = day.status === 'work';
  return (
    <View
      collapsable={false}
      style={[
        styles.row,
        isWorked && { backgroundColor: swatch.tint },
        day.isChanged && [styles.changedRow, { borderColor: swatch.bar }],
      ]}
    >
      <Text
        variant="grid"
        weight="semibold"
        numberOfLines={1}
        style={[styles.label, { color: isWorked ? swatch.text : colors.secondaryText }]}
      >
        {day.status === 'unknown' ? '?' : getShiftTypeLabel(day.shiftType)}
      </Text>
    </View>
  );
}

/** Each profile keeps its row in every cell. "+N" counts the other profiles that work. */
export function ProfileRows({ days, isMuted }: { days: readonly ProfileDay[]; isMuted: boolean }) {
  const shownCount = getShownProfileCount(days.length);
  const overflowCount = days.slice(shownCount).filter(({ status }) => status === 'work').length;
  return (
    <>
      {days.slice(0, shownCount).map((day, index) => (
        <ProfileRow key={index} day={day} isMuted={isMuted} />
      ))}
      {shownCount < days.length && (
        <View style={styles.row}>
          {overflowCount > 0 && (
            <Text variant="grid" weight="semibold" color="secondaryText" style={styles.label}>
              +{overflowCount}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: PROFILE_ROW_HEIGHT,
    maxHeight: 22,
    justifyContent: 'center',
    borderRadius: 5,
  },
  changedRow: { borderWidth: 1, borderStyle: 'dashed' },
  label: { paddingHorizontal: 1, lineHeight: 13, textAlign: 'center' },
});
