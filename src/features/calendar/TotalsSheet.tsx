import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useMemo } from 'react';

import { formatMonth } from '../../domain/dateFormat';
import { getMonthRange, getYear, getYearRange } from '../../domain/dates';
import { listScheduleDays } from '../../domain/scheduleDays';
import { calculateTotals } from '../../domain/totals';
import type { Schedule, YearMonth } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { TotalsCard } from './TotalsCard';

interface TotalsSheetProps {
  schedule: Schedule;
  month: YearMonth;
  onClose(): void;
}

export function TotalsSheet({ schedule, month, onClose }: TotalsSheetProps) {
  const navigation = useStackNavigation();
  const year = getYear(month);
  const periods = useMemo(
    () =>
      [
        { label: formatMonth(month), range: getMonthRange(month) },
        { label: String(year), range: getYearRange(year) },
      ].map(({ label, range }) => ({
        label,
        totals: calculateTotals(listScheduleDays(schedule, range)),
      })),
    [schedule, month, year],
  );

  function openYear() {
    onClose();
    navigation.navigate('Year', { profileId: schedule.profile.id, year });
  }

  return (
    <Sheet title="Totals" subtitle={schedule.profile.name} onClose={onClose}>
      {periods.map(({ label, totals }) => (
        <Section key={label} title={label}>
          <TotalsCard totals={totals} periodLabel={label} />
        </Section>
      ))}
      <Button label="See the whole year" variant="secondary" icon={Grid3x3} onPress={openYear} />
    </Sheet>
  );
}
