import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import { View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLargeText } from '../../ui/useLargeText';
import type { ExportKind } from './exportRequest';

const OPTIONS: { kind: ExportKind; title: string; purpose: string; glyph: IconGlyph }[] = [
  { kind: 'pdf', title: 'Monthly PDF', purpose: 'To print or send', glyph: Printer },
  { kind: 'ics', title: 'ICS file', purpose: 'For calendar apps', glyph: CalendarPlus },
];

interface ExportKindPickerProps {
  value: ExportKind;
  onChange(kind: ExportKind): void;
}

export function ExportKindPicker({ value, onChange }: ExportKindPickerProps) {
  const styles = useStyles();
  const isStacked = useLargeText();
  return (
    <View role="radiogroup" aria-label="Format" style={[styles.group, !isStacked && styles.row]}>
      {OPTIONS.map(({ kind, title, purpose, glyph }) => {
        const isSelected = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            accessibilityHint={purpose}
            onPress={() => onChange(kind)}
            style={[styles.option, !isStacked && styles.column, isSelected && styles.selected]}
          >
            <View style={styles.icons}>
              <Icon glyph={glyph} size={22} color={isSelected ? 'accent' : 'secondaryText'} />
              {isSelected && <Icon glyph={CircleCheck} color="accent" />}
            </View>
            <Text weight="semibold">{title}</Text>
            <Text variant="caption" color="secondaryText">
              {purpose}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  option: {
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 8 },
}));
