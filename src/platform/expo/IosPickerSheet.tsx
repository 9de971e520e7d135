import DateTimePicker, { type IOSNativeProps } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, TEXT_VARIANTS } from '../../theme/metrics';
import { PICKER_TIME_ZONE } from './pickerValues';

/** Keeps the title and both buttons on one row. */
const MAX_HEADER_FONT_SCALE = 1.4;

export type IosPickerOptions = Pick<
  IOSNativeProps,
  'mode' | 'display' | 'locale' | 'minimumDate' | 'maximumDate'
>;

interface IosPickerSheetProps {
  title: string;
  initialValue: Date;
  pickerOptions: IosPickerOptions;
  onConfirm(value: Date): void;
  onCancel(): void;
}

interface HeaderButtonProps {
  label: string;
  color: string;
  isBold?: boolean;
  onPress(): void;
}

function HeaderButton({ label, color, isBold, onPress }: HeaderButtonProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.headerButton, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Text
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={[TEXT_VARIANTS.large, isBold && styles.bold, { color }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** UIDatePicker has no dialog of its own. This one reports a value only when Done is pressed. */
export function IosPickerSheet(props: IosPickerSheetProps) {
  const { title, initialValue, pickerOptions, onConfirm, onCancel } = props;
  const [value, setValue] = useState(initialValue);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = COLORS[colorScheme];
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View collapsable={false} style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={onCancel} />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom }]}>
          <View style={styles.header}>
            <HeaderButton label="Cancel" color={colors.accent} onPress={onCancel} />
            <Text
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={[TEXT_VARIANTS.large, styles.bold, styles.title, { color: colors.text }]}
            >
              {title}
            </Text>
            <HeaderButton
              isBold
              label="Done"
              color={colors.accent}
              onPress={() => onConfirm(value)}
            />
          </View>
          <DateTimePicker
            {...pickerOptions}
            testID="native-picker"
            value={value}
            timeZoneName={PICKER_TIME_ZONE}
            themeVariant={colorScheme}
            accentColor={colors.accent}
            style={styles.picker}
            onValueChange={(_event, pickedValue) => setValue(pickedValue)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  dismissArea: { flex: 1 },
  sheet: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 8 },
  headerButton: {
    minWidth: 88,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  bold: { fontWeight: '600' },
  title: { flex: 1, textAlign: 'center' },
  picker: { alignSelf: 'center' },
});
