import Blend from 'lucide-react-native/icons/blend';
import { useMemo } from 'react';

import { formatRelativeDate, formatUnambiguousDate } from '../../domain/dateFormat';
import { findKnownLimit, MAX_COMPARED_PROFILES } from '../../domain/freeWindows';
import { DEFAULT_MIN_MINUTES, findNextFreeWindow } from '../../domain/nextFreeWindow';
import { capitalizeText } from '../../domain/textFormat';
import { formatInterval } from '../../domain/timeFormat';
import { getLocalDate } from '../../domain/timeZones';
import type { LocalDate, Schedule } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { useDeviceTimeZone, useNowUtc, useSettings, useToday } from '../../store/plannerContext';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useTheme } from '../../ui/theme';

interface CompareCardProps {
  title: string;
  subtitle: string;
  /** Without it, Compare keeps its own selection. */
  params?: { profileIds: string[]; from: LocalDate };
}

function CompareCard({ title, subtitle, params }: CompareCardProps) {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  // Compare applies each params object once, so every press passes a copy.
  const openCompare = () =>
    navigation.navigate('Tabs', { screen: 'Compare', params: params && { ...params } });
  return (
    <ListCard>
      <Row
        leading={
          <IconTile glyph={Blend} swatch={{ text: colors.freeText, tint: colors.freeTint }} />
        }
        title={title}
        subtitle={subtitle}
        onPress={openCompare}
      />
    </ListCard>
  );
}

function NextFreeWindowCard({ schedules }: { schedules: readonly Schedule[] }) {
  const nowUtc = useNowUtc();
  const today = useToday();
  const timeZone = useDeviceTimeZone();
  const { hour24 } = useSettings();
  const profileIds = schedules.map(({ profile }) => profile.id);
  const freeWindow = useMemo(
    () => findNextFreeWindow(schedules, nowUtc, { minMinutes: DEFAULT_MIN_MINUTES }, timeZone),
    [schedules, nowUtc, timeZone],
  );

  if (!freeWindow) {
    const limit = findKnownLimit(schedules);
    const reason = limit
      ? `Nothing entered for ${limit.profile.name} after ${formatUnambiguousDate(limit.lastKnownDate, today)}`
      : 'Not a full hour in the next year';
    return (
      <CompareCard
        title="No shared free time found"
        subtitle={reason}
        params={{ profileIds, from: today }}
      />
    );
  }
  const from = getLocalDate(freeWindow.startUtc, timeZone);
  const day = capitalizeText(formatRelativeDate(from, today));
  return (
    <CompareCard
      title={freeWindow.startUtc === nowUtc ? 'All are free now' : 'Next time all are free'}
      subtitle={`${day} ${formatInterval(freeWindow, timeZone, hour24)}`}
      params={{ profileIds, from }}
    />
  );
}

/** For two or more schedules. */
export function SharedTimeCard({ schedules }: { schedules: readonly Schedule[] }) {
  if (schedules.length <= MAX_COMPARED_PROFILES)
    return <NextFreeWindowCard schedules={schedules} />;
  return <CompareCard title="Find time together" subtitle="Pick up to four people in Compare" />;
}
