import { formatUnambiguousDate } from '../../domain/dateFormat';
import type { FreeWindow } from '../../domain/freeWindows';
import { formatCount } from '../../domain/textFormat';
import { formatDuration, formatInstantTime, formatInterval } from '../../domain/timeFormat';
import { formatTimeZoneLabel } from '../../domain/timeZoneNames';
import { getLocalDate } from '../../domain/timeZones';
import { useNowUtc, useSettings, useToday } from '../../store/plannerContext';
import { HeadlineCard } from './HeadlineCard';
import type { WindowSummary } from './summarizeWindows';

interface ComparisonSummaryProps {
  summary: WindowSummary;
  timeZone: string;
  onWindowPress(freeWindow: FreeWindow): void;
}

export function ComparisonSummary({ summary, timeZone, onWindowPress }: ComparisonSummaryProps) {
  const { longestWindow, windowCount, totalMin, isRemainder } = summary;
  const { hour24 } = useSettings();
  const today = useToday();
  const hasStarted = longestWindow.startUtc < useNowUtc();
  const total = `${formatDuration(totalMin)} ${isRemainder ? 'left' : 'in all'}`;

  return (
    <HeadlineCard
      caption="Longest time together"
      zoneLabel={formatTimeZoneLabel(timeZone)}
      date={
        hasStarted
          ? 'Now'
          : formatUnambiguousDate(getLocalDate(longestWindow.startUtc, timeZone), today)
      }
      times={
        hasStarted
          ? `until ${formatInstantTime(longestWindow.endUtc, timeZone, hour24)}`
          : formatInterval(longestWindow, timeZone, hour24)
      }
      detail={`${formatCount(windowCount, 'window')} · ${total}`}
      hint="Share or save this time"
      onPress={() => onWindowPress(longestWindow)}
    />
  );
}
