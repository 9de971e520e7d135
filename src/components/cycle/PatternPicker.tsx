import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createBlankCycle, getAnchorDate } from '../../domain/cycles';
import { MAX_CYCLE_LENGTH } from '../../domain/limits';
import type { Cycle } from '../../domain/types';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ModalHeader } from '../../ui/ModalHeader';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CycleDayPicker, type ReferenceDate } from './CycleDayPicker';
import { PatternCard } from './PatternCard';
import type { Pattern } from './patterns';
import { searchPatterns } from './patternSearch';

interface PatternPickerProps {
  referenceDate: ReferenceDate;
  /** Receives a pattern aligned with `referenceDate`, or a blank cycle for "Build my own". */
  onSelect(cycle: Cycle): void;
  /** Adds the "No fixed rotation" row. */
  onSkip?(): void;
  onClose(): void;
}

/** Two steps: the list of patterns, then the position of `referenceDate` in the chosen one. */
export function PatternPicker({ referenceDate, onSelect, onSkip, onClose }: PatternPickerProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [pattern, setPattern] = useState<Pattern | null>(null);

  if (pattern) {
    return (
      <CycleDayPicker
        days={pattern.days}
        pattern={pattern}
        referenceDate={referenceDate}
        onSelect={(cycleDay) =>
          onSelect({ anchorDate: getAnchorDate(referenceDate.date, cycleDay), days: pattern.days })
        }
        onClose={() => setPattern(null)}
      />
    );
  }

  const patterns = searchPatterns(query);
  const isSearching = query.trim() !== '';
  const swatch = { text: colors.accent, tint: colors.accentTint };
  const alternatives = (
    <View style={styles.item}>
      <ListCard>
        <Row
          title="Build my own"
          subtitle={`Any cycle up to ${MAX_CYCLE_LENGTH} days`}
          leading={<IconTile glyph={Paintbrush} swatch={swatch} />}
          onPress={() => onSelect(createBlankCycle(referenceDate.date))}
        />
        {onSkip && (
          <Row
            title="No fixed rotation"
            subtitle="Paint each month in Calendar"
            leading={<IconTile glyph={CalendarDays} swatch={swatch} />}
            onPress={onSkip}
          />
        )}
      </ListCard>
    </View>
  );

  return (
    <Screen
      header={<ModalHeader title="Choose a pattern" onClose={onClose} />}
      isScrollable={false}
      isAvoidingKeyboard
    >
      <View style={styles.search}>
        <SearchField label="Search patterns" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        // A new list starts at the top, where the best match is.
        key={query}
        data={patterns}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PatternCard pattern={item} onSelect={setPattern} />
          </View>
        )}
        ListHeaderComponent={isSearching ? null : alternatives}
        ListFooterComponent={isSearching ? alternatives : null}
        ListEmptyComponent={
          <Text color="secondaryText" isCentered style={styles.emptyMessage}>
            No pattern has that name. You can still enter yours.
          </Text>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  item: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  emptyMessage: { paddingHorizontal: 32, paddingTop: 12, paddingBottom: 24 },
});
