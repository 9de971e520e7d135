import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { View } from 'react-native';

import { DayTimeline } from '../../components/DayTimeline';
import { TimelineAxis } from '../../components/TimelineAxis';
import { formatLongDate, formatShortDate } from '../../domain/dateFormat';
import type { FreeWindow } from '../../domain/freeWindows';
import { formatInstantTime } from '../../domain/timeFormat';
import { buildSpans } from '../../domain/timeline';
import type { LocalDate } from '../../domain/types';
import { useSettings, useToday } from '../../store/plannerContext';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Comparison, ComparisonDay } from './buildComparison';
import { DayBreakdownView } from './DayBreakdownView';
import { WindowRow } from './WindowRow';

interface DayCardProps {
  comparison: Comparison;
  day: ComparisonDay;
  /** The parts are ordered, so the ended ones come first. */
  endedPartCount: number;
  isExpanded: boolean;
  onExpandedChange(date: LocalDate, isExpanded: boolean): void;
  onWindowPress(freeWindow: FreeWindow): void;
}

/** A collapsed day without a window is a single line rather than a card. */
export const DayCard = memo(function DayCard(props: DayCardProps) {
  const { comparison, day, endedPartCount, isExpanded, onExpandedChange, onWindowPress } = props;
  const { date, parts, unknownFromUtc } = day;
  const styles = useStyles();
  const { hour24 } = useSettings();
  const todayLabel = useToday() === date ? 'Today' : null;
  const hasWindow = parts.length > 0;
  const isCard = hasWindow || isExpanded;

  const unknownTime =
    unknownFromUtc === null ? null : formatInstantTime(unknownFromUtc, comparison.timeZone, hour24);
  const emptyStatus = unknownTime === null ? 'No shared time' : `None before ${unknownTime}`;
  const status = hasWindow ? null : emptyStatus;
  const notices = [...day.clockChanges, ...(unknownTime ? [`Not known after ${unknownTime}`] : [])];
  const spans = buildSpans('free', parts, day.interval).map((span, index) => ({
    ...span,
    isDimmed: index < endedPartCount,
  }));

  return (
    <View style={[styles.day, isCard && styles.card]}>
      <Touchable
        aria-label={[formatLongDate(date), todayLabel, status].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        accessibilityHint="Shows what each person is doing"
        onPress={() => onExpandedChange(date, !isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <Text weight="semibold" color={isCard ? 'text' : 'secondaryText'} style={styles.title}>
            {isCard ? formatLongDate(date) : formatShortDate(date)}
            {todayLabel !== null && (
              <Text weight="semibold" color="accent">{`  ${todayLabel}`}</Text>
            )}
          </Text>
          {!isCard && (
            <Text variant="caption" color="secondaryText">
              {status}
            </Text>
          )}
        </View>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {notices.map((notice) => (
        <Text
          key={notice}
          variant="caption"
          weight="medium"
          color="noticeText"
          style={styles.notice}
        >
          {notice}
        </Text>
      ))}
      {isCard && (
        <View style={styles.timelines}>
          {hasWindow && <DayTimeline spans={spans} height={22} />}
          {isExpanded ? (
            <DayBreakdownView comparison={comparison} day={day} />
          ) : (
            <TimelineAxis date={date} timeZone={comparison.timeZone} />
          )}
        </View>
      )}
      {parts.map((part, index) => (
        <WindowRow
          key={index}
          comparison={comparison}
          part={part}
          hasEnded={index < endedPartCount}
          onPress={() => onWindowPress(part.freeWindow)}
        />
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  day: { paddingHorizontal: 14 },
  card: {
    marginVertical: 4,
    paddingBottom: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 4,
  },
  title: { flexShrink: 1 },
  notice: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    marginBottom: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.badge,
    backgroundColor: colors.noticeTint,
  },
  timelines: { gap: 4, paddingBottom: 4 },
}));
