import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FreeWindow } from '../../domain/freeWindows';
import type { LocalDate } from '../../domain/types';
import { useNowUtc } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import type { Comparison, ComparisonDay } from './buildComparison';
import { DayCard } from './DayCard';

interface ComparisonListProps {
  /** Null shows `children` alone. */
  comparison: Comparison | null;
  /** Expanded until the user collapses it. */
  headlineDate: LocalDate | null;
  onWindowPress(freeWindow: FreeWindow): void;
  /** Scrolls with the days, above them. */
  children: ReactNode;
}

export function ComparisonList(props: ComparisonListProps) {
  const { comparison, headlineDate, onWindowPress, children } = props;
  const nowUtc = useNowUtc();
  const listRef = useRef<FlashListRef<ComparisonDay>>(null);
  const [expansionsByDate, setExpansionsByDate] = useState<Record<LocalDate, boolean>>({});
  const setDayExpanded = useCallback((date: LocalDate, isExpanded: boolean) => {
    setExpansionsByDate((expansions) => ({ ...expansions, [date]: isExpanded }));
  }, []);

  const firstDate = comparison?.request.from;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstDate]);

  return (
    <FlashList
      ref={listRef}
      data={comparison?.days ?? []}
      keyExtractor={({ date }) => date}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item: day }) =>
        comparison && (
          <DayCard
            comparison={comparison}
            day={day}
            endedPartCount={day.parts.filter((part) => part.freeWindow.endUtc <= nowUtc).length}
            isExpanded={expansionsByDate[day.date] ?? day.date === headlineDate}
            onExpandedChange={setDayExpanded}
            onWindowPress={onWindowPress}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  header: { gap: 8, paddingBottom: 4 },
});
