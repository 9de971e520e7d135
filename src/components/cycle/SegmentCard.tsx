import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { getSegmentDurationMin, getSegmentPaletteName } from '../../domain/segments';
import { formatDuration } from '../../domain/timeFormat';
import type { SegmentDefinition } from '../../domain/types';
import type { FieldErrors } from '../../domain/validation/createValidator';
import { ListCard } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ShiftIconTile } from '../ShiftIcon';
import { TimeField } from '../TimeField';
import { PaletteColorPicker } from './PaletteColorPicker';
import { setSegmentTimes } from './shiftForm';

interface SegmentCardProps {
  /** Names the card for assistive technology, such as "Shift 2". */
  label: string;
  segment: SegmentDefinition;
  errors: FieldErrors<SegmentDefinition>;
  onChange(segment: SegmentDefinition): void;
  /** Absent for the only segment of a day. */
  onRemove?(): void;
}

export function SegmentCard({ label, segment, errors, onChange, onRemove }: SegmentCardProps) {
  const { start, end, overnight } = segment;
  return (
    <View role="group" aria-label={label}>
      <ListCard>
        <View style={styles.nameRow}>
          <View style={styles.tile}>
            <ShiftIconTile segment={segment} />
          </View>
          <View style={styles.nameField}>
            <TextField
              label="Shift name"
              placeholder="Shift name"
              isProminent
              value={segment.label}
              lengthLimit={MAX_LABEL_LENGTH}
              error={errors.label}
              onChangeText={(text) => onChange({ ...segment, label: text })}
            />
          </View>
          {onRemove && (
            <View style={styles.removeButton}>
              <IconButton
                icon={Trash}
                label={`Remove ${label.toLowerCase()}`}
                color="danger"
                isPlain
                onPress={onRemove}
              />
            </View>
          )}
        </View>
        <Row title="Starts" error={errors.start}>
          <TimeField
            label="Starts"
            value={start}
            isInvalid={errors.start !== undefined}
            onChange={(time) => onChange(setSegmentTimes(segment, time, end))}
          />
        </Row>
        <Row title="Ends" error={errors.end}>
          {overnight && <Text color="secondaryText">next day</Text>}
          <TimeField
            label="Ends"
            value={end}
            isInvalid={errors.end !== undefined}
            onChange={(time) => onChange(setSegmentTimes(segment, start, time))}
          />
        </Row>
        <Row title="Length" value={formatDuration(getSegmentDurationMin(segment))} />
        {end > start && (
          <SwitchRow
            title="Longer than 24 hours"
            isOn={overnight}
            onChange={(isOn) => onChange({ ...segment, overnight: isOn })}
          />
        )}
        <PaletteColorPicker
          value={segment.color}
          automaticName={getSegmentPaletteName({ ...segment, color: null })}
          onChange={(color) => onChange({ ...segment, color })}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 8 },
  tile: { paddingVertical: 3 },
  nameField: { flex: 1, minWidth: 0 },
  removeButton: { marginHorizontal: -10 },
});
