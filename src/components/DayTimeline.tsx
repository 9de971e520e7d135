import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { TimelineSpan } from '../domain/timeline';
import { mixColors } from '../theme/colorMath';
import { useTheme, type Theme } from '../ui/theme';

interface DayTimelineProps {
  spans: readonly TimelineSpan[];
  /** In points. */
  height: number;
  /** Replaces each shift's own colour, where colour means the person. */
  shiftColor?: string;
  style?: StyleProp<ViewStyle>;
}

const DIMMED_OPACITY = 0.35;

export function getSpanColor(
  span: TimelineSpan,
  { colors, palette }: Theme,
  shiftColor?: string,
): string {
  switch (span.kind) {
    case 'sleep':
      return colors.sleep;
    case 'commitment':
      return colors.secondaryText;
    case 'free':
      return colors.freeBar;
    case 'travel':
      return mixColors(shiftColor ?? palette[span.paletteName].bar, colors.surface, 0.5);
    case 'work':
      return shiftColor ?? palette[span.paletteName].bar;
  }
}

/** One day from left to right. Decorative: the text around it carries the same facts. */
export function DayTimeline(props: DayTimelineProps) {
  const { spans, height, shiftColor, style } = props;
  const theme = useTheme();
  const borderRadius = Math.min(6, height / 2);

  return (
    <View
      style={[styles.track, { height, borderRadius, backgroundColor: theme.colors.fill }, style]}
    >
      {spans.map((span, index) => (
        <View
          key={index}
          style={[
            styles.span,
            {
              left: `${span.startRatio * 100}%`,
              width: `${(span.endRatio - span.startRatio) * 100}%`,
              borderRadius: span.kind === 'free' ? borderRadius : 0,
              backgroundColor: getSpanColor(span, theme, shiftColor),
              opacity: span.isDimmed ? DIMMED_OPACITY : 1,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0 },
});
