import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';

import { getYearMonth } from '../domain/dates';
import { MonthEditorScreen } from '../features/calendar/MonthEditorScreen';
import { YearScreen } from '../features/calendar/YearScreen';
import { CommitmentEditorScreen } from '../features/commitments/CommitmentEditorScreen';
import { CommitmentsScreen } from '../features/commitments/CommitmentsScreen';
import { DayDetailScreen } from '../features/day/DayDetailScreen';
import { NoteEditorScreen } from '../features/day/NoteEditorScreen';
import { DayShiftEditorScreen } from '../features/exceptions/DayShiftEditorScreen';
import { ExceptionEditorScreen } from '../features/exceptions/ExceptionEditorScreen';
import { ExceptionsScreen } from '../features/exceptions/ExceptionsScreen';
import { LeaveScreen } from '../features/exceptions/LeaveScreen';
import { SwapScreen } from '../features/exceptions/SwapScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { ProfileEditorScreen } from '../features/profiles/ProfileEditorScreen';
import { RotationEditorScreen } from '../features/rotation/RotationEditorScreen';
import type { StackParams } from '../navigation/routes';
import { readClockState } from '../store/createClockStore';
import { useServices } from '../store/plannerContext';
import { useTheme } from '../ui/theme';
import { RouteLayout } from './RouteLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [scheme, colors]);
}

export function RootNavigator() {
  const services = useServices();
  const navigationRef = useNavigationContainerRef<StackParams>();

  useEffect(
    () =>
      services.subscribeToWidgetOpen(() => {
        const month = getYearMonth(readClockState(services).today);
        navigationRef.navigate('Tabs', { screen: 'Calendar', params: { month } }, { pop: true });
      }),
    [services, navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="RotationEditor" component={RotationEditorScreen} />
          <Stack.Screen name="Exceptions" component={ExceptionsScreen} />
          <Stack.Screen name="ExceptionEditor" component={ExceptionEditorScreen} />
          <Stack.Screen name="Leave" component={LeaveScreen} />
          <Stack.Screen name="Swap" component={SwapScreen} />
          <Stack.Screen name="DayShiftEditor" component={DayShiftEditorScreen} />
          <Stack.Screen name="Commitments" component={CommitmentsScreen} />
          <Stack.Screen name="CommitmentEditor" component={CommitmentEditorScreen} />
          <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
          <Stack.Screen
            name="MonthEditor"
            component={MonthEditorScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Year" component={YearScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Group>
        <Stack.Screen
          name="DayDetail"
          component={DayDetailScreen}
          options={{
            presentation: 'transparentModal',
            animation: 'none',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
