import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { NoProfilesScreen } from '../../components/NoProfilesScreen';
import { ProfileRadioChips } from '../../components/ProfileChips';
import { ProfilePickerSheet } from '../../components/ProfilePickerSheet';
import { getYear, getYearMonth } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import type { TabScreenProps } from '../../navigation/routes';
import { useSchedules } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { GridCaption } from './GridCaption';
import { MonthGrid, WeekdayHeader } from './MonthGrid';
import { MonthTitle } from './MonthTitle';
import { MonthToolbar } from './MonthToolbar';
import { NextShiftCard } from './NextShiftCard';
import { NoShiftsCard } from './NoShiftsCard';
import { SharedTimeCard } from './SharedTimeCard';
import { useCalendarSelection } from './useCalendarSelection';
import { useMonthGrid } from './useMonthGrid';
import { useMonthSwipe } from './useMonthSwipe';

/** The routes that need one profile, with the question to ask while all profiles are in view. */
const PROFILE_QUESTIONS = { MonthEditor: 'Paint whose month?', Year: 'See whose year?' };
type ProfileRoute = keyof typeof PROFILE_QUESTIONS;

function MonthView({ navigation, route }: TabScreenProps<'Calendar'>) {
  const schedules = useSchedules();
  const { schedule, setProfileId, today, month, setMonth } = useCalendarSelection(
    schedules,
    route.params,
  );
  const [pendingRoute, setPendingRoute] = useState<ProfileRoute | null>(null);
  const shownSchedules = useMemo(() => (schedule ? [schedule] : schedules), [schedule, schedules]);
  // The title and the chips answer a tap at once, and quick taps skip the months in between.
  const cells = useMonthGrid(useDeferredValue(shownSchedules), useDeferredValue(month));
  const { gesture, animatedStyle, isSwiping } = useMonthSwipe(month, setMonth);
  const profileId = schedule?.profile.id ?? null;
  const hasShifts = schedule?.rotations.some(({ segments }) => segments.length > 0);
  const hasUnknownDay = cells.some(({ profileDays }) =>
    profileDays.some(({ status }) => status === 'unknown'),
  );

  // A ref keeps the identity of `openDay`, so that a change of profile re-renders no cell early.
  const profileIdRef = useRef(profileId);
  useEffect(() => {
    profileIdRef.current = profileId;
  }, [profileId]);
  const openDay = useCallback(
    (date: LocalDate) => {
      if (!isSwiping()) navigation.navigate('DayDetail', { profileId: profileIdRef.current, date });
    },
    [navigation, isSwiping],
  );

  function openProfileRoute(name: ProfileRoute, id: string | null) {
    setPendingRoute(id === null ? name : null);
    if (id === null) return;
    setProfileId(id);
    if (name === 'Year') navigation.navigate(name, { profileId: id, year: getYear(month) });
    else navigation.navigate(name, { profileId: id, month });
  }

  const header = (
    <TabHeader title={<MonthTitle month={month} onChange={setMonth} />}>
      <IconButton
        icon={Paintbrush}
        label="Paint the month"
        onPress={() => openProfileRoute('MonthEditor', profileId)}
      />
      <IconButton
        icon={Share}
        label="Export"
        onPress={() => navigation.navigate('Export', { profileId, month })}
      />
    </TabHeader>
  );

  return (
    <Screen isInTabs isLaunchScreen isScrollable={false} header={header}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.inset}>
          <ProfileRadioChips
            schedules={schedules}
            selectedId={profileId}
            allLabel={schedules.length > 1 ? 'All' : null}
            onChange={setProfileId}
          />
          {schedule && !hasShifts && <NoShiftsCard profileId={schedule.profile.id} month={month} />}
        </View>
        <WeekdayHeader />
        <Animated.View style={[styles.content, animatedStyle]}>
          <MonthGrid cells={cells} today={today} gesture={gesture} onPressDate={openDay} />
        </Animated.View>
        <GridCaption
          schedules={shownSchedules}
          legend={hasUnknownDay ? '? means not entered yet' : null}
        />
        <View style={[styles.inset, styles.card]}>
          {!schedule && <SharedTimeCard schedules={schedules} />}
          {schedule && hasShifts && <NextShiftCard schedule={schedule} month={month} />}
        </View>
      </ScrollView>
      <MonthToolbar
        month={month}
        currentMonth={getYearMonth(today)}
        onChange={setMonth}
        onOpenYear={() => openProfileRoute('Year', profileId)}
      />
      {pendingRoute && (
        <ProfilePickerSheet
          title={PROFILE_QUESTIONS[pendingRoute]}
          profiles={schedules.map(({ profile }) => profile)}
          onSelect={(id) => openProfileRoute(pendingRoute, id)}
          onClose={() => setPendingRoute(null)}
        />
      )}
    </Screen>
  );
}

export function CalendarScreen(props: TabScreenProps<'Calendar'>) {
  return useSchedules().length === 0 ? <NoProfilesScreen /> : <MonthView {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  inset: { paddingHorizontal: SCREEN_MARGIN },
  card: { paddingTop: 6 },
});
