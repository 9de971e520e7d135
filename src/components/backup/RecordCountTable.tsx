import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRecords, type RecordCounts } from '../../domain/recordCounts';
import type { Schedule } from '../../domain/types';
import { ListCard } from '../../ui/Card';
import { Text } from '../../ui/Text';

const ROWS: readonly { label: string; field: keyof RecordCounts }[] = [
  { label: 'Profiles', field: 'profileCount' },
  { label: 'Shifts', field: 'shiftCount' },
  { label: 'Exceptions', field: 'exceptionCount' },
  { label: 'Commitments', field: 'commitmentCount' },
  { label: 'Notes', field: 'noteCount' },
];

interface RecordCountTableProps {
  currentSchedules: readonly Schedule[];
  fileSchedules: readonly Schedule[];
}

export function RecordCountTable({ currentSchedules, fileSchedules }: RecordCountTableProps) {
  const currentCounts = useMemo(() => countRecords(currentSchedules), [currentSchedules]);
  const fileCounts = useMemo(() => countRecords(fileSchedules), [fileSchedules]);
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {['Now', 'In the file'].map((heading) => (
          <Text
            key={heading}
            variant="caption"
            weight="semibold"
            color="secondaryText"
            maxFontSizeMultiplier={1.4}
            style={styles.count}
          >
            {heading}
          </Text>
        ))}
      </View>
      {ROWS.map(({ label, field }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${currentCounts[field]} now, ${fileCounts[field]} in the file`}
          style={styles.row}
        >
          <Text maxFontSizeMultiplier={1.4} style={styles.label}>
            {label}
          </Text>
          <Text color="secondaryText" maxFontSizeMultiplier={1.4} style={styles.count}>
            {currentCounts[field]}
          </Text>
          <Text weight="semibold" maxFontSizeMultiplier={1.4} style={styles.count}>
            {fileCounts[field]}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
  label: { flex: 2 },
  count: { flex: 1, textAlign: 'right' },
});
