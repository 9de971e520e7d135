import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { match } from 'ts-pattern';

import { RecoverySleepProvider } from '../components/RecoverySleepPrompt';
import type { Services } from '../platform/services';
import { PlannerContext } from '../store/plannerContext';
import { ThemeProvider } from '../ui/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';
import { RootNavigator } from './RootNavigator';
import { usePlannerLoader } from './usePlannerLoader';

function AppContent({ services }: { services: Services }) {
  const { state, retryLoad } = usePlannerLoader(services);
  return (
    match(state)
      // The native splash screen is still showing.
      .with({ status: 'loading' }, () => null)
      .with({ status: 'failed' }, ({ reason }) => (
        <FailureScreen reason={reason} onRetry={retryLoad} />
      ))
      .with({ status: 'ready' }, ({ planner }) => (
        <PlannerContext value={planner}>
          <ErrorBoundary>
            <RecoverySleepProvider>
              <RootNavigator />
            </RecoverySleepProvider>
          </ErrorBoundary>
        </PlannerContext>
      ))
      .exhaustive()
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <AppContent services={services} />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
