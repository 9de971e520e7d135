import { useMemo } from 'react';

import type { Schedule, YearMonth } from '../../domain/types';
import { useDeviceTimeZone, useSettings } from '../../store/plannerContext';
import { buildMonthGrid, type MonthCell } from './buildMonthGrid';

export function useMonthGrid(schedules: readonly Schedule[], month: YearMonth): MonthCell[] {
  const { weekStart } = useSettings();
  const deviceTimeZone = useDeviceTimeZone();
  return useMemo(
    () => buildMonthGrid(schedules, { month, weekStart, deviceTimeZone }),
    [schedules, month, weekStart, deviceTimeZone],
  );
}
