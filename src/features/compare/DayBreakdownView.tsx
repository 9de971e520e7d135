import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayTimeline, getSpanColor } from '../../components/DayTimeline';
import { TimelineAxis } from '../../components/TimelineAxis';
import type { TimelineSpan } from '../../domain/timeline';
import { useSettings } from '../../store/plannerContext';
import { RADII } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Comparison, ComparisonDay } from './buildComparison';
import { buildDayBreakdown, type ProfileBreakdown } from './buildDayBreakdown';

const LEGEND_ENTRIES: readonly { kind: TimelineSpan['kind']; label: string }[] = [
  { kind: 'work', label: 'Work' },
  { kind: 'travel', label: 'Travel' },
  { kind: 'sleep', label: 'Sleep' },
  { kind: 'commitment', label: 'Commitment' },
];

function ProfileTimeline({ profile, spans, activities }: ProfileBreakdown) {
  // Travel times would double the caption of a split shift, so only the label lists them.
  const captionItems = activities.filter(({ kind }) => kind !== 'travel');
  const label = `${profile.name}: ${activities.map(({ text }) => text).join(', ')}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.profile}>
      <View style={styles.caption}>
        <Text variant="caption" weight="semibold" style={styles.captionItem}>
          {profile.name}
        </Text>
        {captionItems.map(({ text }, index) => (
          <Text key={index} variant="caption" color="secondaryText" style={styles.captionItem}>
            {index < captionItems.length - 1 ? `${text},` : text}
          </Text>
        ))}
      </View>
      <DayTimeline spans={spans} height={10} shiftColor={profile.color} />
    </View>
  );
}

/** Lists the kinds that the day has, each with the colours in which it is drawn. */
function TimelineLegend({ profiles }: { profiles: readonly ProfileBreakdown[] }) {
  const theme = useTheme();
  const listColors = (kind: TimelineSpan['kind']) =>
    profiles.flatMap(({ profile, spans }) =>
      spans
        .filter((span) => span.kind === kind)
        .map((span) => getSpanColor(span, theme, profile.color)),
    );

  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ENTRIES.map(({ kind, label }) => {
        const colors = [...new Set(listColors(kind))];
        if (colors.length === 0) return null;
        return (
          <View key={kind} style={styles.legendEntry}>
            <View style={styles.swatches}>
              {colors.map((backgroundColor) => (
                <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
              ))}
            </View>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function DayBreakdownView({
  comparison,
  day,
}: {
  comparison: Comparison;
  day: ComparisonDay;
}) {
  const { hour24 } = useSettings();
  const { profiles, reason } = useMemo(
    () => buildDayBreakdown(comparison, day, hour24),
    [comparison, day, hour24],
  );

  return (
    <View style={styles.breakdown}>
      {reason !== null && <Text>{reason}</Text>}
      {profiles.map((breakdown) => (
        <ProfileTimeline key={breakdown.profile.id} {...breakdown} />
      ))}
      <View style={styles.axis}>
        <TimelineAxis date={day.date} timeZone={comparison.timeZone} />
      </View>
      <TimelineLegend profiles={profiles} />
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: 10, paddingTop: 4, paddingBottom: 4 },
  profile: { gap: 4 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  captionItem: { flexShrink: 1 },
  axis: { marginTop: -6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatches: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.round },
  swatch: { width: 10, height: 10 },
});
