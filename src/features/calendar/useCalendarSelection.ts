import { useCallback, useState } from 'react';

import { getYearMonth } from '../../domain/dates';
import type { Schedule, YearMonth } from '../../domain/types';
import type { TabParams } from '../../navigation/routes';
import { useDeviceTimeZone, useTodayInZone } from '../../store/plannerContext';

/** Holds the month and profile in view. An undefined `schedule` stands for all profiles. */
export function useCalendarSelection(
  schedules: readonly Schedule[],
  params: TabParams['Calendar'],
) {
  // Null selects all profiles. Undefined, or the id of a deleted profile, selects the first.
  const [profileId, setProfileId] = useState<string | null>();
  const schedule =
    profileId === null && schedules.length > 1
      ? undefined
      : (schedules.find(({ profile }) => profile.id === profileId) ?? schedules[0]);
  const deviceTimeZone = useDeviceTimeZone();
  const today = useTodayInZone(schedule?.profile.timeZone ?? deviceTimeZone);
  const currentMonth = getYearMonth(today);

  // Null while the current month is in view, so that the view follows today into the next one.
  const [otherMonth, setOtherMonth] = useState<YearMonth | null>(null);
  const setMonth = useCallback(
    (month: YearMonth) => setOtherMonth(month === currentMonth ? null : month),
    [currentMonth],
  );

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setMonth(params.month);
  }

  return { schedule, setProfileId, today, month: otherMonth ?? currentMonth, setMonth };
}
