import { useMemo, useState } from 'react';

import type { HoursOfDay } from '../../domain/freeWindows';
import { DEFAULT_MIN_MINUTES } from '../../domain/nextFreeWindow';
import type { DateRange } from '../../domain/types';
import type { TabParams } from '../../navigation/routes';
import { useSchedules, useToday } from '../../store/plannerContext';
import { findRangePreset, resolveRange, WEEK_PRESET, type RangeSelection } from './compareRange';
import { selectSchedules } from './profileSelection';

export type CompareInputs = ReturnType<typeof useCompareInputs>;

/** Each new `routeParams` object replaces the picked profiles and the range. */
export function useCompareInputs(routeParams: TabParams['Compare']) {
  const allSchedules = useSchedules();
  const today = useToday();
  const [pickedIds, setPickedIds] = useState<readonly string[] | null>(null);
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>(WEEK_PRESET);
  const [minMinutes, setMinMinutes] = useState(DEFAULT_MIN_MINUTES);
  const [hoursOfDay, setHoursOfDay] = useState<HoursOfDay | null>(null);
  const [appliedParams, setAppliedParams] = useState<TabParams['Compare']>();

  function setRange(range: DateRange): void {
    setRangeSelection(findRangePreset(range, today) ?? range);
  }

  if (routeParams && routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setPickedIds(routeParams.profileIds);
    setRange(WEEK_PRESET.getRange(routeParams.from));
    // The caller found its window without filters, and they could hide it.
    setMinMinutes(DEFAULT_MIN_MINUTES);
    setHoursOfDay(null);
  }

  const schedules = useMemo(
    () => selectSchedules(allSchedules, pickedIds),
    [allSchedules, pickedIds],
  );
  const request = useMemo(
    () => ({ ...resolveRange(rangeSelection, today), minMinutes, hoursOfDay }),
    [rangeSelection, today, minMinutes, hoursOfDay],
  );

  return { schedules, request, setPickedIds, setRange, setMinMinutes, setHoursOfDay };
}
