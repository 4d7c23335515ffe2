import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { language } from './constants/i18n';
import LiveProvider from './context/LiveProvider';
import { startCrashReports } from './platform/crashReports';
import CrashGuard from './screens/navigation/CrashGuard';
import Launch from './screens/navigation/Launch';
import RootStack from './screens/navigation/RootStack';
import { queryClient } from './services/queryCache';

startCrashReports();

// A screen reader picks its voice by the page's language.
if (Platform.OS === 'web') document.documentElement.lang = language;

/** Tests pass their own `pushChannel`. */
export default function App({ pushChannel }) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <Launch>
            <LiveProvider>
              <CrashGuard>
                {(startState) => <RootStack startState={startState} pushChannel={pushChannel} />}
              </CrashGuard>
            </LiveProvider>
          </Launch>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
