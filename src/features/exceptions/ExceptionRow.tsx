import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Trash from 'lucide-react-native/icons/trash';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { memo } from 'react';
import { View } from 'react-native';

import { ShiftIconTile } from '../../components/ShiftIcon';
import {
  formatExceptionContent,
  formatExceptionPeriod,
  getOneDayShiftType,
  isLeave,
} from '../../domain/exceptionSummary';
import type { LocalDate, RotationException } from '../../domain/types';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { IconTile } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

function ExceptionTile({ exception }: { exception: RotationException }) {
  const { colors, palette } = useTheme();
  const firstSegment = getOneDayShiftType(exception)?.[0];
  if (firstSegment) return <ShiftIconTile segment={firstSegment} />;
  if (isLeave(exception)) return <IconTile glyph={TreePalm} swatch={palette.green} />;
  if (exception.segments.length === 0) return <IconTile glyph={CalendarOff} />;
  return (
    <IconTile glyph={CalendarSync} swatch={{ text: colors.accent, tint: colors.accentTint }} />
  );
}

interface ExceptionRowProps {
  exception: RotationException;
  today: LocalDate;
  hour24: boolean;
  onEdit(exception: RotationException): void;
  onDelete(exception: RotationException): void;
}

export const ExceptionRow = memo(function ExceptionRow(props: ExceptionRowProps) {
  const { exception, today, hour24, onEdit, onDelete } = props;
  const styles = useStyles();
  const period = formatExceptionPeriod(exception, today);
  const content = formatExceptionContent(exception, hour24);

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[period, content, exception.note].filter(Boolean).join(', ')}
        onPress={() => onEdit(exception)}
        style={styles.summary}
      >
        <ExceptionTile exception={exception} />
        <View style={styles.texts}>
          <Text weight="semibold">{period}</Text>
          <Text variant="caption" color="secondaryText">
            {content}
          </Text>
          {exception.note !== null && (
            <Text variant="caption" numberOfLines={2}>
              {exception.note}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        label={`Delete ${period}`}
        color="secondaryText"
        isPlain
        onPress={() => onDelete(exception)}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    paddingRight: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: {
    flex: 1,
    paddingLeft: 14,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 1 },
}));
