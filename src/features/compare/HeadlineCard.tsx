import { View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface HeadlineCardProps {
  caption: string;
  zoneLabel: string;
  date: string;
  times: string;
  detail: string;
  hint: string;
  onPress(): void;
}

/** The green card that names one window. */
export function HeadlineCard(props: HeadlineCardProps) {
  const { caption, zoneLabel, date, times, detail, hint, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[caption, date, times, zoneLabel, detail].join(', ')}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.line, styles.captions]}>
        <Text variant="caption" weight="semibold" color="freeText">
          {caption}
        </Text>
        <Text variant="caption" color="freeText">
          {zoneLabel}
        </Text>
      </View>
      {/* Separate texts wrap between the date and the times rather than within the times. */}
      <View style={styles.line}>
        <Text variant="heading" color="freeText">{`${date},`}</Text>
        <Text variant="heading" color="freeText" style={styles.times}>
          {times}
        </Text>
      </View>
      <Text variant="caption" color="freeText">
        {detail}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 2, padding: 14, borderRadius: RADII.card, backgroundColor: colors.freeTint },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  captions: { justifyContent: 'space-between' },
  times: { flexShrink: 1 },
}));
