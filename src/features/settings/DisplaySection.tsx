import { StyleSheet, View } from 'react-native';

import { SAVE_FAILURE_TITLE } from '../../components/useSubmit';
import type { Settings } from '../../domain/types';
import { useCommands, useServices, useSettings } from '../../store/plannerContext';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

const WEEK_START_OPTIONS = [
  { value: 1, label: 'Monday' },
  { value: 0, label: 'Sunday' },
] as const;

const HOUR24_OPTIONS = [
  { value: true, label: '24-hour' },
  { value: false, label: '12-hour' },
];

export function DisplaySection() {
  const { weekStart, hour24 } = useSettings();
  const { updateSettings } = useCommands();
  const { showToast } = useServices();
  // Every tap is queued, so the last of several quick taps wins.
  const saveSettings = (changes: Partial<Settings>) =>
    updateSettings(changes).catch(() => showToast({ kind: 'error', title: SAVE_FAILURE_TITLE }));

  return (
    <Section title="Display">
      <ListCard>
        <View style={styles.setting}>
          <Text>Week starts on</Text>
          <SegmentedControl
            label="Week starts on"
            options={WEEK_START_OPTIONS}
            value={weekStart}
            onChange={(value) => saveSettings({ weekStart: value })}
          />
        </View>
        <View style={styles.setting}>
          <Text>Clock</Text>
          <SegmentedControl
            label="Clock"
            options={HOUR24_OPTIONS}
            value={hour24}
            onChange={(value) => saveSettings({ hour24: value })}
          />
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ setting: { gap: 8, paddingTop: 12, paddingBottom: 14 } });
