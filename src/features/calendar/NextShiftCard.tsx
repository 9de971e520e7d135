import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ShiftIconTile } from '../../components/ShiftIcon';
import { formatMonthName } from '../../domain/dateFormat';
import { getMonthRange } from '../../domain/dates';
import { listScheduleDays } from '../../domain/scheduleDays';
import { findCurrentOrNextShift } from '../../domain/shifts';
import { formatCount } from '../../domain/textFormat';
import { formatDecimalHours } from '../../domain/timeFormat';
import { calculateTotals } from '../../domain/totals';
import type { Schedule, YearMonth } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { useNowUtc, useSettings } from '../../store/plannerContext';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLargeText } from '../../ui/useLargeText';
import { describeNextShift } from './describeNextShift';
import { TotalsSheet } from './TotalsSheet';

interface NextShiftCardProps {
  schedule: Schedule;
  month: YearMonth;
}

function NextShiftRow({ schedule, month }: NextShiftCardProps) {
  const navigation = useStackNavigation();
  const nowUtc = useNowUtc();
  const { hour24 } = useSettings();
  const { profile } = schedule;
  const shift = useMemo(() => findCurrentOrNextShift(schedule, nowUtc), [schedule, nowUtc]);

  if (!shift) {
    return (
      <Row
        leading={<IconTile glyph={CalendarOff} />}
        title="No upcoming shifts"
        subtitle="Tap to paint the next ones"
        hasChevron={false}
        onPress={() => navigation.navigate('MonthEditor', { profileId: profile.id, month })}
      />
    );
  }
  return (
    <Row
      {...describeNextShift(shift, profile, nowUtc, hour24)}
      leading={<ShiftIconTile segment={shift.segment} />}
      hasChevron={false}
      onPress={() => navigation.navigate('DayDetail', { profileId: profile.id, date: shift.date })}
    />
  );
}

/** The current or next shift, beside the totals of `month`. */
export function NextShiftCard({ schedule, month }: NextShiftCardProps) {
  const styles = useStyles();
  const isStacked = useLargeText();
  const [isTotalsOpen, setIsTotalsOpen] = useState(false);
  const totals = useMemo(
    () => calculateTotals(listScheduleDays(schedule, getMonthRange(month))),
    [schedule, month],
  );
  const hoursText = formatDecimalHours(totals.workedMin);
  const shiftCountText = formatCount(totals.shiftCount, 'shift');

  return (
    <Card style={[styles.card, !isStacked && styles.inlineCard]}>
      <View style={!isStacked && styles.inlineShift}>
        <NextShiftRow schedule={schedule} month={month} />
      </View>
      <Touchable
        aria-label={`Totals for ${formatMonthName(month)}, ${hoursText}, ${shiftCountText}`}
        onPress={() => setIsTotalsOpen(true)}
        style={isStacked ? styles.stackedTotals : styles.inlineTotals}
      >
        <Text weight="semibold" color="accent">
          {hoursText}
        </Text>
        <Text variant="caption" color="secondaryText">
          {shiftCountText}
        </Text>
      </Touchable>
      {isTotalsOpen && (
        <TotalsSheet schedule={schedule} month={month} onClose={() => setIsTotalsOpen(false)} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: 2, paddingLeft: 11 },
  inlineCard: { flexDirection: 'row', gap: 10 },
  inlineShift: { flex: 1 },
  inlineTotals: { minWidth: 56, alignItems: 'flex-end', justifyContent: 'center' },
  stackedTotals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
