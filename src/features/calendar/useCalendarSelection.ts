import { useState } from 'react';

import { getYearMonth } from '../../domain/dates';
import type { Schedule, YearMonth } from '../../domain/types';
import type { TabParams } from '../../navigation/routes';
import { useProfileToday } from './useProfileToday';

/** Holds the month and profile in view. An undefined `schedule` stands for all profiles. */
export function useCalendarSelection(
  schedules: readonly Schedule[],
  params: TabParams['Calendar'],
) {
  // Null selects all profiles. Undefined, or the id of a deleted profile, selects the first.
  const [profileId, setProfileId] = useState<string | null>();
  // While undefined, the month follows today.
  const [selectedMonth, setMonth] = useState<YearMonth | undefined>(params?.month);
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setMonth(params.month);
  }

  const schedule =
    profileId === null && schedules.length > 1
      ? undefined
      : (schedules.find(({ profile }) => profile.id === profileId) ?? schedules[0]);
  const today = useProfileToday(schedule?.profile);
  return { schedule, setProfileId, today, month: selectedMonth ?? getYearMonth(today), setMonth };
}
